import referenceJson from '../../../assets/reference.json';
import type { ReferenceFile, ReferenceSubstance } from '../schemas/reference';
import { SUBSTANCE_DEFAULTS } from './referenceDefaults';

/** The build and `reference.test.ts` validate the bundled file, so that no launch has to. */
export const REFERENCE = {
  ...referenceJson,
  // Without a JIT, `Object.assign` is ten times faster here than a spread.
  substances: referenceJson.substances.map((entry) => Object.assign({}, SUBSTANCE_DEFAULTS, entry)),
} as ReferenceFile;

const SUBSTANCES_BY_ID = new Map(
  REFERENCE.substances.map((substance) => [substance.id, substance]),
);

export function findReferenceSubstance(id: string): ReferenceSubstance | undefined {
  return SUBSTANCES_BY_ID.get(id);
}

export function findParent({ parentId }: ReferenceSubstance): ReferenceSubstance | undefined {
  return parentId === null ? undefined : SUBSTANCES_BY_ID.get(parentId);
}

/** Returns an empty list for a substance that is not a combination product. */
export function listIngredients({ ingredientIds }: ReferenceSubstance): ReferenceSubstance[] {
  return ingredientIds.flatMap((id) => SUBSTANCES_BY_ID.get(id) ?? []);
}

export function listVariants({ id }: ReferenceSubstance): ReferenceSubstance[] {
  return REFERENCE.substances.filter(({ parentId }) => parentId === id);
}
