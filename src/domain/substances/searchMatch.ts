import leven from 'leven';
import { listTermWords, type SearchQuery, type SearchTerm, type TermIndex } from './searchText';

/** A single letter starts too many words. */
const MIN_WORD_QUERY_LENGTH = 2;

const CHARACTERS_PER_EDIT = 3;
const MAX_EDIT_COUNT = 3;

/** The distances of the suggestions that are not near spellings, which they follow. */
const SUBSTRING_DISTANCE = MAX_EDIT_COUNT + 1;
const SHARED_WORD_DISTANCE = MAX_EDIT_COUNT + 2;

export interface TermMatch {
  kind: 'exact' | 'prefix' | 'words';
  term: SearchTerm;
}

interface SimilarTerm {
  term: SearchTerm;
  distance: number;
}

/**
 * Whether each word of `query` starts a word of `term`, in any order. Only in a custom name can it
 * be inside a word, since `bromazolam` must not match Flubromazolam.
 */
function hasAllWords(term: SearchTerm, { words }: SearchQuery): boolean {
  return words.every(
    (word) =>
      term.foldedText.includes(word) &&
      (term.kind === 'customName' ||
        listTermWords(term).some((termWord) => termWord.startsWith(word))),
  );
}

/** Returns the best match among `terms`. The start of a class counts only as a match of words. */
export function findMatch({ terms, joinedText }: TermIndex, query: SearchQuery): TermMatch | null {
  if (!joinedText.includes(query.stem)) {
    return null;
  }
  const exactTerm = terms.find(({ foldedText }) => query.forms.includes(foldedText));
  if (exactTerm !== undefined) {
    return { kind: 'exact', term: exactTerm };
  }
  const prefixTerm = terms.find(
    ({ kind, foldedText }) => kind !== 'class' && foldedText.startsWith(query.foldedText),
  );
  if (prefixTerm !== undefined) {
    return { kind: 'prefix', term: prefixTerm };
  }
  if (query.foldedText.length < MIN_WORD_QUERY_LENGTH) {
    return null;
  }
  const wordsTerm = terms.find((term) => hasAllWords(term, query));
  return wordsTerm === undefined ? null : { kind: 'words', term: wordsTerm };
}

/** Returns the edit distance, or Infinity if it is above `maxEditCount`. */
function countEdits(first: string, second: string, maxEditCount: number): number {
  if (Math.abs(first.length - second.length) > maxEditCount) {
    return Infinity;
  }
  // `leven` returns `maxDistance` for any greater distance.
  const editCount = leven(first, second, { maxDistance: maxEditCount + 1 });
  return editCount > maxEditCount ? Infinity : editCount;
}

/** The query can be unfinished, so leaving out the end of `foldedTerm` counts as one edit. */
function getSpellingDistance(foldedQuery: string, foldedTerm: string): number {
  const { length } = foldedQuery;
  const maxEditCount = Math.min(Math.floor(length / CHARACTERS_PER_EDIT), MAX_EDIT_COUNT);
  const distance = countEdits(foldedQuery, foldedTerm, maxEditCount);
  if (!foldedTerm.startsWith(foldedQuery.slice(0, 2))) {
    return distance;
  }
  return Math.min(
    distance,
    countEdits(foldedQuery, foldedTerm.slice(0, length), maxEditCount - 1) + 1,
    countEdits(foldedQuery, foldedTerm.slice(0, length + 1), maxEditCount - 1) + 1,
  );
}

function getDistance({ kind, foldedText }: SearchTerm, query: SearchQuery): number {
  // A misspelling rarely changes both of the first two letters, and this skips most terms.
  const hasSimilarStart =
    foldedText[0] === query.foldedText[0] || foldedText[1] === query.foldedText[1];
  return Math.min(
    hasSimilarStart ? getSpellingDistance(query.foldedText, foldedText) : Infinity,
    kind === 'name' && foldedText.includes(query.foldedText) ? SUBSTRING_DISTANCE : Infinity,
    query.wordForms.includes(foldedText) ? SHARED_WORD_DISTANCE : Infinity,
  );
}

/**
 * Returns the term that is nearest to `query`: a near spelling, a name that contains it, or one of
 * its words, as in `Xanax 2 mg`.
 */
export function findSimilarTerm({ terms }: TermIndex, query: SearchQuery): SimilarTerm | null {
  let nearest: SimilarTerm | null = null;
  for (const term of terms) {
    const distance = getDistance(term, query);
    if (distance < (nearest?.distance ?? Infinity)) {
      nearest = { term, distance };
    }
  }
  return nearest;
}
