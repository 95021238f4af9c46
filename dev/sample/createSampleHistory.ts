import type { Records } from '../../src/backup/records';
import { dateTimeAt, listDays, type Moment, shiftDay, todayAt } from '../../src/dates';
import { BAND_FLOORS } from '../../src/sleep/bands';
import { createDice, roundTo } from './dice';
import { sampleNights } from './sampleNights';
import { carryOut, plannedWorkout, routineOn, SAMPLE_TEMPLATES } from './sampleWorkouts';

export interface SampleOptions {
  days: number;
  seed?: number;
  /** For benchmarks: every night logged, and about 400 workouts and 700 values a year. */
  isDense?: boolean;
}

const DAYS_PLANNED = 10;

/** A believable history that ends yesterday, with plans for the days ahead. */
export function createSampleHistory(moment: Moment, { days, seed = 1, isDense = false }: SampleOptions): Records {
  const { zone } = moment;
  const today = todayAt(moment);
  const dice = createDice(seed);
  const past = listDays({ from: shiftDay(today, -days), to: shiftDay(today, -1) });

  const sleepEntries = sampleNights(past, zone, dice, isDense ? 1 : 0.95);
  const tiredDays = new Set(
    sleepEntries.filter((night) => night.durationMin < BAND_FLOORS.light).map((night) => night.nightDate),
  );

  const done = past.flatMap((day) => {
    const [template, share] = routineOn(day);
    const sessions = isDense || dice.chance(tiredDays.has(day) ? share / 2 : share) ? [template] : [];
    if (dice.chance(isDense ? 0.1 : 0.05)) {
      sessions.push(dice.pick(SAMPLE_TEMPLATES.filter((other) => other !== template)));
    }
    return sessions.map((session, serial) => carryOut(plannedWorkout(session, day, zone, serial), dice));
  });
  const planned = listDays({ from: today, to: shiftDay(today, DAYS_PLANNED) }).flatMap((day) => {
    const [template, share] = routineOn(day);
    return share > 0.5 ? plannedWorkout(template, day, zone) : [];
  });

  const measure = (indicatorId: string, share: number, valueOn: (dayNumber: number) => number) =>
    past.flatMap((date, dayNumber) =>
      dice.chance(isDense ? 0.96 : share)
        ? { id: `${indicatorId}-${date}`, indicatorId, date, value: valueOn(dayNumber) }
        : [],
    );

  return {
    activityTypes: [],
    templates: SAMPLE_TEMPLATES,
    sleepEntries,
    workouts: [...done, ...planned],
    indicators: [
      { id: 'weight', name: 'Weight', unit: 'kg', createdAt: dateTimeAt(moment) },
      { id: 'resting-pulse', name: 'Resting pulse', unit: 'bpm', createdAt: dateTimeAt(moment) },
    ],
    indicatorValues: [
      ...measure('weight', 0.4, (day) => roundTo(0.1, dice.around(74 + Math.cos(day / 58) + Math.cos(day / 400), 0.4))),
      ...measure('resting-pulse', 0.25, (day) => Math.round(dice.around(56 + 2 * Math.cos(day / 45), 3))),
    ],
  };
}
