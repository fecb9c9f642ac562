import type { PropsWithChildren, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Sheet } from '../../ui/sheet/Sheet';
import { useCurrentSheet } from '../../ui/sheet/sheetContexts';
import { SheetPage } from '../../ui/sheet/SheetPage';
import { useConfirmDiscard } from '../actions/useConfirm';
import { SaveButton } from './SaveButton';
import { useFormSubmission } from './useFormSubmission';

interface FormSheetProps<Values extends FieldValues, Output> extends PropsWithChildren {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** The form started from a stored draft, so it has changes without being touched. */
  isRecovered?: boolean;
  saveLabel: string;
  onSave: (output: Output) => Promise<void>;
}

/** A sheet for one form. It guards unsaved changes, and closes once `onSave` has succeeded. */
export function FormSheet<Values extends FieldValues, Output>({
  title,
  form,
  isRecovered = false,
  saveLabel,
  onSave,
  children,
}: FormSheetProps<Values, Output>): ReactNode {
  const { closeSheet } = useCurrentSheet();
  const confirmDiscard = useConfirmDiscard();
  const { isDirty } = useFormState({ control: form.control });
  const submission = useFormSubmission(form, async (output) => {
    await onSave(output);
    closeSheet();
    return 'saved';
  });
  return (
    <Sheet isFullHeight confirmClose={isDirty || isRecovered ? confirmDiscard : undefined}>
      <SheetPage
        title={title}
        submitCount={submission.submitCount}
        footer={<SaveButton submission={submission} saveLabel={saveLabel} />}
      >
        {children}
      </SheetPage>
    </Sheet>
  );
}
