import { CachesDirectoryPath, exists, mkdir, readFile, stat, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick, saveDocuments, types } from '@react-native-documents/picker';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { decodeText, type Files, type OutgoingFile, type PickedFile } from '../files';

// The share library's Android provider can only serve the cache.
const OUTBOX = `${CachesDirectoryPath}/outbox`;
let hasEmptiedOutbox = false;

/** The receiving app may read a file long after the share sheet closes, so only an earlier launch's are removed. */
async function writeToOutbox({ name, text }: OutgoingFile): Promise<string> {
  if (!hasEmptiedOutbox && (await exists(OUTBOX))) {
    await unlink(OUTBOX);
  }
  hasEmptiedOutbox = true;
  const folder = `${OUTBOX}/${randomUUID()}`;
  await mkdir(folder);
  await writeFile(`${folder}/${name}`, text, 'utf8');
  return encodeURI(`file://${folder}/${name}`);
}

/** The picker gives a percent-encoded address, and react-native-fs takes a plain one. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'picked' }], destination: 'cachesDirectory' });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  return decodeURIComponent(copy.localUri);
}

async function readAndRemove(path: string): Promise<string> {
  // "ascii" gives one character for each byte; the library's "utf8" would hide a wrong encoding.
  const characters = await readFile(path, 'ascii').finally(() => unlink(path).catch(() => undefined));
  return decodeText(new Uint8Array(characters.length).map((_, index) => characters.charCodeAt(index)));
}

async function pickFile(): Promise<PickedFile> {
  // Android labels some JSON and CSV files as binary, and a narrower type would grey them out.
  const [{ uri, name, size }] = await pick({ type: types.allFiles });
  let copy: Promise<string> | undefined;
  const localPath = (): Promise<string> => (copy ??= copyToCache(uri));
  return {
    name: name ?? '',
    // A cloud provider may report no size, or zero, until the file is fetched.
    size: size || (await stat(await localPath())).size,
    readText: async () => readAndRemove(await localPath()),
  };
}

async function saveFile(file: OutgoingFile): Promise<boolean> {
  const sourceUris = [await writeToOutbox(file)];
  const [{ error }] = await saveDocuments({ sourceUris, fileName: file.name, mimeType: file.mimeType, copy: true });
  if (error) {
    throw new Error(error);
  }
  return true;
}

const ifCancelled =
  <Outcome>(outcome: Outcome) =>
  (error: unknown): Outcome => {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return outcome;
    }
    throw error;
  };

export const phoneFiles: Files = {
  pick: () => pickFile().catch(ifCancelled(null)),
  save: (file) => saveFile(file).catch(ifCancelled(false)),
  async share(file) {
    const { success } = await Share.open({ url: await writeToOutbox(file), type: file.mimeType, failOnCancel: false });
    // Android passes on the chosen app's answer, and many say "cancelled" after sending.
    return success || (Platform.OS === 'android' && 'unknown');
  },
};
