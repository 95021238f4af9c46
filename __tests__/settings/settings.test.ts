import { storeKeys } from '../../src/constants/storeKeys';
import { createTestPhone, launchTestPhone } from '../../test/testPhone';

const settingsOf = (core) => core.state.getState().settings;
const formatOf = (core) => core.state.getState().format;

test('the week, the clock and the unit follow the phone, whatever the language', async () => {
  const { core, conventions } = await launchTestPhone({ language: 'en', uses24Hours: true, weekStart: 1 });
  expect([formatOf(core).time('23:30'), formatOf(core).weekStart]).toEqual(['23:30', 1]);

  Object.assign(conventions, { uses24Hours: false, weekStart: 0, distanceUnit: 'mi' });
  core.resume();
  await core.changeSettings({ language: 'de' });
  expect(formatOf(core)).toMatchObject({ language: 'de', uses24Hours: false, weekStart: 0, distanceUnit: 'mi' });
});

test('a choice overrides the phone across launches, until it is set back', async () => {
  const { core, launch } = await launchTestPhone();
  const choices = { language: 'pt', weekStart: 0, uses24Hours: false, distanceUnit: 'mi' };
  await core.changeSettings(choices);
  const relaunched = await launch();
  expect(formatOf(relaunched)).toMatchObject(choices);
  await relaunched.changeSettings({ weekStart: null });
  expect(formatOf(relaunched).weekStart).toBe(1);
});

test('changes made at the same time are all kept', async () => {
  const { core, launch } = await launchTestPhone();
  await Promise.all([core.changeSettings({ language: 'es' }), core.changeSettings({ workoutLeadMin: 5 })]);
  expect(settingsOf(await launch())).toMatchObject({ language: 'es', workoutLeadMin: 5 });
});

test('a change that is invalid or cannot be stored is refused, and not shown', async () => {
  const { core, services } = await launchTestPhone();
  await expect(core.changeSettings({ bedtimeReminder: '25:00' })).rejects.toBeDefined();
  jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('full'));
  await expect(core.changeSettings({ language: 'de' })).rejects.toThrow('full');
  await core.changeSettings({ workoutLeadMin: 5 });
  expect(settingsOf(core)).toMatchObject({ language: 'en', bedtimeReminder: null, workoutLeadMin: 5 });
});

test('one unreadable setting falls back to its default without losing the others', async () => {
  const { storedKeys, launch } = createTestPhone();
  storedKeys.set(storeKeys.settings, '{"language":"fr","workoutLeadMin":"soon","analyticsEnabled":false}');
  expect(settingsOf(await launch())).toMatchObject({ language: 'fr', workoutLeadMin: 30, analyticsEnabled: false });
});

test.each(['{"language":', '[]', '7', 'null', ''])(
  'the app opens with defaults on the stored text %j',
  async (text) => {
    const { storedKeys, launch } = createTestPhone({ language: 'it' });
    storedKeys.set(storeKeys.settings, text);
    expect(settingsOf(await launch())).toMatchObject({ language: 'it', workoutLeadMin: 30 });
  },
);

test('a store that cannot be read stops the launch, so that defaults never overwrite it', async () => {
  const { core, services, launch } = await launchTestPhone();
  await core.changeSettings({ analyticsEnabled: false });
  jest.spyOn(services.keyValueStore, 'getItem').mockRejectedValueOnce(new Error('locked'));
  await expect(launch()).rejects.toThrow('locked');
  expect(settingsOf(await launch()).analyticsEnabled).toBe(false);
});
