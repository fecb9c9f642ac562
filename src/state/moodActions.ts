import { resolveFormSave, type FormSave } from '../domain/journal/formSave';
import { findConflictingEntry, type MoodEntryFields } from '../domain/mood/moodEntries';
import { UserFacingError } from '../lib/userFacingError';
import { planDraftRemoval } from './draftActions';
import type { Store } from './store';
import { commitUndoableChange, type Undo } from './undo';

interface MoodSave extends FormSave<MoodEntryFields> {
  /** A date has one entry. Another one is deleted if it has this ID, and else fails the save. */
  replacedEntryId?: string;
  /** The form's draft, if its ID is not that of `edited`. */
  draftId?: string;
}

export function saveMoodEntry(store: Store, save: MoodSave): Promise<Undo> {
  const { replacedEntryId, draftId = save.edited.id } = save;
  return commitUndoableChange(store, ({ moodEntries }) => {
    const entry = resolveFormSave<MoodEntryFields>(moodEntries, save, 'mood entry');
    const conflictingEntry = findConflictingEntry(moodEntries, entry);
    if (conflictingEntry !== undefined && conflictingEntry.id !== replacedEntryId) {
      throw new UserFacingError('That day already has a mood entry, so nothing was saved.');
    }
    return {
      savedRecords: { moodEntries: [{ ...entry, updatedAt: store.createTimestamp() }] },
      deletedIds: conflictingEntry && { moodEntries: [conflictingEntry.id] },
      ...planDraftRemoval(store, ({ id }) => id === draftId || id === conflictingEntry?.id),
    };
  });
}

export function deleteMoodEntry(store: Store, moodEntryId: string): Promise<Undo> {
  return commitUndoableChange(store, () => ({
    deletedIds: { moodEntries: [moodEntryId] },
    ...planDraftRemoval(store, ({ id }) => id === moodEntryId),
  }));
}
