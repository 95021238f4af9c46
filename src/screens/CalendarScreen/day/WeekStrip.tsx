import { type FC, useContext } from 'react';
import { Text, View } from 'react-native';
import { describeDay } from '../../../calendar/describeDay';
import type { CalendarDay } from '../../../calendar/types';
import { Tappable } from '../../../components';
import { bandColors, COMPACT_FONT_SCALE, typography } from '../../../constants/theme';
import { type Day, dayOfMonth, listDays, weekRange } from '../../../dates';
import { bandOf } from '../../../sleep/bands';
import { InView } from '../inView';
import DropZone from '../strip/DropZone';
import type { CalendarContext } from '../types';
import { useCalendarDays } from '../useCalendarDays';
import { styles } from './styles';

interface Props {
  day: Day;
  context: CalendarContext;
}

const unread = (date: Day): CalendarDay => ({ date, night: null, workouts: [], isInBadStreak: false });

const WeekStrip: FC<Props> = ({ day: chosenDate, context }) => {
  const { format, today } = context;
  const isInView = useContext(InView);
  const week = weekRange(chosenDate, format.weekStart);
  const dates = listDays(week);
  const days = useCalendarDays(week, 'combined');

  return (
    <DropZone days={dates} style={styles.strip}>
      {dates.map((date, place) => {
        const day = days?.find((read) => read.date === date) ?? unread(date);
        const isTrained = day.workouts.some((workout) => workout.status === 'done');
        return (
          <Tappable
            key={place}
            testID={isInView ? `day-${date}` : undefined}
            role="radio"
            aria-checked={date === chosenDate}
            aria-label={describeDay(day, context)}
            onPress={() => context.openDay(date)}
            onLongPress={() => context.addTo(date)}
            style={[styles.stripDay, date === chosenDate && styles.chosenStripDay]}
          >
            <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={typography.caption}>
              {format.heading(date, 'shortWeekday')}
            </Text>
            <Text
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={[typography.heading, date === today && styles.today]}
            >
              {dayOfMonth(date)}
            </Text>
            <View style={styles.dots}>
              {day.night && <View style={[styles.nightDot, { backgroundColor: bandColors[bandOf(day.night)].fill }]} />}
              {day.workouts.length > 0 && <View style={[styles.workoutDot, isTrained && styles.doneDot]} />}
            </View>
          </Tappable>
        );
      })}
    </DropZone>
  );
};

export default WeekStrip;
