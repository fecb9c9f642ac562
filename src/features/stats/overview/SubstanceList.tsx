import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SubstanceDot } from '../../../components/substance/SubstanceDot';
import { useSubstanceColors } from '../../../components/substance/useSubstanceColors';
import type { Period } from '../../../domain/statistics/period';
import type { SubstanceStatistics } from '../../../domain/statistics/substanceStatistics';
import { useStackNavigation } from '../../../navigation/routes';
import { useFormatter } from '../../../state/StoreContext';
import { CardListItem } from '../../../ui/Card';
import { Touchable } from '../../../ui/controls/Touchable';
import { Icon } from '../../../ui/graphics/Icon';
import { Column } from '../../../ui/layout';
import { ExpandableList } from '../../../ui/lists/ExpandableList';
import { SectionTitle } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';
import { BarSparkline } from '../charts/sparklines';
import { toAmountStack } from '../charts/timeChartLayout';
import { listSummaryParts } from '../history/amountSummaries';
import { Phrases } from './Phrases';

const CHART_SIZE = { width: 72, height: 30 };

function SubstanceRow({
  substance,
  period,
}: {
  substance: SubstanceStatistics;
  period: Period;
}): ReactNode {
  const { substanceKey, name, amountsOverTime } = substance;
  const navigation = useStackNavigation();
  const color = useSubstanceColors()(substanceKey);
  const summaryParts = listSummaryParts(substance, useFormatter());
  return (
    <Touchable
      aria-label={`${name}, ${summaryParts.join(' ')}`}
      onPress={() => navigation.navigate('SubstanceHistory', { substanceKey, period })}
      style={styles.row}
    >
      <SubstanceDot substanceKey={substanceKey} />
      <Column isFlexible style={styles.text}>
        <Text weight="semibold" numberOfLines={2}>
          {name}
        </Text>
        <Phrases phrases={summaryParts} />
      </Column>
      <View aria-hidden>
        <BarSparkline
          series={amountsOverTime}
          getStack={(amount) => toAmountStack(amount, color)}
          {...CHART_SIZE}
        />
      </View>
      <Icon icon={ChevronRight} color="secondaryText" size={18} />
    </Touchable>
  );
}

interface SubstanceListProps {
  title: string;
  substances: readonly SubstanceStatistics[];
  period: Period;
}

/** Each row opens its substance's history on `period`. An empty list shows nothing. */
export function SubstanceList({ title, substances, period }: SubstanceListProps): ReactNode {
  return (
    substances.length > 0 && (
      <View>
        <SectionTitle title={title} />
        <ExpandableList
          items={substances}
          itemName="substance"
          renderRow={(substance, index, rows) => (
            <CardListItem
              key={substance.substanceKey}
              isFirst={index === 0}
              isLast={index === rows.length - 1}
            >
              <SubstanceRow substance={substance} period={period} />
            </CardListItem>
          )}
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: 10 },
  text: { paddingLeft: SPACING.xs },
});
