import type { Ingestion } from '../schemas/ingestion';
import type { CustomUnit } from '../schemas/substancePreference';
import { convertAmount } from './convertAmount';
import { getCountedName, getCountKey } from './customUnits';
import { roundDose } from './roundDose';

// Every function here takes doses of one substance, and that substance's custom units.

type Dose = Pick<Ingestion, 'route' | 'dose' | 'unit' | 'doseBasis' | 'customUnit'>;

/** Returns `dose` with the current name of its custom unit. Its amount stays. */
export function applyUnitRename<Item extends Dose>(
  dose: Item,
  customUnits: readonly CustomUnit[],
): Item {
  const { customUnit } = dose;
  return customUnit === null
    ? dose
    : { ...dose, customUnit: { ...customUnit, name: getCountedName(customUnit, customUnits) } };
}

function isSameCount(first: Dose, second: Dose, customUnits: readonly CustomUnit[]): boolean {
  const getKey = ({ customUnit }: Dose): string | null =>
    customUnit && getCountKey(getCountedName(customUnit, customUnits));
  return first.customUnit?.count === second.customUnit?.count && getKey(first) === getKey(second);
}

/**
 * A typed 20 mg equals one pill of 20 mg, and 5 puffs equal 5 puffs that have gained a strength. A
 * beer does not equal a glass of wine with as much ethanol.
 */
export function isSameDose(first: Dose, second: Dose, customUnits: readonly CustomUnit[]): boolean {
  if (first.route !== second.route) {
    return false;
  }
  const areBothCounted = first.customUnit !== null && second.customUnit !== null;
  if (first.dose === null || second.dose === null) {
    return (
      (areBothCounted || first.dose === second.dose) && isSameCount(first, second, customUnits)
    );
  }
  const convertedDose = convertAmount(first.dose, first, second);
  return (
    convertedDose !== null &&
    roundDose(convertedDose) === roundDose(second.dose) &&
    (!areBothCounted || isSameCount(first, second, customUnits))
  );
}

/** Returns the first of each distinct dose in `ingestions`, under the current name of its unit. */
export function listDistinctDoses(
  ingestions: readonly Ingestion[],
  customUnits: readonly CustomUnit[],
  maxCount: number,
): Ingestion[] {
  const distinctDoses: Ingestion[] = [];
  for (const ingestion of ingestions) {
    if (!distinctDoses.some((dose) => isSameDose(dose, ingestion, customUnits))) {
      distinctDoses.push(applyUnitRename(ingestion, customUnits));
    }
    if (distinctDoses.length === maxCount) {
      break;
    }
  }
  return distinctDoses;
}
