import { millisecondsInMinute } from 'date-fns/constants';
import type { Sql } from '../database/types';
import { type Moment, shiftDay, todayAt } from '../dates';
import { readNights } from '../sleep/storage';
import { readCatalog } from '../workouts/naming';
import { workoutTable } from '../workouts/storage';
import { DATED_BEDTIMES } from './bedtimeReminders';
import { MAX_SCHEDULED, type ReminderData } from './planReminders';

const WANTED = "WHERE reminderAt IS NOT NULL AND status = 'planned'";

export async function readReminderData(sql: Sql, leadMin: number, moment: Moment): Promise<ReminderData> {
  const today = todayAt(moment);
  // Up to this day a plan's reminder may have passed already, so those plans do not count towards the limit.
  const leadEnd = todayAt({ ...moment, now: moment.now + leadMin * millisecondsInMinute });
  const near = await workoutTable.select(sql, `${WANTED} AND date BETWEEN ? AND ?`, [today, leadEnd]);
  const later = await workoutTable.select(sql, `${WANTED} AND date > ? ORDER BY date, startTime LIMIT ?`, [
    leadEnd,
    MAX_SCHEDULED,
  ]);
  const nights = await readNights(sql, { from: today, to: shiftDay(today, 2 * DATED_BEDTIMES) });
  return {
    plans: [...near, ...later],
    loggedNights: new Set(nights.map((night) => night.nightDate)),
    catalog: await readCatalog(sql),
  };
}
