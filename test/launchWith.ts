import { readAllRecords, replaceAllRecords } from '../src/backup/records';
import { someRecords } from './records';
import { launchTestPhone } from './testPhone';

/** A launched phone that holds these records. `stored()` reads back all that it holds. */
export async function launchWith(records = {}, options = {}) {
  const phone = await launchTestPhone(options);
  const { database, changes } = phone.core;
  await database.write((sql) => replaceAllRecords(sql, someRecords(records)));
  await changes.settled();
  return { ...phone, stored: () => database.read(readAllRecords) };
}
