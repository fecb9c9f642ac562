import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import type { LocalDate } from '../../domain/time/localDate';
import { useServices } from '../../services/ServicesContext';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { ListRow } from '../../ui/lists/ListRow';
import { useAsyncAction } from '../actions/useAsyncAction';

interface DateRowProps {
  label: string;
  date: LocalDate;
  maximumDate: LocalDate;
  onChange: (date: LocalDate) => void;
}

/** A row of a `CardList` that opens the date picker. */
export function DateRow({ label, date, maximumDate, onChange }: DateRowProps): ReactNode {
  const { datePicker } = useServices();
  const formatter = useFormatter();
  const today = useStoreState((state) => state.today);
  const [pickDate] = useAsyncAction(async () => {
    const pickedDate = await datePicker.pickDate({ initialDate: date, maximumDate });
    if (pickedDate !== null) {
      onChange(pickedDate);
    }
  });
  return (
    <ListRow
      icon={CalendarDays}
      label={label}
      value={formatter.formatRelativeDate(date, today)}
      onPress={pickDate}
    />
  );
}
