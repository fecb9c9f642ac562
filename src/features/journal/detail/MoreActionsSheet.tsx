import FileText from 'lucide-react-native/icons/file-text';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Merge from 'lucide-react-native/icons/merge';
import Split from 'lucide-react-native/icons/split';
import type { ReactElement, ReactNode } from 'react';
import { hasReflectionDraft } from '../../../state/reflectionActions';
import { useStoreState } from '../../../state/StoreContext';
import { CardList } from '../../../ui/Card';
import { ListRow } from '../../../ui/lists/ListRow';
import { Sheet } from '../../../ui/sheet/Sheet';
import { useCurrentSheet, useOpenSheet } from '../../../ui/sheet/sheetContexts';
import { FittedSheetPage } from '../../../ui/sheet/SheetPage';
import { ExperienceMergeSheet } from '../organize/ExperienceMergeSheet';
import { MoveSheet } from '../organize/MoveSheet';
import { SplitSheet, type SplitProps } from '../organize/SplitSheet';

interface MoreActionsSheetProps extends SplitProps {
  onSaveTextFile: () => void;
}

export function MoreActionsSheet({
  experience,
  onSplit,
  onSaveTextFile,
}: MoreActionsSheetProps): ReactNode {
  const openSheet = useOpenSheet();
  const { closeSheet } = useCurrentSheet();
  const hasDraft = useStoreState((state) => hasReflectionDraft(state, experience.record.id));

  function replaceSheet(sheet: ReactElement): void {
    closeSheet();
    openSheet(sheet);
  }

  function saveTextFile(): void {
    closeSheet();
    onSaveTextFile();
  }

  return (
    <Sheet>
      <FittedSheetPage title="More actions">
        <CardList>
          <ListRow
            icon={FolderInput}
            label="Move ingestions"
            onPress={() => replaceSheet(<MoveSheet ingestions={experience.ingestions} />)}
          />
          <ListRow
            icon={Merge}
            label="Merge with another experience"
            onPress={() => replaceSheet(<ExperienceMergeSheet experience={experience} />)}
          />
          <ListRow
            icon={Split}
            label="Split by day"
            onPress={() => replaceSheet(<SplitSheet experience={experience} onSplit={onSplit} />)}
          />
        </CardList>
        <CardList>
          <ListRow
            icon={FileText}
            label="Save as text file"
            description={hasDraft ? 'Without your unsaved draft' : undefined}
            onPress={saveTextFile}
          />
        </CardList>
      </FittedSheetPage>
    </Sheet>
  );
}
