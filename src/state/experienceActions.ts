import { applyDraft, createEmptyExperience } from '../domain/journal/experienceDraft';
import { findExperience } from '../domain/journal/snapshot';
import type { ExperienceDraft } from '../domain/schemas/drafts';
import type { Experience } from '../domain/schemas/experience';
import { UserFacingError } from '../lib/userFacingError';
import { deleteDraft } from './draftActions';
import type { Store } from './store';

/** Creates the experience with the draft's ID, or updates it if it exists. */
export function saveExperience(store: Store, draft: ExperienceDraft): Promise<void> {
  return store.commitChange((journal) => {
    const timestamp = store.createTimestamp();
    const experience =
      findExperience(journal, draft.id)?.record ?? createEmptyExperience(draft.id, timestamp);
    const editedExperience = applyDraft(experience, draft);
    return { savedRecords: { experiences: [{ ...editedExperience, updatedAt: timestamp }] } };
  });
}

/** `getChangedFields` receives the latest stored version, so overlapping updates lose nothing. */
export function updateExperience(
  store: Store,
  experienceId: string,
  getChangedFields: (experience: Experience) => Partial<Experience>,
): Promise<void> {
  return store.commitChange((journal) => {
    const experience = findExperience(journal, experienceId)?.record;
    if (experience === undefined) {
      throw new UserFacingError('This experience has been deleted.');
    }
    const updatedExperience = {
      ...experience,
      ...getChangedFields(experience),
      updatedAt: store.createTimestamp(),
    };
    return { savedRecords: { experiences: [updatedExperience] } };
  });
}

/** Also deletes the draft, which holds a copy of the title and notes. */
export async function deleteExperience(store: Store, experienceId: string): Promise<void> {
  await deleteDraft(store, experienceId);
  await store.commitChange(() => ({ deletedIds: { experiences: [experienceId] } }));
}
