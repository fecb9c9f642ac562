import { randomLcg } from 'd3-random';
import { v4 as createUuid } from 'uuid';
import type { RandomService } from '../../src/services/services';

/** The same seed gives the same journal. */
export interface SeededRandom extends RandomService {
  /** Returns a number from 0 up to 1. */
  getFraction(): number;
  getInteger(limit: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  createId(): string;
}

export function createSeededRandom(seed: number): SeededRandom {
  const getFraction = randomLcg(seed);
  const getInteger = (limit: number): number => Math.floor(getFraction() * limit);
  const getBytes = (byteCount: number): Uint8Array =>
    Uint8Array.from({ length: byteCount }, () => getInteger(256));
  return {
    getBytes,
    getFraction,
    getInteger,
    pickItem(items) {
      const item = items[getInteger(items.length)];
      if (item === undefined) {
        throw new Error('items.length is 0, expected at least 1');
      }
      return item;
    },
    createId: () => createUuid({ random: getBytes(16) }),
  };
}
