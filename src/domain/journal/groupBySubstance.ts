import type { SubstanceKey } from '../schemas/substanceRef';
import { getSubstanceName, type SubstanceCatalog } from '../substances/catalog';
import type { DatedIngestion } from './datedRecords';

export interface SubstanceIngestions {
  substanceKey: SubstanceKey;
  name: string;
  ingestions: [DatedIngestion, ...DatedIngestion[]];
}

/** Groups `ingestions` by substance. Groups and their members keep the order of the input. */
export function groupBySubstance(
  ingestions: readonly DatedIngestion[],
  catalog: SubstanceCatalog,
): SubstanceIngestions[] {
  const groups = new Map<SubstanceKey, SubstanceIngestions>();
  for (const ingestion of ingestions) {
    const { substanceKey, record } = ingestion;
    const group = groups.get(substanceKey);
    if (group === undefined) {
      groups.set(substanceKey, {
        substanceKey,
        name: getSubstanceName(catalog, record),
        ingestions: [ingestion],
      });
    } else {
      group.ingestions.push(ingestion);
    }
  }
  return [...groups.values()];
}
