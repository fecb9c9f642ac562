import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSubstanceColors } from '../../../components/substance/useSubstanceColors';
import { sumCounts, type SubstanceCount } from '../../../domain/statistics/counts';
import type { Statistics } from '../../../domain/statistics/statistics';
import { useFormatter } from '../../../state/StoreContext';
import { Card } from '../../../ui/Card';
import { LegendItem } from '../../../ui/graphics/LegendItem';
import { Row } from '../../../ui/layout';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { SPACING } from '../../../ui/theme/tokens';
import { BucketStepper } from '../charts/BucketStepper';
import { TimeChart } from '../charts/TimeChart';
import { useBucketSelection } from '../charts/useBucketSelection';
import { describeChange } from '../text/usageSummaries';
import { countInLayer, listChartLayers } from './chartLayers';

const PLOT_HEIGHT = 128;

export function UsageOverTimeCard({ statistics }: { statistics: Statistics }): ReactNode {
  const { range, ingestionsBySubstance, ingestionsOverTime } = statistics;
  const { colors } = useTheme();
  const formatter = useFormatter();
  const getSubstanceColor = useSubstanceColors();
  const { selectedBucket, ...selection } = useBucketSelection(ingestionsOverTime.buckets);
  const layers = listChartLayers(ingestionsBySubstance, getSubstanceColor, colors.controlBorder);
  const describeCounts = (counts: SubstanceCount[]): string =>
    formatter.formatCount(sumCounts(counts), 'ingestion');

  return (
    <Card title="Use over time" description={describeChange(statistics, formatter)}>
      <TimeChart
        series={ingestionsOverTime}
        selection={selection}
        plotHeight={PLOT_HEIGHT}
        getStack={(counts) =>
          layers.map((layer) => ({ value: countInLayer(counts, layer), color: layer.color }))
        }
        describeValue={describeCounts}
      />
      <BucketStepper
        series={ingestionsOverTime}
        range={range}
        selection={selection}
        describeValue={describeCounts}
      />
      <Row canWrap style={styles.legend}>
        {layers.map((layer) => (
          <View key={layer.name} style={styles.legendItem}>
            <LegendItem
              color={layer.color}
              label={
                selectedBucket === undefined
                  ? layer.name
                  : `${layer.name}: ${formatter.formatInteger(countInLayer(selectedBucket.value, layer))}`
              }
            />
          </View>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: SPACING.md, rowGap: SPACING.xs },
  legendItem: { maxWidth: '100%' },
});
