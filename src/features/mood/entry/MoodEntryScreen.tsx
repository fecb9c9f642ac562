import Pencil from 'lucide-react-native/icons/pencil';
import { useLayoutEffect, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ConfirmedDeleteButton } from '../../../components/actions/ConfirmedDeleteButton';
import { useUndoToast } from '../../../components/actions/useUndoToast';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useFormSubmission } from '../../../components/forms/useFormSubmission';
import { MoodPicker } from '../../../components/mood/MoodPicker';
import { findConflictingEntry } from '../../../domain/mood/moodEntries';
import type { MoodDraft } from '../../../domain/schemas/drafts';
import { MOOD_LABELS } from '../../../locale/moodLabels';
import type { StackScreenProps } from '../../../navigation/routes';
import { deleteMoodEntry } from '../../../state/moodActions';
import { useFormatter, useStore, useStoreState } from '../../../state/StoreContext';
import { Card, CardList } from '../../../ui/Card';
import { Notice } from '../../../ui/feedback/Notice';
import { FieldError } from '../../../ui/fields/FieldError';
import { FormTextField } from '../../../ui/fields/FormTextField';
import { EntryHeader } from './EntryHeader';
import { ScaleField } from './ScaleField';
import { TagsField } from './TagsField';
import { useMoodForm, type MoodFormControl } from './useMoodForm';
import { useSaveMood } from './useSaveMood';

function EditedEntryNotice({ entryId }: { entryId: string }): ReactNode {
  const formatter = useFormatter();
  const entry = useStoreState(({ journal }) =>
    journal.moodEntries.find(({ id }) => id === entryId),
  );
  if (entry === undefined) {
    return <Notice tone="warning" message="This entry has been deleted." />;
  }
  const dateText = formatter.formatDate(entry.date, 'monthDay');
  return (
    <Notice
      tone="accent"
      icon={Pencil}
      message={`Editing ${dateText}, saved as ${MOOD_LABELS[entry.mood]}.`}
    />
  );
}

function ReplacedEntryNotice({ draft }: { draft: MoodDraft }): ReactNode {
  const entry = useStoreState(({ journal }) => findConflictingEntry(journal.moodEntries, draft));
  return entry && <Notice message={`This day is already saved as ${MOOD_LABELS[entry.mood]}.`} />;
}

function MoodField({ control }: { control: MoodFormControl }): ReactNode {
  const { field, fieldState } = useController({ control, name: 'mood' });
  return (
    <Card>
      <MoodPicker optionRole="radio" selectedMood={field.value} onSelect={field.onChange} />
      <FieldError message={fieldState.error?.message} />
    </Card>
  );
}

export function MoodEntryScreen({ navigation, route }: StackScreenProps<'MoodEntry'>): ReactNode {
  const store = useStore();
  const saveMood = useSaveMood();
  const showUndoToast = useUndoToast();
  const { form, draft, original, usedTags, changeDate, releaseDraft } = useMoodForm(route.params);
  const { control } = form;
  const isNew = original === undefined;

  useLayoutEffect(() => {
    navigation.setOptions({ title: isNew ? 'New mood entry' : 'Edit mood entry' });
  }, [navigation, isNew]);

  function closeScreen(): void {
    releaseDraft();
    navigation.pop();
  }

  const submission = useFormSubmission(form, async (output) => {
    const status = await saveMood({ original, edited: { ...original, id: draft.id, ...output } });
    if (status === 'saved') {
      closeScreen();
    }
    return status;
  });

  async function deleteEntry(): Promise<void> {
    showUndoToast('Mood entry deleted', await deleteMoodEntry(store, draft.id));
    closeScreen();
  }

  return (
    <FormScreen submission={submission} saveLabel="Save">
      {isNew ? <ReplacedEntryNotice draft={draft} /> : <EditedEntryNotice entryId={draft.id} />}
      <EntryHeader control={control} onChangeDate={changeDate} />
      <MoodField control={control} />
      <CardList>
        <ScaleField control={control} scale="sleep" />
        <ScaleField control={control} scale="craving" />
      </CardList>
      <TagsField control={control} usedTags={usedTags} />
      <FormTextField control={control} name="note" label="Note" placeholder="Optional" multiline />
      {!isNew && (
        <ConfirmedDeleteButton
          label="Delete entry"
          confirmTitle="Delete this mood entry?"
          isUndoable
          onDelete={deleteEntry}
        />
      )}
    </FormScreen>
  );
}
