import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { OptionRow } from '../../components/forms/OptionRow';
import { MINUTE_MS } from '../../domain/time/durations';
import { useStackNavigation } from '../../navigation/routes';
import { setLockTimeout } from '../../state/appLockActions';
import { useStore, useStoreState } from '../../state/StoreContext';
import { CardList } from '../../ui/Card';
import { ListRow } from '../../ui/lists/ListRow';
import { SwitchRow } from '../../ui/lists/SwitchRow';

const TIMEOUT_OPTIONS = [
  { value: 0, label: 'Immediately' },
  { value: MINUTE_MS, label: 'After 1 minute' },
  { value: 5 * MINUTE_MS, label: 'After 5 minutes' },
  { value: 15 * MINUTE_MS, label: 'After 15 minutes' },
];

export function AppLockSettings(): ReactNode {
  const store = useStore();
  const navigation = useStackNavigation();
  const appLock = useStoreState((state) => state.appLock);
  return (
    <CardList>
      <SwitchRow
        icon={Lock}
        label="App lock"
        isOn={appLock !== null}
        onChange={(isOn) => navigation.navigate(isOn ? 'SetPin' : 'RemovePin')}
      />
      {appLock !== null && (
        <OptionRow
          icon={Timer}
          title="Auto-lock"
          footnote="Counted from when you leave the app or the screen turns off. The app also locks each time it starts."
          options={TIMEOUT_OPTIONS}
          value={appLock.timeoutMs}
          onSave={(timeoutMs) => setLockTimeout(store, timeoutMs)}
        />
      )}
      {appLock !== null && (
        <ListRow
          icon={KeyRound}
          label="Change PIN"
          onPress={() => navigation.navigate('ChangePin')}
        />
      )}
    </CardList>
  );
}
