import fc from 'fast-check';
import { BUILTIN_TYPES } from '../../src/activities/builtins';
import { timeFromMinutes } from '../../src/dates';
import { createFormat } from '../../src/i18n/createFormat';
import { createTranslator } from '../../src/i18n/createTranslator';
import { LANGUAGES } from '../../src/i18n/languages';
import { indexBy } from '../../src/utils/collections';
import { buildSnapshot } from '../../src/widget/buildSnapshot';
import { aTemplate, aWorkout } from '../../test/records';

const TODAY = '2027-03-23';
const byId = (records) => indexBy(records, ({ id }) => id);

function snapshotOf(workouts, { templates = [], language = 'en', uses24Hours = true } = {}) {
  const t = createTranslator(language);
  const format = createFormat({ language, uses24Hours, weekStart: 1, distanceUnit: 'km' }, t);
  const catalog = { activityTypes: byId(BUILTIN_TYPES), templates: byId(templates) };
  return buildSnapshot(workouts, { t, format, catalog, today: TODAY });
}

test('a day lists its workouts with time and state', () => {
  const workouts = [
    aWorkout(TODAY, { startTime: '07:00', templateId: 'morning-run' }),
    aWorkout(TODAY, { activityTypeId: 'yoga', durationMin: 90, status: 'planned' }),
  ];
  const { link, days } = snapshotOf(workouts, { templates: [aTemplate()] });
  expect(link).toBe('duskstride://day/today');
  expect(days[TODAY].medium).toEqual({
    heading: 'Tuesday 23 March',
    rows: [
      { title: 'Morning run', details: '07:00 · 30 min', spoken: 'Morning run · 07:00 · 30 min · Done', isDone: true },
      { title: 'Yoga', details: '1 h 30 min', spoken: 'Yoga · 1 h 30 min · Planned', isDone: false },
    ],
    message: '',
    footer: '',
  });
  expect(days[TODAY].small).toMatchObject({
    heading: 'Tuesday',
    rows: [{ details: '07:00' }, { details: '1 h 30 min' }],
  });
});

test('times follow a 12-hour clock', () => {
  const { days } = snapshotOf([aWorkout(TODAY, { startTime: '19:05' })], { uses24Hours: false });
  expect(days[TODAY].small.rows[0].details).toBe('7:05 PM');
});

test('an empty day names the next plan, if there is one', () => {
  const { days } = snapshotOf([aWorkout('2027-03-25', { status: 'planned' })]);
  const empty = { rows: [], message: 'No workouts today' };
  expect(days[TODAY].small).toMatchObject({ ...empty, footer: 'Next: 25 Mar' });
  expect(days[TODAY].medium).toMatchObject({ ...empty, footer: 'Next: 25 Mar · Running' });
  expect(days['2027-03-26'].medium).toMatchObject({ ...empty, footer: '' });
});

test('it runs from yesterday to six weeks on, and then asks for the app instead of claiming an empty day', () => {
  const { days, expired } = snapshotOf([]);
  const dates = Object.keys(days);
  expect([dates[0], dates.at(-1), dates.length]).toEqual(['2027-03-22', '2027-05-04', 44]);
  expect(expired.small.message).toBe('Open Duskstride to see today’s plan');
});

test('a full day keeps its order, hides no plan for a done workout, and counts the rest', () => {
  const checkDay = (statuses) => {
    const workouts = statuses.map((status, hour) => aWorkout(TODAY, { status, startTime: timeFromMinutes(hour * 60) }));
    const planned = statuses.filter((status) => status === 'planned').length;
    const day = snapshotOf(workouts).days[TODAY];
    for (const [size, room] of Object.entries({ small: 2, medium: 3 })) {
      const { rows, footer } = day[size];
      const times = rows.map(({ details }) => details);
      expect(times).toEqual([...times].sort());
      expect(rows).toHaveLength(Math.min(room, statuses.length));
      expect(rows.filter(({ isDone }) => !isDone)).toHaveLength(Math.min(room, planned));
      expect(footer).toBe(statuses.length > room ? `+${statuses.length - room} more` : '');
    }
  };
  fc.assert(fc.property(fc.array(fc.constantFrom('planned', 'done')), checkDay), { seed: 6, numRuns: 40 });
});

test('a name is shown as typed', () => {
  const name = `<b>x</b> {{a}} '; -- "\\`;
  const plan = aWorkout('2027-03-24', { templateId: 'morning-run', status: 'planned' });
  const { days } = snapshotOf([plan], { templates: [aTemplate({ name })] });
  expect(days['2027-03-24'].small.rows[0].title).toBe(name);
  expect(days[TODAY].medium.footer).toBe(`Next: 24 Mar · ${name}`);
});

test.each(LANGUAGES)('no key or placeholder is left in %s', (language) => {
  const plans = Array.from({ length: 4 }, () => aWorkout('2027-03-24', { status: 'planned' }));
  expect(JSON.stringify(snapshotOf(plans, { language }))).not.toMatch(/widget\.|workoutStates\.|\{\{/);
});
