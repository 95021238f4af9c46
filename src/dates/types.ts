/** `YYYY-MM-DD`. It does not move when the phone changes zone, and it sorts as text. */
export type Day = string;

/** `HH:mm` on the wall clock. */
export type TimeOfDay = string;

/** ISO 8601 with its offset; shown as it was entered. */
export type DateTime = string;

/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

/** A reading of the clock. Date rules take it as an argument because Hermes keeps a stale zone after travel. */
export interface Moment {
  now: number;
  zone: string;
}
