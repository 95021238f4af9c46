import { dateTimeAt, dayOf } from '../dates';
import type { OutgoingFile } from '../services/files';
import type { Core } from '../startup/types';
import { readBackup } from './readBackup';
import { LIST_NAMES, readAllRecords } from './records';
import { BackupRefusal } from './refusal';
import { type Backup, BACKUP_VERSION } from './types';

export type ExportWay = 'share' | 'save';

/** `unrestorable`: the user took the file knowing that Restore would refuse it. It does not count as a backup. */
type ExportOutcome = 'exported' | 'cancelled' | 'unrestorable';

/** One record to a line: nearly as small as it can be, and still easy to search and compare. */
function toFile({ exportedAt, settings, records }: Backup): OutgoingFile {
  const head = Object.entries({ schemaVersion: BACKUP_VERSION, exportedAt, settings });
  const members = [
    ...head.map(([name, value]) => `"${name}":${JSON.stringify(value)}`),
    ...LIST_NAMES.map((list) => `"${list}":[${records[list].map((record) => `\n${JSON.stringify(record)}`)}\n]`),
  ];
  const text = `{\n${members.join(',\n')}\n}`;
  return { name: `duskstride-backup-${dayOf(exportedAt)}.json`, mimeType: 'application/json', text };
}

async function findRefusal({ name, text }: OutgoingFile): Promise<BackupRefusal | null> {
  try {
    await readBackup({ name, size: new TextEncoder().encode(text).length, readText: async () => text });
    return null;
  } catch (error) {
    if (error instanceof BackupRefusal) {
      return error;
    }
    throw error;
  }
}

interface Questions {
  /** For a file that Restore would refuse. */
  isWantedAnyway?: (refusal: BackupRefusal) => Promise<boolean>;
  /** For a phone that cannot tell. */
  wasSent?: () => Promise<boolean>;
}

/** The file is first read as Restore would read it. */
export async function exportBackup(
  core: Core,
  way: ExportWay,
  { isWantedAnyway, wasSent }: Questions = {},
): Promise<ExportOutcome> {
  const { services, database, backups } = core;
  const exportedAt = dateTimeAt(services.readClock());
  const { backup, finishExport } = await core.holdSettings((settings) =>
    database.read(async (sql) => ({
      backup: { exportedAt, settings, records: await readAllRecords(sql) },
      finishExport: backups.beginExport(exportedAt),
    })),
  );

  const file = toFile(backup);
  const refusal = await findRefusal(file);
  if (refusal) {
    return (await isWantedAnyway?.(refusal)) && (await services.files[way](file)) ? 'unrestorable' : 'cancelled';
  }
  const isOut = await services.files[way](file);
  if (!(isOut === 'unknown' ? await wasSent?.() : isOut)) {
    return 'cancelled';
  }
  await finishExport();
  services.analytics.track('backup-exported');
  return 'exported';
}
