import { readSeries } from '../../src/indicators/series';
import { indicatorTable, readDayReadings, readOverviews } from '../../src/indicators/storage';
import { readReport } from '../../src/reports/readReport';
import { anIndicator } from '../../test/records';
import { launchTestPhone } from '../../test/testPhone';

const today = '2027-03-23';

test.each([
  ['a year report', (sql) => readReport(sql, { unit: 'year', day: today, today, weekStart: 1 })],
  ['the indicator list', readOverviews],
  ['an indicator’s year', (sql) => readSeries(sql, 'weight', 'year', today)],
  ['a day’s values', (sql) => readDayReadings(sql, today)],
])('%s neither scans nor sorts a table that grows', async (_name, read) => {
  const { core, connection, sqlite } = await launchTestPhone();
  await core.database.write((sql) => indicatorTable.insert(sql, [anIndicator()]));
  await core.changes.settled();
  const statements = jest.spyOn(connection, 'getAllAsync').mock;
  await core.database.read(read);

  const steps = statements.calls
    .filter(([source]) => !source.includes('FROM Indicator '))
    .flatMap(([source, params]) => sqlite.prepare(`EXPLAIN QUERY PLAN ${source}`).all(params));
  expect(steps.length).toBeGreaterThan(0);
  for (const { detail } of steps) {
    expect(detail).toMatch(/^SEARCH \w+ USING INDEX|^USE TEMP B-TREE FOR LAST/);
  }
});
