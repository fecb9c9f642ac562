import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OwnDurationSheet } from '../../../components/customSubstance/OwnDurationSheet';
import { useSubstanceColors } from '../../../components/substance/useSubstanceColors';
import type { DatedIngestion } from '../../../domain/journal/datedRecords';
import type { Substance } from '../../../domain/substances/substance';
import { getEntryZone } from '../../../domain/time/localTime';
import { getPhase, NO_TIMELINE_LABEL, PHASE_LABELS } from '../../../domain/timeline/phase';
import { getTimeline, type Timeline } from '../../../domain/timeline/timeline';
import type { Formatter } from '../../../locale/formatter';
import { formatTimeRange } from '../../../locale/timeLabels';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { TextButton } from '../../../ui/controls/TextButton';
import { Column, Row } from '../../../ui/layout';
import { useOpenSheet } from '../../../ui/sheet/sheetContexts';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { RADII, SPACING } from '../../../ui/theme/tokens';
import { getLastDose, type DoseGroup } from './detailRows';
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

/** The end is still ahead, so it is in the device's zone. */
function formatEndRange({ ingestion, timeline }: PhaseProgressProps, formatter: Formatter): string {
  const endRange = { startMs: timeline.earliestEndMs, endMs: timeline.latestEndMs };
  const rangeText = formatTimeRange(endRange, ingestion.date, formatter);
  const entryZone = getEntryZone(ingestion.record.time, formatter.timeZone);
  return entryZone === formatter.timeZone ? rangeText : `${rangeText} your time`;
}

/** The current phase and the range in which the effects end. Renders nothing once they have. */
function PhaseProgress({
  isLatestOfGroup,
  ...props
}: PhaseProgressProps & { isLatestOfGroup: boolean }): ReactNode {
  const { timeline } = props;
  const formatter = useFormatter();
  const phase = useStoreState(({ nowMs }) => getPhase(timeline, nowMs));
  if (phase === 'ended') {
    return null;
  }
  const phaseText = isLatestOfGroup ? `Last dose: ${PHASE_LABELS[phase]}` : PHASE_LABELS[phase];
  const isUserDuration = timeline.kind === 'bar' && timeline.source === 'user';
  const endPrefix = isUserDuration ? 'By your own duration, ends' : 'Typically ends';
  const endText = `${endPrefix} ${formatEndRange(props, formatter)}`;
  return (
    <Column gap="sm">
      <SegmentedBar {...props} />
      <Row
        accessible
        aria-label={`${phaseText}, ${endText}`}
        canWrap
        justify="space-between"
        style={styles.status}
      >
        <Text variant="footnote" weight="medium">
          {phaseText}
        </Text>
        <Text variant="footnote" color="secondaryText">
          {endText}
        </Text>
      </Row>
    </Column>
  );
}

function MissingTimeline({ substance }: { substance: Substance | undefined }): ReactNode {
  const openSheet = useOpenSheet();
  return (
    <Row canWrap justify="space-between" style={styles.status}>
      <Text variant="footnote" color="secondaryText">
        {NO_TIMELINE_LABEL}
      </Text>
      {substance !== undefined && (
        <View style={styles.action}>
          <TextButton
            isSmall
            label="Add duration"
            accessibilityLabel={`Add duration of ${substance.name}`}
            onPress={() => openSheet(<OwnDurationSheet substance={substance} />)}
          />
        </View>
      )}
    </Row>
  );
}

/** The timeline of one dose, or of the last of several equal ones, which is the last to end. */
export function DoseStatus({ ingestions }: { ingestions: DoseGroup }): ReactNode {
  const catalog = useStoreState((state) => state.journal.catalog);
  const ingestion = getLastDose(ingestions);
  const timeline = getTimeline(ingestion, catalog);
  if (timeline !== null) {
    return (
      <PhaseProgress
        ingestion={ingestion}
        timeline={timeline}
        isLatestOfGroup={ingestions.length > 1}
      />
    );
  }
  // The chart of a daily log has the label.
  return (
    !ingestion.isInDailyLog && <MissingTimeline substance={catalog.get(ingestion.substanceKey)} />
  );
}

const styles = StyleSheet.create({
  bar: { gap: 3 },
  // The basis keeps a phase of a few seconds visible.
  segment: { flexBasis: 14, height: 5, borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { height: '100%' },
  // Aligns the label of the button, not its touch target.
  action: { marginHorizontal: -SPACING.md, marginVertical: -SPACING.sm },
  status: { columnGap: SPACING.md },
});
