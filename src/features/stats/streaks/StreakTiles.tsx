import type { ReactNode } from 'react';
import type { StreakSummary } from '../../../domain/streak/streak';
import { pluralize } from '../../../lib/text/transformText';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Tile, TileRow } from '../../../ui/Tile';
import { formatDateRange, formatShortDate } from '../../../locale/dateLabels';

interface StreakTilesProps {
  summary: StreakSummary;
  currentLabel: string;
  longestLabel: string;
}

export function StreakTiles({
  summary: { current, longest },
  currentLabel,
  longestLabel,
}: StreakTilesProps): ReactNode {
  const formatter = useFormatter();
  const today = useStoreState((state) => state.today);
  const longestDayCount = longest?.dayCount ?? 0;
  const currentDatesText =
    current.dayCount === 0
      ? 'Today'
      : `${formatShortDate(current.startDate, today, formatter)} – today`;
  return (
    <TileRow>
      <Tile
        label={currentLabel}
        value={formatter.formatInteger(current.dayCount)}
        suffix={pluralize(current.dayCount, 'day')}
        detail={currentDatesText}
      />
      <Tile
        label={longestLabel}
        value={formatter.formatInteger(longestDayCount)}
        suffix={pluralize(longestDayCount, 'day')}
        detail={longest === null ? 'None yet' : formatDateRange(longest, today, formatter)}
      />
    </TileRow>
  );
}
