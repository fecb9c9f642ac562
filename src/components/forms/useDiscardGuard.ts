import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';
import { useStackNavigation } from '../../navigation/routes';
import { dismissToasts } from '../../ui/feedback/toast';
import { useAsyncAction } from '../actions/useAsyncAction';
import { useConfirmDiscard } from '../actions/useConfirm';

interface RemovalGuard {
  /** Call it after saving, before navigating away. */
  releaseGuard: () => void;
}

/** While `hasChanges`, the screen is removed only if `confirmRemoval` resolves to true. */
export function useRemovalGuard(
  hasChanges: boolean,
  confirmRemoval: () => Promise<boolean>,
): RemovalGuard {
  const navigation = useStackNavigation();
  const isReleasedRef = useRef(false);

  const [requestRemoval] = useAsyncAction(async (action: NavigationAction) => {
    if (await confirmRemoval()) {
      navigation.dispatch(action);
    }
  });

  usePreventRemove(hasChanges, ({ data: { action } }) =>
    isReleasedRef.current ? navigation.dispatch(action) : requestRemoval(action),
  );

  return {
    releaseGuard() {
      isReleasedRef.current = true;
    },
  };
}

/** Asks whether to discard the changes before the screen is removed. */
export function useDiscardGuard(hasChanges: boolean, onDiscard?: () => void): RemovalGuard {
  const confirmDiscard = useConfirmDiscard();
  return useRemovalGuard(hasChanges, async () => {
    const isConfirmed = await confirmDiscard();
    if (isConfirmed) {
      // A remaining toast would describe a change that has just been discarded.
      dismissToasts();
      onDiscard?.();
    }
    return isConfirmed;
  });
}
