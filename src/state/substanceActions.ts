import type { JournalChange } from '../domain/journal/journal';
import type { JournalSnapshot } from '../domain/journal/snapshot';
import type { CustomSubstance } from '../domain/schemas/customSubstance';
import type { SubstancePreference } from '../domain/schemas/substancePreference';
import type { SubstanceKey } from '../domain/schemas/substanceRef';
import type { CustomSubstanceInput } from '../domain/substances/customSubstanceForm';
import { describeNameConflict } from '../domain/substances/nameConflict';
import { getPreference } from '../domain/substances/preferences';
import { UserFacingError } from '../domain/userFacingError';
import type { Store } from './store';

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
  await store.commit((journal) => planSave(journal, substance));
  return substance;
}

export function updateCustomSubstance(
  store: Store,
  customSubstanceId: string,
  input: CustomSubstanceInput,
): Promise<void> {
  return store.commit((journal) => {
    const substance = journal.customSubstances.find(({ id }) => id === customSubstanceId);
    if (substance === undefined) {
      throw new UserFacingError('This substance has been deleted.');
    }
    return planSave(journal, { ...substance, ...input });
  });
}

/** `getChangedFields` receives the latest stored version, so overlapping updates lose nothing. */
export function updateSubstancePreference(
  store: Store,
  substanceKey: SubstanceKey,
  getChangedFields: (preference: SubstancePreference) => Partial<Omit<SubstancePreference, 'id'>>,
): Promise<void> {
  return store.commit(({ substancePreferences }) => {
    const preference = getPreference(substancePreferences, substanceKey);
    return {
      savedRecords: { substancePreferences: [{ ...preference, ...getChangedFields(preference) }] },
    };
  });
}
