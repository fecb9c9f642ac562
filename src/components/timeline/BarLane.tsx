import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import type { BarTimeline } from '../../domain/timeline/timeline';
import { useSubstanceColors } from '../substance/useSubstanceColors';
import type { Series } from './chartModel';
import { Lane } from './Lane';
import { createBarPath, getBarSpread } from './paths';
import { usePlot } from './PlotContext';
import { StartDots } from './StartDots';

const HEIGHT = 22;
const CENTER_Y = HEIGHT / 2;
const SPREAD_HEIGHT = 16;

interface BarLaneProps {
  series: Series<BarTimeline>;
  label?: string;
}

/** Draws each total duration as a flat bar, on a band from its minimum to its maximum. */
export function BarLane({ series, label }: BarLaneProps): ReactNode {
  const { scale } = usePlot();
  const color = useSubstanceColors()(series.substanceKey);
  const barPaths = series.timelines.map((timeline) => createBarPath(timeline, scale, CENTER_Y));
  return (
    <Lane height={HEIGHT} label={label}>
      <G fill={color} opacity={0.22}>
        {series.timelines.map((timeline, index) => (
          <Rect
            key={index}
            {...getBarSpread(timeline, scale)}
            y={CENTER_Y - SPREAD_HEIGHT / 2}
            height={SPREAD_HEIGHT}
            rx={6}
          />
        ))}
      </G>
      <Path d={barPaths.join('')} stroke={color} strokeWidth={6} strokeLinecap="round" />
      <StartDots
        substanceKey={series.substanceKey}
        timesMs={series.timelines.map(({ startMs }) => startMs)}
        y={CENTER_Y}
      />
    </Lane>
  );
}
