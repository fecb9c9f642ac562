import { sliceByDateRange } from '../journal/sortedRecords';
import {
  OPTIONAL_SCALES,
  type MoodEntry,
  type MoodLevel,
  type OptionalScale,
} from '../schemas/moodEntry';
import type { DateRange } from '../time/dateRange';
import { addDays, type LocalDate } from '../time/localDate';

/** A validated entry that has not been stored yet. */
export type MoodEntryFields = Omit<MoodEntry, 'updatedAt'>;

/** Returns the optional scales that `entry` rates. */
export function listOptionalLevels(
  entry: Pick<MoodEntry, OptionalScale>,
): { scale: OptionalScale; level: MoodLevel }[] {
  return OPTIONAL_SCALES.flatMap((scale) => {
    const level = entry[scale];
    return level === undefined ? [] : { scale, level };
  });
}

/** Returns the other entry on the same date, which saving this one would replace. */
export function findConflictingEntry(
  moodEntries: readonly MoodEntry[],
  { id, date }: Pick<MoodEntry, 'id' | 'date'>,
): MoodEntry | undefined {
  return moodEntries.find((entry) => entry.date === date && entry.id !== id);
}

/** Returns the entries in `range`. `moodEntries` is newest first. */
export function indexEntriesByDate(
  moodEntries: readonly MoodEntry[],
  range: DateRange,
): Map<LocalDate, MoodEntry> {
  return new Map(sliceByDateRange(moodEntries, range).map((entry) => [entry.date, entry]));
}

/** Returns the latest date before `today` that has no entry. `moodEntries` is newest first. */
export function findLatestMissingDate(
  moodEntries: readonly MoodEntry[],
  today: LocalDate,
): LocalDate {
  let missingDate = addDays(today, -1);
  for (const { date } of moodEntries) {
    if (date === missingDate) {
      missingDate = addDays(date, -1);
    }
  }
  return missingDate;
}
