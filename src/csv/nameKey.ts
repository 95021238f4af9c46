import { foldText } from '../utils/text';

const SPACES_AND_PUNCTUATION = /[\s!-/:-@[-`{-~‘’]/g;

/** Full-width figures and letters, and no-break spaces, become the ordinary ones. */
export const plainForm = (text: string): string => (/[^ -~]/.test(text) ? text.normalize('NFKC') : text);

/** Makes "Bedtime Start", "bedtime_start" and "bedtimeStart" one name. */
export const nameKey = (name: string): string => foldText(plainForm(name)).replace(SPACES_AND_PUNCTUATION, '');
