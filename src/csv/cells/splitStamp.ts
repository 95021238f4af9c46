import { millisecondsInDay, millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { dayAt } from '../../dates';
import { readNumber } from '../../utils/readNumber';

/** A cell with a date, a time of day or both. */
export interface Stamp {
  /** Empty when there is only a time. */
  date: string;
  /** After midnight, to the nearest minute, so it can be 1,440. */
  minutes?: number;
  /** Minutes ahead of UTC, or `utc` for a moment that tells nothing of where it was. */
  offset?: number | 'utc';
}

const PLAIN_STAMP = /^\d{4}-\d\d-\d\d ([01]\d|2[0-3]):[0-5]\d:[0-5]\d$/;
const OFFSET = /^(?:UTC|GMT)?\s*(?:Z|([+−-])([01]?\d)(?::?([0-5]\d))?)?$/i;
const CLOCK =
  /(?:^|[\sT,])(\d{1,2})(?:[:h.](\d\d)(?::(\d\d(?:[.,]\d+)?))?|(?=\s*[ap]\.?\s?m))\s*(?:([ap])\.?\s?m\.?)?\s*((?:UTC|GMT)?(?:Z|[+−-][\d:]{1,5})?)$/i;
const HALF_IN_FRONT = /(?:(오전|上午|午前|ÖÖ)|오후|下午|中午|晚上|午後|ÖS) ?(\d+:[\d:]+)$/;
const NUMBER = /^\d[\d\s.,]*(?:e\+?\d+)?$/i;
const LONGEST_STAMP = 80;
// A spreadsheet saves a long number with six digits, which moves an epoch time by hours.
const ROUNDED_NUMBER = /^\d(?:[.,]\d{0,5})?e\+?(?:0?9|1\d)$/i;
/** Spreadsheets count days from here. */
const SERIAL_ORIGIN = Date.UTC(1899, 11, 30);

export const isRoundedNumber = (text: string): boolean => ROUNDED_NUMBER.test(text);

/** "+01:00", "-0800", "UTC-08:00" or "UTCZ", in minutes. */
export function readOffset(text: string): number | undefined {
  const found = OFFSET.exec(text);
  if (!found) {
    return undefined;
  }
  const minutes = Number(found[2] ?? 0) * 60 + Number(found[3] ?? 0);
  return found[1] === '+' || minutes === 0 ? minutes : -minutes;
}

function stampAt(wallClock: number): Stamp {
  return { date: dayAt(wallClock), minutes: Math.round((wallClock % millisecondsInDay) / millisecondsInMinute) };
}

/** Epoch milliseconds or seconds, or a spreadsheet's serial date. Each is told by its size. */
function readCount(count: number): Stamp | undefined {
  const instant = [count, count * millisecondsInSecond].find(
    (milliseconds) => milliseconds > 5e11 && milliseconds < 5e12,
  );
  if (instant !== undefined) {
    return { ...stampAt(instant), offset: 'utc' };
  }
  if (count > 30_000 && count < 80_000) {
    const stamp = stampAt(SERIAL_ORIGIN + Math.round(count * millisecondsInDay));
    return Number.isInteger(count) ? { date: stamp.date } : stamp;
  }
  return undefined;
}

const putHalfBehind = (_found: string, morning: string | undefined, time: string): string =>
  ` ${time} ${morning ? 'AM' : 'PM'}`;

const twoDigitsAt = (text: string, index: number): number => Number(text[index]) * 10 + Number(text[index + 1]);

/** A quick way for "2026-02-03 23:10:00", which is how most apps write. Null for any other spelling. */
export const splitPlainStamp = (cell: string): Stamp | null =>
  PLAIN_STAMP.test(cell)
    ? {
        date: cell.slice(0, 10),
        minutes: twoDigitsAt(cell, 11) * 60 + twoDigitsAt(cell, 14) + Math.round(twoDigitsAt(cell, 17) / 60),
      }
    : null;

/** Takes the time and offset off the end. What it cannot read stays in `date`, and fails there. */
export function splitStamp(cell: string): Stamp {
  if (cell.length > LONGEST_STAMP) {
    return { date: '?' };
  }
  const text = cell.replace(HALF_IN_FRONT, putHalfBehind);
  const counted = NUMBER.test(text) ? readCount(readNumber(text)[0]) : undefined;
  const clock = counted ? null : CLOCK.exec(text);
  if (!clock) {
    return counted ?? { date: text };
  }
  const [hour, minute, second] = [Number(clock[1]), Number(clock[2] ?? 0), parseInt(clock[3] ?? '0', 10)];
  const half = clock[4]?.toLowerCase();
  const zone = clock[5];
  const offset = zone === '' ? undefined : /\d/.test(zone) ? readOffset(zone) : 'utc';
  const minutes = (half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour) * 60 + minute;
  if (minutes > 24 * 60 || minute > 59 || second > 59 || (half && hour > 12) || (zone !== '' && offset === undefined)) {
    return { date: text };
  }
  return { date: text.slice(0, clock.index), minutes: minutes + Math.round(second / 60), offset };
}
