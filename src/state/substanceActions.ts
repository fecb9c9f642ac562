import { createDeletedError, resolveFormSave } from '../domain/journal/formSave';
import type { JournalChange } from '../domain/journal/journal';
import { applyChange, type JournalSnapshot } from '../domain/journal/snapshot';
import type { CustomSubstance, CustomSubstanceInput } from '../domain/schemas/customSubstance';
import type { DurationRange } from '../domain/schemas/durationRange';
import type { ReferenceSubstance } from '../domain/schemas/reference';
import type { SubstancePreference } from '../domain/schemas/substancePreference';
import type { SubstanceKey } from '../domain/schemas/substanceRef';
import { describeDeletionBlocker, planDeletion } from '../domain/substances/deleteSubstance';
import { planMerge } from '../domain/substances/mergeSubstance';
import { describeNameConflict } from '../domain/substances/nameConflict';
import { getPreference } from '../domain/substances/preferences';
import { getGenericName } from '../domain/substances/referenceEntry';
import type { SubstanceRemoval } from '../domain/substances/replayRemovals';
import {
  getSubstanceKey,
  isReferenceSubstance,
  type Substance,
} from '../domain/substances/substance';
import type { SubstanceMerge } from '../domain/substances/substanceUsage';
import { planUsageType } from '../domain/substances/usageType';
import type { Edit } from '../lib/changedFields';
import { UserFacingError } from '../lib/userFacingError';
import type { Store } from './store';

function requireCustomSubstance(
  journal: JournalSnapshot,
  customSubstanceId: string,
): CustomSubstance {
  const substance = journal.customSubstances.find(({ id }) => id === customSubstanceId);
  if (substance === undefined) {
    throw createDeletedError('substance');
  }
  return substance;
}

function planSave({ catalog }: JournalSnapshot, substance: CustomSubstance): JournalChange {
  const conflict = describeNameConflict(catalog, substance);
  if (conflict !== null) {
    throw new UserFacingError(conflict);
  }
  return { savedRecords: { customSubstances: [substance] } };
}

export async function createCustomSubstance(
  store: Store,
  { usageType, ...input }: CustomSubstanceInput,
): Promise<CustomSubstance> {
  const substance = { ...input, id: store.createId(), createdAt: store.createTimestamp() };
  await store.commitChange((journal) => {
    const save = planSave(journal, substance);
    const typeChange =
      usageType && planUsageType(applyChange(journal, save), getSubstanceKey(substance), usageType);
    return { ...typeChange, savedRecords: { ...save.savedRecords, ...typeChange?.savedRecords } };
  });
  return substance;
}

export function updateCustomSubstance(store: Store, edit: Edit<CustomSubstance>): Promise<void> {
  return store.commitChange((journal) =>
    planSave(journal, resolveFormSave(journal.customSubstances, edit, 'substance')),
  );
}

/** A removal has no effect while its source exists, so it can be recorded before its write. */
function recordRemoval(store: Store, removal: SubstanceRemoval): void {
  store.setState(({ substanceRemovals }) => ({
    substanceRemovals: [
      ...substanceRemovals.filter(({ source }) => source.id !== removal.source.id),
      removal,
    ],
  }));
}

export function deleteCustomSubstance(store: Store, substance: CustomSubstance): Promise<void> {
  return store.commitChange((journal) => {
    const source = requireCustomSubstance(journal, substance.id);
    const blocker = describeDeletionBlocker(source, journal, store.getState().drafts);
    if (blocker !== null) {
      throw new UserFacingError(blocker);
    }
    recordRemoval(store, { source, target: null });
    return planDeletion(journal, source);
  });
}

export function mergeCustomSubstance(store: Store, merge: SubstanceMerge): Promise<void> {
  return store.commitChange((journal) => {
    const substanceKeys = [merge.source, merge.target].map(getSubstanceKey);
    if (!substanceKeys.every((key) => journal.catalog.has(key))) {
      throw createDeletedError('substance');
    }
    recordRemoval(store, merge);
    return planMerge(journal, merge, store.getState().drafts);
  });
}

/** `getChangedFields` receives the latest stored version, so overlapping updates lose nothing. */
export function updateSubstancePreference(
  store: Store,
  substanceKey: SubstanceKey,
  getChangedFields: (preference: SubstancePreference) => Partial<Omit<SubstancePreference, 'id'>>,
): Promise<void> {
  return store.commitChange(({ substancePreferences }) => {
    const preference = getPreference(substancePreferences, substanceKey);
    return {
      savedRecords: { substancePreferences: [{ ...preference, ...getChangedFields(preference) }] },
    };
  });
}

/** The name of the reference entry itself removes the user's own. */
export function saveOwnName(
  store: Store,
  substance: ReferenceSubstance,
  name: string,
): Promise<void> {
  return updateSubstancePreference(store, getSubstanceKey(substance), () => ({
    name: name === getGenericName(substance) ? undefined : name,
  }));
}

/** A custom substance holds its duration itself, a reference substance in its preference. */
export function saveOwnDuration(
  store: Store,
  substance: Substance,
  totalDuration: DurationRange | null,
): Promise<void> {
  return isReferenceSubstance(substance)
    ? updateSubstancePreference(store, getSubstanceKey(substance), () => ({
        totalDuration: totalDuration ?? undefined,
      }))
    : updateCustomSubstance(store, {
        original: substance,
        edited: { ...substance, totalDuration },
      });
}
