import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useAsyncAction } from '../../../components/useAsyncAction';
import { useDeleteAction } from '../../../components/useDeleteAction';
import { findExperience } from '../../../domain/journal/snapshot';
import { useStackNavigation } from '../../../navigation/routes';
import { deleteExperience, updateExperience } from '../../../state/experienceActions';
import { useStore, useStoreState } from '../../../state/StoreContext';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/layout';
import { SPACING } from '../../../ui/theme/tokens';
import { showToast } from '../../../ui/toast';

/** The buttons in the navigation header of the detail screen. */
export function ExperienceHeaderActions({ experienceId }: { experienceId: string }): ReactNode {
  const store = useStore();
  const navigation = useStackNavigation();
  const record = useStoreState(({ journal }) => findExperience(journal, experienceId)?.record);

  const toggleFavorite = useAsyncAction(() =>
    updateExperience(store, experienceId, ({ isFavorite }) => ({ isFavorite: !isFavorite })),
  );
  const deleteAction = useDeleteAction({
    confirmTitle: 'Delete this experience?',
    async onDelete() {
      await deleteExperience(store, experienceId);
      showToast('Experience deleted');
    },
  });

  if (record === undefined) {
    return null;
  }
  return (
    <Row style={{ paddingHorizontal: SPACING.xs }}>
      <IconButton
        icon={Star}
        label={record.isFavorite ? 'Remove from favorites' : 'Add to favorites'}
        isFilled={record.isFavorite}
        onPress={toggleFavorite.run}
      />
      <IconButton
        icon={Pencil}
        label="Edit experience"
        onPress={() => navigation.navigate('ExperienceEditor', { experienceId })}
      />
      <IconButton icon={Trash} label="Delete experience" onPress={deleteAction.run} />
    </Row>
  );
}
