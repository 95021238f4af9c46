import { isBackupDue } from '../../src/backup/backupTracker';
import { exportBackup } from '../../src/backup/exportBackup';
import { storeKeys } from '../../src/constants/storeKeys';
import { workoutTable } from '../../src/workouts/storage';
import { aBackupText, restoreText } from '../../test/backups';
import { aWorkout } from '../../test/records';
import { launchTestPhone } from '../../test/testPhone';

const NOW = '2027-03-23T09:00:00+01:00';

const log = (core, workouts = [aWorkout('2027-03-01')]) =>
  core.database.write((sql) => workoutTable.insert(sql, workouts));
const statusOf = (core) => core.backups.status.getState();
const isDueOn = (core, day) => isBackupDue(statusOf(core), day);

describe.each(['share', 'save'])('by %s', (way) => {
  test('the file is named after the local day, and recorded as the last backup', async () => {
    const { core, services, launch } = await launchTestPhone({ now: '2027-03-24T00:30:00+01:00' });
    expect(await exportBackup(core, way)).toBe('exported');
    expect(services.files.handedOver).toMatchObject([
      { name: 'duskstride-backup-2027-03-24.json', mimeType: 'application/json' },
    ]);
    expect(statusOf(await launch()).lastBackupAt).toBe('2027-03-24T00:30:00+01:00');
  });

  test('a cancelled or failed export is not recorded as a backup', async () => {
    const { core, services } = await launchTestPhone();
    await log(core);
    services.files.isCancelling = true;
    expect(await exportBackup(core, way)).toBe('cancelled');
    jest.spyOn(services.files, way).mockRejectedValue(new Error('full'));
    await expect(exportBackup(core, way)).rejects.toThrow('full');
    expect(statusOf(core)).toMatchObject({ lastBackupAt: null, unsavedSince: '2027-03-23' });
  });
});

test.each([
  ['oversized', () => Array.from({ length: 2300 }, () => aWorkout('2027-03-01', { note: '語'.repeat(10_000) }))],
  ['invalid', () => [aWorkout('2027-02-30')]],
])('a file that Restore would refuse as %s goes out only on request, and is no backup', async (cause, workouts) => {
  const { core, services } = await launchTestPhone();
  await log(core, workouts());
  const isWantedAnyway = jest.fn().mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  expect(await exportBackup(core, 'share', { isWantedAnyway })).toBe('cancelled');
  expect(isWantedAnyway.mock.calls[0][0].fault.cause).toBe(cause);
  expect(services.files.handedOver.length).toBe(0);

  expect(await exportBackup(core, 'share', { isWantedAnyway })).toBe('unrestorable');
  expect(services.files.handedOver.length).toBe(1);
  expect(statusOf(core).lastBackupAt).toBeNull();
});

test('when the phone cannot tell whether the file was sent, the user’s answer decides', async () => {
  const { core, services } = await launchTestPhone();
  jest.spyOn(services.files, 'share').mockResolvedValue('unknown');
  expect(await exportBackup(core, 'share', { wasSent: async () => false })).toBe('cancelled');
  expect(statusOf(core).lastBackupAt).toBeNull();
  expect(await exportBackup(core, 'share', { wasSent: async () => true })).toBe('exported');
  expect(statusOf(core).lastBackupAt).toBe(NOW);
});

test('restoring an older file leaves the time of the last backup as it is', async () => {
  const { core } = await launchTestPhone();
  await exportBackup(core, 'share');
  await restoreText(core, aBackupText({ exportedAt: '2027-03-23T10:00:00+09:00' }));
  expect(statusOf(core).lastBackupAt).toBe(NOW);
});

describe('the note about unsaved changes', () => {
  test('is due 30 days after the oldest change that no backup holds', async () => {
    const { core, clock, launch } = await launchTestPhone();
    expect(isDueOn(core, '2030-01-01')).toBe(false);
    await log(core);
    clock.now = Date.parse('2027-04-10T12:00:00Z');
    await log(core);
    const relaunched = await launch();
    expect([isDueOn(relaunched, '2027-04-21'), isDueOn(relaunched, '2027-04-22')]).toEqual([false, true]);
    await exportBackup(relaunched, 'share');
    expect(isDueOn(await launch(), '2030-01-01')).toBe(false);
  });

  test('returns 30 days after it is dismissed', async () => {
    const { core, clock, launch } = await launchTestPhone();
    await log(core);
    clock.now = Date.parse('2027-05-01T12:00:00Z');
    await core.backups.dismissNote();
    const relaunched = await launch();
    expect([isDueOn(relaunched, '2027-05-30'), isDueOn(relaunched, '2027-05-31')]).toEqual([false, true]);
  });

  test('counts a change made while the share sheet is open', async () => {
    const { core, services } = await launchTestPhone();
    jest.spyOn(services.files, 'share').mockImplementation(() => log(core).then(() => true));
    await exportBackup(core, 'share');
    expect(statusOf(core)).toMatchObject({ lastBackupAt: NOW, unsavedSince: '2027-03-23' });
  });

  test('does not count records that came from a backup file', async () => {
    const { core } = await launchTestPhone();
    await restoreText(core, aBackupText({ exportedAt: '2027-01-05T10:00:00Z', workouts: [aWorkout('2027-01-01')] }));
    expect(statusOf(core)).toMatchObject({ lastBackupAt: '2027-01-05T10:00:00Z', unsavedSince: null });
  });

  test('survives an unreadable part of its status', async () => {
    const { storedKeys, launch } = await launchTestPhone();
    storedKeys.set(storeKeys.backupStatus, '{"lastBackupAt":7,"unsavedSince":"2027-01-01"}');
    expect(statusOf(await launch())).toEqual({ lastBackupAt: null, unsavedSince: '2027-01-01', noteDismissedOn: null });
  });
});
