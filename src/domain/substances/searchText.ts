import { memoize } from '../../lib/memoize';
import { foldLetters, foldText } from '../../lib/text/foldText';
import type { ReferenceSubstance } from '../schemas/reference';
import { REFERENCE } from './reference';
import { findReferenceEntry } from './referenceEntry';
import type { Substance } from './substance';

/** A shorter part of a query is an alias only by chance: `AL` in `als`, `E` in `vitamin E`. */
const MIN_FORM_LENGTH = 3;

/** A text by which search finds a substance. */
export interface SearchTerm {
  kind: 'name' | 'customName' | 'alias' | 'searchTerm' | 'class';
  text: string;
  foldedText: string;
}

/** The terms of one substance. */
export interface TermIndex {
  terms: SearchTerm[];
  /** Lets a search reject most substances with one comparison. */
  joinedText: string;
}

export interface SearchQuery {
  foldedText: string;
  /** `foldedText`, and the singulars that it could be a plural of. */
  forms: string[];
  words: string[];
  /** The start of the first word, which every matching term contains. */
  stem: string;
  /** The `forms` of each word that is long enough to be a name on its own. */
  wordForms: string[];
}

/** Also removes the plus sign between the ingredients of a combination product. */
function foldName(name: string): string {
  return foldText(name).replaceAll('+', '');
}

function splitIntoWords(text: string): string[] {
  return foldLetters(text)
    .split(/[\s\p{P}\p{Cf}+]/u)
    .filter((word) => word !== '');
}

/** Returns `foldedText`, then the singulars that it could be a plural of. */
function listForms(foldedText: string): string[] {
  const singulars = [
    foldedText.replace(/s$/, ''),
    foldedText.replace(/es$/, ''),
    foldedText.replace(/ies$/, 'y'),
  ];
  return [...new Set([foldedText, ...singulars.filter(({ length }) => length >= MIN_FORM_LENGTH)])];
}

export function parseQuery(text: string): SearchQuery {
  const foldedText = foldName(text);
  const words = splitIntoWords(text);
  const wordForms = words.filter(({ length }) => length >= MIN_FORM_LENGTH).flatMap(listForms);
  const [firstWord = ''] = words;
  const stem = firstWord.replace(/(ie|e)?s$/, '');
  return { foldedText, forms: listForms(foldedText), words, stem, wordForms };
}

function createTerm(kind: SearchTerm['kind'], text: string): SearchTerm {
  return { kind, text, foldedText: foldName(text) };
}

const listClassTerms = memoize((className: string) =>
  [className, ...(REFERENCE.classSearchTerms[className] ?? [])].map((text) =>
    createTerm('class', text),
  ),
);

function listEntryTerms({
  name,
  aliases,
  searchTerms,
  classNames,
}: ReferenceSubstance): SearchTerm[] {
  return [
    createTerm('name', name),
    ...aliases.map((text) => createTerm('alias', text)),
    ...searchTerms.map((text) => createTerm('searchTerm', text)),
    ...classNames.flatMap(listClassTerms),
  ];
}

function createTermIndex(terms: SearchTerm[]): TermIndex {
  return { terms, joinedText: terms.map(({ foldedText }) => foldedText).join(' ') };
}

/** A substance under a name of the user's is also found by the terms of its reference entry. */
const getSubstanceIndex = memoize((substance: Substance) => {
  const entry = findReferenceEntry(substance);
  const ownTerms = entry?.name === substance.name ? [] : [createTerm('customName', substance.name)];
  return createTermIndex(entry === undefined ? ownTerms : ownTerms.concat(listEntryTerms(entry)));
}, new WeakMap());

/** A substance that has left the reference is found by `name` alone. */
export function getTermIndex(substance: Substance | undefined, name: string): TermIndex {
  return substance === undefined
    ? createTermIndex([createTerm('customName', name)])
    : getSubstanceIndex(substance);
}

export const listTermWords = memoize(({ text }: SearchTerm) => splitIntoWords(text), new WeakMap());
