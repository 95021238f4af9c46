import { groupBy } from '../../utils/collections';

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point {
  width: number;
  height: number;
}

const at = (x: number, y: number): string => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** Of the points in each column one unit wide, the first, highest, lowest and last draw the same line as all would. */
function thinOut(points: readonly Point[]): Point[] {
  return [...groupBy(points, ({ x }) => Math.floor(x)).values()].flatMap((column) => {
    const top = column.reduce((best, point) => (point.y < best.y ? point : best));
    const bottom = column.reduce((best, point) => (point.y > best.y ? point : best));
    return column.filter(
      (point, index) => index === 0 || index === column.length - 1 || point === top || point === bottom,
    );
  });
}

/** For points in order from left to right. Its length depends on the width, not on how many there are. */
export const linePath = (points: readonly Point[]): string =>
  thinOut(points)
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${at(x, y)}`)
    .join('');

function boxPath({ x, y, width, height }: Box, maxRadius: number): string {
  const radius = Math.min(maxRadius, width / 2, height / 2);
  const [right, bottom] = [x + width, y + height];
  const corner = `A${at(radius, radius)} 0 0 1 `;
  return (
    `M${at(x, y + radius)}${corner}${at(x + radius, y)}` +
    `L${at(right - radius, y)}${corner}${at(right, y + radius)}` +
    `L${at(right, bottom - radius)}${corner}${at(right - radius, bottom)}` +
    `L${at(x + radius, bottom)}${corner}${at(x, bottom - radius)}Z`
  );
}

/** Any number of rounded boxes as one path. */
export const boxesPath = (boxes: readonly Box[], radius: number): string =>
  boxes.map((box) => boxPath(box, radius)).join('');

export const dotsPath = (points: readonly Point[], radius: number): string =>
  boxesPath(
    points.map(({ x, y }) => ({ x: x - radius, y: y - radius, width: radius * 2, height: radius * 2 })),
    radius,
  );

/** The point nearest in time. Height decides between points on one date. */
export function nearestIndex(points: readonly Point[], touch: Point): number {
  return points.reduce((best, { x, y }, index) => {
    const nearerBy = Math.abs(points[best].x - touch.x) - Math.abs(x - touch.x);
    return (nearerBy || Math.abs(points[best].y - touch.y) - Math.abs(y - touch.y)) > 0 ? index : best;
  }, 0);
}
