import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useAsyncAction } from '../../../components/actions/useAsyncAction';
import type { LocalDate } from '../../../domain/time/localDate';
import { formatLongDate } from '../../../locale/timeLabels';
import { useServices } from '../../../services/ServicesContext';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Chip } from '../../../ui/controls/Chip';
import { FieldError } from '../../../ui/fields/FieldError';
import { Icon } from '../../../ui/graphics/Icon';
import { Column } from '../../../ui/layout';
import type { MoodFormControl } from './useMoodForm';

interface DateFieldProps {
  control: MoodFormControl;
  onChange: (date: LocalDate) => void;
}

export function DateField({ control, onChange }: DateFieldProps): ReactNode {
  const { datePicker } = useServices();
  const formatter = useFormatter();
  const today = useStoreState((state) => state.today);
  const { field, fieldState } = useController({ control, name: 'date' });
  const dateText = formatLongDate(field.value, today, formatter);

  const [pickDate] = useAsyncAction(async () => {
    const date = await datePicker.pickDate({ initialDate: field.value, maximumDate: today });
    if (date !== null) {
      onChange(date);
    }
  });

  return (
    <Column gap="sm" align="flex-start">
      <Chip
        label={formatter.formatRelativeDate(field.value, today)}
        accessibilityLabel={`Date, ${dateText}`}
        leading={<Icon icon={CalendarDays} size={16} />}
        trailing={<Icon icon={ChevronDown} color="secondaryText" size={16} />}
        onPress={pickDate}
      />
      {fieldState.error?.message !== undefined && <FieldError message={fieldState.error.message} />}
    </Column>
  );
}
