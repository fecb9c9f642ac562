import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';
import { useStackNavigation } from '../../navigation/routes';
import { dismissToasts } from '../../ui/feedback/toast';
import { useConfirmDiscard } from '../actions/useConfirm';

/**
 * Asks before the screen is removed while `hasChanges`. Call `releaseGuard` after saving, before
 * navigating away.
 */
export function useDiscardGuard(
  hasChanges: boolean,
  onDiscard?: () => void,
): { releaseGuard: () => void } {
  const navigation = useStackNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isReleasedRef = useRef(false);

  async function handleRemoval(action: NavigationAction): Promise<void> {
    if (isReleasedRef.current) {
      navigation.dispatch(action);
    } else if (await confirmDiscard()) {
      // A remaining toast would describe a change that has just been discarded.
      dismissToasts();
      onDiscard?.();
      navigation.dispatch(action);
    }
  }

  usePreventRemove(hasChanges, ({ data }) => void handleRemoval(data.action));

  return {
    releaseGuard() {
      isReleasedRef.current = true;
    },
  };
}
