import { addFormerNames, getCountKey } from '../domain/dose/customUnits';
import { resolveFormSave, upsertById, type FormSave } from '../domain/journal/formSave';
import type { CustomUnit } from '../domain/schemas/substancePreference';
import type { SubstanceKey } from '../domain/schemas/substanceRef';
import { sortByName } from '../lib/text/sortByName';
import type { Store } from './store';
import { updateSubstancePreference } from './substanceActions';

export function saveCustomUnit(
  store: Store,
  substanceKey: SubstanceKey,
  save: FormSave<CustomUnit>,
): Promise<void> {
  return updateSubstancePreference(store, substanceKey, ({ customUnits }) => {
    const customUnit = resolveFormSave(customUnits, save, 'unit');
    const storedUnit = customUnits.find(({ id }) => id === customUnit.id);
    const savedUnit =
      storedUnit === undefined ? customUnit : addFormerNames(customUnit, storedUnit);
    return { customUnits: sortByName(upsertById(customUnits, savedUnit)) };
  });
}

/** Adds a unit of unknown strength, unless one already counts the same thing. */
export function addCountedUnit(
  store: Store,
  substanceKey: SubstanceKey,
  name: string,
): Promise<void> {
  return updateSubstancePreference(store, substanceKey, ({ customUnits }) => {
    const newUnit: CustomUnit = { id: store.createId(), name, amountPerUnit: null, unit: 'mg' };
    return customUnits.some((unit) => getCountKey(unit.name) === getCountKey(name))
      ? {}
      : { customUnits: sortByName([...customUnits, newUnit]) };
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
