import type { Ingestion } from '../schemas/ingestion';
import type { Measure } from '../schemas/measure';
import { getDrinkStandard } from './ethanol';
import {
  countDoses,
  findBaseMeasure,
  findCountedMeasure,
  getCustomUnits,
  groupByMeasure,
  hasEthanolAmount,
  isMedicationDose,
  type DoseJournal,
  type DoseSum,
} from './measures';

/** The order of measures that cover equally many doses. */
const KIND_RANKS: Record<Measure['kind'], number> = {
  standardDrink: 0,
  countedUnit: 1,
  baseUnit: 2,
  doseCount: 3,
};
/** A count of tablets would hide a change of their strength. */
const MEDICATION_KIND_RANKS = { ...KIND_RANKS, baseUnit: 1, countedUnit: 2 };

export const DOSE_COUNT: Measure = { kind: 'doseCount' };

/**
 * Returns the measures in which `ingestions` can be read, the one that covers the most doses first.
 * The number of doses stands in for the unknown ones. A mass takes the unit of its first ingestion.
 */
export function listMeasures(
  ingestions: readonly (Ingestion | DoseSum)[],
  journal: DoseJournal,
  countryCode: string,
): Measure[] {
  const [firstIngestion] = ingestions;
  if (firstIngestion === undefined) {
    return [];
  }
  const customUnits = getCustomUnits(ingestions, journal);
  const drinkMeasure: Measure = { kind: 'standardDrink', standard: getDrinkStandard(countryCode) };
  const groups = groupByMeasure(ingestions, (ingestion) => {
    const countedMeasure = findCountedMeasure(ingestion, customUnits);
    const baseMeasure = findBaseMeasure(ingestion);
    return baseMeasure === null
      ? [countedMeasure ?? DOSE_COUNT]
      : [baseMeasure, countedMeasure, hasEthanolAmount(ingestion) ? drinkMeasure : null];
  });
  const ranks = isMedicationDose(firstIngestion, journal) ? MEDICATION_KIND_RANKS : KIND_RANKS;
  return groups
    .sort(
      (first, second) =>
        countDoses(second.members) - countDoses(first.members) ||
        ranks[first.measure.kind] - ranks[second.measure.kind],
    )
    .map(({ measure }) => measure);
}

export function getDefaultMeasure(
  ingestions: readonly Ingestion[],
  journal: DoseJournal,
  countryCode: string,
): Measure {
  return listMeasures(ingestions, journal, countryCode)[0] ?? DOSE_COUNT;
}
