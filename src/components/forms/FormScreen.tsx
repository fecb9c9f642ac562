import type { PropsWithChildren, ReactNode } from 'react';
import { Screen } from '../../ui/screen/Screen';
import { SaveButton, type SaveButtonProps } from './SaveButton';

/** The body of a screen that is one form. A submit scrolls to the first invalid field. */
export function FormScreen({
  submission,
  saveLabel,
  children,
}: PropsWithChildren<SaveButtonProps>): ReactNode {
  return (
    <Screen
      submitCount={submission.submitCount}
      footer={<SaveButton submission={submission} saveLabel={saveLabel} />}
    >
      {children}
    </Screen>
  );
}
