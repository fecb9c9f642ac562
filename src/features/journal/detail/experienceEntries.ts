import type { DatedExperience, DatedIngestion } from '../../../domain/journal/datedRecords';
import type { TimedNote } from '../../../domain/schemas/timedNote';

export type ExperienceEntry = { id: string; time: string; timeMs: number } & (
  { kind: 'ingestion'; ingestion: DatedIngestion } | { kind: 'note'; note: TimedNote }
);

/** Returns the ingestions and timed notes, oldest first. At equal times, ingestions come first. */
export function listExperienceEntries({ ingestions, record }: DatedExperience): ExperienceEntry[] {
  return [
    ...ingestions.map((ingestion): ExperienceEntry => ({
      kind: 'ingestion',
      id: ingestion.record.id,
      time: ingestion.record.time,
      timeMs: ingestion.timeMs,
      ingestion,
    })),
    ...record.timedNotes.map((note): ExperienceEntry => ({
      kind: 'note',
      id: note.id,
      time: note.time,
      timeMs: Date.parse(note.time),
      note,
    })),
  ].sort((first, second) => first.timeMs - second.timeMs);
}
