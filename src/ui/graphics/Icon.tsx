import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import type { ColorName } from '../theme/tokens';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

/**
 * Decorative: the control or text beside it carries the meaning. Memoized, because the tab bar
 * renders its ten icons again on each navigation.
 */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'accent',
  size = 20,
  isFilled = false,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        size={size}
        strokeWidth={1.9}
      />
    </View>
  );
});
