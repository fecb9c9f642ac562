import { splitIntoBatches, yieldToEventLoop, type ProgressListener } from '../progress';

const BATCH_SIZE = 250;

/** Works like `flatMap`, and reports progress and yields after each batch. */
export async function flatMapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result[],
  onProgress: ProgressListener,
): Promise<Result[]> {
  const resultBatches: Result[][] = [];
  let completedCount = 0;
  for (const batch of splitIntoBatches(items, BATCH_SIZE)) {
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
