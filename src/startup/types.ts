import type { StoreApi } from 'zustand/vanilla';
import type { BackupTracker } from '../backup/backupTracker';
import type { Database } from '../database/types';
import type { Day } from '../dates';
import type { Format } from '../i18n/createFormat';
import type { Translate } from '../i18n/translations';
import type { Services } from '../services/types';
import type { SettingsKeeper } from '../settings/settingsKeeper';
import type { Settings } from '../settings/types';
import type { ChangeSignal } from './changeSignal';

export interface CoreState {
  settings: Settings;
  t: Translate;
  format: Format;
  /** For drawing. A write reads the clock itself, which is never behind. */
  today: Day;
}

/** The running app without its screens. */
export interface Core extends SettingsKeeper {
  services: Services;
  database: Database;
  state: StoreApi<CoreState>;
  changes: ChangeSignal;
  backups: BackupTracker;
  /** Reads the clock and the phone's conventions again. */
  resume(): void;
}
