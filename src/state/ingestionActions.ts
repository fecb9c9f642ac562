import { createEmptyExperience } from '../domain/journal/experienceDraft';
import { findExperience } from '../domain/journal/snapshot';
import type { Ingestion } from '../domain/schemas/ingestion';
import { UserFacingError } from '../lib/userFacingError';
import { discardIngestionDraft } from './draftActions';
import { updateExperience } from './experienceActions';
import type { Store } from './store';

/** Stores `ingestion` in a new, untitled experience, and returns the ID of that experience. */
export async function startExperience(store: Store, ingestion: Ingestion): Promise<string> {
  const experience = createEmptyExperience(store.createId(), store.createTimestamp());
  await store.commitChange(() => ({
    savedRecords: { experiences: [{ ...experience, ingestions: [ingestion] }] },
  }));
  return experience.id;
}

export function addIngestion(
  store: Store,
  experienceId: string,
  ingestion: Ingestion,
): Promise<void> {
  return updateExperience(store, experienceId, ({ ingestions }) => ({
    ingestions: [...ingestions, ingestion],
  }));
}

export async function updateIngestion(
  store: Store,
  experienceId: string,
  ingestion: Ingestion,
): Promise<void> {
  await discardIngestionDraft(store, experienceId, ingestion.id);
  await updateExperience(store, experienceId, ({ ingestions }) => {
    if (!ingestions.some(({ id }) => id === ingestion.id)) {
      throw new UserFacingError('This ingestion has been deleted.');
    }
    return {
      ingestions: ingestions.map((storedIngestion) =>
        storedIngestion.id === ingestion.id ? ingestion : storedIngestion,
      ),
    };
  });
}

/** Deleting the last ingestion deletes its experience. Does nothing for an unknown ID. */
export async function deleteIngestion(
  store: Store,
  experienceId: string,
  ingestionId: string,
): Promise<void> {
  await discardIngestionDraft(store, experienceId, ingestionId);
  await store.commitChange((journal) => {
    const experience = findExperience(journal, experienceId)?.record;
    if (experience === undefined) {
      return {};
    }
    const ingestions = experience.ingestions.filter(({ id }) => id !== ingestionId);
    if (ingestions.length === 0) {
      return { deletedIds: { experiences: [experienceId] } };
    }
    const updatedAt = store.createTimestamp();
    return { savedRecords: { experiences: [{ ...experience, ingestions, updatedAt }] } };
  });
}
