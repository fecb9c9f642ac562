import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { useAsyncAction } from '../../../components/actions/useAsyncAction';
import { useDeleteAction } from '../../../components/actions/useDeleteAction';
import { useUndoToast } from '../../../components/actions/useUndoToast';
import { findExperience } from '../../../domain/journal/snapshot';
import { useStackNavigation } from '../../../navigation/routes';
import { useCloseScreen } from '../../../navigation/useCloseScreen';
import { deleteExperience, updateExperience } from '../../../state/experienceActions';
import { useStore, useStoreState } from '../../../state/StoreContext';
import { IconButton } from '../../../ui/controls/IconButton';
import { Row } from '../../../ui/layout';
import { useOpenSheet } from '../../../ui/sheet/sheetContexts';
import { SPACING } from '../../../ui/theme/tokens';
import { useSaveTextFile } from '../reflection/useSaveTextFile';
import { MoreActionsSheet } from './MoreActionsSheet';

/** The buttons in the navigation header of the detail screen. */
export const ExperienceHeaderActions = memo(function ExperienceHeaderActions({
  experienceId,
}: {
  experienceId: string;
}): ReactNode {
  const store = useStore();
  const navigation = useStackNavigation();
  const closeScreen = useCloseScreen();
  const showUndoToast = useUndoToast();
  const openSheet = useOpenSheet();
  const saveTextFile = useSaveTextFile();
  const experience = useStoreState(({ journal }) => findExperience(journal, experienceId));

  const [toggleFavorite] = useAsyncAction(() =>
    updateExperience(store, experienceId, ({ isFavorite }) => ({ isFavorite: !isFavorite })),
  );
  const [requestDeletion] = useDeleteAction({
    confirmTitle: 'Delete this experience?',
    isUndoable: true,
    onDelete: async () =>
      showUndoToast('Experience deleted', await deleteExperience(store, experienceId)),
  });

  if (experience === undefined) {
    return null;
  }
  const { record } = experience;
  return (
    <Row style={{ paddingHorizontal: SPACING.xs }}>
      <IconButton
        icon={Star}
        label={record.isFavorite ? 'Remove from favorites' : 'Add to favorites'}
        isFilled={record.isFavorite}
        onPress={toggleFavorite}
      />
      <IconButton
        icon={Pencil}
        label="Edit experience"
        onPress={() => navigation.navigate('ExperienceEditor', { experienceId })}
      />
      <IconButton icon={Trash} label="Delete experience" onPress={requestDeletion} />
      <IconButton
        icon={Ellipsis}
        label="More actions"
        onPress={() =>
          openSheet(
            <MoreActionsSheet
              experience={experience}
              onSplit={closeScreen}
              onSaveTextFile={() => saveTextFile(experience, record.notes)}
            />,
          )
        }
      />
    </Row>
  );
});
