import type { ReactNode } from 'react';
import type { DateRange } from '../../domain/time/dateRange';
import { useServices } from '../../services/ServicesContext';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { CardList } from '../../ui/Card';
import { ListRow } from '../../ui/lists/ListRow';
import { Section } from '../../ui/Section';
import { useAsyncAction } from '../actions/useAsyncAction';
import { PeriodSelector } from '../PeriodSelector';
import { moveRangeEnd, type ExportPeriod } from './exportChoices';

interface DateRangeFieldProps {
  period: ExportPeriod;
  /** The dates that `period` covers. */
  range: DateRange;
  onChange: (period: ExportPeriod) => void;
}

export function DateRangeField({ period, range, onChange }: DateRangeFieldProps): ReactNode {
  const { datePicker } = useServices();
  const { formatDate } = useFormatter();
  const today = useStoreState((state) => state.today);

  const [pickDate] = useAsyncAction(async (end: keyof DateRange) => {
    const maximumDate = range.endDate > today ? range.endDate : today;
    const date = await datePicker.pickDate({ initialDate: range[end], maximumDate });
    if (date !== null) {
      onChange(moveRangeEnd(range, end, date));
    }
  });

  return (
    <Section title="Dates">
      <PeriodSelector period={typeof period === 'object' ? null : period} onChange={onChange} />
      <CardList>
        <ListRow
          label="From"
          value={formatDate(range.startDate, 'monthDayYear')}
          onPress={() => pickDate('startDate')}
        />
        <ListRow
          label="To"
          value={formatDate(range.endDate, 'monthDayYear')}
          onPress={() => pickDate('endDate')}
        />
      </CardList>
    </Section>
  );
}
