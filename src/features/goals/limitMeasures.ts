import { DOSE_COUNT, listMeasures } from '../../domain/dose/defaultMeasure';
import { getBandBasis, listBandUnits } from '../../domain/dose/doseBasis';
import { getDrinkStandard, isMeasuredInEthanol } from '../../domain/dose/ethanol';
import { listLimits } from '../../domain/goals/goals';
import { listRecords } from '../../domain/journal/datedRecords';
import type { JournalSnapshot } from '../../domain/journal/snapshot';
import type { LimitMeasure } from '../../domain/schemas/goal';
import type { Measure } from '../../domain/schemas/measure';
import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import { getLimitMeasureKey } from '../../domain/statistics/bucketLimits';
import { listCustomUnits } from '../../domain/substances/preferences';
import type { Substance } from '../../domain/substances/substance';
import { groupBy } from '../../lib/arrays/groupBy';

const RECENT_INGESTION_COUNT = 200;

/** Returns the measures in which a first entry of `substance` can be read. */
function listUsualMeasures(substance: Substance | undefined, countryCode: string): Measure[] {
  if (isMeasuredInEthanol(substance)) {
    return [{ kind: 'standardDrink', standard: getDrinkStandard(countryCode) }];
  }
  const unit = listBandUnits(substance)[0] ?? substance?.defaultUnit ?? 'mg';
  const doseBasis = getBandBasis(substance);
  const measures: Measure[] = unit === 'other' ? [] : [{ kind: 'baseUnit', unit, doseBasis }];
  // Where the bands measure an ingredient, the material is weighed too.
  return doseBasis === undefined ? measures : [...measures, { kind: 'baseUnit', unit: 'g' }];
}

/** Returns the measures for a limit: that of the latest limit, then those of recent doses. */
export function listLimitMeasures(
  journal: JournalSnapshot,
  substanceKey: SubstanceKey,
  countryCode: string,
): LimitMeasure[] {
  const recentIngestions = journal.ingestions
    .filter((ingestion) => ingestion.substanceKey === substanceKey)
    .slice(0, RECENT_INGESTION_COUNT);
  const customUnits = listCustomUnits(journal, substanceKey);
  const measures: LimitMeasure[] = [
    ...listLimits(journal, substanceKey)
      .slice(-1)
      .map(({ measure }) => measure),
    ...listMeasures(listRecords(recentIngestions), journal, countryCode),
    ...customUnits.map(({ name }): Measure => ({ kind: 'countedUnit', name })),
    ...listUsualMeasures(journal.catalog.get(substanceKey), countryCode),
    DOSE_COUNT,
    { kind: 'useDays' },
  ];
  return [...groupBy(measures, getLimitMeasureKey).values()].map(([measure]) => measure);
}
