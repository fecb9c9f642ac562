import { memo, type ReactNode } from 'react';
import { NO_TIMELINE_LABEL } from '../../domain/timeline/phase';
import { BarLane } from './BarLane';
import type { ChartModel } from './chartModel';
import { CurveLane } from './CurveLane';
import { IntensityLane } from './IntensityLane';
import { Lane } from './Lane';
import { describeBarSource, listBarSeries, listCurveSeries, needsLanePerSubstance } from './lanes';
import { NoteLane } from './NoteLane';
import { StartDots } from './StartDots';

const SHARED_LANE_HEIGHT = 132;
const SUBSTANCE_LANE_HEIGHTS = { experience: 52, day: 40 };
const MARKER_LANE_HEIGHT = 14;

function CurveLanes({ model }: { model: ChartModel }): ReactNode {
  const series = listCurveSeries(model.series);
  if (model.kind === 'day' || needsLanePerSubstance(model)) {
    return series.map((item) => (
      <CurveLane
        key={item.substanceKey}
        series={[item]}
        height={SUBSTANCE_LANE_HEIGHTS[model.kind]}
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
  const { series, markerSeries, noteTimesMs, intensityPoints } = model;
  return (
    <>
      {noteTimesMs.length > 0 && <NoteLane timesMs={noteTimesMs} />}
      {markerSeries.map(({ substanceKey, name, timesMs }) => (
        <Lane
          key={substanceKey}
          height={MARKER_LANE_HEIGHT}
          label={`${name} · ${NO_TIMELINE_LABEL}`}
        >
          <StartDots substanceKey={substanceKey} timesMs={timesMs} y={MARKER_LANE_HEIGHT / 2} />
        </Lane>
      ))}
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
