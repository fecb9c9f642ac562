import { foldLetters } from './foldText';

/** Sorts by folded name, so `ΑMT`, spelled with a Greek capital, is listed under A. */
export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, key: foldLetters(item.name) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}

/** Returns the title of the name's section in a sorted list: `A` to `Z`, or `#`. */
export function getIndexLetter(name: string): string {
  const letter = foldLetters(name).charAt(0).toUpperCase();
  return /[A-Z]/.test(letter) ? letter : '#';
}
