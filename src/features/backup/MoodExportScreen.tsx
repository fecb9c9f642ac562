import { useState, type ReactNode } from 'react';
import { DateRangeField } from '../../components/export/DateRangeField';
import { getExportRange, type ExportPeriod } from '../../components/export/exportChoices';
import { NothingToExport } from '../../components/export/exportStates';
import { sliceByDateRange } from '../../domain/journal/sortedRecords';
import { getEnclosingRange } from '../../domain/time/dateRange';
import { serializeMoodCsv } from '../../formats/csv/moodCsvExport';
import { useJournalHistory } from '../../state/useJournalHistory';
import { RowContent } from '../../ui/lists/ListRow';
import { CsvExportForm } from './CsvExportForm';

export function MoodExportScreen(): ReactNode {
  const { moodEntries, endDate } = useJournalHistory();
  const [period, setPeriod] = useState<ExportPeriod>('all');
  const dateSpan = getEnclosingRange(moodEntries.map(({ date }) => date));
  if (dateSpan === null) {
    return <NothingToExport message="Your journal has no mood entries." />;
  }

  const range = getExportRange(period, dateSpan, endDate);
  const selectedEntries = sliceByDateRange(moodEntries, range);
  return (
    <CsvExportForm
      kind="moods"
      rowCount={selectedEntries.length}
      dateRangeField={<DateRangeField period={period} range={range} onChange={setPeriod} />}
      serializeRows={(options) => serializeMoodCsv(selectedEntries, options)}
    >
      <RowContent label="Mood, sleep and craving" value="Always" />
    </CsvExportForm>
  );
}
