import fc from 'fast-check';
import { createFormat } from '../../src/i18n/createFormat';
import { createTranslator } from '../../src/i18n/createTranslator';
import { LANGUAGES } from '../../src/i18n/languages';
import { deleteWorkoutAndLaterPlans, editWorkout, markWorkoutDone } from '../../src/workouts/actions';
import { draftOf } from '../../src/workouts/buildWorkout';
import { newWorkoutDraft, workoutForm } from '../../src/workouts/workoutForm';
import { aPlan, aTemplate, aWorkout } from '../../test/records';
import { launchWith } from '../../test/launchWith';

const draft = newWorkoutDraft('2027-03-23', '2027-03-23', 'running');

const formatIn = (language, distanceUnit = 'km') =>
  createFormat({ language, distanceUnit, weekStart: 1, uses24Hours: true }, createTranslator(language));

function typeDistance(text, format) {
  const { initial, schema } = workoutForm(draft, format);
  const { data, error } = schema.safeParse({ ...initial, distanceKm: text });
  return error ? error.issues[0].message : data.distanceKm;
}

test.each(LANGUAGES)('either decimal mark works in %s', (language) => {
  expect(['5,5', '5.5', ' ', '0'].map((text) => typeDistance(text, formatIn(language)))).toEqual([5.5, 5.5, null, 0]);
});

test.each([
  ['en', '2,500', 'ambiguousNumber|2.5|2500'],
  ['de', '10.000', 'ambiguousNumber|10|10000'],
  ['en', '-1', 'distanceRange|10000|6213'],
  ['en', '10000.1', 'distanceRange|10000|6213'],
  ['en', 'far', 'notANumber'],
])('in %s, the distance %s is refused', (language, text, problem) => {
  expect(typeDistance(text, formatIn(language))).toBe(problem);
});

test('miles are stored as kilometres', () => {
  expect(typeDistance('3.1', formatIn('en', 'mi'))).toBe(4.9889664);
});

test('opening and saving a form never changes a stored distance', () => {
  const formats = LANGUAGES.flatMap((language) => [formatIn(language), formatIn(language, 'mi')]);
  const distances = fc.oneof(
    fc.double({ min: 0, max: 10_000, noNaN: true }),
    fc.nat(10_000_000).map((metres) => metres / 1000),
  );
  fc.assert(
    fc.property(distances, fc.constantFrom(...formats), (distanceKm, format) => {
      const { initial, schema } = workoutForm({ ...draft, distanceKm }, format);
      expect(schema.parse(initial).distanceKm).toBe(distanceKm);
    }),
    { seed: 3, numRuns: 300 },
  );
});

test('undoing "Mark done" brings back the plan and its reminder, and keeps an edit made since', async () => {
  const plan = aPlan('2027-03-25');
  const { core, stored } = await launchWith({ workouts: [plan] });
  const undo = await markWorkoutDone(core, plan.id);
  const [done] = (await stored()).workouts;
  await editWorkout(core, done, { ...draftOf(done), note: 'Hills' });
  await undo();
  expect((await stored()).workouts).toMatchObject([
    { status: 'planned', note: 'Hills', reminderAt: '2027-03-25T18:30:00+01:00' },
  ]);
});

test('deleting later plans spares earlier ones, done ones and those from elsewhere', async () => {
  const templateId = 'morning-run';
  const spared = [aPlan('2027-03-24', { templateId }), aWorkout('2027-03-27', { templateId }), aPlan('2027-03-28')];
  const doomed = [aPlan('2027-03-25', { templateId }), aPlan('2027-04-25', { templateId })];
  const { core, stored } = await launchWith({ templates: [aTemplate()], workouts: [...spared, ...doomed] });
  await deleteWorkoutAndLaterPlans(core, doomed[0]);
  expect((await stored()).workouts).toEqual(spared);
});
