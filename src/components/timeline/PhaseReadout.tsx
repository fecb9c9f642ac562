import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getLocalDate } from '../../domain/time/localTime';
import type { ChartModel } from '../../domain/timeline/chartModel';
import { summarizePhases } from '../../domain/timeline/phase';
import { formatElapsedTime, formatTimeWithDay } from '../../domain/timeline/timeLabels';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SubstanceDot } from '../SubstanceDot';

interface PhaseReadoutProps {
  model: ChartModel;
  cursorMs: number | null;
}

/**
 * The legend, with the phases at the cursor, or now if there is none. Each text is limited to one
 * line, so a drag never moves the chart below it.
 */
export function PhaseReadout({ model, cursorMs }: PhaseReadoutProps): ReactNode {
  const formatter = useFormatter();
  const nowMs = useStoreState((state) => state.nowMs);
  const originDate = getLocalDate(model.originMs, formatter.timeZone);
  const isDragging = cursorMs !== null;
  return (
    <Column gap="xs">
      <Row gap="sm" justify="space-between">
        <Text
          weight="semibold"
          color={isDragging ? 'accent' : 'text'}
          numberOfLines={1}
          isTabular
          style={styles.heading}
        >
          {isDragging ? formatTimeWithDay(cursorMs, originDate, formatter) : 'Timeline'}
        </Text>
        <Text variant="footnote" color="secondaryText" numberOfLines={1} isTabular>
          {isDragging ? formatElapsedTime(cursorMs - model.originMs) : 'Drag to read any time'}
        </Text>
      </Row>
      {model.series.map(({ substanceKey, name, timelines }) => (
        <Row key={substanceKey} accessible gap="sm">
          <SubstanceDot substanceKey={substanceKey} size={8} />
          <Text variant="footnote" color="secondaryText" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text variant="footnote" weight="medium" align="right" numberOfLines={1}>
            {summarizePhases(timelines, cursorMs ?? nowMs)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { flexShrink: 0 },
  name: { flex: 1, minWidth: '25%' },
});
