import type { Formatter } from '../formatting/formatter';
import { getSubstanceName, type SubstanceCatalog } from '../substances/catalog';
import type { DatedExperience, DatedIngestion } from './datedRecords';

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
