import { millisecondsInMinute } from 'date-fns/constants';
import {
  type DateTime,
  dateTimeAtOffset,
  type Day,
  dayOf,
  instantInZone,
  offsetAt,
  timeOf,
  type TimeOfDay,
} from '../../dates';
import { problem } from '../../validation/problems';
import { rowProblem } from '../faults';
import type { Column } from '../table/types';
import { dayAt, lacksYear, readDate } from './readDate';
import { RowValues } from './RowValues';
import { isRoundedNumber, readOffset, splitStamp, type Stamp } from './splitStamp';

interface Place {
  /** The column with the row's zone name or offset. */
  zoneColumn?: Column;
  /** The app writes its times in UTC, whether or not it says so. */
  isUtc?: boolean;
}

export interface Start {
  date: Day;
  startTime: TimeOfDay | null;
}

export const startOf = (moment: DateTime): Start => ({ date: dayOf(moment), startTime: timeOf(moment) });

/** What a format reads a row with: its values, and its dates and times. */
export class RowReader extends RowValues {
  /** Keeps the file's zone or offset. A UTC time moves to the phone's zone, and any other is read in it. */
  dateTime(column: Column, place: Place = {}): DateTime {
    return this.locate(column, this.stamp(column), place);
  }

  /** A workout's date, with its time where the cell has one. */
  start(column: Column, place: Place = {}): Start {
    const stamp = this.stamp(column);
    if (stamp.minutes === undefined) {
      return { date: dayAt(this.midnight(column, stamp)), startTime: null };
    }
    const isAsWritten = stamp.offset === undefined && !place.isUtc;
    return startOf(this.locate(column, isAsWritten ? { ...stamp, offset: 0 } : stamp, place));
  }

  /** Null when the cell has a date too. */
  timeAlone(column: Column): TimeOfDay | null {
    const { date, minutes } = this.stamp(column);
    if (minutes === undefined) {
      this.fail(column, problem('notATime'));
    }
    return date === '' ? timeOf(dateTimeAtOffset(minutes * millisecondsInMinute, 0)) : null;
  }

  inPhoneZone(day: Day, time: TimeOfDay): DateTime {
    const instant = instantInZone(day, time, this.reading.zone);
    return dateTimeAtOffset(instant, offsetAt(instant, this.reading.zone));
  }

  private stamp(column: Column): Stamp {
    const text = this.requiredValue(column);
    return isRoundedNumber(text) ? this.fail(column, rowProblem('roundedTime')) : splitStamp(text);
  }

  private midnight(column: Column, { date }: Stamp): number {
    const reading = readDate(date);
    const meanings =
      typeof reading === 'object' ? Object.values(reading).filter((one) => one !== undefined) : [reading];
    const midnight =
      typeof reading === 'object' && meanings.length > 1 ? reading[this.reading.dateOrder()] : meanings[0];
    return midnight ?? this.fail(column, lacksYear(date) ? rowProblem('noYear') : problem('notADate'));
  }

  /** An offset in minutes, or a zone's name. */
  private zone({ zoneColumn }: Place, instant: number): number | string | undefined {
    const name = zoneColumn && this.value(zoneColumn);
    if (!zoneColumn || !name) {
      return undefined;
    }
    return (
      readOffset(name) ??
      (Number.isNaN(offsetAt(instant, name)) ? this.fail(zoneColumn, rowProblem('unknownZone')) : name)
    );
  }

  private locate(column: Column, stamp: Stamp, place: Place): DateTime {
    const midnight = this.midnight(column, stamp);
    const wallClock = midnight + (stamp.minutes ?? this.fail(column, rowProblem('noTime'))) * millisecondsInMinute;
    const stated = this.zone(place, wallClock) ?? (stamp.offset === 'utc' ? undefined : stamp.offset);
    const zone = stated === undefined || (place.isUtc && stated === 0) ? this.reading.zone : stated;
    const writtenIn = stamp.offset === 'utc' ? 0 : (stamp.offset ?? (place.isUtc ? 0 : zone));
    const instant = instantOf(wallClock, writtenIn);
    return dateTimeAtOffset(instant, typeof zone === 'number' ? zone : offsetAt(instant, zone));
  }
}

function instantOf(wallClock: number, zone: number | string): number {
  if (typeof zone === 'number') {
    return wallClock - zone * millisecondsInMinute;
  }
  const written = dateTimeAtOffset(wallClock, 0);
  return instantInZone(dayOf(written), timeOf(written), zone);
}
