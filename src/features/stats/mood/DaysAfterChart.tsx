import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import type { MoodByUse } from '../../../domain/statistics/moodByUse';
import { useFormatter } from '../../../state/StoreContext';
import { ChartLabel } from '../../../ui/graphics/ChartLabel';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';
import { describeAverage, formatAverage, formatSampleSize } from '../text/moodSummaries';
import { Baseline, MoodPlot } from './MoodPlot';

const LEGEND_LINE_WIDTH = 18;

/** The mood on the day of use and on each day after, against the mood on all other days. */
export function DaysAfterChart({ moodByUse }: { moodByUse: MoodByUse }): ReactNode {
  const { useDays, daysAfterUse, otherDays } = moodByUse;
  const formatter = useFormatter();
  const points = [useDays, ...daysAfterUse].map((mood, daysSinceUse) => ({
    label:
      daysSinceUse === 0 ? 'Day of use' : `${formatter.formatCount(daysSinceUse, 'day')} after`,
    mood,
  }));
  const description = points
    .map(({ label, mood }) => `${label}: ${describeAverage(mood, formatter)}`)
    .join('. ');
  return (
    <>
      <Column accessible role="img" aria-label={description}>
        <MoodPlot averages={points.map(({ mood }) => mood.average)} baseline={otherDays.average} />
        <Row align="stretch">
          {points.map(({ label, mood }) => (
            <Column key={label} isFlexible align="center">
              <ChartLabel variant="body" weight="semibold" isTabular>
                {formatAverage(mood, formatter)}
              </ChartLabel>
              <ChartLabel style={styles.label}>{label}</ChartLabel>
              <ChartLabel color="secondaryText">{formatSampleSize(mood, formatter)}</ChartLabel>
            </Column>
          ))}
        </Row>
      </Column>
      {otherDays.average !== null && (
        <Row gap="sm">
          <Svg aria-hidden width={LEGEND_LINE_WIDTH} height={2}>
            <Baseline y={1} width={LEGEND_LINE_WIDTH} />
          </Svg>
          <Text variant="caption">{`All other days: ${describeAverage(otherDays, formatter)}`}</Text>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
