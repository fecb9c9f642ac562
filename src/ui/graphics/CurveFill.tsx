import { useId, type ReactNode } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

interface CurveFillProps {
  color: string;
  curvePath: string;
  bandPath: string;
}

/** The SVG elements for the gradient under an effect curve, and for its spread band. */
export function CurveFill({ color, curvePath, bandPath }: CurveFillProps): ReactNode {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.22} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={curvePath} fill={`url(#${gradientId})`} />
      <Path d={bandPath} fill={color} fillOpacity={0.14} />
    </>
  );
}
