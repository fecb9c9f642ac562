import { toDatedIngestion, type DatedIngestion } from '../journal/datedRecords';
import { groupBySubstance } from '../journal/groupBySubstance';
import type { JournalSnapshot } from '../journal/snapshot';
import type { ExperienceDraft } from '../schemas/drafts';
import type { Ingestion } from '../schemas/ingestion';
import { listOverlapCandidates } from '../timeline/running';
import { findCombination, getExtendedEndMs, type Combination } from './findCombination';
import { compareSeverity, type Interaction } from './interactions';

const UNSAVED_EXPERIENCE_ID = 'unsaved';

type IngestionChanges = Pick<ExperienceDraft, 'ingestions' | 'removedIngestionIds'>;

export interface CombinationNotice extends Combination {
  interaction: Interaction;
}

interface CombinationReport {
  /** One for each pair of substances, most severe first. */
  notices: CombinationNotice[];
  /** Whether any two substances overlap, with or without a notice. */
  hasOverlap: boolean;
}

/** Returns `checkedIngestions` and their overlap candidates, with `draft` applied, newest first. */
function listNearbyIngestions(
  journal: JournalSnapshot,
  checkedIngestions: readonly DatedIngestion[],
  draft: IngestionChanges,
): DatedIngestion[] {
  const storedIngestions = listOverlapCandidates(
    journal,
    Math.min(...checkedIngestions.map(({ timeMs }) => timeMs)),
    Math.max(...checkedIngestions.map((ingestion) => getExtendedEndMs(ingestion, journal.catalog))),
  );
  const draftIngestions = draft.ingestions.map((record) =>
    toDatedIngestion(record, UNSAVED_EXPERIENCE_ID, journal.settings.dayStartHour),
  );
  const candidatesById = new Map(
    [...storedIngestions, ...draftIngestions, ...checkedIngestions].map((item) => [
      item.record.id,
      item,
    ]),
  );
  draft.removedIngestionIds.forEach((id) => candidatesById.delete(id));
  return [...candidatesById.values()].sort((first, second) => second.timeMs - first.timeMs);
}

/**
 * Checks `ingestions` against each other, `draft` and the whole journal. For records with the same
 * ID, `ingestions` takes precedence over `draft`, and `draft` over `journal`.
 */
export function checkCombinations(
  journal: JournalSnapshot,
  ingestions: readonly Ingestion[],
  draft: IngestionChanges = { ingestions: [], removedIngestionIds: [] },
): CombinationReport {
  const { catalog, settings } = journal;
  const checkedIngestions = ingestions.map((record) =>
    toDatedIngestion(record, UNSAVED_EXPERIENCE_ID, settings.dayStartHour),
  );
  const otherGroups = groupBySubstance(
    listNearbyIngestions(journal, checkedIngestions, draft),
    catalog,
  );

  const combinations = new Map<string, Combination>();
  for (const group of groupBySubstance(checkedIngestions, catalog)) {
    for (const otherGroup of otherGroups) {
      const combination = findCombination(group, otherGroup, catalog);
      if (combination !== null && !combinations.has(combination.pairKey)) {
        combinations.set(combination.pairKey, combination);
      }
    }
  }
  return {
    notices: [...combinations.values()]
      .filter((combination): combination is CombinationNotice => combination.interaction !== null)
      .sort((first, second) => compareSeverity(first.interaction, second.interaction)),
    hasOverlap: combinations.size > 0,
  };
}
