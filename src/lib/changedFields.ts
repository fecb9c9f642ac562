function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Compares JSON values. As in storage, an undefined field equals an absent one. */
export function isSameValue(first: unknown, second: unknown): boolean {
  if (first === second) {
    return true;
  }
  return (
    isObject(first) &&
    isObject(second) &&
    Object.keys(first).every((key) => isSameValue(first[key], second[key])) &&
    Object.keys(second).every((key) => Object.hasOwn(first, key) || second[key] === undefined)
  );
}

/** Returns the fields in which `edited` differs from `original`. A removed field is undefined. */
function getChangedFields<Fields extends object>(
  original: Fields,
  edited: Fields,
): Partial<Fields> {
  const changedFields: Partial<Fields> = {};
  for (const key in { ...original, ...edited }) {
    if (!isSameValue(original[key], edited[key])) {
      changedFields[key] = edited[key];
    }
  }
  return changedFields;
}

/** What a form showed when it opened, and what it holds now. */
export interface Edit<Fields> {
  original: Fields;
  edited: Fields;
}

/** Returns `stored` with only the fields that `edit` changed. */
export function applyChangedFields<Fields extends object>(
  stored: Fields,
  { original, edited }: Edit<Fields>,
): Fields {
  return { ...stored, ...getChangedFields(original, edited) };
}

/** True if `edit` would overwrite a field that has changed in `stored` since the form opened. */
export function hasEditConflict<Fields extends object>(
  stored: Fields,
  { original, edited }: Edit<Fields>,
): boolean {
  const storedChanges = getChangedFields(original, stored);
  const differences = getChangedFields(stored, edited);
  return Object.keys(getChangedFields(original, edited)).some(
    (key) => key in storedChanges && key in differences,
  );
}
