import type { DatedIngestion } from '../journal/datedRecords';
import type { SubstanceIngestions } from '../journal/groupBySubstance';
import type { SubstanceCatalog } from '../substances/catalog';
import type { Substance } from '../substances/substance';
import { DAY_MS } from '../time/durations';
import { getRunningEndMs } from '../timeline/running';
import { createSubstanceProfile } from './interactionProfile';
import { findInteraction, type Interaction } from './interactions';

/** Sedatives and MAOIs can still interact after their felt effects have ended. */
const EXTENDED_DURATION_MS = DAY_MS;

interface EffectInterval {
  ingestion: DatedIngestion;
  endMs: number;
}

export interface Combination {
  /** The same for both orders of the two substances. */
  pairKey: string;
  name: string;
  otherName: string;
  /** The latest overlapping ingestion of the other substance. */
  otherIngestion: DatedIngestion;
  interaction: Interaction | null;
}

function hasExtendedDuration(
  substance: Substance | undefined,
  interaction: Interaction | null,
): boolean {
  if (substance === undefined || interaction === null || interaction.severity === 'uncertain') {
    return false;
  }
  const { groups } = createSubstanceProfile(substance);
  return groups.includes('sedative') || groups.includes('maoi');
}

export function getExtendedEndMs(ingestion: DatedIngestion, catalog: SubstanceCatalog): number {
  return Math.max(getRunningEndMs(ingestion, catalog), ingestion.timeMs + EXTENDED_DURATION_MS);
}

function listIntervals(
  { substanceKey, ingestions }: SubstanceIngestions,
  interaction: Interaction | null,
  catalog: SubstanceCatalog,
): EffectInterval[] {
  const isExtended = hasExtendedDuration(catalog.get(substanceKey), interaction);
  const getEndMs = isExtended ? getExtendedEndMs : getRunningEndMs;
  return ingestions.map((ingestion) => ({ ingestion, endMs: getEndMs(ingestion, catalog) }));
}

function isOverlapping(first: EffectInterval, second: EffectInterval): boolean {
  return first.ingestion.timeMs < second.endMs && second.ingestion.timeMs < first.endMs;
}

/** Returns null unless the substances differ and two of their ingestions overlap in time. */
export function findCombination(
  group: SubstanceIngestions,
  otherGroup: SubstanceIngestions,
  catalog: SubstanceCatalog,
): Combination | null {
  if (group.substanceKey === otherGroup.substanceKey) {
    return null;
  }
  const substance = catalog.get(group.substanceKey);
  const otherSubstance = catalog.get(otherGroup.substanceKey);
  const interaction =
    substance && otherSubstance ? findInteraction(substance, otherSubstance) : null;
  const intervals = listIntervals(group, interaction, catalog);
  const otherInterval = listIntervals(otherGroup, interaction, catalog).find((candidate) =>
    intervals.some((interval) => isOverlapping(interval, candidate)),
  );
  if (otherInterval === undefined) {
    return null;
  }
  return {
    pairKey: [group.substanceKey, otherGroup.substanceKey].sort().join(' '),
    name: group.name,
    otherName: otherGroup.name,
    otherIngestion: otherInterval.ingestion,
    interaction,
  };
}
