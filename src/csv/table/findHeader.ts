import Papa from 'papaparse';
import { ImportRefusal } from '../faults';
import {
  findMissingColumn,
  hasAnyName,
  type HeaderIndex,
  indexHeader,
  locateColumns,
  type Positions,
} from './matchHeader';
import type { Layout } from './types';

const DELIMITERS = [',', ';', '\t', '|'];
const SEARCHED_CHARACTERS = 2_000_000;
const TITLE_LINES = 30;
const MAX_CANDIDATES = 100;
const MAX_HEADER_LENGTH = 50_000;
const LINE = /([^\r\n]*)(?:\r{0,2}\n|\r|$)/g;

interface Line {
  text: string;
  offset: number;
  number: number;
  /** The next line that has any content. */
  following: string;
}

export interface Header<Format> extends Pick<Line, 'offset' | 'number'> {
  format: Format;
  delimiter: string;
  names: string[];
  positions: Positions;
}

/** The lines that could be a header: those near the top, and further down those without figures. */
function* listCandidates(file: string): Generator<Line> {
  let [number, count] = [0, 0];
  let waiting: Line | null = null;
  for (const { 1: text, index: offset } of file.slice(0, SEARCHED_CHARACTERS).matchAll(LINE)) {
    number += 1;
    if (/[^\s,;|"]/.test(text)) {
      if (waiting) {
        yield { ...waiting, following: text };
      }
      const isCandidate = text.length <= MAX_HEADER_LENGTH && (count < TITLE_LINES || !/\d/.test(text));
      waiting = isCandidate && ++count <= MAX_CANDIDATES ? { text, offset, number, following: '' } : null;
    }
  }
  if (waiting) {
    yield waiting;
  }
}

/** Papa Parse sees an opening quote only right after the delimiter. */
export const closeUpQuotes = (text: string, delimiter: string): string =>
  text.replaceAll(`${delimiter} "`, `${delimiter}"`);

const splitLine = (text: string, delimiter: string): string[] =>
  Papa.parse<string[]>(text, { delimiter, newline: '\n' }).data[0] ?? [];

// It has a date, a bedtime and a wake time, so it would otherwise pass for a spreadsheet of nights.
const isGarminSleep = (index: HeaderIndex): boolean =>
  hasAnyName(index, ['Avg Bedtime', 'Sleep Score 1 Day', 'Sleep Score 7 Days', 'Sleep Score 4 Weeks']) ||
  (hasAnyName(index, ['Body Battery']) && hasAnyName(index, ['Pulse Ox', 'HRV Status']));

/** The first line that is a format's header, under any delimiter. Throws an `ImportRefusal` when there is none. */
export function findHeader<Format extends Layout>(file: string, formats: readonly Format[]): Header<Format> {
  let nearMiss: ImportRefusal | undefined;
  for (const { text, following, offset, number } of listCandidates(file)) {
    for (const delimiter of DELIMITERS.filter((mark) => text.includes(mark))) {
      const names = splitLine(text, delimiter);
      const index = indexHeader(names);
      const place = { offset, number, delimiter, names };
      if (isGarminSleep(index)) {
        throw new ImportRefusal('garminSleep');
      }
      for (const format of formats.filter(({ signs }) => hasAnyName(index, signs))) {
        const column = findMissingColumn(index, format);
        if (column === undefined) {
          return { ...place, format, positions: locateColumns(index, format) };
        }
        const signCount = format.signs.filter((sign) => hasAnyName(index, [sign])).length;
        if (locateColumns(index, format).length + (format.isOwn ? 0 : signCount) > 1) {
          nearMiss ??= new ImportRefusal(format.isOwn ? 'ownColumn' : 'appColumn', { source: format.source, column });
        }
      }
      const isData = names.some((name) => /^\s*\d/.test(name));
      const firstRow = isData ? [] : splitLine(closeUpQuotes(following, delimiter), delimiter);
      for (const format of formats) {
        const english = format.translate?.(names, firstRow);
        if (english) {
          return { ...place, format, positions: locateColumns(indexHeader(english), format) };
        }
      }
    }
  }
  const sources = [...new Set(formats.flatMap(({ isOwn, source }) => (isOwn ? [] : source)))].join(', ');
  throw new ImportRefusal(nearMiss?.reason ?? 'unknown', { ...nearMiss?.details, sources });
}
