import { useState, type ReactNode } from 'react';
import { useStackNavigation } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { setPin } from '../../state/appLockActions';
import { useStore } from '../../state/StoreContext';
import { showToast } from '../../ui/feedback/toast';
import { PinEntry } from './PinEntry';

/** Asks for a PIN twice, stores it and returns to Settings. */
export function NewPinEntry({ successMessage }: { successMessage: string }): ReactNode {
  const store = useStore();
  const { random } = useServices();
  const navigation = useStackNavigation();
  const [unconfirmedPin, setUnconfirmedPin] = useState<string | null>(null);

  async function submitPin(pin: string): Promise<string | null> {
    if (unconfirmedPin === null) {
      setUnconfirmedPin(pin);
      return null;
    }
    if (pin !== unconfirmedPin) {
      setUnconfirmedPin(null);
      return 'The PINs didn’t match. Start again.';
    }
    await setPin(store, pin, random);
    showToast(successMessage);
    navigation.popTo('Settings');
    return null;
  }

  const promptProps =
    unconfirmedPin === null
      ? { title: 'Choose a new PIN', hint: 'Enter six digits.' }
      : { title: 'Confirm your PIN', hint: 'Enter the same six digits again.' };
  return <PinEntry {...promptProps} onSubmit={submitPin} />;
}
