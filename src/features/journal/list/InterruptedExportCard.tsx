import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useAsyncAction } from '../../../components/actions/useAsyncAction';
import { dismissInterruptedExport } from '../../../state/exportActions';
import { useStore, useStoreState } from '../../../state/StoreContext';
import { Card } from '../../../ui/Card';
import { Button } from '../../../ui/controls/Button';
import { IconTile } from '../../../ui/graphics/IconTile';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';

export function InterruptedExportCard(): ReactNode {
  const store = useStore();
  const fileName = useStoreState((state) => state.interruptedExportName);
  const [dismissCard] = useAsyncAction(() => dismissInterruptedExport(store));
  if (fileName === null) {
    return null;
  }
  return (
    <Card>
      <Row gap="md" accessible>
        <IconTile icon={FileX} tone="warning" />
        <Column isFlexible>
          <Text weight="semibold">Saving didn’t finish</Text>
          <Text variant="footnote" color="secondaryText">
            {fileName}
          </Text>
        </Column>
      </Row>
      <Text variant="subhead">
        The app closed while saving this file, so it may be empty or missing. Please save it again.
      </Text>
      <Button label="OK" variant="secondary" onPress={dismissCard} />
    </Card>
  );
}
