// The browser tests run on react-native-web. These run the same screens on React Native's own components.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import App from '../../App';
import { createSampleHistory } from '../../dev/sample/createSampleHistory';
import PhonePicker from '../../src/services/phone/PhonePicker';
import { readTemplates } from '../../src/templates/storage';
import { launchWith } from '../../test/launchWith';

const MOMENT = { now: Date.parse('2027-03-23T09:00:00+01:00'), zone: 'Europe/Berlin' };

async function openApp(records?) {
  const phone = await launchWith(records);
  render(<App services={{ ...phone.services, SystemPicker: PhonePicker }} />);
  await screen.findByTestId('day-2027-03-23');
  return phone;
}

const follow = ({ services }, path) => act(async () => services.links.open(`duskstride://${path}`));

test('a night is logged through the phone’s own picker', async () => {
  const phone = await openApp();
  await follow(phone, 'sleep/2027-03-23');
  fireEvent.press(await screen.findByLabelText('Bedtime: 23:00'));
  const wheel = await waitFor(() => screen.UNSAFE_getByProps({ display: 'spinner' }));
  expect(wheel.props).toMatchObject({ value: new Date('2000-01-01T23:00:00Z'), timeZoneName: 'UTC' });
  act(() => wheel.props.onValueChange({}, new Date('2000-01-01T00:15:00Z')));
  fireEvent.press(screen.getByText('Done'));
  fireEvent.press(await screen.findByTestId('form-save'));
  await screen.findByLabelText(/Tuesday 23 March. Today. 6 h 45 min/);
  expect((await phone.stored()).sleepEntries).toMatchObject([{ bedtime: '2027-03-23T00:15:00+01:00' }]);
});

test('every tab draws with a history', async () => {
  const phone = await openApp(createSampleHistory(MOMENT, { days: 60 }));
  for (const [path, text] of [
    ['week/2027-03-10', 'Wednesday'],
    ['day/today', 'Mark done'],
    ['reports/2027', 'Sleep and training'],
    ['indicators', 'Resting pulse'],
    ['settings', 'Bedtime reminder'],
  ]) {
    await follow(phone, path);
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('a screen reader’s action reorders a template', async () => {
  const phone = await openApp(createSampleHistory(MOMENT, { days: 1 }));
  await follow(phone, 'templates');
  fireEvent(await screen.findByLabelText('Reorder Push day'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });
  await waitFor(() => expect(screen.getAllByLabelText(/^Reorder/)[0]).toHaveAccessibleName('Reorder Push day'));
  expect((await phone.core.database.read(readTemplates))[0].name).toBe('Push day');
});
