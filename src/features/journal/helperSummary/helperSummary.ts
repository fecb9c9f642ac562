import {
  checkCombinations,
  isOtherLater,
  type CombinationNotice,
} from '../../../domain/combinations/checkCombinations';
import { createDoseProfile } from '../../../domain/combinations/interactionProfile';
import { isSerious } from '../../../domain/combinations/interactions';
import {
  DAILY_DOSE_DURATION_MS,
  isDailyDose,
  isRegularMedicineDose,
  REGULAR_INTERVAL_MS,
} from '../../../domain/combinations/regularUse';
import { findWashout, getLongestWashoutMs } from '../../../domain/combinations/washouts';
import type { DatedIngestion } from '../../../domain/journal/datedRecords';
import {
  groupBySubstance,
  type SubstanceIngestions,
} from '../../../domain/journal/groupBySubstance';
import type { JournalSnapshot } from '../../../domain/journal/snapshot';
import { listIngestionsBetween } from '../../../domain/journal/sortedRecords';
import { getUsageType, isMedication } from '../../../domain/substances/usageType';
import { DAY_MS } from '../../../domain/time/durations';
import { getRunningEndMs, listOverlapCandidates } from '../../../domain/timeline/running';
import { groupBy } from '../../../lib/arrays/groupBy';

type SectionName = 'current' | 'regular' | 'earlier';

/** `ingestions` are the current doses, newest first, or else only the last dose. */
export interface HelperItem extends SubstanceIngestions {
  /** Taken in the last 24 hours, or possibly still active. */
  isCurrent: boolean;
}

interface HelperSummary extends Record<SectionName, HelperItem[]> {
  notices: CombinationNotice[];
}

function listCurrentIngestions(journal: JournalSnapshot, nowMs: number): DatedIngestion[] {
  return listOverlapCandidates(journal, nowMs, nowMs).filter(
    (ingestion) =>
      nowMs - ingestion.timeMs < DAY_MS || nowMs < getRunningEndMs(ingestion, journal.catalog),
  );
}

function listItems(journal: JournalSnapshot, nowMs: number): HelperItem[] {
  const { catalog } = journal;
  const currentGroups = groupBySubstance(listCurrentIngestions(journal, nowMs), catalog);
  const recentIngestions = listOverlapCandidates(journal, nowMs - getLongestWashoutMs(), nowMs);
  return groupBySubstance(recentIngestions, catalog).map((group) => {
    const currentGroup = currentGroups.find(
      ({ substanceKey }) => substanceKey === group.substanceKey,
    );
    return currentGroup === undefined
      ? { ...group, ingestions: [group.ingestions[0]], isCurrent: false }
      : { ...currentGroup, isCurrent: true };
  });
}

/** Whether a dose that is not current can still matter: it has a washout, or is often repeated. */
function isStillRelevant(journal: JournalSnapshot, dose: DatedIngestion, ageMs: number): boolean {
  const { substanceKey, record } = dose;
  const washout = findWashout(createDoseProfile(journal.catalog.get(substanceKey), record.route));
  if (washout !== null && ageMs < washout.days * DAY_MS) {
    return true;
  }
  return (
    ageMs < DAILY_DOSE_DURATION_MS &&
    getUsageType(journal, substanceKey) !== 'everyday' &&
    (isMedication(journal, substanceKey) || isDailyDose(journal, dose))
  );
}

function findSection(
  journal: JournalSnapshot,
  item: HelperItem,
  nowMs: number,
): SectionName | null {
  const [lastDose] = item.ingestions;
  const ageMs = nowMs - lastDose.timeMs;
  if (ageMs < REGULAR_INTERVAL_MS && isRegularMedicineDose(journal, lastDose)) {
    return 'regular';
  }
  if (item.isCurrent) {
    return 'current';
  }
  return isStillRelevant(journal, lastDose, ageMs) ? 'earlier' : null;
}

export function hasHelperSummary(journal: JournalSnapshot, nowMs: number): boolean {
  // The first test is enough for a daily user, whose weeks of doses are costly to group.
  return (
    listIngestionsBetween(journal, nowMs - DAY_MS, nowMs).length > 0 ||
    listItems(journal, nowMs).some((item) => findSection(journal, item, nowMs) !== null)
  );
}

/** Lists the latest substance first, but everyday ones last, so that they hide nothing. */
export function createHelperSummary(journal: JournalSnapshot, nowMs: number): HelperSummary {
  const getRank = ({ substanceKey }: HelperItem): number =>
    Number(getUsageType(journal, substanceKey) === 'everyday');
  const items = listItems(journal, nowMs).sort((first, second) => getRank(first) - getRank(second));
  const sections = groupBy(items, (item) => findSection(journal, item, nowMs));
  const current = sections.get('current') ?? [];
  const regular = sections.get('regular') ?? [];
  const earlier = sections.get('earlier') ?? [];

  const records = [...current, ...regular, ...earlier].flatMap(({ ingestions }) =>
    ingestions.map(({ record }) => record),
  );
  // A later dose that is not among `records` is upcoming, or has ended.
  const notices = checkCombinations(journal, records).notices.filter(
    (notice) => isSerious(notice.interaction) && !isOtherLater(notice),
  );
  const namedInNotices = (sections.get(null) ?? []).filter(({ substanceKey }) =>
    notices.some(({ otherIngestion }) => otherIngestion.substanceKey === substanceKey),
  );
  return { notices, current, regular, earlier: [...earlier, ...namedInNotices] };
}
