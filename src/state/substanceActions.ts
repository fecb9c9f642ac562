import type { JournalChange } from '../domain/journal/journal';
import type { JournalSnapshot } from '../domain/journal/snapshot';
import type { CustomSubstance, CustomSubstanceInput } from '../domain/schemas/customSubstance';
import type { SubstancePreference } from '../domain/schemas/substancePreference';
import type { SubstanceKey } from '../domain/schemas/substanceRef';
import { describeDeletionBlocker, planDeletion } from '../domain/substances/deleteSubstance';
import {
  planMerge,
  reassignIngestions,
  type SubstanceMerge,
} from '../domain/substances/mergeSubstance';
import { describeNameConflict } from '../domain/substances/nameConflict';
import { getPreference } from '../domain/substances/preferences';
import { getSubstanceKey } from '../domain/substances/substance';
import { UserFacingError } from '../lib/userFacingError';
import type { Store } from './store';

const DELETED_MESSAGE = 'This substance has been deleted.';

function planSave({ catalog }: JournalSnapshot, substance: CustomSubstance): JournalChange {
  const conflict = describeNameConflict(catalog, substance);
  if (conflict !== null) {
    throw new UserFacingError(conflict);
  }
  return { savedRecords: { customSubstances: [substance] } };
}

export async function createCustomSubstance(
  store: Store,
  input: CustomSubstanceInput,
): Promise<CustomSubstance> {
  const substance = { ...input, id: store.createId(), createdAt: store.createTimestamp() };
  await store.commitChange((journal) => planSave(journal, substance));
  return substance;
}

export function updateCustomSubstance(
  store: Store,
  customSubstanceId: string,
  input: CustomSubstanceInput,
): Promise<void> {
  return store.commitChange((journal) => {
    const substance = journal.customSubstances.find(({ id }) => id === customSubstanceId);
    if (substance === undefined) {
      throw new UserFacingError(DELETED_MESSAGE);
    }
    return planSave(journal, { ...substance, ...input });
  });
}

export function deleteCustomSubstance(store: Store, substance: CustomSubstance): Promise<void> {
  return store.commitChange((journal) => {
    const blocker = describeDeletionBlocker(substance, journal, store.getState().drafts);
    if (blocker !== null) {
      throw new UserFacingError(blocker);
    }
    return planDeletion(journal, substance);
  });
}

function reassignStoredDrafts(store: Store, merge: SubstanceMerge): Promise<void> {
  return store.enqueueWrite(async (repository) => {
    const state = store.getState();
    const substanceKeys = [merge.source, merge.target].map(getSubstanceKey);
    if (!substanceKeys.every((key) => state.journal.catalog.has(key))) {
      throw new UserFacingError(DELETED_MESSAGE);
    }
    const drafts = state.drafts.map((draft) =>
      draft.kind === 'experience' ? reassignIngestions(draft, merge) : draft,
    );
    await repository.writeDrafts(drafts);
    store.setState({ drafts });
  });
}

/**
 * The last write deletes the source. After an interruption, each ingestion therefore belongs to one
 * of two existing substances, and the merge can be run again.
 */
export async function mergeCustomSubstance(store: Store, merge: SubstanceMerge): Promise<void> {
  await reassignStoredDrafts(store, merge);
  await store.commitChange((journal) => planMerge(journal, merge));
  store.setState(({ completedMerges }) => ({ completedMerges: [...completedMerges, merge] }));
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
