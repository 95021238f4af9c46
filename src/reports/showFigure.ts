import { timeFromMinutes } from '../dates';
import type { Format } from '../i18n/createFormat';
import { fromKm } from '../utils/distance';
import type { FigureName } from './types';

/** Gives up a decimal for each further whole digit: 5.25, 105.3, 1,204. */
const decimalsWithin = (digits: number, value: number): number =>
  value < 1 ? 2 : Math.max(0, Math.min(2, digits - Math.floor(value).toString().length));

/** With its unit. */
export function showFigure(name: FigureName, value: number, format: Format): string {
  switch (name) {
    case 'sessions':
      return format.number(value);
    case 'minutes':
      return format.hours(value);
    case 'distanceKm':
      return format.distance(value, decimalsWithin(4, fromKm(value, format.distanceUnit)));
    default:
      return format.duration(value);
  }
}

/** Short enough to sit above a bar: "12", "8.5", "7:18". */
export function showBriefFigure(name: FigureName, value: number, format: Format): string {
  const brief = (number: number): string => format.number(number, decimalsWithin(2, number));
  switch (name) {
    case 'sessions':
      return brief(value);
    case 'minutes':
      return brief(value / 60);
    case 'distanceKm':
      return brief(fromKm(value, format.distanceUnit));
    default:
      return timeFromMinutes(Math.round(value)).replace(/^0/, '');
  }
}
