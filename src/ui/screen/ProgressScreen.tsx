import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useAnnouncement } from '../accessibility/useAnnouncement';
import { EmptyState } from '../feedback/EmptyState';
import { ProgressBar } from '../feedback/ProgressBar';
import { IconIllustration } from '../graphics/IconIllustration';
import { Column } from '../layout';
import { Text } from '../Text';
import { Screen } from './Screen';

interface ProgressScreenProps {
  icon: LucideIcon;
  title: string;
  message: string;
  fraction: number;
}

/** Replaces the body of a screen during a long operation. */
export function ProgressScreen({ icon, title, message, fraction }: ProgressScreenProps): ReactNode {
  useAnnouncement(title);
  return (
    <Screen>
      <EmptyState illustration={<IconIllustration icon={icon} />} title={title} message={message}>
        <Column gap="sm">
          <ProgressBar label={title} fraction={fraction} />
          <Text aria-hidden variant="subhead" color="secondaryText" align="center" isTabular>
            {Math.round(fraction * 100)}%
          </Text>
        </Column>
      </EmptyState>
    </Screen>
  );
}
