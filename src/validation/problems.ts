import type { Format } from '../i18n/createFormat';
import { type Translate, TRANSLATIONS } from '../i18n/translations';

type ProblemName = keyof typeof TRANSLATIONS.en.problems;

/** A schema's message: the name of a translation and the numbers it shows, as `{{first}}` and `{{second}}`. */
export const problem = (name: ProblemName, ...numbers: number[]): string => [name, ...numbers].join('|');

// Years, and numbers that the user is asked to type, read wrongly with a thousands mark.
const UNGROUPED: readonly string[] = ['yearRange', 'ambiguousNumber'] satisfies ProblemName[];

/** Turns a schema's message into the user's language; zod's own messages become the general one. */
export function explainProblem(message: string, t: Translate, format: Format): string {
  const [name, ...numbers] = message.split('|');
  const show = UNGROUPED.includes(name) ? format.editableNumber : format.number;
  const [first, second] = numbers.map((number) => show(Number(number)));
  return t(`problems.${name in TRANSLATIONS.en.problems ? (name as ProblemName) : 'invalid'}`, { first, second });
}
