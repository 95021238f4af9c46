// Each action is done to the app through its own entry point, and to the model by hand.
import { applyImport } from '../../src/csv/applyImport';
import { previewImport } from '../../src/csv/previewImport';
import { readImportText } from '../../src/csv/readImportFile';
import { deleteNight, saveNight } from '../../src/sleep/actions';
import { applyTemplate } from '../../src/templates/applyTemplate';
import { planWeeks } from '../../src/templates/planWeeks';
import {
  addWorkout,
  deleteWorkoutAndLaterPlans,
  deleteWorkouts,
  editWorkout,
  markWorkoutDone,
} from '../../src/workouts/actions';
import { exportText, restoreText } from '../../test/backups';
import { aTemplate } from '../../test/records';
import { dayAfter, instantOf, nightMinutes, todayOf } from './model';

export const TEMPLATE = aTemplate();
export const ZONES = [
  'Europe/Berlin',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
];

/** A stored workout as the model holds it. */
export const modelled = ({ date, startTime, durationMin, distanceKm, status, templateId, reminderAt }) => ({
  date,
  startTime,
  durationMin,
  distanceKm,
  status,
  templateId,
  reminds: Boolean(reminderAt),
});

const fromDraft = (draft) =>
  modelled({ ...draft, reminderAt: draft.wantsReminder && draft.status === 'planned' && draft.startTime });

const fromTemplate = (date, status) =>
  fromDraft({ ...TEMPLATE, date, status, startTime: '07:00', templateId: TEMPLATE.id, wantsReminder: true });

const someDay = ({ dice, clock }, before, after) => dayAfter(todayOf(clock), dice.between(-before, after));

const someNight = (world) => ({
  nightDate: someDay(world, 6, 1),
  bedtime: world.dice.pick(['21:15', '23:30', '00:00', '01:45', '02:30']),
  wakeTime: world.dice.pick(['05:00', '07:10', '10:45']),
  rating: null,
  note: '',
});

const someWorkout = (world, templateId = null) => ({
  date: someDay(world, 5, 10),
  startTime: world.dice.pick([null, '00:10', '02:30', '18:00', '23:30']),
  durationMin: world.dice.pick([20, 45, 90]),
  distanceKm: world.dice.pick([null, 2.5, 10]),
  status: world.dice.pick(['planned', 'done']),
  wantsReminder: world.dice.chance(0.8),
  activityTypeId: 'running',
  templateId,
  note: '',
});

/** Runs the action on a stored workout and its twin in the model, if there is any. */
const onSomeWorkout = (action) => async (world) => {
  if (world.records.workouts.length > 0) {
    const stored = world.dice.pick(world.records.workouts);
    const twin = world.model.workouts.find((workout) => JSON.stringify(workout) === JSON.stringify(modelled(stored)));
    await action(world, stored, twin);
  }
};

const importText = async (core, lines) =>
  applyImport(core, await previewImport(core, readImportText(lines.join('\n'))));

export const ACTIONS = {
  async logNight(world) {
    const night = someNight(world);
    await saveNight(world.core, night, { mayReplace: true });
    world.model.nights[night.nightDate] = nightMinutes(night, world.clock.zone);
  },
  async removeNight({ core, dice, model, records }) {
    const night = dice.pick([...records.sleepEntries, { id: 'already gone' }]);
    await deleteNight(core, night.id);
    delete model.nights[night.nightDate];
  },
  async logWorkout(world) {
    const draft = someWorkout(world);
    await addWorkout(world.core, draft);
    world.model.workouts.push(fromDraft(draft));
  },
  editWorkout: onSomeWorkout(async (world, stored, twin) => {
    const draft = someWorkout(world, stored.templateId);
    await editWorkout(world.core, stored, draft);
    Object.assign(twin, fromDraft(draft));
  }),
  markDone: onSomeWorkout(async ({ core }, stored, twin) => {
    await markWorkoutDone(core, stored.id);
    Object.assign(twin, { status: 'done', reminds: false });
  }),
  removeWorkout: onSomeWorkout(async ({ core, model }, stored, twin) => {
    const takesLater = twin.templateId && twin.status === 'planned';
    await (takesLater ? deleteWorkoutAndLaterPlans(core, stored) : deleteWorkouts(core, [stored.id]));
    const isLaterPlan = ({ templateId, status, date }) => templateId && status === 'planned' && date > twin.date;
    model.workouts = model.workouts.filter((workout) => workout !== twin && !(takesLater && isLaterPlan(workout)));
  }),
  async dropTemplate(world) {
    const day = someDay(world, 3, 6);
    const status = day > todayOf(world.clock) ? 'planned' : 'done';
    const plans = world.model.workouts.filter((one) => one.date === day && one.templateId && one.status === 'planned');
    if (plans.length < 2) {
      await applyTemplate(world.core, TEMPLATE, day);
      if (plans.length === 0) {
        world.model.workouts.push(fromTemplate(day, status));
      } else if (status === 'done') {
        Object.assign(plans[0], { status, reminds: false });
      }
    }
  },
  async planAhead(world) {
    const { core, dice, model } = world;
    const plan = {
      firstDay: someDay(world, 0, 3),
      weekdays: [1, 3, 5, dice.between(0, 6)],
      weeks: dice.pick([1, 2, 14]),
    };
    await planWeeks(core, TEMPLATE, plan);
    for (let days = 0; days < plan.weeks * 7; days++) {
      const day = dayAfter(plan.firstDay, days);
      const isTaken = model.workouts.some(({ date, templateId }) => date === day && templateId);
      if (plan.weekdays.includes(new Date(day).getUTCDay()) && !isTaken) {
        model.workouts.push(fromTemplate(day, 'planned'));
      }
    }
  },
  async importNight(world) {
    const night = someNight(world);
    await importText(world.core, ['Date,Bedtime,Wake time', [night.nightDate, night.bedtime, night.wakeTime]]);
    world.model.nights[night.nightDate] ??= nightMinutes(night, world.clock.zone);
  },
  async importWorkout(world) {
    const row = fromDraft({ ...someWorkout(world), status: 'done' });
    const cellsOf = ({ date, startTime, durationMin, status }) => [date, startTime, durationMin, status].join();
    await importText(world.core, [
      'Date,Start time,Duration (min),Status,Activity,km',
      `${cellsOf(row)},Running,${row.distanceKm ?? ''}`,
    ]);
    if (!world.model.workouts.some((workout) => cellsOf(workout) === cellsOf(row))) {
      world.model.workouts.push(row);
    }
  },
  async swapWithBackup(world) {
    const earlier = world.backup;
    world.backup = { text: await exportText(world.core), model: JSON.stringify(world.model) };
    if (earlier) {
      await restoreText(world.core, earlier.text);
      world.model = JSON.parse(earlier.model);
    }
  },
  async changeReminders({ core, dice, model }) {
    const changes = { bedtimeReminder: dice.pick([null, '22:30', '00:15']), workoutLeadMin: dice.pick([0, 30, 1440]) };
    await core.changeSettings(changes);
    Object.assign(model, changes);
  },
  travel({ core, clock, dice }) {
    clock.zone = dice.pick(ZONES);
    core.resume();
  },
  passMidnight({ core, clock, dice }) {
    clock.now = instantOf(
      dayAfter(todayOf(clock), dice.between(1, 2)),
      dice.pick(['00:00', '06:30', '23:59']),
      clock.zone,
    );
    core.resume();
  },
  switchPermission(world) {
    world.isDenied = world.dice.chance(0.3);
    world.services.notifier.state.setState({ permission: world.isDenied ? 'denied' : 'granted' });
    world.core.resume();
  },
  async relaunch(world) {
    world.core = await world.launch();
  },
};
