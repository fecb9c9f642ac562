import { groupBy } from '../../lib/arrays/groupBy';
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
  return [...groupBy(ingestions, ({ substanceKey }) => substanceKey)].map(
    ([substanceKey, group]) => ({
      substanceKey,
      name: getSubstanceName(catalog, group[0].record),
      ingestions: group,
    }),
  );
}
