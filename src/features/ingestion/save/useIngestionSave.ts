import { useUndoToast } from '../../../components/actions/useUndoToast';
import { useDraftValues, useSheetDraft } from '../../../components/forms/draftHooks';
import type { SaveButtonProps } from '../../../components/forms/SaveButton';
import { useFormSubmission } from '../../../components/forms/useFormSubmission';
import type { IngestionDraft } from '../../../domain/schemas/drafts';
import type { Ingestion } from '../../../domain/schemas/ingestion';
import { truncateText } from '../../../lib/text/transformText';
import { getExperienceTitle } from '../../../locale/experienceTitle';
import type { IngestionSheetRequest } from '../../../navigation/ingestionSheet';
import { logIngestions, updateIngestion } from '../../../state/ingestionActions';
import { useFormatter, useStore, useStoreState } from '../../../state/StoreContext';
import type { StoreState } from '../../../state/storeState';
import { useCurrentSheet } from '../../../ui/sheet/sheetContexts';
import { toIngestionFormValues } from '../form/ingestionForm';
import { previewIngestion } from '../form/ingestionFormSchema';
import type { IngestionFormState } from '../useIngestionFormState';
import type { TargetChoice } from './useTargetChoice';

const MAX_LABEL_TITLE_LENGTH = 18;

function getSaveLabel(
  request: IngestionSheetRequest,
  { target }: TargetChoice,
  experienceTitle: string | undefined,
): string {
  switch (request.mode) {
    case 'draft':
      return request.ingestion === undefined ? 'Add' : 'Done';
    case 'edit':
      return 'Save changes';
    case 'log':
      if (experienceTitle !== undefined) {
        return `Add to “${truncateText(experienceTitle, MAX_LABEL_TITLE_LENGTH)}”`;
      }
      return target.kind === 'dailyLog' ? 'Add to daily log' : 'Save as new experience';
  }
}

function toDraftTarget(
  request: IngestionSheetRequest,
  { selectedTarget }: TargetChoice,
): IngestionDraft['target'] {
  switch (request.mode) {
    case 'draft':
      return { mode: 'draft', experienceId: request.draft.id, date: request.draft.date };
    case 'edit':
      return { mode: 'edit', experienceId: request.experienceId };
    case 'log':
      return { mode: 'log', entryTarget: selectedTarget };
  }
}

/** Returns what the form submits for an untouched `ingestion`. Its dose can be rounded. */
function getUntouchedOutput(
  ingestion: Ingestion,
  { formatter, nowMs, timeZone }: StoreState,
): Ingestion {
  return previewIngestion(toIngestionFormValues(ingestion, formatter), {
    ingestionId: ingestion.id,
    nowMs,
    timeZone,
    decimalSeparator: formatter.decimalSeparator,
  });
}

/** Saves the form as `request.mode` requires, and keeps its draft until then. */
export function useIngestionSave(
  { request, form, values, ingestionId, hasChanges }: IngestionFormState,
  targetChoice: TargetChoice,
): SaveButtonProps {
  const store = useStore();
  const formatter = useFormatter();
  const catalog = useStoreState((state) => state.journal.catalog);
  const { closeSheet } = useCurrentSheet();
  const showUndoToast = useUndoToast();
  const { experience } = targetChoice;

  const submission = useFormSubmission(form, async (edited) => {
    if (request.mode === 'draft') {
      const original = request.ingestion && getUntouchedOutput(request.ingestion, store.getState());
      request.onSubmit({ original, edited });
    } else if (request.mode === 'edit') {
      const original = getUntouchedOutput(request.ingestion, store.getState());
      const undoSave = await updateIngestion(store, request.experienceId, { original, edited });
      showUndoToast('Ingestion updated', undoSave);
    } else {
      const undoSave = await logIngestions(store, [edited], targetChoice.target);
      showUndoToast(`${edited.substanceName} logged`, undoSave);
    }
    closeSheet();
    return 'saved';
  });

  const target = toDraftTarget(request, targetChoice);
  const draftValues = useDraftValues(values);
  useSheetDraft(
    { kind: 'ingestion', id: ingestionId, target, values: draftValues },
    { hasChanges, isSubmitting: submission.isPending },
  );

  const experienceTitle = experience && getExperienceTitle(experience, catalog, formatter);
  return { submission, saveLabel: getSaveLabel(request, targetChoice, experienceTitle) };
}
