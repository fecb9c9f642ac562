import type { PropsWithChildren, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Button } from '../../ui/controls/Button';
import { ErrorNotice } from '../../ui/feedback/Notice';
import { Sheet } from '../../ui/sheet/Sheet';
import { useCurrentSheet } from '../../ui/sheet/sheetContexts';
import { SheetPage } from '../../ui/sheet/SheetPage';
import { useAsyncAction } from '../actions/useAsyncAction';
import { useConfirmDiscard } from '../actions/useConfirm';

interface FormSheetProps<Values extends FieldValues, Output> extends PropsWithChildren {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  saveLabel: string;
  onSave: (output: Output) => Promise<void>;
}

/** A sheet for one form. It guards unsaved changes, and closes once `onSave` has succeeded. */
export function FormSheet<Values extends FieldValues, Output>({
  title,
  form,
  saveLabel,
  onSave,
  children,
}: FormSheetProps<Values, Output>): ReactNode {
  const { closeSheet } = useCurrentSheet();
  const confirmDiscard = useConfirmDiscard();
  const { isDirty, submitCount } = useFormState({ control: form.control });
  const [submitForm, { isPending, errorMessage }] = useAsyncAction(
    form.handleSubmit(async (output) => {
      await onSave(output);
      closeSheet();
    }),
  );
  return (
    <Sheet isFullHeight confirmClose={isDirty ? confirmDiscard : undefined}>
      <SheetPage
        title={title}
        submitCount={submitCount}
        footer={
          <>
            {errorMessage !== null && <ErrorNotice message={errorMessage} />}
            <Button label={saveLabel} isPending={isPending} onPress={submitForm} />
          </>
        }
      >
        {children}
      </SheetPage>
    </Sheet>
  );
}
