import { pluralize } from '../../lib/text/transformText';

const SKIP_LABELS = {
  duplicateExperience: ['duplicate experience', 'duplicate experiences'],
  existingExperience: ['experience already in your journal', 'experiences already in your journal'],
  duplicateIngestion: ['duplicate ingestion', 'duplicate ingestions'],
  existingIngestion: ['ingestion already in your journal', 'ingestions already in your journal'],
  emptyExperience: [
    'experience with no ingestion to import',
    'experiences with no ingestion to import',
  ],
  otherPersonIngestion: ['dose taken by someone else', 'doses taken by someone else'],
  unconfirmedIngestion: ['dose not confirmed as taken', 'doses not confirmed as taken'],
  missedDose: ['dose marked as not taken', 'doses marked as not taken'],
  unnamedIngestion: ['dose with no substance name', 'doses with no substance name'],
  existingMoodDate: ['day that already has a mood', 'days that already have a mood'],
  unassignedMoodDate: ['day with a mood that has no level', 'days with a mood that has no level'],
  nonMoodRecord: ['entry that isn’t a mood', 'entries that aren’t moods'],
  attachment: ['photo or recording', 'photos and recordings'],
  scaleValue: ['value on a scale', 'values on scales'],
  goalEntry: ['goal check-in', 'goal check-ins'],
  importantDay: ['important day', 'important days'],
  favoriteMark: ['favorite mark of a mood', 'favorite marks of moods'],
  person: ['person named in an entry', 'people named in entries'],
  location: ['map location', 'map locations'],
  menstruation: ['period entry', 'period entries'],
  stomachFullness: ['stomach fullness value', 'stomach fullness values'],
  journalTag: ['tag', 'tags'],
  substanceDetails: [
    'substance’s description or own figures',
    'substances’ descriptions or own figures',
  ],
  substanceColor: ['unknown substance color', 'unknown substance colors'],
  ignoredColumn: ['column left out', 'columns left out'],
  unreadableRow: ['row that can’t be read', 'rows that can’t be read'],
  futureRecord: ['entry dated in the future', 'entries dated in the future'],
  invalidDate: [
    'entry with an invalid or ambiguous date',
    'entries with an invalid or ambiguous date',
  ],
  unreadableRecord: ['entry that can’t be read', 'entries that can’t be read'],
} as const;

const ADJUSTMENT_LABELS = {
  mergedMoodDate: ['day’s moods merged into one entry', 'days’ moods merged into one entry each'],
  movedTag: ['extra or long tag moved to the note', 'extra or long tags moved to the note'],
  movedDose: ['out-of-range dose moved to the note', 'out-of-range doses moved to the note'],
  movedDoseText: [
    'unknown dose, with its text in the note',
    'unknown doses, with their text in the note',
  ],
  movedTime: ['unreadable time, set to noon and noted', 'unreadable times, set to noon and noted'],
  defaultTime: ['ingestion with no time, set to noon', 'ingestions with no time, set to noon'],
  afterMidnight: [
    'time after midnight, set to the next day',
    'times after midnight, set to the next day',
  ],
  ignoredZoneName: [
    'time with a zone name, read as local time',
    'times with a zone name, read as local time',
  ],
  countedDose: [
    'dose in an unknown unit, kept as a count',
    'doses in an unknown unit, kept as counts',
  ],
  movedUnit: ['unknown unit moved to the note', 'unknown units moved to the note'],
  movedRoute: ['unknown route moved to the note', 'unknown routes moved to the note'],
  movedColumn: ['unknown column moved to the notes', 'unknown columns moved to the notes'],
  movedScaleColumn: [
    'column with values other than 1 to 5, moved to the notes',
    'columns with values other than 1 to 5, moved to the notes',
  ],
  shortenedTitle: [
    'title shortened, and kept whole in the notes',
    'titles shortened, and kept whole in the notes',
  ],
  shortenedName: [
    'substance name shortened, and kept whole in the note',
    'substance names shortened, and kept whole in the note',
  ],
  shortenedNote: ['note cut to 10,000 characters', 'notes cut to 10,000 characters'],
} as const;

export type Reason = keyof typeof SKIP_LABELS | keyof typeof ADJUSTMENT_LABELS;

/** A reason that never applied is absent. */
export type ReasonCounts = Partial<Record<Reason, number>>;

export interface LabeledCount {
  reason: string;
  count: number;
  /** Follows the count: `3` `duplicate experiences`. */
  label: string;
}

export function addCount(counts: ReasonCounts, reason: Reason, increment: number = 1): void {
  if (increment > 0) {
    counts[reason] = (counts[reason] ?? 0) + increment;
  }
}

function labelCounts(
  counts: Partial<Record<string, number>>,
  labels: Record<string, readonly [singular: string, plural: string]>,
): LabeledCount[] {
  return Object.entries(labels).flatMap(([reason, [singular, plural]]) => {
    const count = counts[reason];
    return count === undefined ? [] : { reason, count, label: pluralize(count, singular, plural) };
  });
}

export function listSkippedCounts(counts: ReasonCounts): LabeledCount[] {
  return labelCounts(counts, SKIP_LABELS);
}

export function listAdjustedCounts(counts: ReasonCounts): LabeledCount[] {
  return labelCounts(counts, ADJUSTMENT_LABELS);
}
