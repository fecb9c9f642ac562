import type { Draft } from '../domain/schemas/drafts';
import { applyCompletedMerges } from './completedMerges';
import type { Store } from './store';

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
