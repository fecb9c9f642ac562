import type { ReactNode } from 'react';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { useTheme } from '../theme/ThemeContext';
import { CurveFill } from './CurveFill';

const CURVE_WIDTH = 280;
const CURVE_SPACING = 76;
const HEIGHT = 116;
const BASELINE_Y = 108;

const CURVE_PATH = 'M6 108H16C32 108 34 4 52 4H108C164 4 164 108 220 108';
const SPREAD_PATH =
  'M10 108C22 108 24 4 38 4H132C198 4 198 108 264 108H180C132 108 132 4 84 4H66C46 4 44 108 24 108Z';

function Curve({ color }: { color: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <CurveFill color={color} curvePath={CURVE_PATH} bandPath={SPREAD_PATH} />
      <Path d={CURVE_PATH} fill="none" stroke={color} strokeWidth={2.5} strokeLinecap="round" />
      <Circle
        cx={6}
        cy={BASELINE_Y}
        r={5}
        fill={color}
        stroke={colors.background}
        strokeWidth={2}
      />
    </>
  );
}

/** Draws one effect curve for each of `curveColors`, each later than the one before. */
export function CurveIllustration({
  curveColors,
  width,
}: {
  curveColors: readonly string[];
  width: number | '100%';
}): ReactNode {
  const { colors } = useTheme();
  const viewBoxWidth = CURVE_WIDTH + (curveColors.length - 1) * CURVE_SPACING;
  return (
    <Svg aria-hidden width={width} height={HEIGHT} viewBox={`0 0 ${viewBoxWidth} ${HEIGHT}`}>
      <Line x1={0} x2={viewBoxWidth} y1={BASELINE_Y} y2={BASELINE_Y} stroke={colors.separator} />
      {curveColors.map((color, index) => (
        <G key={color} transform={`translate(${index * CURVE_SPACING} 0)`}>
          <Curve color={color} />
        </G>
      ))}
    </Svg>
  );
}
