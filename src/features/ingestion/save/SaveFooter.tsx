import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAsyncAction } from '../../../components/actions/useAsyncAction';
import { Button } from '../../../ui/controls/Button';
import { ErrorNotice } from '../../../ui/feedback/Notice';
import { Column, Row } from '../../../ui/layout';
import { useCurrentSheet } from '../../../ui/sheet/sheetContexts';
import type { IngestionEntry } from '../useIngestionEntry';
import type { Destination } from './useDestination';
import { useSaveCommand } from './useSaveCommand';

interface SaveFooterProps {
  entry: IngestionEntry;
  destination: Destination;
  onChangeDestination: () => void;
}

export function SaveFooter({
  entry,
  destination,
  onChangeDestination,
}: SaveFooterProps): ReactNode {
  const { request, form } = entry;
  const { closeSheet } = useCurrentSheet();
  const { label, saveIngestion } = useSaveCommand(request, destination.experience);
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
        {request.mode === 'log' && destination.options.length > 0 && (
          <Button
            label="Change"
            accessibilityLabel="Change experience"
            variant="secondary"
            isDisabled={isPending}
            onPress={onChangeDestination}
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
