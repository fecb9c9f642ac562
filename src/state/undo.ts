import type { JournalChange } from '../domain/journal/journal';
import { planUndo } from '../domain/journal/planUndo';
import type { JournalSnapshot } from '../domain/journal/snapshot';
import type { Store } from './store';

/** Reverts one change in one commit. Rejects if that would overwrite a later change. */
export type Undo = () => Promise<void>;

/** Like `store.commitChange`, but resolves to the function that reverts the change. */
export async function commitUndoableChange(
  store: Store,
  createChange: (journal: JournalSnapshot) => JournalChange,
): Promise<Undo> {
  let createUndoChange: (journal: JournalSnapshot) => JournalChange;
  await store.commitChange((journalBefore) => {
    const change = createChange(journalBefore);
    createUndoChange = (journal) => planUndo(journalBefore, change, journal);
    return change;
  });
  return () => store.commitChange(createUndoChange);
}
