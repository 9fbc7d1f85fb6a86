import { hash, randomInt } from 'node:crypto';

/** Set SEED to repeat a run. Tests put it in their names, so that a failure shows it. */
export const SEED = Number(process.env.SEED ?? randomInt(2 ** 31));

export function seededDice(seed = SEED) {
  let throws = 0;
  const below = (limit: number) => hash('sha256', `${seed} ${throws++}`, 'buffer').readUIntBE(0, 6) % limit;
  return {
    below,
    percent: (share: number) => below(100) < share,
    pick: <Item>(items: readonly Item[]) => items[below(items.length)] as Item,
  };
}

export type Dice = ReturnType<typeof seededDice>;
