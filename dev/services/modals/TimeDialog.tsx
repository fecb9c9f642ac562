import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import type { PickedTime } from '../../../src/services/services';
import { Separator } from '../../../src/ui/Card';
import { Button } from '../../../src/ui/controls/Button';
import { IconButton } from '../../../src/ui/controls/IconButton';
import { Row } from '../../../src/ui/layout';
import { Text } from '../../../src/ui/Text';
import { Dialog } from './Dialog';
import { OptionGrid } from './OptionGrid';

const HOURS = Array.from({ length: 24 }, (_, index) => index);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

function padDigits(value: number): string {
  return String(value).padStart(2, '0');
}

interface TimeDialogProps {
  initialTime: PickedTime;
  onClose: (time: PickedTime | null) => void;
}

export function TimeDialog({ initialTime, onClose }: TimeDialogProps): ReactNode {
  const [hour, setHour] = useState(initialTime.hour);
  const [minute, setMinute] = useState(initialTime.minute);
  return (
    <Dialog label="Choose a time">
      <Row justify="center" gap="md">
        <IconButton
          icon={Minus}
          label="One minute earlier"
          isDisabled={minute === 0}
          isRepeatable
          onPress={() => setMinute(minute - 1)}
        />
        <Text variant="largeTitle" isTabular>
          {padDigits(hour)}:{padDigits(minute)}
        </Text>
        <IconButton
          icon={Plus}
          label="One minute later"
          isDisabled={minute === 59}
          isRepeatable
          onPress={() => setMinute(minute + 1)}
        />
      </Row>
      <OptionGrid
        columnCount={6}
        options={HOURS.map((value) => ({
          text: padDigits(value),
          accessibilityLabel: `Hour ${value}`,
          isSelected: value === hour,
          onPress: () => setHour(value),
        }))}
      />
      <Separator />
      <OptionGrid
        columnCount={6}
        options={MINUTES.map((value) => ({
          text: `:${padDigits(value)}`,
          accessibilityLabel: `Minute ${value}`,
          isSelected: value === minute,
          onPress: () => setMinute(value),
        }))}
      />
      <Row gap="sm">
        <Button label="Cancel" variant="text" isFlexible onPress={() => onClose(null)} />
        <Button label="Done" isFlexible onPress={() => onClose({ hour, minute })} />
      </Row>
    </Dialog>
  );
}
