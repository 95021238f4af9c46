import type { ScreenName } from '../navigation/types';

const FEATURE_NAMES = [
  'night-logged',
  'night-logged-in-one-tap',
  'workout-saved',
  'template-saved',
  'template-tapped',
  'template-dropped',
  'weeks-planned',
  'activity-type-saved',
  'indicator-value-saved',
  'backup-exported',
  'backup-restored',
  'history-imported',
  'csv-exported',
] as const;

// A record, so that the compiler notices a screen that is missing here.
const SCREENS: Record<ScreenName, true> = {
  Calendar: true,
  Templates: true,
  Reports: true,
  Indicators: true,
  Settings: true,
  SleepForm: true,
  WorkoutForm: true,
  TemplateForm: true,
  PlanWeeks: true,
  ActivityTypes: true,
  ActivityPicker: true,
  ActivityTypeForm: true,
  Indicator: true,
  IndicatorForm: true,
  IndicatorValueForm: true,
  RestorePreview: true,
  ImportPreview: true,
};

export type FeatureName = (typeof FEATURE_NAMES)[number];

/** An event is its name and nothing else: no time, no id, no value. */
export type EventName = ScreenName | FeatureName;

const EVENT_NAMES: ReadonlySet<unknown> = new Set([...Object.keys(SCREENS), ...FEATURE_NAMES]);

export const isEventName = (name: unknown): name is EventName => EVENT_NAMES.has(name);

/** None of these ever rejects, so callers need not wait for them. */
export interface Analytics {
  track(name: EventName): Promise<void>;
  /** Hands the queue to the sender and empties it, whether or not it could be sent. */
  flush(): Promise<void>;
  /** Off until told otherwise. Switching off also clears the queue. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
