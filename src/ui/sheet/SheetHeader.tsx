import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useScreenReaderFocus } from '../accessibility/useScreenReaderFocus';
import { IconButton } from '../controls/IconButton';
import { TextButton } from '../controls/TextButton';
import { Row } from '../layout';
import { MAX_COMPACT_FONT_SCALE, Text } from '../Text';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/tokens';
import { useCurrentSheet, useRequestClose } from './sheetContexts';

export interface SheetHeaderProps {
  title: string;
  /** There is nothing to cancel, so the button reads Close. */
  isReadOnly?: boolean;
  /** Set on an inner page. It replaces Cancel, and handles Android Back. */
  onBack?: () => void;
  /** An `IconButton` at the end of the header. */
  action?: ReactNode;
}

export function SheetHeader({
  title,
  isReadOnly = false,
  onBack,
  action,
}: SheetHeaderProps): ReactNode {
  const { subscribeToBackButton } = useCurrentSheet();
  const requestClose = useRequestClose();
  const titleRef = useScreenReaderFocus();

  const goBack = onBack ?? requestClose;
  const handleBackButton = useEffectEvent(() => {
    goBack();
  });
  useEffect(() => subscribeToBackButton(() => handleBackButton()), [subscribeToBackButton]);

  return (
    <Row style={styles.header}>
      <Row style={styles.leading}>
        {onBack === undefined ? (
          <TextButton label={isReadOnly ? 'Close' : 'Cancel'} onPress={requestClose} />
        ) : (
          <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
        )}
      </Row>
      <Text
        ref={titleRef}
        role="heading"
        weight="semibold"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <Row justify="flex-end" style={[styles.trailing, action !== undefined && styles.action]}>
        {action}
      </Row>
    </Row>
  );
}

const SIDE_WIDTH = 80;

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.xs },
  leading: { minWidth: SIDE_WIDTH, paddingLeft: SPACING.xs },
  title: { flexGrow: 1 },
  // Centers the title, and shrinks first when the text is large.
  trailing: { width: SIDE_WIDTH, minWidth: SPACING.lg, flexShrink: 100 },
  action: { minWidth: MIN_TOUCH_SIZE + SPACING.sm, paddingRight: SPACING.sm },
});
