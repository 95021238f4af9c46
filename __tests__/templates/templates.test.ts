import { deleteTemplate, saveTemplate } from '../../src/templates/actions';
import { applyTemplate } from '../../src/templates/applyTemplate';
import { readLastTime } from '../../src/templates/history';
import { earliestPlanDay, planWeeks } from '../../src/templates/planWeeks';
import { readTemplates } from '../../src/templates/storage';
import { aPlan, aTemplate, aWorkout } from '../../test/records';
import { launchWith } from '../../test/launchWith';

const template = aTemplate();
const templates = [template];
const templateId = template.id;

test.each([
  [undefined, '07:00', { date: '2027-03-23', status: 'done', reminderAt: null }],
  ['2027-03-01', '07:00', { date: '2027-03-01', status: 'done', reminderAt: null }],
  [
    '2027-03-24',
    '07:00',
    { status: 'planned', reminderAt: '2027-03-24T06:30:00+01:00', notificationId: 'workout-id-1' },
  ],
  ['2027-03-24', null, { status: 'planned', reminderAt: null, notificationId: null }],
])('put on %s with default time %s, a template makes %j', async (day, defaultTime, expected) => {
  const { core, stored } = await launchWith({ templates });
  await applyTemplate(core, { ...template, defaultTime }, day);
  expect((await stored()).workouts).toMatchObject([{ templateId, durationMin: 30, distanceKm: 5, ...expected }]);
});

test('a tap completes today’s plan instead of adding a twin, and Undo makes it a plan again', async () => {
  const plan = aPlan('2027-03-23', { templateId, durationMin: 50 });
  const { core, stored } = await launchWith({ templates, workouts: [plan] });
  const { undo } = await applyTemplate(core, template);
  expect((await stored()).workouts).toMatchObject([{ id: plan.id, status: 'done', durationMin: 50, reminderAt: null }]);
  await undo();
  expect((await stored()).workouts).toMatchObject([{ id: plan.id, status: 'planned', reminderAt: expect.any(String) }]);
});

test('a drop on a future day that has the plan already changes nothing', async () => {
  const workouts = [aPlan('2027-03-26', { templateId })];
  const { core, stored } = await launchWith({ templates, workouts });
  expect((await applyTemplate(core, template, '2027-03-26')).outcome).toBe('alreadyPlanned');
  expect((await stored()).workouts).toEqual(workouts);
});

test('"Last time" is the latest other done workout from the template', async () => {
  const [open, latest, older] = ['23', '20', '10'].map((day) => aWorkout(`2027-03-${day}`, { templateId }));
  const others = [aPlan('2027-03-22', { templateId }), aWorkout('2027-03-22')];
  const { core } = await launchWith({ templates, workouts: [open, latest, older, ...others] });
  expect(await core.database.read((sql) => readLastTime(sql, open))).toEqual(latest);
});

test('planning weeks skips the days that have the template, and Undo removes only what it added', async () => {
  const workouts = [aPlan('2027-03-26', { templateId }), aPlan('2027-03-29')];
  const { core, stored } = await launchWith({ templates, workouts });
  const { count, undo } = await planWeeks(core, template, { firstDay: '2027-03-24', weekdays: [1, 5], weeks: 2 });
  const dates = (await stored()).workouts.filter((workout) => workout.templateId).map((workout) => workout.date);
  expect([count, dates.sort()]).toEqual([3, ['2027-03-26', '2027-03-29', '2027-04-02', '2027-04-05']]);
  await undo();
  expect((await stored()).workouts).toEqual(workouts);
});

test('52 weeks is the most that can be planned', async () => {
  const { core } = await launchWith({ templates });
  const daily = { firstDay: '2027-03-24', weekdays: [0, 1, 2, 3, 4, 5, 6] };
  await expect(planWeeks(core, template, { ...daily, weeks: 53 })).rejects.toBeDefined();
  expect((await planWeeks(core, template, { ...daily, weeks: 52 })).count).toBe(364);
});

test('a plan starts today only while the template’s time is still ahead', () => {
  const moment = { now: Date.parse('2027-03-23T09:00:00+01:00'), zone: 'Europe/Berlin' };
  const starts = ['07:00', '19:00', null].map((defaultTime) => earliestPlanDay({ ...template, defaultTime }, moment));
  expect(starts).toEqual(['2027-03-24', '2027-03-23', '2027-03-23']);
});

test('a new template goes last, and an edited one keeps its place and its workouts', async () => {
  const workouts = [aWorkout('2027-03-01', { templateId })];
  const { core, stored } = await launchWith({
    templates: [template, aTemplate({ id: 'b', name: 'B', order: 90 })],
    workouts,
  });
  await saveTemplate(core, { ...template, name: 'C' });
  await saveTemplate(core, { ...template, name: 'A' }, templateId);
  expect((await core.database.read(readTemplates)).map(({ name }) => name)).toEqual(['A', 'B', 'C']);
  expect((await stored()).workouts).toEqual(workouts);
});

test('deleting a template keeps its workouts', async () => {
  const workout = aWorkout('2027-03-01', { templateId });
  const { core, stored } = await launchWith({ templates, workouts: [workout] });
  await deleteTemplate(core, templateId);
  expect((await stored()).workouts).toEqual([{ ...workout, templateId: null }]);
});
