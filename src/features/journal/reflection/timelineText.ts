import type { DatedExperience, DatedIngestion } from '../../../domain/journal/datedRecords';
import { RATINGS } from '../../../domain/schemas/experience';
import type { TimedNote } from '../../../domain/schemas/timedNote';
import { getSubstanceName, type SubstanceCatalog } from '../../../domain/substances/catalog';
import { getClockDifferenceMs, HOUR_MS, MINUTE_MS } from '../../../domain/time/durations';
import { formatDose } from '../../../locale/doseLabels';
import { getExperienceTitle } from '../../../locale/experienceTitle';
import type { Formatter } from '../../../locale/formatter';
import { MAX_INTENSITY } from '../../../locale/intensityLabels';
import { formatEntryTime } from '../../../locale/timeLabels';

/** `elapsedMs` is the time since the first ingestion, and negative for an earlier note. */
export type TimelineEvent = { time: string; elapsedMs: number } & (
  { kind: 'ingestion'; ingestion: DatedIngestion } | { kind: 'note'; note: TimedNote }
);

/** Returns the ingestions and timed notes, oldest first. In one minute, ingestions come first. */
export function listTimelineEvents({
  ingestions,
  record,
  startMs,
}: DatedExperience): TimelineEvent[] {
  // Whole minutes, so that an offset is the difference between two displayed times.
  const getElapsedMs = (time: string): number => getClockDifferenceMs(startMs, Date.parse(time));
  const ingestionEvents = ingestions.map((ingestion): TimelineEvent => {
    const { time } = ingestion.record;
    return { kind: 'ingestion', ingestion, time, elapsedMs: getElapsedMs(time) };
  });
  const noteEvents = record.timedNotes.map((note): TimelineEvent => {
    const { time } = note;
    return { kind: 'note', note, time, elapsedMs: getElapsedMs(time) };
  });
  return [...ingestionEvents, ...noteEvents].sort(
    (first, second) => first.elapsedMs - second.elapsedMs,
  );
}

/** Returns `T+0:45`, `T+26:05` or `T−0:10`. */
function formatOffset(elapsedMs: number): string {
  const hours = Math.floor(Math.abs(elapsedMs) / HOUR_MS);
  const minutes = (Math.abs(elapsedMs) % HOUR_MS) / MINUTE_MS;
  return `T${elapsedMs < 0 ? '−' : '+'}${hours}:${String(minutes).padStart(2, '0')}`;
}

interface EventLabels {
  offsetText: string;
  timeText: string;
  /** The dose or the felt intensity. Empty for a note without an intensity. */
  summary: string;
  /** The user's own words. Can be empty. */
  noteText: string;
}

export function describeEvent(
  event: TimelineEvent,
  catalog: SubstanceCatalog,
  formatter: Formatter,
): EventLabels {
  const offsetText = formatOffset(event.elapsedMs);
  const timeText = formatEntryTime(event.time, formatter);
  if (event.kind === 'note') {
    const { intensity, text } = event.note;
    const summary = intensity === null ? '' : `Intensity ${intensity} of ${MAX_INTENSITY}`;
    return { offsetText, timeText, summary, noteText: text };
  }
  const { record } = event.ingestion;
  const summaryParts = [
    getSubstanceName(catalog, record),
    formatDose(record, formatter),
    record.route,
  ];
  return { offsetText, timeText, summary: summaryParts.join(', '), noteText: record.note };
}

/** Returns text such as `T+0:45 (9:27 PM) Caffeine, 95 mg, oral – With cake.` */
export function formatEvent(
  event: TimelineEvent,
  catalog: SubstanceCatalog,
  formatter: Formatter,
): string {
  const { offsetText, timeText, summary, noteText } = describeEvent(event, catalog, formatter);
  const details = [summary, noteText].filter((text) => text !== '');
  return `${offsetText} (${timeText}) ${details.join(' – ')}`;
}

/** Returns the content of an experience's text file. `notes` can be those of an unsaved draft. */
export function formatExperienceText(
  experience: DatedExperience,
  notes: string,
  catalog: SubstanceCatalog,
  formatter: Formatter,
): string {
  const { rating } = experience.record;
  const lines = [
    getExperienceTitle(experience, catalog, formatter),
    formatter.formatDate(experience.startDate, 'full'),
    ...(rating === null ? [] : [`Rated ${rating} of ${RATINGS.length}`]),
    '',
    'Timeline',
    ...listTimelineEvents(experience).map((event) => formatEvent(event, catalog, formatter)),
    ...(notes === '' ? [] : ['', 'Notes', notes]),
  ];
  return lines.join('\n');
}
