import { omitIngestionChange } from '../domain/journal/experienceDraft';
import type { Draft, ExperienceDraft } from '../domain/schemas/drafts';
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
  return store.commitChange(() => ({
    drafts: [...store.getState().drafts.filter(({ id }) => id !== draft.id), draft],
  }));
}

export function deleteDraft(store: Store, draftId: string): Promise<void> {
  return store.commitChange(() => {
    const { drafts } = store.getState();
    const otherDrafts = drafts.filter(({ id }) => id !== draftId);
    return otherDrafts.length < drafts.length ? { drafts: otherDrafts } : {};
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
