import type { DatedExperience } from '../../../domain/journal/datedRecords';
import type { Experience } from '../../../domain/schemas/experience';
import type { SubstanceCatalog } from '../../../domain/substances/catalog';
import { findMatchingKeys } from '../../../domain/substances/search';
import { memoize } from '../../../lib/memoize';
import { foldLetters, foldText } from '../../../lib/text/foldText';
import { cacheSearchTexts, searchItems } from '../../../lib/text/searchItems';

function createSearchText({ title, notes, ingestions, timedNotes }: Experience): string {
  const texts = [title, notes];
  ingestions.forEach(({ substanceName, note }) => texts.push(substanceName, note));
  timedNotes.forEach(({ text }) => texts.push(text));
  return foldLetters(texts.join(' '));
}

const getSearchText = memoize(createSearchText, new WeakMap());

export function prepareSearch(experiences: readonly DatedExperience[]): Promise<void> {
  return cacheSearchTexts(experiences, ({ record }) => getSearchText(record));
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
  return searchItems(experiences, query, (term) => createMatcher(catalog, term));
}
