import { toKm } from '../../utils/distance';
import { findBuiltin } from '../activities/findBuiltin';
import type { RowReader } from '../cells/RowReader';

const METRES_PER_YARD = 0.9144;
const SHORTEST_IN_METRES = 20;

/** Per hour. Nobody covers more kilometres or miles than this, so a faster figure counts something shorter. */
const TOP_SPEEDS = { swim: 15, row: 40, other: 300 };

export const metresToKm = (metres: number): number => Math.round(metres * 10) / 10_000;

/** In km, for apps that write kilometres or miles, but swims in metres or yards, and track and rowing in metres. */
export function readUnstatedDistance(row: RowReader, minutes: number): number | null {
  // They write two decimals, so "1,400" and "1.400" both have a thousands mark.
  const figure = row.readings('distance').at(-1);
  if (!figure) {
    return null;
  }
  const type = findBuiltin(row.text('type')) ?? '';
  const speed = (figure / Math.max(minutes, 1)) * 60;
  if (type.endsWith('swimming') && (Number.isInteger(figure) || speed > TOP_SPEEDS.swim)) {
    return metresToKm(row.reading.distanceUnit() === 'mi' ? figure * METRES_PER_YARD : figure);
  }
  const isInMetres = figure >= SHORTEST_IN_METRES && speed > TOP_SPEEDS[type.endsWith('rowing') ? 'row' : 'other'];
  return isInMetres ? metresToKm(figure) : toKm(figure, row.reading.distanceUnit());
}
