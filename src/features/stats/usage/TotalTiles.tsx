import type { ReactNode } from 'react';
import type { Totals } from '../../../domain/statistics/counts';
import type { Statistics } from '../../../domain/statistics/statistics';
import { countDaysInRange } from '../../../domain/time/dateRange';
import { pluralize } from '../../../lib/text/transformText';
import { useFormatter } from '../../../state/StoreContext';
import { Tile, TileRow } from '../../../ui/Tile';

export function TotalTiles({ statistics }: { statistics: Statistics }): ReactNode {
  const { range, totals, previousTotals } = statistics;
  const formatter = useFormatter();
  const dayCount = countDaysInRange(range);
  const describePreviousTotal = (field: keyof Totals): string | undefined =>
    previousTotals === null
      ? undefined
      : `Prior ${dayCount} days: ${formatter.formatInteger(previousTotals[field])}`;
  return (
    <TileRow>
      <Tile
        label={pluralize(totals.experienceCount, 'Experience')}
        value={formatter.formatInteger(totals.experienceCount)}
        detail={describePreviousTotal('experienceCount')}
      />
      <Tile
        label="Days with use"
        value={formatter.formatInteger(totals.useDayCount)}
        suffix={`of ${formatter.formatInteger(dayCount)}`}
        detail={describePreviousTotal('useDayCount')}
      />
    </TileRow>
  );
}
