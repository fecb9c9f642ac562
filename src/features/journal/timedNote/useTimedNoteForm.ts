import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { createResolver } from '../../../components/forms/createResolver';
import { useDraftValues, useSheetDraft } from '../../../components/forms/draftHooks';
import { getInitialTime } from '../../../domain/ingestion/initialTime';
import type { Experience } from '../../../domain/schemas/experience';
import type { TimedNote } from '../../../domain/schemas/timedNote';
import { useServices } from '../../../services/ServicesContext';
import { findDraft } from '../../../state/draftActions';
import { useStore, useStoreState } from '../../../state/StoreContext';
import type { StoreState } from '../../../state/storeState';
import {
  createTimedNoteFormSchema,
  type TimedNoteFields,
  type TimedNoteFormValues,
} from './timedNoteForm';

function getInitialValues(
  state: StoreState,
  experience: Experience,
  note: TimedNote | undefined,
): TimedNoteFormValues {
  return note === undefined
    ? { text: '', intensity: null, time: getInitialTime(state.journal, { experience }, state) }
    : { text: note.text, intensity: note.intensity, time: { kind: 'dateTime', time: note.time } };
}

interface TimedNoteForm {
  form: UseFormReturn<TimedNoteFormValues, unknown, TimedNoteFields>;
  id: string;
  /** The stored note as the form opened it. Undefined for a new note. */
  original: TimedNote | undefined;
  isRecovered: boolean;
}

/** Creates the form for a stored note, a draft or a new note, and stores its changes as a draft. */
export function useTimedNoteForm(
  experience: Experience,
  noteId: string | undefined,
): TimedNoteForm {
  const store = useStore();
  const { clock } = useServices();
  const timeZone = useStoreState((state) => state.timeZone);
  const [id] = useState(() => noteId ?? store.createId());
  const original = experience.timedNotes.find((note) => note.id === id);
  const [storedDraft] = useState(() => findDraft(store, 'timedNote', id));
  const [defaultValues] = useState(
    () => storedDraft?.values ?? getInitialValues(store.getState(), experience, original),
  );
  const form = useForm<TimedNoteFormValues, unknown, TimedNoteFields>({
    defaultValues,
    resolver: createResolver(() => createTimedNoteFormSchema(clock.getNowMs(), timeZone)),
  });

  const isRecovered = storedDraft !== undefined;
  const { isDirty, isSubmitting } = form.formState;
  const values = useDraftValues(
    useWatch({ control: form.control, compute: (current: TimedNoteFormValues) => current }),
  );
  useSheetDraft(
    { kind: 'timedNote', id, experienceId: experience.id, values },
    { hasChanges: isDirty || isRecovered, isSubmitting },
  );
  return { form, id, original, isRecovered };
}
