import type { Sql } from '../database/types';
import { minutesOfTime } from '../dates';
import { timesOf } from './buildNight';
import { readLatestNights } from './storage';
import type { SleepTimes } from './types';

const NIGHTS_CONSIDERED = 7;
const NIGHTS_NEEDED = 3;

/** What the form opens with until there are usual times. */
export const STARTER_TIMES: SleepTimes = { bedtime: '23:00', wakeTime: '07:00' };

/** The times of the recent night with the median wake time; of two in the middle, the earlier. */
export async function readUsualTimes(sql: Sql): Promise<SleepTimes | null> {
  const recent = (await readLatestNights(sql, NIGHTS_CONSIDERED)).map(timesOf);
  recent.sort((one, other) => minutesOfTime(one.wakeTime) - minutesOfTime(other.wakeTime));
  return recent.length < NIGHTS_NEEDED ? null : recent[Math.floor((recent.length - 1) / 2)];
}
