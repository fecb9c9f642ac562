export function partition<Item>(
  items: readonly Item[],
  isMatch: (item: Item) => boolean,
): [matchingItems: Item[], otherItems: Item[]] {
  const matchingItems: Item[] = [];
  const otherItems: Item[] = [];
  items.forEach((item) => (isMatch(item) ? matchingItems : otherItems).push(item));
  return [matchingItems, otherItems];
}
