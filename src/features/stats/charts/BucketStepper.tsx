import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { TimeSeries } from '../../../domain/statistics/buckets';
import type { DateRange } from '../../../domain/time/dateRange';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { useAnnouncement } from '../../../ui/accessibility/useAnnouncement';
import { IconButton } from '../../../ui/controls/IconButton';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { RADII, SPACING } from '../../../ui/theme/tokens';
import { formatBucket, formatDateRange } from '../../../locale/dateLabels';
import type { BucketSelection } from './useBucketSelection';

interface BucketStepperProps<Value> {
  series: TimeSeries<Value>;
  range: DateRange;
  selection: BucketSelection;
  describeValue: (value: Value) => string;
}

/** Shows the figures of the selected bar. Its buttons reach bars that are too narrow to tap. */
export function BucketStepper<Value>({
  series: { buckets, interval },
  range,
  selection: { selectedIndex, selectIndex },
  describeValue,
}: BucketStepperProps<Value>): ReactNode {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const today = useStoreState((state) => state.today);
  // The whole range is the position after the last bucket.
  const position = selectedIndex ?? buckets.length;
  const bucket = buckets[position];
  const [title, detail] =
    bucket === undefined
      ? [`Each bar is a ${interval}`, formatDateRange(range, today, formatter)]
      : [formatBucket(bucket, interval, today, formatter), describeValue(bucket.value)];
  useAnnouncement(bucket === undefined ? null : `${title}: ${detail}`);

  return (
    <Row style={[styles.stepper, { backgroundColor: colors.background }]}>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${interval}`}
        isDisabled={position === 0}
        isRepeatable
        onPress={() => selectIndex(position - 1)}
      />
      <Column accessible isFlexible>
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
        isDisabled={bucket === undefined}
        isRepeatable
        onPress={() => selectIndex(position + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { paddingVertical: SPACING.xs, borderRadius: RADII.control },
});
