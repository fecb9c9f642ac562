import type { CustomUnit } from '../../../domain/schemas/substancePreference';
import { useOpenSheet } from '../../../ui/sheet/sheetContexts';
import { replaceCustomUnit, selectNewCustomUnit } from '../form/ingestionForm';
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
    setValues(selectNewCustomUnit(values, customUnit));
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
        <CustomUnitSheet log={log} initialUnit={values.amount} onSaved={handleUnitAdded} />,
      ),
    editCustomUnit: (customUnit) =>
      openSheet(
        <CustomUnitSheet
          log={log}
          initialUnit={customUnit}
          editedUnit={customUnit}
          onSaved={(updatedUnit) => handleUnitChanged(customUnit, updatedUnit)}
          onDeleted={() => handleUnitChanged(customUnit, null)}
        />,
      ),
  };
}
