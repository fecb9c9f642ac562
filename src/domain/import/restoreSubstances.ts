import { foldLetters } from '../../lib/text/foldText';
import type { CustomSubstance } from '../schemas/customSubstance';
import {
  substancePreferenceSchema,
  type SubstancePreference,
} from '../schemas/substancePreference';
import { toSubstanceKey, type SubstanceKey, type SubstanceRef } from '../schemas/substanceRef';
import { combinePreferences } from '../substances/combinePreferences';
import { getSubstanceKey, getSubstanceRef } from '../substances/substance';

/** Maps the key of a backup's custom substance to the stored substance that has its name. */
export type SubstanceMapping = ReadonlyMap<SubstanceKey, SubstanceRef>;

export function mapSubstanceKey(key: SubstanceKey, mapping: SubstanceMapping): SubstanceKey {
  const storedRef = mapping.get(key);
  return storedRef === undefined ? key : toSubstanceKey(storedRef);
}

/** Matches by ID, then by name, because names are unique within a journal. */
export function matchCustomSubstances(
  backupSubstances: readonly CustomSubstance[],
  storedSubstances: readonly CustomSubstance[],
): { newSubstances: CustomSubstance[]; mapping: SubstanceMapping } {
  const knownIds = new Set(storedSubstances.map(({ id }) => id));
  const storedRefsByName = new Map(
    storedSubstances.map((substance) => [foldLetters(substance.name), getSubstanceRef(substance)]),
  );
  const newSubstances: CustomSubstance[] = [];
  const mapping = new Map<SubstanceKey, SubstanceRef>();
  for (const substance of backupSubstances.filter(({ id }) => !knownIds.has(id))) {
    const storedRef = storedRefsByName.get(foldLetters(substance.name));
    if (storedRef === undefined) {
      newSubstances.push(substance);
    } else {
      mapping.set(getSubstanceKey(substance), storedRef);
    }
  }
  return { newSubstances, mapping };
}

/** Parsing puts the fields in the schema's order, so equal preferences give equal text. */
function serializePreference(preference: SubstancePreference): string {
  return JSON.stringify(substancePreferenceSchema.parse(preference));
}

/** Returns the preferences to save. A stored one keeps its values and gains those it lacks. */
export function listRestoredPreferences(
  backupPreferences: readonly SubstancePreference[],
  storedPreferences: readonly SubstancePreference[],
  mapping: SubstanceMapping,
): SubstancePreference[] {
  const storedById = new Map(storedPreferences.map((preference) => [preference.id, preference]));
  const savedById = new Map<SubstanceKey, SubstancePreference>();
  for (const preference of backupPreferences) {
    const id = mapSubstanceKey(preference.id, mapping);
    const current = savedById.get(id) ?? storedById.get(id);
    if (current === undefined) {
      savedById.set(id, { ...preference, id });
      continue;
    }
    const combined = combinePreferences(current, preference);
    if (serializePreference(combined) !== serializePreference(current)) {
      savedById.set(id, combined);
    }
  }
  return [...savedById.values()];
}
