import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Card } from '../../../ui/Card';
import { IconTile } from '../../../ui/graphics/IconTile';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useHasLargeText } from '../../../ui/useFontScale';

export interface Topic {
  icon: LucideIcon;
  title: string;
  paragraphs: readonly string[];
}

export function TopicCard({ icon, title, paragraphs }: Topic): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <Card>
      <Row gap="md">
        {!hasLargeText && <IconTile icon={icon} />}
        <Text role="heading" weight="semibold">
          {title}
        </Text>
      </Row>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} variant="subhead" color="secondaryText">
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}
