import { dateTimeInZone, shiftDay } from '../../src/dates';
import { answerReminder } from '../../src/reminders/answerReminder';
import { saveNight } from '../../src/sleep/actions';
import { applyTemplate } from '../../src/templates/applyTemplate';
import { deleteWorkouts, editWorkout, markWorkoutDone } from '../../src/workouts/actions';
import { draftOf } from '../../src/workouts/buildWorkout';
import { aNight, aPlan, aTemplate, aWorkout } from '../../test/records';
import { launchWith } from '../../test/launchWith';

const QUIET_MONTH = { now: '2027-05-04T09:00:00+02:00' };

async function scheduled({ core, services }) {
  await core.changes.settled();
  return services.notifier.list();
}

const fireTimes = async (phone) =>
  (await scheduled(phone)).map(
    ({ fireAt, repeatsDaily }) =>
      dateTimeInZone(fireAt, phone.clock.zone).slice(5, 16) + (repeatsDaily ? ' daily' : ''),
  );

describe('a workout reminder', () => {
  test('exists for a future plan only', async () => {
    const phone = await launchWith({ workouts: [aPlan('2027-03-25'), aPlan('2027-03-20'), aWorkout('2027-03-26')] });
    expect(await fireTimes(phone)).toEqual(['03-25T18:30']);
  });

  test('follows edits, the lead time and the zone', async () => {
    const plan = aPlan('2027-03-25');
    const phone = await launchWith({ workouts: [plan] });
    await editWorkout(phone.core, plan, { ...draftOf(plan), startTime: '00:30' });
    await phone.core.changeSettings({ workoutLeadMin: 60 });
    expect(await fireTimes(phone)).toEqual(['03-24T23:30']);
    expect((await scheduled(phone))[0].body).toBe('Thursday 25 March · Starts at 00:30 · 30 min');
    phone.clock.zone = 'America/Los_Angeles';
    phone.core.resume();
    expect(await fireTimes(phone)).toEqual(['03-24T23:30']);
  });

  test('is cancelled by deleting or marking done', async () => {
    const workouts = [aPlan('2027-03-25'), aPlan('2027-03-26'), aPlan('2027-03-27')];
    const phone = await launchWith({ workouts });
    await deleteWorkouts(phone.core, [workouts[0].id]);
    await markWorkoutDone(phone.core, workouts[1].id);
    expect(await fireTimes(phone)).toEqual(['03-27T18:30']);
  });

  test('shows a name as typed, and is rewritten in a new language', async () => {
    const name = "<b>x</b> {{a}} '; --";
    const phone = await launchWith({
      templates: [aTemplate({ name })],
      workouts: [aPlan('2027-03-25', { templateId: 'morning-run' })],
    });
    await phone.core.changeSettings({ language: 'de' });
    expect(await scheduled(phone)).toMatchObject([{ title: name, body: 'Beginnt um 19:00 · 30 Min.' }]);
  });

  test('among 200 waits for its turn, while the bedtime reminder keeps its place', async () => {
    const workouts = Array.from({ length: 200 }, (_, day) => aPlan(shiftDay('2027-11-19', -day)));
    const phone = await launchWith({ workouts }, QUIET_MONTH);
    await phone.core.changeSettings({ bedtimeReminder: '22:30' });
    const first = await fireTimes(phone);
    expect([first.length, first[0], first[1], first.at(-1)]).toEqual([
      50,
      '05-04T18:30',
      '05-04T22:30 daily',
      '06-21T18:30',
    ]);
    phone.clock.now = Date.parse('2027-05-14T09:00:00+02:00');
    phone.core.resume();
    expect((await fireTimes(phone)).at(-1)).toBe('07-01T18:30');
  });

  test('that has not changed is not scheduled again', async () => {
    const phone = await launchWith({ workouts: [aPlan('2027-03-25')] });
    const schedule = jest.spyOn(phone.services.notifier, 'schedule');
    phone.core.resume();
    await scheduled(phone);
    expect(schedule).not.toHaveBeenCalled();
  });
});

describe('the bedtime reminder', () => {
  test.each([
    ['22:30', '2027-05-05', '05-05T22:30'],
    ['16:00', '2027-05-05', '05-05T16:00'],
    ['15:59', '2027-05-04', '05-05T15:59'],
    ['00:30', '2027-05-05', '05-06T00:30'],
  ])('at %s skips the logged night of %s', async (bedtimeReminder, nightDate, next) => {
    const phone = await launchWith({ sleepEntries: [aNight(nightDate)] }, QUIET_MONTH);
    await phone.core.changeSettings({ bedtimeReminder });
    const times = await fireTimes(phone);
    expect([times.length, times[0]]).toEqual([14, next]);
  });

  test('repeats daily again once the skipped night has passed', async () => {
    const phone = await launchWith({ sleepEntries: [aNight('2027-05-05')] }, QUIET_MONTH);
    await phone.core.changeSettings({ bedtimeReminder: '22:30' });
    await scheduled(phone);
    phone.clock.now = Date.parse('2027-05-05T09:00:00+02:00');
    phone.core.resume();
    expect(await fireTimes(phone)).toEqual(['05-05T22:30 daily']);
  });

  test('stays at 22:30 on both sides of a clock change', async () => {
    const phone = await launchWith();
    await phone.core.changeSettings({ bedtimeReminder: '22:30' });
    expect(await fireTimes(phone)).toEqual(
      Array.from({ length: 14 }, (_, day) => `${shiftDay('2027-03-23', day).slice(5)}T22:30`),
    );
  });
});

describe('permission', () => {
  test('is asked for when a reminder is first wanted; denied, nothing is scheduled until it is granted', async () => {
    const phone = await launchWith({ templates: [aTemplate()] });
    const { notifier } = phone.services;
    const schedule = jest.spyOn(notifier, 'schedule');
    expect(await notifier.getPermission()).toBe('undetermined');

    notifier.state.setState({ answer: 'denied' });
    await applyTemplate(phone.core, aTemplate(), '2027-03-26');
    await scheduled(phone);
    expect(await notifier.getPermission()).toBe('denied');
    expect(schedule).not.toHaveBeenCalled();

    notifier.state.setState({ permission: 'granted' });
    phone.core.resume();
    expect(await fireTimes(phone)).toEqual(['03-26T06:30']);
  });

  test.each(['schedule', 'getPermission', 'getScheduledIds'])(
    'a failure of %s loses nothing, and is made good',
    async (call) => {
      const phone = await launchWith({ templates: [aTemplate()] });
      const broken = jest.spyOn(phone.services.notifier, call).mockRejectedValue(new Error('broken'));
      await applyTemplate(phone.core, aTemplate(), '2027-03-26');
      expect(await scheduled(phone)).toEqual([]);
      broken.mockRestore();
      phone.core.resume();
      expect(await fireTimes(phone)).toEqual(['03-26T06:30']);
    },
  );
});

describe('with the app closed', () => {
  async function linkOpenedBy(services, response) {
    await answerReminder({ ...services }, response);
    const follow = jest.fn();
    services.links.subscribe(follow)();
    return follow.mock.lastCall?.[0];
  }

  test('"Mark done" marks the workout done and opens nothing', async () => {
    const plan = aPlan('2027-03-23');
    const { services, stored } = await launchWith({ workouts: [plan] });
    expect(await linkOpenedBy(services, { action: 'markDone', workoutId: plan.id })).toBeUndefined();
    expect((await stored()).workouts).toMatchObject([{ status: 'done' }]);
    expect(services.notifier.list()).toEqual([]);
  });

  test('a tap opens the workout’s day, or today when it is gone', async () => {
    const plan = aPlan('2027-03-25');
    const { services } = await launchWith({ workouts: [plan] });
    expect(await linkOpenedBy(services, { action: 'open', workoutId: plan.id })).toBe('duskstride://day/2027-03-25');
    expect(await linkOpenedBy(services, { action: 'open', workoutId: 'gone' })).toBe('duskstride://day/today');
  });

  test('the bedtime reminder opens today’s night, or the coming one once that is logged', async () => {
    const { core, services } = await launchWith();
    const tap = { action: 'open', workoutId: null };
    expect(await linkOpenedBy(services, tap)).toBe('duskstride://sleep/2027-03-23');
    await saveNight(core, { nightDate: '2027-03-23', bedtime: '23:00', wakeTime: '07:00', rating: null, note: '' });
    expect(await linkOpenedBy(services, tap)).toBe('duskstride://sleep/2027-03-24');
  });
});
