import { splitIntoBatches } from './arrays/splitIntoBatches';

const ITEMS_PER_YIELD = 250;

/** Receives the completed share of a long operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Lets the UI render and handle input between two batches of synchronous work. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Works like `flatMap`, and reports progress and yields after each batch. */
export async function flatMapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result[],
  onProgress: ProgressListener,
): Promise<Result[]> {
  const resultBatches: Result[][] = [];
  let completedCount = 0;
  for (const batch of splitIntoBatches(items, ITEMS_PER_YIELD)) {
    resultBatches.push(batch.flatMap((item, index) => mapItem(item, completedCount + index)));
    completedCount += batch.length;
    onProgress(completedCount / items.length);
    await yieldToEventLoop();
  }
  return resultBatches.flat();
}

/** Returns a listener for each of two consecutive steps, weighted by their item counts. */
export function splitProgress(
  onProgress: ProgressListener,
  firstCount: number,
  secondCount: number,
): [onFirstProgress: ProgressListener, onSecondProgress: ProgressListener] {
  const totalCount = firstCount + secondCount;
  return [
    (fraction) => onProgress((fraction * firstCount) / totalCount),
    (fraction) => onProgress((firstCount + fraction * secondCount) / totalCount),
  ];
}
