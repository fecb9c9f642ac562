import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { useTheme } from '../theme/ThemeContext';
import { RowContent, type RowContentProps } from './ListRow';

interface SwitchRowProps extends Pick<RowContentProps, 'label' | 'description' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the touch target, since the system switch is under 44 points high. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={content.label}
      aria-checked={isOn}
      accessibilityHint={content.description}
      onPress={() => onChange(!isOn)}
    >
      <RowContent {...content}>
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            trackColor={{ false: colors.controlBorder, true: colors.accent }}
            thumbColor={colors.switchThumb}
          />
        </View>
      </RowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
