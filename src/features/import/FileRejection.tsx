import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../ui/accessibility/useAnnouncement';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { IconIllustration } from '../../ui/graphics/IconIllustration';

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
