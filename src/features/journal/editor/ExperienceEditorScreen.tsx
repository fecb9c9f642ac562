import { useLayoutEffect, type ReactNode } from 'react';
import { DELETE_FAILURE_MESSAGE, useAsyncAction } from '../../../components/actions/useAsyncAction';
import { CombinationNotices } from '../../../components/combinations/CombinationNotices';
import { useConfirmDeleteLastIngestion } from '../../../components/experience/useConfirmDeleteLastIngestion';
import { useUnsavedDraft } from '../../../components/forms/useUnsavedDraft';
import { toDatedIngestions } from '../../../domain/journal/datedRecords';
import { listDraftIngestions } from '../../../domain/journal/experienceDraft';
import { getDefaultTitle } from '../../../locale/experienceTitle';
import type { StackScreenProps } from '../../../navigation/routes';
import { deleteExperience, saveExperience } from '../../../state/experienceActions';
import { useFormatter, useStore, useStoreState } from '../../../state/StoreContext';
import { Button } from '../../../ui/controls/Button';
import { ErrorNotice } from '../../../ui/feedback/Notice';
import { showToast } from '../../../ui/feedback/toast';
import { FormTextField } from '../../../ui/fields/FormTextField';
import { Screen } from '../../../ui/screen/Screen';
import { DraftIngestions } from './DraftIngestions';
import { RatingInput } from './RatingInput';
import { useExperienceForm } from './useExperienceForm';

export function ExperienceEditorScreen({
  navigation,
  route,
}: StackScreenProps<'ExperienceEditor'>): ReactNode {
  const store = useStore();
  const confirmDeleteLastIngestion = useConfirmDeleteLastIngestion();
  const formatter = useFormatter();
  const journal = useStoreState((state) => state.journal);
  const { form, draft, isNew, hasChanges } = useExperienceForm(route.params.experienceId);
  const { releaseDraft } = useUnsavedDraft(draft, hasChanges);
  const ingestions = listDraftIngestions(journal, draft);
  const datedIngestions = toDatedIngestions(
    { id: draft.id, ingestions },
    journal.settings.dayStartHour,
  );
  const [firstIngestion] = datedIngestions;

  useLayoutEffect(() => {
    navigation.setOptions({
      title: isNew ? 'New experience' : 'Edit experience',
      headerLeft: () => <Button label="Cancel" variant="text" onPress={navigation.goBack} />,
    });
  }, [navigation, isNew]);

  const [submitForm, { isPending, errorMessage }] = useAsyncAction(
    form.handleSubmit(async (validDraft) => {
      await saveExperience(store, validDraft);
      releaseDraft();
      // Returns to the detail that opened the editor, or replaces the editor with it.
      navigation.popTo('ExperienceDetail', { experienceId: draft.id });
      showToast('Experience saved');
    }),
  );

  const [removeLastIngestion] = useAsyncAction(async () => {
    if (await confirmDeleteLastIngestion()) {
      await deleteExperience(store, draft.id);
      releaseDraft();
      navigation.popToTop();
      showToast('Experience deleted');
    }
  }, DELETE_FAILURE_MESSAGE);

  return (
    <Screen
      footer={
        <>
          {errorMessage !== null && <ErrorNotice message={errorMessage} />}
          <Button label="Save" isPending={isPending} onPress={submitForm} />
        </>
      }
    >
      <DraftIngestions
        control={form.control}
        draft={draft}
        ingestions={datedIngestions}
        date={route.params.date}
        onRemoveLast={isNew ? undefined : removeLastIngestion}
      />
      <CombinationNotices ingestions={ingestions} draft={draft} />
      <FormTextField
        control={form.control}
        name="title"
        label="Title (optional)"
        placeholder={
          firstIngestion === undefined
            ? 'Substance and date'
            : getDefaultTitle(firstIngestion, journal.catalog, formatter)
        }
      />
      <FormTextField
        control={form.control}
        name="notes"
        label="Notes"
        placeholder="Where you were, and what it felt like"
        multiline
      />
      <RatingInput
        rating={draft.rating}
        onChange={(rating) => form.setValue('rating', rating, { shouldDirty: true })}
      />
    </Screen>
  );
}
