import Papa from 'papaparse';
import { activityName } from '../activities/activityName';
import type { Sql } from '../database/types';
import { SUPPORTED_DAYS, todayAt } from '../dates';
import type { Translate } from '../i18n/translations';
import { indicatorTable, indicatorValueTable } from '../indicators/storage';
import type { OutgoingFile } from '../services/files';
import { readNights } from '../sleep/storage';
import type { Core } from '../startup/types';
import { indexBy } from '../utils/collections';
import { readCatalog } from '../workouts/naming';
import { readWorkouts } from '../workouts/storage';
import { NIGHT_COLUMNS, VALUE_COLUMNS, WORKOUT_COLUMNS } from './formats/ownColumns';
import type { Subject } from './formats/types';
import { guardText } from './formulaGuard';

type Cell = string | number | null | undefined;

/** A column's names, of which the first is written, and how to get its cell. */
type OutgoingColumn<Item> = [names: string[], cellOf: (item: Item) => Cell];

// Without it, Excel reads the file in the computer's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';

const tabulate = <Item>(items: Item[], columns: OutgoingColumn<Item>[]): Cell[][] => [
  columns.map(([names]) => names[0]),
  ...items.map((item) => columns.map(([, cellOf]) => cellOf(item))),
];

async function tabulateNights(sql: Sql): Promise<Cell[][]> {
  const names = { ...NIGHT_COLUMNS.required, ...NIGHT_COLUMNS.optional };
  return tabulate(await readNights(sql, SUPPORTED_DAYS), [
    [names.date, (night) => night.nightDate],
    [names.start, (night) => night.bedtime],
    [names.end, (night) => night.wakeTime],
    [WORKOUT_COLUMNS.required.duration, (night) => night.durationMin],
    [names.rating, (night) => night.rating],
    [names.note, (night) => night.note],
    [names.id, (night) => night.id],
  ]);
}

async function tabulateWorkouts(sql: Sql, t: Translate): Promise<Cell[][]> {
  const names = { ...WORKOUT_COLUMNS.required, ...WORKOUT_COLUMNS.optional };
  const { activityTypes, templates } = await readCatalog(sql);
  const types = new Map(
    [...activityTypes].map(([id, type]) => [id, { name: activityName(type, t), icon: type.builtin ? '' : type.icon }]),
  );
  return tabulate(await readWorkouts(sql, SUPPORTED_DAYS), [
    [names.date, (workout) => workout.date],
    [names.start, (workout) => workout.startTime],
    [names.type, (workout) => types.get(workout.activityTypeId)?.name],
    [names.duration, (workout) => workout.durationMin],
    [names.km, (workout) => workout.distanceKm],
    [names.status, (workout) => workout.status],
    [names.note, (workout) => workout.note],
    [names.template, (workout) => templates.get(workout.templateId ?? '')?.name],
    [names.reminder, (workout) => workout.reminderAt && 'yes'],
    [names.icon, (workout) => types.get(workout.activityTypeId)?.icon],
    [names.created, (workout) => workout.createdAt],
    [names.updated, (workout) => workout.updatedAt],
    [names.id, (workout) => workout.id],
  ]);
}

async function tabulateValues(sql: Sql): Promise<Cell[][]> {
  const names = { ...VALUE_COLUMNS.required, ...VALUE_COLUMNS.optional };
  const indicators = indexBy(await indicatorTable.select(sql), ({ id }) => id);
  return tabulate(await indicatorValueTable.select(sql, 'ORDER BY date, rowid'), [
    [names.date, (entry) => entry.date],
    [names.indicator, (entry) => indicators.get(entry.indicatorId)?.name],
    [names.value, (entry) => entry.value],
    [names.unit, (entry) => indicators.get(entry.indicatorId)?.unit],
    [names.id, (entry) => entry.id],
  ]);
}

const EXPORTS = {
  sleepEntries: { label: 'nights', read: tabulateNights },
  workouts: { label: 'workouts', read: tabulateWorkouts },
  indicatorValues: { label: 'indicators', read: tabulateValues },
};

/** Where the decimal mark is a comma, spreadsheets expect semicolons between the cells. */
export async function createCsv({ database, services, state }: Core, subject: Subject): Promise<OutgoingFile> {
  const { t, format } = state.getState();
  const { label, read } = EXPORTS[subject];
  const rows = (await database.read((sql) => read(sql, t))).map((cells) =>
    cells.map((cell) => (typeof cell === 'number' ? format.editableNumber(cell) : guardText(cell ?? ''))),
  );
  const table = Papa.unparse(rows, { delimiter: format.decimalMark === ',' ? ';' : ',' });
  return {
    name: `duskstride-${label}-${todayAt(services.readClock())}.csv`,
    mimeType: 'text/csv',
    text: `${BYTE_ORDER_MARK}${table}\r\n`,
  };
}

export async function exportCsv(core: Core, subject: Subject): Promise<void> {
  if (await core.services.files.share(await createCsv(core, subject))) {
    core.services.analytics.track('csv-exported');
  }
}
