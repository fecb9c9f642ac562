// Small charts without axes. They are decorative: the text beside them gives the figures.

import type { ReactNode } from 'react';
import Svg from 'react-native-svg';
import type { TimeSeries } from '../../../domain/statistics/buckets';
import type { ScaleHistory } from '../../../domain/statistics/moodStatistics';
import { Bars, UnknownBands } from './Bars';
import { listAverages, POINT_INSET, PointLine } from './LinePlot';
import { createLevelAxis, createValueAxis, layOutBar, type BarStack } from './timeChartLayout';

/** A chart of a few columns becomes narrower, so that its bars stay bars. */
const MAX_SLOT_WIDTH = 14;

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

/** `scaleHistory` must have an entry. */
export function LineSparkline({
  scaleHistory,
  width,
  height,
}: SparklineSize & { scaleHistory: ScaleHistory }): ReactNode {
  const averages = listAverages(scaleHistory);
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
