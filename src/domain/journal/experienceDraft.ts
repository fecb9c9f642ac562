import type { ExperienceDraft } from '../schemas/drafts';
import type { Experience } from '../schemas/experience';
import type { Ingestion } from '../schemas/ingestion';
import { findExperience, type JournalSnapshot } from './snapshot';

/** The result is not valid until it has an ingestion. */
export function createEmptyExperience(id: string, createdAt: string): Experience {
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

/** Returns a draft that changes nothing. */
export function createExperienceDraft({ id, title, notes, rating }: Experience): ExperienceDraft {
  return { kind: 'experience', id, title, notes, rating, ingestions: [], removedIngestionIds: [] };
}

function applyIngestionChanges(
  storedIngestions: readonly Ingestion[],
  { ingestions, removedIngestionIds }: ExperienceDraft,
): Ingestion[] {
  const ingestionsById = new Map(
    [...storedIngestions, ...ingestions].map((ingestion) => [ingestion.id, ingestion]),
  );
  return [...ingestionsById.values()].filter(({ id }) => !removedIngestionIds.includes(id));
}

/** Returns the ingestions that the experience will have once `draft` is saved. */
export function listDraftIngestions(journal: JournalSnapshot, draft: ExperienceDraft): Ingestion[] {
  return applyIngestionChanges(findExperience(journal, draft.id)?.record.ingestions ?? [], draft);
}

export function applyDraft(experience: Experience, draft: ExperienceDraft): Experience {
  return {
    ...experience,
    title: draft.title.trim(),
    notes: draft.notes.trim(),
    rating: draft.rating,
    ingestions: applyIngestionChanges(experience.ingestions, draft),
  };
}

/** Returns `draft` without its edit or removal of one ingestion. */
export function omitIngestionChange(draft: ExperienceDraft, ingestionId: string): ExperienceDraft {
  return {
    ...draft,
    ingestions: draft.ingestions.filter(({ id }) => id !== ingestionId),
    removedIngestionIds: draft.removedIngestionIds.filter((id) => id !== ingestionId),
  };
}
