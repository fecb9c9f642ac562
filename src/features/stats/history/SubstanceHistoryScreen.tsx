import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GoalCard } from '../../../components/goals/GoalCard';
import { PeriodSelector } from '../../../components/PeriodSelector';
import { SubstanceDot } from '../../../components/substance/SubstanceDot';
import { UsageTypeButton } from '../../../components/usageType/UsageTypeButton';
import { resolveSubstanceName } from '../../../domain/journal/substanceIdentity';
import type { SubstanceKey } from '../../../domain/schemas/substanceRef';
import type { StackParamList, StackScreenProps } from '../../../navigation/routes';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { useJournalHistory } from '../../../state/useJournalHistory';
import { CardList } from '../../../ui/Card';
import { TextButton } from '../../../ui/controls/TextButton';
import { Row } from '../../../ui/layout';
import { RowContent } from '../../../ui/lists/ListRow';
import { SectionList } from '../../../ui/lists/SectionList';
import { LargeTitle } from '../../../ui/screen/LargeTitle';
import { SummaryCard } from '../../../ui/SummaryCard';
import { AmountCards } from './AmountCards';
import { listBreakRows } from './breakRows';
import { DoseGroupRow } from './DoseGroupRow';
import { listDoseGroups, type DoseGroup } from './doseGroups';

function getKey([{ record }]: DoseGroup): string {
  return record.id;
}

function renderRow(group: DoseGroup): ReactNode {
  return <DoseGroupRow group={group} />;
}

function BreaksCard({ substanceKey }: { substanceKey: SubstanceKey }): ReactNode {
  const formatter = useFormatter();
  const history = useJournalHistory();
  const rows = useMemo(
    () => listBreakRows(history, substanceKey, formatter),
    [history, substanceKey, formatter],
  );
  return (
    rows.length > 0 && (
      <CardList>
        {rows.map((row) => (
          <View key={row.label} accessible>
            <RowContent {...row} />
          </View>
        ))}
      </CardList>
    )
  );
}

function HistoryHeader({
  substanceKey,
  period: initialPeriod = 'all',
}: StackParamList['SubstanceHistory']): ReactNode {
  const [period, setPeriod] = useState(initialPeriod);
  const history = useJournalHistory();
  const name = resolveSubstanceName(history, substanceKey);
  // Another tab can merge or delete the substance while this screen is open.
  const isInCatalog = history.catalog.has(substanceKey);
  const hasPastUse = history.pastDays.some((day) => day.substanceKeys.includes(substanceKey));
  return (
    <>
      <Row canWrap gap="sm" justify="space-between">
        <Row gap="sm" style={styles.name}>
          <SubstanceDot substanceKey={substanceKey} size={14} />
          <LargeTitle title={name} />
        </Row>
        {isInCatalog && <UsageTypeButton substanceKey={substanceKey} />}
      </Row>
      {isInCatalog && <GoalCard substanceKey={substanceKey} />}
      {hasPastUse ? (
        <>
          <PeriodSelector period={period} onChange={setPeriod} />
          <AmountCards key={substanceKey} substanceKey={substanceKey} period={period} />
          <BreaksCard substanceKey={substanceKey} />
        </>
      ) : (
        <SummaryCard
          icon={ChartColumn}
          title="No history"
          subtitle="Your journal has no past use of this substance."
        />
      )}
    </>
  );
}

export function SubstanceHistoryScreen({ route }: StackScreenProps<'SubstanceHistory'>): ReactNode {
  const { substanceKey } = route.params;
  const formatter = useFormatter();
  const ingestions = useStoreState(({ journal }) => journal.ingestions);
  const groups = useMemo(
    () => listDoseGroups(ingestions, substanceKey),
    [ingestions, substanceKey],
  );
  const getSectionTitle = useCallback(
    ([{ date }]: DoseGroup) => formatter.formatDate(date, 'longMonthYear'),
    [formatter],
  );
  return (
    <SectionList
      items={groups}
      getKey={getKey}
      getSectionTitle={getSectionTitle}
      renderRow={renderRow}
      header={<HistoryHeader {...route.params} />}
    />
  );
}

export function getHistoryScreenOptions({
  navigation,
  route,
}: StackScreenProps<'SubstanceHistory'>): NativeStackNavigationOptions {
  const { substanceKey } = route.params;
  return {
    title: '',
    headerRight: () => (
      <TextButton
        label="Reference"
        onPress={() => navigation.navigate('SubstanceReference', { substanceKey })}
      />
    ),
  };
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});
