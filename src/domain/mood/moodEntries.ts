import type { MoodEntry } from '../schemas/moodEntry';
import type { LocalDate } from '../time/localDate';

/** A validated entry that has not been stored yet. */
export type MoodEntryFields = Omit<MoodEntry, 'updatedAt'>;

/** Returns the other entry on the same date, which saving this one would replace. */
export function findConflictingEntry(
  moodEntries: readonly MoodEntry[],
  { id, date }: Pick<MoodEntry, 'id' | 'date'>,
): MoodEntry | undefined {
  return moodEntries.find((entry) => entry.date === date && entry.id !== id);
}

/** Returns the entries from `startDate` to `endDate`, inclusive. `moodEntries` is newest first. */
export function indexEntriesByDate(
  moodEntries: readonly MoodEntry[],
  startDate: LocalDate,
  endDate: LocalDate,
): Map<LocalDate, MoodEntry> {
  const entriesByDate = new Map<LocalDate, MoodEntry>();
  for (const entry of moodEntries) {
    if (entry.date < startDate) {
      break;
    }
    if (entry.date <= endDate) {
      entriesByDate.set(entry.date, entry);
    }
  }
  return entriesByDate;
}
