import { lastImportStore, rememberImport } from '../../src/csv/lastImport';
import { exportText, restoreText } from '../../test/backups';
import { fixture, importInto, phoneWith } from './support';

test('a restore ends the offer to undo an import, whose records it may have brought back', async () => {
  const { core } = await phoneWith();
  rememberImport('strava.csv', await importInto(core, fixture('strava.csv')));
  const backup = await exportText(core);
  expect(lastImportStore.getState().last).toMatchObject({ fileName: 'strava.csv' });
  await restoreText(core, backup);
  expect(lastImportStore.getState().last).toBeNull();
});
