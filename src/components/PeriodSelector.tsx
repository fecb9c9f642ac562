import type { ReactNode } from 'react';
import type { Period } from '../domain/statistics/period';
import { SegmentedControl } from '../ui/controls/SegmentedControl';

const OPTIONS: { value: Period; label: string }[] = [
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 365, label: '1 year' },
  { value: 'all', label: 'All time' },
];

interface PeriodSelectorProps {
  /** Null selects no segment. */
  period: Period | null;
  onChange: (period: Period) => void;
}

export function PeriodSelector({ period, onChange }: PeriodSelectorProps): ReactNode {
  return (
    <SegmentedControl
      accessibilityLabel="Period"
      options={OPTIONS}
      value={period}
      onChange={onChange}
    />
  );
}
