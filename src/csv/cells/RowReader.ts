import { millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import { type DateTime, type Day, dayAt, dayOf, timeFromMinutes, timeOf, type TimeOfDay } from '../../dates';
import { problem } from '../../validation/problems';
import { rowProblem } from '../faults';
import type { Column } from '../table/types';
import { type DateMeanings, lacksYear, readDate } from './readDate';
import { RowValues } from './RowValues';
import { isRoundedNumber, readOffset, splitPlainStamp, splitStamp, type Stamp } from './splitStamp';
import { isKnownZone, readInZone, showInZone, type Zone } from './wallClock';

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

const startOf = (moment: DateTime): Start => ({ date: dayOf(moment), startTime: timeOf(moment) });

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
    return date === '' ? timeFromMinutes(minutes % minutesInDay) : null;
  }

  private stamp(column: Column): Stamp {
    const plain = splitPlainStamp(this.raw(column));
    if (plain) {
      return plain;
    }
    const text = this.requiredValue(column);
    return isRoundedNumber(text) ? this.fail(column, rowProblem('roundedTime')) : splitStamp(text);
  }

  private midnight(column: Column, { date }: Stamp): number {
    const reading = readDate(date);
    const midnight = typeof reading === 'object' ? this.chooseMeaning(reading) : reading;
    return midnight ?? this.fail(column, lacksYear(date) ? rowProblem('noYear') : problem('notADate'));
  }

  private chooseMeaning(meanings: DateMeanings): number | undefined {
    const real = Object.values(meanings).filter((midnight) => midnight !== undefined);
    return real.length > 1 ? meanings[this.reading.dateOrder()] : real[0];
  }

  private zone({ zoneColumn }: Place, instant: number): Zone | undefined {
    const name = zoneColumn && this.value(zoneColumn);
    if (!zoneColumn || !name) {
      return undefined;
    }
    return readOffset(name) ?? (isKnownZone(name, instant) ? name : this.fail(zoneColumn, rowProblem('unknownZone')));
  }

  private locate(column: Column, stamp: Stamp, place: Place): DateTime {
    const midnight = this.midnight(column, stamp);
    const wallClock = midnight + (stamp.minutes ?? this.fail(column, rowProblem('noTime'))) * millisecondsInMinute;
    const stated = this.zone(place, wallClock) ?? (stamp.offset === 'utc' ? undefined : stamp.offset);
    const zone = stated === undefined || (place.isUtc && stated === 0) ? this.reading.zone : stated;
    if (stamp.offset === undefined && !place.isUtc) {
      return readInZone(wallClock, zone);
    }
    const instant = wallClock - (typeof stamp.offset === 'number' ? stamp.offset : 0) * millisecondsInMinute;
    return showInZone(instant, zone);
  }
}
