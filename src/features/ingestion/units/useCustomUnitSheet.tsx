import { toDoseUnit } from '../../../domain/dose/doseUnit';
import type { CustomUnit } from '../../../domain/schemas/substancePreference';
import { useOpenSheet } from '../../../ui/sheet/sheetContexts';
import { replaceCustomUnit, selectUnit } from '../form/ingestionForm';
import { getEditedIngestion } from '../request';
import type { IngestionFormState } from '../useIngestionFormState';
import { CustomUnitSheet } from './CustomUnitSheet';

interface CustomUnitCommands {
  /** The new unit becomes the unit of the entry. */
  addCustomUnit: () => void;
  editCustomUnit: (customUnit: CustomUnit) => void;
}

export function useCustomUnitSheet(
  { request, values, setValues, log }: IngestionFormState,
  onAdded?: () => void,
): CustomUnitCommands {
  const openSheet = useOpenSheet();

  function handleUnitAdded(customUnit: CustomUnit): void {
    setValues(selectUnit(values, toDoseUnit(customUnit)));
    onAdded?.();
  }

  function handleUnitChanged(previousUnit: CustomUnit, updatedUnit: CustomUnit | null): void {
    // An ingestion that already exists keeps the unit as it was logged.
    if (getEditedIngestion(request) === undefined) {
      setValues(replaceCustomUnit(values, previousUnit, updatedUnit));
    }
  }

  return {
    addCustomUnit: () =>
      openSheet(
        <CustomUnitSheet log={log} initialUnit={values.amount.unit} onSaved={handleUnitAdded} />,
      ),
    editCustomUnit: (customUnit) =>
      openSheet(
        <CustomUnitSheet
          log={log}
          initialUnit={customUnit.unit}
          editedUnit={customUnit}
          onSaved={(updatedUnit) => handleUnitChanged(customUnit, updatedUnit)}
          onDeleted={() => handleUnitChanged(customUnit, null)}
        />,
      ),
  };
}
