import type { Sql } from '../database/types';
import { type Day, type DayRange, listDays, shiftDay } from '../dates';
import { findBadStreakDays, STREAK_LENGTH } from '../sleep/bands';
import { readNights } from '../sleep/storage';
import { groupBy, indexBy } from '../utils/collections';
import { readWorkouts } from '../workouts/storage';
import type { CalendarDay, CalendarMode } from './types';

/** Every day of the range with what the mode shows of it. Nights just outside are read too, for streaks. */
export async function readCalendarDays(sql: Sql, range: DayRange, mode: CalendarMode): Promise<CalendarDay[]> {
  const reach = STREAK_LENGTH - 1;
  const nightRange = { from: shiftDay(range.from, -reach), to: shiftDay(range.to, reach) };
  const [nights, workouts] = await Promise.all([
    mode === 'workouts' ? [] : readNights(sql, nightRange),
    mode === 'sleep' ? [] : readWorkouts(sql, range),
  ]);
  const nightOn = indexBy(nights, (night) => night.nightDate);
  const workoutsOn = groupBy(workouts, (workout) => workout.date);
  const streakDays = findBadStreakDays(nights);
  return listDays(range).map((date) => ({
    date,
    night: nightOn.get(date) ?? null,
    workouts: workoutsOn.get(date) ?? [],
    isInBadStreak: streakDays.has(date),
  }));
}

export type Logged = Record<'night' | 'workout' | 'indicatorValue' | 'anythingEver', 0 | 1>;

/** Which kinds of record a day has, and whether any day has one. */
export async function readLogged(sql: Sql, day: Day): Promise<Logged> {
  const [logged] = await sql.all<Logged>(
    `SELECT EXISTS (SELECT 1 FROM SleepEntry WHERE nightDate = ?) AS night,
      EXISTS (SELECT 1 FROM Workout WHERE date = ?) AS workout,
      EXISTS (SELECT 1 FROM IndicatorValue WHERE date = ?) AS indicatorValue,
      EXISTS (SELECT 1 FROM SleepEntry UNION ALL SELECT 1 FROM Workout) AS anythingEver`,
    [day, day, day],
  );
  return logged;
}
