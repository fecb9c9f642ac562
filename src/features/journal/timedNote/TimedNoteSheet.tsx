import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { ConfirmedDeleteButton } from '../../../components/actions/ConfirmedDeleteButton';
import { useUndoToast } from '../../../components/actions/useUndoToast';
import { FormSheet } from '../../../components/forms/FormSheet';
import { TimeField } from '../../../components/forms/TimeField';
import { listDoseTimes } from '../../../domain/ingestion/initialTime';
import type { Experience } from '../../../domain/schemas/experience';
import { INTENSITIES, type Intensity } from '../../../domain/schemas/timedNote';
import { INTENSITY_LABELS } from '../../../locale/intensityLabels';
import { useStore } from '../../../state/StoreContext';
import { deleteTimedNote, saveTimedNote } from '../../../state/timedNoteActions';
import { CardList } from '../../../ui/Card';
import { Chip } from '../../../ui/controls/Chip';
import { showToast } from '../../../ui/feedback/toast';
import { FormTextField } from '../../../ui/fields/FormTextField';
import { Column, Row } from '../../../ui/layout';
import { Footnote, Section } from '../../../ui/Section';
import { useCurrentSheet } from '../../../ui/sheet/sheetContexts';
import type { TimedNoteFields } from './timedNoteForm';
import { useTimedNoteForm } from './useTimedNoteForm';

interface IntensityFieldProps {
  value: Intensity | null;
  onChange: (intensity: Intensity | null) => void;
}

function IntensityField({ value, onChange }: IntensityFieldProps): ReactNode {
  return (
    <Section title="Felt intensity (optional)">
      <Row role="radiogroup" aria-label="Felt intensity" gap="xs">
        {INTENSITIES.map((intensity) => (
          <Column key={intensity} isFlexible>
            <Chip
              role="radio"
              label={String(intensity)}
              accessibilityLabel={`${intensity}, ${INTENSITY_LABELS[intensity]}`}
              isSelected={intensity === value}
              onPress={() => onChange(intensity === value ? null : intensity)}
            />
          </Column>
        ))}
      </Row>
      <Footnote>
        {value === null
          ? 'From 0 for no effect to 5 for very strong.'
          : `${INTENSITY_LABELS[value]}. Tap it again to clear it.`}
      </Footnote>
    </Section>
  );
}

interface TimedNoteSheetProps {
  experience: Experience;
  /** Names a stored note or a draft. Without it, the sheet adds a note. */
  noteId?: string;
}

export function TimedNoteSheet({ experience, noteId }: TimedNoteSheetProps): ReactNode {
  const store = useStore();
  const { closeSheet } = useCurrentSheet();
  const showUndoToast = useUndoToast();
  const { form, id, original, isRecovered } = useTimedNoteForm(experience, noteId);
  const { control } = form;

  async function saveNote(fields: TimedNoteFields): Promise<void> {
    await saveTimedNote(store, experience.id, { original, edited: { id, ...fields } });
    showToast('Note saved');
  }

  async function deleteNote(): Promise<void> {
    showUndoToast('Note deleted', await deleteTimedNote(store, experience.id, id));
    closeSheet();
  }

  return (
    <FormSheet
      title={original === undefined ? 'Add note' : 'Edit note'}
      form={form}
      isRecovered={isRecovered}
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
      {original !== undefined && (
        <ConfirmedDeleteButton
          label="Delete note"
          confirmTitle="Delete this note?"
          isUndoable
          onDelete={deleteNote}
        />
      )}
    </FormSheet>
  );
}
