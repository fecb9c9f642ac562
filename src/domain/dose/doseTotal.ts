import { UNITS } from '../schemas/dose';
import type { Ingestion } from '../schemas/ingestion';
import { toSubstanceKey } from '../schemas/substanceRef';
import { findRouteInfo } from '../substances/substance';
import { getDoseBand, type DoseBand } from './doseBands';
import {
  countDoses,
  findBaseMeasure,
  findCountedMeasure,
  getCustomUnits,
  groupByMeasure,
  measureDoses,
  type DoseJournal,
  type MeasuredAmount,
} from './measures';

/** Accounts for every dose: each is in one of `amounts`, or in `unknownCount`. */
export interface DoseTotal {
  /** One sum for each unit that converts to no other. Doses of unknown strength are counted. */
  amounts: MeasuredAmount[];
  /** The only amount as a count, if all of its doses were counted in one unit. */
  equivalentCount: MeasuredAmount | null;
  unknownCount: number;
  band: DoseBand | null;
}

function listAmounts(ingestions: readonly Ingestion[], journal: DoseJournal): MeasuredAmount[] {
  const customUnits = getCustomUnits(ingestions, journal);
  return groupByMeasure(ingestions, (ingestion) => [
    findBaseMeasure(ingestion) ?? findCountedMeasure(ingestion, customUnits),
  ]).map(({ measure, members }) => measureDoses(members, measure, journal));
}

function findEquivalentCount(
  ingestions: readonly Ingestion[],
  journal: DoseJournal,
): MeasuredAmount | null {
  const knownIngestions = ingestions.filter(({ dose }) => dose !== null);
  const [firstIngestion] = knownIngestions;
  const measure =
    firstIngestion && findCountedMeasure(firstIngestion, getCustomUnits(ingestions, journal));
  const count = measure && measureDoses(knownIngestions, measure, journal);
  return count?.unmeasuredCount === 0 ? count : null;
}

/** A total has a band only if all doses share a route and convert to the unit of its bands. */
function findTotalBand(ingestions: readonly Ingestion[], journal: DoseJournal): DoseBand | null {
  const [first] = ingestions;
  if (first === undefined || ingestions.some(({ route }) => route !== first.route)) {
    return null;
  }
  const routeInfo = findRouteInfo(
    journal.catalog.get(toSubstanceKey(first.substanceRef)),
    first.route,
  );
  const unit = UNITS.find((candidate) => candidate === routeInfo?.doseUnit);
  if (unit === undefined) {
    return null;
  }
  const sum = measureDoses(
    ingestions,
    { kind: 'baseUnit', unit, doseBasis: first.doseBasis },
    journal,
  );
  return sum.unmeasuredCount === 0
    ? getDoseBand({ ...first, dose: sum.value, unit }, journal)
    : null;
}

/** Adds up ingestions of one substance. Each can be a `DoseSum`. */
export function sumDoses(ingestions: readonly Ingestion[], journal: DoseJournal): DoseTotal {
  const amounts = listAmounts(ingestions, journal);
  const knownCount = amounts.reduce((sum, { measuredCount }) => sum + measuredCount, 0);
  return {
    amounts,
    equivalentCount: amounts.length === 1 ? findEquivalentCount(ingestions, journal) : null,
    unknownCount: countDoses(ingestions) - knownCount,
    band: findTotalBand(ingestions, journal),
  };
}
