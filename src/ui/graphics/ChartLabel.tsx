import type { ComponentProps, ReactNode } from 'react';
import { Text } from '../Text';

/** Text in a chart's column. The columns cannot wrap, so it grows less than other text. */
export function ChartLabel(props: ComponentProps<typeof Text>): ReactNode {
  return <Text variant="caption" align="center" maxFontSizeMultiplier={1.3} {...props} />;
}
