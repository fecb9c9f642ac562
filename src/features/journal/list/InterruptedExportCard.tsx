import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useAsyncAction } from '../../../components/actions/useAsyncAction';
import { dismissInterruptedExport } from '../../../state/exportActions';
import { useStore, useStoreState } from '../../../state/StoreContext';
import { Button } from '../../../ui/controls/Button';
import { SummaryCard } from '../../../ui/SummaryCard';
import { Text } from '../../../ui/Text';

export function InterruptedExportCard(): ReactNode {
  const store = useStore();
  const fileName = useStoreState((state) => state.interruptedExportName);
  const [dismissCard] = useAsyncAction(() => dismissInterruptedExport(store));
  if (fileName === null) {
    return null;
  }
  return (
    <SummaryCard icon={FileX} tone="warning" title="Saving didn’t finish" subtitle={fileName}>
      <Text variant="subhead">
        The app closed while saving this file, so it may be empty or missing. Please save it again.
      </Text>
      <Button label="OK" variant="secondary" onPress={dismissCard} />
    </SummaryCard>
  );
}
