import type * as z from 'zod';
import { type Day, type Moment, shiftDay, todayAt } from '../dates';
import { problem } from '../validation/problems';
import { buildNight } from './buildNight';
import { type NightDraft, nightDraftSchema, type SleepEntry, sleepEntrySchema } from './types';

export const lastLoggableNight = (today: Day): Day => shiftDay(today, 1);

/** The night that a draft would be saved as, and what is wrong with its times, if anything. */
export function previewNight(
  draft: Omit<NightDraft, 'note'>,
  zone: string,
  edited: SleepEntry | null,
): { night: SleepEntry; timesProblem?: string } {
  const night = buildNight('preview', { ...draft, note: '' }, zone, edited);
  return { night, timesProblem: sleepEntrySchema.safeParse(night).error?.issues[0].message };
}

export const nightFormSchema = (
  readClock: () => Moment,
  edited: SleepEntry | null,
): z.ZodType<NightDraft, NightDraft> =>
  nightDraftSchema.superRefine((draft, context) => {
    const moment = readClock();
    if (draft.nightDate > lastLoggableNight(todayAt(moment)) && draft.nightDate !== edited?.nightDate) {
      context.addIssue({ code: 'custom', path: ['nightDate'], message: problem('nightInFuture') });
    }
    const { timesProblem } = previewNight(draft, moment.zone, edited);
    if (timesProblem) {
      context.addIssue({ code: 'custom', path: ['wakeTime'], message: timesProblem });
    }
  });
