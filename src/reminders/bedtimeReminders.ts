import { type Day, instantInZone, listDays, type Moment, offsetAt, shiftDay, type TimeOfDay, todayAt } from '../dates';
import type { ScheduledNotification } from '../services/notifier';

/** How many reminders are dated one by one while the daily repeat would go wrong. */
export const DATED_BEDTIMES = 14;

const EVENING_FROM: TimeOfDay = '16:00';

type Trigger = Pick<ScheduledNotification, 'id' | 'fireAt' | 'repeatsDaily'>;

/** A daily repeat cannot skip a logged night or follow a clock change, so near either it gives way to dated ones. */
export function bedtimeTriggers(time: TimeOfDay, loggedNights: ReadonlySet<Day>, moment: Moment): Trigger[] {
  const { now, zone } = moment;
  const today = todayAt(moment);
  const coming = listDays({ from: today, to: shiftDay(today, DATED_BEDTIMES + loggedNights.size) })
    .map((day) => ({
      id: `bedtime-${day}`,
      fireAt: instantInZone(day, time, zone),
      isSkipped: loggedNights.has(shiftDay(day, time >= EVENING_FROM ? 1 : 0)),
    }))
    .filter(({ fireAt }) => fireAt > now);

  const canRepeat = coming
    .slice(0, DATED_BEDTIMES)
    .every(({ fireAt, isSkipped }) => !isSkipped && offsetAt(fireAt, zone) === offsetAt(now, zone));
  return canRepeat
    ? [{ id: 'bedtime', fireAt: coming[0].fireAt, repeatsDaily: true }]
    : coming.flatMap(({ id, fireAt, isSkipped }) => (isSkipped ? [] : { id, fireAt })).slice(0, DATED_BEDTIMES);
}
