import { readFile } from 'node:fs/promises';

/** Taps Restore and chooses a file that holds this text or these bytes. */
export async function chooseBackup(app, content, name = 'duskstride-backup-2027-03-20.json') {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.handle('backup-restore').click()]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

export async function confirmRestore(app) {
  await app.confirm();
  await app.handle('success-message').waitFor();
}

export async function downloadBackup(app, control = app.handle('backup-export')) {
  const [download] = await Promise.all([app.page.waitForEvent('download'), control.click()]);
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}

/** All that a backup holds but the time it was made. */
export const contentsOf = ({ text }) => ({ ...JSON.parse(text), exportedAt: undefined });
