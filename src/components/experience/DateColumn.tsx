import type { ReactNode } from 'react';
import type { LocalDate } from '../../domain/time/localDate';
import { useFormatter } from '../../state/StoreContext';
import { Column } from '../../ui/layout';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { useFontScale } from '../../ui/useFontScale';

const WIDTH = 32;

/** The weekday above the day of the month, at the start of a row. */
export function DateColumn({ date }: { date: LocalDate }): ReactNode {
  const formatter = useFormatter();
  const width = WIDTH * Math.min(useFontScale(), MAX_COMPACT_FONT_SCALE);
  return (
    <Column align="center" style={{ minWidth: width }}>
      <Text variant="caption" color="secondaryText" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {formatter.formatDate(date, 'weekday')}
      </Text>
      <Text variant="heading" isTabular>
        {formatter.formatDate(date, 'day')}
      </Text>
    </Column>
  );
}
