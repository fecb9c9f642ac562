import { toDoseUnit } from '../../../domain/dose/doseUnit';
import type { CustomUnit } from '../../../domain/schemas/substancePreference';
import { useOpenSheet } from '../../../ui/sheet/sheetContexts';
import { getStandardUnit } from '../form/defaults';
import { replaceCustomUnit, selectNewCustomUnit, selectUnit } from '../form/ingestionForm';
import { getEditedIngestion } from '../request';
import type { IngestionFormState } from '../useIngestionFormState';
import type { CountedUnit } from './countedUnits';
import { CustomUnitSheet } from './CustomUnitSheet';

interface CustomUnitCommands {
  /** The new unit becomes the unit of the entry. */
  addCustomUnit: () => void;
  /** An ingestion that already exists keeps the unit as it was logged. */
  editUnit: (unit: CountedUnit) => void;
  /** Also corrects an ingestion that already exists. */
  editSelectedUnit: (unit: CountedUnit) => void;
}

export function useCustomUnitSheet(
  { request, values, setValues, log }: IngestionFormState,
  onAdded?: () => void,
): CustomUnitCommands {
  const openSheet = useOpenSheet();

  function handleUnitChanged(previousUnit: CountedUnit, updatedUnit: CustomUnit | null): void {
    if (getEditedIngestion(request) === undefined) {
      setValues(replaceCustomUnit(values, previousUnit, updatedUnit));
    }
  }

  function openUnitSheet(
    editedUnit: CountedUnit | undefined,
    onSaved: (savedUnit: CustomUnit) => void,
  ): void {
    const baseUnit = editedUnit ?? values.amount;
    // A usual unit of unknown strength has no base unit of its own.
    const hasBaseUnit = baseUnit.unit !== 'other' || editedUnit?.id !== undefined;
    openSheet(
      <CustomUnitSheet
        log={log}
        initialUnit={hasBaseUnit ? baseUnit : getStandardUnit(log, values.route)}
        editedUnit={editedUnit}
        onSaved={onSaved}
        onDeleted={(deletedUnit) => handleUnitChanged(deletedUnit, null)}
      />,
    );
  }

  return {
    addCustomUnit: () =>
      openUnitSheet(undefined, (savedUnit) => {
        setValues(selectNewCustomUnit(values, savedUnit));
        onAdded?.();
      }),
    editUnit: (unit) => openUnitSheet(unit, (savedUnit) => handleUnitChanged(unit, savedUnit)),
    editSelectedUnit: (unit) =>
      openUnitSheet(unit, (savedUnit) => setValues(selectUnit(values, toDoseUnit(savedUnit)))),
  };
}
