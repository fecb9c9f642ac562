import { useRef } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useSaveAction, type ActionState } from '../actions/useAsyncAction';

/** After `canceled`, as after a failure, the form can be submitted again. */
export type SubmitStatus = 'saved' | 'canceled';

export interface FormSubmission extends ActionState {
  submitForm: () => void;
  submitCount: number;
}

/** Validates `form` and passes its output to `onSubmit`. A saved form ignores further submits. */
export function useFormSubmission<Values extends FieldValues, Output>(
  { control, handleSubmit }: UseFormReturn<Values, unknown, Output>,
  onSubmit: (output: Output) => Promise<SubmitStatus>,
): FormSubmission {
  const { submitCount } = useFormState({ control });
  const isSavedRef = useRef(false);
  const [submitForm, actionState] = useSaveAction(async () => {
    if (!isSavedRef.current) {
      await handleSubmit(async (output) => {
        isSavedRef.current = (await onSubmit(output)) === 'saved';
      })();
    }
  });
  return { ...actionState, submitForm, submitCount };
}
