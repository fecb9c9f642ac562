import type { DatedExperience } from '../../../domain/journal/datedRecords';
import { RATINGS } from '../../../domain/schemas/experience';
import type { SubstanceCatalog } from '../../../domain/substances/catalog';
import { getExperienceTitle } from '../../../locale/experienceTitle';
import type { Formatter } from '../../../locale/formatter';
import { formatEvent, listTimelineEvents } from './timelineText';

/** Returns the content of an experience's text file. `notes` can be those of an unsaved draft. */
export function formatExperienceText(
  experience: DatedExperience,
  notes: string,
  catalog: SubstanceCatalog,
  formatter: Formatter,
): string {
  const { rating } = experience.record;
  const lines = [
    getExperienceTitle(experience, catalog, formatter),
    formatter.formatDate(experience.startDate, 'full'),
    ...(rating === null ? [] : [`Rated ${rating} of ${RATINGS.length}`]),
    '',
    'Timeline',
    ...listTimelineEvents(experience).map((event) => formatEvent(event, catalog, formatter)),
    ...(notes === '' ? [] : ['', 'Notes', notes]),
  ];
  return lines.join('\n');
}
