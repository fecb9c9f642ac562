import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { useAsyncAction } from '../../components/actions/useAsyncAction';
import type { Period } from '../../domain/statistics/period';
import { isFilterActive } from '../../domain/statistics/substanceFilter';
import { useStackNavigation } from '../../navigation/routes';
import { updateSettings } from '../../state/settingsActions';
import { useStore, useStoreState } from '../../state/StoreContext';
import { Button } from '../../ui/controls/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { IconIllustration } from '../../ui/graphics/IconIllustration';
import { SummaryCard } from '../../ui/SummaryCard';

const TITLE = 'Not enough data yet';

interface NotEnoughDataProps {
  period: Period;
  /** True if mood or streak figures follow. */
  hasOtherFigures: boolean;
  onChangePeriod: (period: Period) => void;
}

interface Explanation {
  message: string;
  action?: { label: string; onPress: () => void };
}

function useExplanation({
  period,
  hasOtherFigures,
  onChangePeriod,
}: NotEnoughDataProps): Explanation {
  const store = useStore();
  const navigation = useStackNavigation();
  const hasPastUse = useStoreState(({ journal, nowMs }) =>
    journal.ingestions.some(({ timeMs }) => timeMs <= nowMs),
  );
  const isFiltered = useStoreState(({ journal }) => isFilterActive(journal.settings));
  const [showAllSubstances] = useAsyncAction(() =>
    updateSettings(store, { substanceFilter: 'all' }),
  );
  // Someone who records only moods or sobriety is not prompted to log use.
  if (!hasPastUse && hasOtherFigures) {
    return { message: 'No use is logged, so there are no use patterns to show.' };
  }
  if (!hasPastUse) {
    return {
      message: 'Patterns appear here from the experiences and moods in your journal.',
      action: {
        label: 'Log an experience',
        onPress: () => navigation.navigate('ExperienceEditor', {}),
      },
    };
  }
  if (period === 'all') {
    return {
      message: 'No past experience matches this filter.',
      action: { label: 'Show all substances', onPress: showAllSubstances },
    };
  }
  return {
    message: isFiltered
      ? `No use in the last ${period} days matches this filter.`
      : `No use is logged in the last ${period} days.`,
    action: { label: 'Show all time', onPress: () => onChangePeriod('all') },
  };
}

export function NotEnoughData(props: NotEnoughDataProps): ReactNode {
  const { message, action } = useExplanation(props);
  const button = action !== undefined && <Button variant="secondary" {...action} />;
  return props.hasOtherFigures ? (
    <SummaryCard icon={ChartColumn} title={TITLE} subtitle={message}>
      {button}
    </SummaryCard>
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
