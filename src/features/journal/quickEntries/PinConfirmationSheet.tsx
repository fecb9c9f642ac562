import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { CollapsedNotices, OpenNotices } from '../../../components/combinations/CombinationNotices';
import { useCombinationNotices } from '../../../components/combinations/useCombinationNotices';
import { SaveButton } from '../../../components/forms/SaveButton';
import { TimeField } from '../../../components/forms/TimeField';
import type { DatedIngestion } from '../../../domain/journal/datedRecords';
import { getPinName } from '../../../domain/pins/pins';
import type { Pin } from '../../../domain/schemas/pin';
import { getSubstanceName } from '../../../domain/substances/catalog';
import { describePin, formatPinnedDose } from '../../../locale/pinLabels';
import { formatEntryTime } from '../../../locale/timeLabels';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { CardList } from '../../../ui/Card';
import { Notice } from '../../../ui/feedback/Notice';
import { FieldError } from '../../../ui/fields/FieldError';
import { CheckboxRow } from '../../../ui/lists/CheckboxRow';
import { Sheet } from '../../../ui/sheet/Sheet';
import { FittedSheetPage, SheetPage } from '../../../ui/sheet/SheetPage';
import { usePinConfirmation } from './usePinConfirmation';

function RepeatNotice({ ingestions }: { ingestions: readonly DatedIngestion[] }): ReactNode {
  const formatter = useFormatter();
  const journal = useStoreState((state) => state.journal);
  const isToday = useStoreState(({ today }) => ingestions.every(({ date }) => date === today));
  const lines = ingestions.map(({ record }) => {
    const name = getSubstanceName(journal.catalog, record);
    const doseText = formatPinnedDose(journal, record, formatter);
    return `${name}, ${doseText} at ${formatEntryTime(record.time, formatter)}`;
  });
  return (
    <Notice
      tone="warning"
      icon={Clock}
      title={isToday ? 'Already logged today' : 'Already logged'}
      message={lines.join('\n')}
    />
  );
}

/** Shows a pin's notices and earlier doses, and logs the doses that the user leaves selected. */
export function PinConfirmationSheet({ pin }: { pin: Pin }): ReactNode {
  const formatter = useFormatter();
  const journal = useStoreState((state) => state.journal);
  const { control, ingestions, repeatedIngestions, selectedIngestions, submission } =
    usePinConfirmation(pin);
  const { field: selectionField, fieldState: selectionState } = useController({
    control,
    name: 'selectedIds',
  });
  const { field: timeField, fieldState: timeState } = useController({
    control,
    name: 'time',
  });

  const report = useCombinationNotices(selectedIngestions);
  const isSet = ingestions.length > 1;
  const pinName = getPinName(pin, journal.catalog);
  const countText = formatter.formatCount(selectedIngestions.length, 'entry', 'entries');

  function setIsSelected(ingestionId: string, isSelected: boolean): void {
    const otherIds = selectionField.value.filter((id) => id !== ingestionId);
    selectionField.onChange(isSelected ? [...otherIds, ingestionId] : otherIds);
  }

  const content = (
    <>
      <OpenNotices report={report} />
      {repeatedIngestions.length > 0 && <RepeatNotice ingestions={repeatedIngestions} />}
      <CardList>
        {isSet &&
          ingestions.map((ingestion) => (
            <CheckboxRow
              key={ingestion.id}
              label={ingestion.substanceName}
              description={formatPinnedDose(journal, ingestion, formatter)}
              isChecked={selectionField.value.includes(ingestion.id)}
              onChange={(isSelected) => setIsSelected(ingestion.id, isSelected)}
            />
          ))}
        <TimeField
          value={timeField.value}
          onChange={timeField.onChange}
          doseTimes={[]}
          errorMessage={timeState.error?.message}
        />
      </CardList>
      {(isSet || report.openNotices.length > 0) && <CollapsedNotices report={report} />}
      <FieldError message={selectionState.error?.message} />
    </>
  );
  const saveButton = (
    <SaveButton
      submission={submission}
      saveLabel={isSet ? `Log ${countText}` : `Also log ${describePin(journal, pin, formatter)}`}
    />
  );
  return isSet ? (
    <Sheet isFullHeight>
      <SheetPage title={pinName} submitCount={submission.submitCount} footer={saveButton}>
        {content}
      </SheetPage>
    </Sheet>
  ) : (
    <Sheet>
      <FittedSheetPage title={pinName}>
        {content}
        {saveButton}
      </FittedSheetPage>
    </Sheet>
  );
}
