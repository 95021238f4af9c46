import type { DateTime } from '../dates';
import type { Settings } from '../settings/types';
import type { Records } from './records';

export const BACKUP_VERSION = 1;

export interface Backup {
  exportedAt: DateTime;
  records: Records;
  /** A file may leave any of them out. */
  settings: Partial<Settings>;
}

/** A checked backup, from a file or from the copy that the last restore kept. */
export type Restorable = Backup & ({ source: 'file'; fileName: string } | { source: 'keptCopy' });
