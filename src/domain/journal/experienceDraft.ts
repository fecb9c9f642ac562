import type { ExperienceDraft } from '../schemas/drafts';
import type { Experience } from '../schemas/experience';

/** The result is not valid until it has an ingestion. */
export function createExperience(id: string, createdAt: string): Experience {
  return {
    id,
    title: '',
    notes: '',
    rating: null,
    isFavorite: false,
    createdAt,
    updatedAt: createdAt,
    importedFrom: null,
    ingestions: [],
    timedNotes: [],
  };
}

export function toDraft({ id, title, notes, rating, ingestions }: Experience): ExperienceDraft {
  return { kind: 'experience', id, title, notes, rating, ingestions, removedIngestionIds: [] };
}

/** Keeps the ingestions that were added to `experience` after the draft was opened. */
export function applyDraft(experience: Experience, draft: ExperienceDraft): Experience {
  const knownIds = new Set([...draft.ingestions.map(({ id }) => id), ...draft.removedIngestionIds]);
  return {
    ...experience,
    title: draft.title.trim(),
    notes: draft.notes.trim(),
    rating: draft.rating,
    ingestions: [
      ...draft.ingestions,
      ...experience.ingestions.filter(({ id }) => !knownIds.has(id)),
    ],
  };
}
