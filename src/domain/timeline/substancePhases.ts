import { groupBy } from '../../lib/arrays/groupBy';
import type { DatedExperience, DatedIngestion } from '../journal/datedRecords';
import { groupBySubstance } from '../journal/groupBySubstance';
import type { SubstanceKey } from '../schemas/substanceRef';
import type { SubstanceCatalog } from '../substances/catalog';
import { getPhase, NO_TIMELINE_LABEL, PHASE_LABELS, type Phase } from './phase';
import { getTimeline } from './timeline';

interface SubstancePhase {
  substanceKey: SubstanceKey;
  name: string;
  phaseText: string;
}

/** Returns text such as `Peak, Offset ×2`. */
function formatPhases(phases: readonly Phase[]): string {
  return [...groupBy(phases, (phase) => PHASE_LABELS[phase])]
    .map(([label, { length }]) => (length === 1 ? label : `${label} ×${length}`))
    .join(', ');
}

function describePhases(
  ingestions: readonly DatedIngestion[],
  catalog: SubstanceCatalog,
  timeMs: number,
): string {
  const pastIngestions = ingestions.filter((ingestion) => ingestion.timeMs <= timeMs);
  if (pastIngestions.length === 0) {
    return PHASE_LABELS.upcoming;
  }
  const timelines = pastIngestions.flatMap((ingestion) => getTimeline(ingestion, catalog) ?? []);
  const runningPhases = timelines
    .map((timeline) => getPhase(timeline, timeMs))
    .filter((phase) => phase !== 'ended');
  if (runningPhases.length > 0) {
    return formatPhases(runningPhases.reverse());
  }
  // An ingestion without a timeline is not known to have ended.
  return timelines.length === pastIngestions.length ? PHASE_LABELS.ended : NO_TIMELINE_LABEL;
}

/** Returns each substance's running phases at `timeMs`, newest ingestion first. */
export function listSubstancePhases(
  experience: DatedExperience,
  catalog: SubstanceCatalog,
  timeMs: number,
): SubstancePhase[] {
  return groupBySubstance(experience.ingestions, catalog).map(({ ingestions, ...substance }) => ({
    ...substance,
    phaseText: describePhases(ingestions, catalog, timeMs),
  }));
}
