import { mkdir } from '@dr.pogodin/react-native-fs';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import type { SqlConnection } from '../../database/types';
import { basicServices } from './basics';

/** iCloud would copy the database's folder. Some file operations clear the mark, so it is set at each launch. */
export async function connectPhoneDatabase(): Promise<SqlConnection> {
  // A phone too full to take the mark must still open its records. The mark from the last launch stands.
  await mkdir(defaultDatabaseDirectory, { NSURLIsExcludedFromBackupKey: true }).catch(() => undefined);
  return basicServices.connectDatabase();
}
