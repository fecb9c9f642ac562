import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { PASSPHRASE_INPUT_PROPS } from '../../components/forms/passphraseInput';
import { CardList } from '../../ui/Card';
import { Notice } from '../../ui/feedback/Notice';
import { FormTextField } from '../../ui/fields/FormTextField';
import { SwitchRow } from '../../ui/lists/SwitchRow';
import {
  MIN_PASSPHRASE_LENGTH,
  type BackupFormOutput,
  type BackupFormValues,
} from './backupFormSchema';

interface PassphraseFieldsProps {
  control: Control<BackupFormValues, unknown, BackupFormOutput>;
}

export function PassphraseFields({ control }: PassphraseFieldsProps): ReactNode {
  const [isVisible, setIsVisible] = useState(false);
  const fieldProps = { ...PASSPHRASE_INPUT_PROPS, control, secureTextEntry: !isVisible };
  return (
    <>
      <FormTextField
        {...fieldProps}
        name="passphrase"
        label="Passphrase"
        hint={`At least ${MIN_PASSPHRASE_LENGTH} characters, such as a few unrelated words.`}
      />
      <FormTextField {...fieldProps} name="repeatedPassphrase" label="Repeat passphrase" />
      <CardList>
        <SwitchRow label="Show passphrase" isOn={isVisible} onChange={setIsVisible} />
      </CardList>
      <Notice
        icon={KeyRound}
        message="The app doesn’t store the passphrase. Without it, this backup can’t be restored."
      />
    </>
  );
}
