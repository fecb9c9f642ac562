import leven from 'leven';
import memoizeOne from 'memoize-one';
import { memoize } from '../../lib/memoize';
import { foldText } from '../../lib/text/foldText';
import type { ReferenceSubstance } from '../schemas/reference';
import { findReferenceSubstance, REFERENCE } from './reference';
import { isReferenceSubstance, type Substance } from './substance';

const CHARACTERS_PER_EDIT = 4;

/** A shorter spelling can be an ordinary word: `chat` for khat. */
const MIN_SPELLING_LENGTH = 6;

const STRENGTH_SUFFIX = /\s\(?[\d.,]+\s?(?:mg|mcg|[µμu]g)\)?$/i;

/** Returns the search terms that spell the name another way: `Alkohol`, but not `beer`. */
function listSpellings({ name, searchTerms }: ReferenceSubstance): string[] {
  const foldSpelling = (text: string): string => foldText(text).replaceAll('k', 'c');
  return searchTerms.filter(
    (term) =>
      term.length >= MIN_SPELLING_LENGTH &&
      Math.abs(term.length - name.length) <= 1 &&
      leven(foldSpelling(term), foldSpelling(name)) <= name.length / CHARACTERS_PER_EDIT,
  );
}

/** A name takes precedence over another entry's brand or spelling. */
const getEntriesByName = memoizeOne(
  () =>
    new Map([
      ...REFERENCE.substances.flatMap((entry) =>
        [...entry.brands, ...listSpellings(entry)].map((text) => [foldText(text), entry] as const),
      ),
      ...REFERENCE.substances.map((entry) => [foldText(entry.name), entry] as const),
    ]),
);

const toLookupKey = memoize((name: string) => foldText(name.replace(STRENGTH_SUFFIX, '')));

/**
 * Matches a name, a brand or another spelling, also before a strength: `Zoloft 50 mg`. A street name
 * does not match, since `Coke` can be a cola.
 */
export function findEntryByName(name: string): ReferenceSubstance | undefined {
  return getEntriesByName().get(toLookupKey(name));
}

/** Returns the bundled entry of a reference substance, or the one that a custom name matches. */
export function findReferenceEntry(substance: Substance): ReferenceSubstance | undefined {
  return isReferenceSubstance(substance)
    ? findReferenceSubstance(substance.id)
    : findEntryByName(substance.name);
}

/** Returns `Lisdexamfetamine` for a substance that the user calls `Vyvanse`. */
export function getGenericName(substance: Substance): string {
  return findReferenceEntry(substance)?.name ?? substance.name;
}
