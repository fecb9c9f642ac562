import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { IconTile } from '../graphics/IconTile';
import { Column, Row } from '../layout';
import { Text } from '../Text';

interface IconListProps {
  items: readonly { icon: LucideIcon; title: string; text: string }[];
}

/** Explanatory points, each with an icon. */
export function IconList({ items }: IconListProps): ReactNode {
  return (
    <Column gap="lg">
      {items.map(({ icon, title, text }) => (
        <Row key={title} gap="md" align="flex-start">
          <IconTile icon={icon} />
          <Column isFlexible>
            <Text weight="semibold">{title}</Text>
            <Text variant="subhead" color="secondaryText">
              {text}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
