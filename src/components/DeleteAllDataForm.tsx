import Trash from 'lucide-react-native/icons/trash';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { deleteAllDataAndFiles } from '../state/settingsActions';
import { useStore } from '../state/StoreContext';
import { Card } from '../ui/Card';
import { Button } from '../ui/controls/Button';
import { ErrorNotice } from '../ui/feedback/Notice';
import { ProgressBar } from '../ui/feedback/ProgressBar';
import { dismissToasts } from '../ui/feedback/toast';
import { TextField } from '../ui/fields/TextField';
import { IconTile } from '../ui/graphics/IconTile';
import { Row } from '../ui/layout';
import { Screen } from '../ui/screen/Screen';
import { Footnote } from '../ui/Section';
import { Text } from '../ui/Text';
import { DELETE_FAILURE_MESSAGE, useAsyncAction } from './actions/useAsyncAction';

const CONFIRMATION_WORD = 'DELETE';

interface DeleteAllDataFormProps extends PropsWithChildren {
  title: string;
  message: string;
}

/** The body of a screen that deletes everything once the user has typed the confirmation word. */
export function DeleteAllDataForm({ title, message, children }: DeleteAllDataFormProps): ReactNode {
  const store = useStore();
  const { files } = useServices();
  const [confirmation, setConfirmation] = useState('');
  const [progressFraction, setProgressFraction] = useState(0);

  const [deleteAllData, { isPending, errorMessage }] = useAsyncAction(async () => {
    Keyboard.dismiss();
    setProgressFraction(0);
    // The Undo action of a remaining toast would write a deleted record again.
    await deleteAllDataAndFiles(store, files, setProgressFraction).finally(dismissToasts);
  }, DELETE_FAILURE_MESSAGE);

  return (
    <Screen
      footer={
        <>
          {errorMessage !== null && <ErrorNotice message={errorMessage} />}
          {isPending && (
            <>
              <Footnote>Deleting and overwriting. Keep the app open.</Footnote>
              <ProgressBar label="Deleting all data" fraction={progressFraction} />
            </>
          )}
          <Button
            label="Delete everything"
            variant="destructive"
            isDisabled={confirmation.trim() !== CONFIRMATION_WORD}
            isPending={isPending}
            onPress={deleteAllData}
          />
        </>
      }
    >
      <Card>
        <Row gap="md">
          <IconTile icon={Trash} tone="danger" />
          <Text role="heading" variant="heading">
            {title}
          </Text>
        </Row>
        <Text>{message}</Text>
        <Text variant="subhead" color="secondaryText">
          Files that you saved are not deleted, so you can still restore a backup.
        </Text>
      </Card>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        hint="In capital letters."
        value={confirmation}
        onChangeText={setConfirmation}
        readOnly={isPending}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {children}
    </Screen>
  );
}
