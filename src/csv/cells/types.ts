import type { Day } from '../../dates';
import type { DistanceUnit } from '../../utils/distance';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** Used only where the file cannot tell. */
export interface Answers {
  distanceUnit: DistanceUnit;
  dateOrder: DateOrder;
}

export interface DateQuestion {
  /** A date as the file writes it, and what it means in each order that fits the file. */
  example: string;
  meanings: { order: DateOrder; day: Day }[];
}

/** The answers that the reading depended on. */
export interface Questions {
  distanceUnit?: true;
  dateOrder?: DateQuestion & { chosen: DateOrder };
}
