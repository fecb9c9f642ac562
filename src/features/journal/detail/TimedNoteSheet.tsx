import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { FormSheet } from '../../../components/FormSheet';
import { TimeField } from '../../../components/TimeField';
import { DELETE_FAILURE_MESSAGE, useAsyncAction } from '../../../components/useAsyncAction';
import { useConfirm } from '../../../components/useConfirm';
import type { Experience } from '../../../domain/schemas/experience';
import type { TimedNote } from '../../../domain/schemas/timedNote';
import type { TimedNoteFields } from '../../../domain/timeline/timedNoteForm';
import { useStore } from '../../../state/StoreContext';
import { deleteTimedNote, saveTimedNote } from '../../../state/timedNoteActions';
import { Button } from '../../../ui/Button';
import { CardList } from '../../../ui/Card';
import { FormTextField } from '../../../ui/FormTextField';
import { ErrorNotice } from '../../../ui/Notice';
import { useCurrentSheet } from '../../../ui/sheet/sheetContexts';
import { showToast } from '../../../ui/toast';
import { IntensityField } from './IntensityField';
import { useTimedNoteForm } from './useTimedNoteForm';

interface DeleteNoteButtonProps {
  experienceId: string;
  noteId: string;
}

function DeleteNoteButton({ experienceId, noteId }: DeleteNoteButtonProps): ReactNode {
  const store = useStore();
  const sheet = useCurrentSheet();
  const confirm = useConfirm();
  const { run, errorMessage } = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: 'Delete this note?',
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteTimedNote(store, experienceId, noteId);
      sheet.close();
      showToast('Note deleted');
    }
  }, DELETE_FAILURE_MESSAGE);
  return (
    <>
      {errorMessage !== null && <ErrorNotice message={errorMessage} />}
      <Button label="Delete note" variant="destructiveText" onPress={run} />
    </>
  );
}

interface TimedNoteSheetProps {
  experience: Experience;
  /** The note to edit. Without it, the sheet adds one. */
  note?: TimedNote;
}

export function TimedNoteSheet({ experience, note }: TimedNoteSheetProps): ReactNode {
  const store = useStore();
  const form = useTimedNoteForm(experience, note);
  const { control } = form;

  async function saveNote(fields: TimedNoteFields): Promise<void> {
    await saveTimedNote(store, experience.id, { id: note?.id ?? store.createId(), ...fields });
    showToast('Note saved');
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
            <TimeField value={value} onChange={onChange} errorMessage={error?.message} />
          )}
        />
      </CardList>
      {note !== undefined && <DeleteNoteButton experienceId={experience.id} noteId={note.id} />}
    </FormSheet>
  );
}
