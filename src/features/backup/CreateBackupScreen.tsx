import { zodResolver } from '@hookform/resolvers/zod';
import Archive from 'lucide-react-native/icons/archive';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useFileExport } from '../../components/actions/useFileExport';
import { FormScreen } from '../../components/forms/FormScreen';
import { useFormSubmission, type SubmitStatus } from '../../components/forms/useFormSubmission';
import { UnencryptedNotice } from '../../components/UnencryptedNotice';
import { serializeBackup } from '../../formats/backup/serializeBackup';
import type { StackScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { backUpJournal } from '../../state/backupActions';
import { useFormatter, useStore, useStoreState } from '../../state/StoreContext';
import { CardList } from '../../ui/Card';
import { Notice } from '../../ui/feedback/Notice';
import { showToast } from '../../ui/feedback/toast';
import { SwitchRow } from '../../ui/lists/SwitchRow';
import { ProgressScreen } from '../../ui/screen/ProgressScreen';
import { backupFormSchema, type BackupFormOutput } from './backupFormSchema';
import { PassphraseFields } from './PassphraseFields';

export function CreateBackupScreen({ navigation }: StackScreenProps<'CreateBackup'>): ReactNode {
  const store = useStore();
  const { random } = useServices();
  const { formatCount } = useFormatter();
  const unreadableRecordCount = useStoreState((state) => state.unreadableRecordCount);
  const { progressFraction, exportFile } = useFileExport();
  const form = useForm({
    resolver: zodResolver(backupFormSchema),
    defaultValues: { isEncrypted: true, passphrase: '', repeatedPassphrase: '' },
  });
  const { control } = form;
  const { value: isEncrypted, onChange } = useController({ control, name: 'isEncrypted' }).field;

  async function saveBackup({ passphrase }: BackupFormOutput): Promise<SubmitStatus> {
    const name = `journal-backup-${store.getState().today}.json`;
    const status = await backUpJournal(store, (journal) =>
      exportFile({ name, mimeType: 'application/json' }, (onProgress) =>
        serializeBackup(journal, passphrase, { getRandomBytes: random.getBytes, onProgress }),
      ),
    );
    if (status === 'saved') {
      showToast('Backup saved');
      navigation.popTo('Backup');
    }
    return status;
  }

  const submission = useFormSubmission(form, saveBackup);

  if (progressFraction !== null) {
    return (
      <ProgressScreen
        icon={isEncrypted ? Lock : Archive}
        title={isEncrypted ? 'Encrypting the backup' : 'Preparing the backup'}
        message="Keep the app open. Next, you choose where to save it."
        fraction={progressFraction}
      />
    );
  }

  const saveLabel = isEncrypted ? 'Save backup' : 'Save unencrypted backup';
  return (
    <FormScreen submission={submission} saveLabel={saveLabel}>
      {unreadableRecordCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(unreadableRecordCount, 'unreadable record')} won’t be in the backup.`}
        />
      )}
      <CardList>
        <SwitchRow icon={Lock} label="Encrypt backup" isOn={isEncrypted} onChange={onChange} />
      </CardList>
      {isEncrypted ? <PassphraseFields control={control} /> : <UnencryptedNotice />}
    </FormScreen>
  );
}
