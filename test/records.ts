import { dateTimeInZone, instantInZone } from '../src/dates';

// Valid records with plain values, in Berlin; a test names only what it is about.
const ZONE = 'Europe/Berlin';
const STAMP = '2027-01-01T12:00:00+01:00';
let serial = 0;

export function aNight(nightDate, durationMin = 450, { wakeAt = '07:00', ...rest } = {}) {
  const wake = instantInZone(nightDate, wakeAt, ZONE);
  const times = { bedtime: dateTimeInZone(wake - durationMin * 60_000, ZONE), wakeTime: dateTimeInZone(wake, ZONE) };
  return { id: `night-${nightDate}`, nightDate, ...times, durationMin, rating: null, note: '', ...rest };
}

export const aWorkout = (date, rest = {}) => ({
  id: `workout-${++serial}`,
  date,
  startTime: null,
  durationMin: 30,
  distanceKm: null,
  activityTypeId: 'running',
  templateId: null,
  status: 'done',
  note: '',
  reminderAt: null,
  notificationId: null,
  createdAt: STAMP,
  updatedAt: STAMP,
  ...rest,
});

/** A planned workout that wants a reminder. */
export const aPlan = (date, rest = {}) =>
  aWorkout(date, { status: 'planned', startTime: '19:00', reminderAt: STAMP, ...rest });

export const aTemplate = (rest = {}) => ({
  id: 'morning-run',
  name: 'Morning run',
  activityTypeId: 'running',
  defaultTime: '07:00',
  durationMin: 30,
  distanceKm: 5,
  order: 0,
  ...rest,
});

export const anIndicator = (rest = {}) => ({ id: 'weight', name: 'Weight', unit: 'kg', createdAt: STAMP, ...rest });

export const aValue = (date, value, rest = {}) => ({
  id: `value-${++serial}`,
  indicatorId: 'weight',
  date,
  value,
  ...rest,
});

export const someRecords = (records = {}) => ({
  activityTypes: [],
  workouts: [],
  sleepEntries: [],
  templates: [],
  indicators: [],
  indicatorValues: [],
  ...records,
});
