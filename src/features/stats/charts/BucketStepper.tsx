import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TimeSeries } from '../../../domain/statistics/buckets';
import { formatDateRange } from '../../../locale/dateLabels';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { useAnnouncement } from '../../../ui/accessibility/useAnnouncement';
import { IconButton } from '../../../ui/controls/IconButton';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';

interface BucketStepperProps {
  series: TimeSeries<unknown>;
  /** One for each bucket. */
  captions: readonly { title: string; detail: string }[];
  /** -1 if no bucket is selected. */
  selectedIndex: number;
  /** An `index` past the last bucket clears the selection. */
  onSelect: (index: number) => void;
}

/** Shows the figures of the selected bucket. Its buttons reach bars that are too narrow to tap. */
export function BucketStepper({
  series: { range, interval },
  captions,
  selectedIndex,
  onSelect,
}: BucketStepperProps): ReactNode {
  const formatter = useFormatter();
  const today = useStoreState((state) => state.today);
  const caption = captions[selectedIndex];
  const { title, detail } = caption ?? {
    title: formatDateRange(range, today, formatter),
    detail: `Tap a ${interval} for its figures`,
  };
  useAnnouncement(caption === undefined ? null : `${title}: ${detail}`);

  return (
    <Row align="flex-start" style={styles.stepper}>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${interval}`}
        isDisabled={selectedIndex === 0}
        isRepeatable
        onPress={() => onSelect((caption === undefined ? captions.length : selectedIndex) - 1)}
      />
      <Column accessible isFlexible style={styles.caption}>
        <Text
          variant="footnote"
          weight="semibold"
          color={caption === undefined ? 'secondaryText' : 'text'}
          align="center"
        >
          {title}
        </Text>
        <Text variant="footnote" color="secondaryText" align="center">
          {detail}
        </Text>
      </Column>
      <IconButton
        icon={ChevronRight}
        label={`Next ${interval}`}
        isDisabled={caption === undefined}
        isRepeatable
        onPress={() => onSelect(selectedIndex + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The touch targets extend into the padding of the card.
  stepper: { marginHorizontal: -SPACING.lg, marginBottom: -SPACING.sm },
  caption: { paddingVertical: SPACING.xs },
});
