import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';
import type { Series } from '../../domain/timeline/chartModel';
import type { BarTimeline } from '../../domain/timeline/timeline';
import { useSubstanceColors } from '../useSubstanceColors';
import { Lane } from './Lane';
import { createBarPath, createBarSpreadPath } from './paths';
import { usePlot } from './PlotContext';
import { StartDots } from './StartDots';

const HEIGHT = 22;
const CENTER_Y = HEIGHT / 2;

interface BarLaneProps {
  series: Series<BarTimeline>;
  label?: string;
}

/** Draws each total duration as a flat bar, on a band from its minimum to its maximum. */
export function BarLane({ series, label }: BarLaneProps): ReactNode {
  const { scale } = usePlot();
  const color = useSubstanceColors()(series.substanceKey);
  const barPaths = series.timelines.map((timeline) => createBarPath(timeline, scale, CENTER_Y));
  const spreadPaths = series.timelines.map((timeline) =>
    createBarSpreadPath(timeline, scale, CENTER_Y),
  );
  return (
    <Lane height={HEIGHT} label={label}>
      <G stroke={color}>
        <Path d={spreadPaths.join('')} strokeWidth={16} strokeOpacity={0.2} />
        <Path d={barPaths.join('')} strokeWidth={6} strokeLinecap="round" />
      </G>
      <StartDots series={series} y={CENTER_Y} />
    </Lane>
  );
}
