import type { MoodEntryFields } from '../../../domain/mood/moodEntries';
import type { MoodDraft } from '../../../domain/schemas/drafts';
import type { MoodEntry } from '../../../domain/schemas/moodEntry';
import type { LocalDate } from '../../../domain/time/localDate';
import { applyChangedFields, isSameValue } from '../../../lib/changedFields';

export function toMoodDraft(entry: MoodEntryFields): MoodDraft {
  const { id, date, mood, sleep = null, craving = null, tags, note } = entry;
  return { kind: 'moodEntry', id, date, mood, sleep, craving, tags, note };
}

/** A new entry starts with everything but the mood of the entry that it would replace. */
export function createMoodDraft(
  moodEntries: readonly MoodEntry[],
  id: string,
  date: LocalDate,
): MoodDraft {
  const replacedEntry = moodEntries.find((entry) => entry.date === date);
  return replacedEntry === undefined
    ? { kind: 'moodEntry', id, date, mood: null, sleep: null, craving: null, tags: [], note: '' }
    : { ...toMoodDraft(replacedEntry), id, mood: null };
}

/** Moves the draft of a new entry to `date`. Only what the user entered moves with it. */
export function moveNewDraft(
  moodEntries: readonly MoodEntry[],
  draft: MoodDraft,
  date: LocalDate,
): MoodDraft {
  return applyChangedFields(createMoodDraft(moodEntries, draft.id, date), {
    original: createMoodDraft(moodEntries, draft.id, draft.date),
    edited: draft,
  });
}

export function hasMoodChanges(draft: MoodDraft, baseline: MoodDraft): boolean {
  const sortTags = ({ tags, ...fields }: MoodDraft): MoodDraft => ({
    ...fields,
    tags: [...tags].sort(),
  });
  return !isSameValue(sortTags(draft), sortTags(baseline));
}
