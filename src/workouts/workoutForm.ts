import * as z from 'zod';
import type { Day } from '../dates';
import type { Format } from '../i18n/createFormat';
import { problem } from '../validation/problems';
import { effortFields, type EffortTexts } from './effortFields';
import { statusFor } from './rules';
import { type Effort, type WorkoutDraft, workoutSchema } from './types';

export type WorkoutFields = Omit<WorkoutDraft, keyof Effort> & EffortTexts;

export const STARTER_EFFORT: Effort = { durationMin: 30, distanceKm: null };

export const newWorkoutDraft = (date: Day, today: Day, activityTypeId: string): WorkoutDraft => ({
  ...STARTER_EFFORT,
  date,
  activityTypeId,
  startTime: null,
  templateId: null,
  status: statusFor(date, today),
  note: '',
  wantsReminder: false,
});

export function workoutForm(
  draft: WorkoutDraft,
  format: Format,
): { initial: WorkoutFields; schema: z.ZodType<WorkoutDraft, WorkoutFields> } {
  const effort = effortFields(draft, format);
  return {
    initial: { ...draft, ...effort.initial },
    schema: workoutSchema
      .pick({ date: true, startTime: true, activityTypeId: true, templateId: true, status: true, note: true })
      .extend({ ...effort.shape, wantsReminder: z.boolean() })
      .refine(({ status, wantsReminder, startTime }) => status === 'done' || !wantsReminder || startTime !== null, {
        path: ['startTime'],
        error: problem('reminderNeedsTime'),
      }),
  };
}
