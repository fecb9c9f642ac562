import Merge from 'lucide-react-native/icons/merge';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo, type ReactNode } from 'react';
import { useDeleteAction } from '../../components/actions/useDeleteAction';
import { hasDoseOf } from '../../domain/pins/pins';
import type { CustomSubstance } from '../../domain/schemas/customSubstance';
import { describeDeletionBlocker } from '../../domain/substances/deleteSubstance';
import { getSubstanceKey } from '../../domain/substances/substance';
import { useStore, useStoreState } from '../../state/StoreContext';
import { deleteCustomSubstance } from '../../state/substanceActions';
import { CardList } from '../../ui/Card';
import { ErrorNotice } from '../../ui/feedback/Notice';
import { showToast } from '../../ui/feedback/toast';
import { ListRow } from '../../ui/lists/ListRow';
import { Footnote, Section } from '../../ui/Section';
import { useOpenSheet } from '../../ui/sheet/sheetContexts';
import { MergeSheet } from './MergeSheet';

interface RemovalActionsProps {
  substance: CustomSubstance;
  onRemoved: () => void;
}

export function RemovalActions({ substance, onRemoved }: RemovalActionsProps): ReactNode {
  const store = useStore();
  const openSheet = useOpenSheet();
  const journal = useStoreState((state) => state.journal);
  const drafts = useStoreState((state) => state.drafts);
  const deletionBlocker = useMemo(
    () => describeDeletionBlocker(substance, journal, drafts),
    [substance, journal, drafts],
  );

  async function deleteSubstance(): Promise<void> {
    await deleteCustomSubstance(store, substance);
    showToast('Substance deleted');
    onRemoved();
  }

  const substanceKey = getSubstanceKey(substance);
  const hasGoalsOrPins =
    journal.goals.some((goal) => goal.substanceKey === substanceKey) ||
    journal.pins.some((pin) => hasDoseOf(pin, substanceKey));
  const [requestDeletion, { errorMessage }] = useDeleteAction({
    confirmTitle: hasGoalsOrPins
      ? 'Delete this substance with its goals, pins and custom units?'
      : 'Delete this substance and its custom units?',
    onDelete: deleteSubstance,
  });

  return (
    <Section title="Merge or delete">
      <CardList>
        <ListRow
          icon={Merge}
          label="Merge into another substance"
          onPress={() => openSheet(<MergeSheet source={substance} onMerged={onRemoved} />)}
        />
        {deletionBlocker === null && (
          <ListRow icon={Trash} label="Delete substance" isDestructive onPress={requestDeletion} />
        )}
      </CardList>
      {deletionBlocker !== null && <Footnote>{deletionBlocker}</Footnote>}
      {errorMessage !== null && <ErrorNotice message={errorMessage} />}
    </Section>
  );
}
