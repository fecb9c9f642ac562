import type { ImportedMoodEntry } from '../../domain/import/importedJournal';
import type { ColumnField } from '../../domain/import/questions';
import { splitTags } from '../../domain/mood/tags';
import {
  MOOD_LEVELS,
  type MoodLevel,
  type MoodScale,
  type OptionalScale,
} from '../../domain/schemas/moodEntry';
import type { ParseResult } from '../../lib/parseResult';
import { LEVEL_LABELS } from '../../locale/moodLabels';
import { TAG_SEPARATOR } from '../csv/moodCsvExport';
import { quoteValue } from '../fields/requireField';
import { readNumber } from './doseNumbers';
import type { SheetRow } from './sheetRow';

/** The fields that belong to the mood of their row. */
export const MOOD_DETAIL_FIELDS: readonly ColumnField[] = ['sleep', 'craving', 'tags'];

/** `7`, `7.5` or `7/10`. */
const SCORE = /^(\d+(?:[.,]\d+)?)(?: ?\/ ?(\d+))?$/;
const SCALE_MAXIMUMS = [5, 10, 100];

/** Knows only the app's own words: on another scale, `bad` can be the lowest level or not. */
export function findLevelByLabel(scale: MoodScale, text: string): MoodLevel | undefined {
  const labels = LEVEL_LABELS[scale];
  return MOOD_LEVELS.find((level) => labels[level].toLowerCase() === text.toLowerCase());
}

/** Reads a whole number from 1 to 5, or its label. */
export function findOptionalLevel(scale: OptionalScale, text: string): MoodLevel | undefined {
  return MOOD_LEVELS.find((level) => level === Number(text)) ?? findLevelByLabel(scale, text);
}

/** Unless the column's title states the scale, as in the app's own export, a number is a label. */
export function parseMoodCells(
  { getValue, getKnownValue }: SheetRow,
  hasStatedScale: boolean,
): ParseResult<Pick<ImportedMoodEntry, MoodScale | 'tags'> | null> {
  const text = getKnownValue('mood').normalize('NFKC').toLowerCase();
  if (text === '') {
    return { value: null };
  }
  const tagText = getValue('tags');
  const details = {
    sleep: findOptionalLevel('sleep', getValue('sleep')),
    craving: findOptionalLevel('craving', getValue('craving')),
    tags: hasStatedScale ? tagText.split(TAG_SEPARATOR) : tagText.split(/[|;]/).flatMap(splitTags),
  };
  const score = readNumber(text, '.');
  if (!hasStatedScale) {
    const label = Number.isNaN(score) ? text : String(score);
    return { value: { mood: findLevelByLabel('mood', text) ?? label, ...details } };
  }
  const mood = MOOD_LEVELS.find((level) => level === score);
  return mood === undefined
    ? { error: `The mood ${quoteValue(text)} isn’t a whole number from 1 to 5.` }
    : { value: { mood, ...details } };
}

/** Spreads the numeric labels over the five levels, by the smallest usual scale that holds them. */
export function suggestMoodLevels(entries: readonly ImportedMoodEntry[]): Map<string, MoodLevel> {
  const labels = new Set(
    entries.map(({ mood }) => mood).filter((mood) => typeof mood === 'string'),
  );
  const scores = [...labels].flatMap((label) => {
    const [, valueText, maximumText = '0'] = SCORE.exec(label) ?? [];
    const value = Number(valueText?.replace(',', '.'));
    return valueText === undefined
      ? []
      : { label, value, maximum: Math.max(value, Number(maximumText)) };
  });
  const scaleMaximum = SCALE_MAXIMUMS.find((limit) =>
    scores.every(({ maximum }) => maximum <= limit),
  );
  if (scaleMaximum === undefined) {
    return new Map();
  }
  return new Map(
    scores.flatMap(({ label, value }) => {
      const level = MOOD_LEVELS.find((other) => other * scaleMaximum >= value * MOOD_LEVELS.length);
      return level === undefined ? [] : [[label, level] as const];
    }),
  );
}
