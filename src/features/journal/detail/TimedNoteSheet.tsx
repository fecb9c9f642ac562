import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { TimeField } from '../../../components/TimeField';
import { DELETE_FAILURE_MESSAGE, useAsyncAction } from '../../../components/useAsyncAction';
import { useConfirm, useConfirmDiscard } from '../../../components/useConfirm';
import type { Experience } from '../../../domain/schemas/experience';
import type { TimedNote } from '../../../domain/schemas/timedNote';
import { useStore } from '../../../state/StoreContext';
import { deleteTimedNote, saveTimedNote } from '../../../state/timedNoteActions';
import { Button } from '../../../ui/Button';
import { CardList } from '../../../ui/Card';
import { FormTextField } from '../../../ui/FormTextField';
import { ErrorNotice } from '../../../ui/Notice';
import { Sheet } from '../../../ui/sheet/Sheet';
import { useCurrentSheet } from '../../../ui/sheet/sheetContexts';
import { SheetPage } from '../../../ui/sheet/SheetPage';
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
  const sheet = useCurrentSheet();
  const confirmDiscard = useConfirmDiscard();
  const { control, formState, handleSubmit } = useTimedNoteForm(experience, note);

  const save = useAsyncAction(
    handleSubmit(async (fields) => {
      await saveTimedNote(store, experience.id, { id: note?.id ?? store.createId(), ...fields });
      sheet.close();
      showToast('Note saved');
    }),
  );

  return (
    <Sheet isFullHeight confirmClose={formState.isDirty ? confirmDiscard : undefined}>
      <SheetPage
        title={note === undefined ? 'Add note' : 'Edit note'}
        footer={
          <>
            {save.errorMessage !== null && <ErrorNotice message={save.errorMessage} />}
            <Button label="Save note" isPending={save.isPending} onPress={save.run} />
          </>
        }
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
      </SheetPage>
    </Sheet>
  );
}
