import { isExists } from 'date-fns/isExists';
import { dayAt } from '../../dates';
import { monthOfName } from './monthNames';
import { DATE_ORDERS, type DateOrder, type DateQuestion } from './types';

/** What a date in figures is in each order that gives a real date. */
export type DateMeanings = Partial<Record<DateOrder, number>>;

const ISO_DATE = /^\d{4}-\d\d-\d\d$/;
const FIGURES = /\d+/g;
const WORDS = /[^\s\d.,/-]{3,}/g;
const FIRST_SHORT_YEAR_OF_1900S = 70;

function midnightOf(yearText: string, month: number, day: number): number | undefined {
  const century = Number(yearText) < FIRST_SHORT_YEAR_OF_1900S ? 2000 : 1900;
  const year = Number(yearText) + (yearText.length === 2 ? century : 0);
  const isInEveryMonth = month >= 1 && month <= 12 && day >= 1 && day <= 28;
  const isReal = year >= 1000 && year <= 9999 && (isInEveryMonth || isExists(year, month - 1, day));
  return isReal ? Date.UTC(year, month - 1, day) : undefined;
}

/** The last month name, since "mar." also stands for Tuesday in front of a French or Spanish date. */
const findMonth = (text: string): number | undefined =>
  text
    .match(WORDS)
    ?.map(monthOfName)
    .findLast((month) => month !== null);

export const lacksYear = (text: string): boolean => text.match(FIGURES)?.length === 1 && findMonth(text) !== undefined;

/** Midnight UTC, in milliseconds, of "2026-02-03", "Tuesday, Feb 3, 2026", "3 de fev. de 2026", "3/2/26" and the like. */
export function readDate(text: string): number | DateMeanings | undefined {
  if (ISO_DATE.test(text)) {
    return midnightOf(text.slice(0, 4), Number(text.slice(5, 7)), Number(text.slice(8)));
  }
  const figures = text.match(FIGURES) ?? [];
  const [first = '', second, third] = figures;
  if (text.includes(':')) {
    return undefined;
  }
  if (figures.length === 2) {
    const month = findMonth(text);
    const [year, day] = first.length === 4 ? [first, second] : [second, first];
    // "Aug 7-13" is a week; "7-Aug-13" is a date.
    const isWeek = year.length === 2 && /\d\s*[-–]\s*\d/.test(text);
    return month === undefined || isWeek ? undefined : midnightOf(year, month, Number(day));
  }
  if (figures.length !== 3) {
    return undefined;
  }
  if (first.length === 4) {
    return midnightOf(first, Number(second), Number(third));
  }
  if (findMonth(text.slice(text.indexOf(first))) !== undefined) {
    return undefined;
  }
  return {
    dayFirst: midnightOf(third, Number(second), Number(first)),
    monthFirst: midnightOf(third, Number(first), Number(second)),
    yearFirst: /^\d\d-\d\d-\d\d$/.test(text) ? midnightOf(first, Number(second), Number(third)) : undefined,
  };
}

/** The order that all of a file's dates agree on, or the question to ask when they allow several or contradict. */
export function settleDateOrder(texts: readonly string[]): DateOrder | DateQuestion {
  const dates = texts.flatMap((example) => {
    const reading = readDate(example);
    const meanings = DATE_ORDERS.flatMap((order) =>
      typeof reading === 'object' && reading[order] !== undefined ? { order, day: dayAt(reading[order]) } : [],
    );
    return meanings.length > 0 ? { example, meanings } : [];
  });
  const fitting = DATE_ORDERS.filter((order) =>
    dates.every((date) => date.meanings.some((one) => one.order === order)),
  );
  // No country puts the month first in a date with dots.
  if (fitting.includes('dayFirst') && dates.every(({ example }) => /\d\. ?\d/.test(example))) {
    return 'dayFirst';
  }
  const open = dates
    .map((date) => ({
      ...date,
      meanings: date.meanings.filter(({ order }) => fitting.length === 0 || fitting.includes(order)),
    }))
    .find(({ meanings }) => meanings.some(({ day }) => day !== meanings[0].day));
  return open ?? fitting[0] ?? 'dayFirst';
}
