import { useState, type ReactNode } from 'react';
import { getDateSpan, listIngestionsOnDates } from '../../domain/journal/sortedRecords';
import { serializeIngestionCsv } from '../../formats/csv/ingestionCsvExport';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { useJournalHistory } from '../../state/useJournalHistory';
import { ListRow } from '../../ui/lists/ListRow';
import { useOpenSheet } from '../../ui/sheet/sheetContexts';
import { CsvExportForm } from './CsvExportForm';
import { DateRangeField } from './DateRangeField';
import { getExportRange, type ExportPeriod } from './exportPeriod';
import { NothingToExport } from './NothingToExport';
import { SubstanceSelectionSheet, type SubstanceSelection } from './SubstanceSelectionSheet';

export function IngestionExportScreen(): ReactNode {
  const openSheet = useOpenSheet();
  const { formatInteger } = useFormatter();
  const journal = useStoreState((state) => state.journal);
  const { endDate } = useJournalHistory();
  const [period, setPeriod] = useState<ExportPeriod>('all');
  const [selection, setSelection] = useState<SubstanceSelection>('all');
  const dateSpan = getDateSpan(journal.ingestions);
  if (dateSpan === null) {
    return <NothingToExport message="Your journal has no ingestions." />;
  }

  const range = getExportRange(period, dateSpan, endDate);
  const selectedIngestions = listIngestionsOnDates(journal.ingestions, range).filter(
    ({ substanceKey }) => selection === 'all' || selection.has(substanceKey),
  );
  return (
    <CsvExportForm
      kind="ingestions"
      rowCount={selectedIngestions.length}
      dateRangeField={<DateRangeField period={period} range={range} onChange={setPeriod} />}
      serializeRows={(options) => serializeIngestionCsv(selectedIngestions, journal, options)}
    >
      <ListRow
        label="Substances"
        value={selection === 'all' ? 'All' : `${formatInteger(selection.size)} chosen`}
        onPress={() =>
          openSheet(
            <SubstanceSelectionSheet initialSelection={selection} onSubmit={setSelection} />,
          )
        }
      />
    </CsvExportForm>
  );
}
