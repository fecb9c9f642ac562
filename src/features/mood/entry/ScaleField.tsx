import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { LevelIcon } from '../../../components/mood/LevelIcon';
import { LevelLabel } from '../../../components/mood/MoodPicker';
import { MOOD_LEVELS, type OptionalScale } from '../../../domain/schemas/moodEntry';
import { describeLevel, LEVEL_LABELS } from '../../../locale/moodLabels';
import { Touchable } from '../../../ui/controls/Touchable';
import { Column, Row } from '../../../ui/layout';
import { Pulse } from '../../../ui/motion/Pulse';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../../ui/theme/tokens';
import type { MoodFormControl } from './useMoodForm';

const FIELD_TEXTS: Record<OptionalScale, { title: string; clearLabel: string }> = {
  sleep: { title: 'Sleep the night before', clearLabel: 'Clear sleep' },
  craving: { title: 'Craving', clearLabel: 'Clear craving' },
};

interface ScaleFieldProps {
  control: MoodFormControl;
  scale: OptionalScale;
}

/** A row for a `CardList`. A tap on the selected level clears it. */
export function ScaleField({ control, scale }: ScaleFieldProps): ReactNode {
  const { colors } = useTheme();
  const { field } = useController({ control, name: scale });
  const { title, clearLabel } = FIELD_TEXTS[scale];
  return (
    <Column>
      <Row gap="sm" justify="space-between" style={styles.header}>
        <Text role="heading" variant="subhead" weight="semibold" isFlexible>
          {title}
        </Text>
        {field.value === null ? (
          <Text variant="footnote" color="secondaryText">
            Optional
          </Text>
        ) : (
          <Touchable
            aria-label={clearLabel}
            onPress={() => field.onChange(null)}
            style={styles.clearButton}
          >
            <Text variant="subhead" weight="semibold" color="accent" align="right">
              Clear
            </Text>
          </Touchable>
        )}
      </Row>
      <Row role="radiogroup" aria-label={title} align="stretch" style={styles.options}>
        {MOOD_LEVELS.map((level) => {
          const isSelected = level === field.value;
          return (
            <Touchable
              key={level}
              role="radio"
              aria-label={describeLevel(scale, level)}
              aria-checked={isSelected}
              onPress={() => field.onChange(isSelected ? null : level)}
              style={[styles.option, isSelected && { backgroundColor: colors.accentBackground }]}
            >
              <Pulse trigger={isSelected}>
                <LevelIcon
                  scale={scale}
                  level={level}
                  size={24}
                  color={isSelected ? 'accent' : 'secondaryText'}
                />
              </Pulse>
              <LevelLabel label={LEVEL_LABELS[scale][level]} isSelected={isSelected} />
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE },
  clearButton: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  options: { marginHorizontal: -SPACING.sm, marginBottom: SPACING.sm },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
});
