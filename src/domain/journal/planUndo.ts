import { applyChangedFields, hasEditConflict, isSameValue } from '../../lib/changedFields';
import { UserFacingError } from '../../lib/userFacingError';
import { findConflictingEntry } from '../mood/moodEntries';
import type { Experience } from '../schemas/experience';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type JournalChange,
  type JournalRecords,
  type RecordTypes,
} from './journal';
import { applyChange, toJournal, type JournalSnapshot } from './snapshot';

/** A value before the change, as the change wrote it, and as it is now. */
interface Versions<Value> {
  before: Value;
  after: Value;
  current: Value;
}

/** Reverts a record that has been edited again since the change. */
type RevertEdited<Item> = (versions: Versions<Item>) => Item;

function throwConflict(): never {
  throw new UserFacingError('This was changed again, so it can’t be undone.');
}

function mapVersions<Value, Result>(
  { before, after, current }: Versions<Value>,
  transform: (value: Value) => Result,
): Versions<Result> {
  return { before: transform(before), after: transform(after), current: transform(current) };
}

function revertFields<Fields extends object>({ before, after, current }: Versions<Fields>): Fields {
  const edit = { original: after, edited: before };
  return hasEditConflict(current, edit) ? throwConflict() : applyChangedFields(current, edit);
}

function revertList<Item extends { id: string }>(
  lists: Versions<readonly Item[]>,
  revertEdited: RevertEdited<Item> = throwConflict,
): Item[] {
  const indexes = mapVersions(lists, (items) => new Map(items.map((item) => [item.id, item])));
  const ids = new Set([...lists.before, ...lists.after, ...lists.current].map(({ id }) => id));
  return [...ids].flatMap((id) => {
    const { before, after, current } = mapVersions(indexes, (itemsById) => itemsById.get(id));
    if (isSameValue(before, after)) {
      return current ?? [];
    }
    if (isSameValue(current, after)) {
      return before ?? [];
    }
    return before && after && current ? revertEdited({ before, after, current }) : throwConflict();
  });
}

function revertExperience(versions: Versions<Experience>): Experience {
  const experience = {
    ...revertFields(
      mapVersions(versions, ({ ingestions, timedNotes, updatedAt, ...fields }) => fields),
    ),
    ingestions: revertList(mapVersions(versions, ({ ingestions }) => ingestions)),
    timedNotes: revertList(mapVersions(versions, ({ timedNotes }) => timedNotes)),
    updatedAt: versions.current.updatedAt,
  };
  return experience.ingestions.length > 0 ? experience : throwConflict();
}

const EDITED_RECORD_REVERTERS: { [Name in CollectionName]?: RevertEdited<RecordTypes[Name]> } = {
  experiences: revertExperience,
};

/**
 * Returns the change that reverts `change`, which was applied to `journalBefore`. It keeps later
 * changes, and throws if one of them altered a value that `change` wrote. Drafts are not restored.
 */
export function planUndo(
  journalBefore: JournalSnapshot,
  change: JournalChange,
  journal: JournalSnapshot,
): JournalChange {
  const records: Versions<Partial<JournalRecords>> = {
    before: toJournal(journalBefore),
    after: change.savedRecords ?? {},
    current: toJournal(journal),
  };

  function revertCollection<Name extends CollectionName>(
    undo: JournalChange,
    name: Name,
  ): JournalChange {
    const lists = mapVersions(
      records,
      (collections): readonly RecordTypes[Name][] => collections[name] ?? [],
    );
    const changedIds = new Set(
      lists.after.map(({ id }) => id).concat(change.deletedIds?.[name] ?? []),
    );
    const savedRecords = revertList(
      mapVersions(lists, (items) => items.filter(({ id }) => changedIds.has(id))),
      EDITED_RECORD_REVERTERS[name],
    );
    const savedIds = new Set(savedRecords.map(({ id }) => id));
    return {
      savedRecords: { ...undo.savedRecords, [name]: savedRecords },
      deletedIds: { ...undo.deletedIds, [name]: [...changedIds].filter((id) => !savedIds.has(id)) },
    };
  }

  const undo = COLLECTION_NAMES.reduce<JournalChange>(revertCollection, {});
  const { moodEntries } = applyChange(journal, undo);
  if (undo.savedRecords?.moodEntries?.some((entry) => findConflictingEntry(moodEntries, entry))) {
    throwConflict();
  }
  return {
    ...undo,
    settings:
      change.settings &&
      revertFields({
        before: journalBefore.settings,
        after: change.settings,
        current: journal.settings,
      }),
  };
}
