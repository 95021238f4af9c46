import * as z from 'zod';
import { isOversized, NotTextError, type PickedFile } from '../services/files';
import { settingsSchema } from '../settings/types';
import { dateTimeField } from '../validation/fields';
import { checkRecords, firstFault } from './checkRecords';
import { mapLists } from './records';
import { BackupRefusal } from './refusal';
import { type Backup, BACKUP_VERSION, type Restorable } from './types';

const outlineSchema = z.object({
  schemaVersion: z.literal(BACKUP_VERSION),
  exportedAt: dateTimeField,
  ...mapLists(() => z.custom<unknown[]>(Array.isArray)),
  settings: settingsSchema.partial(),
});

// It starts as a JSON object does, or has a backup's version somewhere in it.
const WAS_A_BACKUP = /^\s*\{\s*("|$)|"schemaVersion"/;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    if (text.trim() === '') {
      throw new BackupRefusal({ cause: 'empty' });
    }
    throw new BackupRefusal({ cause: WAS_A_BACKUP.test(text) ? 'cutOff' : 'foreign' });
  }
}

function parseBackup(text: string): Backup {
  const json = parseJson(text);
  const { schemaVersion } = Object(json);
  if (schemaVersion === undefined) {
    throw new BackupRefusal({ cause: 'foreign' });
  }
  if (typeof schemaVersion === 'number' && schemaVersion > BACKUP_VERSION) {
    throw new BackupRefusal({ cause: 'tooNew' });
  }
  const outline = outlineSchema.safeParse(json);
  if (!outline.success) {
    throw new BackupRefusal(firstFault(outline.error));
  }
  const { exportedAt, settings } = outline.data;
  return { exportedAt, settings, records: checkRecords(outline.data) };
}

/** Checks all of the file, and touches nothing. Rejects with a `BackupRefusal`. */
export async function readBackup(file: PickedFile): Promise<Restorable> {
  if (isOversized(file)) {
    throw new BackupRefusal({ cause: 'oversized' });
  }
  const text = await file.readText().catch((error) => {
    throw new BackupRefusal({ cause: error instanceof NotTextError ? 'notText' : 'unreadable' });
  });
  return { ...parseBackup(text), source: 'file', fileName: file.name };
}
