import { createHash } from 'node:crypto';

export interface Random {
  getNumber: (min: number, max: number) => number;
  getBoolean: (probability?: number) => boolean;
  pickItem: <Item>(items: readonly Item[]) => Item;
}

/** The same `seed` gives the same sequence. */
export function createRandom(seed: string): Random {
  let callCount = 0;

  function getNumber(min: number, max: number): number {
    callCount += 1;
    const digest = createHash('sha256').update(`${seed}/${callCount}`).digest();
    return min + (digest.readUInt32BE() / 2 ** 32) * (max - min);
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[Math.floor(getNumber(0, items.length))];
    if (item === undefined) throw new Error('items is empty');
    return item;
  }

  return { getNumber, pickItem, getBoolean: (probability = 0.5) => getNumber(0, 1) < probability };
}
