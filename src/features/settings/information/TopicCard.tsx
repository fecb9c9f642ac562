import type { ReactNode } from 'react';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';

export interface Topic {
  title: string;
  paragraphs: readonly string[];
}

export function TopicCard({ title, paragraphs }: Topic): ReactNode {
  return (
    <Card title={title}>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} variant="subhead" color="secondaryText">
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}
