import { useMemo, type ReactNode } from 'react';
import { listCurrentGoals } from '../../domain/goals/goals';
import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import { getBreakSummary } from '../../domain/streak/breaks';
import { describeStreakStart, splitDayCount } from '../../locale/streakLabels';
import { useFormatter } from '../../state/StoreContext';
import { useJournalHistory } from '../../state/useJournalHistory';
import { Tile, TileRow } from '../../ui/Tile';
import { LongestTile } from './LongestTile';
import { useRecentUse } from './useRecentUse';

/** The current and the longest break. A goal to stop replaces them with its own counter. */
export function BreakTiles({ substanceKey }: { substanceKey: SubstanceKey }): ReactNode {
  const formatter = useFormatter();
  const history = useJournalHistory();
  const recentUse = useRecentUse(substanceKey);
  const summary = useMemo(() => getBreakSummary(history, substanceKey), [history, substanceKey]);
  const [goal] = listCurrentGoals(history, substanceKey, history.today);
  if (summary === null || goal?.kind === 'stop') {
    return null;
  }

  const { current } = summary;
  const { value, unit } = splitDayCount(current.dayCount, formatter);
  return (
    <TileRow>
      <Tile
        label={current.origin === 'use' ? 'Since last use' : 'Current break'}
        value={value}
        suffix={unit}
        detail={recentUse ?? describeStreakStart(current, history.today, formatter)}
      />
      <LongestTile label="Longest break" summary={summary} />
    </TileRow>
  );
}
