import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../state/StoreContext';
import { ChartLabel } from '../../../ui/graphics/ChartLabel';
import { Column, Row } from '../../../ui/layout';

const MIN_BAR_HEIGHT = 2;
const MAX_BAR_HEIGHT = 72;

interface ChartColumn {
  name: string;
  shortName?: string;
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
      {columns.map(({ name, shortName = name, dayCount, color, icon }) => (
        <Column key={name} isFlexible align="center" gap="xs">
          <ChartLabel variant="footnote" weight="semibold" isTabular>
            {formatter.formatInteger(dayCount)}
          </ChartLabel>
          <View style={[styles.bar, { height: getHeight(dayCount), backgroundColor: color }]} />
          {icon}
          <ChartLabel color="secondaryText" numberOfLines={1}>
            {shortName}
          </ChartLabel>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { width: '68%', maxWidth: 40, marginBottom: 2, borderRadius: 6 },
});
