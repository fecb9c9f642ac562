import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_FUTURE_INGESTION_MS } from '../../domain/journal/limits';
import type { TimeSelection } from '../../domain/schemas/timeSelection';
import { MINUTE_MS } from '../../domain/time/durations';
import { getJournalDate } from '../../domain/time/journalDate';
import { getEntryZone, getTimeOfDay, toIsoInstant } from '../../domain/time/localTime';
import {
  selectDate,
  selectMinutesAgo,
  selectTimeOfDay,
  toStoredTime,
  type SelectionContext,
} from '../../domain/time/timeSelection';
import { formatDuration } from '../../locale/duration';
import {
  describeTimePosition,
  formatEntryClockTime,
  formatForeignOffset,
} from '../../locale/timeLabels';
import { useServices } from '../../services/ServicesContext';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { Chip } from '../../ui/controls/Chip';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { FieldError } from '../../ui/fields/FieldError';
import { Icon } from '../../ui/graphics/Icon';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/lists/ListRow';
import { useIsNarrowWindow } from '../../ui/screen/useIsNarrowWindow';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme/tokens';
import { useAsyncAction } from '../actions/useAsyncAction';

const SHORTCUT_MINUTES = [15, 30, 60];

/** In a narrow window, the four shortcuts share one row only with two-line labels. */
function listShortcuts(isNarrowWindow: boolean): { value: number; label: string }[] {
  const separator = isNarrowWindow ? '\n' : ' ';
  return [
    { value: 0, label: 'Now' },
    ...SHORTCUT_MINUTES.map((minutes) => ({
      value: minutes,
      label: `${formatDuration(minutes * MINUTE_MS)}${separator}ago`,
    })),
  ];
}

function getShortcutValue(selection: TimeSelection): number | null {
  if (selection.kind === 'now') {
    return 0;
  }
  return selection.kind === 'shortcut' ? selection.minutesAgo : null;
}

interface TimeFieldProps {
  value: TimeSelection;
  onChange: (selection: TimeSelection) => void;
  /** The stored times of the experience's other doses, oldest first. */
  doseTimes: readonly string[];
  errorMessage?: string;
}

function TimePickers({ value, onChange, doseTimes, errorMessage }: TimeFieldProps): ReactNode {
  const { clock, datePicker } = useServices();
  const isNarrowWindow = useIsNarrowWindow();
  const formatter = useFormatter();
  const nowMs = useStoreState((state) => state.nowMs);
  const today = useStoreState((state) => state.today);
  const { timeZone, dayStartHour } = formatter;
  const time = toStoredTime(value, { nowMs, timeZone });
  const entryZone = getEntryZone(time, timeZone);
  const date = getJournalDate(time, dayStartHour);
  const dateText = formatter.formatRelativeDate(date, today);
  const timeText = formatEntryClockTime(time, formatter);
  const offsetText = formatForeignOffset(time, formatter);
  const shortcutValue = getShortcutValue(value);

  function readContext(): SelectionContext {
    return { nowMs: clock.getNowMs(), timeZone, dayStartHour };
  }

  const [pickDate] = useAsyncAction(async () => {
    const maximumTime = toIsoInstant(nowMs + MAX_FUTURE_INGESTION_MS, entryZone);
    const maximumDate = getJournalDate(maximumTime, dayStartHour);
    const pickedDate = await datePicker.pickDate({ initialDate: date, maximumDate });
    if (pickedDate !== null) {
      onChange(selectDate(value, pickedDate, readContext()));
    }
  });

  const [pickTime] = useAsyncAction(async () => {
    const pickedTime = await datePicker.pickTime(getTimeOfDay(Date.parse(time), entryZone));
    if (pickedTime !== null) {
      onChange(selectTimeOfDay(value, pickedTime, doseTimes, readContext()));
    }
  });

  return (
    <Column gap="sm" style={styles.field}>
      <Row gap="sm" justify="space-between" canWrap>
        <Row gap="md">
          <Icon icon={Clock} />
          <Text>Time</Text>
        </Row>
        <Row gap="sm" justify="flex-end" canWrap style={styles.pickers}>
          <Chip label={dateText} accessibilityLabel={`Date, ${dateText}`} onPress={pickDate} />
          <Chip label={timeText} accessibilityLabel={`Time, ${timeText}`} onPress={pickTime} />
        </Row>
      </Row>
      {shortcutValue === null && (
        <Text variant="footnote" color="secondaryText" align="right">
          {offsetText !== null && `${offsetText} · `}
          {describeTimePosition(time, doseTimes[0], nowMs, formatter)}
        </Text>
      )}
      <FieldError message={errorMessage} />
      <SegmentedControl
        accessibilityLabel="Time shortcuts"
        options={listShortcuts(isNarrowWindow)}
        value={shortcutValue}
        onChange={(minutesAgo) => onChange(selectMinutesAgo(minutesAgo, readContext()))}
      />
    </Column>
  );
}

/** A row of a `CardList` for an entry's time. It starts as one line if that time is "Now". */
export function TimeField(props: TimeFieldProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(props.value.kind !== 'now');
  return isExpanded ? (
    <TimePickers {...props} />
  ) : (
    <ListRow icon={Clock} label="Time" value="Now" onPress={() => setIsExpanded(true)} />
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: SPACING.md },
  pickers: { flexShrink: 1, marginLeft: 'auto' },
});
