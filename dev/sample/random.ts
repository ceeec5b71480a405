import { createHash } from 'node:crypto';

import { getItem } from './lookup';

export type Random = ReturnType<typeof createRandom>;

/** Creates a deterministic generator: the same `seed` gives the same sequence. */
export function createRandom(seed: string) {
  let drawCount = 0;

  function drawNumber(min = 0, max = 1): number {
    const digest = createHash('sha1').update(`${seed}:${drawCount++}`).digest();
    return min + (digest.readUInt32BE() / 2 ** 32) * (max - min);
  }

  function drawBoolean(probability: number): boolean {
    return drawNumber() < probability;
  }

  function pickOne<Item>(items: readonly Item[]): Item {
    return getItem(items, Math.floor(drawNumber(0, items.length)));
  }

  function shuffle<Item>(items: readonly Item[]): Item[] {
    return items
      .map(item => ({ item, sortKey: drawNumber() }))
      .sort((left, right) => left.sortKey - right.sortKey)
      .map(({ item }) => item);
  }

  return { drawNumber, drawBoolean, pickOne, shuffle };
}
