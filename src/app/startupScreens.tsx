import BookOpen from 'lucide-react-native/icons/book-open';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ActivityIndicator } from 'react-native';
import { Button } from '../ui/controls/Button';
import { EmptyState } from '../ui/feedback/EmptyState';
import { IconIllustration } from '../ui/graphics/IconIllustration';
import { Column } from '../ui/layout';
import { StandaloneScreen } from '../ui/screen/Screen';
import { useTheme } from '../ui/theme/ThemeContext';

export function LoadingScreen(): ReactNode {
  const { colors } = useTheme();
  return (
    <StandaloneScreen>
      <Column
        accessible
        aria-label="Opening your journal"
        isFlexible
        gap="xl"
        align="center"
        justify="center"
      >
        <IconIllustration icon={BookOpen} />
        <ActivityIndicator color={colors.accent} />
      </Column>
    </StandaloneScreen>
  );
}

const STORAGE_FAILURE_MESSAGE =
  'The phone’s storage didn’t answer. Your entries have not been changed. If this repeats, check that the phone has free space.';
const UNEXPECTED_FAILURE_MESSAGE =
  'Something went wrong in the app. Your entries are still on this phone, and deleting the app would remove them. If this repeats, check for an update.';

interface StartupFailureScreenProps {
  isStorageFailure: boolean;
  onRetry: () => void;
}

export function StartupFailureScreen({
  isStorageFailure,
  onRetry,
}: StartupFailureScreenProps): ReactNode {
  return (
    <StandaloneScreen>
      <EmptyState
        illustration={<IconIllustration icon={CircleAlert} tone="warning" />}
        title="Couldn’t open your journal"
        message={isStorageFailure ? STORAGE_FAILURE_MESSAGE : UNEXPECTED_FAILURE_MESSAGE}
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </StandaloneScreen>
  );
}

export function NewerVersionScreen(): ReactNode {
  return (
    <StandaloneScreen>
      <EmptyState
        illustration={<IconIllustration icon={CircleArrowUp} />}
        title="Update the app"
        message="This journal was saved by a newer version. It has not been changed, and opens again after you update."
      />
    </StandaloneScreen>
  );
}

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <StandaloneScreen>
      <EmptyState
        illustration={<IconIllustration icon={CircleAlert} tone="warning" />}
        title="Something went wrong"
        message="This screen couldn’t be shown. Everything you saved is still on this phone."
      >
        <Button label="Back to Journal" onPress={resetErrorBoundary} />
      </EmptyState>
    </StandaloneScreen>
  );
}
