import { z } from 'zod';
import { routeSchema, type Route } from '../../src/domain/schemas/route';
import { foldText } from '../../src/lib/text/foldText';
import type { Overrides } from './overridesSchema';
import {
  addAliases,
  addSubstance,
  getSubstance,
  mergeLists,
  removeAliases,
  type SubstanceTable,
} from './substanceTable';

const ROUTES_BY_LABEL: Partial<Record<string, Route>> = {
  'respiratory (inhalation)': 'inhaled',
  nasal: 'insufflated',
  topical: 'transdermal',
  epidural: 'other',
  'intra-articular': 'other',
  ophthalmic: 'other',
  vaginal: 'other',
};

/** Usual only for a medicine that has no other route. */
const UNCOMMON_ROUTES: readonly Route[] = ['intramuscular', 'intravenous', 'other'];

const namesSchema = z.array(z.string());

const medicineSchema = z.object({
  name: z.string(),
  /** The ID of the PsychonautWiki entry for the same substance. */
  reference_id: z.string().nullable(),
  ingredients: namesSchema.default([]),
  generic_names: namesSchema,
  localized_names: z.record(z.string(), z.string()),
  brands: namesSchema,
  extended_release_brands: namesSchema,
  routes: z.array(
    z.string().transform((label) => routeSchema.parse(ROUTES_BY_LABEL[label] ?? label)),
  ),
});
export type Medicine = z.infer<typeof medicineSchema>;

/** The fields that the build reads from the list of medicines. */
export const medicinesSchema = z.object({
  medicines: z.array(medicineSchema),
  /** Brands whose ingredients vary by product or country, the most common composition first. */
  ambiguous_brands: z.array(z.object({ brand: z.string(), compositions: namesSchema })),
});
export type MedicineList = z.infer<typeof medicinesSchema>;

/** Returns the medicines, each under the name of the entry that it belongs to. */
export function resolveMedicineNames(
  table: SubstanceTable,
  medicines: readonly Medicine[],
  { renames }: Overrides,
): Medicine[] {
  const namesById = new Map([...table.values()].map(({ id, name }) => [id, name]));
  return medicines.map((medicine) => {
    const { name: sourceName, reference_id: id } = medicine;
    const name = id === null ? (renames.get(sourceName) ?? sourceName) : namesById.get(id);
    if (name === undefined) {
      throw new Error(`The medicine "${sourceName}" has the unknown reference_id "${id}"`);
    }
    return { ...medicine, name };
  });
}

function listUsualRoutes({ routes }: Medicine): Route[] {
  const commonRoutes = routes.filter((route) => !UNCOMMON_ROUTES.includes(route));
  return mergeLists(commonRoutes.length > 0 ? commonRoutes : routes);
}

/** Also adds an entry for each ingredient that the list has no record of. */
export function addMedicines(
  table: SubstanceTable,
  { medicines, ambiguous_brands: ambiguousBrands }: MedicineList,
): void {
  for (const medicine of medicines) {
    const substance = table.get(medicine.name) ?? addSubstance(table, medicine.name);
    substance.brands = mergeLists(medicine.brands, medicine.generic_names, substance.brands);
    addAliases(substance, substance.brands);
    substance.searchTerms = Object.values(medicine.localized_names).filter(
      (term) => foldText(term) !== foldText(medicine.name),
    );
    substance.isMedicine = true;
    substance.usualRoutes = listUsualRoutes(medicine);
  }
  for (const name of medicines.flatMap(({ ingredients }) => ingredients)) {
    if (!table.has(name)) {
      addSubstance(table, name).isMedicine = true;
    }
  }
  for (const { brand, compositions } of ambiguousBrands) {
    for (const substance of compositions.flatMap((name) => table.get(name) ?? [])) {
      const term = substance.name === compositions[0] ? brand : `${brand} (some products)`;
      substance.searchTerms = [...substance.searchTerms, term];
    }
  }
}

/** Gives each combination product the groups and first classes of its ingredients. */
export function linkIngredients(table: SubstanceTable, medicines: readonly Medicine[]): void {
  for (const medicine of medicines.filter(({ ingredients }) => ingredients.length > 0)) {
    const product = getSubstance(table, medicine.name);
    for (const ingredient of medicine.ingredients.map((name) => getSubstance(table, name))) {
      product.ingredientIds = [...product.ingredientIds, ingredient.id];
      product.classNames = mergeLists(product.classNames, ingredient.classNames.slice(0, 1));
      product.groups = mergeLists(product.groups, ingredient.groups);
      removeAliases(ingredient, product.aliases);
    }
  }
}
