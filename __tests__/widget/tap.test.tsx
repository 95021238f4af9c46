import { act, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../../App';
import { launchTestPhone } from '../../test/testPhone';

// On a phone the widget's link comes through the system, a path that the browser preview never takes.

const see = (text) => screen.findByText(text, {}, { timeout: 30_000 });

async function expectToday(core) {
  await see(core.state.getState().t('calendar.emptyDay'));
  expect(await see('Tuesday 23 March')).toBeVisible();
}

test('a tap on the widget starts the app on today', async () => {
  const { core, services } = await launchTestPhone();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(services.widget.snapshot.getState().link);
  render(<App services={services} />);
  await expectToday(core);
});

test('a tap on the widget takes the running app to today', async () => {
  const { core, services } = await launchTestPhone();
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
  const listen = jest.spyOn(Linking, 'addEventListener');
  render(<App services={services} />);
  await see('March 2027');
  const [, deliver] = listen.mock.lastCall;
  await act(async () => deliver({ url: services.widget.snapshot.getState().link }));
  await expectToday(core);
});
