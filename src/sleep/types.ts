import * as z from 'zod';
import { dayOf, minutesBetween } from '../dates';
import { dateTimeField, dayField, idField, noteField, timeField } from '../validation/fields';
import { problem } from '../validation/problems';

const MAX_NIGHT_HOURS = 20;
export const RATINGS = [1, 2, 3, 4, 5] as const;
export const MAX_RATING = RATINGS.length;

const nightDurationField = z
  .int(problem('notANumber'))
  .min(1, problem('nightEmpty'))
  .max(MAX_NIGHT_HOURS * 60, problem('nightTooLong', MAX_NIGHT_HOURS));

const ratingProblem = problem('ratingRange', MAX_RATING);
const ratingField = z.int(ratingProblem).min(1, ratingProblem).max(MAX_RATING, ratingProblem).nullable();

export const sleepEntrySchema = z
  .object({
    id: idField,
    nightDate: dayField,
    bedtime: dateTimeField,
    wakeTime: dateTimeField,
    durationMin: nightDurationField,
    rating: ratingField,
    note: noteField,
  })
  .refine((night) => night.durationMin === minutesBetween(night.bedtime, night.wakeTime), {
    path: ['durationMin'],
    error: problem('durationMismatch'),
  })
  .refine((night) => night.nightDate === dayOf(night.wakeTime), {
    path: ['nightDate'],
    error: problem('wakeDateMismatch'),
  });

/** What the user says of a night. */
export const nightDraftSchema = z.object({
  nightDate: dayField,
  bedtime: timeField,
  wakeTime: timeField,
  rating: ratingField,
  note: noteField,
});

export type SleepEntry = z.infer<typeof sleepEntrySchema>;
export type NightDraft = z.infer<typeof nightDraftSchema>;
export type SleepTimes = Pick<NightDraft, 'bedtime' | 'wakeTime'>;
