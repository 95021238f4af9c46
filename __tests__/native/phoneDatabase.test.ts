import { mkdir } from '@dr.pogodin/react-native-fs';
import { openDatabaseAsync } from 'expo-sqlite';
import { connectPhoneDatabase } from '../../src/services/phone/phoneDatabase';

// These libraries load only on a phone.
jest.mock('@dr.pogodin/react-native-fs', () => ({ mkdir: jest.fn() }));
jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/Documents/SQLite', openDatabaseAsync: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-crypto', () => ({}));
jest.mock('expo-localization', () => ({}));

test('the database’s folder is kept out of iCloud before anything is written to it', async () => {
  const steps = [];
  mkdir.mockImplementation(async (...call) => steps.push(call));
  openDatabaseAsync.mockImplementation(async () => steps.push('open'));
  await connectPhoneDatabase();
  expect(steps).toEqual([['/Documents/SQLite', { NSURLIsExcludedFromBackupKey: true }], 'open']);
});

test('the records still open when the folder cannot be marked', async () => {
  const connection = {};
  mkdir.mockRejectedValue(new Error('No space left on device'));
  openDatabaseAsync.mockResolvedValue(connection);
  expect(await connectPhoneDatabase()).toBe(connection);
});
