import FileLock from 'lucide-react-native/icons/file-lock';
import { useState, type ReactNode } from 'react';
import { PASSPHRASE_INPUT_PROPS } from '../../components/forms/passphraseInput';
import { CardList } from '../../ui/Card';
import { Button } from '../../ui/controls/Button';
import { TextField } from '../../ui/fields/TextField';
import { SwitchRow } from '../../ui/lists/SwitchRow';
import { Screen } from '../../ui/screen/Screen';
import { SummaryCard } from '../../ui/SummaryCard';

interface PassphraseStepProps {
  fileName: string;
  /** The passphrase of the previous attempt, which `fieldError` describes. */
  initialPassphrase?: string;
  fieldError?: string;
  errorNotice: ReactNode;
  onSubmit: (passphrase: string) => void;
  onPickFile: () => void;
}

export function PassphraseStep({
  fileName,
  initialPassphrase = '',
  fieldError,
  errorNotice,
  onSubmit,
  onPickFile,
}: PassphraseStepProps): ReactNode {
  const [passphrase, setPassphrase] = useState(initialPassphrase);
  const [isVisible, setIsVisible] = useState(false);
  const isEmpty = passphrase === '';
  return (
    <Screen
      footer={
        <>
          {errorNotice}
          <Button label="Unlock backup" isDisabled={isEmpty} onPress={() => onSubmit(passphrase)} />
        </>
      }
    >
      <SummaryCard icon={FileLock} title="Encrypted backup" subtitle={fileName} />
      <TextField
        {...PASSPHRASE_INPUT_PROPS}
        label="Passphrase"
        hint="The one that was chosen when this backup was made."
        secureTextEntry={!isVisible}
        value={passphrase}
        errorMessage={passphrase === initialPassphrase ? fieldError : undefined}
        onChangeText={setPassphrase}
        onSubmitEditing={isEmpty ? undefined : () => onSubmit(passphrase)}
      />
      <CardList>
        <SwitchRow label="Show passphrase" isOn={isVisible} onChange={setIsVisible} />
      </CardList>
      <Button variant="text" label="Choose another file" onPress={onPickFile} />
    </Screen>
  );
}
