import { recordSeenCombinations } from '../domain/combinations/seenCombinations';
import { applyDraft, createEmptyExperience } from '../domain/journal/experienceDraft';
import { createDeletedError, createDuplicateError } from '../domain/journal/formSave';
import type { JournalChange } from '../domain/journal/journal';
import { findExperience } from '../domain/journal/snapshot';
import type { Draft, ExperienceDraft } from '../domain/schemas/drafts';
import type { Experience } from '../domain/schemas/experience';
import { toSubstanceKey } from '../domain/schemas/substanceRef';
import { listBrandPreferences } from '../domain/substances/brandNames';
import { excludeNewMedications } from '../domain/substances/usageType';
import { partition } from '../lib/arrays/partition';
import { isEditorSheetDraft, planDraftRemoval } from './draftActions';
import type { Store } from './store';
import { commitUndoableChange, type Undo } from './undo';

// The `plan` functions read the store, so call them inside `createChange`.

function findStoredExperience(store: Store, experienceId: string): Experience | undefined {
  return findExperience(store.getState().journal, experienceId)?.record;
}

export function requireExperience(store: Store, experienceId: string): Experience {
  const experience = findStoredExperience(store, experienceId);
  if (experience === undefined) {
    throw createDeletedError('experience');
  }
  return experience;
}

/** Returns an experience with a new ID. It is not valid until it has an ingestion. */
export function createExperience(store: Store): Experience {
  return createEmptyExperience(store.createId(), store.createTimestamp());
}

/** Throws if one of `experiences` gains an ingestion whose ID the journal already holds. */
export function planExperienceSave(store: Store, ...experiences: Experience[]): JournalChange {
  const { journal } = store.getState();
  const storedIngestions = new Map(
    experiences
      .flatMap(({ id }) => findStoredExperience(store, id)?.ingestions ?? [])
      .map((ingestion) => [ingestion.id, ingestion]),
  );
  const ingestions = experiences.flatMap((experience) => experience.ingestions);
  const newIngestions = ingestions.filter(({ id }) => !storedIngestions.has(id));
  if (
    new Set(ingestions.map(({ id }) => id)).size < ingestions.length ||
    newIngestions.some(({ id }) => store.hasIngestion(id))
  ) {
    throw createDuplicateError('ingestion');
  }
  const updatedAt = store.createTimestamp();
  const change = {
    savedRecords: {
      experiences: experiences.map((experience) => ({ ...experience, updatedAt })),
      substancePreferences: listBrandPreferences(journal, ingestions),
    },
    // A new ingestion comes from a form that showed its notices.
    ...recordSeenCombinations(journal, newIngestions),
  };
  const savedKeys = ingestions
    .filter((item) => item !== storedIngestions.get(item.id))
    .map(({ substanceRef }) => toSubstanceKey(substanceRef));
  return excludeNewMedications(change, journal, savedKeys);
}

type GetChangedFields = (experience: Experience) => Partial<Experience>;

export function planExperienceUpdate(
  store: Store,
  experienceId: string,
  getChangedFields: GetChangedFields,
): JournalChange {
  const experience = requireExperience(store, experienceId);
  return planExperienceSave(store, { ...experience, ...getChangedFields(experience) });
}

/** Stores `records`, among which ingestions were moved. One that has none left is deleted. */
export function planRegrouping(store: Store, records: readonly Experience[]): JournalChange {
  const updatedAt = store.createTimestamp();
  const [keptRecords, emptyRecords] = partition(records, ({ ingestions }) => ingestions.length > 0);
  return {
    savedRecords: { experiences: keptRecords.map((record) => ({ ...record, updatedAt })) },
    deletedIds: { experiences: emptyRecords.map(({ id }) => id) },
  };
}

/** Returns a test for the drafts that edit `experience` or one of its entries. */
export function createDraftPredicate(experience: Experience): (draft: Draft) => boolean {
  const recordIds = new Set([experience, ...experience.ingestions].map(({ id }) => id));
  return (draft) =>
    recordIds.has('experienceId' in draft ? draft.experienceId : draft.id) ||
    isEditorSheetDraft(draft, experience.id);
}

/** Also deletes the drafts of `experience`, since they hold copies of its content. */
export function planExperienceDeletion(store: Store, experience: Experience): JournalChange {
  return {
    deletedIds: { experiences: [experience.id] },
    ...planDraftRemoval(store, createDraftPredicate(experience)),
  };
}

/** Stores what `draft` changed, and removes the stored draft in the same commit. */
export function saveExperience(store: Store, draft: ExperienceDraft): Promise<void> {
  return store.commitChange(() => {
    const experience =
      draft.original === undefined
        ? (findStoredExperience(store, draft.id) ??
          createEmptyExperience(draft.id, store.createTimestamp()))
        : requireExperience(store, draft.id);
    return {
      ...planExperienceSave(store, applyDraft(experience, draft)),
      ...planDraftRemoval(
        store,
        ({ id }) => id === draft.id || draft.removedIngestionIds.includes(id),
      ),
    };
  });
}

/** `getChangedFields` receives the latest stored version, so overlapping updates lose nothing. */
export function updateExperience(
  store: Store,
  experienceId: string,
  getChangedFields: GetChangedFields,
): Promise<void> {
  return store.commitChange(() => planExperienceUpdate(store, experienceId, getChangedFields));
}

/** Does nothing for an unknown ID. */
export function deleteExperience(store: Store, experienceId: string): Promise<Undo> {
  return commitUndoableChange(store, () => {
    const experience = findStoredExperience(store, experienceId);
    return experience === undefined ? {} : planExperienceDeletion(store, experience);
  });
}
