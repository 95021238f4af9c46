import { isOversized, NotTextError, type PickedFile } from '../services/files';
import { ImportRefusal } from './faults';
import { OWN_FORMATS } from './formats/duskstride';
import { SLEEP_APPS } from './formats/sleepApps';
import type { CsvFormat } from './formats/types';
import { WORKOUT_APPS } from './formats/workoutApps';
import { findHeader } from './table/findHeader';
import { readTable } from './table/readTable';
import type { ImportFile } from './types';

// Ours come last, because their plain headers also turn up in other apps' files.
const FORMATS: readonly CsvFormat[] = [...SLEEP_APPS, ...WORKOUT_APPS, ...OWN_FORMATS];

/** Recognises the text and splits it into rows. Throws an `ImportRefusal`. */
export function readImportText(text: string): ImportFile {
  if (text.startsWith('PK\u0003\u0004')) {
    throw new ImportRefusal('zip');
  }
  if (/^\s*(\[\s*)?\{\s*"/.test(text)) {
    throw new ImportRefusal('json');
  }
  const header = /\S/.test(text) ? findHeader(text, FORMATS) : null;
  const file = header && { ...readTable(text, header), format: header.format };
  if (!file?.rows.length) {
    throw new ImportRefusal('empty');
  }
  return file;
}

/** Rejects with an `ImportRefusal`. */
export async function readImportFile(file: PickedFile): Promise<ImportFile> {
  // Before the size: an account's archive is often too large, and the CSV in it is not.
  if (/\.zip$/i.test(file.name)) {
    throw new ImportRefusal('zip');
  }
  if (isOversized(file)) {
    throw new ImportRefusal('oversized');
  }
  const text = await file.readText().catch((error) => {
    throw new ImportRefusal(error instanceof NotTextError ? 'notText' : 'unreadable');
  });
  return readImportText(text);
}
