import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MoodFace } from '../../../components/mood/MoodFace';
import { MOOD_LABELS } from '../../../domain/schemas/moodEntry';
import { Column } from '../../../ui/layout';
import { useIsShortWindow } from '../../../ui/screen/useIsShortWindow';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { applyOpacity, MOOD_COLORS, RADII, SPACING } from '../../../ui/theme/tokens';
import type { MoodFormControl } from './useMoodForm';

const FACE_SIZE = 80;
const SHORT_WINDOW_FACE_SIZE = 48;

export function SelectedMood({ control }: { control: MoodFormControl }): ReactNode {
  const { colors } = useTheme();
  const size = useIsShortWindow() ? SHORT_WINDOW_FACE_SIZE : FACE_SIZE;
  const mood = useWatch({ control, name: 'mood' });
  const ringColor = mood === null ? colors.controlBorder : MOOD_COLORS[mood];
  const ringStyle = [styles.ring, { backgroundColor: applyOpacity(ringColor, 0.12) }];
  return (
    <Column gap="xs" align="center">
      <View style={ringStyle}>
        <View style={ringStyle}>
          {mood === null ? (
            <Column
              align="center"
              justify="center"
              style={[
                styles.emptyFace,
                { width: size, height: size, backgroundColor: colors.surface },
              ]}
            >
              <Text aria-hidden variant="display" color="secondaryText" allowFontScaling={false}>
                ?
              </Text>
            </Column>
          ) : (
            <MoodFace mood={mood} size={size} />
          )}
        </View>
      </View>
      <Text role="heading" variant="title" align="center">
        {mood === null ? 'How was the day?' : MOOD_LABELS[mood]}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  ring: { padding: SPACING.md, borderRadius: RADII.pill },
  emptyFace: { borderRadius: RADII.pill },
});
