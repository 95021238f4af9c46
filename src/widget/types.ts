import type { Day } from '../dates';

// The Swift and Kotlin widgets read these fields by name. Every text is ready to draw; an empty one is left out.

export interface WidgetRow {
  title: string;
  details: string;
  /** For screen readers, which cannot see the state's icon. */
  spoken: string;
  isDone: boolean;
}

export interface WidgetFace {
  heading: string;
  rows: WidgetRow[];
  /** Stands in for the rows when there are none. */
  message: string;
  footer: string;
}

export interface WidgetDay {
  small: WidgetFace;
  medium: WidgetFace;
}

export type WidgetSize = keyof WidgetDay;

export interface WidgetSnapshot {
  link: string;
  days: Record<Day, WidgetDay>;
  /** For a day that `days` does not reach. */
  expired: WidgetDay;
}
