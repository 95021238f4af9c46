import fc from 'fast-check';
import { aNight, aWorkout } from '../../test/records';
import { reportOf } from './reportOf';

// The model walks a diary day by day, and shares no code with the reports.
const FIRST = Date.UTC(2027, 8, 20);
const LENGTH = 220;
const dateOf = (index) => new Date(FIRST + index * 86_400_000).toISOString().slice(0, 10);
const between = (first, last) => Array.from({ length: last - first + 1 }, (_, step) => first + step);
const CALENDAR = between(-700, 500).map((index) => [index, dateOf(index)]);
const daysOf = (prefix) => CALENDAR.filter(([, date]) => date.startsWith(prefix)).map(([index]) => index);
const total = (numbers) => (numbers.length ? numbers.reduce((sum, number) => sum + number) : null);
const mean = (numbers) => (numbers.length ? total(numbers) / numbers.length : null);

const night = fc.record({
  durationMin: fc.oneof(fc.constantFrom(299, 300, 359, 360, 479, 480), fc.integer({ min: 1, max: 700 })),
  rating: fc.option(fc.integer({ min: 1, max: 5 })),
});
const workout = fc.record({
  hour: fc.option(fc.constantFrom(0, 7, 12, 17, 18, 19, 20, 21, 23)),
  durationMin: fc.integer({ min: 1, max: 180 }),
  // Eighths add up exactly in any order.
  distanceKm: fc.option(fc.nat(400).map((eighths) => eighths / 8)),
  activityTypeId: fc.constantFrom('cycling', 'running', 'yoga'),
  status: fc.constantFrom('done', 'done', 'planned'),
});
const page = fc.record({ night: fc.option(night), workouts: fc.array(workout, { maxLength: 2 }) });
const scene = fc.record({
  pages: fc.array(page, { minLength: LENGTH, maxLength: LENGTH }),
  keepEvery: fc.constantFrom(1, 1, 1, 3, 47),
  unit: fc.constantFrom('month', 'year'),
  shown: fc.nat(LENGTH),
  lateness: fc.integer({ min: -35, max: 60 }),
  weekStart: fc.nat(6),
});

function bandOf({ durationMin, rating }) {
  const rank = [300, 360, 480].filter((floor) => durationMin >= floor).length;
  return ['red', 'amber', 'light', 'teal'][Math.max(0, rank - (rating === 1 || rating === 2 ? 1 : 0))];
}

function recompute(diary, { unit, shown, weekStart }, today) {
  const slept = (day) => diary[day]?.night?.durationMin;
  const done = (day) => diary[day]?.workouts.filter(({ status }) => status === 'done') ?? [];
  const training = (workouts) => ({
    sessions: workouts.length || null,
    minutes: total(workouts.map(({ durationMin }) => durationMin)),
    distanceKm: total(workouts.flatMap(({ distanceKm }) => distanceKm ?? [])),
  });
  const figures = (days) => ({
    ...training(days.flatMap(done)),
    averageNightMin: mean(days.filter(slept).map(slept)),
    bestNightMin: Math.max(0, ...days.filter(slept).map(slept)) || null,
  });

  function groups(days) {
    const split = (members, isFirst, measure) => ({
      groups: [true, false]
        .map((side) => members.filter((day) => isFirst(day) === side).map(measure))
        .map((sample) => ({ count: sample.length, mean: sample.length < 10 ? null : mean(sample) })),
    });
    const trained = (day) => done(day).length > 0;
    const isShort = (day) => slept(day) < 360;
    const sleptAfter = (day) => slept(day + 1);
    const bedMinute = (day) =>
      (Date.parse(`${diary[day + 1].night.bedtime.slice(0, 19)}Z`) - FIRST) / 60_000 - day * 1440;
    const isLate = (day) =>
      done(day).some((one) => one.hour !== null && bedMinute(day) - one.hour * 60 - one.durationMin <= 240);
    const isKnown = (day) => isLate(day) || done(day).every(({ hour }) => hour !== null);
    const mornings = days.filter((day) => slept(day) && day < today);
    const evenings = days.map((day) => day - 1).filter((day) => sleptAfter(day) && day < today);
    return {
      trainingRate: split(mornings, isShort, (day) => (trained(day) ? 1 : 0)),
      trainingLength: split(mornings.filter(trained), isShort, (day) => figures([day]).minutes),
      sleepAfterTraining: split(evenings, trained, sleptAfter),
      sleepAfterLateTraining: split(evenings.filter(trained).filter(isKnown), isLate, sleptAfter),
    };
  }

  const periodOf = (day) => daysOf(dateOf(day).slice(0, unit === 'year' ? 4 : 7));
  const period = periodOf(shown);
  const before = periodOf(period[0] - 1);
  const firstDays = period.includes(today) ? Math.min(period.indexOf(today) + 1, before.length) : null;
  const [now, then] = [period, before].map((days) => figures(days.slice(0, firstDays ?? undefined)));
  const differences = Object.entries(now).map(([name, value]) => [
    name,
    value === null || then[name] === null ? null : value - then[name],
  ]);

  const end = Math.min(today, period.at(-1));
  const isWidened =
    Object.values(groups(period)).some((question) => question.groups.some(({ count }) => count < 10)) &&
    between(end - 89, period[0] - 1).some(slept);
  const related = isWidened ? between(end - 89, end) : period;
  const starts = related.filter(
    (day, index) => unit === 'month' || index === 0 || new Date(dateOf(day)).getUTCDay() === weekStart,
  );
  const stretches = starts.map((start, index) => {
    const last = (starts[index + 1] ?? related.at(-1) + 1) - 1;
    const { averageNightMin, minutes } = figures(between(start, last));
    const average = { durationMin: Math.round(averageNightMin) };
    return {
      from: dateOf(start),
      to: dateOf(last),
      night: averageNightMin && {
        minutes: average.durationMin,
        band: bandOf(unit === 'month' ? diary[start].night : average),
      },
      trainingMin: minutes ?? 0,
    };
  });

  const hasBegun = period[0] <= today;
  const { bestNightMin } = figures(period);
  const datesIn = (band) => period.filter((day) => slept(day) && bandOf(diary[day].night) === band).map(dateOf);
  return {
    figures: figures(period),
    bestNightDate: bestNightMin && dateOf(period.find((day) => slept(day) === bestNightMin)),
    change:
      hasBegun && differences.some(([, value]) => value !== null)
        ? { firstDays, differences: Object.fromEntries(differences) }
        : null,
    months: period
      .map(dateOf)
      .filter((date) => unit === 'year' && date.endsWith('-01'))
      .map((start) => ({ start, figures: figures(daysOf(start.slice(0, 7))) })),
    activities: ['cycling', 'running', 'yoga']
      .map((id) => ({
        activityTypeId: id,
        ...training(period.flatMap(done).filter((one) => one.activityTypeId === id)),
      }))
      .filter(({ sessions }) => sessions)
      .sort((one, other) => other.minutes - one.minutes),
    nightsByBand: Object.fromEntries(['red', 'amber', 'light', 'teal'].map((band) => [band, datesIn(band)])),
    sleepAndTraining: hasBegun
      ? { isWidened, stretches, figures: figures(related), comparisons: groups(related) }
      : null,
  };
}

function writePage(date, entry) {
  const startTime = (hour) => (hour === null ? null : `${String(hour).padStart(2, '0')}:00`);
  return {
    night: entry.night && aNight(date, entry.night.durationMin, entry.night),
    workouts: entry.workouts.map((one) => aWorkout(date, { ...one, startTime: startTime(one.hour) })),
  };
}

test('every figure agrees with a plain recomputation', () =>
  fc.assert(
    fc.asyncProperty(scene, async ({ pages, keepEvery, lateness, ...view }) => {
      const diary = pages.map((entry, day) => writePage(dateOf(day), day % keepEvery ? { workouts: [] } : entry));
      const today = view.shown + lateness;
      const report = await reportOf(
        {
          sleepEntries: diary.flatMap((entry) => entry.night ?? []),
          workouts: diary.flatMap((entry) => entry.workouts),
        },
        { ...view, day: dateOf(view.shown), today: dateOf(today) },
      );
      expect(report).toMatchObject(recompute(diary, view, today));
    }),
    { seed: 4, numRuns: 150, endOnFailure: true },
  ));
