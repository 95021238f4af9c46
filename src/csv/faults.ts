import * as z from 'zod';
import type { Format } from '../i18n/createFormat';
import { type Translate, TRANSLATIONS } from '../i18n/translations';
import { MAX_FILE_MEGABYTES } from '../services/files';
import { explainProblem } from '../validation/problems';

type RefusalReason = keyof typeof TRANSLATIONS.en.importRefusals;
type RowProblemName = keyof typeof TRANSLATIONS.en.importProblems;

/** Why a whole file cannot be imported. */
export class ImportRefusal extends Error {
  constructor(
    readonly reason: RefusalReason,
    readonly details: { source?: string; column?: string; sources?: string } = {},
  ) {
    super(reason);
  }
}

export const explainRefusal = ({ reason, details }: ImportRefusal, t: Translate): string =>
  t(`importRefusals.${reason}`, { ...details, limit: MAX_FILE_MEGABYTES });

export interface Fault {
  /** A schema's message, or one from `rowProblem`. */
  problem: string;
  /** The header and text of the cell to blame. */
  cell?: { header: string; text: string };
}

/** Ends the reading of one row. */
export class RowError extends Error {
  constructor(readonly fault: Fault) {
    super(fault.problem);
  }
}

export const rowProblem = (name: RowProblemName): string => name;

export const explainRowProblem = (problem: string, t: Translate, format: Format): string =>
  Object.hasOwn(TRANSLATIONS.en.importProblems, problem)
    ? t(`importProblems.${problem as RowProblemName}`)
    : explainProblem(problem, t, format);

const compiledSchemas = new Map<z.ZodType, z.ZodType>();

function compileOnce<Schema extends z.ZodType>(schema: Schema): Schema {
  if (!compiledSchemas.has(schema)) {
    compiledSchemas.set(schema, z.compile(schema));
  }
  return compiledSchemas.get(schema) as Schema;
}

/** Holds an imported record to the schema that a typed one must pass. */
export function checked<Item>(schema: z.ZodType<Item>, record: NoInfer<Item>): Item {
  const result = compileOnce(schema).safeParse(record);
  if (!result.success) {
    throw new RowError({ problem: result.error.issues[0].message });
  }
  return result.data;
}
