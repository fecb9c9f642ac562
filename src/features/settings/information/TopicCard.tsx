import type { ReactNode } from 'react';
import { Card } from '../../../ui/Card';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';

export interface Topic {
  title: string;
  paragraphs: readonly string[];
}

export function TopicCard({ title, paragraphs }: Topic): ReactNode {
  return (
    <Card>
      <Column gap="sm">
        <Text role="heading" weight="semibold">
          {title}
        </Text>
        {paragraphs.map((paragraph) => (
          <Text key={paragraph} variant="subhead" color="secondaryText">
            {paragraph}
          </Text>
        ))}
      </Column>
    </Card>
  );
}
