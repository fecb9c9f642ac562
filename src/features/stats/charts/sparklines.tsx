// Small charts without axes. They are decorative: the text beside them gives the figures.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { TimeSeries } from '../../../domain/statistics/buckets';
import type { ScaleHistory } from '../../../domain/statistics/moodStatistics';
import { Row } from '../../../ui/layout';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { SPACING } from '../../../ui/theme/tokens';
import { Bars, UnknownBands } from './Bars';
import { listAverages, POINT_INSET, PointLine } from './LinePlot';
import { createLevelAxis, createValueAxis, layOutBar, type BarStack } from './timeChartLayout';

/** A chart of a few columns becomes narrower, so that its bars stay bars. */
const MAX_SLOT_WIDTH = 14;
const GRID_COLUMN_COUNT = 10;
const GRID_CELL_SIZE = 8;

interface SparklineSize {
  width: number;
  height: number;
}

interface BarSparklineProps<Value> extends SparklineSize {
  series: TimeSeries<Value>;
  getStack: (value: Value) => BarStack;
}

export function BarSparkline<Value>({
  series: { buckets },
  getStack,
  width,
  height,
}: BarSparklineProps<Value>): ReactNode {
  const axis = createValueAxis(
    buckets.map(({ value }) => getStack(value)),
    height,
  );
  const slotWidth = Math.min(width / buckets.length, MAX_SLOT_WIDTH);
  const bars = buckets.map(({ value, coverage }, index) => ({
    ...layOutBar(getStack(value), index, axis, slotWidth),
    coverage,
  }));
  return (
    <Svg width={slotWidth * buckets.length} height={height}>
      <UnknownBands columns={buckets} slotWidth={slotWidth} height={height} gap={1} />
      <Bars bars={bars} baselineY={height} />
    </Svg>
  );
}

/** One line through the buckets that have an entry. `scaleHistory` must have one. */
export function LineSparkline({
  scaleHistory,
  width,
  height,
}: SparklineSize & { scaleHistory: ScaleHistory }): ReactNode {
  const averages = listAverages(scaleHistory).filter((average) => average !== null);
  const slotWidth = Math.min(width / averages.length, MAX_SLOT_WIDTH);
  return (
    <Svg width={slotWidth * averages.length} height={height}>
      <PointLine
        scale={scaleHistory.scale}
        averages={averages}
        slotWidth={slotWidth}
        axis={createLevelAxis(averages, height, POINT_INSET)}
      />
    </Svg>
  );
}

/** A cell for each day, as in the year view of Calendar: bars of 0 or 1 are too thin to read. */
export function UseDayGrid({ series }: { series: TimeSeries<number> }): ReactNode {
  const { colors } = useTheme();
  return (
    <Row canWrap gap="xxs" style={styles.grid}>
      {series.buckets.map(({ startDate, value, coverage }) => (
        <View
          key={startDate}
          style={[
            styles.cell,
            coverage === 'unknown'
              ? [styles.unknownCell, { borderColor: colors.separator }]
              : { backgroundColor: value > 0 ? colors.accent : colors.separator },
          ]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { maxWidth: GRID_COLUMN_COUNT * (GRID_CELL_SIZE + SPACING.xxs) },
  cell: { width: GRID_CELL_SIZE, height: GRID_CELL_SIZE, borderRadius: 2.5 },
  unknownCell: { borderWidth: 1 },
});
