import Sheet from 'lucide-react-native/icons/sheet';
import type { ReactNode } from 'react';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/controls/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { IconIllustration } from '../../ui/graphics/IconIllustration';
import { Screen } from '../../ui/screen/Screen';

export function NothingToExport({ message }: { message: string }): ReactNode {
  const navigation = useStackNavigation();
  return (
    <Screen>
      <EmptyState
        illustration={<IconIllustration icon={Sheet} />}
        title="Nothing to export"
        message={message}
      >
        <Button variant="secondary" label="Go back" onPress={navigation.goBack} />
      </EmptyState>
    </Screen>
  );
}
