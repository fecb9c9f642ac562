import type { ReferenceSubstance } from '../../src/domain/schemas/reference';
import { createSubstanceId } from './names';
import type { Variant } from './overridesSchema';

/** A variant that is already an entry keeps its own aliases, search terms and routes. */
export function applyVariants(
  substances: readonly ReferenceSubstance[],
  variants: readonly Variant[],
): ReferenceSubstance[] {
  const substancesByName = new Map(substances.map((substance) => [substance.name, substance]));
  for (const { name, parent: parentName, aliases } of variants) {
    const parent = substancesByName.get(parentName);
    if (parent === undefined) {
      throw new Error(`Unknown parent "${parentName}" of the variant "${name}"`);
    }
    const existingEntry = substancesByName.get(name);
    substancesByName.set(name, {
      ...parent,
      id: createSubstanceId(name),
      name,
      aliases: [...(existingEntry?.aliases ?? []), ...aliases],
      searchTerms: existingEntry?.searchTerms ?? [],
      doseBasis: null,
      parentId: parent.id,
      routes: existingEntry?.routes ?? [],
    });
    substancesByName.set(parentName, {
      ...parent,
      aliases: parent.aliases.filter((alias) => alias !== name && !aliases.includes(alias)),
    });
  }
  return [...substancesByName.values()];
}
