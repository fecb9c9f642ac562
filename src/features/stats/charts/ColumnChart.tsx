import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../state/StoreContext';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';

const MIN_BAR_HEIGHT = 2;
const MAX_BAR_HEIGHT = 72;
/** The columns of a chart cannot wrap, so their text grows less than other text. */
export const MAX_LABEL_SCALE = 1.3;

interface ChartColumn {
  name: string;
  shortName: string;
  dayCount: number;
  color: string;
  icon?: ReactNode;
}

/** Shows a number of days for each of a few categories. */
export function ColumnChart({ columns }: { columns: readonly ChartColumn[] }): ReactNode {
  const formatter = useFormatter();
  const maxDayCount = Math.max(...columns.map(({ dayCount }) => dayCount));
  const getHeight = scaleLinear([0, maxDayCount], [MIN_BAR_HEIGHT, MAX_BAR_HEIGHT]);
  const description = columns
    .map(({ name, dayCount }) => `${name}: ${formatter.formatCount(dayCount, 'day')}`)
    .join(', ');
  return (
    <Row accessible role="img" aria-label={description} align="flex-end">
      {columns.map(({ name, shortName, dayCount, color, icon }) => (
        <Column key={name} isFlexible align="center" gap="xs">
          <Text
            variant="footnote"
            weight="semibold"
            isTabular
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
          >
            {formatter.formatInteger(dayCount)}
          </Text>
          <View style={[styles.bar, { height: getHeight(dayCount), backgroundColor: color }]} />
          {icon}
          <Text
            variant="caption"
            color="secondaryText"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
          >
            {shortName}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { width: '68%', maxWidth: 40, marginBottom: 2, borderRadius: 6 },
});
