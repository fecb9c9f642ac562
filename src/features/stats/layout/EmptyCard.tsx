import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from '../../../ui/Card';
import { IconTile } from '../../../ui/IconTile';
import { Column, Row } from '../../../ui/layout';
import { CardHeading } from './CardHeading';

interface EmptyCardProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** An empty state among other cards. `children` are its actions. */
export function EmptyCard({ icon, title, message, children }: EmptyCardProps): ReactNode {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} />
        <Column isFlexible>
          <CardHeading title={title} summary={message} />
        </Column>
      </Row>
      {children}
    </Card>
  );
}
