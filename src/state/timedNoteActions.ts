import type { TimedNote } from '../domain/schemas/timedNote';
import { updateExperience } from './experienceActions';
import type { Store } from './store';

/** Adds `note`, or replaces the one with its ID. */
export function saveTimedNote(store: Store, experienceId: string, note: TimedNote): Promise<void> {
  return updateExperience(store, experienceId, ({ timedNotes }) => ({
    timedNotes: timedNotes.some(({ id }) => id === note.id)
      ? timedNotes.map((storedNote) => (storedNote.id === note.id ? note : storedNote))
      : [...timedNotes, note],
  }));
}

export function deleteTimedNote(store: Store, experienceId: string, noteId: string): Promise<void> {
  return updateExperience(store, experienceId, ({ timedNotes }) => ({
    timedNotes: timedNotes.filter(({ id }) => id !== noteId),
  }));
}
