import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TimeSeries } from '../../../domain/statistics/buckets';
import type { DateRange } from '../../../domain/time/dateRange';
import { formatDateRange } from '../../../locale/dateLabels';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { useAnnouncement } from '../../../ui/accessibility/useAnnouncement';
import { IconButton } from '../../../ui/controls/IconButton';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { RADII, SPACING } from '../../../ui/theme/tokens';

export interface BucketSelection {
  selectedIndex: number | null;
  /** Null, or an index past either end, clears the selection. */
  selectIndex: (index: number | null) => void;
}

/** The selection is a date range, so it ends when a new period has no such bucket. */
export function useBucketSelection({ buckets }: TimeSeries<unknown>): BucketSelection {
  const [selectedRange, setSelectedRange] = useState<DateRange>();
  const index = buckets.findIndex(
    ({ startDate, endDate }) =>
      startDate === selectedRange?.startDate && endDate === selectedRange.endDate,
  );
  return {
    selectedIndex: index === -1 ? null : index,
    selectIndex: (nextIndex) =>
      setSelectedRange(nextIndex === null ? undefined : buckets[nextIndex]),
  };
}

interface BucketStepperProps {
  series: TimeSeries<unknown>;
  hasBars: boolean;
  /** One for each bucket. */
  captions: readonly { title: string; detail: string }[];
  selection: BucketSelection;
}

/** Shows the figures of the selected bucket. Its buttons reach bars that are too narrow to tap. */
export function BucketStepper({
  series: { range, interval },
  hasBars,
  captions,
  selection: { selectedIndex, selectIndex },
}: BucketStepperProps): ReactNode {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const today = useStoreState((state) => state.today);
  // The whole range is the position after the last bucket.
  const position = selectedIndex ?? captions.length;
  const caption = captions[position];
  const { title, detail } = caption ?? {
    title: hasBars ? `Total per ${interval}` : `Each point is a ${interval}`,
    detail: formatDateRange(range, today, formatter),
  };
  useAnnouncement(caption === undefined ? null : `${title}: ${detail}`);

  return (
    <Row align="flex-start" style={[styles.stepper, { backgroundColor: colors.background }]}>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${interval}`}
        isDisabled={position === 0}
        isRepeatable
        onPress={() => selectIndex(position - 1)}
      />
      <Column accessible isFlexible style={styles.caption}>
        <Text variant="subhead" weight="semibold" align="center">
          {title}
        </Text>
        <Text variant="caption" color="secondaryText" align="center">
          {detail}
        </Text>
      </Column>
      <IconButton
        icon={ChevronRight}
        label={`Next ${interval}`}
        isDisabled={caption === undefined}
        isRepeatable
        onPress={() => selectIndex(position + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingVertical: SPACING.xxs, borderRadius: RADII.control },
  caption: { paddingVertical: SPACING.xs },
});
