import type { DatedExperience } from '../../../domain/journal/datedRecords';
import type { Experience } from '../../../domain/schemas/experience';
import type { SubstanceKey } from '../../../domain/schemas/substanceRef';
import type { SubstanceCatalog } from '../../../domain/substances/catalog';
import { searchSubstances } from '../../../domain/substances/search';
import { getSubstanceKey } from '../../../domain/substances/substance';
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

/** A row does not show aliases, so a match in the middle of one would look like a wrong result. */
function findSubstanceKeys(catalog: SubstanceCatalog, term: string): Set<SubstanceKey> {
  const foldedTerm = foldText(term);
  if (foldedTerm === '') {
    return new Set();
  }
  const matches = searchSubstances(catalog, term).matches.filter(
    ({ matchedTerm }) => matchedTerm === null || foldText(matchedTerm).startsWith(foldedTerm),
  );
  return new Set(matches.map(({ substance }) => getSubstanceKey(substance)));
}

function createMatcher(
  catalog: SubstanceCatalog,
  term: string,
): (experience: DatedExperience) => boolean {
  const foldedTerm = foldLetters(term);
  const substanceKeys = findSubstanceKeys(catalog, term);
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
