import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { listTimelineNotes } from '../../../components/reference/figureNotes';
import { useSubstanceColors } from '../../../components/substance/useSubstanceColors';
import type { DatedIngestion } from '../../../domain/journal/datedRecords';
import { findRouteInfo } from '../../../domain/substances/substance';
import { getEntryZone } from '../../../domain/time/localTime';
import { getPhase, PHASE_LABELS } from '../../../domain/timeline/phase';
import type { Timeline } from '../../../domain/timeline/timeline';
import type { Formatter } from '../../../locale/formatter';
import { formatTimeRange } from '../../../locale/timeLabels';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { RADII, SPACING } from '../../../ui/theme/tokens';
import { listPhaseSegments } from './phaseSegments';

interface PhaseProgressProps {
  ingestion: DatedIngestion;
  timeline: Timeline;
}

function SegmentedBar({ ingestion, timeline }: PhaseProgressProps): ReactNode {
  const { colors } = useTheme();
  const color = useSubstanceColors()(ingestion.substanceKey);
  const nowMs = useStoreState((state) => state.nowMs);
  return (
    <Row aria-hidden style={styles.bar}>
      {listPhaseSegments(timeline, nowMs).map(({ durationFraction, elapsedFraction }, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { flexGrow: durationFraction, backgroundColor: colors.separator },
          ]}
        >
          <View
            style={[styles.fill, { width: `${elapsedFraction * 100}%`, backgroundColor: color }]}
          />
        </View>
      ))}
    </Row>
  );
}

/** An end that is still ahead is in the device's zone. A past one is in the zone of the ingestion. */
function formatEndRange(
  { ingestion, timeline }: PhaseProgressProps,
  hasEnded: boolean,
  formatter: Formatter,
): string {
  const endRange = { startMs: timeline.earliestEndMs, endMs: timeline.latestEndMs };
  const entryZone = getEntryZone(ingestion.record.time, formatter.timeZone);
  if (hasEnded) {
    return formatTimeRange(endRange, ingestion.date, formatter.withTimeZone(entryZone));
  }
  const rangeText = formatTimeRange(endRange, ingestion.date, formatter);
  return entryZone === formatter.timeZone ? rangeText : `${rangeText} your time`;
}

function TimelineNotes({ ingestion }: { ingestion: DatedIngestion }): ReactNode {
  const formatter = useFormatter();
  const routeInfo = useStoreState(({ journal }) =>
    findRouteInfo(journal.catalog.get(ingestion.substanceKey), ingestion.record.route),
  );
  const notes = routeInfo === undefined ? [] : listTimelineNotes(routeInfo, formatter);
  return (
    notes.length > 0 && (
      <Text variant="caption" color="secondaryText">
        {notes.join('\n')}
      </Text>
    )
  );
}

/** The current phase and the range in which the effects end, with a bar until they have ended. */
export function PhaseProgress({ ingestion, timeline }: PhaseProgressProps): ReactNode {
  const formatter = useFormatter();
  const phase = useStoreState(({ nowMs }) => getPhase(timeline, nowMs));
  const isUserDuration = timeline.kind === 'bar' && timeline.source === 'user';
  const endPrefix = isUserDuration ? 'By your own duration, ends' : 'Typically ends';
  const endText = `${endPrefix} ${formatEndRange({ ingestion, timeline }, phase === 'ended', formatter)}`;
  return (
    <Column gap="sm">
      {phase !== 'ended' && <SegmentedBar ingestion={ingestion} timeline={timeline} />}
      <Row
        accessible
        aria-label={`${PHASE_LABELS[phase]}, ${endText}`}
        canWrap
        justify="space-between"
        style={styles.status}
      >
        <Text variant="footnote" weight="medium">
          {PHASE_LABELS[phase]}
        </Text>
        <Text variant="footnote" color="secondaryText">
          {endText}
        </Text>
      </Row>
      {phase !== 'ended' && <TimelineNotes ingestion={ingestion} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 3 },
  // The basis keeps a phase of a few seconds visible.
  segment: { flexBasis: 14, height: 5, borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { height: '100%' },
  status: { columnGap: SPACING.md },
});
