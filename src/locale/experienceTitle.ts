import type { DatedExperience, DatedIngestion } from '../domain/journal/datedRecords';
import { getSubstanceName, type SubstanceCatalog } from '../domain/substances/catalog';
import { joinPhrases } from '../lib/text/transformText';
import type { Formatter } from './formatter';

export const DAILY_LOG_TITLE = 'Daily log';

/**
 * Returns the title of an experience that the user left untitled. It is derived, not stored, so it
 * follows a corrected substance or date.
 */
export function getDefaultTitle(
  firstIngestion: DatedIngestion,
  catalog: SubstanceCatalog,
  formatter: Formatter,
): string {
  const substanceName = getSubstanceName(catalog, firstIngestion.record);
  return `${substanceName}, ${formatter.formatDate(firstIngestion.date, 'monthDay')}`;
}

export function getExperienceTitle(
  { record, firstIngestion }: DatedExperience,
  catalog: SubstanceCatalog,
  formatter: Formatter,
): string {
  return record.title === '' ? getDefaultTitle(firstIngestion, catalog, formatter) : record.title;
}

interface EntryCounts {
  experienceCount: number;
  dailyLogCount: number;
}

/** Returns text such as `2 experiences and 14 daily logs`, without a count of 0. */
export function formatEntryCounts(
  { experienceCount, dailyLogCount }: EntryCounts,
  { formatCount }: Formatter,
): string {
  return joinPhrases([
    experienceCount > 0 && formatCount(experienceCount, 'experience'),
    dailyLogCount > 0 && formatCount(dailyLogCount, 'daily log'),
  ]);
}
