import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { listSubstancesByDayCount, type DaySummary } from '../../domain/calendar/daySummaries';
import { resolveSubstanceName } from '../../domain/journal/substanceIdentity';
import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import { truncateText } from '../../lib/text/transformText';
import { useStoreState } from '../../state/StoreContext';
import { Icon } from '../../ui/graphics/Icon';
import { LegendItem } from '../../ui/graphics/LegendItem';
import { Text } from '../../ui/Text';
import { SubstanceDot } from './SubstanceDot';
import { useSubstanceColors } from './useSubstanceColors';

const MAX_DOT_COUNT = 3;
const MAX_LEGEND_ITEM_COUNT = 8;
const MAX_NAME_LENGTH = 24;

/** Marks the substances of one day. The parent arranges the dots in a row or a column. */
export function SubstanceDots({
  substanceKeys,
}: {
  substanceKeys: readonly SubstanceKey[];
}): ReactNode {
  return (
    <>
      {substanceKeys.slice(0, MAX_DOT_COUNT).map((substanceKey) => (
        <SubstanceDot key={substanceKey} substanceKey={substanceKey} size={6} />
      ))}
      {substanceKeys.length > MAX_DOT_COUNT && <Icon icon={Plus} color="text" size={9} />}
    </>
  );
}

/** Names the most frequent dots of `days`, for the inside of a `Legend`. */
export function SubstanceLegendItems({ days }: { days: readonly DaySummary[] }): ReactNode {
  const getSubstanceColor = useSubstanceColors();
  const journal = useStoreState((state) => state.journal);
  const substanceKeys = listSubstancesByDayCount(days);
  const omittedCount = substanceKeys.length - MAX_LEGEND_ITEM_COUNT;
  return (
    <>
      {substanceKeys.slice(0, MAX_LEGEND_ITEM_COUNT).map((substanceKey) => (
        <LegendItem
          key={substanceKey}
          label={truncateText(resolveSubstanceName(journal, substanceKey), MAX_NAME_LENGTH)}
          color={getSubstanceColor(substanceKey)}
        />
      ))}
      {omittedCount > 0 && (
        <Text variant="caption" color="secondaryText">
          and {omittedCount} more
        </Text>
      )}
    </>
  );
}
