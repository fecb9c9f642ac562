import { foldLetters } from '../../lib/text/foldText';
import type { Journal } from '../journal/journal';
import type { JournalSnapshot } from '../journal/snapshot';
import type { CustomSubstance } from '../schemas/customSubstance';
import {
  substancePreferenceSchema,
  type SubstancePreference,
} from '../schemas/substancePreference';
import { toSubstanceKey, type SubstanceKey, type SubstanceRef } from '../schemas/substanceRef';
import { combinePreferences } from '../substances/combinePreferences';
import { getLoggedKeys } from '../substances/loggedKeys';
import { getInheritedFields } from '../substances/mergeSubstance';
import { findReferenceEntry } from '../substances/referenceEntry';
import { getShadowingSubstances } from '../substances/shadowing';
import {
  getSubstanceKey,
  getSubstanceRef,
  type OwnFields,
  type Substance,
} from '../substances/substance';

/** Maps the key of a backup's substance to the stored substance that holds its history. */
export type SubstanceMapping = ReadonlyMap<SubstanceKey, SubstanceRef>;

export function mapSubstanceKey(key: SubstanceKey, mapping: SubstanceMapping): SubstanceKey {
  const storedRef = mapping.get(key);
  return storedRef === undefined ? key : toSubstanceKey(storedRef);
}

/** Names are unique within a journal. A merged substance is found through its reference entry. */
function findStoredSubstance(
  substance: CustomSubstance,
  snapshot: JournalSnapshot,
): Substance | undefined {
  const { customSubstances, catalog, loggedDays } = snapshot;
  const loggedKeys = getLoggedKeys(loggedDays);
  const loggedSubstances = [...loggedKeys].flatMap((key) => catalog.get(key) ?? []);
  const foldedName = foldLetters(substance.name);
  const namesake = [...customSubstances, ...loggedSubstances].find(
    ({ name }) => foldLetters(name) === foldedName,
  );
  const entry = findReferenceEntry(substance);
  return namesake ?? (entry && loggedKeys.has(getSubstanceKey(entry)) ? entry : undefined);
}

interface SubstanceMatches {
  newSubstances: CustomSubstance[];
  mapping: SubstanceMapping;
  /** Those of the backup, with the group and duration of a custom substance that joins an entry. */
  preferences: SubstancePreference[];
}

/** Matches by ID, then by name or reference entry, so that no substance gets a second history. */
export function matchSubstances(backup: Journal, snapshot: JournalSnapshot): SubstanceMatches {
  const newSubstances: CustomSubstance[] = [];
  const mapping = new Map<SubstanceKey, SubstanceRef>();
  const inheritedFields = new Map<SubstanceKey, OwnFields>();
  getShadowingSubstances(snapshot).forEach((substance, entryKey) =>
    mapping.set(entryKey, getSubstanceRef(substance)),
  );
  for (const source of backup.customSubstances) {
    const sourceKey = getSubstanceKey(source);
    const target = snapshot.catalog.get(sourceKey) ?? findStoredSubstance(source, snapshot);
    if (target === undefined) {
      newSubstances.push(source);
    } else {
      mapping.set(sourceKey, getSubstanceRef(target));
      inheritedFields.set(sourceKey, getInheritedFields({ source, target }));
    }
  }
  const preferences = backup.substancePreferences.map((preference) => ({
    ...preference,
    ...inheritedFields.get(preference.id),
  }));
  return { newSubstances, mapping, preferences };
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
