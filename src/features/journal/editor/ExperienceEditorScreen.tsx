import { useCallback, useLayoutEffect, type ReactNode } from 'react';
import { DELETE_FAILURE_MESSAGE, useAsyncAction } from '../../../components/actions/useAsyncAction';
import { useConfirm } from '../../../components/actions/useConfirm';
import { useUndoToast } from '../../../components/actions/useUndoToast';
import { CombinationNotices } from '../../../components/combinations/CombinationNotices';
import { useConfirmDeleteLastIngestion } from '../../../components/experience/useConfirmDeleteLastIngestion';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useFormSubmission } from '../../../components/forms/useFormSubmission';
import { listRecords } from '../../../domain/journal/datedRecords';
import { hasDraftConflict, listDraftIngestions } from '../../../domain/journal/experienceDraft';
import { findExperience } from '../../../domain/journal/snapshot';
import type { Rating } from '../../../domain/schemas/experience';
import { getDefaultTitle } from '../../../locale/experienceTitle';
import type { StackScreenProps } from '../../../navigation/routes';
import { deleteExperience, saveExperience } from '../../../state/experienceActions';
import { useFormatter, useStore, useStoreState } from '../../../state/StoreContext';
import { Card } from '../../../ui/Card';
import { TextButton } from '../../../ui/controls/TextButton';
import { showToast } from '../../../ui/feedback/toast';
import { FieldError } from '../../../ui/fields/FieldError';
import { FormTextField } from '../../../ui/fields/FormTextField';
import { DraftIngestions } from './DraftIngestions';
import { RatingInput } from './RatingInput';
import { useExperienceForm } from './useExperienceForm';

const CONFLICT_CONFIRMATION = {
  title: 'Replace the other changes?',
  message: 'The title, notes or rating that you changed here was also changed on another screen.',
  confirmLabel: 'Replace',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export function ExperienceEditorScreen({
  navigation,
  route,
}: StackScreenProps<'ExperienceEditor'>): ReactNode {
  const store = useStore();
  const confirmDeleteLastIngestion = useConfirmDeleteLastIngestion();
  const formatter = useFormatter();
  const journal = useStoreState((state) => state.journal);
  const requestConfirmation = useConfirm();
  const showUndoToast = useUndoToast();
  const experienceForm = useExperienceForm(route.params);
  const { form, draft, releaseDraft } = experienceForm;
  const storedExperience = findExperience(journal, draft.id)?.record;
  const isNew = draft.original === undefined;
  const ingestions = listDraftIngestions(journal, draft);
  const [firstIngestion] = ingestions;

  useLayoutEffect(() => {
    navigation.setOptions({
      title: isNew ? 'New experience' : 'Edit experience',
      headerLeft: () => <TextButton label="Cancel" onPress={navigation.goBack} />,
    });
  }, [navigation, isNew]);

  const setRating = useCallback(
    (rating: Rating | null) => form.setValue('rating', rating, { shouldDirty: true }),
    [form],
  );

  const submission = useFormSubmission(form, async (validDraft) => {
    const hasConflict =
      storedExperience !== undefined && hasDraftConflict(storedExperience, validDraft);
    if (hasConflict && !(await requestConfirmation(CONFLICT_CONFIRMATION))) {
      return 'canceled';
    }
    await saveExperience(store, validDraft);
    releaseDraft();
    // Returns to the detail that opened the editor, or replaces the editor with it.
    navigation.popTo('ExperienceDetail', { experienceId: draft.id });
    showToast('Experience saved');
    return 'saved';
  });

  const [removeLastIngestion] = useAsyncAction(async () => {
    if (await confirmDeleteLastIngestion()) {
      showUndoToast('Experience deleted', await deleteExperience(store, draft.id));
      releaseDraft();
      navigation.popToTop();
    }
  }, DELETE_FAILURE_MESSAGE);

  return (
    <FormScreen submission={submission} saveLabel="Save">
      {isNew || storedExperience !== undefined ? (
        <DraftIngestions
          experienceForm={experienceForm}
          ingestions={ingestions}
          onRemoveLast={isNew ? undefined : removeLastIngestion}
        />
      ) : (
        <Card>
          <FieldError message="This experience has been deleted, so it can’t be saved." />
        </Card>
      )}
      <CombinationNotices ingestions={listRecords(ingestions)} draft={draft} />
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
      <RatingInput rating={draft.rating} onChange={setRating} />
    </FormScreen>
  );
}
