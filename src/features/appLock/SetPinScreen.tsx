import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Button } from '../../ui/controls/Button';
import { IconIllustration } from '../../ui/graphics/IconIllustration';
import { Column } from '../../ui/layout';
import { IconList } from '../../ui/lists/IconList';
import { Screen } from '../../ui/screen/Screen';
import { useIsShortWindow } from '../../ui/screen/useIsShortWindow';
import { Text } from '../../ui/Text';
import { NewPinEntry } from './NewPinEntry';

const POINTS = [
  {
    icon: KeyRound,
    title: 'There is no reset',
    text: 'A forgotten PIN can only be cleared by deleting all data.',
  },
  {
    icon: Smartphone,
    title: 'It guards the screen',
    text: 'It keeps out someone who picks up your phone. It doesn’t encrypt your journal.',
  },
  {
    icon: Timer,
    title: 'It locks when you leave',
    text: 'At once, or after a time you choose.',
  },
];

export function SetPinScreen(): ReactNode {
  const isShortWindow = useIsShortWindow();
  const [hasReadIntroduction, setHasReadIntroduction] = useState(false);
  if (hasReadIntroduction) {
    return (
      <Screen>
        <NewPinEntry successMessage="App lock is on" />
      </Screen>
    );
  }
  return (
    <Screen footer={<Button label="Set a PIN" onPress={() => setHasReadIntroduction(true)} />}>
      <Column gap="xl">
        <Column gap="md" align="center">
          {!isShortWindow && <IconIllustration icon={Lock} />}
          <Text role="heading" variant="title" align="center">
            Lock with a PIN
          </Text>
        </Column>
        <Card>
          <IconList items={POINTS} />
        </Card>
      </Column>
    </Screen>
  );
}
