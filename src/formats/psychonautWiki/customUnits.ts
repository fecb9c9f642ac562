import { z } from 'zod';
import { roundDose } from '../../domain/dose/roundDose';
import { externalIdSchema, externalNumberSchema } from '../jsonRecords';

/** Bounds the expansion of one unit, which ends both a cycle and exponential nesting. */
const MAX_COMPONENT_COUNT = 50;

const componentSchema = z.object({
  substanceName: z.string().trim().nullish(),
  customUnitId: externalIdSchema.nullish(),
  dose: externalNumberSchema.nullish(),
  amount: externalNumberSchema.nullish(),
  substanceUnit: z.string().nullish(),
  units: z.string().nullish(),
  unit: z.string().nullish(),
  originalUnit: z.string().nullish(),
  isEstimate: z.boolean().nullish(),
});
type DoseComponent = z.infer<typeof componentSchema>;

export const unitDefinitionSchema = z.object({
  id: externalIdSchema,
  /** The product, mixture or custom substance. */
  name: z.string().trim().nullish(),
  /** The label of one unit, such as `pill`. */
  unit: z.string().trim().nullish(),
  unitPlural: z.string().trim().nullish(),
  substanceName: z.string().trim().nullish(),
  dose: externalNumberSchema.nullish(),
  originalUnit: z.string().nullish(),
  isEstimate: z.boolean().nullish(),
  doseComponents: z.array(componentSchema).nullish(),
});
export type UnitDefinition = z.infer<typeof unitDefinitionSchema>;

/** The amount of one substance in one unit. */
interface Ingredient {
  substanceName: string;
  /** Null means unknown strength. */
  amountPerUnit: number | null;
  unitText: string;
  isEstimate: boolean;
}

/** Rounds the product, so that 3 × 0.1 equals a typed 0.3 in the duplicate check. */
export function multiplyAmounts(first: number | null, second: number | null): number | null {
  return first === null || second === null ? null : roundDose(first * second);
}

/** A modern file defines a custom substance as a unit that has no content. */
export function isCustomSubstance({ doseComponents, substanceName }: UnitDefinition): boolean {
  return !doseComponents?.length && !substanceName;
}

function listComponents(definition: UnitDefinition): DoseComponent[] {
  const { name, unit, substanceName, dose, originalUnit, doseComponents } = definition;
  if (isCustomSubstance(definition)) {
    return [{ substanceName: name, dose: 1, unit }];
  }
  return doseComponents?.length ? doseComponents : [{ substanceName, dose, originalUnit }];
}

/** Returns null if the unit or a nested one is missing, cyclic or over `MAX_COMPONENT_COUNT`. */
export function listIngredients(
  unitId: string,
  definitionsById: ReadonlyMap<string, UnitDefinition>,
): Ingredient[] | null {
  const ingredients: Ingredient[] = [];
  let componentCount = 0;

  function expandUnit(id: string, count: number | null, isParentEstimate: boolean): boolean {
    const definition = definitionsById.get(id);
    if (definition === undefined) {
      return false;
    }
    const components = listComponents(definition);
    componentCount += components.length;
    if (componentCount > MAX_COMPONENT_COUNT) {
      return false;
    }
    for (const component of components) {
      const { substanceName, customUnitId, substanceUnit, units, unit, originalUnit } = component;
      const amountPerUnit = multiplyAmounts(count, component.dose ?? component.amount ?? null);
      const isEstimate = Boolean(isParentEstimate || definition.isEstimate || component.isEstimate);
      if (!customUnitId) {
        const unitText = substanceUnit ?? units ?? unit ?? originalUnit ?? '';
        ingredients.push({
          substanceName: substanceName ?? '',
          amountPerUnit,
          unitText,
          isEstimate,
        });
      } else if (!expandUnit(customUnitId, amountPerUnit, isEstimate)) {
        return false;
      }
    }
    return true;
  }

  return expandUnit(unitId, 1, false) ? ingredients : null;
}
