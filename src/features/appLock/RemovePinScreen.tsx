import type { ReactNode } from 'react';
import type { StackScreenProps } from '../../navigation/routes';
import { removePin } from '../../state/appLockActions';
import { useStore } from '../../state/StoreContext';
import { showToast } from '../../ui/feedback/toast';
import { Screen } from '../../ui/screen/Screen';
import { CurrentPinEntry } from './CurrentPinEntry';

export function RemovePinScreen({ navigation }: StackScreenProps<'RemovePin'>): ReactNode {
  const store = useStore();

  async function disableAppLock(): Promise<void> {
    await removePin(store);
    showToast('App lock is off');
    navigation.popTo('Settings');
  }

  return (
    <Screen>
      <CurrentPinEntry hint="The app will then open without a PIN." onVerified={disableAppLock} />
    </Screen>
  );
}
