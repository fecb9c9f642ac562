import { UserFacingError } from '../../lib/userFacingError';
import { placeIngestions } from '../ingestion/placeIngestions';
import type { JournalSnapshot } from '../journal/snapshot';
import type { EntryTarget } from '../schemas/entryTarget';
import type { Experience } from '../schemas/experience';
import { combineExperiences, hasReflection } from './combineExperiences';

interface Move {
  /** The records that hold the ingestions. `target` must not name one of them. */
  sources: readonly Experience[];
  ingestionIds: ReadonlySet<string>;
  target: EntryTarget;
}

/**
 * Returns the records that the move changes. A source that is left without an ingestion is returned
 * empty, and the target takes its title, notes and rating.
 */
export function listMovedRecords(
  journal: JournalSnapshot,
  { sources, ingestionIds, target }: Move,
  createRecord: () => Experience,
): Experience[] {
  const remainders = sources.map((source) => ({
    ...source,
    ingestions: source.ingestions.filter(({ id }) => !ingestionIds.has(id)),
  }));
  const emptiedSources = remainders.filter(({ ingestions }) => ingestions.length === 0);
  if (
    target.kind === 'dailyLog' &&
    emptiedSources.some((source) => hasReflection(source) || source.timedNotes.length > 0)
  ) {
    throw new UserFacingError(
      'A daily log can’t hold a title, notes, a rating or a star. Leave one ingestion with them.',
    );
  }
  const placements = sources
    .flatMap(({ ingestions }) => ingestions)
    .filter(({ id }) => ingestionIds.has(id))
    .map((ingestion) => ({ ingestion, target }));
  const targets = placeIngestions(journal, placements, createRecord);
  return [
    ...remainders,
    ...targets.map((record) => emptiedSources.reduce(combineExperiences, record)),
  ];
}
