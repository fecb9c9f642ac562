import { OPTIONAL_SCALES, type MoodEntry, type MoodScale } from '../../domain/schemas/moodEntry';
import { LEVEL_LABELS, SCALE_NAMES } from '../../locale/moodLabels';
import { serializeCsv, type CsvColumn, type CsvOptions } from './serializeCsv';

export const TAG_SEPARATOR = ' | ';

/** Returns a column for the level and one for its label. Both are empty for an unrated scale. */
function createScaleColumns(scale: MoodScale): CsvColumn<MoodEntry>[] {
  return [
    { header: `${SCALE_NAMES[scale]} (1 to 5)`, getCell: (entry) => String(entry[scale] ?? '') },
    {
      header: SCALE_NAMES[scale],
      getCell(entry) {
        const level = entry[scale];
        return level === undefined ? '' : LEVEL_LABELS[scale][level];
      },
    },
  ];
}

/** Append new columns, because a user's formulas can refer to the others by index. */
const COLUMNS: readonly CsvColumn<MoodEntry>[] = [
  { header: 'Date', getCell: ({ date }) => date },
  ...createScaleColumns('mood'),
  { header: 'Tags', getCell: ({ tags }) => tags.join(TAG_SEPARATOR), isPrivate: true },
  { header: 'Note', getCell: ({ note }) => note, isPrivate: true },
  ...OPTIONAL_SCALES.flatMap(createScaleColumns),
];

/** `entries` are newest first. The rows are oldest first. */
export function serializeMoodCsv(
  entries: readonly MoodEntry[],
  options: CsvOptions,
): Promise<string> {
  return serializeCsv([...entries].reverse(), COLUMNS, options);
}
