import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/Text';

interface MessageCardProps extends PropsWithChildren {
  title: string;
  message: string;
}

/** A card that explains missing or borrowed figures. `children` are its actions. */
export function MessageCard({ title, message, children }: MessageCardProps): ReactNode {
  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" weight="semibold">
          {title}
        </Text>
        <Text variant="subhead" color="secondaryText">
          {message}
        </Text>
      </Column>
      {children}
    </Card>
  );
}
