import {
  useAsyncAction,
  useSaveAction,
  type ActionState,
} from '../../../components/actions/useAsyncAction';
import { useConfirm } from '../../../components/actions/useConfirm';
import { useRequestChoice, type Question } from '../../../components/actions/useRequestChoice';
import { useStoredDraft } from '../../../components/forms/draftHooks';
import { useRemovalGuard } from '../../../components/forms/useDiscardGuard';
import type { DatedExperience } from '../../../domain/journal/datedRecords';
import type { ReflectionDraft } from '../../../domain/schemas/drafts';
import { MAX_NOTE_LENGTH } from '../../../domain/schemas/fields';
import { hasEditConflict, isSameValue } from '../../../lib/changedFields';
import { useStackNavigation } from '../../../navigation/routes';
import { saveDraft } from '../../../state/draftActions';
import { saveReflection } from '../../../state/reflectionActions';
import { useStore } from '../../../state/StoreContext';
import { showToast } from '../../../ui/feedback/toast';
import { Text } from '../../../ui/Text';
import { useSaveTextFile } from './useSaveTextFile';

const CONFLICT_CONFIRMATION = {
  title: 'Replace the saved notes?',
  message: 'The notes of this experience have changed since you began this text.',
  confirmLabel: 'Replace',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

const LEAVE_QUESTION: Question<'keep' | 'discard'> = {
  title: 'Not saved yet',
  content: (
    <Text color="secondaryText" align="center">
      A draft stays on this phone until you save or discard it. It is not in backups.
    </Text>
  ),
  options: [
    { value: 'keep', label: 'Keep as draft' },
    { value: 'discard', label: 'Discard changes', variant: 'destructiveText' },
  ],
};

const LENGTH_QUESTION: Question<'keep' | 'export'> = {
  title: 'Too long to save',
  content: (
    <Text color="secondaryText" align="center">
      Nothing has been cut. Shorten it, or keep all of it as a draft or in a text file.
    </Text>
  ),
  options: [
    { value: 'keep', label: 'Keep as draft' },
    { value: 'export', label: 'Save as text file', variant: 'secondary' },
  ],
};

interface ReflectionControls extends ActionState {
  saveNotes: (experience: DatedExperience) => void;
}

/** Stores `draft` while it has changes, and asks what to do with it when the screen is removed. */
export function useReflectionDraft(draft: ReflectionDraft): ReflectionControls {
  const store = useStore();
  const navigation = useStackNavigation();
  const requestChoice = useRequestChoice();
  const requestConfirmation = useConfirm();
  const saveTextFile = useSaveTextFile();
  const hasChanges = !isSameValue(draft.edited, draft.original);
  const [saveNotes, actionState] = useSaveAction(submitDraft);
  const { releaseDraft } = useStoredDraft(draft, {
    hasChanges,
    isSubmitting: actionState.isPending,
  });
  const { releaseGuard } = useRemovalGuard(hasChanges, async () => {
    const choice = await requestChoice(LEAVE_QUESTION);
    if (choice === 'keep') {
      await saveDraft(store, draft);
    } else if (choice === 'discard') {
      releaseDraft();
    }
    return choice !== null;
  });

  const [resolveExcessLength] = useAsyncAction(async (experience: DatedExperience) => {
    const choice = await requestChoice(LENGTH_QUESTION);
    if (choice === 'keep') {
      await saveDraft(store, draft);
      releaseGuard();
      navigation.goBack();
    } else if (choice === 'export') {
      saveTextFile(experience, draft.edited.notes);
    }
  });

  async function submitDraft(experience: DatedExperience): Promise<void> {
    if (draft.edited.notes.length > MAX_NOTE_LENGTH) {
      resolveExcessLength(experience);
      return;
    }
    const hasConflict = hasEditConflict({ notes: experience.record.notes.trim() }, draft);
    if (hasConflict && !(await requestConfirmation(CONFLICT_CONFIRMATION))) {
      return;
    }
    await saveReflection(store, draft);
    releaseDraft();
    releaseGuard();
    // Returns to the detail that opened the editor, or replaces the editor with it.
    navigation.popTo('ExperienceDetail', { experienceId: draft.experienceId });
    if (hasChanges) {
      showToast('Notes saved');
    }
  }

  return { ...actionState, saveNotes };
}
