import { sumBy } from '../../utils/collections';

/** What a column's two-part values mean: "1:30" as hours and minutes, or "32:11" as minutes and seconds. */
export interface ClockHabit {
  twoParts: 'hours' | 'minutes' | 'unclear';
  /** A spreadsheet has saved "55:53" again as "55:53:00". */
  isStretched: boolean;
}

const CLOCK = /^(\d+):([0-5]\d)(?::([0-5]\d))?([.,]\d+)?$/;
const AMOUNT_AND_UNIT = /(\d+(?:[.,]\d+)?)\s*([^\s\d.,]*)[\s.,]*/y;
const SECONDS_PER_UNIT: [RegExp, number][] = [
  [/^(d|days?)$/, 86_400],
  [/^(h|hrs?|hours?|heures?|horas?|or[ae]|std?|stunden?|u|uur|t|tim|sa|godz|ч|час.*|時間|小[时時]|시간)$/, 3600],
  [/^(m|mn|min.*|dk|м|мин.*|分.?|분)$/, 60],
  [/^(s|se[cgk].*|sn|с|сек.*|秒|초)$/, 1],
];

export function settleClockHabit(texts: readonly string[]): ClockHabit {
  const clocks = texts.map((text) => CLOCK.exec(text)).filter((clock) => clock !== null);
  const pairs = clocks.filter((clock) => clock[3] === undefined && clock[4] === undefined);
  // Few workouts last ten hours, and few last under ten minutes.
  const longPairs = sumBy(pairs, (pair) => (Number(pair[1]) >= 10 ? 1 : 0));
  if (longPairs * 10 <= pairs.length) {
    return { twoParts: 'hours', isStretched: false };
  }
  const isMinutes = longPairs === pairs.length || (longPairs * 2 > pairs.length && pairs.length < clocks.length);
  return { twoParts: isMinutes ? 'minutes' : 'unclear', isStretched: isMinutes };
}

/** In seconds. Null for another kind of text; two readings where the column's habit does not decide. */
export function readClock(text: string, habitOf: () => ClockHabit): number[] | null {
  const clock = CLOCK.exec(text);
  if (!clock) {
    return null;
  }
  const fraction = Number(clock[4]?.replace(',', '.') ?? 0);
  const leading = Number(clock[1]) * 60 + Number(clock[2]);
  if (clock[3] !== undefined) {
    const isStretched = leading >= 24 * 60 && clock[3] === '00' && habitOf().isStretched;
    return [isStretched ? leading : leading * 60 + Number(clock[3]) + fraction];
  }
  if (clock[4] !== undefined) {
    return [leading + fraction];
  }
  return { hours: [leading * 60], minutes: [leading], unclear: [leading, leading * 60] }[habitOf().twoParts];
}

/** "1h 15m", "35min", "1 Std. 5 Min." or "1h15", in seconds. */
export function readWordedDuration(text: string): number | null {
  let [seconds, lastUnit] = [0, Infinity];
  AMOUNT_AND_UNIT.lastIndex = 0;
  while (AMOUNT_AND_UNIT.lastIndex < text.length) {
    const [, amount, word] = AMOUNT_AND_UNIT.exec(text) ?? [];
    const name = word === '' && lastUnit === 3600 ? 'min' : (word?.toLowerCase() ?? '');
    const unit = SECONDS_PER_UNIT.find(([pattern]) => pattern.test(name))?.[1];
    if (amount === undefined || unit === undefined || unit >= lastUnit) {
      return null;
    }
    seconds += Number(amount.replace(',', '.')) * unit;
    lastUnit = unit;
  }
  return seconds;
}
