import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useStackNavigation } from '../../navigation/routes';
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

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isReleasedRef.current) {
      navigation.dispatch(data.action);
    } else if (await confirmDiscard()) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  return {
    releaseGuard() {
      isReleasedRef.current = true;
    },
  };
}
