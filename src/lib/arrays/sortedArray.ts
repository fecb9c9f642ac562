type Comparator<Item> = (first: Item, second: Item) => number;

interface ArrayChange<Item> {
  /** Matched by identity. */
  removedItems: readonly Item[];
  insertedItems: readonly Item[];
}

/** A binary search. All items that match `isLeading` must precede the others. */
export function findPartitionIndex<Item>(
  items: readonly Item[],
  isLeading: (item: Item) => boolean,
): number {
  let startIndex = 0;
  let endIndex = items.length;
  while (startIndex < endIndex) {
    const middleIndex = Math.floor((startIndex + endIndex) / 2);
    const item = items[middleIndex];
    if (item !== undefined && isLeading(item)) {
      startIndex = middleIndex + 1;
    } else {
      endIndex = middleIndex;
    }
  }
  return startIndex;
}

/**
 * Returns a changed copy of `items`, or `items` itself if the change is empty. An inserted item
 * precedes the existing items that compare equal. Only the range that the change spans is sorted.
 */
export function updateSortedArray<Item>(
  items: readonly Item[],
  { removedItems, insertedItems }: ArrayChange<Item>,
  compareItems: Comparator<Item>,
): readonly Item[] {
  const changedItems = insertedItems.concat(removedItems);
  if (changedItems.length === 0) {
    return items;
  }
  if (items.length === 0) {
    return [...insertedItems].sort(compareItems);
  }
  const firstItem = changedItems.reduce((first, item) =>
    compareItems(item, first) < 0 ? item : first,
  );
  const lastItem = changedItems.reduce((last, item) =>
    compareItems(item, last) > 0 ? item : last,
  );
  const startIndex = findPartitionIndex(items, (item) => compareItems(item, firstItem) < 0);
  const endIndex = findPartitionIndex(items, (item) => compareItems(item, lastItem) <= 0);

  const removedSet = new Set(removedItems);
  const keptItems = items.slice(startIndex, endIndex).filter((item) => !removedSet.has(item));
  const rangeItems = insertedItems.concat(keptItems).sort(compareItems);
  return items.slice(0, startIndex).concat(rangeItems, items.slice(endIndex));
}

/** Interleaves two sorted arrays. The items of each keep their order. */
export function mergeSortedArrays<Item>(
  firstItems: readonly Item[],
  secondItems: readonly Item[],
  isFirstLeading: (firstItem: Item, secondItem: Item) => boolean,
): Item[] {
  const mergedItems: Item[] = [];
  let firstIndex = 0;
  for (const secondItem of secondItems) {
    let firstItem = firstItems[firstIndex];
    while (firstItem !== undefined && isFirstLeading(firstItem, secondItem)) {
      mergedItems.push(firstItem);
      firstIndex += 1;
      firstItem = firstItems[firstIndex];
    }
    mergedItems.push(secondItem);
  }
  return mergedItems.concat(firstItems.slice(firstIndex));
}
