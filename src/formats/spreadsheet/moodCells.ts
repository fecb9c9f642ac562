import type { ImportedMoodEntry } from '../../domain/import/importedJournal';
import { MOOD_LABELS, MOOD_LEVELS, type MoodLevel } from '../../domain/schemas/moodEntry';
import type { ParseResult } from '../../lib/parseResult';
import { TAG_SEPARATOR } from '../csv/moodCsvExport';
import { quoteValue } from '../fields/requireField';
import { readNumber } from './doseNumbers';
import type { SheetRow } from './sheetRow';

/** A comma between two digits is part of its tag, as in `Sleep 5,5h`. */
const TYPED_TAG_SEPARATOR = /[|;]|,(?!\d)/;
/** `7`, `7.5` or `7/10`. */
const SCORE = /^(\d+(?:[.,]\d+)?)(?: ?\/ ?(\d+))?$/;
const SCALE_MAXIMUMS = [5, 10, 100];

/** Knows only the app's own words: on another scale, `bad` can be the lowest level or not. */
export function findMoodLevel(text: string): MoodLevel | undefined {
  return MOOD_LEVELS.find((level) => MOOD_LABELS[level].toLowerCase() === text.toLowerCase());
}

/** Unless the column's title states the scale, as in the app's own export, a number is a label. */
export function parseMoodCells(
  { getValue, getKnownValue }: SheetRow,
  hasStatedScale: boolean,
): ParseResult<Pick<ImportedMoodEntry, 'mood' | 'tags'> | null> {
  const text = getKnownValue('mood').normalize('NFKC').toLowerCase();
  if (text === '') {
    return { value: null };
  }
  const tags = getValue('tags').split(hasStatedScale ? TAG_SEPARATOR : TYPED_TAG_SEPARATOR);
  const score = readNumber(text, '.');
  if (!hasStatedScale) {
    const label = Number.isNaN(score) ? text : String(score);
    return { value: { mood: findMoodLevel(text) ?? label, tags } };
  }
  const mood = MOOD_LEVELS.find((level) => level === score);
  return mood === undefined
    ? { error: `The mood ${quoteValue(text)} isn’t a whole number from 1 to 5.` }
    : { value: { mood, tags } };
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
