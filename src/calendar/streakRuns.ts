interface Run<Item> {
  /** The place of its first item. */
  start: number;
  items: Item[];
  isStreak: boolean;
}

/** Cuts a row of days wherever a bad streak starts or ends, so that each streak can get one outline. */
export function splitAtStreaks<Item>(items: readonly Item[], isInStreak: (item: Item) => boolean): Run<Item>[] {
  const runs: Run<Item>[] = [];
  items.forEach((item, start) => {
    const isStreak = isInStreak(item);
    const last = runs.at(-1);
    if (last?.isStreak === isStreak) {
      last.items.push(item);
    } else {
      runs.push({ start, items: [item], isStreak });
    }
  });
  return runs;
}
