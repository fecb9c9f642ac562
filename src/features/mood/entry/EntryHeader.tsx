import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useAsyncAction } from '../../../components/actions/useAsyncAction';
import { MoodFace } from '../../../components/mood/MoodFace';
import type { LocalDate } from '../../../domain/time/localDate';
import { formatLongDate } from '../../../locale/dateLabels';
import { MOOD_LABELS } from '../../../locale/moodLabels';
import { useServices } from '../../../services/ServicesContext';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Chip } from '../../../ui/controls/Chip';
import { FieldError } from '../../../ui/fields/FieldError';
import { Icon } from '../../../ui/graphics/Icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { applyOpacity, MOOD_COLORS, RADII, SPACING } from '../../../ui/theme/tokens';
import type { MoodFormControl } from './useMoodForm';

const FACE_SIZE = 56;

interface EntryHeaderProps {
  control: MoodFormControl;
  onChangeDate: (date: LocalDate) => void;
}

function DateField({ control, onChangeDate }: EntryHeaderProps): ReactNode {
  const { datePicker } = useServices();
  const formatter = useFormatter();
  const today = useStoreState((state) => state.today);
  const { field, fieldState } = useController({ control, name: 'date' });
  const dateText = formatLongDate(field.value, today, formatter);

  const [pickDate] = useAsyncAction(async () => {
    const date = await datePicker.pickDate({ initialDate: field.value, maximumDate: today });
    if (date !== null) {
      onChangeDate(date);
    }
  });

  return (
    <Column gap="sm" align="flex-start">
      <Chip
        label={formatter.formatRelativeDate(field.value, today)}
        accessibilityLabel={`Date, ${dateText}`}
        leading={<Icon icon={CalendarDays} size={16} />}
        trailing={<Icon icon={ChevronDown} color="secondaryText" size={16} />}
        onPress={pickDate}
      />
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

/** The selected mood, and the date of the entry. */
export function EntryHeader({ control, onChangeDate }: EntryHeaderProps): ReactNode {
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
        <DateField control={control} onChangeDate={onChangeDate} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  ring: { padding: SPACING.sm, borderRadius: RADII.pill },
  emptyFace: { width: FACE_SIZE, height: FACE_SIZE, borderRadius: RADII.pill },
  name: { paddingLeft: SPACING.xs },
});
