import type { ReactNode } from 'react';
import { Text } from '../Text';

/** A longer title is smaller, so that no word breaks on a narrow phone. */
const MAX_FULL_SIZE_LENGTH = 12;

export function LargeTitle({ title }: { title: string }): ReactNode {
  const variant = title.length > MAX_FULL_SIZE_LENGTH ? 'title' : 'largeTitle';
  return (
    <Text role="heading" variant={variant} maxFontSizeMultiplier={1.3}>
      {title}
    </Text>
  );
}
