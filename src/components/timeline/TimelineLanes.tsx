import { memo, type ReactNode } from 'react';
import { BarLane } from './BarLane';
import type { ChartModel } from './chartModel';
import { CurveLane } from './CurveLane';
import { IntensityLane } from './IntensityLane';
import { describeBarSource, listBarSeries, listCurveSeries, needsLanePerSubstance } from './lanes';
import { NoteLane } from './NoteLane';

const SHARED_LANE_HEIGHT = 132;
const SUBSTANCE_LANE_HEIGHT = 52;

function CurveLanes({ model }: { model: ChartModel }): ReactNode {
  const series = listCurveSeries(model.series);
  if (needsLanePerSubstance(model)) {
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
  model,
}: {
  model: ChartModel;
}): ReactNode {
  const { series, noteTimesMs, intensityPoints } = model;
  return (
    <>
      {noteTimesMs.length > 0 && <NoteLane timesMs={noteTimesMs} />}
      <CurveLanes model={model} />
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
