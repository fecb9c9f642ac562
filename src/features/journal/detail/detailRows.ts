import type { DatedIngestion } from '../../../domain/journal/datedRecords';
import type { TimedNote } from '../../../domain/schemas/timedNote';
import { getJournalDate } from '../../../domain/time/journalDate';
import type { LocalDate } from '../../../domain/time/localDate';
import { groupBy } from '../../../lib/arrays/groupBy';

/** Fewer equal doses than this keep a row each. */
const MIN_GROUP_SIZE = 3;

export type DoseGroup = readonly [DatedIngestion, ...DatedIngestion[]];

export type DetailRow = { key: string; date: LocalDate; timeMs: number } & (
  { kind: 'doses'; ingestions: DoseGroup } | { kind: 'note'; note: TimedNote }
);

/** Equal doses of one day share a key. A dose with a note has its own, so the note stays visible. */
function getGroupKey({ record, substanceKey, date }: DatedIngestion): string {
  const { id, route, dose, unit, doseBasis, customUnit, isEstimate, note } = record;
  const amount = [dose, unit, doseBasis, customUnit?.name, customUnit?.count, isEstimate];
  return note === '' ? JSON.stringify([date, substanceKey, route, amount]) : id;
}

export function getLastDose([first, ...others]: DoseGroup): DatedIngestion {
  return others.at(-1) ?? first;
}

function createDoseRow(key: string, ingestions: DoseGroup): DetailRow {
  const [{ date, timeMs }] = ingestions;
  return { kind: 'doses', key, date, timeMs, ingestions };
}

/** Returns the rows oldest first. A group is at its first dose, and precedes a note of that time. */
export function listDetailRows(
  ingestions: readonly DatedIngestion[],
  timedNotes: readonly TimedNote[],
  dayStartHour: number,
): DetailRow[] {
  const doseRows = [...groupBy(ingestions, getGroupKey)].flatMap(([key, group]) =>
    group.length >= MIN_GROUP_SIZE
      ? createDoseRow(key, group)
      : group.map((ingestion) => createDoseRow(ingestion.record.id, [ingestion])),
  );
  const noteRows = timedNotes.map((note): DetailRow => ({
    kind: 'note',
    key: `note ${note.id}`,
    date: getJournalDate(note.time, dayStartHour),
    timeMs: Date.parse(note.time),
    note,
  }));
  return [...doseRows, ...noteRows].sort((first, second) => first.timeMs - second.timeMs);
}
