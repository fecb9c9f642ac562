import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/controls/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { IconIllustration } from '../../ui/graphics/IconIllustration';
import { ProgressScreen } from '../../ui/screen/ProgressScreen';
import { Screen } from '../../ui/screen/Screen';

export function NothingToExport({ message }: { message: string }): ReactNode {
  const navigation = useStackNavigation();
  return (
    <Screen>
      <EmptyState
        illustration={<IconIllustration icon={FileText} />}
        title="Nothing to export"
        message={message}
      >
        <Button variant="secondary" label="Go back" onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}

export function ExportProgress({ fraction }: { fraction: number }): ReactNode {
  return (
    <ProgressScreen
      icon={FileText}
      title="Preparing the file"
      message="Next, you choose where to save it."
      fraction={fraction}
    />
  );
}
