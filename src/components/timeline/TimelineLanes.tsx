import { memo, type ReactNode } from 'react';
import { Line, Rect } from 'react-native-svg';
import { NO_TIMELINE_LABEL } from '../../domain/timeline/phase';
import { useTheme } from '../../ui/theme/ThemeContext';
import { BarLane } from './BarLane';
import type { ChartModel, MarkerSeries } from './chartModel';
import { CurveLane } from './CurveLane';
import { IntensityLane } from './IntensityLane';
import { Lane } from './Lane';
import { describeBarSource, listBarSeries, listCurveSeries, needsLanePerSubstance } from './lanes';
import { usePlot } from './PlotContext';
import { StartDots } from './StartDots';
import { listMarkerPositions } from './timeScale';

const SHARED_LANE_HEIGHT = 132;
const SUBSTANCE_LANE_HEIGHTS = { experience: 52, day: 40 };
const MARKER_LANE_HEIGHT = 14;
const MARKER_SIZE = 8;

/** Marks the time of each note with a diamond. */
function NoteLane({ timesMs }: { timesMs: readonly number[] }): ReactNode {
  const { colors } = useTheme();
  const { scale, width } = usePlot();
  return (
    <Lane height={MARKER_LANE_HEIGHT}>
      {listMarkerPositions(timesMs, scale, width).map((x) => (
        <Rect
          key={x}
          width={MARKER_SIZE}
          height={MARKER_SIZE}
          rx={2}
          transform={`translate(${x} 0.5) rotate(45)`}
          fill={colors.secondaryText}
          stroke={colors.surface}
        />
      ))}
    </Lane>
  );
}

/** Marks the doses of a substance that has no timeline. */
function MarkerLane({ substanceKey, name, timesMs }: MarkerSeries): ReactNode {
  const { colors } = useTheme();
  const { width } = usePlot();
  const y = MARKER_LANE_HEIGHT / 2;
  return (
    <Lane height={MARKER_LANE_HEIGHT} label={`${name} · ${NO_TIMELINE_LABEL}`}>
      <Line x2={width} y1={y} y2={y} stroke={colors.separator} />
      <StartDots substanceKey={substanceKey} timesMs={timesMs} y={y} />
    </Lane>
  );
}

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
      <CurveLanes model={model} />
      {listBarSeries(series).map((barSeries) => (
        <BarLane
          key={barSeries.substanceKey}
          series={barSeries}
          label={`${barSeries.name} · ${describeBarSource(barSeries)}`}
        />
      ))}
      {markerSeries.map((item) => (
        <MarkerLane key={item.substanceKey} {...item} />
      ))}
      {intensityPoints.length > 0 && <IntensityLane points={intensityPoints} />}
    </>
  );
});
