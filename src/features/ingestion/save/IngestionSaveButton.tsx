import type { ReactNode } from 'react';
import { useUndoToast } from '../../../components/actions/useUndoToast';
import { SaveButton } from '../../../components/forms/SaveButton';
import { useFormSubmission } from '../../../components/forms/useFormSubmission';
import { attributeToPin, toPinnedDose } from '../../../domain/pins/pins';
import type { Ingestion } from '../../../domain/schemas/ingestion';
import type { IngestionSheetRequest } from '../../../navigation/ingestionSheet';
import { logIngestions, updateIngestion } from '../../../state/ingestionActions';
import { useStore } from '../../../state/StoreContext';
import type { StoreState } from '../../../state/storeState';
import { useCurrentSheet } from '../../../ui/sheet/sheetContexts';
import { hasAmount } from '../form/doseInput';
import { toIngestionFormValues } from '../form/ingestionForm';
import { previewIngestion } from '../form/ingestionFormSchema';
import type { IngestionFormState } from '../useIngestionFormState';
import type { TargetChoice } from './useTargetChoice';

function getLogLabel({ target, targetName }: TargetChoice): string {
  switch (target.kind) {
    case 'experience':
      return `Add to “${targetName}”`;
    case 'dailyLog':
      return 'Add to daily log';
    case 'newExperience':
      return 'Save as new experience';
  }
}

function getSaveLabel(request: IngestionSheetRequest, targetChoice: TargetChoice): string {
  switch (request.mode) {
    case 'draft':
      return request.ingestion === undefined ? 'Add' : 'Done';
    case 'edit':
      return 'Save changes';
    case 'log':
      return getLogLabel(targetChoice);
    case 'pin':
      return 'Done';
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

interface IngestionSaveButtonProps {
  formState: IngestionFormState;
  targetChoice: TargetChoice;
}

/** Saves the form as `request.mode` requires. */
export function IngestionSaveButton({
  formState: { request, form, log },
  targetChoice,
}: IngestionSaveButtonProps): ReactNode {
  const store = useStore();
  const { closeSheet } = useCurrentSheet();
  const showUndoToast = useUndoToast();

  const submission = useFormSubmission(form, async (edited) => {
    const state = store.getState();
    if (request.mode === 'draft') {
      const original = request.ingestion && getUntouchedOutput(request.ingestion, state);
      request.onSubmit({ original, edited });
    } else if (request.mode === 'pin') {
      request.onSubmit(toPinnedDose(edited));
    } else if (request.mode === 'edit') {
      const original = getUntouchedOutput(request.ingestion, state);
      const undoSave = await updateIngestion(store, request.experienceId, { original, edited });
      showUndoToast('Ingestion updated', undoSave);
    } else {
      const ingestion = request.pin ? attributeToPin(state.journal, edited, request.pin) : edited;
      const undoSave = await logIngestions(store, [ingestion], targetChoice.target);
      const resultText = hasAmount(ingestion) ? 'logged' : 'logged without an amount';
      showUndoToast(`${log.substanceName} ${resultText}`, undoSave);
    }
    closeSheet();
    return 'saved';
  });
  return <SaveButton submission={submission} saveLabel={getSaveLabel(request, targetChoice)} />;
}
