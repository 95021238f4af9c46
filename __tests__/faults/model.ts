// A plain account of what the app should hold and show. It shares no code with the app, and uses Node's own zone data.
import { runInNewContext } from 'node:vm';

const { DateTimeFormat } = runInNewContext('Intl');
const MINUTE = 60_000;
const DAY = 1440 * MINUTE;

const clocks = {};
const instants = {};

/** "2027-03-23 09:00" */
export const wallClock = (instant, timeZone) =>
  (clocks[timeZone] ??= new DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' })).format(instant);

export const dayAfter = (day, days) => new Date(Date.parse(day) + days * DAY).toISOString().slice(0, 10);

const offsetAt = (instant, zone) => Date.parse(`${wallClock(instant, zone).replace(' ', 'T')}Z`) - instant;

function findInstant(day, time, zone) {
  const asUtc = Date.parse(`${day}T${time}Z`);
  const candidates = [-DAY, DAY].map((away) => asUtc - offsetAt(asUtc + away, zone));
  return candidates.find((instant) => wallClock(instant, zone) === `${day} ${time}`) ?? candidates[0];
}

export const instantOf = (...place) => (instants[place.join()] ??= findInstant(...place));

export const todayOf = ({ now, zone }) => wallClock(now, zone).slice(0, 10);

export const nightMinutes = ({ nightDate, bedtime, wakeTime }, zone) =>
  (instantOf(nightDate, wakeTime, zone) - instantOf(dayAfter(nightDate, bedtime > wakeTime ? -1 : 0), bedtime, zone)) /
  MINUTE;

/** `nights` are minutes by date. */
export const emptyModel = () => ({ nights: {}, workouts: [], bedtimeReminder: null, workoutLeadMin: 30 });

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

export function expectedFigures({ nights, workouts }, month) {
  const done = workouts.filter(({ date, status }) => date.startsWith(month) && status === 'done');
  const distances = done.flatMap(({ distanceKm }) => distanceKm ?? []);
  const slept = Object.entries(nights).flatMap(([date, minutes]) => (date.startsWith(month) ? minutes : []));
  return {
    sessions: done.length || null,
    minutes: sum(done.map(({ durationMin }) => durationMin)) || null,
    distanceKm: distances.length ? sum(distances) : null,
    averageNightMin: slept.length ? sum(slept) / slept.length : null,
    bestNightMin: slept.length ? Math.max(...slept) : null,
  };
}

function expectedBedtimes({ nights, bedtimeReminder: time }, clock) {
  const coming = Array.from({ length: 30 }, (_, days) => dayAfter(todayOf(clock), days))
    .map((day) => ({ at: instantOf(day, time, clock.zone), isLogged: dayAfter(day, time < '16:00' ? 0 : 1) in nights }))
    .filter(({ at }) => at > clock.now);
  const needsDates = coming
    .slice(0, 14)
    .some(({ at, isLogged }) => isLogged || offsetAt(at, clock.zone) !== offsetAt(clock.now, clock.zone));
  const unlogged = coming.filter(({ isLogged }) => !isLogged);
  return needsDates
    ? unlogged.slice(0, 14).map(({ at }) => `Time for bed ${at}`)
    : [`Time for bed ${coming[0].at} daily`];
}

const titleOf = ({ templateId }) => (templateId ? 'Morning run' : 'Running');

export function expectedReminders(model, clock) {
  const bedtimes = model.bedtimeReminder ? expectedBedtimes(model, clock) : [];
  const workouts = model.workouts
    .filter(({ reminds }) => reminds)
    .map(({ date, startTime }) => instantOf(date, startTime, clock.zone) - model.workoutLeadMin * MINUTE)
    .filter((at) => at > clock.now)
    .sort((one, other) => one - other)
    .map((at) => `Workout ${at}`);
  return [...bedtimes, ...workouts].slice(0, 50).sort();
}

export const expectedWidgetRows = ({ workouts }, day) =>
  workouts.filter(({ date }) => date === day).map((workout) => `${titleOf(workout)} ${workout.status}`);
