import type { CustomSubstance } from '../schemas/customSubstance';
import type { Unit } from '../schemas/dose';
import type { SubstanceKey, SubstanceRef } from '../schemas/substanceRef';
import { REFERENCE } from '../substances/reference';
import { getSubstanceKey, getSubstanceRef, type Substance } from '../substances/substance';

export interface SubstanceMatch {
  key: SubstanceKey;
  ref: SubstanceRef;
  name: string;
}

export interface SubstanceMatcher {
  /** Creates a custom substance with `defaultUnit` if `name` matches none. */
  matchName(name: string, defaultUnit: Unit): SubstanceMatch;
  createdSubstances: readonly CustomSubstance[];
}

function normalizeName(name: string): string {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** A name takes precedence over an alias. An alias of several substances is left out. */
function indexByName(customSubstances: readonly CustomSubstance[]): Map<string, Substance> {
  const substancesByName = new Map<string, Substance>();
  const sharedAliases = new Set<string>();
  for (const substance of REFERENCE.substances) {
    for (const alias of new Set(substance.aliases.map(normalizeName))) {
      if (substancesByName.has(alias)) {
        sharedAliases.add(alias);
      }
      substancesByName.set(alias, substance);
    }
  }
  for (const alias of sharedAliases) {
    substancesByName.delete(alias);
  }
  for (const substance of [...customSubstances, ...REFERENCE.substances]) {
    substancesByName.set(normalizeName(substance.name), substance);
  }
  return substancesByName;
}

export function createSubstanceMatcher(
  customSubstances: readonly CustomSubstance[],
  createId: () => string,
  createdAt: string,
): SubstanceMatcher {
  const substancesByName = indexByName(customSubstances);
  const matchesBySpelling = new Map<string, SubstanceMatch>();
  const createdSubstances: CustomSubstance[] = [];

  function createSubstance(name: string, defaultUnit: Unit): CustomSubstance {
    const id = createId();
    const substance = { id, name, defaultUnit, group: null, totalDuration: null, createdAt };
    createdSubstances.push(substance);
    substancesByName.set(normalizeName(name), substance);
    return substance;
  }

  function matchName(name: string, defaultUnit: Unit): SubstanceMatch {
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
