import { figuresOf, hasAnyFigure, historyWithin } from './figures';
import type { ReportRanges } from './periods';
import { type Change, FIGURE_NAMES, type History } from './types';

export function changeOf(history: History, { current, previous, firstDays }: ReportRanges): Change | null {
  const [now, before] = [current, previous].map((range) => figuresOf(historyWithin(history, range)));
  const differences = { ...now };
  for (const name of FIGURE_NAMES) {
    differences[name] = now[name] === null || before[name] === null ? null : now[name] - before[name];
  }
  return hasAnyFigure(differences) ? { differences, firstDays } : null;
}
