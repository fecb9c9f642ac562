import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { RouteInfo } from '../../domain/schemas/reference';
import { useFormatter } from '../../state/StoreContext';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { RADII } from '../../ui/theme/tokens';
import { formatDurationRange, listDurationRows, type DurationRow } from './durationRows';
import { describeSource, listDurationNotes } from './figureNotes';

const TEXT_COLUMN_WIDTH = 84;
const BAR_HEIGHT = 8;

function DurationBar({ bar, color }: Pick<DurationRow, 'bar'> & { color: string }): ReactNode {
  return (
    <View style={styles.track}>
      {bar !== null && (
        <View
          style={[
            styles.bar,
            bar.isTotal && styles.totalBar,
            { left: `${bar.start * 100}%`, width: `${bar.length * 100}%`, backgroundColor: color },
          ]}
        />
      )}
    </View>
  );
}

export function DurationCard({
  routeInfo,
  color,
}: {
  routeInfo: RouteInfo;
  color: string;
}): ReactNode {
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  if (routeInfo.durationSource === null) {
    return <Card title="Duration" description="Not listed for this route." />;
  }
  const notes = listDurationNotes(routeInfo, formatter);
  // Equal text columns keep the bars of all rows on one axis.
  const columnStyle = { width: TEXT_COLUMN_WIDTH * fontScale };
  return (
    <Card title="Duration">
      <Column gap="sm">
        {listDurationRows(routeInfo).map(({ label, range, bar }) => (
          <Row key={label} accessible>
            <Text variant="subhead" style={columnStyle}>
              {label}
            </Text>
            <DurationBar bar={bar} color={color} />
            <Text variant="footnote" color="secondaryText" align="right" style={columnStyle}>
              {range === null ? 'Not listed' : formatDurationRange(range, formatter)}
            </Text>
          </Row>
        ))}
      </Column>
      {notes.length > 0 && (
        <Text variant="footnote" color="secondaryText">
          {notes.join('\n')}
        </Text>
      )}
      <Text variant="caption" color="secondaryText">
        {describeSource(routeInfo.durationSource)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, overflow: 'hidden' },
  bar: { minWidth: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: RADII.pill },
  totalBar: { opacity: 0.35 },
});
