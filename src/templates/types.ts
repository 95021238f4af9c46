import * as z from 'zod';
import { idField, nameField, timeField } from '../validation/fields';
import { distanceField, workoutDurationField } from '../workouts/types';

export const templateSchema = z.object({
  id: idField,
  name: nameField,
  activityTypeId: idField,
  defaultTime: timeField.nullable(),
  durationMin: workoutDurationField,
  distanceKm: distanceField,
  order: z.int(),
});

export type Template = z.infer<typeof templateSchema>;
export type TemplateDraft = Omit<Template, 'id' | 'order'>;
