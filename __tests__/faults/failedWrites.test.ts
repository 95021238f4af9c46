import { applyImport } from '../../src/csv/applyImport';
import { previewImport } from '../../src/csv/previewImport';
import { readImportText } from '../../src/csv/readImportFile';
import { deleteIndicator } from '../../src/indicators/actions';
import { saveNight } from '../../src/sleep/actions';
import { deleteTemplate, reorderTemplates, saveTemplate } from '../../src/templates/actions';
import { applyTemplate } from '../../src/templates/applyTemplate';
import { planWeeks } from '../../src/templates/planWeeks';
import { deleteWorkoutAndLaterPlans, editWorkout, markWorkoutDone } from '../../src/workouts/actions';
import { draftOf } from '../../src/workouts/buildWorkout';
import { failStatement } from '../../test/failStatement';
import { launchWith } from '../../test/launchWith';
import { anIndicator, aNight, aPlan, aTemplate, aValue } from '../../test/records';

const LONG_NOTE = 'z'.repeat(10_000);
const template = aTemplate();
const plan = aPlan('2027-03-23', { templateId: template.id });
const records = {
  templates: [template, aTemplate({ id: 'second', order: 1 })],
  workouts: [plan, aPlan('2027-03-30', { templateId: template.id })],
  sleepEntries: [aNight('2027-03-23')],
  indicators: [anIndicator()],
  indicatorValues: [aValue('2027-03-01', 74)],
};

const previewFile = (core) =>
  previewImport(core, readImportText(`Date,Activity,Minutes,Note\n2027-03-01,Sledding,30,${LONG_NOTE}`));

/** Each gets ready, and gives back the write that is to fail. */
const WRITES = {
  'replacing a night': (core) => () =>
    saveNight(
      core,
      { nightDate: '2027-03-23', bedtime: '01:00', wakeTime: '06:00', rating: 1, note: LONG_NOTE },
      { mayReplace: true },
    ),
  'editing a workout': (core) => () =>
    editWorkout(core, plan, { ...draftOf(plan), startTime: '20:00', note: LONG_NOTE }),
  'planning weeks': (core) => () => planWeeks(core, template, { firstDay: '2027-03-24', weekdays: [1, 3], weeks: 52 }),
  'an import': async (core) => applyImport.bind(null, core, await previewFile(core)),
  'undoing an import': async (core) => applyImport(core, await previewFile(core)),
  'marking a plan done': (core) => () => markWorkoutDone(core, plan.id),
  'tapping a template': (core) => () => applyTemplate(core, template),
  'deleting later plans': (core) => () => deleteWorkoutAndLaterPlans(core, plan),
  'adding a template': (core) => () => saveTemplate(core, template),
  'reordering templates': (core) => () => reorderTemplates(core, ['second', template.id]),
  'deleting a template': (core) => () => deleteTemplate(core, template.id),
  'deleting an indicator': (core) => () => deleteIndicator(core, 'weight'),
};

async function prepare(name) {
  const phone = await launchWith(records);
  const write = await WRITES[name](phone.core);
  const look = async () => {
    await phone.core.changes.settled();
    return [await phone.stored(), phone.services.notifier.list(), phone.services.widget.snapshot.getState()];
  };
  return { ...phone, write, look, before: await look() };
}

test.each(Object.keys(WRITES))('whichever statement of %s fails, it says so and changes nothing', async (name) => {
  const failed = [];
  while (failed.at(-1) !== 'COMMIT') {
    const { connection, write, look, before } = await prepare(name);
    const tried = failStatement(connection, failed.length + 1);
    await expect(write()).rejects.toBeDefined();
    failed.push(tried[failed.length]);
    expect(await look()).toEqual(before);
    await write();
    expect(await look()).not.toEqual(before);
  }
});

test.each(Object.keys(WRITES).slice(0, 4))(
  '%s in a full database changes nothing, and works once there is room',
  async (name) => {
    const { sqlite, write, look, before } = await prepare(name);
    sqlite.exec('VACUUM');
    sqlite.pragma('max_page_count = 1');
    await expect(write()).rejects.toBeDefined();
    expect(await look()).toEqual(before);
    sqlite.pragma('max_page_count = 100000');
    await write();
    expect(await look()).not.toEqual(before);
  },
);
