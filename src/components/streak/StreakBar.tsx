import type { ReactNode } from 'react';
import type { Streak } from '../../domain/streak/streak';
import { formatDateRange } from '../../locale/dateLabels';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { LabeledBar } from '../charts/LabeledBar';

interface StreakBarProps {
  streak: Streak;
  /** Sets the length of a full bar. */
  longest: Streak;
  color: string;
}

export function StreakBar({ streak, longest, color }: StreakBarProps): ReactNode {
  const formatter = useFormatter();
  const today = useStoreState((state) => state.today);
  return (
    <LabeledBar
      label={formatDateRange(streak, today, formatter)}
      value={formatter.formatCount(streak.dayCount, 'day')}
      fraction={streak.dayCount / longest.dayCount}
      color={color}
    />
  );
}
