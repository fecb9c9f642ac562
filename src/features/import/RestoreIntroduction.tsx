import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { IconIllustration } from '../../ui/graphics/IconIllustration';

export function RestoreIntroduction(): ReactNode {
  return (
    <EmptyState
      illustration={<IconIllustration icon={ArchiveRestore} />}
      title="Choose a backup"
      message="Restoring adds what your journal lacks. It never deletes or overwrites a record, and you see a preview first."
    />
  );
}
