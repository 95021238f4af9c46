export interface StepsSource {
  isAvailable(): Promise<boolean>;
  /** HealthKit never tells whether reading was allowed, so there is no answer. */
  requestPermission(): Promise<void>;
  getTodaySteps(): Promise<number | null>;
  /** Apple Health or Health Connect, where a refusal can be taken back. */
  openHealthApp(): Promise<void>;
}
