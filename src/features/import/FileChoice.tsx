import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileX from 'lucide-react-native/icons/file-x';
import Grip from 'lucide-react-native/icons/grip';
import Sheet from 'lucide-react-native/icons/sheet';
import SunMedium from 'lucide-react-native/icons/sun-medium';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../ui/accessibility/useAnnouncement';
import { CardList } from '../../ui/Card';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { IconIllustration } from '../../ui/graphics/IconIllustration';
import { IconTile } from '../../ui/graphics/IconTile';
import { RowContent } from '../../ui/lists/ListRow';
import { Footnote, Section } from '../../ui/Section';

const SOURCES = [
  {
    icon: BookOpen,
    label: 'PsychonautWiki Journal',
    description: 'JSON export, also from Piru',
  },
  { icon: SunMedium, label: 'Daylio', description: 'CSV export or .daylio backup' },
  { icon: Grip, label: 'Pixels and Pixy', description: 'JSON export' },
  { icon: Sheet, label: 'A spreadsheet', description: 'Doses or moods, saved as CSV' },
  { icon: ArchiveRestore, label: 'This app', description: 'Backup, CSV export or JSON file' },
];

export function ImportSources(): ReactNode {
  return (
    <Section title="Bring your history from">
      <CardList>
        {SOURCES.map(({ icon, ...text }) => (
          <RowContent key={text.label} leading={<IconTile icon={icon} />} {...text} />
        ))}
      </CardList>
      <Footnote>
        Export a file from the other app, then choose it here. It is read on this phone, and you see
        a preview before anything changes. Duplicates are skipped.
      </Footnote>
    </Section>
  );
}

export function RestoreIntroduction(): ReactNode {
  return (
    <EmptyState
      illustration={<IconIllustration icon={ArchiveRestore} />}
      title="Choose a backup"
      message="It is merged with your journal. A preview first shows what would be added, changed or removed."
    />
  );
}

export function FileRejection({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <View accessible role="alert" style={styles.alert}>
      <EmptyState
        illustration={<IconIllustration icon={FileX} tone="danger" />}
        title="Can’t import this file"
        message={message}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  alert: { flexGrow: 1 },
});
