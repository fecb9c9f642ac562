import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { MoodLevel } from '../../domain/schemas/moodEntry';
import { useTheme } from '../../ui/theme/ThemeContext';
import { MOOD_COLORS } from '../../ui/theme/tokens';

const MOUTHS: Record<MoodLevel, { path: string; isOpen: boolean }> = {
  1: { path: 'M15.5 34.5Q24 24.5 32.5 34.5', isOpen: false },
  2: { path: 'M17 33Q24 27.5 31 33', isOpen: false },
  3: { path: 'M17 31H31', isOpen: false },
  4: { path: 'M16.5 29Q24 36 31.5 29', isOpen: false },
  5: { path: 'M15.5 28H32.5C31.5 38.5 16.5 38.5 15.5 28Z', isOpen: true },
};

/** Decorative: the text or control beside it names the mood. */
export function MoodFace({ mood, size }: { mood: MoodLevel; size: number }): ReactNode {
  const { onMood } = useTheme().colors;
  const { path, isOpen } = MOUTHS[mood];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Circle cx={24} cy={24} r={24} fill={MOOD_COLORS[mood]} />
        <Circle cx={17} cy={20} r={2.3} fill={onMood} />
        <Circle cx={31} cy={20} r={2.3} fill={onMood} />
        <Path
          d={path}
          fill={isOpen ? onMood : 'none'}
          stroke={onMood}
          strokeWidth={2.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
