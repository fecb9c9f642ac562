import type { ReactNode } from 'react';
import { Headline } from '../../ui/Headline';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RecentDaysGrid } from './RecentDaysGrid';
import type { StreakText } from './streakText';

/** The current sober streak beside the last days. */
export function StreakHeading({ title, text }: { title: string; text: StreakText }): ReactNode {
  return (
    <Row gap="sm" justify="space-between" canWrap>
      <Column>
        <Text variant="caption" weight="semibold" color="accent">
          {title}
        </Text>
        {text.count === null ? <Text variant="title">Unknown</Text> : <Headline {...text.count} />}
      </Column>
      <RecentDaysGrid dayStatuses={text.dayStatuses} />
    </Row>
  );
}
