import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LabeledBar } from '../../../components/charts/LabeledBar';
import { SubstanceDot } from '../../../components/substance/SubstanceDot';
import { useSubstanceColors } from '../../../components/substance/useSubstanceColors';
import type { Period } from '../../../domain/statistics/period';
import {
  rankByIngestionCount,
  type SubstanceStatistics,
} from '../../../domain/statistics/substanceStatistics';
import { useStackNavigation } from '../../../navigation/routes';
import { useFormatter } from '../../../state/StoreContext';
import { Card, CardListItem } from '../../../ui/Card';
import { Touchable } from '../../../ui/controls/Touchable';
import { Icon } from '../../../ui/graphics/Icon';
import { Column, Row } from '../../../ui/layout';
import { ExpandableList } from '../../../ui/lists/ExpandableList';
import { SectionTitle } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';
import { useFontScale } from '../../../ui/useFontScale';
import { BarSparkline } from '../charts/sparklines';
import { toAmountStack } from '../charts/timeChartLayout';
import { listSummaryParts } from '../history/amountSummaries';
import { Phrases } from './OverviewCard';

const CHART_SIZE = { width: 72, height: 30 };
/** The text fits beside the chart on a 320-point screen. Larger text moves the chart below it. */
const MIN_TEXT_WIDTH = 120;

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
  const fontScale = useFontScale();
  const summaryParts = listSummaryParts(substance, useFormatter());
  return (
    <Touchable
      aria-label={`${name}, ${summaryParts.join(' ')}`}
      onPress={() => navigation.navigate('SubstanceHistory', { substanceKey, period })}
      style={styles.row}
    >
      <SubstanceDot substanceKey={substanceKey} />
      <Row isFlexible canWrap style={styles.content}>
        <Column style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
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
      </Row>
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

export function IngestionCountsCard({
  substances,
}: {
  substances: readonly SubstanceStatistics[];
}): ReactNode {
  const formatter = useFormatter();
  const getSubstanceColor = useSubstanceColors();
  const maxCount = Math.max(...substances.map(({ total }) => total.ingestionCount));
  return (
    <Card title="Ingestions by substance">
      <ExpandableList
        items={rankByIngestionCount(substances)}
        itemName="substance"
        renderRow={({ substanceKey, name, total: { ingestionCount } }) => (
          <View
            key={substanceKey}
            accessible
            aria-label={`${name}: ${formatter.formatCount(ingestionCount, 'ingestion')}`}
          >
            <LabeledBar
              label={name}
              value={formatter.formatInteger(ingestionCount)}
              fraction={ingestionCount / maxCount}
              color={getSubstanceColor(substanceKey)}
            />
          </View>
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: 10 },
  content: { paddingLeft: SPACING.xs, columnGap: SPACING.sm, rowGap: SPACING.xs },
  text: { flexGrow: 1, flexShrink: 1 },
});
