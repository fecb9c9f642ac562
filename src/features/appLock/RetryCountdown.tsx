import type { ReactNode } from 'react';
import { FieldError } from '../../ui/fields/FieldError';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';

export function RetryCountdown({ remainingSeconds }: { remainingSeconds: number }): ReactNode {
  const minutes = Math.floor(remainingSeconds / 60);
  const seconds = String(remainingSeconds % 60).padStart(2, '0');
  return (
    <Column gap="xs" align="center">
      <FieldError message="Too many wrong attempts" />
      <Text role="timer" weight="semibold" align="center" isTabular>
        Try again in {minutes}:{seconds}
      </Text>
    </Column>
  );
}
