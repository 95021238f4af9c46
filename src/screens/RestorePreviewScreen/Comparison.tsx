import type { FC } from 'react';
import { Text, View } from 'react-native';
import type { Counts } from '../../backup/counts';
import type { ListName } from '../../backup/records';
import { Icon, RowGroup } from '../../components';
import { colors, layouts, typography } from '../../constants/theme';
import { useLocale } from '../../hooks';
import { styles } from './styles';

const LISTS: ListName[] = ['sleepEntries', 'workouts', 'templates', 'indicators', 'indicatorValues', 'activityTypes'];

interface Props {
  present: Counts;
  incoming: Counts;
}

/** What the phone holds beside what it will hold. An arrow marks each count that would fall. */
const Comparison: FC<Props> = ({ present, incoming }) => {
  const { t, format } = useLocale();
  return (
    <RowGroup>
      <View aria-hidden style={styles.line}>
        <View style={layouts.fill} />
        <Text style={[typography.caption, styles.column]}>{t('restore.now')}</Text>
        <Text style={[typography.caption, styles.column]}>{t('restore.after')}</Text>
      </View>
      {LISTS.map((list) => {
        const label = t(list === 'activityTypes' ? 'restore.ownTypes' : `backup.lists.${list}`);
        const [now, after] = [format.number(present[list]), format.number(incoming[list])];
        const isFalling = incoming[list] < present[list];
        return (
          <View
            key={list}
            accessible
            role="group"
            aria-label={`${label}. ${t('restore.now')}: ${now}. ${t('restore.after')}: ${after}.`}
            style={styles.line}
          >
            <Text style={styles.listName}>{label}</Text>
            <Text style={[styles.present, styles.column]}>{now}</Text>
            <Text style={[typography.heading, styles.column, isFalling && styles.falling]}>
              {isFalling && <Icon name="arrow-down" size={14} color={colors.warning} />}
              {after}
            </Text>
          </View>
        );
      })}
    </RowGroup>
  );
};

export default Comparison;
