import { applyChangedFields, type Edit } from '../../lib/changedFields';
import { UserFacingError } from '../../lib/userFacingError';

/** What a form submits. `original` is the record as the form opened it, and absent for a new one. */
export interface FormSave<Item> {
  original?: Item;
  edited: Item;
}

export function createDeletedError(recordLabel: string): UserFacingError {
  return new UserFacingError(`This ${recordLabel} has been deleted.`);
}

export function createDuplicateError(recordLabel: string): UserFacingError {
  return new UserFacingError(`This ${recordLabel} is already saved.`);
}

/**
 * Returns the record to store: a new one, or the stored one with only what the form changed. Throws
 * if the ID of a new record is in `storedItems`, or that of an edited one is not.
 */
export function resolveFormSave<Item extends { id: string }>(
  storedItems: readonly Item[],
  { original, edited }: FormSave<Item>,
  recordLabel: string,
  applyEdit: (stored: Item, edit: Edit<Item>) => Item = applyChangedFields,
): Item {
  const stored = storedItems.find(({ id }) => id === edited.id);
  if (original === undefined) {
    if (stored !== undefined) {
      throw createDuplicateError(recordLabel);
    }
    return edited;
  }
  if (stored === undefined) {
    throw createDeletedError(recordLabel);
  }
  return applyEdit(stored, { original, edited });
}

/** Replaces the item that has the ID of `savedItem`, or appends `savedItem`. */
export function upsertById<Item extends { id: string }>(
  items: readonly Item[],
  savedItem: Item,
): Item[] {
  return items.some(({ id }) => id === savedItem.id)
    ? items.map((item) => (item.id === savedItem.id ? savedItem : item))
    : [...items, savedItem];
}
