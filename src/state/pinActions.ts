import { resolveFormSave, type FormSave } from '../domain/journal/formSave';
import { getNextPosition, hasOwnPin, sortPins, toPinnedDose } from '../domain/pins/pins';
import type { Pin, PinnedDose } from '../domain/schemas/pin';
import { listBrandPreferences } from '../domain/substances/brandNames';
import type { Store } from './store';
import { commitUndoableChange, type Undo } from './undo';

/** A new pin comes last, and an edited one keeps its position. */
export function savePin(
  store: Store,
  save: FormSave<Pick<Pin, 'id' | 'name' | 'doses'>>,
): Promise<void> {
  return store.commitChange((journal) => {
    const pin = {
      position: getNextPosition(journal.pins),
      ...resolveFormSave(journal.pins, save, 'pin'),
      updatedAt: store.createTimestamp(),
    };
    const substancePreferences = listBrandPreferences(journal, pin.doses);
    return { savedRecords: { pins: [pin], substancePreferences } };
  });
}

/** Adds an unnamed pin for `dose`, unless it has a pin of its own. */
export function pinDose(store: Store, dose: PinnedDose): Promise<Undo> {
  return commitUndoableChange(store, (journal) => {
    const pin = {
      id: store.createId(),
      name: '',
      position: getNextPosition(journal.pins),
      doses: [toPinnedDose(dose)],
      updatedAt: store.createTimestamp(),
    };
    return hasOwnPin(journal, dose) ? {} : { savedRecords: { pins: [pin] } };
  });
}

/** Swaps the pin with the one before or after it. Does nothing at the end of the list. */
export function movePin(store: Store, pinId: string, offset: -1 | 1): Promise<void> {
  return store.commitChange((journal) => {
    const pins = sortPins(journal.pins);
    const index = pins.findIndex(({ id }) => id === pinId);
    const [pin, neighbor] = [pins[index], pins[index + offset]];
    if (pin === undefined || neighbor === undefined) {
      return {};
    }
    pins[index] = neighbor;
    pins[index + offset] = pin;
    const updatedAt = store.createTimestamp();
    return {
      savedRecords: { pins: pins.map((item, position) => ({ ...item, position, updatedAt })) },
    };
  });
}

export function deletePin(store: Store, pinId: string): Promise<Undo> {
  return commitUndoableChange(store, () => ({ deletedIds: { pins: [pinId] } }));
}
