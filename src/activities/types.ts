import * as z from 'zod';
import { idField, nameField } from '../validation/fields';

export const activityTypeSchema = z.object({
  id: idField,
  name: nameField,
  icon: idField,
  builtin: z.boolean(),
  archived: z.boolean(),
});

export type ActivityType = z.infer<typeof activityTypeSchema>;
export type ActivityTypeDraft = Pick<ActivityType, 'name' | 'icon'>;
