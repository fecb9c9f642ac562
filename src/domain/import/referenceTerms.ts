import memoizeOne from 'memoize-one';
import { groupBy } from '../../lib/arrays/groupBy';
import { foldText } from '../../lib/text/foldText';
import { ETHANOL, isBandUnit } from '../dose/doseBasis';
import type { Unit } from '../schemas/dose';
import type { ReferenceSubstance } from '../schemas/reference';
import type { SubstanceKey } from '../schemas/substanceRef';
import { REFERENCE } from '../substances/reference';
import { findEntryByName } from '../substances/referenceEntry';
import { getSubstanceKey, isReferenceSubstance, type Substance } from '../substances/substance';
import type { ImportedDose } from './importedJournal';

/** The reference's aliases that a log can also hold as a food, a drink or any other common word. */
const EVERYDAY_WORDS = new Set(
  `aces acid aurora bathsalts beans beautiful bees blotter blow boat brown bud buttons cactus cat
  circles clam coke colour crack crank crystal dragonfly drone dust eternity eve flak flux foxtrot
  foxy gear girl glass grass gravel green herb ice intermezzo jaguar jet juice junk kitty lambda lean
  nexus nitro nos pea pep pot purple quack rolls rosy sass sauce shard smack snow sonata specialk speed
  syrup tabs tictac toad tree tweak vegetal weed wet white zoom`.split(/\s+/),
);

/** A shorter alias, such as `K` or `T`, abbreviates many things. */
const MIN_ALIAS_LENGTH = 3;

const MASS_UNITS: readonly Unit[] = ['µg', 'mg', 'g'];
const DRINK_UNIT =
  /^(?:bottle|can|cup|drink|glass|mug|pint|shot|lit(?:er|re)|[cd]?l|(?:fl )?oz)(?:e?s)?\b/i;

/** The aliases that version 1 imported as another substance than their present owner. */
const VERSION_1_ALIASES: Record<SubstanceKey, string[]> = {
  'reference:buprenorphine': ['butrans', 'transtec'],
  'reference:fentanyl': ['duragesic', 'durogesic', 'matrifen'],
  'reference:hydrocodone': ['norco', 'vicodin'],
  'reference:jwh-073': ['spice'],
  'reference:oxycodone': ['percocet', 'percodan'],
};

interface TermOwner {
  substance: ReferenceSubstance;
  /** True for a word that only leads to the substance: tea is not caffeine. */
  isSearchTerm: boolean;
}

const indexTerms = memoizeOne(() =>
  groupBy(
    REFERENCE.substances.flatMap((substance) => [
      ...[substance.name, ...substance.aliases].map((term) => ({
        term,
        substance,
        isSearchTerm: false,
      })),
      ...substance.searchTerms.map((term) => ({ term, substance, isSearchTerm: true })),
    ]),
    ({ term }) => foldText(term),
  ),
);

/** Matches `Zoloft 50 mg` without its strength, and `Beers` in the singular. */
function listBaseFormOwners(text: string): ReferenceSubstance[] {
  const entry = findEntryByName(text);
  if (entry !== undefined) {
    return [entry];
  }
  const singular = foldText(text).replace(/s$/, '');
  const owners = singular.length < MIN_ALIAS_LENGTH ? [] : (indexTerms().get(singular) ?? []);
  return owners.map(({ substance }) => substance);
}

/**
 * Returns the reference substances that have `text` as a name, an alias or a search term. A plural,
 * or a name with a strength, counts as a search term.
 */
export function listTermOwners(text: string): TermOwner[] {
  return (
    indexTerms().get(foldText(text)) ??
    listBaseFormOwners(text).map((substance) => ({ substance, isSearchTerm: true }))
  );
}

/** Returns the keys of the substances to which an earlier import can have matched `name`. */
export function listEarlierMatches(name: string): string[] {
  const ownerKeys = listTermOwners(name)
    .filter(({ isSearchTerm }) => !isSearchTerm)
    .map(({ substance }) => getSubstanceKey(substance));
  const formerKeys = Object.entries(VERSION_1_ALIASES)
    .filter(([, aliases]) => aliases.includes(foldText(name)))
    .map(([key]) => key);
  return [...ownerKeys, ...formerKeys];
}

export function isEverydayWord(alias: string): boolean {
  const word = foldText(alias);
  return word.length < MIN_ALIAS_LENGTH || EVERYDAY_WORDS.has(word);
}

/** False for 330 mL or a can of cocaine, and for 4 mg of LSD. An unknown dose fits anything. */
function hasFittingUnit(
  { dose, unit, customUnit }: ImportedDose,
  substance: ReferenceSubstance,
): boolean {
  if (dose === null) {
    const isDrink = customUnit !== null && DRINK_UNIT.test(customUnit.name);
    return !isDrink || substance.doseBasis === ETHANOL;
  }
  // The bands of an ingredient say nothing about the weight of its material.
  const hasOwnBands =
    substance.doseBasis === null && substance.routes.some(({ doseUnit }) => doseUnit !== '');
  return hasOwnBands ? isBandUnit(unit, substance) : MASS_UNITS.includes(unit);
}

export function hasFittingUnits(doses: readonly ImportedDose[], substance: Substance): boolean {
  return !isReferenceSubstance(substance) || doses.every((dose) => hasFittingUnit(dose, substance));
}
