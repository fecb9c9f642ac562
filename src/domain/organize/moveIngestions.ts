import { UserFacingError } from '../../lib/userFacingError';
import { assignIngestions } from '../ingestion/assignIngestions';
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
  createExperience: () => Experience,
): Experience[] {
  const remainingSources = sources.map((source) => ({
    ...source,
    ingestions: source.ingestions.filter(({ id }) => !ingestionIds.has(id)),
  }));
  const emptiedSources = remainingSources.filter(({ ingestions }) => ingestions.length === 0);
  if (
    target.kind === 'dailyLog' &&
    emptiedSources.some((source) => hasReflection(source) || source.timedNotes.length > 0)
  ) {
    throw new UserFacingError(
      'A daily log can’t hold a title, notes, a rating or a star. Leave one ingestion with them.',
    );
  }
  const assignments = sources
    .flatMap(({ ingestions }) => ingestions)
    .filter(({ id }) => ingestionIds.has(id))
    .map((ingestion) => ({ ingestion, target }));
  const targets = assignIngestions(journal, assignments, createExperience);
  return [
    ...remainingSources,
    ...targets.map((record) => emptiedSources.reduce(combineExperiences, record)),
  ];
}
