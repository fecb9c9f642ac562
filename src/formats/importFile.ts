import { z } from 'zod';
import type { ParseResult } from '../domain/dose/parseDose';
import type {
  ImportedExperience,
  ImportedIngestion,
  ImportedMoodEntry,
} from '../domain/import/importedJournal';
import { assertRecordCount } from '../domain/journal/limits';
import { flatMapInBatches, splitProgress } from '../domain/progress';
import { experienceSchema } from '../domain/schemas/experience';
import { noteSchema } from '../domain/schemas/fields';
import { moodEntrySchema, moodLevelSchema } from '../domain/schemas/moodEntry';
import type { LocalDate } from '../domain/time/localDate';
import { getLocalDate } from '../domain/time/localTime';
import { parseDate } from './fields/date';
import { parseIngestionFields } from './fields/ingestionFields';
import { quoteValue, requireField } from './fields/requireField';
import { requireRecord } from './fields/requireRecord';
import type { JsonFormat, ParseOptions } from './format';
import { hasKey, recordListSchema } from './jsonRecords';

const fileSchema = z.object({
  version: z.literal([1, '1'], 'It must be 1, the only version that this app reads.'),
  experiences: recordListSchema,
  moods: recordListSchema,
});

const fileExperienceSchema = z.compile(
  z.object({
    title: experienceSchema.shape.title.nullish(),
    notes: noteSchema.nullish(),
    ingestions: z.array(z.unknown()).min(1, 'An experience needs at least one ingestion.'),
  }),
);

const fileIngestionSchema = z.compile(
  z.object({
    substance: z.string(),
    route: z.string().nullish(),
    dose: z.union([z.number(), z.string()], 'This must be a number.').nullish(),
    unit: z.string().nullish(),
    time: z.string(),
    isEstimate: z.boolean().nullish(),
    note: noteSchema.nullish(),
  }),
);

const fileMoodSchema = z.object({
  date: z.string(),
  mood: z.preprocess((mood) => (typeof mood === 'string' ? Number(mood) : mood), moodLevelSchema),
  tags: moodEntrySchema.shape.tags.nullish(),
  note: noteSchema.nullish(),
});

function parseIngestion(json: unknown, name: string, options: ParseOptions): ImportedIngestion {
  const record = requireRecord(fileIngestionSchema, json, name);
  const fields = {
    substance: record.substance.trim(),
    route: record.route?.trim() ?? '',
    dose: String(record.dose ?? '').trim(),
    unit: record.unit?.trim() ?? '',
    time: record.time.trim(),
    isEstimate: record.isEstimate ?? false,
    note: record.note ?? '',
  };
  return parseIngestionFields(fields, name, options);
}

function parseExperience(json: unknown, name: string, options: ParseOptions): ImportedExperience {
  const { title, notes, ingestions } = requireRecord(fileExperienceSchema, json, name);
  return {
    title: title?.trim() ?? '',
    notes: notes ?? '',
    isFavorite: false,
    ingestions: ingestions.map((ingestion, index) =>
      parseIngestion(ingestion, `${name}, ingestion ${index + 1}`, options),
    ),
    timedNotes: [],
  };
}

function parseMoodDate(text: string, today: LocalDate): ParseResult<LocalDate> {
  const result = parseDate(text);
  return 'value' in result && result.value > today
    ? { error: `${quoteValue(text)} is in the future.` }
    : result;
}

function parseMoodEntry(json: unknown, name: string, today: LocalDate): ImportedMoodEntry {
  const { date, mood, tags, note } = requireRecord(fileMoodSchema, json, name);
  return {
    date: requireField(parseMoodDate(date, today), name, 'date'),
    mood,
    tags: tags ?? [],
    note: note ?? '',
    sortKey: 0,
  };
}

/** The app's own JSON format. It is strict: the first invalid field refuses the whole file. */
export const importFileFormat: JsonFormat = {
  matchesJson: (json) => hasKey(json, 'experiences') || hasKey(json, 'moods'),

  async parseJson(json, options) {
    const file = requireRecord(fileSchema, json, 'File');
    assertRecordCount('experiences', file.experiences.length);
    const today = getLocalDate(options.nowMs, options.timeZone);
    const [onExperienceProgress, onMoodProgress] = splitProgress(
      options.onProgress,
      file.experiences.length,
      file.moods.length,
    );
    const experiences = await flatMapInBatches(
      file.experiences,
      (record, index) => [parseExperience(record, `Experience ${index + 1}`, options)],
      onExperienceProgress,
    );
    const moodEntries = await flatMapInBatches(
      file.moods,
      (record, index) => [parseMoodEntry(record, `Mood entry ${index + 1}`, today)],
      onMoodProgress,
    );
    return { source: 'JSON file', experiences, moodEntries, counts: {} };
  },
};
