import { createDice } from '../../dev/sample/dice';
import { readReport } from '../../src/reports/readReport';
import { launchWith } from '../../test/launchWith';
import { ACTIONS, modelled, TEMPLATE } from './actions';
import { dayAfter, emptyModel, expectedFigures, expectedReminders, expectedWidgetRows, todayOf } from './model';

const ACTIONS_PER_RUN = 250;

// Shortly before the clocks change in one zone or another, or the year does.
const STARTS = [
  '2026-03-02',
  '2026-03-24',
  '2026-04-01',
  '2026-09-01',
  '2026-09-29',
  '2026-10-21',
  '2026-10-28',
  '2026-12-26',
];

const inAnyOrder = (items) => items.map((item) => JSON.stringify(item)).sort();

async function expectAgreement({ core, clock, model, records, services, isDenied }) {
  const today = todayOf(clock);
  expect(Object.fromEntries(records.sleepEntries.map((night) => [night.nightDate, night.durationMin]))).toEqual(
    model.nights,
  );
  expect(inAnyOrder(records.workouts.map(modelled))).toEqual(inAnyOrder(model.workouts));

  const report = await core.database.read((sql) => readReport(sql, { unit: 'month', day: today, today, weekStart: 1 }));
  expect(report.figures).toEqual(expectedFigures(model, today.slice(0, 7)));

  const reminders = services.notifier
    .list()
    .map(
      ({ workout, title, fireAt, repeatsDaily }) =>
        `${workout ? 'Workout' : title} ${fireAt}${repeatsDaily ? ' daily' : ''}`,
    );
  expect(reminders.sort()).toEqual(isDenied ? [] : expectedReminders(model, clock));

  for (const day of [today, dayAfter(today, 1)]) {
    const { rows, footer } = services.widget.snapshot.getState().days[day].medium;
    const expected = expectedWidgetRows(model, day);
    expect(rows.length + Number(/^\+(\d+)/.exec(footer)?.[1] ?? 0)).toBe(expected.length);
    expect(expected).toEqual(
      expect.arrayContaining(rows.map((row) => `${row.title} ${row.isDone ? 'done' : 'planned'}`)),
    );
  }
}

test.each(STARTS)(
  `from %s on, the app agrees with the model after each of ${ACTIONS_PER_RUN} actions`,
  async (start) => {
    const phone = await launchWith({ templates: [TEMPLATE] }, { now: `${start}T08:00:00Z` });
    const world = {
      ...phone,
      dice: createDice(STARTS.indexOf(start) + 1),
      model: emptyModel(),
      records: await phone.stored(),
    };
    const done = [];
    while (done.length < ACTIONS_PER_RUN) {
      done.push(world.dice.pick(Object.keys(ACTIONS)));
      try {
        await ACTIONS[done.at(-1)](world);
        await world.core.changes.settled();
        world.records = await phone.stored();
        await expectAgreement(world);
      } catch (error) {
        throw new Error(`After action ${done.length} (${done.slice(-4).join(', ')}): ${error.message}`);
      }
    }
    expect(new Set(done).size).toBe(Object.keys(ACTIONS).length);
  },
);
