import type { ReactNode } from 'react';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';

export function CardHeading({ title, summary }: { title: string; summary: string }): ReactNode {
  return (
    <Column gap="xxs">
      <Text role="heading" weight="semibold">
        {title}
      </Text>
      <Text variant="subhead" color="secondaryText">
        {summary}
      </Text>
    </Column>
  );
}
