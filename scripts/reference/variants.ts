import type { ReferenceSubstance } from '../../src/domain/schemas/reference';
import type { Medicine } from './medicines';
import type { Overrides, Variant } from './overridesSchema';
import {
  addAliases,
  addSubstance,
  getSubstance,
  mergeLists,
  removeAliases,
  type SubstanceTable,
} from './substanceTable';

const EXTENDED_RELEASE_SUFFIXES = ['ER', 'XR', 'XL', 'SR', 'retard'];

/** A variant that is already an entry keeps its own names and figures. */
export function applyVariant(
  table: SubstanceTable,
  { name, parent: parentName, aliases }: Variant,
): ReferenceSubstance {
  const parent = getSubstance(table, parentName);
  const variant = table.get(name) ?? addSubstance(table, name);
  variant.parentId = parent.id;
  variant.classNames = parent.classNames;
  variant.groups = parent.groups;
  variant.interactions = parent.interactions;
  variant.isMedicine ||= parent.isMedicine;
  addAliases(variant, aliases);
  removeAliases(parent, [name, ...aliases]);
  return variant;
}

function addExtendedReleaseBrands(table: SubstanceTable, name: string, brands: string[]): void {
  let substance = getSubstance(table, name);
  if (substance.routes.length > 0) {
    substance = applyVariant(table, {
      name: `${name} (extended-release)`,
      parent: name,
      aliases: brands,
    });
    substance.isMedicine = true;
    substance.searchTerms = EXTENDED_RELEASE_SUFFIXES.map((suffix) => `${name} ${suffix}`);
  }
  substance.brands = mergeLists(substance.brands, brands);
  addAliases(substance, brands);
}

/**
 * The figures of a medicine are those of its immediate-release form, so its extended-release brands
 * get a variant. A medicine without figures needs none, and takes them as aliases.
 */
export function applyExtendedReleaseBrands(
  table: SubstanceTable,
  medicines: readonly Medicine[],
  { extendedReleaseBrands }: Overrides,
): void {
  for (const { name, extended_release_brands: brands } of medicines) {
    if (brands.length > 0) {
      addExtendedReleaseBrands(table, name, brands);
    }
  }
  for (const [name, brands] of Object.entries(extendedReleaseBrands)) {
    addExtendedReleaseBrands(table, name, brands);
  }
}
