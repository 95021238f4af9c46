import type { FC } from 'react';
import { Text, View } from 'react-native';
import type { CalendarMode } from '../../../calendar/types';
import { typography } from '../../../constants/theme';
import { useLocale } from '../../../hooks';
import { NO_VALUE } from '../../../i18n/createFormat';
import type { SleepEntry } from '../../../sleep/types';
import { meanBy } from '../../../utils/collections';
import { describeEffort } from '../../../workouts/describe';
import { sumTraining } from '../../../workouts/rules';
import type { Workout } from '../../../workouts/types';
import { styles } from './styles';

interface Props {
  nights: SleepEntry[];
  workouts: Workout[];
  mode: CalendarMode;
}

const WeekTotals: FC<Props> = ({ nights, workouts, mode }) => {
  const { t, format } = useLocale();
  const averageNight = meanBy(nights, (night) => night.durationMin);
  const { sessions, minutes, distanceKm } = sumTraining(workouts);

  return (
    <View style={styles.totals}>
      {mode !== 'workouts' && (
        <View accessible>
          <Text style={typography.caption}>{t('reports.figures.averageNightMin')}</Text>
          <Text style={typography.heading}>{averageNight === null ? NO_VALUE : format.duration(averageNight)}</Text>
        </View>
      )}
      {mode !== 'sleep' && (
        <View accessible>
          <Text style={typography.caption}>
            {sessions > 0 ? t('common.workoutCount', { count: sessions }) : t('common.workouts')}
          </Text>
          <Text style={typography.heading}>
            {sessions > 0 ? describeEffort({ durationMin: minutes, distanceKm }, format) : NO_VALUE}
          </Text>
        </View>
      )}
    </View>
  );
};

export default WeekTotals;
