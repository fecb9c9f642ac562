import { applyIngestionEdit } from '../domain/ingestion/ingestionEdit';
import { createEmptyExperience, omitIngestionChange } from '../domain/journal/experienceDraft';
import { resolveFormSave, upsertById } from '../domain/journal/formSave';
import { findExperience } from '../domain/journal/snapshot';
import type { Ingestion } from '../domain/schemas/ingestion';
import type { Edit } from '../lib/changedFields';
import { planDrafts, type DraftChange } from './draftActions';
import {
  planExperienceDeletion,
  planExperienceSave,
  planExperienceUpdate,
} from './experienceActions';
import type { Store } from './store';
import { commitUndoableChange, type Undo } from './undo';

/** Removes the sheet's draft, and any older change of the ingestion from an editor's draft. */
function planIngestionDraftRemoval(store: Store, ingestionId: string): DraftChange {
  const drafts = store
    .getState()
    .drafts.filter(({ id }) => id !== ingestionId)
    .map((draft) =>
      draft.kind === 'experience' ? omitIngestionChange(draft, ingestionId) : draft,
    );
  return planDrafts(store, drafts);
}

/** Stores `ingestion` in a new, untitled experience. */
export function startExperience(store: Store, ingestion: Ingestion): Promise<Undo> {
  const experience = createEmptyExperience(store.createId(), store.createTimestamp());
  return commitUndoableChange(store, () => ({
    ...planExperienceSave(store, { ...experience, ingestions: [ingestion] }),
    ...planIngestionDraftRemoval(store, ingestion.id),
  }));
}

export function addIngestion(
  store: Store,
  experienceId: string,
  ingestion: Ingestion,
): Promise<Undo> {
  return commitUndoableChange(store, () => ({
    ...planExperienceUpdate(store, experienceId, ({ ingestions }) => ({
      ingestions: [...ingestions, ingestion],
    })),
    ...planIngestionDraftRemoval(store, ingestion.id),
  }));
}

export function updateIngestion(
  store: Store,
  experienceId: string,
  edit: Edit<Ingestion>,
): Promise<Undo> {
  return commitUndoableChange(store, () => ({
    ...planExperienceUpdate(store, experienceId, ({ ingestions }) => {
      const ingestion = resolveFormSave(ingestions, edit, 'ingestion', applyIngestionEdit);
      return { ingestions: upsertById(ingestions, ingestion) };
    }),
    ...planIngestionDraftRemoval(store, edit.edited.id),
  }));
}

/** Deleting the last ingestion deletes its experience. Does nothing for an unknown ID. */
export function deleteIngestion(
  store: Store,
  experienceId: string,
  ingestionId: string,
): Promise<Undo> {
  return commitUndoableChange(store, (journal) => {
    const experience = findExperience(journal, experienceId)?.record;
    if (experience === undefined) {
      return {};
    }
    const ingestions = experience.ingestions.filter(({ id }) => id !== ingestionId);
    return ingestions.length === 0
      ? planExperienceDeletion(store, experience)
      : {
          ...planExperienceSave(store, { ...experience, ingestions }),
          ...planIngestionDraftRemoval(store, ingestionId),
        };
  });
}
