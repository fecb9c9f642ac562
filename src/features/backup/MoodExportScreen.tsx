import { useState, type ReactNode } from 'react';
import { sliceByDateRange } from '../../domain/journal/sortedRecords';
import { serializeMoodCsv } from '../../formats/csv/moodCsvExport';
import { useStoreState } from '../../state/StoreContext';
import { CsvExportForm } from './CsvExportForm';
import { DateRangeField } from './DateRangeField';
import { getExportRange, type ExportPeriod } from './exportPeriod';
import { NothingToExport } from './NothingToExport';

export function MoodExportScreen(): ReactNode {
  const moodEntries = useStoreState((state) => state.journal.moodEntries);
  const today = useStoreState((state) => state.today);
  const [period, setPeriod] = useState<ExportPeriod>('all');
  if (moodEntries.length === 0) {
    return <NothingToExport message="Your journal has no mood entries." />;
  }

  const range = getExportRange(period, moodEntries, today);
  const selectedEntries = sliceByDateRange(moodEntries, range);
  return (
    <CsvExportForm
      kind="moods"
      rowCount={selectedEntries.length}
      dateRangeField={<DateRangeField period={period} range={range} onChange={setPeriod} />}
      serializeRows={(options) => serializeMoodCsv(selectedEntries, options)}
    />
  );
}
