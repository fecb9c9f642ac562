import type { ReflectionDraft } from '../domain/schemas/drafts';
import { applyChangedFields } from '../lib/changedFields';
import { findDraft, planDraftRemoval } from './draftActions';
import { planExperienceUpdate, requireExperience } from './experienceActions';
import type { Store } from './store';
import type { StoreState } from './storeState';

/** Differs from `experienceId`, which identifies the draft of the experience editor. */
function getReflectionDraftId(experienceId: string): string {
  return `reflection:${experienceId}`;
}

export function hasReflectionDraft({ drafts }: StoreState, experienceId: string): boolean {
  return drafts.some(({ id }) => id === getReflectionDraftId(experienceId));
}

/** Returns the stored draft of the experience's notes, or else one that changes nothing. */
export function getReflectionDraft(store: Store, experienceId: string): ReflectionDraft {
  const id = getReflectionDraftId(experienceId);
  const storedDraft = findDraft(store, 'reflection', id);
  if (storedDraft !== undefined) {
    return storedDraft;
  }
  const original = { notes: requireExperience(store, experienceId).notes.trim() };
  return { kind: 'reflection', id, experienceId, original, edited: original };
}

/** Stores the notes if `draft` changed them, and removes the stored draft in the same commit. */
export function saveReflection(store: Store, draft: ReflectionDraft): Promise<void> {
  return store.commitChange(() => ({
    ...planExperienceUpdate(store, draft.experienceId, ({ notes }) =>
      applyChangedFields({ notes }, draft),
    ),
    ...planDraftRemoval(store, ({ id }) => id === draft.id),
  }));
}
