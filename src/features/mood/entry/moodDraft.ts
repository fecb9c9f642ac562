import type { Draft } from '../../../domain/schemas/drafts';
import type { MoodEntry } from '../../../domain/schemas/moodEntry';
import type { LocalDate } from '../../../domain/time/localDate';

export type MoodDraft = Extract<Draft, { kind: 'moodEntry' }>;

export function createEmptyMoodDraft(id: string, date: LocalDate): MoodDraft {
  return { kind: 'moodEntry', id, date, mood: null, tags: [], note: '' };
}

export function toMoodDraft({ id, date, mood, tags, note }: MoodEntry): MoodDraft {
  return { kind: 'moodEntry', id, date, mood, tags, note };
}

export function hasMoodChanges(draft: MoodDraft, baseline: MoodDraft): boolean {
  return (
    draft.date !== baseline.date ||
    draft.mood !== baseline.mood ||
    draft.note !== baseline.note ||
    draft.tags.some((tag) => !baseline.tags.includes(tag)) ||
    baseline.tags.some((tag) => !draft.tags.includes(tag))
  );
}

/** Returns the stored entry of `baseline` if another tab has changed it since. */
export function findChangedEntry(
  moodEntries: readonly MoodEntry[],
  baseline: MoodDraft,
): MoodEntry | undefined {
  return moodEntries.find(
    (entry) => entry.id === baseline.id && hasMoodChanges(toMoodDraft(entry), baseline),
  );
}
