import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readAllRecords, replaceAllRecords } from '../../src/backup/records';
import { applyImport } from '../../src/csv/applyImport';
import { previewImport } from '../../src/csv/previewImport';
import { readImportText } from '../../src/csv/readImportFile';
import { countAdded, countSkipped } from '../../src/csv/summary';
import { someRecords } from '../../test/records';
import { launchTestPhone } from '../../test/testPhone';

export const FIXTURES = join(__dirname, '../../test/fixtures/csv');

export const fixture = (name) => readFileSync(join(FIXTURES, name), 'utf8');

export const recordsOf = (core) => core.database.read(readAllRecords);

export async function phoneWith(records = {}, options = {}) {
  const phone = await launchTestPhone(options);
  await phone.core.database.write((sql) => replaceAllRecords(sql, someRecords(records)));
  return phone;
}

/** Every plan that a test makes must account for all of the file's rows. */
export async function planOn(core, text, answers = undefined) {
  const plan = await previewImport(core, readImportText(text), answers);
  expect(countAdded(plan) + countSkipped(plan) + plan.mergedRows.length).toBe(plan.file.rows.length);
  return plan;
}

export const planOf = async (text, options = {}) => planOn((await launchTestPhone(options)).core, text);

export const importInto = async (core, text) => applyImport(core, await planOn(core, text));

/** A line for each record to add, then one for each group of the other rows. */
export function outline({ additions, mergedRows, skippedRows, invalidRows }) {
  const nameOf = (id) => [...additions.activityTypes, ...additions.indicators].find((one) => one.id === id)?.name ?? id;
  return [
    ...additions.sleepEntries.map((night) => [
      night.nightDate,
      night.durationMin,
      night.bedtime.slice(11).replace(/:00(?=[+-])/, ''),
      night.rating && `${night.rating}*`,
      night.note,
    ]),
    ...additions.workouts.map((workout) => [
      workout.date,
      workout.startTime,
      nameOf(workout.activityTypeId),
      workout.durationMin,
      workout.distanceKm !== null && `${workout.distanceKm}km`,
      workout.status === 'planned' && 'planned',
      workout.note,
    ]),
    ...additions.indicatorValues.map((entry) => [entry.date, nameOf(entry.indicatorId), `${entry.value}`]),
    ...Object.entries({ merged: mergedRows, ...skippedRows }).filter(([, rows]) => rows.length > 0),
    ...invalidRows.map(({ row, problem }) => [problem.split('|')[0], row]),
  ].map((parts) => parts.filter(Boolean).join(' '));
}

export const outlineOf = async (text, options = {}) => outline(await planOf(text, options));

const tableUnder =
  (header) =>
  (...rows) =>
    `${[header, ...rows].join('\n')}\n`;

export const sleeps = tableUnder('Start,End,Sleep quality');
export const garmin = tableUnder('Activity Type,Date,Distance,Time,Favorite');
export const typedNights = tableUnder('Date,Bedtime,Wake time,Rating,Note');
export const typedWorkouts = tableUnder('Date,Activity,Duration,Distance (km),Status,Note');
export const typedValues = tableUnder('Date,Indicator,Value,Unit');
