import { findConflictingEntry, type MoodEntryFields } from '../domain/mood/moodEntries';
import { UserFacingError } from '../lib/userFacingError';
import type { Store } from './store';

/**
 * Creates or updates the entry with `fields.id`. A date has one entry, so another entry on
 * `fields.date` is deleted if its ID is `replacedEntryId`, and makes the save fail otherwise.
 */
export function saveMoodEntry(
  store: Store,
  fields: MoodEntryFields,
  replacedEntryId?: string,
): Promise<void> {
  return store.commitChange(({ moodEntries }) => {
    const savedRecords = { moodEntries: [{ ...fields, updatedAt: store.createTimestamp() }] };
    const conflictingEntry = findConflictingEntry(moodEntries, fields);
    if (conflictingEntry === undefined) {
      return { savedRecords };
    }
    if (conflictingEntry.id !== replacedEntryId) {
      throw new UserFacingError('That day already has a mood entry, so nothing was saved.');
    }
    return { savedRecords, deletedIds: { moodEntries: [conflictingEntry.id] } };
  });
}

export function deleteMoodEntry(store: Store, moodEntryId: string): Promise<void> {
  return store.commitChange(() => ({ deletedIds: { moodEntries: [moodEntryId] } }));
}
