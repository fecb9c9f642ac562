import { memo, type ReactNode } from 'react';
import type { ChartModel, Series } from '../../domain/timeline/chartModel';
import {
  describeBarSource,
  listBarSeries,
  listCurveSeries,
  needsLanePerSubstance,
} from '../../domain/timeline/lanes';
import type { CurveTimeline } from '../../domain/timeline/timeline';
import { BarLane } from './BarLane';
import { CurveLane } from './CurveLane';
import { IntensityLane } from './IntensityLane';
import { NoteLane } from './NoteLane';

const SHARED_LANE_HEIGHT = 132;
const SUBSTANCE_LANE_HEIGHT = 48;

function CurveLanes({ series }: { series: readonly Series<CurveTimeline>[] }): ReactNode {
  if (needsLanePerSubstance(series)) {
    return series.map((item) => (
      <CurveLane
        key={item.substanceKey}
        series={[item]}
        height={SUBSTANCE_LANE_HEIGHT}
        label={item.name}
      />
    ));
  }
  return series.length > 0 && <CurveLane series={series} height={SHARED_LANE_HEIGHT} />;
}

/** Memoized, so neither a drag nor the minute tick computes the paths again. */
export const TimelineLanes = memo(function TimelineLanes({
  model: { series, noteTimesMs, intensityPoints },
}: {
  model: ChartModel;
}): ReactNode {
  return (
    <>
      {noteTimesMs.length > 0 && <NoteLane timesMs={noteTimesMs} />}
      <CurveLanes series={listCurveSeries(series)} />
      {listBarSeries(series).map((barSeries) => (
        <BarLane
          key={barSeries.substanceKey}
          series={barSeries}
          label={`${barSeries.name} · ${describeBarSource(barSeries)}`}
        />
      ))}
      {intensityPoints.length > 0 && <IntensityLane points={intensityPoints} />}
    </>
  );
});
