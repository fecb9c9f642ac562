import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { getLocalDate } from '../../domain/time/localTime';
import type { TimeRange } from '../../domain/time/timeRange';
import type { Formatter } from '../../locale/formatter';
import { useStoreState } from '../../state/StoreContext';
import { Chip } from '../../ui/controls/Chip';
import { IconButton } from '../../ui/controls/IconButton';
import { Icon } from '../../ui/graphics/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

interface ZoomControlsProps {
  ranges: readonly TimeRange[];
  /** Formats in the zone of the time axis. */
  formatter: Formatter;
  /** An element of `ranges`, or undefined while the whole experience is shown. */
  selectedRange: TimeRange | undefined;
  onSelect: (range: TimeRange | undefined) => void;
}

export function ZoomControls({
  ranges,
  formatter,
  selectedRange,
  onSelect,
}: ZoomControlsProps): ReactNode {
  const nowMs = useStoreState((state) => state.nowMs);
  if (selectedRange === undefined) {
    const latestRange = ranges.findLast(({ startMs }) => startMs <= nowMs) ?? ranges[0];
    return (
      <Row>
        <Chip
          label="Zoom in on short effects"
          leading={<Icon icon={ZoomIn} size={18} />}
          onPress={() => onSelect(latestRange)}
        />
      </Row>
    );
  }
  const index = ranges.indexOf(selectedRange);
  const date = getLocalDate(selectedRange.startMs, formatter.timeZone);
  return (
    <Row canWrap justify="space-between">
      <Chip
        label="Show all"
        leading={<Icon icon={ZoomOut} size={18} />}
        onPress={() => onSelect(undefined)}
      />
      <Row>
        {ranges.length > 1 && (
          <IconButton
            icon={ChevronLeft}
            label="Earlier effects"
            isDisabled={index === 0}
            isRepeatable
            onPress={() => onSelect(ranges[index - 1])}
          />
        )}
        <Text variant="footnote" weight="medium" isTabular>
          {formatter.formatDate(date, 'monthDay')}
        </Text>
        {ranges.length > 1 && (
          <IconButton
            icon={ChevronRight}
            label="Later effects"
            isDisabled={index === ranges.length - 1}
            isRepeatable
            onPress={() => onSelect(ranges[index + 1])}
          />
        )}
      </Row>
    </Row>
  );
}
