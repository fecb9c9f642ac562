import type { ImportedIngestion } from '../../domain/import/importedJournal';
import { joinParagraphs } from '../../domain/import/importText';
import { addCount, type ReasonCounts } from '../../domain/import/reasons';
import { MAX_DOSE } from '../../domain/schemas/dose';
import { ingestionSchema } from '../../domain/schemas/ingestion';
import { findIngredientUnit, findUnit } from '../fields/unit';
import {
  isCustomSubstance,
  listIngredients,
  multiplyAmounts,
  type UnitDefinition,
} from './customUnits';

export interface FileContext {
  definitionsById: ReadonlyMap<string, UnitDefinition>;
  counts: ReasonCounts;
  /** The running total, with mixtures expanded. */
  ingestionCount: number;
}

/** `note` holds what the other fields cannot express. */
export type SubstanceDose = Omit<ImportedIngestion, 'route' | 'timeMs'>;

function describeAmount(amount: number | null, unitText: string): string {
  return amount === null ? '' : `Logged as ${amount} ${unitText}`.trim();
}

export function convertDose(
  substanceName: string,
  amount: number | null,
  unitText: string,
  counts: ReasonCounts,
): SubstanceDose {
  const plainUnit = findUnit(unitText);
  const unit = plainUnit ?? findIngredientUnit(unitText);
  const isOutOfRange = amount !== null && !(amount > 0 && amount <= MAX_DOSE);
  const losesUnitText = amount !== null && unitText !== '' && plainUnit === undefined;
  if (isOutOfRange) {
    addCount(counts, 'movedDose');
  } else if (losesUnitText && unit === undefined) {
    addCount(counts, 'movedUnit');
  }
  return {
    substanceName,
    dose: isOutOfRange ? null : amount,
    unit: unit ?? 'other',
    customUnit: null,
    isEstimate: false,
    note: isOutOfRange || losesUnitText ? describeAmount(amount, unitText) : '',
  };
}

/** Records the count as the dose's custom unit or, if it does not fit that field, in the note. */
function attachUnitCount(
  dose: SubstanceDose,
  { name, unit, unitPlural }: UnitDefinition,
  count: number | null,
  amountPerUnit: number | null,
): SubstanceDose {
  const result = ingestionSchema.shape.customUnit.safeParse({ name: unit, amountPerUnit, count });
  if (result.success) {
    return { ...dose, customUnit: result.data, note: joinParagraphs([name, dose.note]) };
  }
  const label = count === 1 ? unit : (unitPlural ?? unit);
  return { ...dose, note: joinParagraphs([name, describeAmount(count, label ?? ''), dose.note]) };
}

/** Returns one dose per substance in `count` units. `substanceName` applies if the unit is lost. */
export function convertCustomUnitDose(
  substanceName: string,
  count: number | null,
  unitId: string,
  { definitionsById, counts }: FileContext,
): SubstanceDose[] {
  const definition = definitionsById.get(unitId);
  const ingredients = listIngredients(unitId, definitionsById);
  if (definition === undefined || ingredients === null) {
    const unknownDose = convertDose(substanceName || (definition?.name ?? ''), null, '', counts);
    return [
      { ...unknownDose, note: describeAmount(count, definition?.unit ?? 'of a deleted unit') },
    ];
  }
  return ingredients.map((ingredient) => {
    const amount = multiplyAmounts(count, ingredient.amountPerUnit);
    const dose = {
      ...convertDose(ingredient.substanceName, amount, ingredient.unitText, counts),
      isEstimate: ingredient.isEstimate,
    };
    return isCustomSubstance(definition)
      ? dose
      : attachUnitCount(dose, definition, count, ingredient.amountPerUnit);
  });
}
