import type { SqlConnection } from '../../src/database/types';
import { basicServices } from '../../src/services/phone/basics';

const WAIT_FOR_OTHER_TAB_MS = 1500;
let holdsLock = false;

const takeLockForGood = (): Promise<void> =>
  new Promise((resolve, reject) => {
    const hold = (): Promise<never> => {
      resolve();
      return new Promise(() => {});
    };
    navigator.locks.request('database', { signal: AbortSignal.timeout(WAIT_FOR_OTHER_TAB_MS) }, hold).catch(reject);
  });

/** Only one tab can open the database, and expo-sqlite's worker never recovers from trying, so a lock is asked first. */
export async function connectBrowserDatabase(): Promise<SqlConnection> {
  if (!holdsLock) {
    await takeLockForGood();
    holdsLock = true;
  }
  return basicServices.connectDatabase();
}
