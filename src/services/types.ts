import type { ComponentType } from 'react';
import type { Analytics } from '../analytics/types';
import type { SqlConnection } from '../database/types';
import type { Day, Moment, TimeOfDay } from '../dates';
import type { Conventions } from '../i18n/languages';
import type { Files } from './files';
import type { KeyValueStore } from './keyValueStore';
import type { LinkInbox } from './linkInbox';
import type { Notifier } from './notifier';
import type { StepsSource } from './stepsSource';
import type { WidgetBridge } from './widgetBridge';

/** The picker is open for as long as it is mounted. */
export interface SystemPickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Day | TimeOfDay;
  lastDay?: Day;
  onPick: (value: Day | TimeOfDay) => void;
  onCancel: () => void;
}

/** Whatever only a phone has. Each entry point hands its own set to `App`. */
export interface Services {
  connectDatabase(): Promise<SqlConnection>;
  keyValueStore: KeyValueStore;
  readClock(): Moment;
  readPhoneConventions(): Conventions;
  createId(): string;
  hapticTick(): void;
  links: LinkInbox;
  notifier: Notifier;
  steps: StepsSource;
  analytics: Analytics;
  files: Files;
  widget: WidgetBridge;
  SystemPicker: ComponentType<SystemPickerProps>;
}
