import * as z from 'zod';
import { dateTimeField, dayField, idField, nameField, shortTextField } from '../validation/fields';
import { problem } from '../validation/problems';

export const indicatorSchema = z.object({
  id: idField,
  name: nameField,
  unit: shortTextField,
  createdAt: dateTimeField,
});

export const indicatorValueSchema = z.object({
  id: idField,
  indicatorId: idField,
  date: dayField,
  value: z.number(problem('notANumber')),
});

export type Indicator = z.infer<typeof indicatorSchema>;
export type IndicatorValue = z.infer<typeof indicatorValueSchema>;

export type IndicatorDraft = Pick<Indicator, 'name' | 'unit'>;
export type ValueDraft = Omit<IndicatorValue, 'id'>;

export interface IndicatorOverview {
  indicator: Indicator;
  /** Its last few values, oldest first. */
  recent: IndicatorValue[];
}

/** A value with the indicator that gives it a name and a unit. */
export interface Reading {
  indicator: Indicator;
  entry: IndicatorValue;
}
