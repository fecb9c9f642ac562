import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';
import { useTheme } from '../../ui/theme/ThemeContext';
import { Lane } from './Lane';
import { usePlot } from './PlotContext';
import { listMarkerPositions } from './timeScale';

const HEIGHT = 14;
const MARKER_SIZE = 8;

/** Marks the time of each note with a diamond. */
export function NoteLane({ timesMs }: { timesMs: readonly number[] }): ReactNode {
  const { colors } = useTheme();
  const { scale, width } = usePlot();
  return (
    <Lane height={HEIGHT}>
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
