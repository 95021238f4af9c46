import type { ScreenName } from '../navigation/types';

export type FeatureName =
  | 'night-logged'
  | 'night-logged-in-one-tap'
  | 'workout-saved'
  | 'template-saved'
  | 'template-tapped'
  | 'template-dropped'
  | 'weeks-planned'
  | 'activity-type-saved'
  | 'indicator-value-saved'
  | 'backup-exported'
  | 'backup-restored'
  | 'history-imported'
  | 'csv-exported';

export interface Analytics {
  track(name: ScreenName | FeatureName): void;
}
