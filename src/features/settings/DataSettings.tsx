import Download from 'lucide-react-native/icons/download';
import FileExclamationPoint from 'lucide-react-native/icons/file-exclamation-point';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStackNavigation } from '../../navigation/routes';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import type { StoreState } from '../../state/storeState';
import { CardList } from '../../ui/Card';
import { ListRow, RowContent } from '../../ui/lists/ListRow';
import { Section } from '../../ui/Section';

const UNREADABLE_RECORDS_DESCRIPTION =
  'Damaged records are skipped and kept as they are. The rest of your journal is not affected.';

function selectLastBackupLabel({ journal, formatter, nowMs }: StoreState): string {
  const { lastBackupAt } = journal.settings;
  return lastBackupAt === null ? 'No backup' : formatter.formatTimeAgo(lastBackupAt, nowMs);
}

export function DataSettings(): ReactNode {
  const formatter = useFormatter();
  const navigation = useStackNavigation();
  const lastBackupLabel = useStoreState(selectLastBackupLabel);
  const unreadableRecordCount = useStoreState((state) => state.unreadableRecordCount);
  return (
    <Section title="Your data">
      <CardList>
        <ListRow
          icon={Download}
          label="Import history"
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          icon={Upload}
          label="Back up and export"
          value={lastBackupLabel}
          onPress={() => navigation.navigate('Backup')}
        />
        <View accessible role="summary">
          <RowContent
            icon={FileExclamationPoint}
            label="Unreadable records"
            value={formatter.formatInteger(unreadableRecordCount)}
            description={unreadableRecordCount > 0 ? UNREADABLE_RECORDS_DESCRIPTION : undefined}
          />
        </View>
      </CardList>
    </Section>
  );
}
