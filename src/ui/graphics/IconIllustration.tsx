import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Column } from '../layout';
import { useTheme } from '../theme/ThemeContext';
import { TONES, type Tone } from '../theme/tones';
import { Icon } from './Icon';

const SIZE = 136;
const CENTER = SIZE / 2;

/** An icon inside concentric circles, for an `EmptyState`. */
export function IconIllustration({
  icon,
  tone = 'accent',
}: {
  icon: LucideIcon;
  tone?: Tone;
}): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Column align="center" justify="center" style={styles.container}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle cx={CENTER} cy={CENTER} r={68} fill={colors[background]} opacity={0.35} />
        <Circle cx={CENTER} cy={CENTER} r={54} fill={colors[background]} opacity={0.5} />
        <Circle cx={CENTER} cy={CENTER} r={40} fill={colors[background]} />
      </Svg>
      <Icon icon={icon} color={foreground} size={36} />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE },
});
