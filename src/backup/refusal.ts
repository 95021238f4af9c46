import type { Format } from '../i18n/createFormat';
import type { Translate } from '../i18n/translations';
import { MAX_FILE_MEGABYTES } from '../services/files';
import { explainProblem, problem } from '../validation/problems';
import type { ListName } from './records';

type FileFault = 'oversized' | 'unreadable' | 'notText' | 'empty' | 'cutOff' | 'foreign' | 'tooNew';

export type FieldFault = { field: string } & (
  { cause: 'invalid'; /** The schema's message. */ problem: string } | { cause: 'repeated' | 'dangling' }
);

/** `position` counts from 1. */
interface RecordPlace {
  list: ListName;
  position: number;
  id: unknown;
}

type Fault = { cause: FileFault } | (FieldFault & { record?: RecordPlace });

/** Why a file cannot be restored. */
export class BackupRefusal extends Error {
  readonly fault: Fault;

  constructor(fault: Fault) {
    super(`The backup was refused: ${fault.cause}.`);
    this.fault = fault;
  }
}

const MAX_SHOWN_ID_LENGTH = 40;

function describeRecord({ list, position, id }: RecordPlace, t: Translate, format: Format): string {
  const record = t('backup.faults.record', { list: t(`backup.lists.${list}`), position: format.number(position) });
  return typeof id === 'string' && id !== '' ? `${record} (${id.slice(0, MAX_SHOWN_ID_LENGTH)})` : record;
}

function describeProblem(fault: FieldFault, t: Translate, format: Format): string {
  if (fault.cause !== 'invalid') {
    return t(`backup.faults.${fault.cause}`);
  }
  // Forms take dates from a picker, so only here does the spelling need saying.
  return fault.problem === problem('notADate') ? t('backup.faults.notADate') : explainProblem(fault.problem, t, format);
}

export function explainRefusal({ fault }: BackupRefusal, t: Translate, format: Format): string {
  if (!('field' in fault)) {
    return t(`backup.faults.${fault.cause}`, { limit: MAX_FILE_MEGABYTES });
  }
  return t('backup.faults.inField', {
    place: fault.record ? describeRecord(fault.record, t, format) : t('backup.title'),
    field: fault.field,
    problem: describeProblem(fault, t, format),
  });
}
