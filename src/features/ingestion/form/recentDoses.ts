import { sumDoses } from '../../../domain/dose/doseTotal';
import { listDistinctDoses } from '../../../domain/dose/sameDose';
import { listRecords, type DatedIngestion } from '../../../domain/journal/datedRecords';
import type { JournalSnapshot } from '../../../domain/journal/snapshot';
import { listIngestionsBetween } from '../../../domain/journal/sortedRecords';
import type { Ingestion } from '../../../domain/schemas/ingestion';
import { DAY_MS, getClockDifferenceMs, MINUTE_MS } from '../../../domain/time/durations';
import { getTimelineStatus } from '../../../domain/timeline/phase';
import { listRunningIngestions } from '../../../domain/timeline/running';
import { getTimeline } from '../../../domain/timeline/timeline';
import { DOSE_BAND_LABELS, formatDoseTotal } from '../../../locale/doseLabels';
import { formatDuration } from '../../../locale/duration';
import type { Formatter } from '../../../locale/formatter';
import type { SubstanceLog } from '../substanceLog';
import { hasAmount } from './doseInput';

const MAX_HISTORY_COUNT = 5;

interface RecentDosesInput {
  journal: JournalSnapshot;
  log: SubstanceLog;
  /** The ingestion being entered. */
  entry: Ingestion;
  nowMs: number;
  formatter: Formatter;
}

interface RecentDoses {
  /** When the previous dose was, and whether it is still active. */
  lastDoseTexts: readonly string[];
  totalTexts: readonly string[];
}

export const NO_RECENT_DOSES: RecentDoses = { lastDoseTexts: [], totalTexts: [] };

interface RecentDosesContext extends RecentDosesInput {
  /** Those of the substance around the entry's time, newest first. */
  ingestions: readonly DatedIngestion[];
  entryMs: number;
  isEntryNow: boolean;
}

function describeInterval(
  previousIngestion: DatedIngestion,
  { entryMs, isEntryNow, nowMs, formatter }: RecentDosesContext,
): string {
  if (isEntryNow) {
    return `Last logged ${formatter.formatTimeAgo(previousIngestion.record.time, nowMs)}`;
  }
  const intervalMs = getClockDifferenceMs(previousIngestion.timeMs, entryMs);
  return intervalMs === 0
    ? 'Also logged at this time'
    : `Logged ${formatDuration(intervalMs)} earlier`;
}

/** An earlier ingestion by a slower route can outlast the latest one, so all of them count. */
function describeActivity({
  journal: { catalog },
  ingestions,
  entryMs,
  isEntryNow,
}: RecentDosesContext): string[] {
  const statuses = listRunningIngestions({ ingestions, catalog }, entryMs).flatMap((ingestion) => {
    const timeline = getTimeline(ingestion, catalog);
    return timeline === null ? [] : getTimelineStatus(timeline, entryMs);
  });
  if (statuses.includes('active')) {
    return [isEntryNow ? 'Still active' : 'Still active then'];
  }
  if (statuses.includes('possiblyActive')) {
    return [isEntryNow ? 'May still be active' : 'Possibly still active then'];
  }
  return [];
}

function describeTotal(
  ingestions: readonly DatedIngestion[],
  periodText: string,
  { entry, journal, formatter }: RecentDosesContext,
): string {
  const records = listRecords(ingestions);
  const total = sumDoses(hasAmount(entry) ? [...records, entry] : records, journal);
  const totalText = formatDoseTotal(total, formatter);
  const bandText = total.band === null ? '' : ` (${DOSE_BAND_LABELS[total.band]})`;
  const prefix = hasAmount(entry) ? 'With this entry' : 'Already logged';
  return `${prefix}: ${totalText} in ${periodText}${bandText}.`;
}

/**
 * Describes the substance's other ingestions, as of the time of `entry`. If later
 * ingestions share the last 24 hours with a back-dated entry, their total is stated too.
 */
export function describeRecentDoses(input: RecentDosesInput): RecentDoses {
  const { log, entry, nowMs } = input;
  const entryMs = Date.parse(entry.time);
  const isEntryNow = Math.abs(entryMs - nowMs) < MINUTE_MS;
  const ingestions = log.listIngestionsUntil(entryMs + DAY_MS);
  const context = { ...input, ingestions, entryMs, isEntryNow };

  const previousIngestion = ingestions.find(({ timeMs }) => timeMs <= entryMs);
  const lastDoseTexts =
    previousIngestion === undefined
      ? []
      : [describeInterval(previousIngestion, context), ...describeActivity(context)];

  const totalTexts: string[] = [];
  const ingestionsBeforeEntry = listIngestionsBetween(context, entryMs - DAY_MS, entryMs);
  const ingestionsBeforeNow = listIngestionsBetween(context, nowMs - DAY_MS, nowMs);
  const hasLaterTotal =
    entryMs > nowMs - DAY_MS && ingestionsBeforeNow.some(({ timeMs }) => timeMs > entryMs);
  if (ingestionsBeforeEntry.length > 0) {
    const periodText = hasLaterTotal ? 'the 24 hours until then' : '24 hours';
    totalTexts.push(describeTotal(ingestionsBeforeEntry, periodText, context));
  }
  if (hasLaterTotal) {
    totalTexts.push(describeTotal(ingestionsBeforeNow, 'the last 24 hours', context));
  }
  return { lastDoseTexts, totalTexts };
}

/** Returns the latest ingestion of each distinct amount and route, newest first. */
export function listDoseHistory({ ingestions, customUnits }: SubstanceLog): Ingestion[] {
  const records = listRecords(ingestions).filter(hasAmount);
  return listDistinctDoses(records, customUnits, MAX_HISTORY_COUNT);
}
