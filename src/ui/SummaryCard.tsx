import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from './Card';
import { IconTile } from './graphics/IconTile';
import { Column, Row } from './layout';
import { Text } from './Text';

interface SummaryCardProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  subtitle: string;
}

/** Names the subject of a screen. `children` are shown below the title row. */
export function SummaryCard({ icon, title, subtitle, children }: SummaryCardProps): ReactNode {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} size={46} />
        <Column isFlexible gap="xxs">
          <Text role="heading" weight="semibold">
            {title}
          </Text>
          <Text variant="footnote" color="secondaryText">
            {subtitle}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
