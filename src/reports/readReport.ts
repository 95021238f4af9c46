import type { Sql } from '../database/types';
import { type Day, monthRange, shiftDay, shiftMonth } from '../dates';
import { readNights } from '../sleep/storage';
import { readWorkouts } from '../workouts/storage';
import { changeOf } from './change';
import { datesByBand, figuresOf, findBestNight, historyWithin, totalsByActivity } from './figures';
import { rangesOf } from './periods';
import { relateSleepAndTraining } from './sleepAndTraining';
import type { History, Report, ReportRequest } from './types';

const listMonths = (history: History, january: Day): Report['months'] =>
  Array.from({ length: 12 }, (_, index) => {
    const start = shiftMonth(january, index);
    return { start, figures: figuresOf(historyWithin(history, monthRange(start))) };
  });

/** Reads only the days that the report looks at, so its cost does not grow with the history. */
export async function readReport(sql: Sql, request: ReportRequest): Promise<Report> {
  const ranges = rangesOf(request);
  const { period, previous, widened } = ranges;
  const hasBegun = period.from <= request.today;
  // The first night follows the workouts of the day before it.
  const [earliest] = [previous.from, shiftDay(widened.from, -1)].sort();
  const needed = { from: hasBegun ? earliest : period.from, to: period.to };
  const history = {
    nights: await readNights(sql, needed),
    workouts: (await readWorkouts(sql, needed)).filter(({ status }) => status === 'done'),
  };

  const shown = historyWithin(history, period);
  return {
    unit: request.unit,
    range: period,
    figures: figuresOf(shown),
    bestNightDate: findBestNight(shown)?.nightDate ?? null,
    change: hasBegun ? changeOf(history, ranges) : null,
    months: request.unit === 'year' ? listMonths(shown, period.from) : [],
    activities: totalsByActivity(shown),
    nightsByBand: datesByBand(shown),
    sleepAndTraining: hasBegun ? relateSleepAndTraining(history, ranges, request) : null,
  };
}
