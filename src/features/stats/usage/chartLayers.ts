import type { SubstanceKey } from '../../../domain/schemas/substanceRef';
import { sumCounts, type SubstanceCount } from '../../../domain/statistics/counts';
import { applyOpacity } from '../../../ui/theme/tokens';

/** More colors than this are indistinguishable in a narrow bar. */
const MAX_LAYER_COUNT = 6;

/** The substances that share one color in a stacked bar. */
interface ChartLayer {
  name: string;
  color: string;
  substanceKeys: SubstanceKey[];
}

/** `substances` are sorted largest first. Those past the limit share the last layer. */
export function listChartLayers(
  substances: readonly SubstanceCount[],
  getSubstanceColor: (substanceKey: SubstanceKey) => string,
  othersColor: string,
): ChartLayer[] {
  const ownLayerCount = substances.length > MAX_LAYER_COUNT ? MAX_LAYER_COUNT - 1 : MAX_LAYER_COUNT;
  const layers = substances.slice(0, ownLayerCount).map(({ substanceKey, name }, index) => {
    const color = getSubstanceColor(substanceKey);
    // There are only ten substance colors, so a repeated one is drawn lighter.
    const repeatCount = substances
      .slice(0, index)
      .filter((earlier) => getSubstanceColor(earlier.substanceKey) === color).length;
    return {
      name,
      color: applyOpacity(color, 1 / (1 + repeatCount)),
      substanceKeys: [substanceKey],
    };
  });
  const otherKeys = substances.slice(ownLayerCount).map(({ substanceKey }) => substanceKey);
  return otherKeys.length === 0
    ? layers
    : [
        ...layers,
        { name: `${otherKeys.length} others`, color: othersColor, substanceKeys: otherKeys },
      ];
}

export function countInLayer(
  counts: readonly SubstanceCount[],
  { substanceKeys }: ChartLayer,
): number {
  return sumCounts(counts.filter(({ substanceKey }) => substanceKeys.includes(substanceKey)));
}
