import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useContext, useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
// On Android, the toast library's own gestures can take a press from React Native's `Pressable`.
import { Pressable } from 'react-native-gesture-handler';
import { FadeInDown, FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';
import { IsHiddenContext } from '../accessibility/IsHiddenContext';
import { useAnnouncement } from '../accessibility/useAnnouncement';
import { useGuardedPress } from '../controls/DoubleTapGuard';
import { Icon } from '../graphics/Icon';
import { Row } from '../layout';
import { Text } from '../Text';
import { useTheme } from '../theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/tokens';

const ERROR_TOASTER_ID = 'errors';
const BOTTOM_ANIMATION = { enter: FadeInDown, exit: FadeOut };
const TOP_ANIMATION = { enter: FadeInUp, exit: FadeOut };
const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

/** Clears the tab bar and the primary action above it. */
const BOTTOM_OFFSET = 140;

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastProps {
  message: string;
  /** Shown in place of `message`, which is still announced. */
  summary?: string;
  isError?: boolean;
  action?: ToastAction;
}

function ActionButton({ label, onPress }: ToastAction): ReactNode {
  const handlePress = useGuardedPress(() => {
    dismissToasts();
    onPress();
  });
  return (
    <Pressable
      role="button"
      // TalkBack presses at (0, 0), which gesture-handler counts as outside without a `hitSlop`.
      hitSlop={SPACING.sm}
      onPress={handlePress}
      style={({ pressed }) => [styles.action, pressed && styles.pressed]}
    >
      <Text weight="bold" color="surface">
        {label}
      </Text>
    </Pressable>
  );
}

function Toast({ message, summary, isError = false, action }: ToastProps): ReactNode {
  const { colors } = useTheme();
  const isHidden = useContext(IsHiddenContext);
  const handleMessagePress = useGuardedPress(dismissToasts);
  useAnnouncement(message);
  // The library wraps a toast in a live region, whose text Android could speak.
  if (isHidden) {
    return null;
  }
  return (
    <Row
      gap="md"
      style={[styles.toast, { backgroundColor: isError ? colors.danger : colors.text }]}
    >
      <Icon icon={isError ? CircleAlert : CircleCheck} color="surface" />
      {/* A tap uncovers the control beneath the toast. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={handleMessagePress}
        style={styles.message}
      >
        <Text variant="subhead" weight="medium" color="surface">
          {summary ?? message}
        </Text>
      </Pressable>
      {action !== undefined && <ActionButton {...action} />}
    </Row>
  );
}

/** A toast replaces the one before it, so a success and a failure never show together. */
let latestToast: { id: string | number; isError: boolean } | null = null;

function dismissLatestToast(): void {
  if (latestToast !== null) {
    toast.dismiss(latestToast.id);
    latestToast = null;
  }
}

export function dismissErrorToast(): void {
  if (latestToast?.isError) {
    dismissLatestToast();
  }
}

export function showToast(message: string, action?: ToastAction): void {
  dismissLatestToast();
  const durationMs = action === undefined ? DURATION_MS : DURATION_WITH_ACTION_MS;
  const id = toast.custom(<Toast message={message} action={action} />, { duration: durationMs });
  latestToast = { id, isError: false };
}

/** Shown at the top, where the keyboard of the form that failed cannot cover it. */
export function showErrorToast(message: string, summary?: string): void {
  dismissLatestToast();
  const id = toast.custom(<Toast message={message} summary={summary} isError />, {
    duration: DURATION_MS,
    toasterId: ERROR_TOASTER_ID,
  });
  latestToast = { id, isError: true };
}

export function dismissToasts(): void {
  toast.dismiss();
  latestToast = null;
}

/** A full-window overlay would draw above the lock screen and confine VoiceOver to the toast. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  // The library keeps toasts in module state, and would show them in the next host.
  useEffect(() => dismissToasts, []);
  return (
    <>
      <Toaster
        position="bottom-center"
        animation={BOTTOM_ANIMATION}
        offset={insets.bottom + BOTTOM_OFFSET}
        visibleToasts={1}
        fullWindowOverlay={false}
      />
      <Toaster
        id={ERROR_TOASTER_ID}
        position="top-center"
        animation={TOP_ANIMATION}
        visibleToasts={1}
        fullWindowOverlay={false}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.button,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  message: { flex: 1, paddingVertical: SPACING.lg },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
});
