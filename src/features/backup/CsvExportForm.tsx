import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useAsyncAction } from '../../components/actions/useAsyncAction';
import { useFileExport } from '../../components/actions/useFileExport';
import { NOTES_WARNING } from '../../components/export/exportChoices';
import { ExportProgress } from '../../components/export/exportStates';
import { UnencryptedNotice } from '../../components/UnencryptedNotice';
import type { CsvOptions } from '../../formats/csv/serializeCsv';
import { useFormatter, useStore } from '../../state/StoreContext';
import { CardList } from '../../ui/Card';
import { Button } from '../../ui/controls/Button';
import { ErrorNotice, Notice } from '../../ui/feedback/Notice';
import { showToast } from '../../ui/feedback/toast';
import { SwitchRow } from '../../ui/lists/SwitchRow';
import { Screen } from '../../ui/screen/Screen';
import { Section } from '../../ui/Section';

const EXPORT_TEXTS = {
  ingestions: {
    singular: 'ingestion',
    plural: 'ingestions',
    switchProps: { label: 'Titles and notes', description: NOTES_WARNING },
  },
  moods: {
    singular: 'mood entry',
    plural: 'mood entries',
    switchProps: { label: 'Tags and notes', description: 'Can mention substances' },
  },
};

interface CsvExportFormProps extends PropsWithChildren {
  kind: keyof typeof EXPORT_TEXTS;
  rowCount: number;
  dateRangeField: ReactNode;
  serializeRows: (options: CsvOptions) => Promise<string>;
}

/** `children` are further rows that choose what the file includes. */
export function CsvExportForm({
  kind,
  rowCount,
  dateRangeField,
  serializeRows,
  children,
}: CsvExportFormProps): ReactNode {
  const store = useStore();
  const { formatCount, decimalSeparator } = useFormatter();
  const { progressFraction, exportFile } = useFileExport();
  const [includesPrivateText, setIncludesPrivateText] = useState(false);
  const { singular, plural, switchProps } = EXPORT_TEXTS[kind];
  const countText = formatCount(rowCount, singular, plural);

  const [exportRows, { isPending, errorMessage }] = useAsyncAction(async () => {
    const name = `journal-${kind}-${store.getState().today}.csv`;
    const usesDecimalComma = decimalSeparator === ',';
    const status = await exportFile({ name, mimeType: 'text/csv' }, (onProgress) =>
      serializeRows({ includesPrivateText, usesDecimalComma, onProgress }),
    );
    if (status === 'saved') {
      showToast(`Exported ${countText}`);
    }
  });

  if (progressFraction !== null) {
    return <ExportProgress fraction={progressFraction} />;
  }

  const primaryAction =
    rowCount === 0 ? (
      <Notice message={`No ${plural} match these choices.`} />
    ) : (
      <Button label={`Export ${countText}`} isPending={isPending} onPress={exportRows} />
    );
  return (
    <Screen
      footer={
        <>
          {errorMessage !== null && <ErrorNotice message={errorMessage} />}
          {primaryAction}
        </>
      }
    >
      {dateRangeField}
      <Section title="Include">
        <CardList>
          {children}
          <SwitchRow
            {...switchProps}
            isOn={includesPrivateText}
            onChange={setIncludesPrivateText}
          />
        </CardList>
      </Section>
      <UnencryptedNotice />
    </Screen>
  );
}
