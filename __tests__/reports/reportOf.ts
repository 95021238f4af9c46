import { replaceAllRecords } from '../../src/backup/records';
import { readReport } from '../../src/reports/readReport';
import { someRecords } from '../../test/records';
import { launchTestPhone } from '../../test/testPhone';

const launched = launchTestPhone();

/** Stores the records, and reads March 2027 on its 23rd unless the request says otherwise. */
export async function reportOf(records, request = {}) {
  const { database } = (await launched).core;
  await database.write((sql) => replaceAllRecords(sql, someRecords(records)));
  return database.read((sql) =>
    readReport(sql, { unit: 'month', day: '2027-03-01', today: '2027-03-23', weekStart: 1, ...request }),
  );
}
