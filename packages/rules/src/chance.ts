/** Gives a whole number from 0 up to, but not including, `below`; each is equally likely. */
export type Chance = (below: number) => number;

/** Picks each item with a probability in proportion to its weight. */
export function pickWeighted<Item>(
  items: readonly Item[],
  weightOf: (item: Item) => number,
  chance: Chance,
): Item {
  let ticket = chance(items.reduce((total, item) => total + weightOf(item), 0));
  for (const item of items) {
    ticket -= weightOf(item);
    if (ticket < 0) return item;
  }
  throw new RangeError('There is nothing to pick from.');
}
