import { applyChangedFields, hasEditConflict, type Edit } from '../../lib/changedFields';
import { applyIngestionEdit } from '../ingestion/ingestionEdit';
import type { ExperienceDraft } from '../schemas/drafts';
import type { Experience } from '../schemas/experience';
import type { Ingestion } from '../schemas/ingestion';
import { toDatedIngestions, type DatedIngestion } from './datedRecords';
import { upsertById, type FormSave } from './formSave';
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

export function createEmptyDraft(id: string): ExperienceDraft {
  const values = { title: '', notes: '', rating: null, ingestions: [] };
  return { kind: 'experience', id, ...values, removedIngestionIds: [] };
}

/** Returns a draft of the stored `experience` that changes nothing. */
export function createExperienceDraft({ id, title, notes, rating }: Experience): ExperienceDraft {
  const original = { title, notes, rating, ingestions: [] };
  return { kind: 'experience', id, ...original, removedIngestionIds: [], original };
}

/** Returns `draft` with an ingestion added or edited. */
export function saveDraftIngestion(
  draft: ExperienceDraft,
  { original, edited }: FormSave<Ingestion>,
): ExperienceDraft {
  const ingestions = upsertById(draft.ingestions, edited);
  const isFirstEdit = original !== undefined && ingestions.length > draft.ingestions.length;
  return {
    ...draft,
    ingestions,
    original:
      isFirstEdit && draft.original !== undefined
        ? { ...draft.original, ingestions: upsertById(draft.original.ingestions, original) }
        : draft.original,
  };
}

/** Returns `draft` without its edit or removal of one ingestion. */
export function omitIngestionChange(draft: ExperienceDraft, ingestionId: string): ExperienceDraft {
  const isOther = ({ id }: Ingestion): boolean => id !== ingestionId;
  const { original } = draft;
  return {
    ...draft,
    ingestions: draft.ingestions.filter(isOther),
    removedIngestionIds: draft.removedIngestionIds.filter((id) => id !== ingestionId),
    original: original && { ...original, ingestions: original.ingestions.filter(isOther) },
  };
}

/** An edited ingestion that is no longer in `storedIngestions` stays deleted. */
function applyIngestionChanges(
  storedIngestions: readonly Ingestion[],
  draft: ExperienceDraft,
): Ingestion[] {
  const ingestionsById = new Map(storedIngestions.map((ingestion) => [ingestion.id, ingestion]));
  for (const edited of draft.ingestions) {
    const original = draft.original?.ingestions.find(({ id }) => id === edited.id);
    const stored = ingestionsById.get(edited.id);
    if (original === undefined) {
      ingestionsById.set(edited.id, edited);
    } else if (stored !== undefined) {
      ingestionsById.set(edited.id, applyIngestionEdit(stored, { original, edited }));
    }
  }
  draft.removedIngestionIds.forEach((id) => ingestionsById.delete(id));
  return [...ingestionsById.values()];
}

/** Returns the ingestions that the experience will have once `draft` is saved, oldest first. */
export function listDraftIngestions(
  journal: JournalSnapshot,
  draft: ExperienceDraft,
): DatedIngestion[] {
  const storedIngestions = findExperience(journal, draft.id)?.record.ingestions ?? [];
  const ingestions = applyIngestionChanges(storedIngestions, draft);
  return toDatedIngestions({ id: draft.id, ingestions }, journal.settings.dayStartHour);
}

/** Returns `ingestions` with the draft's experience as it will be once saved, newest first. */
export function overlayDraft(
  journal: JournalSnapshot,
  ingestions: readonly DatedIngestion[],
  draft: ExperienceDraft | undefined,
): readonly DatedIngestion[] {
  return draft === undefined
    ? ingestions
    : listDraftIngestions(journal, draft)
        .reverse()
        .concat(ingestions.filter(({ experienceId }) => experienceId !== draft.id))
        .sort((first, second) => second.timeMs - first.timeMs);
}

type Reflection = Pick<Experience, 'title' | 'notes' | 'rating'>;

function toReflection({ title, notes, rating }: Reflection): Reflection {
  return { title: title.trim(), notes: notes.trim(), rating };
}

function getReflectionEdit(experience: Experience, draft: ExperienceDraft): Edit<Reflection> {
  return { original: toReflection(draft.original ?? experience), edited: toReflection(draft) };
}

/** Returns `experience` with only what `draft` changed. */
export function applyDraft(experience: Experience, draft: ExperienceDraft): Experience {
  return {
    ...experience,
    ...applyChangedFields(experience, getReflectionEdit(experience, draft)),
    ingestions: applyIngestionChanges(experience.ingestions, draft),
  };
}

/** True if `draft` would overwrite a title, notes or a rating that was saved after it was opened. */
export function hasDraftConflict(experience: Experience, draft: ExperienceDraft): boolean {
  return hasEditConflict(toReflection(experience), getReflectionEdit(experience, draft));
}
