import * as z from 'zod';
import type { Format } from '../i18n/createFormat';
import { nameField } from '../validation/fields';
import { effortFields, type EffortTexts } from '../workouts/effortFields';
import type { Effort, WorkoutDraft } from '../workouts/types';
import { STARTER_EFFORT } from '../workouts/workoutForm';
import { type TemplateDraft, templateSchema } from './types';

type TemplateFields = Omit<TemplateDraft, keyof Effort> & EffortTexts;

/** A new template starts with a time, so that a plan made from it gets a reminder. */
const STARTER_TIME = '07:00';

export const newTemplateDraft = (activityTypeId: string): TemplateDraft => ({
  ...STARTER_EFFORT,
  name: '',
  activityTypeId,
  defaultTime: STARTER_TIME,
});

export const templateDraftOf = (
  { activityTypeId, startTime, durationMin, distanceKm }: WorkoutDraft,
  name: string,
): TemplateDraft => ({
  name,
  activityTypeId,
  defaultTime: startTime ?? STARTER_TIME,
  durationMin,
  distanceKm,
});

export function templateForm(
  draft: TemplateDraft,
  format: Format,
): { initial: TemplateFields; schema: z.ZodType<TemplateDraft, TemplateFields> } {
  const effort = effortFields(draft, format);
  return {
    initial: { ...draft, ...effort.initial },
    schema: templateSchema
      .pick({ activityTypeId: true, defaultTime: true })
      .extend({ ...effort.shape, name: z.string().trim().pipe(nameField) }),
  };
}
