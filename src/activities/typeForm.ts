import * as z from 'zod';
import { foldText } from '../utils/text';
import { nameField } from '../validation/fields';
import { problem } from '../validation/problems';
import { type ActivityTypeDraft, activityTypeSchema } from './types';

/** Two types of one name could not be told apart in a picker. */
export function typeFormSchema(takenNames: string[]): z.ZodType<ActivityTypeDraft, ActivityTypeDraft> {
  const taken = new Set(takenNames.map(foldText));
  return z.object({
    name: z
      .string()
      .trim()
      .pipe(nameField)
      .refine((name) => !taken.has(foldText(name)), problem('nameTaken')),
    icon: activityTypeSchema.shape.icon,
  });
}
