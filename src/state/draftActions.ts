import { omitIngestionChange } from '../domain/journal/experienceDraft';
import type { Draft, ExperienceDraft } from '../domain/schemas/drafts';
import { applyCompletedMerges } from './completedMerges';
import type { Store } from './store';

export function findExperienceDraft(
  store: Store,
  experienceId: string,
): ExperienceDraft | undefined {
  const { drafts } = store.getState();
  return drafts
    .filter((draft) => draft.kind === 'experience')
    .find(({ id }) => id === experienceId);
}

export function saveDraft(store: Store, draft: Draft): Promise<void> {
  return store.enqueueWrite(async (repository) => {
    const state = store.getState();
    const savedDraft = draft.kind === 'experience' ? applyCompletedMerges(state, draft) : draft;
    const drafts = [...state.drafts.filter(({ id }) => id !== draft.id), savedDraft];
    await repository.writeDrafts(drafts);
    store.setState({ drafts });
  });
}

export function deleteDraft(store: Store, draftId: string): Promise<void> {
  return store.enqueueWrite(async (repository) => {
    const state = store.getState();
    const drafts = state.drafts.filter(({ id }) => id !== draftId);
    if (drafts.length < state.drafts.length) {
      await repository.writeDrafts(drafts);
      store.setState({
        drafts,
        recoveredDraftIds: state.recoveredDraftIds.filter((id) => id !== draftId),
      });
    }
  });
}

/** Call before changing a stored ingestion, so that saving an older draft cannot revert it. */
export async function discardIngestionDraft(
  store: Store,
  experienceId: string,
  ingestionId: string,
): Promise<void> {
  const draft = findExperienceDraft(store, experienceId);
  if (draft !== undefined) {
    await saveDraft(store, omitIngestionChange(draft, ingestionId));
  }
}
