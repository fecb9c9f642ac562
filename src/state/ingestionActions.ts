import { assignIngestions } from '../domain/ingestion/assignIngestions';
import { getDefaultTarget } from '../domain/ingestion/entryTarget';
import { applyIngestionEdit } from '../domain/ingestion/ingestionEdit';
import { omitIngestionChange } from '../domain/journal/experienceDraft';
import { resolveFormSave, upsertById } from '../domain/journal/formSave';
import type { JournalChange } from '../domain/journal/journal';
import { findExperience } from '../domain/journal/snapshot';
import { listMovedRecords } from '../domain/organize/moveIngestions';
import type { EntryTarget } from '../domain/schemas/entryTarget';
import type { Experience } from '../domain/schemas/experience';
import type { Ingestion } from '../domain/schemas/ingestion';
import { isSameValue, type Edit } from '../lib/changedFields';
import { planDrafts, type DraftChange } from './draftActions';
import {
  createExperience,
  planExperienceDeletion,
  planExperienceSave,
  planRegrouping,
  requireExperience,
} from './experienceActions';
import type { Store } from './store';
import { commitUndoableChange, type Undo } from './undo';

/** Removes the sheets' drafts, and any older change of the ingestions from an editor's draft. */
function planIngestionDraftRemoval(store: Store, ...ingestionIds: string[]): DraftChange {
  const drafts = store
    .getState()
    .drafts.filter(({ id }) => !ingestionIds.includes(id))
    .map((draft) =>
      draft.kind === 'experience' ? ingestionIds.reduce(omitIngestionChange, draft) : draft,
    );
  return planDrafts(store, drafts);
}

/** Stores new `ingestions` in one commit: in `target`, or else each in its default target. */
export function logIngestions(
  store: Store,
  ingestions: readonly Ingestion[],
  target?: EntryTarget,
): Promise<Undo> {
  return commitUndoableChange(store, (journal) => {
    const assignments = ingestions.map((ingestion) => ({
      ingestion,
      target: target ?? getDefaultTarget(journal, ingestion),
    }));
    const records = assignIngestions(journal, assignments, () => createExperience(store));
    return {
      ...planExperienceSave(store, ...records),
      ...planIngestionDraftRemoval(store, ...ingestions.map(({ id }) => id)),
    };
  });
}

/** A dose of a daily log that is corrected to an occasional substance leaves the log. */
function planIngestionUpdate(
  store: Store,
  stored: Experience,
  edit: Edit<Ingestion>,
): JournalChange {
  const { journal } = store.getState();
  const ingestion = resolveFormSave(stored.ingestions, edit, 'ingestion', applyIngestionEdit);
  const record = { ...stored, ingestions: upsertById(stored.ingestions, ingestion) };
  const target = getDefaultTarget(journal, ingestion);
  const hasOtherSubstance = !isSameValue(edit.original.substanceRef, edit.edited.substanceRef);
  if (record.kind === 'dailyLog' && hasOtherSubstance && target.kind !== 'dailyLog') {
    const move = { sources: [record], ingestionIds: new Set([ingestion.id]), target };
    return planRegrouping(
      store,
      listMovedRecords(journal, move, () => createExperience(store)),
    );
  }
  return planExperienceSave(store, record);
}

export function updateIngestion(
  store: Store,
  experienceId: string,
  edit: Edit<Ingestion>,
): Promise<Undo> {
  return commitUndoableChange(store, () => ({
    ...planIngestionUpdate(store, requireExperience(store, experienceId), edit),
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
