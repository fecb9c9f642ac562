import { resolveFormSave, upsertById, type FormSave } from '../domain/journal/formSave';
import type { TimedNote } from '../domain/schemas/timedNote';
import { planDraftRemoval } from './draftActions';
import { planExperienceUpdate } from './experienceActions';
import type { Store } from './store';
import { commitUndoableChange, type Undo } from './undo';

export function saveTimedNote(
  store: Store,
  experienceId: string,
  save: FormSave<TimedNote>,
): Promise<void> {
  return store.commitChange(() => ({
    ...planExperienceUpdate(store, experienceId, ({ timedNotes }) => ({
      timedNotes: upsertById(timedNotes, resolveFormSave(timedNotes, save, 'note')),
    })),
    ...planDraftRemoval(store, ({ id }) => id === save.edited.id),
  }));
}

export function deleteTimedNote(store: Store, experienceId: string, noteId: string): Promise<Undo> {
  return commitUndoableChange(store, () => ({
    ...planExperienceUpdate(store, experienceId, ({ timedNotes }) => ({
      timedNotes: timedNotes.filter(({ id }) => id !== noteId),
    })),
    ...planDraftRemoval(store, ({ id }) => id === noteId),
  }));
}
