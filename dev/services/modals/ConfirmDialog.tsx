import type { ReactNode } from 'react';
import type { ConfirmOptions } from '../../../src/services/services';
import { Button } from '../../../src/ui/controls/Button';
import { Column } from '../../../src/ui/layout';
import { Text } from '../../../src/ui/Text';
import { SPACING } from '../../../src/ui/theme/tokens';
import { Dialog } from './Dialog';

interface ConfirmDialogProps extends ConfirmOptions {
  onClose: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onClose,
}: ConfirmDialogProps): ReactNode {
  return (
    <Dialog label={title}>
      <Column gap="sm" style={{ padding: SPACING.sm }}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text variant="subhead" color="secondaryText" align="center">
          {message}
        </Text>
      </Column>
      <Column gap="xs">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={() => onClose(true)}
        />
        <Button label={cancelLabel} variant="text" onPress={() => onClose(false)} />
      </Column>
    </Dialog>
  );
}
