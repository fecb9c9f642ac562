import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Column } from '../layout';
import { useTheme } from '../theme/ThemeContext';
import { TONES, type Tone } from '../theme/tones';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 40 }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: colors[background],
      }}
    >
      <Icon icon={icon} color={foreground} size={size / 2} />
    </Column>
  );
}
