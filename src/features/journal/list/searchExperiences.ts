import type { DatedExperience } from '../../../domain/journal/datedRecords';
import type { Experience } from '../../../domain/schemas/experience';
import type { SubstanceCatalog } from '../../../domain/substances/catalog';
import { findMatchingKeys } from '../../../domain/substances/search';
import { splitIntoBatches } from '../../../lib/arrays/splitIntoBatches';
import { memoize } from '../../../lib/memoize';
import { yieldToEventLoop } from '../../../lib/progress';
import { foldLetters, foldText } from '../../../lib/text/foldText';

const EXPERIENCES_PER_YIELD = 500;

function createSearchText({ title, notes, ingestions, timedNotes }: Experience): string {
  const texts = [title, notes];
  ingestions.forEach(({ substanceName, note }) => texts.push(substanceName, note));
  timedNotes.forEach(({ text }) => texts.push(text));
  return foldLetters(texts.join(' '));
}

const getSearchText = memoize(createSearchText, new WeakMap());

/** Folds the text of `experiences` in batches, so that the first keystroke does not have to. */
export async function prepareSearch(experiences: readonly DatedExperience[]): Promise<void> {
  for (const batch of splitIntoBatches(experiences, EXPERIENCES_PER_YIELD)) {
    await yieldToEventLoop();
    batch.forEach(({ record }) => getSearchText(record));
  }
}

function createMatcher(
  catalog: SubstanceCatalog,
  term: string,
): (experience: DatedExperience) => boolean {
  const foldedTerm = foldLetters(term);
  const substanceKeys = foldText(term) === '' ? new Set() : findMatchingKeys(catalog, term);
  return ({ record, ingestions }) =>
    getSearchText(record).includes(foldedTerm) ||
    (substanceKeys.size > 0 &&
      ingestions.some(({ substanceKey }) => substanceKeys.has(substanceKey)));
}

/**
 * Searches titles, notes, substance names and aliases. An experience matches the query as a whole,
 * or each of its words.
 */
export function searchExperiences(
  experiences: readonly DatedExperience[],
  catalog: SubstanceCatalog,
  query: string,
): DatedExperience[] {
  const matchesQuery = createMatcher(catalog, query.trim());
  const words = query.trim().split(/\s+/);
  if (words.length === 1) {
    return experiences.filter(matchesQuery);
  }
  const wordMatchers = words.map((word) => createMatcher(catalog, word));
  return experiences.filter(
    (experience) =>
      wordMatchers.every((matchesWord) => matchesWord(experience)) || matchesQuery(experience),
  );
}
