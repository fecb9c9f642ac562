import { formatDoseTotal, sumDoses } from '../dose/doseTotal';
import { formatDuration } from '../formatting/duration';
import type { Formatter } from '../formatting/formatter';
import type { DatedIngestion } from '../journal/datedRecords';
import type { JournalSnapshot } from '../journal/snapshot';
import type { Ingestion } from '../schemas/ingestion';
import { DAY_MS, MINUTE_MS } from '../time/durations';
import { getTimelineStatus } from '../timeline/phase';
import { listIngestionsBetween, listRunningIngestions } from '../timeline/running';
import { getTimeline } from '../timeline/timeline';
import type { SubstanceLog } from './substanceLog';

interface RecentUseInput {
  journal: JournalSnapshot;
  log: SubstanceLog;
  /** The ingestion being entered. */
  entry: Ingestion;
  nowMs: number;
  formatter: Formatter;
}

/** An earlier ingestion by a slower route can outlast the latest one, so all of them count. */
function describeActivity(journal: JournalSnapshot, timeMs: number): string {
  const statuses = listRunningIngestions(journal, timeMs).flatMap((ingestion) => {
    const timeline = getTimeline(ingestion, journal.catalog);
    return timeline === null ? [] : getTimelineStatus(timeline, timeMs);
  });
  if (statuses.includes('active')) {
    return ' and still active';
  }
  return statuses.includes('possiblyActive') ? ' and may still be active' : '';
}

function describeInterval(
  previous: DatedIngestion,
  entryMs: number,
  { nowMs, formatter }: RecentUseInput,
): string {
  if (Math.abs(entryMs - nowMs) < MINUTE_MS) {
    return `Last logged ${formatter.formatTimeAgo(previous.timeMs, nowMs)}`;
  }
  const intervalMs = entryMs - previous.timeMs;
  return intervalMs < MINUTE_MS
    ? 'Already logged at this time'
    : `Logged ${formatDuration(intervalMs)} before this entry`;
}

function describeTotal(parts: readonly Ingestion[], { log, formatter }: RecentUseInput): string {
  const total = sumDoses(parts, log.substance);
  const text = formatDoseTotal(total, log.substance, formatter);
  return total.bandLabel === null ? text : `${text} (${total.bandLabel})`;
}

/**
 * Returns sentences about the substance's other ingestions, as of the time of `entry`. If later
 * ingestions share the last 24 hours with a back-dated entry, their total is stated too.
 */
export function describeRecentUse(input: RecentUseInput): string[] {
  const { log, entry, nowMs } = input;
  const substanceJournal = { ...input.journal, ingestions: log.ingestions };
  const entryMs = Date.parse(entry.time);
  const hasAmount = entry.dose !== null || entry.customUnit !== null;
  const listDayUntil = (endMs: number): DatedIngestion[] =>
    listIngestionsBetween(substanceJournal, endMs - DAY_MS, endMs);
  const describeDay = (ingestions: DatedIngestion[], period: string): string => {
    const records = ingestions.map(({ record }) => record);
    return hasAmount
      ? `With this entry: ${describeTotal([...records, entry], input)} in ${period}.`
      : `Without this entry: ${describeTotal(records, input)} in ${period}.`;
  };

  const sentences: string[] = [];
  const previous = log.ingestions.find(({ timeMs }) => timeMs <= entryMs);
  if (previous !== undefined) {
    const interval = describeInterval(previous, entryMs, input);
    sentences.push(`${interval}${describeActivity(substanceJournal, entryMs)}.`);
  }
  const dayUntilEntry = listDayUntil(entryMs);
  if (dayUntilEntry.length > 0) {
    const isNow = Math.abs(entryMs - nowMs) < MINUTE_MS;
    sentences.push(describeDay(dayUntilEntry, isNow ? '24 hours' : 'the 24 hours up to it'));
  }
  const dayUntilNow = listDayUntil(nowMs);
  if (entryMs > nowMs - DAY_MS && dayUntilNow.some(({ timeMs }) => timeMs > entryMs)) {
    sentences.push(describeDay(dayUntilNow, 'the last 24 hours'));
  }
  return sentences;
}
