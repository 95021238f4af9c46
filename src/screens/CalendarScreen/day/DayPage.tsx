import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { readCalendarDays, readLogged } from '../../../calendar/storage';
import { Button, EmptyState, Section } from '../../../components';
import { useStoredData } from '../../../hooks';
import { lastLoggableNight } from '../../../sleep/nightForm';
import type { PageProps } from '../types';
import DayIndicators from './DayIndicators';
import NightCard from './NightCard';
import { styles } from './styles';
import WorkoutCard from './WorkoutCard';

const DayPage = ({ start, context, isDrawn }: PageProps) => {
  const { t, today, catalog } = context;
  const { navigate } = useNavigation();
  const isNarrow = context.room === 'narrow';
  const day = useStoredData(['day', start], async (sql) => ({
    ...(await readCalendarDays(sql, { from: start, to: start }, 'combined'))[0],
    hasValues: Boolean((await readLogged(sql, start)).indicatorValue),
  }));
  if (!day || !isDrawn) {
    return null;
  }

  const { date, night, workouts, isInBadStreak, hasValues } = day;
  const isAhead = date > today;
  const canLogNight = date <= lastLoggableNight(today);
  const addNight = { label: t('calendar.logSleep'), onPress: () => navigate('SleepForm', { date }) };
  const addWorkout = {
    label: t(isAhead ? 'calendar.planWorkout' : 'calendar.logWorkout'),
    onPress: () => navigate('WorkoutForm', { date }),
  };

  if (!night && workouts.length === 0 && !hasValues) {
    return (
      <View style={styles.page}>
        <EmptyState
          icon="calendar-plus-outline"
          title={t(isAhead ? 'calendar.nothingPlanned' : 'calendar.nothingLogged')}
          message={t(isAhead ? 'calendar.emptyDayAhead' : 'calendar.emptyDay')}
        >
          <Button isCompact icon="run" {...addWorkout} {...(isNarrow && { label: t('common.workout') })} />
          {canLogNight && (
            <Button isCompact icon="weather-night" {...addNight} {...(isNarrow && { label: t('common.sleep') })} />
          )}
        </EmptyState>
      </View>
    );
  }

  return (
    <View style={styles.page}>
      {(night || canLogNight) && (
        <Section title={t('common.sleep')}>
          {night ? (
            <NightCard night={night} isInBadStreak={isInBadStreak} />
          ) : (
            <Button isCompact kind="plain" icon="plus" style={styles.add} {...addNight} />
          )}
        </Section>
      )}
      <Section title={t('common.workouts')}>
        {workouts.map((workout) => (
          <WorkoutCard key={workout.id} workout={workout} catalog={catalog} isNarrow={isNarrow} />
        ))}
        {workouts.length === 0 && <Button isCompact kind="plain" icon="plus" style={styles.add} {...addWorkout} />}
      </Section>
      {hasValues && <DayIndicators day={date} />}
    </View>
  );
};

export default memo(DayPage);
