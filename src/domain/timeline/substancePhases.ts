import type { DatedIngestion } from '../journal/datedRecords';
import { groupBySubstance } from '../journal/groupBySubstance';
import type { SubstanceKey } from '../schemas/substanceRef';
import type { SubstanceCatalog } from '../substances/catalog';
import { getPhase, NO_TIMELINE_LABEL, PHASE_LABELS, type Phase } from './phase';
import { getTimeline } from './timeline';

type Status = Phase | 'noTimeline';

/**
 * A substance has the highest status among its doses. A dose that is still rising outranks one that
 * is wearing off, and one without a timeline is not known to have ended.
 */
const STATUS_RANKS: Record<Status, number> = {
  peak: 8,
  comeup: 7,
  onset: 6,
  active: 5,
  offset: 4,
  possiblyActive: 3,
  noTimeline: 2,
  ended: 1,
  upcoming: 0,
};

interface SubstancePhase {
  substanceKey: SubstanceKey;
  name: string;
  phaseText: string;
}

function getStatus(ingestion: DatedIngestion, catalog: SubstanceCatalog, timeMs: number): Status {
  if (timeMs < ingestion.timeMs) {
    return 'upcoming';
  }
  const timeline = getTimeline(ingestion, catalog);
  return timeline === null ? 'noTimeline' : getPhase(timeline, timeMs);
}

/** Returns the one status of each substance at `timeMs`. */
export function listSubstancePhases(
  ingestions: readonly DatedIngestion[],
  catalog: SubstanceCatalog,
  timeMs: number,
): SubstancePhase[] {
  return groupBySubstance(ingestions, catalog).map((group) => {
    const status = group.ingestions
      .map((ingestion) => getStatus(ingestion, catalog, timeMs))
      .reduce((highest, next) => (STATUS_RANKS[next] > STATUS_RANKS[highest] ? next : highest));
    return {
      substanceKey: group.substanceKey,
      name: group.name,
      phaseText: status === 'noTimeline' ? NO_TIMELINE_LABEL : PHASE_LABELS[status],
    };
  });
}
