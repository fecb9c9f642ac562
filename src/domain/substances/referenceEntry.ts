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

export const STRENGTH_SUFFIX = /\s\(?[\d.,]+\s?(?:mg|mcg|[µμu]g)\)?$/i;

function foldSpelling(text: string): string {
  return foldText(text).replaceAll('k', 'c');
}

/** True for `Alkohol` and `Alcohol`, but not for `beer`. */
function isOtherSpelling(text: string, name: string): boolean {
  return (
    text.length >= MIN_SPELLING_LENGTH &&
    Math.abs(text.length - name.length) <= 1 &&
    leven(foldSpelling(text), foldSpelling(name)) <= name.length / CHARACTERS_PER_EDIT
  );
}

interface EntryIndex {
  entriesByName: Map<string, ReferenceSubstance>;
  entriesBySearchTerm: Map<string, ReferenceSubstance>;
}

const getEntryIndex = memoizeOne((): EntryIndex => {
  const index: EntryIndex = { entriesByName: new Map(), entriesBySearchTerm: new Map() };
  for (const entry of REFERENCE.substances) {
    entry.brands.forEach((brand) => index.entriesByName.set(foldText(brand), entry));
    entry.searchTerms.forEach((term) => index.entriesBySearchTerm.set(term.toLowerCase(), entry));
  }
  // A name takes precedence over another entry's brand.
  REFERENCE.substances.forEach((entry) => index.entriesByName.set(foldText(entry.name), entry));
  return index;
});

const matchName = memoize((writtenName: string): { entry?: ReferenceSubstance } => {
  const { entriesByName, entriesBySearchTerm } = getEntryIndex();
  const name = writtenName.replace(STRENGTH_SUFFIX, '');
  const termEntry = entriesBySearchTerm.get(name.toLowerCase());
  const spelledEntry = termEntry && isOtherSpelling(name, termEntry.name) ? termEntry : undefined;
  return { entry: entriesByName.get(foldText(name)) ?? spelledEntry };
});

/**
 * Matches a name, a brand or another spelling, also before a strength: `Zoloft 50 mg`. A street name
 * does not match, since `Coke` can be a cola.
 */
export function findEntryByName(name: string): ReferenceSubstance | undefined {
  return matchName(name).entry;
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
