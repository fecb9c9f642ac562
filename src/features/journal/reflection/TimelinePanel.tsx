import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { memo, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SubstanceDot } from '../../../components/substance/SubstanceDot';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { joinLabelParts } from '../../../ui/accessibility/joinLabelParts';
import { Separator } from '../../../ui/Card';
import { Touchable } from '../../../ui/controls/Touchable';
import { Icon } from '../../../ui/graphics/Icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { RADII, SPACING } from '../../../ui/theme/tokens';
import { useHasLargeText } from '../../../ui/useFontScale';
import { describeEvent, type TimelineEvent } from './timelineText';

function EventRow({ event, onPress }: { event: TimelineEvent; onPress: () => void }): ReactNode {
  const formatter = useFormatter();
  const catalog = useStoreState((state) => state.journal.catalog);
  const hasLargeText = useHasLargeText();
  const { offsetText, timeText, summary, noteText } = describeEvent(event, catalog, formatter);
  return (
    <Touchable
      aria-label={joinLabelParts([`Insert ${offsetText}`, timeText, summary, noteText])}
      onPress={onPress}
    >
      <Row canWrap={hasLargeText} style={styles.row}>
        <Column style={hasLargeText ? styles.fullWidthTime : styles.time}>
          <Text variant="subhead" weight="semibold" isTabular>
            {offsetText}
          </Text>
          <Text variant="caption" color="secondaryText">
            {timeText}
          </Text>
        </Column>
        <Column isFlexible>
          {summary !== '' && (
            <Row gap="sm">
              {event.kind === 'ingestion' && (
                <SubstanceDot substanceKey={event.ingestion.substanceKey} />
              )}
              <Text variant="subhead" weight="medium">
                {summary}
              </Text>
            </Row>
          )}
          {noteText !== '' && <Text variant="subhead">{noteText}</Text>}
        </Column>
        <Icon icon={CirclePlus} />
      </Row>
    </Touchable>
  );
}

interface TimelinePanelProps {
  events: readonly TimelineEvent[];
  onInsert: (events: readonly TimelineEvent[]) => void;
}

/** Lists the doses and timed notes. Neither a tap nor a drag closes the keyboard. */
export const TimelinePanel = memo(function TimelinePanel({
  events,
  onInsert,
}: TimelinePanelProps): ReactNode {
  const { colors } = useTheme();
  return (
    <FlatList
      data={events}
      renderItem={({ item }) => <EventRow event={item} onPress={() => onInsert([item])} />}
      ItemSeparatorComponent={Separator}
      keyboardShouldPersistTaps="always"
      style={[styles.panel, { backgroundColor: colors.surface }]}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  panel: {
    flexGrow: 0,
    maxHeight: '38%',
    marginTop: SPACING.sm,
    marginHorizontal: SPACING.lg,
    borderRadius: RADII.card,
  },
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  row: { columnGap: SPACING.md, paddingVertical: SPACING.sm },
  time: { alignSelf: 'flex-start', minWidth: 56, maxWidth: '35%' },
  fullWidthTime: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.md, width: '100%' },
});
