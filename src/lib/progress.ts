import { splitIntoBatches } from './arrays/splitIntoBatches';

const BATCH_ITEM_COUNT = 250;
/** A timer can wait for the next frame, so yielding after every short batch would waste time. */
const YIELD_INTERVAL_MS = 30;

/** Receives the completed share of a long operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** Lets the UI render and handle input between two batches of synchronous work. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Returns a function for the end of each batch, which yields once `YIELD_INTERVAL_MS` has passed. */
export function createPeriodicYield(): () => Promise<void> {
  let lastYieldMs = performance.now();
  return async () => {
    if (performance.now() - lastYieldMs >= YIELD_INTERVAL_MS) {
      await yieldToEventLoop();
      lastYieldMs = performance.now();
    }
  };
}

/** Works like `flatMap`. It reports progress after each batch, and yields periodically. */
export async function flatMapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item, index: number) => Result[],
  onProgress: ProgressListener,
): Promise<Result[]> {
  const resultBatches: Result[][] = [];
  const yieldIfDue = createPeriodicYield();
  let completedCount = 0;
  for (const batch of splitIntoBatches(items, BATCH_ITEM_COUNT)) {
    resultBatches.push(batch.flatMap((item, index) => mapItem(item, completedCount + index)));
    completedCount += batch.length;
    onProgress(completedCount / items.length);
    await yieldIfDue();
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
