import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Gap } from '../../domain/streak/soberStreak';
import { countDaysInRange } from '../../domain/time/dateRange';
import { formatDateRange } from '../../locale/dateLabels';
import { GAP_QUESTION, GAP_STATUS_MESSAGES } from '../../locale/streakLabels';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { CardList } from '../../ui/Card';
import { ListRow, RowContent } from '../../ui/lists/ListRow';
import { Section } from '../../ui/Section';
import { useAskGapStatus } from './useAskGapStatus';

const REASON_LABELS: Record<Gap['reason'], string> = {
  notLogged: GAP_STATUS_MESSAGES.notLogged,
  beforeStart: 'Before a start date',
  afterImport: GAP_QUESTION,
};

export function GapList({ gaps }: { gaps: readonly Gap[] }): ReactNode {
  const formatter = useFormatter();
  const today = useStoreState((state) => state.today);
  const askGapStatus = useAskGapStatus();

  function renderRow(gap: Gap): ReactNode {
    const key = `${gap.reason} ${gap.startDate}`;
    const content = {
      label: formatDateRange(gap, today, formatter),
      description: `${formatter.formatCount(countDaysInRange(gap), 'day')} · ${REASON_LABELS[gap.reason]}`,
    };
    if (gap.reason === 'beforeStart') {
      return (
        <View key={key} accessible>
          <RowContent {...content} />
        </View>
      );
    }
    const openQuestion = (): void =>
      askGapStatus(gap, gap.reason === 'notLogged' ? ['sober'] : ['notLogged', 'sober']);
    return <ListRow key={key} {...content} onPress={openQuestion} />;
  }

  return (
    <Section title="Not counted as sober">
      <CardList>{gaps.map(renderRow)}</CardList>
    </Section>
  );
}
