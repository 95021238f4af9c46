import type * as z from 'zod';
import { BUILTIN_TYPES } from '../activities/builtins';
import { activityTypeSchema } from '../activities/types';
import { indicatorSchema, indicatorValueSchema } from '../indicators/types';
import { sleepEntrySchema } from '../sleep/types';
import { templateSchema } from '../templates/types';
import { workoutSchema } from '../workouts/types';
import { type AnyRecord, LIST_NAMES, type ListName, mapLists, type Records } from './records';
import { BackupRefusal, type FieldFault } from './refusal';

const SCHEMAS: Record<ListName, z.ZodType<AnyRecord>> = {
  activityTypes: activityTypeSchema,
  templates: templateSchema,
  workouts: workoutSchema,
  sleepEntries: sleepEntrySchema,
  indicators: indicatorSchema,
  indicatorValues: indicatorValueSchema,
};

/** What is not even an object has no field to blame, and lacks its id first. */
export const firstFault = ({ issues: [{ path, message }] }: z.ZodError): FieldFault => ({
  cause: 'invalid',
  field: path.join('.') || 'id',
  problem: message,
});

const refuseRecord = (list: ListName, index: number, record: unknown, fault: FieldFault): BackupRefusal =>
  new BackupRefusal({ ...fault, record: { list, position: index + 1, id: Object(record).id } });

// One by one, so that a file of a million bad records is refused at the first.
const parseList = (list: ListName, items: unknown[]): AnyRecord[] =>
  items.map((item, index) => {
    const parsed = SCHEMAS[list].safeParse(item);
    if (!parsed.success) {
      throw refuseRecord(list, index, item, firstFault(parsed.error));
    }
    return parsed.data;
  });

interface Rule {
  cause: 'repeated' | 'dangling';
  allows(value: unknown): boolean;
}

function unique(): Rule {
  const seen = new Set();
  return { cause: 'repeated', allows: (value) => seen.size < seen.add(value).size };
}

function refersTo(targets: readonly AnyRecord[]): Rule {
  const ids = new Set<unknown>(targets.map((target) => target.id));
  return { cause: 'dangling', allows: (id) => id === null || ids.has(id) };
}

/** Checks each record against its subject's schema, then against the other records. Throws a `BackupRefusal`. */
export function checkRecords(lists: Record<ListName, unknown[]>): Records {
  const records = mapLists((list) => parseList(list, lists[list])) as Records;

  function demand<List extends ListName>(list: List, field: keyof Records[List][number] & string, rule: Rule): void {
    const items: Records[List][number][] = records[list];
    const index = items.findIndex((item) => !rule.allows(item[field]));
    if (index >= 0) {
      throw refuseRecord(list, index, items[index], { cause: rule.cause, field });
    }
  }

  const knownType = refersTo([...BUILTIN_TYPES, ...records.activityTypes]);
  LIST_NAMES.forEach((list) => demand(list, 'id', unique()));
  demand('sleepEntries', 'nightDate', unique());
  demand('templates', 'activityTypeId', knownType);
  demand('workouts', 'activityTypeId', knownType);
  demand('workouts', 'templateId', refersTo(records.templates));
  demand('indicatorValues', 'indicatorId', refersTo(records.indicators));
  return records;
}
