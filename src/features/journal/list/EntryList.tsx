import { useCallback, type ReactElement, type ReactNode } from 'react';
import { DailyLogRow } from '../../../components/experience/DailyLogRow';
import { ExperienceRow } from '../../../components/experience/ExperienceRow';
import {
  getEntryKey,
  isExperience,
  type JournalEntry,
} from '../../../domain/journal/journalEntries';
import { useFormatter } from '../../../state/StoreContext';
import { SectionList } from '../../../ui/lists/SectionList';

function renderRow(entry: JournalEntry): ReactNode {
  return isExperience(entry) ? (
    <ExperienceRow experience={entry} />
  ) : (
    <DailyLogRow date={entry.startDate} />
  );
}

function getRowType(entry: JournalEntry): string {
  return isExperience(entry) ? 'experience' : 'dailyLog';
}

interface EntryListProps {
  entries: readonly JournalEntry[];
  header: ReactElement;
  bottomPadding?: number;
  scrollResetKey?: string;
}

/** A virtualized list of experiences and daily logs in month sections. */
export function EntryList({ entries, ...props }: EntryListProps): ReactNode {
  const formatter = useFormatter();
  const getSectionTitle = useCallback(
    ({ startDate }: JournalEntry) => formatter.formatDate(startDate, 'longMonthYear'),
    [formatter],
  );
  return (
    <SectionList
      items={entries}
      getKey={getEntryKey}
      getSectionTitle={getSectionTitle}
      getRowType={getRowType}
      renderRow={renderRow}
      {...props}
    />
  );
}
