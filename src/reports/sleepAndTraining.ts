import { type DayRange, isWithin, listDays, periodRange } from '../dates';
import { bandOf } from '../sleep/bands';
import { groupBy } from '../utils/collections';
import { compareWithin } from './comparisons';
import { figuresOf, historyWithin } from './figures';
import type { ReportRanges } from './periods';
import { type History, QUESTIONS, type ReportRequest, type SleepAndTraining, type Stretch } from './types';

/** A day's night has the band of its tile. A week's average has no rating, so its length alone gives the band. */
function stretchOf(history: History, range: DayRange, unit: 'day' | 'week'): Stretch {
  const within = historyWithin(history, range);
  const { averageNightMin, minutes } = figuresOf(within);
  const durationMin = averageNightMin && Math.round(averageNightMin);
  const rating = unit === 'day' ? within.nights[0]?.rating : null;
  return {
    ...range,
    night: durationMin === null ? null : { minutes: durationMin, band: bandOf({ durationMin, rating }) },
    trainingMin: minutes ?? 0,
  };
}

function listStretches(history: History, range: DayRange, request: ReportRequest): Stretch[] {
  const unit = request.unit === 'year' ? 'week' : 'day';
  const daysByStart = groupBy(listDays(range), (day) => periodRange(unit, day, request.weekStart).from);
  return [...daysByStart.values()].map((days) =>
    stretchOf(history, { from: days[0], to: days[days.length - 1] }, unit),
  );
}

/** Widens the period when a question lacks data and the days before the period have nights to add. */
export function relateSleepAndTraining(
  history: History,
  { period, widened }: ReportRanges,
  request: ReportRequest,
): SleepAndTraining {
  const ofPeriod = compareWithin(history, period, request.today);
  const isWidened =
    QUESTIONS.some((question) => ofPeriod[question].verdict === 'tooFew') &&
    history.nights.some(({ nightDate }) => isWithin(nightDate, widened) && nightDate < period.from);
  const range = isWidened ? widened : period;
  const shown = historyWithin(history, range);
  return {
    range,
    isWidened,
    figures: figuresOf(shown),
    stretches: listStretches(shown, range, request),
    comparisons: isWidened ? compareWithin(history, widened, request.today) : ofPeriod,
  };
}
