import { z } from 'zod';
import type { ImportedMoodEntry } from '../domain/import/importedJournal';
import { addCount, type ReasonCounts } from '../domain/import/reasons';
import { moodLevelSchema } from '../domain/schemas/moodEntry';
import type { LocalDate } from '../domain/time/localDate';
import { flatMapInBatches } from '../lib/progress';
import type { JsonFormat } from './format';
import {
  countDropped,
  droppedValueSchema,
  externalDateSchema,
  externalNumberSchema,
  hasKey,
  parseOrSkip,
  recordListSchema,
} from './jsonRecords';

const SCORE_KEYS = ['scores', 'entries', 'mood'];

/** The score is `mood` in generation 1, `value` in generation 2 and `scores` in generation 3. */
const entrySchema = z.object({
  type: z.string().nullish(),
  mood: z.unknown().optional(),
  value: z.unknown().optional(),
  scores: z.array(z.unknown()).nullish(),
  notes: z.string().nullish(),
  isHighlighted: droppedValueSchema,
  emotions: z.array(z.string()).nullish(),
  tags: z.array(z.object({ entries: z.array(z.string()).nullish() })).nullish(),
});

/** Generation 2 nests its entries. In the others, the day is the entry. */
const daySchema = entrySchema.extend({
  date: externalDateSchema,
  entries: z.array(entrySchema).min(1).nullish(),
});

const scoresSchema = z.array(externalNumberSchema.pipe(moodLevelSchema)).min(1);

/** Returns one entry per score. The first holds the note and the tags. */
function convertEntry(
  entry: z.infer<typeof entrySchema>,
  date: LocalDate,
  counts: ReasonCounts,
): ImportedMoodEntry[] {
  if ((entry.type ?? 'mood').toLowerCase() !== 'mood') {
    addCount(counts, 'nonMoodRecord');
    return [];
  }
  countDropped(counts, 'favoriteMark', entry.isHighlighted);
  const scores = parseOrSkip(scoresSchema, entry.scores ?? [entry.value ?? entry.mood], counts);
  const categoryTags = (entry.tags ?? []).flatMap((category) => category.entries ?? []);
  return scores.flat().map((mood, index) => ({
    date,
    mood,
    tags: index === 0 ? [...(entry.emotions ?? []), ...categoryTags] : [],
    note: index === 0 ? (entry.notes ?? '') : '',
    sortKey: 0,
  }));
}

function parseDay(record: unknown, counts: ReasonCounts): ImportedMoodEntry[] {
  return parseOrSkip(daySchema, record, counts).flatMap((day) =>
    (day.entries ?? [day]).flatMap((entry) => convertEntry(entry, day.date, counts)),
  );
}

export const pixelsFormat: JsonFormat = {
  matchesJson: (json) =>
    Array.isArray(json) &&
    json.some((day) => hasKey(day, 'date') && SCORE_KEYS.some((key) => key in day)),

  async parseJson(json, { onProgress }) {
    const counts: ReasonCounts = {};
    const days = recordListSchema.parse(json);
    const moodEntries = await flatMapInBatches(days, (day) => parseDay(day, counts), onProgress);
    return { source: 'Pixels', experiences: [], moodEntries, counts };
  },
};
