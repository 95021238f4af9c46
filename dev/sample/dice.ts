import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

/** Seeded chance, so that a sample is the same every time. */
export interface Dice {
  /** A whole number; both ends are included. */
  between(least: number, most: number): number;
  chance(share: number): boolean;
  /** Near the middle more often than at the edges. */
  around(middle: number, spread: number): number;
  pick<Item>(items: readonly Item[]): Item;
}

export function createDice(seed: number): Dice {
  const generator = xoroshiro128plus(seed);
  const between: Dice['between'] = (least, most) => unsafeUniformIntDistribution(least, most, generator);
  const fraction = (): number => between(0, 99_999) / 100_000;
  return {
    between,
    chance: (share) => fraction() < share,
    around: (middle, spread) => middle + (fraction() + fraction() - 1) * spread,
    pick: (items) => items[between(0, items.length - 1)],
  };
}

export const roundTo = (step: number, value: number): number => Number((Math.round(value / step) * step).toFixed(2));
