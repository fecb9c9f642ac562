import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAsyncAction } from '../../../components/actions/useAsyncAction';
import { Button } from '../../../ui/controls/Button';
import { ErrorNotice } from '../../../ui/feedback/Notice';
import { Column, Row } from '../../../ui/layout';
import { useCurrentSheet } from '../../../ui/sheet/sheetContexts';
import type { IngestionFormState } from '../useIngestionFormState';
import { useSaveCommand } from './useSaveCommand';
import type { TargetExperience } from './useTargetExperience';

interface SaveFooterProps {
  formState: IngestionFormState;
  targetExperience: TargetExperience;
  onChangeTargetExperience: () => void;
}

export function SaveFooter({
  formState,
  targetExperience,
  onChangeTargetExperience,
}: SaveFooterProps): ReactNode {
  const { request, form } = formState;
  const { closeSheet } = useCurrentSheet();
  const { label, saveIngestion } = useSaveCommand(request, targetExperience.experience);
  const [submitForm, { isPending, errorMessage }] = useAsyncAction(
    form.handleSubmit(async (ingestion) => {
      await saveIngestion(ingestion);
      closeSheet();
    }),
  );
  return (
    <>
      {errorMessage !== null && <ErrorNotice message={errorMessage} />}
      <Row gap="sm" align="stretch" justify="flex-end" canWrap>
        <Column style={styles.saveButton}>
          <Button label={label} isPending={isPending} onPress={submitForm} />
        </Column>
        {request.mode === 'log' && targetExperience.options.length > 0 && (
          <Button
            label="Change"
            accessibilityLabel="Change experience"
            variant="secondary"
            isDisabled={isPending}
            onPress={onChangeTargetExperience}
          />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // With large text, the other button moves below it.
  saveButton: { flexBasis: '60%', flexGrow: 1 },
});
