import { askForSteps, reviewStepsAccess } from '../../src/steps/access';
import { readSteps } from '../../src/steps/readSteps';
import { createFakeSteps } from '../../test/fakeSteps';
import { launchTestPhone } from '../../test/testPhone';

describe('reading', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function readFrom(health) {
    const source = createFakeSteps();
    source.health.setState(health);
    return readSteps(source);
  }

  test.each([
    [{ count: 6482 }, { count: 6482, hasHealthStore: true }],
    [{ count: 6481.6 }, { count: 6482, hasHealthStore: true }],
    [{ count: null }, { count: null, hasHealthStore: true }],
    [{ mode: 'denied' }, { count: null, hasHealthStore: true }],
    [{ mode: 'failing' }, { count: null, hasHealthStore: true }],
    [{ mode: 'unavailable' }, { count: null, hasHealthStore: false }],
  ])('a health store with %j gives %j', async (health, reading) => {
    expect(await readFrom(health)).toEqual(reading);
  });

  test('a health store that never answers gives no count after five seconds', async () => {
    const answer = jest.fn();
    readFrom({ mode: 'silent' }).then(answer);
    await jest.advanceTimersByTimeAsync(4999);
    expect(answer).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(answer).toHaveBeenCalledWith({ count: null, hasHealthStore: true });
  });
});

describe('access', () => {
  test('a phone without a health store is not asked', async () => {
    const { core, services } = await launchTestPhone();
    services.steps.health.setState({ mode: 'unavailable' });
    await askForSteps(core);
    expect(services.steps.health.getState().timesAsked).toBe(0);
  });

  test('a question that fails still has the count read again', async () => {
    const { core, services } = await launchTestPhone();
    const listener = jest.fn();
    core.changes.subscribe(listener);
    jest.spyOn(services.steps, 'requestPermission').mockRejectedValue(new Error('No activity'));
    await askForSteps(core);
    expect(listener).toHaveBeenCalledWith('permission');
  });

  test.each([
    ['unasked', 0],
    ['denied', 1],
  ])('checking access on a phone that is %s asks, and opens the health app %i times', async (mode, timesOpened) => {
    const { core, services } = await launchTestPhone();
    services.steps.health.setState({ mode });
    await reviewStepsAccess(core);
    expect(services.steps.health.getState()).toMatchObject({ timesAsked: 1, timesOpened });
  });
});
