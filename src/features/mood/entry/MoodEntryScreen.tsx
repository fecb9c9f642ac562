import type { ReactNode } from 'react';
import { ConfirmedDeleteButton } from '../../../components/actions/ConfirmedDeleteButton';
import { useAsyncAction } from '../../../components/actions/useAsyncAction';
import { reportInvalidForm } from '../../../components/forms/reportInvalidForm';
import { findConflictingEntry } from '../../../domain/mood/moodEntries';
import type { StackScreenProps } from '../../../navigation/routes';
import { deleteMoodEntry, saveMoodEntry } from '../../../state/moodActions';
import { useStore } from '../../../state/StoreContext';
import { Button } from '../../../ui/controls/Button';
import { ErrorNotice } from '../../../ui/feedback/Notice';
import { showToast } from '../../../ui/feedback/toast';
import { FormTextField } from '../../../ui/fields/FormTextField';
import { Screen } from '../../../ui/screen/Screen';
import { useOpenSheet } from '../../../ui/sheet/sheetContexts';
import { DateField } from './DateField';
import { findChangedEntry } from './moodDraft';
import { MoodField } from './MoodField';
import type { MoodFormOutput } from './moodForm';
import { ReplaceEntrySheet } from './ReplaceEntrySheet';
import { SelectedMood } from './SelectedMood';
import { TagsField } from './TagsField';
import { useMoodForm } from './useMoodForm';

export function MoodEntryScreen({ navigation, route }: StackScreenProps<'MoodEntry'>): ReactNode {
  const store = useStore();
  const openSheet = useOpenSheet();
  const { form, baseline, isNewEntry, usedTags, releaseDraft } = useMoodForm(route.params);
  const { control, handleSubmit } = form;

  function closeScreen(toastMessage: string): void {
    releaseDraft();
    navigation.pop();
    showToast(toastMessage);
  }

  async function saveEntry(output: MoodFormOutput): Promise<void> {
    const entry = { id: baseline.id, ...output };
    const { moodEntries } = store.getState().journal;
    const conflictingEntry =
      findConflictingEntry(moodEntries, entry) ?? findChangedEntry(moodEntries, baseline);
    if (conflictingEntry === undefined) {
      await saveMoodEntry(store, entry);
      closeScreen('Mood saved');
    } else {
      openSheet(
        <ReplaceEntrySheet
          storedEntry={conflictingEntry}
          newEntry={entry}
          onReplaced={() => closeScreen('Mood entry replaced')}
        />,
      );
    }
  }

  const [submitForm, { isPending, errorMessage }] = useAsyncAction(
    handleSubmit(saveEntry, reportInvalidForm),
  );

  async function deleteEntry(): Promise<void> {
    await deleteMoodEntry(store, baseline.id);
    closeScreen('Mood entry deleted');
  }

  return (
    <Screen
      footer={
        <>
          {errorMessage !== null && <ErrorNotice message={errorMessage} />}
          <Button label="Save" isPending={isPending} onPress={submitForm} />
        </>
      }
    >
      <SelectedMood control={control} />
      <DateField control={control} />
      <MoodField control={control} />
      <TagsField control={control} usedTags={usedTags} />
      <FormTextField control={control} name="note" label="Note" placeholder="Optional" multiline />
      {!isNewEntry && (
        <ConfirmedDeleteButton
          label="Delete entry"
          confirmTitle="Delete this mood entry?"
          onDelete={deleteEntry}
        />
      )}
    </Screen>
  );
}
