import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HOURS_PER_DAY } from '../domain/time/durations';
import type { Formatter } from '../locale/formatter';
import { updateSettings } from '../state/settingsActions';
import { useFormatter, useStore, useStoreState } from '../state/StoreContext';
import { Touchable } from '../ui/controls/Touchable';
import { ErrorNotice } from '../ui/feedback/Notice';
import { Row } from '../ui/layout';
import { Footnote } from '../ui/Section';
import { Sheet } from '../ui/sheet/Sheet';
import { useCurrentSheet } from '../ui/sheet/sheetContexts';
import { FittedSheetPage } from '../ui/sheet/SheetPage';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../ui/theme/tokens';
import { useFontScale } from '../ui/useFontScale';
import { useSaveAction } from './actions/useAsyncAction';

export const DAY_START_TITLE = 'My day starts at';
const HOURS = Array.from({ length: HOURS_PER_DAY }, (_, hour) => hour);
/** Fits "Midnight" at the default text size. Larger text gives the grid fewer columns. */
const MIN_OPTION_WIDTH = 66;

export function formatDayStart(hour: number, formatter: Formatter): string {
  return hour === 0 ? 'Midnight' : formatter.formatHour(hour);
}

interface HourOptionProps {
  hour: number;
  isSelected: boolean;
  onSelect: (hour: number) => void;
}

function HourOption({ hour, isSelected, onSelect }: HourOptionProps): ReactNode {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const minWidth = MIN_OPTION_WIDTH * useFontScale();
  const backgroundColor = isSelected ? colors.accent : colors.surface;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect(hour)}
      style={[styles.option, { minWidth, backgroundColor }]}
    >
      <Text variant="footnote" weight="medium" color={isSelected ? 'onAccent' : 'text'} isTabular>
        {formatDayStart(hour, formatter)}
      </Text>
    </Touchable>
  );
}

export function DayStartSheet(): ReactNode {
  const store = useStore();
  const selectedHour = useStoreState((state) => state.journal.settings.dayStartHour);
  const { closeSheet } = useCurrentSheet();
  const [saveHour, { errorMessage }] = useSaveAction(async (dayStartHour: number) => {
    await updateSettings(store, { dayStartHour });
    closeSheet();
  });
  return (
    <Sheet>
      <FittedSheetPage title={DAY_START_TITLE}>
        <Text variant="subhead" style={styles.introduction}>
          Times between midnight and the hour you choose count as the day before.
        </Text>
        {errorMessage !== null && <ErrorNotice message={errorMessage} />}
        <Row role="radiogroup" aria-label={DAY_START_TITLE} gap="sm" canWrap>
          {HOURS.map((hour) => (
            <HourOption
              key={hour}
              hour={hour}
              isSelected={hour === selectedHour}
              onSelect={saveHour}
            />
          ))}
        </Row>
        <Footnote>
          Applies to Journal, the streak, Calendar, Stats and today’s mood, also for past doses.
          Logged times and saved moods don’t change.
        </Footnote>
      </FittedSheetPage>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.xs },
  option: {
    flexBasis: '21%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: RADII.control,
  },
});
