import { groupBy } from '../../lib/arrays/groupBy';
import { isJoinable } from '../ingestion/entryTarget';
import { listRecords, type DatedExperience, type DatedIngestion } from '../journal/datedRecords';
import type { JournalSnapshot } from '../journal/snapshot';
import type { Experience } from '../schemas/experience';
import type { TimedNote } from '../schemas/timedNote';
import type { SubstanceCatalog } from '../substances/catalog';
import { isRoutineSubstance } from '../substances/usageType';
import { getJournalDate } from '../time/journalDate';
import { hasReflection } from './combineExperiences';

type DatedTime = Pick<DatedIngestion, 'timeMs' | 'date'>;

/** The ingestions of one resulting experience. */
interface Segment extends Pick<DatedExperience, 'startMs' | 'startDate'> {
  ingestions: DatedIngestion[];
}

interface Split {
  /** Oldest first. */
  segments: Segment[];
  /** The ingestions for the daily logs, by date. */
  logGroups: DatedIngestion[][];
}

/** A segment covers the rest of its day, and a night that continues into the next. */
function isInSegment(segment: Segment, time: DatedTime, catalog: SubstanceCatalog): boolean {
  return (
    segment.startMs <= time.timeMs &&
    (segment.startDate === time.date || isJoinable(segment, catalog, time.timeMs))
  );
}

/** Returns the segment that covers `time`, or else one that starts later on its day. */
function findSegment(
  segments: readonly Segment[],
  time: DatedTime,
  catalog: SubstanceCatalog,
): Segment | undefined {
  return (
    segments.findLast((segment) => isInSegment(segment, time, catalog)) ??
    segments.find(({ startDate }) => startDate === time.date)
  );
}

function listSegments(ingestions: readonly DatedIngestion[], catalog: SubstanceCatalog): Segment[] {
  const segments: Segment[] = [];
  for (const ingestion of ingestions) {
    const segment = segments.at(-1);
    if (segment !== undefined && isInSegment(segment, ingestion, catalog)) {
      segment.ingestions.push(ingestion);
    } else {
      segments.push({
        startMs: ingestion.timeMs,
        startDate: ingestion.date,
        ingestions: [ingestion],
      });
    }
  }
  return segments;
}

function getNoteTime({ time }: TimedNote, dayStartHour: number): DatedTime {
  return { timeMs: Date.parse(time), date: getJournalDate(time, dayStartHour) };
}

/** The title, notes and rating count as written at the start. */
function listNoteTimes(
  { record, firstIngestion }: DatedExperience,
  dayStartHour: number,
): DatedTime[] {
  const times = record.timedNotes.map((note) => getNoteTime(note, dayStartHour));
  return hasReflection(record) ? [firstIngestion, ...times] : times;
}

/**
 * Assigns routine doses to the daily logs, and the others to at most one experience a day. A log
 * holds no notes, so on a day without an experience the dose before a note stays with it as one.
 */
export function getSplit(journal: JournalSnapshot, experience: DatedExperience): Split {
  const { catalog, settings } = journal;
  const { ingestions, firstIngestion } = experience;
  const occasionalDoses = ingestions.filter(
    ({ substanceKey }) => !isRoutineSubstance(journal, substanceKey),
  );
  const occasionalSegments = listSegments(occasionalDoses, catalog);
  const notedDoses = listNoteTimes(experience, settings.dayStartHour)
    .filter((time) => findSegment(occasionalSegments, time, catalog) === undefined)
    .map(({ timeMs }) => ingestions.findLast((dose) => dose.timeMs <= timeMs) ?? firstIngestion);

  const keptDoses = new Set([...occasionalDoses, ...notedDoses]);
  const logDoses = ingestions.filter((dose) => !keptDoses.has(dose));
  return {
    segments: listSegments(
      ingestions.filter((dose) => keptDoses.has(dose)),
      catalog,
    ),
    logGroups: [...groupBy(logDoses, ({ date }) => date).values()],
  };
}

/** Returns the records that replace `experience`. The first keeps its ID, title, notes and rating. */
export function listSplitRecords(
  journal: JournalSnapshot,
  experience: DatedExperience,
  createExperience: () => Experience,
): Experience[] {
  const { record } = experience;
  const { segments, logGroups } = getSplit(journal, experience);
  const [firstSegment, ...laterSegments] = segments;
  const notesBySegment = groupBy(record.timedNotes, (note) => {
    const time = getNoteTime(note, journal.settings.dayStartHour);
    return (
      findSegment(segments, time, journal.catalog) ??
      segments.findLast(({ startMs }) => startMs <= time.timeMs) ??
      firstSegment
    );
  });

  function getContent(segment: Segment | undefined): Pick<Experience, 'ingestions' | 'timedNotes'> {
    return {
      ingestions: listRecords(segment?.ingestions ?? []),
      timedNotes: notesBySegment.get(segment) ?? [],
    };
  }

  // Inserts are atomic in any number, and replacements are not, so no stored log record is reused.
  return [
    { ...record, ...getContent(firstSegment) },
    ...laterSegments.map((segment) => ({
      ...createExperience(),
      importedFrom: record.importedFrom,
      ...getContent(segment),
    })),
    ...logGroups.map((group): Experience => ({
      ...createExperience(),
      kind: 'dailyLog',
      ingestions: listRecords(group),
    })),
  ];
}
