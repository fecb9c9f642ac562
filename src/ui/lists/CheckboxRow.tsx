import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../graphics/Icon';
import { Pulse } from '../motion/Pulse';
import { useTheme } from '../theme/ThemeContext';
import { RowContent, type RowContentProps } from './ListRow';

interface CheckboxRowProps extends Pick<RowContentProps, 'label' | 'description'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ isChecked, onChange, ...content }: CheckboxRowProps): ReactNode {
  const { colors } = useTheme();
  const boxStyle = isChecked
    ? { backgroundColor: colors.accent }
    : { borderWidth: 2, borderColor: colors.controlBorder };
  // The key keeps a row that a list recycles from pulsing.
  const checkbox = (
    <Pulse key={content.label} trigger={isChecked} style={[styles.box, boxStyle]}>
      {isChecked && <Icon icon={Check} color="onAccent" size={16} />}
    </Pulse>
  );
  return (
    <Touchable
      role="checkbox"
      aria-label={content.label}
      aria-checked={isChecked}
      accessibilityHint={content.description}
      onPress={() => onChange(!isChecked)}
    >
      <RowContent {...content} leading={checkbox} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { width: 24, height: 24, borderRadius: 7, alignItems: 'center', justifyContent: 'center' },
});
