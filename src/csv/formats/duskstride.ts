import type { DateTime } from '../../dates';
import { TRANSLATIONS } from '../../i18n/translations';
import { buildNight } from '../../sleep/buildNight';
import { toKm } from '../../utils/distance';
import { readNumber } from '../../utils/readNumber';
import { dateTimeField } from '../../validation/fields';
import { problem } from '../../validation/problems';
import { statusFor } from '../../workouts/rules';
import type { Workout } from '../../workouts/types';
import type { RowReader } from '../cells/RowReader';
import { rowProblem } from '../faults';
import { unguardText } from '../formulaGuard';
import { nameKey } from '../nameKey';
import type { Column } from '../table/types';
import { NIGHT_COLUMNS, VALUE_COLUMNS, WORKOUT_COLUMNS } from './ownColumns';
import type { SleepFormat, SleepRow, ValueFormat, WorkoutFormat } from './types';
import { metresToKm } from './unstatedDistance';

const OWN = { source: 'Duskstride', isOwn: true };

const STATUSES = new Map(
  Object.values(TRANSLATIONS).flatMap(({ workoutStates }) =>
    Object.entries(workoutStates).map(([state, name]): [string, Workout['status']] => [
      nameKey(name),
      state === 'done' ? 'done' : 'planned',
    ]),
  ),
);

const isExported = (row: RowReader): boolean => row.raw('id').trim() !== '';

/** An exported row's text comes back to the letter; a typed one, or one padded with spaces since, is tidied. */
const readText = (row: RowReader, column: Column): string =>
  unguardText(/^\S/.test(row.raw('id')) ? row.raw(column) : row.text(column));

const readId = (row: RowReader): string | undefined => unguardText(row.raw('id').trim()) || undefined;

const readExactTime = (row: RowReader, column: Column): DateTime | undefined =>
  isExported(row) ? dateTimeField.safeParse(row.text(column)).data : undefined;

function readTimes(row: RowReader): Pick<SleepRow, 'bedtime' | 'wakeTime' | 'nightDate'> {
  const [bedAt, wakeAt] = [row.timeAlone('start'), row.timeAlone('end')];
  const inFull = (column: Column): DateTime => readExactTime(row, column) ?? row.dateTime(column);
  if (bedAt === null || wakeAt === null) {
    // In anyone's spreadsheet the date may be the evening's, and full times need none.
    const nightDate = isExported(row) && row.value('date') !== null ? row.start('date').date : undefined;
    return { bedtime: inFull('start'), wakeTime: inFull('end'), nightDate };
  }
  const draft = { nightDate: row.start('date').date, bedtime: bedAt, wakeTime: wakeAt, rating: null, note: '' };
  return buildNight('', draft, row.reading.zone);
}

const DISTANCE_COLUMNS: [Column, (figure: number, row: RowReader) => number][] = [
  ['km', (km) => km],
  ['miles', (miles) => toKm(miles, 'mi')],
  ['metres', metresToKm],
  ['distance', (figure, row) => toKm(figure, row.reading.distanceUnit())],
];

const WITH_UNIT = /^([\d\s.,]*\d)\s*(?:(km|км)|(mi|miles?)|m|м)$/i;

/** "5 km", "10 mi" and "1500 m" mean what they say, whatever the column's unit. */
function readWithUnit(row: RowReader, column: Column): number | null {
  const [, text = '', isKm, isMiles] = WITH_UNIT.exec(row.text(column)) ?? [];
  const figures = readNumber(text);
  if (figures.length !== 1) {
    return figures.length === 0 ? null : row.fail(column, problem('ambiguousNumber', ...figures));
  }
  return isKm || isMiles ? toKm(figures[0], isKm ? 'km' : 'mi') : metresToKm(figures[0]);
}

function readDistance(row: RowReader): number | null {
  for (const [column, inKm] of DISTANCE_COLUMNS) {
    const stated = readWithUnit(row, column);
    if (stated !== null) {
      return stated || null;
    }
    const figure = row.number(column);
    if (figure || (figure === 0 && isExported(row))) {
      return inKm(figure, row);
    }
  }
  return null;
}

const nights: SleepFormat = {
  ...OWN,
  ...NIGHT_COLUMNS,
  subject: 'sleepEntries',
  signs: ['Bedtime', 'Wake time'],
  read: (row) => ({ ...readTimes(row), id: readId(row), rating: row.rating(), note: readText(row, 'note') }),
};

const workouts: WorkoutFormat = {
  ...OWN,
  ...WORKOUT_COLUMNS,
  subject: 'workouts',
  signs: WORKOUT_COLUMNS.required.type,
  read(row) {
    const { date, startTime } = row.start('date');
    const status = nameKey(row.text('status')) || statusFor(date, row.reading.today);
    return {
      id: readId(row),
      date,
      startTime: row.value('start') === null ? startTime : (row.timeAlone('start') ?? row.start('start').startTime),
      durationMin: row.minutes('duration', 'minutes'),
      distanceKm: readDistance(row),
      typeName: readText(row, 'type'),
      typeIcon: unguardText(row.text('icon')),
      status: STATUSES.get(status) ?? row.fail('status', rowProblem('unknownStatus')),
      note: readText(row, 'note'),
      templateName: readText(row, 'template'),
      wantsReminder: row.isYes('reminder'),
      createdAt: readExactTime(row, 'created'),
      updatedAt: readExactTime(row, 'updated'),
    };
  },
};

const values: ValueFormat = {
  ...OWN,
  ...VALUE_COLUMNS,
  subject: 'indicatorValues',
  signs: VALUE_COLUMNS.required.indicator,
  read: (row) => ({
    id: readId(row),
    date: row.start('date').date,
    name: readText(row, 'indicator'),
    unit: readText(row, 'unit'),
    value: row.number('value') ?? row.fail('value', problem('required')),
  }),
};

export const OWN_FORMATS = [nights, workouts, values];
