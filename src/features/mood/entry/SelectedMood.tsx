import type { PropsWithChildren, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MoodFace } from '../../../components/mood/MoodFace';
import { MOOD_LABELS } from '../../../locale/moodLabels';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { applyOpacity, MOOD_COLORS, RADII, SPACING } from '../../../ui/theme/tokens';
import type { MoodFormControl } from './useMoodForm';

const FACE_SIZE = 56;

/** `children` are shown below the mood's name. */
export function SelectedMood({
  control,
  children,
}: PropsWithChildren<{ control: MoodFormControl }>): ReactNode {
  const { colors } = useTheme();
  const mood = useWatch({ control, name: 'mood' });
  const ringColor = mood === null ? colors.controlBorder : MOOD_COLORS[mood];
  const ringStyle = [styles.ring, { backgroundColor: applyOpacity(ringColor, 0.12) }];
  return (
    <Row gap="md">
      <View style={ringStyle}>
        <View style={ringStyle}>
          {mood === null ? (
            <Column
              align="center"
              justify="center"
              style={[styles.emptyFace, { backgroundColor: colors.surface }]}
            >
              <Text aria-hidden variant="title" color="secondaryText" allowFontScaling={false}>
                ?
              </Text>
            </Column>
          ) : (
            <MoodFace mood={mood} size={FACE_SIZE} />
          )}
        </View>
      </View>
      <Column isFlexible gap="xs">
        <Text role="heading" variant={mood === null ? 'heading' : 'title'} style={styles.name}>
          {mood === null ? 'How was the day?' : MOOD_LABELS[mood]}
        </Text>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  ring: { padding: SPACING.sm, borderRadius: RADII.pill },
  emptyFace: { width: FACE_SIZE, height: FACE_SIZE, borderRadius: RADII.pill },
  name: { paddingLeft: SPACING.xs },
});
