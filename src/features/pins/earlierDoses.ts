import { listDistinctDoses } from '../../domain/dose/sameDose';
import { listRecords } from '../../domain/journal/datedRecords';
import { groupBySubstance } from '../../domain/journal/groupBySubstance';
import type { JournalHistory } from '../../domain/journal/history';
import type { Ingestion } from '../../domain/schemas/ingestion';
import { listCustomUnits } from '../../domain/substances/preferences';

const SEARCHED_INGESTION_COUNT = 500;
const MAX_SUBSTANCE_COUNT = 12;
const MAX_DOSES_PER_SUBSTANCE = 2;

/** Returns the doses to offer for pinning: the latest distinct ones of the latest substances. */
export function listEarlierDoses(history: JournalHistory): Ingestion[] {
  const { pastIngestions, catalog } = history;
  return groupBySubstance(pastIngestions.slice(0, SEARCHED_INGESTION_COUNT), catalog)
    .slice(0, MAX_SUBSTANCE_COUNT)
    .flatMap(({ substanceKey, ingestions }) =>
      listDistinctDoses(
        listRecords(ingestions),
        listCustomUnits(history, substanceKey),
        MAX_DOSES_PER_SUBSTANCE,
      ),
    );
}
