import type { FC } from 'react';
import { Text, View } from 'react-native';
import type { Counts } from '../../backup/counts';
import type { ListName } from '../../backup/records';
import { Icon, RowGroup } from '../../components';
import { colors, layouts, typography } from '../../constants/theme';
import { useLocale } from '../../hooks';
import { styles } from './styles';

const ALWAYS_SHOWN: ListName[] = ['sleepEntries', 'workouts'];
const SHOWN_IF_USED: ListName[] = ['templates', 'indicators', 'indicatorValues', 'activityTypes'];

interface Props {
  present: Counts;
  incoming: Counts;
}

/** What the phone holds beside what it will hold. A sign marks each count that would fall. */
const Comparison: FC<Props> = ({ present, incoming }) => {
  const { t, format } = useLocale();
  const lists = [...ALWAYS_SHOWN, ...SHOWN_IF_USED.filter((list) => present[list] + incoming[list] > 0)];
  return (
    <RowGroup>
      <View aria-hidden style={styles.line}>
        <View style={layouts.fill} />
        <Text style={styles.columnTitle}>{t('restore.now')}</Text>
        <Text style={styles.columnTitle}>{t('restore.after')}</Text>
      </View>
      {lists.map((list) => {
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
            <Text style={styles.present}>{now}</Text>
            <View style={styles.incoming}>
              {isFalling && <Icon name="alert-outline" size={16} color={colors.warning} />}
              <Text style={[typography.heading, isFalling && styles.falling]}>{after}</Text>
            </View>
          </View>
        );
      })}
    </RowGroup>
  );
};

export default Comparison;
