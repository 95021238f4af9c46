import { foldText } from '../utils/text';

const SPACES_AND_PUNCTUATION = /[\s!-/:-@[-`{-~‘’]/g;

/** Makes "Bedtime Start", "bedtime_start" and "bedtimeStart" one name. */
export const nameKey = (name: string): string => foldText(name).replace(SPACES_AND_PUNCTUATION, '');
