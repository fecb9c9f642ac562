import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { DatedExperience } from '../../domain/journal/datedRecords';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { BarLane } from './BarLane';
import { createChartModel } from './chartModel';
import { CurveLane } from './CurveLane';
import { describeChart } from './describeChart';
import { listBarSeries, listCurveSeries } from './lanes';
import { TimePlot } from './TimePlot';
import { usePlotWidth } from './usePlotWidth';

const CURVE_HEIGHT = 56;

/** The curves, bars and now line alone. Renders nothing if no ingestion has a timeline. */
export function CompactTimeline({ experience }: { experience: DatedExperience }): ReactNode {
  const formatter = useFormatter();
  const catalog = useStoreState((state) => state.journal.catalog);
  const { width, onLayout } = usePlotWidth();
  const model = useMemo(() => createChartModel(experience, [], catalog), [experience, catalog]);
  const curveSeries = useMemo(() => listCurveSeries(model.series), [model]);
  const description = useStoreState(({ nowMs }) => describeChart(model, nowMs, formatter));
  if (model.series.length === 0) {
    return null;
  }
  return (
    <View accessible role="img" aria-label={description} onLayout={onLayout}>
      <TimePlot range={model.range} width={width} formatter={formatter}>
        {curveSeries.length > 0 && <CurveLane series={curveSeries} height={CURVE_HEIGHT} />}
        {listBarSeries(model.series).map((series) => (
          <BarLane key={series.substanceKey} series={series} />
        ))}
      </TimePlot>
    </View>
  );
}
