import type { Variant } from './overridesSchema';
import {
  addAliases,
  addSubstance,
  getSubstance,
  removeAliases,
  type SubstanceTable,
} from './substanceTable';

/** A variant that is already an entry keeps its own names and figures. */
export function applyVariants(table: SubstanceTable, variants: readonly Variant[]): void {
  for (const { name, parent: parentName, aliases } of variants) {
    const parent = getSubstance(table, parentName);
    const variant = table.get(name) ?? addSubstance(table, name);
    variant.parentId = parent.id;
    variant.classNames = parent.classNames;
    variant.groups = parent.groups;
    variant.interactions = parent.interactions;
    variant.isMedicine ||= parent.isMedicine;
    addAliases(variant, aliases);
    removeAliases(parent, [name, ...aliases]);
  }
}
