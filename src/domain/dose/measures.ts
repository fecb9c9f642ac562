import type { JournalSnapshot } from '../journal/snapshot';
import type { BaseUnit } from '../schemas/dose';
import type { Ingestion } from '../schemas/ingestion';
import type { DrinkStandard, Measure } from '../schemas/measure';
import type { CustomUnit } from '../schemas/substancePreference';
import { toSubstanceKey } from '../schemas/substanceRef';
import { listCustomUnits } from '../substances/preferences';
import { isMedication } from '../substances/usageType';
import { convertAmount, isMass } from './convertAmount';
import { findCustomUnit, getCountedName, getCountKey } from './customUnits';
import { ETHANOL } from './doseBasis';
import { ETHANOL_GRAMS, STANDARD_DRINK_GRAMS } from './ethanol';
import { roundDose } from './roundDose';

// Every function here takes ingestions of one substance.

/** The part of the journal on which the reading of a dose depends. */
export type DoseJournal = Pick<JournalSnapshot, 'catalog' | 'substancePreferences'>;

export interface MeasuredAmount {
  measure: Measure;
  value: number;
  isEstimate: boolean;
  /** True if `value` is one dose, in the unit in which it was entered. */
  isTyped: boolean;
  /** The number of doses in `value`. */
  measuredCount: number;
  /** The number of doses that `measure` cannot express: unknown ones, and those in other units. */
  unmeasuredCount: number;
}

/** Several doses in the same units, as one ingestion with their sum. */
export interface DoseSum extends Ingestion {
  doseCount: number;
}

interface MeasureGroup {
  measure: Measure;
  members: Ingestion[];
}

function getDoseCount(ingestion: Ingestion | DoseSum): number {
  return 'doseCount' in ingestion ? ingestion.doseCount : 1;
}

export function countDoses(ingestions: readonly (Ingestion | DoseSum)[]): number {
  return ingestions.reduce((count, ingestion) => count + getDoseCount(ingestion), 0);
}

export function isMedicationDose(
  { substanceRef }: Pick<Ingestion, 'substanceRef'>,
  journal: DoseJournal,
): boolean {
  return isMedication(journal, toSubstanceKey(substanceRef));
}

export function getCustomUnits(
  [ingestion]: readonly Pick<Ingestion, 'substanceRef'>[],
  journal: DoseJournal,
): CustomUnit[] {
  return ingestion === undefined
    ? []
    : listCustomUnits(journal, toSubstanceKey(ingestion.substanceRef));
}

/** Measures with the same key express the same doses, as do µg, mg and g of one basis. */
export function getMeasureKey(measure: Measure): string {
  switch (measure.kind) {
    case 'baseUnit':
      return `${isMass(measure) ? 'mass' : measure.unit}:${measure.doseBasis ?? ''}`;
    case 'countedUnit':
      return `count:${getCountKey(measure.name)}`;
    case 'standardDrink':
    case 'doseCount':
      return measure.kind;
  }
}

/** True if the dose can be read in standard drinks. */
export function hasEthanolAmount(ingestion: Ingestion): boolean {
  return ingestion.doseBasis === ETHANOL && ingestion.dose !== null && isMass(ingestion);
}

export function findBaseMeasure({ dose, unit, doseBasis }: Ingestion): Measure | null {
  return dose === null ? null : { kind: 'baseUnit', unit, doseBasis };
}

export function findCountedMeasure(
  { customUnit }: Ingestion,
  customUnits: readonly CustomUnit[],
): Measure | null {
  return customUnit === null || customUnit.count === null
    ? null
    : { kind: 'countedUnit', name: getCountedName(customUnit, customUnits) };
}

/** Returns null unless `baseUnit` is a mass or volume of ethanol. */
export function countStandardDrinks(
  value: number,
  baseUnit: BaseUnit,
  standard: DrinkStandard,
): number | null {
  const grams = convertAmount(value, baseUnit, ETHANOL_GRAMS);
  return grams === null ? null : grams / STANDARD_DRINK_GRAMS[standard];
}

/** A counted unit expresses only what was counted in it: a glass of wine is not 1.1 beers. */
function measureDose(
  ingestion: Ingestion | DoseSum,
  measure: Measure,
  customUnits: readonly CustomUnit[],
): number | null {
  const { dose, customUnit } = ingestion;
  switch (measure.kind) {
    case 'baseUnit':
      return dose === null ? null : convertAmount(dose, ingestion, measure);
    case 'standardDrink':
      return dose === null ? null : countStandardDrinks(dose, ingestion, measure.standard);
    case 'countedUnit':
      return customUnit !== null &&
        getCountKey(getCountedName(customUnit, customUnits)) === getCountKey(measure.name)
        ? customUnit.count
        : null;
    case 'doseCount':
      return getDoseCount(ingestion);
  }
}

/** Adds up the doses that `measure` can express, and counts the others. */
export function measureDoses(
  ingestions: readonly (Ingestion | DoseSum)[],
  measure: Measure,
  journal: DoseJournal,
): MeasuredAmount {
  const customUnits = getCustomUnits(ingestions, journal);
  let sum = 0;
  let measuredCount = 0;
  let isEstimate = false;
  let isTyped = false;
  for (const ingestion of ingestions) {
    const value = measureDose(ingestion, measure, customUnits);
    if (value !== null) {
      sum += value;
      measuredCount += getDoseCount(ingestion);
      isEstimate ||= ingestion.isEstimate && measure.kind !== 'doseCount';
      isTyped = measuredCount === 1 && value === ingestion.dose;
    }
  }
  const unmeasuredCount = countDoses(ingestions) - measuredCount;
  return { measure, value: roundDose(sum), isEstimate, isTyped, measuredCount, unmeasuredCount };
}

/** Returns a stored measure under the current name of its counted unit. */
export function resolveMeasure(measure: Measure, customUnits: readonly CustomUnit[]): Measure {
  return measure.kind === 'countedUnit'
    ? { ...measure, name: findCustomUnit(customUnits, measure.name)?.name ?? measure.name }
    : measure;
}

/** Puts each ingestion into the group of every measure that `getMeasures` returns for it. */
export function groupByMeasure(
  ingestions: readonly Ingestion[],
  getMeasures: (ingestion: Ingestion) => (Measure | null)[],
): MeasureGroup[] {
  const groups = new Map<string, MeasureGroup>();
  for (const ingestion of ingestions) {
    for (const measure of getMeasures(ingestion)) {
      if (measure !== null) {
        const key = getMeasureKey(measure);
        const group = groups.get(key) ?? { measure, members: [] };
        group.members.push(ingestion);
        groups.set(key, group);
      }
    }
  }
  return [...groups.values()];
}
