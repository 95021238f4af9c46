import { readNumber } from '../../utils/readNumber';
import { problem } from '../../validation/problems';
import { RowError, rowProblem } from '../faults';
import { plainForm } from '../nameKey';
import type { Column, CsvRow } from '../table/types';
import type { Reading } from './createReading';
import { readClock, readWordedDuration } from './readDuration';

const NO_VALUE = /^(-{1,2}|[–—]|n\/?a|nan|none|null)$/i;
const YES = /^(true|yes|y|1|x|да|истина|s[ií]|sì|sim|oui|ja|wahr|vrai|vero|verdadero|verdadeiro)$/i;

/** Reads a row's texts and numbers. A cell that cannot be read throws a `RowError` that names it. */
export class RowValues {
  constructor(
    private readonly row: CsvRow,
    readonly reading: Reading,
  ) {}

  fail(column: Column, message: string): never {
    const header = this.reading.table.headers[column]?.trim() ?? column;
    throw new RowError({ problem: message, cell: { header, text: this.text(column) } });
  }

  raw(column: Column): string {
    return this.row.cells[column] ?? '';
  }

  text(column: Column): string {
    return this.raw(column).trim().normalize();
  }

  /** Null for an empty cell, and for the marks that apps write in place of a value. */
  value(column: Column): string | null {
    const text = this.raw(column).trim();
    return text === '' || NO_VALUE.test(text) ? null : plainForm(text);
  }

  requiredValue(column: Column): string {
    return this.value(column) ?? this.fail(column, problem('required'));
  }

  isYes(column: Column): boolean {
    return YES.test(this.text(column));
  }

  /** Every number that the cell can mean, the fraction first; none for an empty cell. */
  readings(column: Column): number[] {
    const text = this.value(column);
    const readings = text === null ? [] : readNumber(text);
    return text !== null && readings.length === 0 ? this.fail(column, problem('notANumber')) : readings;
  }

  /** "2,500" follows the other numbers of its column or, failing that, the mark that goes with the delimiter. */
  number(column: Column): number | null {
    const readings = this.readings(column);
    if (readings.length < 2) {
      return readings[0] ?? null;
    }
    const mark = this.reading.decimalMark(column);
    if (this.requiredValue(column).includes(mark ?? (this.reading.table.delimiter === ';' ? ',' : '.'))) {
      return readings[0];
    }
    return mark ? readings[1] : this.fail(column, problem('ambiguousNumber', ...readings));
  }

  rating(): number | null {
    return Math.round(this.number('rating') ?? 0) || null;
  }

  /** A duration, to the nearest minute. A bare number is in `unit`, and is refused without one. */
  minutes(column: Column, unit?: 'seconds' | 'minutes'): number {
    const text = this.requiredValue(column);
    // No app writes thousandths of a second, so "1.800" has a thousands mark.
    const count = readNumber(text).at(-1);
    if (count !== undefined && unit) {
      return Math.round(unit === 'seconds' ? count / 60 : (this.number(column) ?? 0));
    }
    const [seconds, otherReading] = readClock(text, () => this.reading.clockHabit(column)) ?? [
      readWordedDuration(text),
    ];
    if (seconds === null || otherReading !== undefined) {
      this.fail(column, rowProblem(seconds === null ? 'notADuration' : 'ambiguousDuration'));
    }
    return Math.round(seconds / 60);
  }
}
