import Papa from 'papaparse';
import { rowProblem } from '../faults';
import { closeUpQuotes, type Header } from './findHeader';
import { findMissingColumn, indexHeader, locateColumns, type Positions } from './matchHeader';
import type { ByColumn, CsvRow, CsvTable, Layout } from './types';

const OTHER_LINE_END = /\r{1,2}\n|\r/g;
const QUOTED_CELL_OR_LINE_END = /(?<=^|[,;\t|\r\n])"[^"]*(?:""[^"]*)*"|\r{1,2}\n|\r/g;

/** The text from the header on, with one kind of line end, since Papa Parse takes no more. */
function tidy(file: string, { format, offset, delimiter, names }: Header<Layout>): string {
  const isSpacedOut = names.slice(1).every((name) => name.startsWith(' '));
  const text = isSpacedOut ? closeUpQuotes(file.slice(offset), delimiter) : file.slice(offset);
  if (!text.includes('\r')) {
    return text;
  }
  return format.isOwn
    ? text.replace(QUOTED_CELL_OR_LINE_END, (found) => (found.startsWith('"') ? found : '\n'))
    : text.replace(OTHER_LINE_END, '\n');
}

const isFilled = (cell: string): boolean => cell.trim() !== '';

const isTitle = (cells: readonly string[]): boolean =>
  cells.filter(isFilled).length <= 2 && !cells.some((cell) => /\d[-./:]\d/.test(cell));

function pickCells(cells: readonly string[], positions: Positions): ByColumn<string> {
  const picked: ByColumn<string> = {};
  for (const [column, position] of positions) {
    picked[column] = cells[position] ?? '';
  }
  return picked;
}

/** Keeps only the format's columns, so a wide file costs little memory. */
export function readTable(file: string, header: Header<Layout>): CsvTable {
  const { format, delimiter } = header;
  const text = tidy(file, header);
  const rows: CsvRow[] = [];
  let { names, positions } = header;
  let number = header.number - 1;
  let [followsGap, isInTable] = [false, true];

  // Some apps repeat the header, and so do exports that were pasted one below another.
  function takeAsHeader(cells: string[]): boolean {
    if (!positions.every(([, position]) => cells[position] === names[position])) {
      const index = /\d/.test(cells[positions[0][1]] ?? '') ? null : indexHeader(cells);
      if (!index || findMissingColumn(index, format) !== undefined) {
        return false;
      }
      positions = locateColumns(index, format);
    }
    names = cells;
    return true;
  }

  function findDamage({ data: cells, errors, meta }: Papa.ParseStepResult<string[]>): string | undefined {
    // A stray quote within one cell does no harm.
    if (errors.length > 0 && (cells.length !== names.length || cells.some((cell) => cell.includes('\n')))) {
      return rowProblem('unpairedQuote');
    }
    if (cells.length > names.length && cells.slice(names.length).some(isFilled)) {
      return rowProblem('extraCells');
    }
    const endsEarly = cells.length < names.length && meta.cursor >= text.length && !text.endsWith('\n');
    return endsEarly && !format.isOwn && positions.some(([, position]) => position >= cells.length - 1)
      ? rowProblem('cutOff')
      : undefined;
  }

  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step(result) {
      const cells = result.data;
      const isGap = !cells.some(isFilled);
      number += 1;
      if (!isGap && number > header.number) {
        if (takeAsHeader(cells)) {
          isInTable = true;
        } else if (format.hasSections && followsGap && isTitle(cells)) {
          isInTable = false;
        } else if (isInTable) {
          rows.push({ number, cells: pickCells(cells, positions), problem: findDamage(result) });
        }
      }
      followsGap = isGap;
    },
  });
  return { delimiter, headers: pickCells(header.names, header.positions), rows };
}
