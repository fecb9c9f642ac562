import { addFormerNames } from '../domain/dose/customUnits';
import type { CustomUnit } from '../domain/schemas/substancePreference';
import type { SubstanceKey } from '../domain/schemas/substanceRef';
import { sortByName } from '../lib/text/sortByName';
import type { Store } from './store';
import { updateSubstancePreference } from './substanceActions';

/** Adds `customUnit`, or replaces the unit with its ID. */
export function saveCustomUnit(
  store: Store,
  substanceKey: SubstanceKey,
  customUnit: CustomUnit,
): Promise<void> {
  return updateSubstancePreference(store, substanceKey, ({ customUnits }) => {
    const storedUnit = customUnits.find(({ id }) => id === customUnit.id);
    const savedUnit =
      storedUnit === undefined ? customUnit : addFormerNames(customUnit, storedUnit);
    return {
      customUnits: sortByName([...customUnits.filter((unit) => unit !== storedUnit), savedUnit]),
    };
  });
}

export function deleteCustomUnit(
  store: Store,
  substanceKey: SubstanceKey,
  customUnitId: string,
): Promise<void> {
  return updateSubstancePreference(store, substanceKey, ({ customUnits }) => ({
    customUnits: customUnits.filter(({ id }) => id !== customUnitId),
  }));
}
