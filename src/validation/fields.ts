import * as z from 'zod';
import { isWithin, SUPPORTED_DAYS, yearOf } from '../dates';
import { problem } from './problems';

const MAX_NAME_LENGTH = 40;
const MAX_NOTE_LENGTH = 10_000;

// SQLite cuts text at a NUL and cannot keep half of a surrogate pair.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000\ud800-\udfff]/u;

const storableText = z.string().refine((text) => !UNSTORABLE.test(text), problem('unstorableText'));

/** An emoji counts as one character, though JavaScript's `length` gives two. */
const textUpTo = (limit: number): z.ZodString =>
  storableText.refine((text) => text.length <= limit || [...text].length <= limit, problem('tooLong', limit));

export const idField = storableText.min(1, problem('required'));
export const shortTextField = textUpTo(MAX_NAME_LENGTH);
export const nameField = shortTextField.refine((name) => name.trim() !== '', problem('nameMissing'));
export const noteField = textUpTo(MAX_NOTE_LENGTH);

export const dayField = z.iso
  .date({ error: problem('notADate'), abort: true })
  .refine(
    (day) => isWithin(day, SUPPORTED_DAYS),
    problem('yearRange', yearOf(SUPPORTED_DAYS.from), yearOf(SUPPORTED_DAYS.to)),
  );
export const timeField = z.iso.time({ precision: -1, error: problem('notATime'), abort: true });

const storedDateTime = z.iso.datetime({ offset: true, abort: true });

// What other programs write and can mean nothing else: a space for the T, no seconds, no colon in the offset.
const respell = (text: string): string =>
  text
    .replace(' ', 'T')
    .replace(/(T\d\d:\d\d)(?!:)/, '$1:00')
    .replace(/([+-]\d\d)(\d\d)$/, '$1:$2');

export const dateTimeField = z.union(
  [storedDateTime, z.string().overwrite(respell).pipe(storedDateTime)],
  problem('notADate'),
);
