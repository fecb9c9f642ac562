import { toDatedExperience, type DatedIngestion } from '../domain/journal/datedRecords';
import { combineExperiences } from '../domain/organize/combineExperiences';
import { listMovedRecords } from '../domain/organize/moveIngestions';
import { listSplitRecords } from '../domain/organize/splitExperience';
import type { EntryTarget } from '../domain/schemas/entryTarget';
import type { Experience } from '../domain/schemas/experience';
import { UserFacingError } from '../lib/userFacingError';
import {
  createDraftPredicate,
  createExperience,
  planRegrouping,
  requireExperience,
} from './experienceActions';
import type { Store } from './store';
import { commitUndoableChange, type Undo } from './undo';

/** Returns a record that is about to lose entries. A draft could not follow them, so one is refused. */
function requireSource(store: Store, experienceId: string): Experience {
  const source = requireExperience(store, experienceId);
  if (store.getState().drafts.some(createDraftPredicate(source))) {
    throw new UserFacingError(
      'One of these entries has unsaved changes. Save or discard them first.',
    );
  }
  return source;
}

export function moveIngestions(
  store: Store,
  ingestions: readonly DatedIngestion[],
  target: EntryTarget,
): Promise<Undo> {
  return commitUndoableChange(store, (journal) => {
    const sourceIds = new Set(ingestions.map(({ experienceId }) => experienceId));
    const move = {
      sources: [...sourceIds].map((id) => requireSource(store, id)),
      ingestionIds: new Set(ingestions.map(({ record }) => record.id)),
      target,
    };
    return planRegrouping(
      store,
      listMovedRecords(journal, move, () => createExperience(store)),
    );
  });
}

/** The experience with `targetId` takes all of the one with `sourceId`, which is deleted. */
export function mergeExperiences(store: Store, targetId: string, sourceId: string): Promise<Undo> {
  return commitUndoableChange(store, () => {
    const source = requireSource(store, sourceId);
    const merged = combineExperiences(requireExperience(store, targetId), source);
    return planRegrouping(store, [merged, { ...source, ingestions: [] }]);
  });
}

export function splitExperience(store: Store, experienceId: string): Promise<Undo> {
  return commitUndoableChange(store, (journal) => {
    const source = toDatedExperience(
      requireSource(store, experienceId),
      journal.settings.dayStartHour,
    );
    return planRegrouping(
      store,
      listSplitRecords(journal, source, () => createExperience(store)),
    );
  });
}
