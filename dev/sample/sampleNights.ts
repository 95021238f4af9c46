import { millisecondsInMinute } from 'date-fns/constants';
import { dateTimeInZone, type Day, instantInZone, timeFromMinutes, weekdayOf } from '../../src/dates';
import type { SleepEntry } from '../../src/sleep/types';
import { type Dice, roundTo } from './dice';

const NOTES = ['Woke up twice', 'Late dinner', 'Too warm', 'Early train', 'Read until late'];

/** Mostly steady, longer at weekends, with a rough patch every few weeks. */
export function sampleNights(days: Day[], zone: string, dice: Dice, loggedShare: number): SleepEntry[] {
  let roughNightsLeft = 0;
  return days.flatMap((nightDate) => {
    roughNightsLeft = roughNightsLeft < -5 && dice.chance(0.09) ? dice.between(1, 3) : roughNightsLeft - 1;
    if (!dice.chance(loggedShare)) {
      return [];
    }
    const isWeekend = [0, 6].includes(weekdayOf(nightDate));
    const isRough = roughNightsLeft > 0;
    const durationMin = roundTo(5, isRough ? dice.around(315, 55) : dice.around(isWeekend ? 500 : 445, 70));
    const wake = instantInZone(nightDate, timeFromMinutes(roundTo(5, dice.around(isWeekend ? 480 : 390, 25))), zone);
    const rating = isRough ? dice.between(2, 3) : dice.pick([2, 3, 3, 3, 4, 4, 4, 4, 4, 5, 5, 5]);
    return {
      id: `night-${nightDate}`,
      nightDate,
      bedtime: dateTimeInZone(wake - durationMin * millisecondsInMinute, zone),
      wakeTime: dateTimeInZone(wake, zone),
      durationMin,
      rating: dice.chance(0.6) ? rating : null,
      note: isRough && dice.chance(0.4) ? dice.pick(NOTES) : '',
    };
  });
}
