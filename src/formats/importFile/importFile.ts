import type { ImportedExperience, ImportedMoodEntry } from '../../domain/import/importedJournal';
import { assertRecordCount } from '../../domain/journal/limits';
import type { LocalDate } from '../../domain/time/localDate';
import { getLocalDate } from '../../domain/time/localTime';
import type { ParseResult } from '../../lib/parseResult';
import { flatMapInBatches, splitProgress } from '../../lib/progress';
import { parseDate } from '../fields/date';
import { quoteValue, requireField } from '../fields/requireField';
import type { JsonFormat, ParseOptions } from '../format';
import { hasKey } from '../jsonRecords';
import { parseIngestion } from './ingestions';
import {
  fileExperienceSchema,
  fileMoodSchema,
  fileSchema,
  normalizeExperienceKeys,
  normalizeFileKeys,
  normalizeMoodKeys,
} from './recordSchemas';
import { requireRecord } from './requireRecord';

function parseExperience(json: unknown, name: string, options: ParseOptions): ImportedExperience {
  const record = requireRecord(fileExperienceSchema, normalizeExperienceKeys(json), name);
  return {
    title: record.title?.trim() ?? '',
    notes: record.notes ?? '',
    isFavorite: false,
    ingestions: record.ingestions.map((ingestion, index) =>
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
  const { date, mood, tags, note } = requireRecord(fileMoodSchema, normalizeMoodKeys(json), name);
  return {
    date: requireField(parseMoodDate(date, today), name, 'date'),
    mood,
    tags: tags ?? [],
    note: note ?? '',
    sortKey: 0,
  };
}

/** The app's own JSON format. It is strict: the first invalid field rejects the whole file. */
export const importFileFormat: JsonFormat = {
  matchesJson: (json) => hasKey(json, 'experiences') || hasKey(json, 'moods'),

  async parseJson(json, options) {
    const file = requireRecord(fileSchema, normalizeFileKeys(json), 'File');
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
