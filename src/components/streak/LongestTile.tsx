import type { ReactNode } from 'react';
import type { StreakSummary } from '../../domain/streak/streak';
import { formatDateRange } from '../../locale/dateLabels';
import { splitDayCount } from '../../locale/streakLabels';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { Tile } from '../../ui/Tile';

interface LongestTileProps {
  label: string;
  summary: StreakSummary;
}

export function LongestTile({ label, summary: { current, longest } }: LongestTileProps): ReactNode {
  const formatter = useFormatter();
  const today = useStoreState((state) => state.today);
  if (longest === null) {
    return <Tile label={label} value="None yet" />;
  }
  const { value, unit } = splitDayCount(longest.dayCount, formatter);
  const detail =
    longest === current ? 'The current one' : formatDateRange(longest, today, formatter);
  return <Tile label={label} value={value} suffix={unit} detail={detail} />;
}
