import DateTimePicker from '@react-native-community/datetimepicker';
import { useEffect, useState, type ReactNode } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../ui/controls/Button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeContext';
import { RADII, SPACING } from '../../ui/theme/tokens';
import { lifecycle } from '../lifecycle';
import type { PendingPick } from './iosDatePicker';

const MODES = {
  date: { title: 'Choose a date', display: 'inline' },
  time: { title: 'Choose a time', display: 'spinner' },
} as const;

export function IosDatePickerModal({ request, closePicker }: PendingPick): ReactNode {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const [value, setValue] = useState(request.value);
  const { title, display } = MODES[request.mode];
  const cancelPick = (): void => closePicker(null);

  // A modal would stay above the lock screen, so leaving the app cancels the pick.
  useEffect(() => lifecycle.subscribe(() => closePicker(null)), [closePicker]);

  return (
    <Modal transparent animationType="fade" onRequestClose={cancelPick}>
      <Column isFlexible justify="flex-end" style={{ backgroundColor: colors.backdrop }}>
        <Pressable aria-hidden onPress={cancelPick} style={StyleSheet.absoluteFill} />
        <Column
          // A flattened view is not the native parent of its children, and gets no escape gesture.
          collapsable={false}
          onAccessibilityEscape={cancelPick}
          style={[styles.panel, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
        >
          <Text role="heading" weight="semibold" align="center">
            {title}
          </Text>
          <DateTimePicker
            {...request}
            value={value}
            onValueChange={(_event, newValue) => setValue(newValue)}
            display={display}
            accentColor={colors.accent}
            themeVariant={isDark ? 'dark' : 'light'}
            testID="date-picker"
            style={styles.picker}
          />
          <Row gap="md" style={styles.actions}>
            <Button label="Cancel" variant="text" isFlexible onPress={cancelPick} />
            <Button label="Done" isFlexible onPress={() => closePicker(value)} />
          </Row>
        </Column>
      </Column>
    </Modal>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingTop: SPACING.xl,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  picker: { alignSelf: 'center', marginTop: SPACING.sm },
  actions: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
