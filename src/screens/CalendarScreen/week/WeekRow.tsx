import type { FC } from 'react';
import { Text, View } from 'react-native';
import { describeDay } from '../../../calendar/describeDay';
import { barOn, type NightSpan } from '../../../calendar/nightAxis';
import type { CalendarDay } from '../../../calendar/types';
import { Tappable } from '../../../components';
import { typography } from '../../../constants/theme';
import { timesOf } from '../../../sleep/buildNight';
import { describeTimes } from '../../../sleep/describe';
import { describeEffort } from '../../../workouts/describe';
import { activityIcon, workoutTitle } from '../../../workouts/naming';
import { stateOf } from '../../../workouts/rules';
import DropZone from '../strip/DropZone';
import DayTile from '../tile/DayTile';
import { toneFills } from '../tile/styles';
import { tileOf } from '../tile/tileOf';
import WorkoutMark from '../tile/WorkoutMark';
import type { PageProps } from '../types';
import { styles } from './styles';

interface Props extends Pick<PageProps, 'mode' | 'context'> {
  day: CalendarDay;
  axis: NightSpan;
}

const WeekRow: FC<Props> = ({ day, axis, mode, context }) => {
  const { date, night, workouts } = day;
  const { t, format, today, catalog } = context;
  const tile = tileOf(day, mode, context);

  return (
    <DropZone days={[date]} style={styles.day}>
      <Tappable
        aria-label={describeDay(day, context)}
        onPress={() => context.openDay(date)}
        onLongPress={() => context.addTo(date)}
        style={styles.row}
      >
        <DayTile tile={{ ...tile, workout: null }} style={styles.tile} />
        <View style={styles.entries}>
          <View style={styles.firstLine}>
            <Text style={styles.weekday}>{format.heading(date, 'weekday')}</Text>
            {night && <Text style={typography.caption}>{describeTimes(timesOf(night), format)}</Text>}
          </View>
          {night && (
            <View style={styles.track}>
              <View style={[styles.bar, toneFills[tile.tone], barOn(axis, night)]} />
            </View>
          )}
          {workouts.map((workout) => (
            <View key={workout.id} style={styles.workout}>
              <WorkoutMark icon={activityIcon(workout, catalog)} state={stateOf(workout, today)} />
              <Text style={styles.workoutTitle}>
                {workoutTitle(workout, catalog, t)}
                <Text style={typography.caption}>{`  ${describeEffort(workout, format)}`}</Text>
              </Text>
            </View>
          ))}
          {!night && workouts.length === 0 && (
            <Text style={typography.caption}>{t(date > today ? 'calendar.nothingPlanned' : 'calendar.tapToLog')}</Text>
          )}
        </View>
      </Tappable>
    </DropZone>
  );
};

export default WeekRow;
