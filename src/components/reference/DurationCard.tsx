import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { RouteInfo } from '../../domain/schemas/reference';
import { resolveShadowing } from '../../domain/substances/shadowing';
import type { Substance } from '../../domain/substances/substance';
import { PHASE_LABELS } from '../../domain/timeline/phase';
import { createOwnTimeline, createRouteTimeline } from '../../domain/timeline/timeline';
import { capitalizeText } from '../../lib/text/transformText';
import { formatDurationRange } from '../../locale/durationRange';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { Card } from '../../ui/Card';
import { Button } from '../../ui/controls/Button';
import { Column, Row } from '../../ui/layout';
import { useOpenSheet } from '../../ui/sheet/sheetContexts';
import { Text } from '../../ui/Text';
import { OwnDurationSheet } from '../customSubstance/OwnDurationSheet';
import { describeDuration, describeSource, listDurationNotes } from './figureNotes';
import { TypicalTimeline } from './TypicalTimeline';

const PHASES = ['onset', 'comeup', 'peak', 'offset'] as const;

/** Below this window width at the default text size, the phases take two lines. */
const MIN_SINGLE_LINE_WIDTH = 375;

function PhaseFigures({ routeInfo }: { routeInfo: RouteInfo }): ReactNode {
  const formatter = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_SINGLE_LINE_WIDTH;
  return (
    <Row canWrap gap="sm" align="flex-start">
      {PHASES.map((phase) => {
        const range = routeInfo[phase];
        return (
          <Column key={phase} accessible style={[styles.phase, isNarrow && styles.halfWidth]}>
            <Text variant="caption" color="secondaryText">
              {PHASE_LABELS[phase]}
            </Text>
            <Text variant="footnote" weight={range === null ? 'regular' : 'semibold'}>
              {range === null ? 'Not listed' : formatDurationRange(range, formatter)}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

interface DurationCardProps {
  substance: Substance;
  routeInfo: RouteInfo;
}

/** Renders nothing for a route without durations. */
export function DurationCard({ substance, routeInfo }: DurationCardProps): ReactNode {
  const formatter = useFormatter();
  const { route, total, afterglow, durationSource } = routeInfo;
  if (durationSource === null) {
    return null;
  }
  const timeline = createRouteTimeline(0, routeInfo);
  const totalTexts = [
    total && `Total ${formatDurationRange(total, formatter)}`,
    afterglow && `Aftereffects ${formatDurationRange(afterglow, formatter)}`,
  ];
  const notes = [
    totalTexts.filter(Boolean).join(' · '),
    [...listDurationNotes(routeInfo, formatter), describeSource(durationSource)].join(' '),
  ];
  return (
    <Card
      title={describeDuration(routeInfo, formatter)}
      accessory={
        <Text variant="subhead" color="secondaryText" style={styles.route}>
          {capitalizeText(route)}
        </Text>
      }
    >
      {timeline !== null && <TypicalTimeline substance={substance} timeline={timeline} />}
      <PhaseFigures routeInfo={routeInfo} />
      <Column gap="xs">
        {notes.filter(Boolean).map((note) => (
          <Text key={note} variant="caption" color="secondaryText">
            {note}
          </Text>
        ))}
      </Column>
    </Card>
  );
}

interface OwnDurationCardProps {
  substance: Substance;
  /** The title while the user has given no duration. */
  emptyTitle: string;
}

/** Shows or offers the user's own duration, where the reference gives no timeline. */
export function OwnDurationCard({ substance, emptyTitle }: OwnDurationCardProps): ReactNode {
  const formatter = useFormatter();
  const openSheet = useOpenSheet();
  const loggedSubstance = useStoreState(({ journal }) => resolveShadowing(journal, substance));
  const { totalDuration } = loggedSubstance;
  const openForm = (): void => openSheet(<OwnDurationSheet substance={loggedSubstance} />);
  if (!totalDuration) {
    return (
      <Card title={emptyTitle} description="Without a duration, a dose has no timeline.">
        <Button variant="secondary" label="Add your own duration" onPress={openForm} />
      </Card>
    );
  }
  return (
    <Card
      title={`Lasts ${formatDurationRange(totalDuration, formatter)}`}
      description="Your own duration, not from the reference."
    >
      <TypicalTimeline substance={loggedSubstance} timeline={createOwnTimeline(0, totalDuration)} />
      <Button variant="secondary" label="Edit your duration" onPress={openForm} />
    </Card>
  );
}

const styles = StyleSheet.create({
  route: { flexShrink: 0 },
  phase: { flexGrow: 1 },
  halfWidth: { flexBasis: '40%' },
});
