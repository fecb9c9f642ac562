import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import FileText from 'lucide-react-native/icons/file-text';
import Sheet from 'lucide-react-native/icons/sheet';
import type { ReactNode } from 'react';
import { getLocalDate } from '../../domain/time/localTime';
import type { StackScreenProps } from '../../navigation/routes';
import { useFormatter, useStoreState } from '../../state/StoreContext';
import { CardList } from '../../ui/Card';
import { Button } from '../../ui/controls/Button';
import { ListRow } from '../../ui/lists/ListRow';
import { Screen } from '../../ui/screen/Screen';
import { Footnote, Section } from '../../ui/Section';
import { SummaryCard } from '../../ui/SummaryCard';
import { Text } from '../../ui/Text';

function useLastBackupText(): { title: string; subtitle: string } {
  const { formatDate, formatTime, formatTimeAgo, timeZone } = useFormatter();
  const lastBackupAt = useStoreState((state) => state.journal.settings.lastBackupAt);
  const nowMs = useStoreState((state) => state.nowMs);
  if (lastBackupAt === null) {
    return { title: 'No backup yet', subtitle: 'Your journal is only on this phone' };
  }
  const timeMs = Date.parse(lastBackupAt);
  const dateText = formatDate(getLocalDate(timeMs, timeZone), 'monthDayYear');
  return {
    title: `Backed up ${formatTimeAgo(lastBackupAt, nowMs)}`,
    subtitle: `${dateText} · ${formatTime(timeMs)}`,
  };
}

export function BackupScreen({ navigation }: StackScreenProps<'Backup'>): ReactNode {
  const lastBackupText = useLastBackupText();
  return (
    <Screen
      footer={<Button label="Create backup" onPress={() => navigation.navigate('CreateBackup')} />}
    >
      <SummaryCard icon={Archive} {...lastBackupText}>
        <Text variant="subhead" color="secondaryText">
          Your phone’s own backups leave this app out. A backup file holds everything but your PIN
          and drafts.
        </Text>
      </SummaryCard>
      <CardList>
        <ListRow
          icon={ArchiveRestore}
          label="Restore a backup"
          onPress={() => navigation.navigate('Restore')}
        />
      </CardList>
      <Section title="For a clinician or a spreadsheet">
        <CardList>
          <ListRow
            icon={FileText}
            label="Summary"
            value="PDF"
            onPress={() => navigation.navigate('Summary', { period: 90 })}
          />
          <ListRow
            icon={Sheet}
            label="Export ingestions"
            value="CSV"
            onPress={() => navigation.navigate('IngestionExport')}
          />
          <ListRow
            icon={FaceSlightlySmiling}
            label="Export moods"
            value="CSV"
            onPress={() => navigation.navigate('MoodExport')}
          />
        </CardList>
        <Footnote>These files hold only what you choose. They don’t replace a backup.</Footnote>
      </Section>
    </Screen>
  );
}
