// The three native libraries are stand-ins built from their types and sources, over a real folder.
import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { NotTextError } from '../../src/services/files';
import { phoneFiles } from '../../src/services/phone/phoneFiles';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  types: { allFiles: '*/*' },
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => {
  const fs = require('node:fs');
  // The library strips the scheme without decoding the rest.
  const plain = (path) => path.replace('file://', '');
  return {
    CachesDirectoryPath: fs.mkdtempSync(`${require('node:os').tmpdir()}/duskstride cache é`),
    exists: async (path) => fs.existsSync(plain(path)),
    mkdir: async (path) => fs.mkdirSync(plain(path), { recursive: true }),
    stat: async (path) => fs.statSync(plain(path)),
    unlink: async (path) => fs.rmSync(plain(path), { recursive: true }),
    readFile: async (path, encoding) => fs.readFileSync(plain(path), encoding === 'ascii' ? 'latin1' : encoding),
    writeFile: async (path, text, encoding) => fs.writeFileSync(plain(path), text, encoding),
  };
});

const FILE = { name: 'backup.json', mimeType: 'application/json', text: '{"note":"Сон 😴"}' };
const CANCELLED = Object.assign(new Error('cancelled'), { code: 'OPERATION_CANCELED' });
const COPY = `${CachesDirectoryPath}/picked`;
const LEFT_OVER = `${CachesDirectoryPath}/outbox/earlier`;

function offer(content, size) {
  pick.mockResolvedValue([{ uri: 'content://drive/1', name: 'Мой backup.json', size }]);
  keepLocalCopy.mockImplementation(async () => {
    writeFileSync(COPY, content);
    return [{ status: 'success', localUri: pathToFileURL(COPY).href }];
  });
}

beforeAll(() => mkdirSync(LEFT_OVER, { recursive: true }));
afterEach(() => jest.resetAllMocks());
afterAll(() => rmSync(CachesDirectoryPath, { recursive: true }));

test('a picked file is copied only when it is read, and the copy is removed', async () => {
  offer(`\ufeff${FILE.text}`, 25);
  const file = await phoneFiles.pick();
  expect(file).toMatchObject({ name: 'Мой backup.json', size: 25 });
  expect(keepLocalCopy).not.toHaveBeenCalled();
  expect(await file.readText()).toBe(FILE.text);
  expect(existsSync(COPY)).toBe(false);
});

test('a file of unknown size is measured before it is read', async () => {
  offer(new Uint8Array([0xff, 0xd8, 0xff]), null);
  const file = await phoneFiles.pick();
  expect(file.size).toBe(3);
  await expect(file.readText()).rejects.toBeInstanceOf(NotTextError);
  expect(keepLocalCopy).toHaveBeenCalledTimes(1);
});

test('failures that the libraries report in their results reject', async () => {
  offer('', 1);
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'offline' }]);
  await expect((await phoneFiles.pick()).readText()).rejects.toThrow('offline');
  saveDocuments.mockResolvedValue([{ error: 'no space' }]);
  await expect(phoneFiles.save(FILE)).rejects.toThrow('no space');
});

test('cancelling is no failure', async () => {
  pick.mockRejectedValue(CANCELLED);
  saveDocuments.mockRejectedValue(CANCELLED);
  Share.open.mockResolvedValue({ success: false, dismissedAction: true });
  expect([await phoneFiles.pick(), await phoneFiles.save(FILE), await phoneFiles.share(FILE)]).toEqual([
    null,
    false,
    false,
  ]);
  expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({ failOnCancel: false }));
  Platform.OS = 'android';
  expect(await phoneFiles.share(FILE)).toBe('unknown');
});

test('a shared file outlives the next export, and an earlier launch’s files are removed', async () => {
  Share.open.mockResolvedValue({ success: true });
  saveDocuments.mockResolvedValue([{ error: null }]);
  expect([await phoneFiles.share(FILE), await phoneFiles.save({ ...FILE, text: 'later' })]).toEqual([true, true]);
  const addresses = [Share.open.mock.calls[0][0].url, ...saveDocuments.mock.calls[0][0].sourceUris];
  expect(addresses.map((address) => readFileSync(fileURLToPath(address), 'utf8'))).toEqual([FILE.text, 'later']);
  expect(existsSync(LEFT_OVER)).toBe(false);
});
