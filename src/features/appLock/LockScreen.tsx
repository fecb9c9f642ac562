import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { DeleteAllDataForm } from '../../components/DeleteAllDataForm';
import { useServices } from '../../services/ServicesContext';
import { unlockApp } from '../../state/appLockActions';
import { useStore } from '../../state/StoreContext';
import { Button } from '../../ui/controls/Button';
import { IconButton } from '../../ui/controls/IconButton';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/screen/Screen';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme/tokens';
import { CurrentPinEntry } from './CurrentPinEntry';

function ForgotPinPage({ onBack }: { onBack: () => void }): ReactNode {
  return (
    <>
      <Row style={styles.header}>
        <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
        <Text role="heading" weight="semibold" align="center" isFlexible style={styles.title}>
          Forgot PIN
        </Text>
      </Row>
      <DeleteAllDataForm
        title="A PIN can’t be reset"
        message="Only deleting every entry and setting clears it. This can’t be undone."
      />
    </>
  );
}

export function LockScreen(): ReactNode {
  const store = useStore();
  const { backButton } = useServices();
  const [hasForgottenPin, setHasForgottenPin] = useState(false);

  useEffect(() => Keyboard.dismiss(), []);
  // Subscribed on both pages, so that Back never reaches the sheets and screens beneath.
  useEffect(
    () =>
      backButton.subscribe(hasForgottenPin ? () => setHasForgottenPin(false) : backButton.exitApp),
    [backButton, hasForgottenPin],
  );

  return (
    <SafeAreaView style={styles.screen}>
      {hasForgottenPin ? (
        <ForgotPinPage onBack={() => setHasForgottenPin(false)} />
      ) : (
        <Screen>
          <CurrentPinEntry hint="Your journal is locked." onVerified={() => unlockApp(store)} />
          <Button label="Forgot PIN" variant="text" onPress={() => setHasForgottenPin(true)} />
        </Screen>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { padding: SPACING.sm },
  title: { marginRight: MIN_TOUCH_SIZE },
});
