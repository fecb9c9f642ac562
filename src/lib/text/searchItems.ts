import { splitIntoBatches } from '../arrays/splitIntoBatches';
import { yieldToEventLoop } from '../progress';
import { foldLetters } from './foldText';

const ITEMS_PER_YIELD = 500;

/** As `foldLetters`, with straight quotation marks. A keyboard types either kind. */
export function foldSearchText(text: string): string {
  return foldLetters(text).replace(/[‘’ʼ]/g, "'").replace(/[“”„]/g, '"');
}

/** Calls a memoized `getSearchText` in batches, so that the first keystroke does not have to. */
export async function cacheSearchTexts<Item>(
  items: readonly Item[],
  getSearchText: (item: Item) => unknown,
): Promise<void> {
  for (const batch of splitIntoBatches(items, ITEMS_PER_YIELD)) {
    await yieldToEventLoop();
    batch.forEach((item) => getSearchText(item));
  }
}

export function splitWords(text: string): string[] {
  return text.trim().split(/\s+/);
}

/** Returns the items that match `query` as a whole, or each of its words. */
export function searchItems<Item>(
  items: readonly Item[],
  query: string,
  createMatcher: (term: string) => (item: Item) => boolean,
): Item[] {
  const matchesQuery = createMatcher(query.trim());
  const words = splitWords(query);
  if (words.length === 1) {
    return items.filter(matchesQuery);
  }
  const wordMatchers = words.map(createMatcher);
  return items.filter(
    (item) => wordMatchers.every((matchesWord) => matchesWord(item)) || matchesQuery(item),
  );
}
