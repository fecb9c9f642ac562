import type { ReactNode } from 'react';
import { DeleteAllDataForm } from '../../components/DeleteAllDataForm';
import { useFormatter, useStoreState } from '../../state/StoreContext';

export function DeleteAllDataScreen(): ReactNode {
  const { formatCount } = useFormatter();
  const { experiences, moodEntries, customSubstances } = useStoreState((state) => state.journal);
  const recordCounts = [
    formatCount(experiences.length, 'experience'),
    formatCount(moodEntries.length, 'mood entry', 'mood entries'),
    formatCount(customSubstances.length, 'custom substance'),
  ];
  return (
    <DeleteAllDataForm
      title="This can’t be undone"
      message={`It deletes ${recordCounts.join(', ')}, your drafts and your settings, and turns off app lock.`}
    />
  );
}
