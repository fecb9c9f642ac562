import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import type { MoodAverage } from '../../../domain/statistics/moodStatistics';
import { useFormatter } from '../../../state/StoreContext';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';
import { MAX_LABEL_SCALE } from '../charts/ColumnChart';
import { describeAverage, formatAverage, formatSampleSize } from '../text/moodSummaries';
import { Baseline, MoodPlot } from './MoodPlot';

const LEGEND_LINE_WIDTH = 18;

interface DaysAfterChartProps {
  points: readonly { label: string; mood: MoodAverage }[];
  /** The mood on the days that no point covers. */
  baseline: MoodAverage;
}

export function DaysAfterChart({ points, baseline }: DaysAfterChartProps): ReactNode {
  const formatter = useFormatter();
  const description = points
    .map(({ label, mood }) => `${label}: ${describeAverage(mood, formatter)}`)
    .join('. ');
  return (
    <>
      <Column accessible role="img" aria-label={description}>
        <MoodPlot averages={points.map(({ mood }) => mood.average)} baseline={baseline.average} />
        <Row align="stretch">
          {points.map(({ label, mood }) => (
            <Column key={label} isFlexible align="center">
              <Text weight="semibold" isTabular maxFontSizeMultiplier={MAX_LABEL_SCALE}>
                {formatAverage(mood, formatter)}
              </Text>
              <Text
                variant="caption"
                align="center"
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
                style={styles.label}
              >
                {label}
              </Text>
              <Text
                variant="caption"
                color="secondaryText"
                align="center"
                maxFontSizeMultiplier={MAX_LABEL_SCALE}
              >
                {formatSampleSize(mood, formatter)}
              </Text>
            </Column>
          ))}
        </Row>
      </Column>
      {baseline.average !== null && (
        <Row gap="sm">
          <Svg aria-hidden width={LEGEND_LINE_WIDTH} height={2}>
            <Baseline y={1} width={LEGEND_LINE_WIDTH} />
          </Svg>
          <Text variant="caption">{`All other days: ${describeAverage(baseline, formatter)}`}</Text>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
