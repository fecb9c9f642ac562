import type { ImportedDose, ImportedIngestion } from '../../domain/import/importedJournal';
import { joinParagraphs } from '../../domain/import/importText';
import { addCount, type ReasonCounts } from '../../domain/import/reasons';
import { MAX_DOSE, type BaseUnit } from '../../domain/schemas/dose';
import { ingestionSchema } from '../../domain/schemas/ingestion';
import { findBaseUnit } from '../fields/unit';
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
export type SubstanceDose = ImportedDose & Pick<ImportedIngestion, 'substanceName' | 'note'>;

/** Journal labels these ingredients with a plain unit, as do the dose bands that it shows. */
const IMPLIED_UNITS_BY_SUBSTANCE = new Map<string, BaseUnit>([
  ['cannabis', { unit: 'mg', doseBasis: 'THC' }],
  ['psilocybin mushrooms', { unit: 'mg', doseBasis: 'psilocybin' }],
  ['alcohol', { unit: 'g', doseBasis: 'ethanol' }],
]);

function findJournalUnit(substanceName: string, unitText: string): BaseUnit | undefined {
  const baseUnit = findBaseUnit(unitText);
  const impliedUnit = IMPLIED_UNITS_BY_SUBSTANCE.get(substanceName.toLowerCase());
  return baseUnit !== undefined && baseUnit.unit === impliedUnit?.unit
    ? { ...impliedUnit, ...baseUnit }
    : baseUnit;
}

function describeAmount(amount: number | null, unitText: string): string {
  return amount === null ? '' : `Logged as ${amount} ${unitText}`.trim();
}

export function convertDose(
  substanceName: string,
  amount: number | null,
  unitText: string,
  counts: ReasonCounts,
): SubstanceDose {
  const baseUnit = findJournalUnit(substanceName, unitText);
  const isOutOfRange = amount !== null && !(amount > 0 && amount <= MAX_DOSE);
  const losesUnitText = amount !== null && unitText !== '' && baseUnit === undefined;
  if (isOutOfRange) {
    addCount(counts, 'movedDose');
  } else if (losesUnitText) {
    addCount(counts, 'movedUnit');
  }
  return {
    substanceName,
    dose: isOutOfRange ? null : amount,
    unit: baseUnit?.unit ?? 'other',
    doseBasis: baseUnit?.doseBasis,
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
