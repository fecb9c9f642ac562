import { MOOD_LEVELS, type MoodLevel } from '../../domain/schemas/moodEntry';

/** Daylio's built-in labels in English, German, French and Italian, from level 1 to level 5. */
const DEFAULT_SCALES = [
  ['awful', 'bad', 'meh', 'good', 'rad'],
  ['lausig', 'schlecht', 'ok', 'gut', 'super'],
  ['horrible', 'mauvais', 'mouais', 'bien', 'super'],
  ['malissimo', 'male', 'così così', 'bene', 'alla grande'],
];

/** People add these labels in other languages too, so they do not identify one. */
const SHARED_LABELS = ['ok', 'super', 'horrible'];

function normalizeLabel(label: string): string {
  return label.normalize('NFKC').toLowerCase();
}

/**
 * Returns the scale that has the most of `labels`. A file is in one language: in an English file,
 * `ok` is a label that the user added, at a level that the file does not state.
 */
export function detectDefaultScale(labels: readonly string[]): readonly string[] {
  const usedLabels = new Set([...new Set(labels)].map(normalizeLabel));
  const countMatches = (scale: readonly string[]): number =>
    scale.filter((label) => usedLabels.has(label) && !SHARED_LABELS.includes(label)).length;
  return DEFAULT_SCALES.reduce((best, scale) =>
    countMatches(scale) > countMatches(best) ? scale : best,
  );
}

export function findDefaultLevel(scale: readonly string[], label: string): MoodLevel | undefined {
  return MOOD_LEVELS[scale.indexOf(normalizeLabel(label))];
}
