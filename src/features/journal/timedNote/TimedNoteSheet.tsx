import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { ConfirmedDeleteButton } from '../../../components/actions/ConfirmedDeleteButton';
import { FormSheet } from '../../../components/forms/FormSheet';
import { TimeField } from '../../../components/forms/TimeField';
import { listDoseTimes } from '../../../domain/ingestion/initialTime';
import type { Experience } from '../../../domain/schemas/experience';
import type { TimedNote } from '../../../domain/schemas/timedNote';
import { useStore } from '../../../state/StoreContext';
import { deleteTimedNote, saveTimedNote } from '../../../state/timedNoteActions';
import { CardList } from '../../../ui/Card';
import { showToast } from '../../../ui/feedback/toast';
import { FormTextField } from '../../../ui/fields/FormTextField';
import { useCurrentSheet } from '../../../ui/sheet/sheetContexts';
import { IntensityField } from './IntensityField';
import type { TimedNoteFields } from './timedNoteForm';
import { useTimedNoteForm } from './useTimedNoteForm';

interface TimedNoteSheetProps {
  experience: Experience;
  /** The note to edit. Without it, the sheet adds one. */
  note?: TimedNote;
}

export function TimedNoteSheet({ experience, note }: TimedNoteSheetProps): ReactNode {
  const store = useStore();
  const { closeSheet } = useCurrentSheet();
  const form = useTimedNoteForm(experience, note);
  const { control } = form;

  async function saveNote(fields: TimedNoteFields): Promise<void> {
    await saveTimedNote(store, experience.id, { id: note?.id ?? store.createId(), ...fields });
    showToast('Note saved');
  }

  async function deleteNote(noteId: string): Promise<void> {
    await deleteTimedNote(store, experience.id, noteId);
    closeSheet();
    showToast('Note deleted');
  }

  return (
    <FormSheet
      title={note === undefined ? 'Add note' : 'Edit note'}
      form={form}
      saveLabel="Save note"
      onSave={saveNote}
    >
      <FormTextField
        control={control}
        name="text"
        label="Note"
        placeholder="What do you notice?"
        multiline
      />
      <Controller
        control={control}
        name="intensity"
        render={({ field }) => <IntensityField value={field.value} onChange={field.onChange} />}
      />
      <CardList>
        <Controller
          control={control}
          name="time"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <TimeField
              value={value}
              onChange={onChange}
              doseTimes={listDoseTimes(experience.ingestions)}
              errorMessage={error?.message}
            />
          )}
        />
      </CardList>
      {note !== undefined && (
        <ConfirmedDeleteButton
          label="Delete note"
          confirmTitle="Delete this note?"
          onDelete={() => deleteNote(note.id)}
        />
      )}
    </FormSheet>
  );
}
