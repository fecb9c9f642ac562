import type { SubstanceKey } from '../schemas/substanceRef';
import type { SubstanceCatalog } from '../substances/catalog';
import { getPhase, type Phase } from '../timeline/phase';
import { getTimeline } from '../timeline/timeline';
import type { DatedExperience } from './datedRecords';
import { groupBySubstance } from './groupBySubstance';

interface SubstancePhase {
  substanceKey: SubstanceKey;
  name: string;
  phase: Phase;
}

/** Of several ingestions, the one with the most effect still ahead stands for the substance. */
const PHASE_PRIORITY: readonly Phase[] = [
  'onset',
  'comeup',
  'peak',
  'active',
  'offset',
  'possiblyActive',
  'unknown',
  'upcoming',
  'ended',
];

export function listSubstancePhases(
  experience: DatedExperience,
  catalog: SubstanceCatalog,
  nowMs: number,
): SubstancePhase[] {
  return groupBySubstance(experience.ingestions, catalog).map(
    ({ substanceKey, name, ingestions }) => {
      const phase = ingestions
        .map((ingestion) => getPhase(getTimeline(ingestion, catalog), nowMs))
        .reduce((first, second) =>
          PHASE_PRIORITY.indexOf(first) < PHASE_PRIORITY.indexOf(second) ? first : second,
        );
      return { substanceKey, name, phase };
    },
  );
}
