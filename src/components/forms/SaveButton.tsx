import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/controls/Button';
import { ErrorNotice } from '../../ui/feedback/Notice';
import { Column, Row } from '../../ui/layout';
import type { FormSubmission } from './useFormSubmission';

export interface SaveButtonProps {
  submission: FormSubmission;
  saveLabel: string;
}

/** A form's primary button, below the form's last failure. `children` are buttons beside it. */
export function SaveButton({
  submission: { submitForm, isPending, errorMessage },
  saveLabel,
  children,
}: PropsWithChildren<SaveButtonProps>): ReactNode {
  return (
    <>
      {errorMessage !== null && <ErrorNotice message={errorMessage} />}
      <Row gap="sm" align="stretch" justify="flex-end" canWrap>
        <Column style={styles.saveButton}>
          <Button label={saveLabel} isPending={isPending} onPress={submitForm} />
        </Column>
        {children}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // With large text, the other buttons move below it.
  saveButton: { flexBasis: '60%', flexGrow: 1 },
});
