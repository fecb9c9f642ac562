import { upsertById } from '../domain/journal/formSave';
import type { JournalChange } from '../domain/journal/journal';
import type { Draft, IngestionDraft } from '../domain/schemas/drafts';
import { isSameValue } from '../lib/changedFields';
import type { Store } from './store';

export type DraftChange = Pick<JournalChange, 'drafts'>;

export function findDraft<Kind extends Draft['kind']>(
  store: Store,
  kind: Kind,
  id: string,
): Extract<Draft, { kind: Kind }> | undefined {
  const { drafts } = store.getState();
  return drafts.find(
    (draft): draft is Extract<Draft, { kind: Kind }> => draft.kind === kind && draft.id === id,
  );
}

/** True for the draft of an Ingestion sheet that was open above the editor of `experienceId`. */
export function isEditorSheetDraft(draft: Draft, experienceId: string): draft is IngestionDraft {
  return (
    draft.kind === 'ingestion' &&
    draft.target.mode === 'draft' &&
    draft.target.experienceId === experienceId
  );
}

/** Returns the part of a change that stores `drafts`. It is empty if they are already stored. */
export function planDrafts(store: Store, drafts: readonly Draft[]): DraftChange {
  return isSameValue(drafts, store.getState().drafts) ? {} : { drafts };
}

/** Call it inside `createChange`, and spread the result into the change. */
export function planDraftRemoval(store: Store, isRemoved: (draft: Draft) => boolean): DraftChange {
  const { drafts } = store.getState();
  return planDrafts(
    store,
    drafts.filter((draft) => !isRemoved(draft)),
  );
}

export function saveDraft(store: Store, draft: Draft): Promise<void> {
  return store.commitChange(() => planDrafts(store, upsertById(store.getState().drafts, draft)));
}

export function deleteDraft(store: Store, draftId: string): Promise<void> {
  return store.commitChange(() =>
    planDraftRemoval(store, (draft) => draft.id === draftId || isEditorSheetDraft(draft, draftId)),
  );
}
