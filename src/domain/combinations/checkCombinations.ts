import { groupBy } from '../../lib/arrays/groupBy';
import { toDatedIngestion, type DatedIngestion } from '../journal/datedRecords';
import { overlayDraft } from '../journal/experienceDraft';
import type { JournalSnapshot } from '../journal/snapshot';
import type { ExperienceDraft } from '../schemas/drafts';
import type { Ingestion } from '../schemas/ingestion';
import { getRunningEndMs, listOverlapCandidates } from '../timeline/running';
import { findDoseOverlap, groupIntoSeries, type DoseOverlap, type DoseSeries } from './doseOverlap';
import {
  compareSeverity,
  findProfileInteraction,
  isSerious,
  type Interaction,
} from './interactions';
import { getLongestWashoutMs, type Washout } from './washouts';

const UNSAVED_EXPERIENCE_ID = 'unsaved';

export interface PairNotice {
  name: string;
  otherName: string;
  interaction: Interaction;
  /** The periods to state with the notice. */
  washouts: Washout[];
}

export interface CombinationNotice extends PairNotice, DoseOverlap {
  /** The same for both orders of the two substances. */
  pairKey: string;
  /** The first dose of the other substance after `ingestion`. */
  nextOtherIngestion: DatedIngestion | undefined;
}

interface CombinationReport {
  /** One for each pair of substances, most severe first. */
  notices: CombinationNotice[];
  /** Whether any two substances overlap, with or without a notice. */
  hasOverlap: boolean;
}

/** Returns the stored ingestions that are near enough to overlap one of `ingestions`. */
export function listNearbyIngestions(
  journal: JournalSnapshot,
  ingestions: readonly DatedIngestion[],
): DatedIngestion[] {
  const washoutMs = getLongestWashoutMs();
  let startMs = Infinity;
  let endMs = -Infinity;
  for (const ingestion of ingestions) {
    const { timeMs } = ingestion;
    startMs = Math.min(startMs, timeMs - washoutMs);
    endMs = Math.max(endMs, timeMs + washoutMs, getRunningEndMs(ingestion, journal.catalog));
  }
  return listOverlapCandidates(journal, startMs, endMs);
}

function findPairNotice(
  journal: JournalSnapshot,
  checked: DoseSeries,
  other: DoseSeries,
): CombinationNotice | null {
  const interaction = findProfileInteraction(checked.profile, other.profile);
  if (interaction === null) {
    return null;
  }
  const overlap = findDoseOverlap(journal, checked, other, { hasWashouts: isSerious(interaction) });
  return (
    overlap && {
      ...overlap,
      pairKey: [checked.substanceKey, other.substanceKey].sort().join(' '),
      nextOtherIngestion: other.ingestions.findLast(
        ({ timeMs }) => timeMs > overlap.ingestion.timeMs,
      ),
      name: checked.name,
      otherName: other.name,
      interaction,
    }
  );
}

export function isOtherLater({ ingestion, otherIngestion }: DoseOverlap): boolean {
  return otherIngestion.timeMs > ingestion.timeMs;
}

/** Two substances can have several notices: one for each order and each pair of routes. */
function deduplicateNotices(notices: readonly CombinationNotice[]): CombinationNotice[] {
  const sortedNotices = [...notices].sort(
    (first, second) =>
      compareSeverity(first.interaction, second.interaction) ||
      Number(isOtherLater(first)) - Number(isOtherLater(second)),
  );
  return [...groupBy(sortedNotices, ({ pairKey }) => pairKey).values()].map(([notice]) => notice);
}

/**
 * Checks `ingestions` against each other, `draft` and the whole journal. For records with the same
 * ID, `ingestions` takes precedence over `draft`, and `draft` over `journal`.
 */
export function checkCombinations(
  journal: JournalSnapshot,
  ingestions: readonly Ingestion[],
  draft?: ExperienceDraft,
): CombinationReport {
  const { catalog, settings } = journal;
  const checkedIngestions = ingestions.map((record) =>
    toDatedIngestion(record, UNSAVED_EXPERIENCE_ID, settings.dayStartHour),
  );
  const ingestionsById = new Map(
    overlayDraft(journal, listNearbyIngestions(journal, checkedIngestions), draft)
      .concat(checkedIngestions)
      .map((ingestion) => [ingestion.record.id, ingestion]),
  );

  const allSeries = groupIntoSeries([...ingestionsById.values()], catalog);
  const pairs = groupIntoSeries(checkedIngestions, catalog).flatMap((checked) =>
    allSeries
      .filter(({ substanceKey }) => substanceKey !== checked.substanceKey)
      .map((other) => [checked, other] as const),
  );
  const notices = deduplicateNotices(
    pairs.flatMap(([checked, other]) => findPairNotice(journal, checked, other) ?? []),
  );
  const hasOverlap =
    notices.length > 0 ||
    pairs.some(
      ([checked, other]) =>
        findDoseOverlap(journal, checked, other, { hasWashouts: false }) !== null,
    );
  return { notices, hasOverlap };
}
