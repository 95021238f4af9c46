import type { FC } from 'react';
import { Text, View } from 'react-native';
import { Chip, Field, IconButton } from '../../components';
import { colors } from '../../constants/theme';
import { useLocale } from '../../hooks';
import { MAX_PLANNED_WEEKS } from '../../templates/planWeeks';
import { styles } from './styles';

interface Props {
  weeks: number;
  onChange: (weeks: number) => void;
}

const COMMON_COUNTS = [4, 8, 12, 26, MAX_PLANNED_WEEKS];

const WeekCountField: FC<Props> = ({ weeks, onChange }) => {
  const { t, format } = useLocale();
  return (
    <Field label={t('planWeeks.length')}>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          color={colors.accentText}
          label={t('planWeeks.fewer')}
          disabled={weeks <= 1}
          onPress={() => onChange(weeks - 1)}
        />
        <Text accessibilityLiveRegion="polite" style={styles.weekCount}>
          {t('planWeeks.weeks', { count: weeks })}
        </Text>
        <IconButton
          icon="plus"
          color={colors.accentText}
          label={t('planWeeks.more')}
          disabled={weeks >= MAX_PLANNED_WEEKS}
          onPress={() => onChange(weeks + 1)}
        />
      </View>
      <View role="radiogroup" aria-label={t('planWeeks.length')} style={styles.commonCounts}>
        {COMMON_COUNTS.map((count) => (
          <Chip
            key={count}
            label={format.number(count)}
            spokenLabel={t('planWeeks.weeks', { count })}
            isSelected={count === weeks}
            onPress={() => onChange(count)}
            style={styles.evenChip}
          />
        ))}
      </View>
    </Field>
  );
};

export default WeekCountField;
