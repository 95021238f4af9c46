export interface Extent {
  lowest: number;
  highest: number;
}

/** For at least one item. Spreading a long list into `Math.min` would overflow the stack. */
export const extentOf = (items: readonly { value: number }[]): Extent => ({
  lowest: items.reduce((lowest, { value }) => Math.min(lowest, value), Infinity),
  highest: items.reduce((highest, { value }) => Math.max(highest, value), -Infinity),
});
