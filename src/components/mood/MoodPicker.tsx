import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MOOD_LEVELS, type MoodLevel } from '../../domain/schemas/moodEntry';
import { MOOD_LABELS } from '../../locale/moodLabels';
import { Touchable } from '../../ui/controls/Touchable';
import { Row } from '../../ui/layout';
import { Pulse } from '../../ui/motion/Pulse';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme/ThemeContext';
import { RADII, SPACING } from '../../ui/theme/tokens';
import { MoodFace } from './MoodFace';

export function LevelLabel({
  label,
  isSelected,
}: {
  label: string;
  isSelected: boolean;
}): ReactNode {
  return (
    <Text
      variant="caption"
      color={isSelected ? 'text' : 'secondaryText'}
      weight={isSelected ? 'bold' : 'regular'}
      // Five labels at a large scale do not fit a 320-point screen.
      maxFontSizeMultiplier={1.5}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {label}
    </Text>
  );
}

interface MoodPickerProps {
  /** `button` where a face opens another screen. */
  optionRole: 'button' | 'radio';
  selectedMood: MoodLevel | null;
  onSelect: (mood: MoodLevel) => void;
}

/** The five faces with their labels, for the body of a `Card`. */
export function MoodPicker({ optionRole, selectedMood, onSelect }: MoodPickerProps): ReactNode {
  const { colors } = useTheme();
  const isRadioGroup = optionRole === 'radio';
  return (
    <Row role={isRadioGroup ? 'radiogroup' : 'group'} aria-label="Mood" style={styles.options}>
      {MOOD_LEVELS.map((mood) => {
        const isSelected = mood === selectedMood;
        return (
          <Touchable
            key={mood}
            role={optionRole}
            aria-label={MOOD_LABELS[mood]}
            aria-checked={isRadioGroup ? isSelected : undefined}
            onPress={() => onSelect(mood)}
            style={styles.option}
          >
            <Pulse
              trigger={isSelected}
              style={[styles.ring, { borderColor: isSelected ? colors.text : colors.surface }]}
            >
              <MoodFace mood={mood} size={46} />
            </Pulse>
            <LevelLabel label={MOOD_LABELS[mood]} isSelected={isSelected} />
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -SPACING.sm },
  option: { flex: 1, alignItems: 'center', gap: SPACING.xxs },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADII.pill },
});
