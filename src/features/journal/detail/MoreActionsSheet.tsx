import FolderInput from 'lucide-react-native/icons/folder-input';
import Merge from 'lucide-react-native/icons/merge';
import Split from 'lucide-react-native/icons/split';
import type { ReactElement, ReactNode } from 'react';
import { CardList } from '../../../ui/Card';
import { ListRow } from '../../../ui/lists/ListRow';
import { Sheet } from '../../../ui/sheet/Sheet';
import { useCurrentSheet, useOpenSheet } from '../../../ui/sheet/sheetContexts';
import { FittedSheetPage } from '../../../ui/sheet/SheetPage';
import { MergeSheet } from '../organize/MergeSheet';
import { MoveSheet } from '../organize/MoveSheet';
import { SplitSheet, type SplitProps } from '../organize/SplitSheet';

export function MoreActionsSheet({ experience, onSplit }: SplitProps): ReactNode {
  const openSheet = useOpenSheet();
  const { closeSheet } = useCurrentSheet();

  function replaceSheet(sheet: ReactElement): void {
    closeSheet();
    openSheet(sheet);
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
            onPress={() => replaceSheet(<MergeSheet experience={experience} />)}
          />
          <ListRow
            icon={Split}
            label="Split by day"
            onPress={() => replaceSheet(<SplitSheet experience={experience} onSplit={onSplit} />)}
          />
        </CardList>
      </FittedSheetPage>
    </Sheet>
  );
}
