import type { FC } from 'react';
import { Text, View } from 'react-native';
import { Icon } from '../../components';
import { colors, typography } from '../../constants/theme';
import { type Locale, useLocale } from '../../hooks';
import { NO_VALUE } from '../../i18n/createFormat';
import { showFigure } from '../../reports/showFigure';
import type { FigureName } from '../../reports/types';
import { joinDetails } from '../../utils/text';
import { styles } from './styles';

interface Props {
  name: FigureName;
  label: string;
  value: number | null;
  /** Against the previous period. */
  difference: number | null;
  isNarrow: boolean;
  testID?: string;
}

const DIRECTION_ICONS = { up: 'arrow-up', down: 'arrow-down', same: 'equal' } as const;

/** A difference too small to show counts as none. */
function describeChange(name: FigureName, difference: number, { t, format }: Locale) {
  const amount = showFigure(name, Math.abs(difference), format);
  const sign = difference > 0 ? 'up' : 'down';
  const direction = amount === showFigure(name, 0, format) ? 'same' : sign;
  const spoken = t(`reports.change.${direction}`, { amount });
  return { icon: DIRECTION_ICONS[direction], spoken, text: direction === 'same' ? spoken : amount };
}

const FigureTile: FC<Props> = ({ name, label, value, difference, isNarrow, testID }) => {
  const locale = useLocale();
  const figure = value === null ? null : showFigure(name, value, locale.format);
  const change = difference === null ? null : describeChange(name, difference, locale);
  return (
    <View
      accessible
      role="group"
      aria-label={joinDetails(label, figure ?? locale.t('reports.nothingLogged'), change?.spoken)}
      style={[styles.tile, isNarrow && styles.narrowTile]}
    >
      <Text style={typography.caption}>{label}</Text>
      <Text testID={testID} style={isNarrow ? typography.heading : typography.title}>
        {figure ?? NO_VALUE}
      </Text>
      {change && (
        <View style={styles.change}>
          <Icon name={change.icon} size={13} color={colors.accentText} />
          <Text style={typography.caption}>{change.text}</Text>
        </View>
      )}
    </View>
  );
};

export default FigureTile;
