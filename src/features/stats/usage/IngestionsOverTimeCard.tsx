import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSubstanceColors } from '../../../components/substance/useSubstanceColors';
import {
  rankByIngestionCount,
  type SubstanceStatistics,
} from '../../../domain/statistics/substanceStatistics';
import type { UsageStatistics } from '../../../domain/statistics/usageStatistics';
import { useFormatter } from '../../../state/StoreContext';
import { Card } from '../../../ui/Card';
import { LegendItem } from '../../../ui/graphics/LegendItem';
import { Row } from '../../../ui/layout';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { SPACING } from '../../../ui/theme/tokens';
import { useBucketSelection } from '../charts/BucketStepper';
import { ChartNotes, describeIfKnown, listCoverageNotes } from '../charts/ChartNotes';
import { TimeChart } from '../charts/TimeChart';
import { countInBucket, listChartLayers } from './chartLayers';
import { describeIngestions } from './usageSummaries';

interface IngestionsOverTimeCardProps {
  usage: UsageStatistics;
  /** Of the same scope as `usage`. */
  substances: readonly SubstanceStatistics[];
}

export function IngestionsOverTimeCard({
  usage,
  substances,
}: IngestionsOverTimeCardProps): ReactNode {
  const series = usage.useDaysOverTime;
  const { colors } = useTheme();
  const formatter = useFormatter();
  const getSubstanceColor = useSubstanceColors();
  const selection = useBucketSelection(series);
  const { selectedIndex } = selection;
  const layers = listChartLayers(
    rankByIngestionCount(substances),
    getSubstanceColor,
    colors.controlBorder,
  );

  return (
    <Card
      title="Ingestions over time"
      description={describeIngestions(usage, substances, formatter)}
    >
      <TimeChart
        series={series}
        selection={selection}
        getStack={(_, index) =>
          layers.map((layer) => ({
            value: countInBucket(layer.substances, index),
            color: layer.color,
          }))
        }
        describeBucket={(bucket, index) =>
          describeIfKnown(
            bucket,
            formatter.formatCount(countInBucket(substances, index), 'ingestion'),
          )
        }
      />
      {layers.length > 0 && (
        <Row canWrap style={styles.legend}>
          {layers.map((layer, index) => (
            <View key={index} style={styles.legendItem}>
              <LegendItem
                color={layer.color}
                label={
                  selectedIndex === null
                    ? layer.name
                    : `${layer.name}: ${formatter.formatInteger(countInBucket(layer.substances, selectedIndex))}`
                }
              />
            </View>
          ))}
        </Row>
      )}
      <ChartNotes notes={listCoverageNotes(series, (useDayCount) => useDayCount > 0)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: SPACING.md, rowGap: SPACING.xs },
  legendItem: { maxWidth: '100%' },
});
