import type { MoodEntry } from '../../domain/schemas/moodEntry';
import { memoize } from '../../lib/memoize';
import {
  cacheSearchTexts,
  foldSearchText,
  searchItems,
  splitWords,
} from '../../lib/text/searchItems';

/** An excerpt starts this many words before the match. */
const LEADING_WORD_COUNT = 3;
/** A row shows at least this many words of a note. */
const VISIBLE_WORD_COUNT = 8;

const getSearchText = memoize(
  ({ tags, note }: MoodEntry) => foldSearchText([...tags, note].join(' ')),
  new WeakMap(),
);

export function prepareSearch(moodEntries: readonly MoodEntry[]): Promise<void> {
  return cacheSearchTexts(moodEntries, getSearchText);
}

/** Searches notes and tags. */
export function searchMoodEntries(moodEntries: readonly MoodEntry[], query: string): MoodEntry[] {
  return searchItems(moodEntries, query, (term) => {
    const foldedTerm = foldSearchText(term);
    return (entry) => getSearchText(entry).includes(foldedTerm);
  });
}

/** Omits the start of `note` if a row would otherwise end before the first match of `query`. */
export function getNoteExcerpt(note: string, query: string): string {
  const terms = splitWords(query).map(foldSearchText);
  const words = splitWords(note);
  const matchIndex = words.findIndex((word) => {
    const foldedWord = foldSearchText(word);
    return terms.some((term) => foldedWord.includes(term));
  });
  return matchIndex < VISIBLE_WORD_COUNT
    ? note
    : `…${words.slice(matchIndex - LEADING_WORD_COUNT).join(' ')}`;
}
