function foldKey(key: string): string {
  return key.toLowerCase().replace(/[\s_-]/g, '');
}

/**
 * Returns a function that adds to a JSON object each field that it has only under an alias or in
 * another spelling: `Notes` becomes `note`. An unknown key is ignored, so its value would be lost.
 */
export function createKeyNormalizer(
  aliasesByField: Record<string, readonly string[]>,
): (json: unknown) => unknown {
  const fieldsByFoldedKey = new Map(
    Object.entries(aliasesByField).flatMap(([field, aliases]) =>
      [field, ...aliases].map((key) => [foldKey(key), field]),
    ),
  );
  const isField = (key: string): boolean => key in aliasesByField;

  return (json) => {
    if (typeof json !== 'object' || json === null || Object.keys(json).every(isField)) {
      return json;
    }
    const renamedEntries = Object.entries(json).map(([key, value]) => [
      fieldsByFoldedKey.get(foldKey(key)) ?? key,
      value,
    ]);
    return { ...Object.fromEntries(renamedEntries), ...json };
  };
}
