import { groupBy } from '../../lib/arrays/groupBy';
import { flatMapInBatches, type ProgressListener } from '../../lib/progress';
import { listDistinctTags } from '../mood/tags';
import {
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  moodLevelSchema,
  type MoodEntry,
  type MoodLevel,
  type OptionalScale,
} from '../schemas/moodEntry';
import type { LocalDate } from '../time/localDate';
import { getLocalDate } from '../time/localTime';
import type { ImportedMoodEntry } from './importedJournal';
import { joinParagraphs, truncateNote } from './importText';
import type { PlanContext } from './planContext';
import type { ImportQuestion } from './questions';
import { addCount } from './reasons';

function getMeanLevel(levels: readonly MoodLevel[]): MoodLevel {
  const levelSum = levels.reduce((sum, level) => sum + level, 0);
  return moodLevelSchema.parse(Math.round(levelSum / levels.length));
}

function mergeOptionalLevels(
  entries: readonly ImportedMoodEntry[],
  scale: OptionalScale,
): MoodLevel | undefined {
  const levels = entries.flatMap((entry) => entry[scale] ?? []);
  return levels.length === 0 ? undefined : getMeanLevel(levels);
}

function mergeTags(entries: readonly ImportedMoodEntry[]): string[] {
  const tags = entries.flatMap((entry) => entry.tags.map((tag) => tag.trim())).filter(Boolean);
  return listDistinctTags([{ tags }]);
}

/**
 * Returns no record if a label has no level. The mean of the other entries would be wrong, and
 * once stored it would block a later import of that date.
 */
function mergeMoodEntries(
  date: LocalDate,
  entries: readonly ImportedMoodEntry[],
  { levelsByMoodLabel, counts, createId, importedAt }: PlanContext,
): MoodEntry[] {
  const levels = entries.map(({ mood }) =>
    typeof mood === 'string' ? levelsByMoodLabel.get(mood) : mood,
  );
  if (!levels.every((level) => typeof level === 'number')) {
    addCount(counts, 'unassignedMoodDate');
    return [];
  }
  if (entries.length > 1) {
    addCount(counts, 'mergedMoodDate');
  }
  const sortedEntries = [...entries].sort((first, second) => first.sortKey - second.sortKey);
  const allTags = mergeTags(sortedEntries);
  const tags = allTags.filter((tag) => tag.length <= MAX_TAG_LENGTH).slice(0, MAX_TAG_COUNT);
  const movedTags = allTags.filter((tag) => !tags.includes(tag));
  addCount(counts, 'movedTag', movedTags.length);
  const note = joinParagraphs([
    ...sortedEntries.map((entry) => entry.note),
    movedTags.length === 0 ? null : `More tags: ${movedTags.join(', ')}`,
  ]);
  return [
    {
      id: createId(),
      date,
      mood: getMeanLevel(levels),
      sleep: mergeOptionalLevels(entries, 'sleep'),
      craving: mergeOptionalLevels(entries, 'craving'),
      tags,
      note: truncateNote(note, counts),
      updatedAt: importedAt,
    },
  ];
}

/** Returns the number that `label` begins with. A word sorts after any number. */
function getScore(label: string): number {
  return /^\d/.test(label) ? parseFloat(label) : Number.MAX_VALUE;
}

function listMoodQuestions(
  entries: readonly ImportedMoodEntry[],
  { answers, levelsByMoodLabel }: PlanContext,
): ImportQuestion[] {
  const texts = entries.map(({ mood }) => mood).filter((mood) => typeof mood === 'string');
  const labels = [...groupBy(texts.sort(), (text) => text)]
    .map(([label, occurrences]) => ({
      label,
      entryCount: occurrences.length,
      level: levelsByMoodLabel.get(label) ?? null,
    }))
    .sort(
      (first, second) =>
        getScore(first.label) - getScore(second.label) || second.entryCount - first.entryCount,
    );
  const isOpen = labels.some(({ label }) => !answers.moodLevels?.has(label));
  return labels.length === 0 ? [] : [{ kind: 'moodLevels', isOpen, labels }];
}

export async function planMoodEntries(
  entries: readonly ImportedMoodEntry[],
  context: PlanContext,
  onProgress: ProgressListener,
): Promise<{ moodEntries: MoodEntry[]; questions: ImportQuestion[] }> {
  const { snapshot, nowMs, counts } = context;
  const today = getLocalDate(nowMs, context.timeZone);
  const pastEntries = entries.filter(({ date }) => date <= today);
  addCount(counts, 'futureRecord', entries.length - pastEntries.length);
  const entriesByDate = groupBy(pastEntries, ({ date }) => date);
  for (const { date } of snapshot.moodEntries) {
    if (entriesByDate.delete(date)) {
      addCount(counts, 'existingMoodDate');
    }
  }
  const moodEntries = await flatMapInBatches(
    [...entriesByDate],
    ([date, dateEntries]) => mergeMoodEntries(date, dateEntries, context),
    onProgress,
  );
  return { moodEntries, questions: listMoodQuestions([...entriesByDate.values()].flat(), context) };
}
