import Merge from 'lucide-react-native/icons/merge';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, type ReactNode } from 'react';
import { DELETE_FAILURE_MESSAGE, useAsyncAction } from '../../components/useAsyncAction';
import { useConfirm } from '../../components/useConfirm';
import type { CustomSubstance } from '../../domain/schemas/customSubstance';
import { describeDeletionBlocker } from '../../domain/substances/deleteSubstance';
import { useStore, useStoreState } from '../../state/StoreContext';
import { deleteCustomSubstance } from '../../state/substanceActions';
import { CardList } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { ErrorNotice } from '../../ui/Notice';
import { Footnote, Section } from '../../ui/Section';
import { useOpenSheet } from '../../ui/sheet/sheetContexts';
import { showToast } from '../../ui/toast';
import { MergeSheet } from './MergeSheet';

interface RemovalActionsProps {
  substance: CustomSubstance;
  onRemoved: () => void;
}

export function RemovalActions({ substance, onRemoved }: RemovalActionsProps): ReactNode {
  const store = useStore();
  const confirm = useConfirm();
  const openSheet = useOpenSheet();
  const journal = useStoreState((state) => state.journal);
  const drafts = useStoreState((state) => state.drafts);
  const deletionBlocker = useMemo(
    () => describeDeletionBlocker(substance, journal, drafts),
    [substance, journal, drafts],
  );

  const deletion = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: 'Delete this substance?',
      message: 'Its custom units are deleted too. This can’t be undone.',
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteCustomSubstance(store, substance);
      showToast('Substance deleted');
      onRemoved();
    }
  }, DELETE_FAILURE_MESSAGE);

  return (
    <Section title="Merge or delete">
      <CardList>
        <ListRow
          icon={Merge}
          label="Merge into another substance"
          onPress={() => openSheet(<MergeSheet source={substance} onMerged={onRemoved} />)}
        />
        {deletionBlocker === null && (
          <ListRow icon={Trash} label="Delete substance" isDestructive onPress={deletion.run} />
        )}
      </CardList>
      {deletionBlocker !== null && <Footnote>{deletionBlocker}</Footnote>}
      {deletion.errorMessage !== null && <ErrorNotice message={deletion.errorMessage} />}
    </Section>
  );
}
