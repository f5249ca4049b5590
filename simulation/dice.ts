import { createHash } from 'node:crypto';

export type Dice = ReturnType<typeof createDice>;

/** Chance that comes out the same for the same seed. */
export function createDice(seed: number) {
  let throws = 0;
  const fraction = () => createHash('sha256').update(`${seed} ${throws++}`).digest().readUInt32BE() / 2 ** 32;
  const between = (least: number, most: number) => least + Math.floor(fraction() * (most - least + 1));
  return {
    between,
    chance: (probability: number) => fraction() < probability,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)]!,
  };
}
