import type { SubstanceKey } from '../../../domain/schemas/substanceRef';
import type { SubstanceStatistics } from '../../../domain/statistics/substanceStatistics';
import { applyOpacity } from '../../../ui/theme/tokens';

/** More colors than this are indistinguishable in a narrow bar. */
const MAX_LAYER_COUNT = 6;

/** The substances that share one color in a stacked bar. */
interface ChartLayer {
  name: string;
  color: string;
  substances: SubstanceStatistics[];
}

/** `substances` are sorted largest first. Those past the limit share the last layer. */
export function listChartLayers(
  substances: readonly SubstanceStatistics[],
  getSubstanceColor: (substanceKey: SubstanceKey) => string,
  othersColor: string,
): ChartLayer[] {
  const ownLayerCount = substances.length > MAX_LAYER_COUNT ? MAX_LAYER_COUNT - 1 : MAX_LAYER_COUNT;
  const layers = substances.slice(0, ownLayerCount).map((substance, index) => {
    const color = getSubstanceColor(substance.substanceKey);
    // There are only ten substance colors, so a repeated one is drawn lighter.
    const repeatCount = substances
      .slice(0, index)
      .filter((earlier) => getSubstanceColor(earlier.substanceKey) === color).length;
    return {
      name: substance.name,
      color: applyOpacity(color, 1 / (1 + repeatCount)),
      substances: [substance],
    };
  });
  const others = substances.slice(ownLayerCount);
  return others.length === 0
    ? layers
    : [...layers, { name: `${others.length} others`, color: othersColor, substances: others }];
}

/** Returns the number of ingestions of `substances` in one bucket of their common series. */
export function countInBucket(
  substances: readonly SubstanceStatistics[],
  bucketIndex: number,
): number {
  return substances
    .flatMap(({ amountsOverTime }) => amountsOverTime.buckets[bucketIndex] ?? [])
    .reduce((sum, { value }) => sum + value.ingestionCount, 0);
}
