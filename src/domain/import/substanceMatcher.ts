import { foldLetters } from '../../lib/text/foldText';
import type { JournalSnapshot } from '../journal/snapshot';
import type { CustomSubstance } from '../schemas/customSubstance';
import type { Unit } from '../schemas/dose';
import type { SubstanceKey, SubstanceRef } from '../schemas/substanceRef';
import { REFERENCE } from '../substances/reference';
import { getSubstanceKey, getSubstanceRef, type Substance } from '../substances/substance';

export interface ResolvedSubstance {
  key: SubstanceKey;
  ref: SubstanceRef;
  name: string;
}

export interface SubstanceMatcher {
  /** Creates a custom substance with `defaultUnit` if `name` matches none. */
  matchName(name: string, defaultUnit: Unit): ResolvedSubstance;
  createdSubstances: readonly CustomSubstance[];
}

/** Starts from `foldLetters`, as the uniqueness rule does, so a created name never conflicts. */
function normalizeName(name: string): string {
  return foldLetters(name)
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** An alias of several substances is left out. */
function indexByAlias(): Map<string, Substance> {
  const substancesByAlias = new Map<string, Substance>();
  const sharedAliases = new Set<string>();
  for (const substance of REFERENCE.substances) {
    for (const alias of new Set(substance.aliases.map(normalizeName))) {
      if (substancesByAlias.has(alias)) {
        sharedAliases.add(alias);
      }
      substancesByAlias.set(alias, substance);
    }
  }
  sharedAliases.forEach((alias) => substancesByAlias.delete(alias));
  return substancesByAlias;
}

/**
 * A current name takes precedence over a former one, and both over an alias. A file that is
 * imported again after a rename still has the former name.
 */
function indexByName({
  customSubstances,
  ingestions,
  catalog,
}: JournalSnapshot): Map<string, Substance> {
  const substancesByName = indexByAlias();
  for (const { substanceKey, record } of ingestions) {
    const substance = catalog.get(substanceKey);
    if (substance !== undefined && substance.name !== record.substanceName) {
      substancesByName.set(normalizeName(record.substanceName), substance);
    }
  }
  for (const substance of [...customSubstances, ...REFERENCE.substances]) {
    substancesByName.set(normalizeName(substance.name), substance);
  }
  return substancesByName;
}

export function createSubstanceMatcher(
  snapshot: JournalSnapshot,
  createId: () => string,
  createdAt: string,
): SubstanceMatcher {
  const substancesByName = indexByName(snapshot);
  const matchesBySpelling = new Map<string, ResolvedSubstance>();
  const createdSubstances: CustomSubstance[] = [];

  function createSubstance(name: string, defaultUnit: Unit): CustomSubstance {
    const id = createId();
    const substance = { id, name, defaultUnit, group: null, totalDuration: null, createdAt };
    createdSubstances.push(substance);
    substancesByName.set(normalizeName(name), substance);
    return substance;
  }

  function matchName(name: string, defaultUnit: Unit): ResolvedSubstance {
    let match = matchesBySpelling.get(name);
    if (match === undefined) {
      const substance =
        substancesByName.get(normalizeName(name)) ?? createSubstance(name, defaultUnit);
      match = {
        key: getSubstanceKey(substance),
        ref: getSubstanceRef(substance),
        name: substance.name,
      };
      matchesBySpelling.set(name, match);
    }
    return match;
  }

  return { matchName, createdSubstances };
}
