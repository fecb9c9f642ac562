import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { listDatesInRange } from '../../../src/domain/time/dateRange';
import { addDays, addMonths, getMonthStart, getWeekday } from '../../../src/domain/time/localDate';
import type { DatePickOptions } from '../../../src/services/services';
import { useFormatter } from '../../../src/state/StoreContext';
import { Button } from '../../../src/ui/controls/Button';
import { IconButton } from '../../../src/ui/controls/IconButton';
import { Row } from '../../../src/ui/layout';
import { Text } from '../../../src/ui/Text';
import { Dialog } from './Dialog';
import { OptionGrid } from './OptionGrid';

const WEEKDAY_LABELS = ['Su', 'Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa'];

interface DateDialogProps extends DatePickOptions {
  onClose: (date: string | null) => void;
}

export function DateDialog({ initialDate, maximumDate, onClose }: DateDialogProps): ReactNode {
  const formatter = useFormatter();
  const [monthStart, setMonthStart] = useState(getMonthStart(initialDate));
  const nextMonthStart = addMonths(monthStart, 1);
  const dates = listDatesInRange({ startDate: monthStart, endDate: addDays(nextMonthStart, -1) });
  return (
    <Dialog label="Choose a date">
      <Row>
        <IconButton
          icon={ChevronLeft}
          label="Earlier month"
          isRepeatable
          onPress={() => setMonthStart(addMonths(monthStart, -1))}
        />
        <Text variant="heading" align="center" isFlexible>
          {formatter.formatDate(monthStart, 'longMonthYear')}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Later month"
          isDisabled={nextMonthStart > maximumDate}
          isRepeatable
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </Row>
      <Row>
        {WEEKDAY_LABELS.map((label) => (
          <Text key={label} variant="caption" color="secondaryText" align="center" isFlexible>
            {label}
          </Text>
        ))}
      </Row>
      <OptionGrid
        columnCount={WEEKDAY_LABELS.length}
        firstColumnIndex={getWeekday(monthStart)}
        options={dates.map((date) => ({
          text: formatter.formatDate(date, 'day'),
          accessibilityLabel: date,
          isSelected: date === initialDate,
          isDisabled: date > maximumDate,
          onPress: () => onClose(date),
        }))}
      />
      <Button label="Cancel" variant="text" onPress={() => onClose(null)} />
    </Dialog>
  );
}
