import fc from 'fast-check';
import { BUILTIN_TYPES } from '../../src/activities/builtins';
import { replaceAllRecords } from '../../src/backup/records';
import { BackupRefusal } from '../../src/backup/refusal';
import { arbitraryRecords, arbitrarySettings } from '../../test/arbitraryBackup';
import { exportText, restoreText } from '../../test/backups';
import { launchTestPhone } from '../../test/testPhone';

async function launchWith(records, settings) {
  const phone = await launchTestPhone();
  await phone.core.database.write((sql) => replaceAllRecords(sql, records));
  await phone.core.changeSettings(settings);
  await phone.core.changes.settled();
  return phone;
}

test('an export holds exactly what was stored, and export, restore, export gives the same file', () =>
  fc.assert(
    fc.asyncProperty(arbitraryRecords, arbitrarySettings, arbitraryRecords, async (records, settings, replaced) => {
      const exported = await exportText((await launchWith(records, settings)).core);
      const activityTypes = [...records.activityTypes, ...BUILTIN_TYPES];
      expect(JSON.parse(exported)).toMatchObject({ ...records, activityTypes, settings });

      const otherPhone = await launchWith(replaced, { language: 'it', weekStart: 3 });
      await restoreText(otherPhone.core, exported);
      expect(await exportText(await otherPhone.launch())).toBe(exported);
    }),
    { seed: 20270323, numRuns: 80 },
  ));

test('a backup cut off at any byte is refused, and changes nothing', () =>
  fc.assert(
    fc.asyncProperty(arbitraryRecords, arbitrarySettings, async (records, settings) => {
      const { core, sqlite, storedKeys } = await launchWith(records, settings);
      const bytes = new TextEncoder().encode(await exportText(core));
      const [database, keys] = [sqlite.serialize(), new Map(storedKeys)];

      let refused = 0;
      for (let length = 0; length < bytes.length; length++) {
        const outcome = await restoreText(core, bytes.subarray(0, length)).catch((error) => error);
        refused += Number(outcome instanceof BackupRefusal);
      }
      expect(refused).toBe(bytes.length);
      expect(sqlite.serialize().equals(database)).toBe(true);
      expect(storedKeys).toEqual(keys);
    }),
    { seed: 20270324, numRuns: 2, endOnFailure: true },
  ));
