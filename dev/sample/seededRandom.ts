import { randomLcg } from 'd3-random';
import { v4 as createUuid } from 'uuid';

/** The same seed gives the same journal. */
export interface SeededRandom {
  /** Returns a number from 0 up to 1. */
  getFraction(): number;
  getInteger(limit: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  createId(): string;
}

export function createSeededRandom(seed: number): SeededRandom {
  const getFraction = randomLcg(seed);
  const getInteger = (limit: number): number => Math.floor(getFraction() * limit);
  return {
    getFraction,
    getInteger,
    pickItem(items) {
      const item = items[getInteger(items.length)];
      if (item === undefined) {
        throw new Error('items.length is 0, expected at least 1');
      }
      return item;
    },
    createId: () => createUuid({ random: Uint8Array.from({ length: 16 }, () => getInteger(256)) }),
  };
}
