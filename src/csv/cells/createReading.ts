import { type Day, type Moment, todayAt } from '../../dates';
import { type DecimalMark, readNumber } from '../../utils/readNumber';
import type { DistanceUnit } from '../../utils/distance';
import type { ByColumn, Column, CsvTable } from '../table/types';
import { settleDateOrder } from './readDate';
import { type ClockHabit, settleClockHabit } from './readDuration';
import { splitStamp } from './splitStamp';
import type { Answers, DateOrder, Questions } from './types';

/** What a cell cannot tell alone. Each part is worked out from whole columns, when a cell first needs it. */
export interface Reading {
  table: CsvTable;
  zone: string;
  today: Day;
  /** Fills up as answers are used, so that the preview asks only what mattered. */
  questions: Questions;
  distanceUnit(): DistanceUnit;
  dateOrder(): DateOrder;
  decimalMark(column: Column): DecimalMark | null;
  clockHabit(column: Column): ClockHabit;
}

const DATE_COLUMNS: Column[] = ['date', 'start', 'end'];

/** What a number that can be read only one way shows: "7,5" a decimal comma, and "1.200.000" too. */
function markShownBy(text: string): DecimalMark | null {
  const mark = /([.,])\d+$/.exec(text)?.[1];
  if (mark === undefined || readNumber(text).length !== 1) {
    return null;
  }
  const isDecimal = text.indexOf(mark) === text.lastIndexOf(mark);
  return (mark === '.') === isDecimal ? '.' : ',';
}

function settleDecimalMark(texts: readonly string[]): DecimalMark | null {
  const marks = [...new Set(texts.map(markShownBy))].filter((mark) => mark !== null);
  return marks.length === 1 ? marks[0] : null;
}

export function createReading(table: CsvTable, moment: Moment, answers: Answers): Reading {
  const questions: Questions = {};
  const textsOf = (column: Column): string[] => table.rows.flatMap(({ cells }) => cells[column]?.trim() || []);
  let order: DateOrder | undefined;

  function perColumn<Habit>(settle: (texts: string[]) => Habit): (column: Column) => Habit {
    const habits: ByColumn<{ habit: Habit }> = {};
    return (column) => (habits[column] ??= { habit: settle(textsOf(column)) }).habit;
  }

  function chooseOrder(): DateOrder {
    const dates = new Set(DATE_COLUMNS.flatMap(textsOf).map((text) => splitStamp(text).date.replace(/[\s,]+$/, '')));
    const settled = settleDateOrder([...dates]);
    if (typeof settled === 'string') {
      return settled;
    }
    const { order: chosen } = settled.meanings.find((one) => one.order === answers.dateOrder) ?? settled.meanings[0];
    questions.dateOrder = { ...settled, chosen };
    return chosen;
  }

  return {
    table,
    zone: moment.zone,
    today: todayAt(moment),
    questions,
    distanceUnit() {
      questions.distanceUnit = true;
      return answers.distanceUnit;
    },
    dateOrder: () => (order ??= chooseOrder()),
    decimalMark: perColumn(settleDecimalMark),
    clockHabit: perColumn(settleClockHabit),
  };
}
