import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../accessibility/useAnnouncement';
import { Icon } from '../graphics/Icon';
import { Column, Row } from '../layout';
import { Text } from '../Text';
import { useTheme } from '../theme/ThemeContext';
import { RADII, SPACING } from '../theme/tokens';
import { TONES, type Tone } from '../theme/tones';

interface NoticeProps extends PropsWithChildren {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: LucideIcon;
}

/** A tinted banner. `children` are shown at its end. */
export function Notice({
  title,
  message,
  tone = 'neutral',
  icon = Info,
  children,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Row gap="md" style={[styles.notice, { backgroundColor: colors[background] }]}>
      <View style={title !== undefined && styles.titleIcon}>
        <Icon icon={icon} color={foreground} size={18} />
      </View>
      <Column isFlexible gap="xxs">
        {title !== undefined && (
          <Text variant="subhead" weight="semibold" color={foreground}>
            {title}
          </Text>
        )}
        {message !== undefined && <Text variant="footnote">{message}</Text>}
      </Column>
      {children}
    </Row>
  );
}

/** Reports an operation that failed. */
export function ErrorNotice({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <View accessible role="alert">
      <Notice tone="danger" icon={CircleAlert} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.button,
  },
  titleIcon: { alignSelf: 'flex-start', marginTop: 1 },
});
