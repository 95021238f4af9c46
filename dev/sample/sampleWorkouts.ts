import { dateTimeInZone, type Day, instantInZone, weekdayOf } from '../../src/dates';
import type { Template } from '../../src/templates/types';
import { notificationIdOf, reminderInstant } from '../../src/workouts/rules';
import type { Workout } from '../../src/workouts/types';
import { type Dice, roundTo } from './dice';

export const SAMPLE_TEMPLATES = (
  [
    ['morning-run', 'Morning run', 'running', '07:30', 30, 5],
    ['push-day', 'Push day', 'strength-training', '19:00', 55, null],
    ['mobility', 'Mobility', 'yoga', '20:00', 20, null],
    ['long-ride', 'Long ride', 'cycling', '10:00', 110, 45],
    ['pool', 'Pool', 'swimming', '12:30', 40, 1.5],
  ] as const
).map(
  ([id, name, activityTypeId, defaultTime, durationMin, distanceKm], order) =>
    ({ id, name, activityTypeId, defaultTime, durationMin, distanceKm, order }) satisfies Template,
);

type SampleTemplate = (typeof SAMPLE_TEMPLATES)[number];

const [run, push, mobility, ride, pool] = SAMPLE_TEMPLATES;

/** From Sunday: the day's usual session, and how often it happens. */
const ROUTINE: [SampleTemplate, number][] = [
  [pool, 0.35],
  [run, 0.85],
  [push, 0.85],
  [mobility, 0.25],
  [run, 0.8],
  [push, 0.25],
  [ride, 0.75],
];

export const routineOn = (day: Day): [SampleTemplate, number] => ROUTINE[weekdayOf(day)];

export function plannedWorkout(template: SampleTemplate, date: Day, zone: string, serial = 0): Workout {
  const { activityTypeId, defaultTime, durationMin, distanceKm } = template;
  const id = `${date}-${serial}`;
  const stamp = dateTimeInZone(instantInZone(date, defaultTime, zone), zone);
  return {
    id,
    date,
    startTime: defaultTime,
    durationMin,
    distanceKm,
    activityTypeId,
    templateId: template.id,
    status: 'planned',
    note: '',
    reminderAt: dateTimeInZone(reminderInstant(date, defaultTime, 30, zone), zone),
    notificationId: notificationIdOf(id),
    createdAt: stamp,
    updatedAt: stamp,
  };
}

export function carryOut(plan: Workout, dice: Dice): Workout {
  const effort = dice.around(1.05, 0.3);
  return {
    ...plan,
    status: 'done',
    durationMin: Math.round(plan.durationMin * effort),
    distanceKm: plan.distanceKm && roundTo(0.1, plan.distanceKm * effort * dice.around(1, 0.06)),
    note: dice.chance(0.08) ? dice.pick(['Felt strong', 'Heavy legs', 'Easy pace', 'New best']) : '',
    reminderAt: null,
    notificationId: null,
  };
}
