import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import type { Period } from '../../domain/statistics/period';
import type { SubstanceFilter } from '../../domain/statistics/substanceFilter';
import { useStackNavigation } from '../../navigation/routes';
import { useStoreState } from '../../state/StoreContext';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconIllustration } from '../../ui/IconIllustration';
import { EmptyCard } from './layout/EmptyCard';

const TITLE = 'Not enough data yet';

interface Selection {
  period: Period;
  filter: SubstanceFilter;
  onChangePeriod: (period: Period) => void;
  onChangeFilter: (filter: SubstanceFilter) => void;
}

interface NextAction {
  message: string;
  label: string;
  onPress: () => void;
}

function useNextAction({ period, filter, onChangePeriod, onChangeFilter }: Selection): NextAction {
  const navigation = useStackNavigation();
  const hasPastUse = useStoreState(({ journal, nowMs }) =>
    journal.ingestions.some(({ timeMs }) => timeMs <= nowMs),
  );
  if (!hasPastUse) {
    return {
      message: 'Patterns appear here from the experiences and moods in your journal.',
      label: 'Log an experience',
      onPress: () => navigation.navigate('ExperienceEditor', {}),
    };
  }
  if (period === 'all') {
    return {
      message: 'No past experience matches this filter.',
      label: 'Show all substances',
      onPress: () => onChangeFilter('all'),
    };
  }
  return {
    message:
      filter === 'all'
        ? `No use is logged in the last ${period} days.`
        : `No use in the last ${period} days matches this filter.`,
    label: 'Show all time',
    onPress: () => onChangePeriod('all'),
  };
}

interface NotEnoughDataProps extends Selection {
  /** Leaves room for the mood and streak figures below. */
  isCompact: boolean;
}

export function NotEnoughData({ isCompact, ...selection }: NotEnoughDataProps): ReactNode {
  const { message, label, onPress } = useNextAction(selection);
  const button = <Button variant="secondary" label={label} onPress={onPress} />;
  return isCompact ? (
    <EmptyCard icon={ChartColumn} title={TITLE} message={message}>
      {button}
    </EmptyCard>
  ) : (
    <EmptyState
      illustration={<IconIllustration icon={ChartColumn} />}
      title={TITLE}
      message={message}
    >
      {button}
    </EmptyState>
  );
}
