import { MOOD_LABELS, type MoodEntry } from '../../domain/schemas/moodEntry';
import { serializeCsv, type CsvColumn, type CsvOptions } from './serializeCsv';

export const TAG_SEPARATOR = ' | ';

const COLUMNS: readonly CsvColumn<MoodEntry>[] = [
  { header: 'Date', getCell: ({ date }) => date },
  { header: 'Mood (1 to 5)', getCell: ({ mood }) => String(mood) },
  { header: 'Mood', getCell: ({ mood }) => MOOD_LABELS[mood] },
  { header: 'Tags', getCell: ({ tags }) => tags.join(TAG_SEPARATOR), isPrivate: true },
  { header: 'Note', getCell: ({ note }) => note, isPrivate: true },
];

/** `entries` are newest first. The rows are oldest first. */
export function serializeMoodCsv(
  entries: readonly MoodEntry[],
  options: CsvOptions,
): Promise<string> {
  return serializeCsv([...entries].reverse(), COLUMNS, options);
}
