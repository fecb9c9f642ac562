import { useState, type ReactNode } from 'react';
import {
  listUseDates,
  sliceLoggedDays,
  type SubstancePredicate,
} from '../../domain/journal/loggedDays';
import type { DateRange } from '../../domain/time/dateRange';
import { addDays, getEarlierDate, type LocalDate } from '../../domain/time/localDate';
import { useFormatter, useStore } from '../../state/StoreContext';
import { selectHistory } from '../../state/useJournalHistory';
import { CardList } from '../../ui/Card';
import { ErrorNotice } from '../../ui/feedback/Notice';
import { Text } from '../../ui/Text';
import { useRequestChoice } from '../actions/useRequestChoice';
import { DateRow } from '../forms/DateRow';

interface LapseQuestionProps {
  /** From the old start date to the latest possible lapse. */
  range: DateRange;
  initialDate: LocalDate;
  onChange: (lapseDate: LocalDate) => void;
}

function LapseQuestion({ range, initialDate, onChange }: LapseQuestionProps): ReactNode {
  const startText = useFormatter().formatDate(range.startDate, 'monthDayYear');
  const [lapseDate, setLapseDate] = useState(initialDate);
  const [isTooEarly, setIsTooEarly] = useState(false);

  function changeDate(date: LocalDate): void {
    setIsTooEarly(date < range.startDate);
    if (date >= range.startDate) {
      setLapseDate(date);
      onChange(date);
    }
  }

  return (
    <>
      <Text color="secondaryText" align="center">
        Your start date was {startText}. If you’re starting again, the time from then to your last
        use stays in your past streaks.
      </Text>
      <CardList>
        <DateRow
          label="Last use"
          date={lapseDate}
          maximumDate={range.endDate}
          onChange={changeDate}
        />
      </CardList>
      {isTooEarly && <ErrorNotice message={`Choose ${startText} or a later date.`} />}
    </>
  );
}

type RequestLapse = (
  oldDate: LocalDate | null,
  newDate: LocalDate,
  isIncluded: SubstancePredicate,
) => Promise<{ lapseDate?: LocalDate } | null>;

/**
 * Asks whether a start date that moves forward is a new start. The result has no `lapseDate` for a
 * correction, and is null if the user cancels.
 */
export function useRequestLapse(): RequestLapse {
  const store = useStore();
  const requestChoice = useRequestChoice();
  return async (oldDate, newDate, isIncluded) => {
    const { pastDays, today } = selectHistory(store.getState());
    const endDate = getEarlierDate(newDate, today);
    if (oldDate === null || oldDate >= endDate) {
      return {};
    }

    const laterDays = sliceLoggedDays(pastDays, { startDate: addDays(oldDate, 1), endDate });
    let lapseDate =
      listUseDates(laterDays, isIncluded).at(-1) ?? getEarlierDate(addDays(newDate, -1), today);
    const answer = await requestChoice({
      title: 'Starting again?',
      content: (
        <LapseQuestion
          range={{ startDate: oldDate, endDate }}
          initialDate={lapseDate}
          onChange={(date) => (lapseDate = date)}
        />
      ),
      options: [
        { value: 'restart', label: 'Keep the earlier streak' },
        { value: 'correction', label: 'The old date was wrong', variant: 'secondary' },
      ],
    });
    if (answer === null) {
      return null;
    }
    return answer === 'restart' ? { lapseDate } : {};
  };
}
