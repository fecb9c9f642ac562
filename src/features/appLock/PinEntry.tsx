import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAsyncAction } from '../../components/actions/useAsyncAction';
import { PIN_LENGTH } from '../../domain/appLock/pin';
import { useAnnouncement } from '../../ui/accessibility/useAnnouncement';
import { FieldError } from '../../ui/fields/FieldError';
import { IconTile } from '../../ui/graphics/IconTile';
import { Column } from '../../ui/layout';
import { useIsShortWindow } from '../../ui/screen/useIsShortWindow';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { Keypad } from './Keypad';
import { PinDots } from './PinDots';

function RetryCountdown({ remainingSeconds }: { remainingSeconds: number }): ReactNode {
  const minutes = Math.floor(remainingSeconds / 60);
  const seconds = String(remainingSeconds % 60).padStart(2, '0');
  return (
    <Column gap="xs" align="center">
      <FieldError message="Too many wrong attempts" />
      <Text role="timer" weight="semibold" align="center" isTabular>
        Try again in {minutes}:{seconds}
      </Text>
    </Column>
  );
}

interface PinStatusProps {
  hint: string;
  errorMessage: string | null;
  retryDelaySeconds: number;
}

function PinStatus({ hint, errorMessage, retryDelaySeconds }: PinStatusProps): ReactNode {
  if (retryDelaySeconds > 0) {
    return <RetryCountdown remainingSeconds={retryDelaySeconds} />;
  }
  if (errorMessage !== null) {
    return <FieldError message={errorMessage} />;
  }
  return (
    <Text
      variant="subhead"
      color="secondaryText"
      align="center"
      maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
    >
      {hint}
    </Text>
  );
}

interface PinEntryProps {
  title: string;
  hint: string;
  retryDelaySeconds?: number;
  /** Called at the last digit. Resolves to the reason for rejecting `pin`, or null. */
  onSubmit: (pin: string) => Promise<string | null>;
}

export function PinEntry({
  title,
  hint,
  retryDelaySeconds = 0,
  onSubmit,
}: PinEntryProps): ReactNode {
  const isShortWindow = useIsShortWindow();
  const [digits, setDigits] = useState('');
  const [rejectionMessage, setRejectionMessage] = useState<string | null>(null);
  const [submitPin, { isPending, errorMessage: failureMessage }] = useAsyncAction(
    async (pin: string) => setRejectionMessage(await onSubmit(pin)),
  );
  const errorMessage = digits === '' ? (rejectionMessage ?? failureMessage) : null;
  useAnnouncement(title);

  function appendDigit(digit: string): void {
    if (isPending) {
      return;
    }
    const nextDigits = digits + digit;
    setRejectionMessage(null);
    if (nextDigits.length < PIN_LENGTH) {
      setDigits(nextDigits);
    } else {
      setDigits('');
      submitPin(nextDigits);
    }
  }

  return (
    <>
      <Column gap="md" align="center" justify="center" style={styles.prompt}>
        {!isShortWindow && <IconTile icon={Lock} size={56} />}
        <Text role="heading" variant="title" align="center" fitsOneLine>
          {title}
        </Text>
        <PinDots
          digitCount={isPending ? PIN_LENGTH : digits.length}
          hasError={errorMessage !== null}
        />
        <Column align="center" style={styles.status}>
          <PinStatus
            hint={hint}
            errorMessage={errorMessage}
            retryDelaySeconds={retryDelaySeconds}
          />
        </Column>
      </Column>
      <Keypad
        isDisabled={retryDelaySeconds > 0}
        onDigit={appendDigit}
        onBackspace={() => setDigits(digits.slice(0, -1))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1 },
  // Reserves two lines, so that the dots do not move when a message appears.
  status: { minHeight: 48, alignSelf: 'stretch' },
});
