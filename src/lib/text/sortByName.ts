import { compareText } from './compareText';
import { foldLetters } from './foldText';

const LEADING_LETTER_PATTERN = /^[a-z]/;

function getSortKey(name: string): string {
  const foldedName = foldLetters(name);
  // A tilde sorts after every letter from a to z.
  return LEADING_LETTER_PATTERN.test(foldedName) ? foldedName : `~${foldedName}`;
}

/**
 * Sorts by folded name, so `ΑMT`, spelled with a Greek capital, is listed under A. Names such as
 * `2C-B` follow Z.
 */
export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, key: getSortKey(item.name) }))
    .sort((first, second) => compareText(first.key, second.key))
    .map(({ item }) => item);
}

/** Returns the title of the name's section in a sorted list: `A` to `Z`, or `#`. */
export function getIndexLetter(name: string): string {
  return LEADING_LETTER_PATTERN.exec(foldLetters(name))?.[0].toUpperCase() ?? '#';
}
