import ChartColumn from 'lucide-react-native/icons/chart-column';
import Library from 'lucide-react-native/icons/library';
import { useMemo, type ReactNode } from 'react';
import { EntryList } from '../../../components/experience/EntryList';
import { GoalCard } from '../../../components/goals/GoalCard';
import { BreakTiles } from '../../../components/streak/BreakTiles';
import { SubstanceDot } from '../../../components/substance/SubstanceDot';
import { resolveSubstanceName } from '../../../domain/journal/substanceIdentity';
import { getSubstanceHistory } from '../../../domain/statistics/substanceHistory';
import type { StackScreenProps } from '../../../navigation/routes';
import { useJournalHistory } from '../../../state/useJournalHistory';
import { CardList } from '../../../ui/Card';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/lists/ListRow';
import { SummaryCard } from '../../../ui/SummaryCard';
import { Text } from '../../../ui/Text';
import { AmountsSection } from './AmountsSection';

export function SubstanceHistoryScreen({
  navigation,
  route,
}: StackScreenProps<'SubstanceHistory'>): ReactNode {
  const { substanceKey } = route.params;
  const history = useJournalHistory();
  const { entries, pastIngestions, breaks } = useMemo(
    () => getSubstanceHistory(history, substanceKey),
    [history, substanceKey],
  );

  const header = (
    <>
      <Row gap="sm">
        <SubstanceDot substanceKey={substanceKey} size={14} />
        <Text role="heading" variant="title">
          {resolveSubstanceName(history, substanceKey)}
        </Text>
      </Row>
      <GoalCard substanceKey={substanceKey} />
      {breaks === null ? (
        <SummaryCard
          icon={ChartColumn}
          title="No history"
          subtitle="Your journal has no past use of this substance."
        />
      ) : (
        <>
          <BreakTiles substanceKey={substanceKey} />
          <AmountsSection substanceKey={substanceKey} pastIngestions={pastIngestions} />
        </>
      )}
      <CardList>
        <ListRow
          icon={Library}
          label="Substance reference"
          onPress={() => navigation.navigate('SubstanceReference', { substanceKey })}
        />
      </CardList>
    </>
  );
  return <EntryList entries={entries} header={header} />;
}
