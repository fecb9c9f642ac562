import { groupBy } from '../../lib/arrays/groupBy';
import type { Unit } from '../schemas/dose';
import type { Ingestion } from '../schemas/ingestion';
import type { RouteInfo } from '../schemas/reference';
import { findRouteInfo, isReferenceSubstance, type Substance } from '../substances/substance';
import { getDoseBandLabel } from './doseBands';
import { roundDose } from './roundDose';

type DosePart = Pick<Ingestion, 'dose' | 'unit' | 'route' | 'isEstimate'>;

export interface Amount {
  dose: number;
  unit: Unit;
}

export interface TotalAmount extends Amount {
  isEstimate: boolean;
}

export interface DoseTotal {
  /** One sum for each unit that does not convert to another. */
  amounts: TotalAmount[];
  unknownCount: number;
  bandLabel: string | null;
}

/** Largest unit first. */
const MICROGRAMS_BY_UNIT = new Map<Unit, number>([
  ['g', 1_000_000],
  ['mg', 1000],
  ['µg', 1],
]);

/** Converts masses to `preferredUnit`, or else to the largest mass unit among `amounts`. */
function convertMasses(amounts: TotalAmount[], preferredUnit: string | undefined): TotalAmount[] {
  const massUnits = [...MICROGRAMS_BY_UNIT];
  const target =
    massUnits.find(([unit]) => unit === preferredUnit) ??
    massUnits.find(([unit]) => amounts.some((amount) => amount.unit === unit));
  if (target === undefined) {
    return amounts;
  }
  const [targetUnit, targetMicrograms] = target;
  return amounts.map((amount) => {
    const micrograms = MICROGRAMS_BY_UNIT.get(amount.unit);
    return micrograms === undefined
      ? amount
      : { ...amount, dose: (amount.dose * micrograms) / targetMicrograms, unit: targetUnit };
  });
}

function sumByUnit(amounts: TotalAmount[]): TotalAmount[] {
  return [...groupBy(amounts, ({ unit }) => unit)].map(([unit, parts]) => ({
    dose: roundDose(parts.reduce((sum, { dose }) => sum + dose, 0)),
    unit,
    isEstimate: parts.some(({ isEstimate }) => isEstimate),
  }));
}

function findSharedRouteInfo(
  parts: readonly DosePart[],
  substance: Substance | undefined,
): RouteInfo | undefined {
  const [route, ...otherRoutes] = new Set(parts.map((part) => part.route));
  return route !== undefined && otherRoutes.length === 0
    ? findRouteInfo(substance, route)
    : undefined;
}

/** Adds up ingestions of one substance. */
export function sumDoses(parts: readonly DosePart[], substance: Substance | undefined): DoseTotal {
  const routeInfo = findSharedRouteInfo(parts, substance);
  const knownAmounts = parts.flatMap(({ dose, unit, isEstimate }) =>
    dose === null ? [] : [{ dose, unit, isEstimate }],
  );
  // With a dose basis, mg measures the ingredient and g the material, so the two do not convert.
  const hasDoseBasis = isReferenceSubstance(substance) && substance.doseBasis !== null;
  const amounts = sumByUnit(
    hasDoseBasis ? knownAmounts : convertMasses(knownAmounts, routeInfo?.doseUnit),
  );
  const unknownCount = parts.length - knownAmounts.length;
  const wholeAmount = unknownCount === 0 && amounts.length === 1 ? amounts[0] : undefined;
  return {
    amounts,
    unknownCount,
    bandLabel: wholeAmount === undefined ? null : getDoseBandLabel(wholeAmount, routeInfo),
  };
}

/** Converts `subtotal`, the sum of some of the parts of `total`, to the units of `total`. */
export function convertSubtotal(subtotal: DoseTotal, total: DoseTotal): DoseTotal {
  const [mass, ...otherMasses] = total.amounts.filter(({ unit }) => MICROGRAMS_BY_UNIT.has(unit));
  // A total has several masses only if they do not convert.
  return otherMasses.length > 0
    ? subtotal
    : { ...subtotal, amounts: sumByUnit(convertMasses(subtotal.amounts, mass?.unit)) };
}
