import { useEffect, useState, type ReactNode } from 'react';
import type { StackScreenProps } from '../../navigation/routes';
import { Screen } from '../../ui/screen/Screen';
import { CurrentPinEntry } from './CurrentPinEntry';
import { NewPinEntry } from './NewPinEntry';

export function ChangePinScreen({ navigation }: StackScreenProps<'ChangePin'>): ReactNode {
  const [isVerified, setIsVerified] = useState(false);
  // The screen stays mounted in a hidden tab, where the verification must not stay valid.
  useEffect(() => navigation.addListener('blur', () => setIsVerified(false)), [navigation]);
  return (
    <Screen>
      {isVerified ? (
        <NewPinEntry successMessage="PIN changed" />
      ) : (
        <CurrentPinEntry
          hint="You can then choose a new one."
          onVerified={() => setIsVerified(true)}
        />
      )}
    </Screen>
  );
}
