import { findIngredient } from '../domain/dose/doseBasis';

/** Returns text such as `mg`, `mg THC` or `g of Tobacco`. */
export function formatBaseUnit({ unit, doseBasis }: { unit: string; doseBasis?: string }): string {
  if (doseBasis === undefined) {
    return unit;
  }
  const isIngredient = findIngredient(doseBasis) === doseBasis;
  return isIngredient ? `${unit} ${doseBasis}` : `${unit} of ${doseBasis}`;
}
