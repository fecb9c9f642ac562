import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useDraftValues, useSheetDraft } from '../../../components/forms/draftHooks';
import type { IngestionDraft } from '../../../domain/schemas/drafts';
import type { EntryTarget } from '../../../domain/schemas/entryTarget';
import type { IngestionSheetRequest } from '../../../navigation/ingestionSheet';
import type { IngestionFormState } from '../useIngestionFormState';

interface DraftWriterProps {
  request: Exclude<IngestionSheetRequest, { mode: 'pin' }>;
  formState: IngestionFormState;
  selectedTarget: EntryTarget | undefined;
}

function getDraftTarget({ request, selectedTarget }: DraftWriterProps): IngestionDraft['target'] {
  switch (request.mode) {
    case 'draft':
      return { mode: 'draft', experienceId: request.draft.id, date: request.draft.date };
    case 'edit':
      return { mode: 'edit', experienceId: request.experienceId };
    case 'log':
      return { mode: 'log', entryTarget: selectedTarget };
  }
}

/** Keeps the form's draft. As a hook, it would render the form on submitting and on closing. */
export function DraftWriter(props: DraftWriterProps): ReactNode {
  const { form, values, ingestionId, isRecovered } = props.formState;
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const draftValues = useDraftValues(values);
  useSheetDraft(
    { kind: 'ingestion', id: ingestionId, target: getDraftTarget(props), values: draftValues },
    { hasChanges: isDirty || isRecovered, isSubmitting },
  );
  return null;
}
