import { useState, type ReactNode } from 'react';
import { DateRangeField } from '../../components/export/DateRangeField';
import {
  getExportRange,
  isSelected,
  type ExportPeriod,
  type SubstanceSelection,
} from '../../components/export/exportChoices';
import { NothingToExport } from '../../components/export/exportStates';
import { SubstanceSelectionRow } from '../../components/export/SubstanceSelectionRow';
import { getDateSpan, listIngestionsOnDates } from '../../domain/journal/sortedRecords';
import { getLoggedKeys } from '../../domain/substances/loggedKeys';
import { serializeIngestionCsv } from '../../formats/csv/ingestionCsvExport';
import { useStoreState } from '../../state/StoreContext';
import { useJournalHistory } from '../../state/useJournalHistory';
import { CsvExportForm } from './CsvExportForm';

export function IngestionExportScreen(): ReactNode {
  const journal = useStoreState((state) => state.journal);
  const { endDate } = useJournalHistory();
  const [period, setPeriod] = useState<ExportPeriod>('all');
  const [selection, setSelection] = useState<SubstanceSelection>('all');
  const dateSpan = getDateSpan(journal.ingestions);
  if (dateSpan === null) {
    return <NothingToExport message="Your journal has no ingestions." />;
  }

  const range = getExportRange(period, dateSpan, endDate);
  const ingestions = listIngestionsOnDates(journal.ingestions, range);
  const selectedIngestions = ingestions.filter(({ substanceKey }) =>
    isSelected(selection, substanceKey),
  );
  return (
    <CsvExportForm
      kind="ingestions"
      rowCount={selectedIngestions.length}
      dateRangeField={<DateRangeField period={period} range={range} onChange={setPeriod} />}
      serializeRows={(options) => serializeIngestionCsv(selectedIngestions, journal, options)}
    >
      <SubstanceSelectionRow
        substanceKeys={[...getLoggedKeys(journal.loggedDays)]}
        ingestions={ingestions}
        selection={selection}
        onChange={setSelection}
      />
    </CsvExportForm>
  );
}
