import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import type { MoodLevel, OptionalScale } from '../../domain/schemas/moodEntry';
import { useTheme } from '../../ui/theme/ThemeContext';
import type { ColorName } from '../../ui/theme/tokens';

const UNFILLED_OPACITY = 0.22;

/** The inner edge of the moon's lit part, from a thin crescent to the full moon. */
const TERMINATOR_PATHS: Record<MoodLevel, string> = {
  1: 'A6.5 10 0 0 0 12 2',
  2: 'A3.5 10 0 0 0 12 2',
  3: 'V2',
  4: 'A5 10 0 0 1 12 2',
  5: 'A10 10 0 0 1 12 2',
};

/** Each bar is filled from its level on. */
const BAR_LEVELS = [2, 3, 4, 5];

interface ShapeProps {
  level: MoodLevel;
  fill: string;
}

function Moon({ level, fill }: ShapeProps): ReactNode {
  return (
    <>
      <Circle cx={12} cy={12} r={10} fill={fill} opacity={UNFILLED_OPACITY} />
      <Path d={`M12 2A10 10 0 0 1 12 22${TERMINATOR_PATHS[level]}Z`} fill={fill} />
    </>
  );
}

function Bars({ level, fill }: ShapeProps): ReactNode {
  return BAR_LEVELS.map((barLevel, index) => (
    <Rect
      key={barLevel}
      x={1 + 6 * index}
      y={17 - 5 * index}
      width={4}
      height={5 + 5 * index}
      rx={2}
      fill={fill}
      opacity={level >= barLevel ? 1 : UNFILLED_OPACITY}
    />
  ));
}

const SHAPES = { sleep: Moon, craving: Bars };

interface LevelIconProps {
  scale: OptionalScale;
  level: MoodLevel;
  size: number;
  color: ColorName;
}

/** Decorative: the text beside it names the level. */
export function LevelIcon({ scale, level, size, color }: LevelIconProps): ReactNode {
  const { colors } = useTheme();
  const Shape = SHAPES[scale];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Shape level={level} fill={colors[color]} />
      </Svg>
    </View>
  );
}
