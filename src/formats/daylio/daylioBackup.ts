import { z } from 'zod';
import type { ImportedMoodEntry } from '../../domain/import/importedJournal';
import { joinParagraphs } from '../../domain/import/importText';
import { addCount, type ReasonCounts } from '../../domain/import/reasons';
import type { MoodLevel } from '../../domain/schemas/moodEntry';
import { toMinuteOfDay } from '../../domain/time/localTime';
import { flatMapInBatches } from '../../lib/progress';
import { parseDate } from '../fields/date';
import type { JsonFormat } from '../format';
import {
  countDropped,
  droppedValueSchema,
  externalIdSchema,
  hasKey,
  parseOrSkip,
  parseStructure,
  recordListSchema,
} from '../jsonRecords';
import { convertHtmlToText } from './noteHtml';

const SOURCE = 'Daylio';

/** Daylio's group 1 is the best mood. */
const LEVELS_BY_GROUP_ID: Partial<Record<number, MoodLevel>> = { 1: 5, 2: 4, 3: 3, 4: 2, 5: 1 };

const backupSchema = z.object({
  customMoods: z.array(z.object({ id: externalIdSchema, mood_group_id: z.number() })),
  tags: z.array(z.object({ id: externalIdSchema, name: z.string().nullish() })).nullish(),
  dayEntries: recordListSchema,
  goalEntries: droppedValueSchema,
  milestones: droppedValueSchema,
});

const entrySchema = z.object({
  year: z.int(),
  /** 0 is January. */
  month: z.int(),
  day: z.int(),
  hour: z.int().nullish(),
  minute: z.int().nullish(),
  /** An ID in `customMoods`, not a level. */
  mood: externalIdSchema,
  tags: z.array(externalIdSchema).nullish(),
  note_title: z.string().nullish(),
  note: z.string().nullish(),
  assets: droppedValueSchema,
  scaleValues: droppedValueSchema,
  isFavorite: droppedValueSchema,
});

interface BackupContext {
  levelsByMoodId: ReadonlyMap<string, MoodLevel | undefined>;
  tagsById: ReadonlyMap<string, string>;
  counts: ReasonCounts;
}

function convertEntry(
  entry: z.infer<typeof entrySchema>,
  { levelsByMoodId, tagsById, counts }: BackupContext,
): ImportedMoodEntry[] {
  const date = parseDate(`${entry.year}-${entry.month + 1}-${entry.day}`);
  const mood = levelsByMoodId.get(entry.mood);
  if ('error' in date || mood === undefined) {
    addCount(counts, 'error' in date ? 'invalidDate' : 'unreadableRecord');
    return [];
  }
  countDropped(counts, 'attachment', entry.assets);
  countDropped(counts, 'scaleValue', entry.scaleValues);
  countDropped(counts, 'favoriteMark', entry.isFavorite);
  return [
    {
      date: date.value,
      mood,
      tags: (entry.tags ?? []).flatMap((id) => tagsById.get(id) ?? []),
      note: joinParagraphs([entry.note_title?.trim(), convertHtmlToText(entry.note ?? '')]),
      sortKey: toMinuteOfDay({ hour: entry.hour ?? 0, minute: entry.minute ?? 0 }),
    },
  ];
}

export const daylioBackupFormat: JsonFormat = {
  matchesJson: (json) => hasKey(json, 'dayEntries'),

  async parseJson(json, { onProgress }) {
    const { customMoods, tags, dayEntries, goalEntries, milestones } = parseStructure(
      backupSchema,
      json,
      SOURCE,
    );
    const counts: ReasonCounts = {};
    countDropped(counts, 'goalEntry', goalEntries);
    countDropped(counts, 'importantDay', milestones);
    const context: BackupContext = {
      levelsByMoodId: new Map(
        customMoods.map((mood) => [mood.id, LEVELS_BY_GROUP_ID[mood.mood_group_id]]),
      ),
      tagsById: new Map(tags?.map(({ id, name }) => [id, name ?? ''])),
      counts,
    };
    const moodEntries = await flatMapInBatches(
      dayEntries,
      (record) =>
        parseOrSkip(entrySchema, record, counts).flatMap((entry) => convertEntry(entry, context)),
      onProgress,
    );
    return { source: SOURCE, experiences: [], moodEntries, counts };
  },
};
