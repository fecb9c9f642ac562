import { upsertById } from '../domain/journal/formSave';
import type { JournalChange } from '../domain/journal/journal';
import { planUndo } from '../domain/journal/planUndo';
import type { JournalSnapshot } from '../domain/journal/snapshot';
import type { Draft } from '../domain/schemas/drafts';
import { planDrafts } from './draftActions';
import type { Store } from './store';

/** Reverts one change in one commit. Rejects if that would overwrite a later change. */
export type Undo = () => Promise<void>;

/** Only a reflection draft is kept on purpose, so only its removal is undone. */
function listRemovedReflections(store: Store, { drafts }: JournalChange): Draft[] {
  return drafts === undefined
    ? []
    : store
        .getState()
        .drafts.filter(
          ({ kind, id }) => kind === 'reflection' && drafts.every((draft) => draft.id !== id),
        );
}

/** Like `store.commitChange`, but resolves to the function that reverts the change. */
export async function commitUndoableChange(
  store: Store,
  createChange: (journal: JournalSnapshot) => JournalChange,
): Promise<Undo> {
  let createUndoChange: (journal: JournalSnapshot) => JournalChange;
  await store.commitChange((journalBefore) => {
    const change = createChange(journalBefore);
    const removedDrafts = listRemovedReflections(store, change);
    createUndoChange = (journal) => ({
      ...planUndo(journalBefore, change, journal),
      ...planDrafts(store, removedDrafts.reduce(upsertById, store.getState().drafts)),
    });
    return change;
  });
  return () => store.commitChange(createUndoChange);
}
