import type { StoreApi } from 'zustand/vanilla';
import type { Database } from '../database/types';
import type { Day } from '../dates';
import type { Format } from '../i18n/createFormat';
import type { Translate } from '../i18n/translations';
import type { Services } from '../services/types';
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
export interface Core {
  services: Services;
  database: Database;
  state: StoreApi<CoreState>;
  changes: ChangeSignal;
  /** Stores the change, then shows it. Rejects, changing nothing, when it cannot be stored. */
  changeSettings(changes: Partial<Settings>): Promise<void>;
  /** Reads the clock and the phone's conventions again. */
  resume(): void;
}
