import type { Day } from '../../../dates';

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface DropTarget extends Box {
  day: Day;
}

/** Where things are in the window while a chip is dragged. */
export interface DropLayout {
  origin: Box;
  targets: DropTarget[];
}

/** Shares a row's width equally among its days, and leaves out what is scrolled out of the viewport. */
export function targetsIn(row: Box, days: readonly (Day | null)[], viewport: Box): DropTarget[] {
  const y = Math.max(row.y, viewport.y);
  const height = Math.min(row.y + row.height, viewport.y + viewport.height) - y;
  const width = row.width / days.length;
  return days.flatMap((day, column) => (day && height > 0 ? { day, x: row.x + column * width, y, width, height } : []));
}

export function targetAt(targets: readonly DropTarget[], pointX: number, pointY: number): DropTarget | undefined {
  'worklet';
  return targets.find(
    ({ x, y, width, height }) => pointX >= x && pointX < x + width && pointY >= y && pointY < y + height,
  );
}
