import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SubstanceDots } from '../../../components/substance/SubstanceDots';
import { isExperience } from '../../../domain/journal/journalEntries';
import type { LocalDate } from '../../../domain/time/localDate';
import { describeLevel } from '../../../locale/moodLabels';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { joinLabelParts } from '../../../ui/accessibility/joinLabelParts';
import { Touchable } from '../../../ui/controls/Touchable';
import { Dot } from '../../../ui/graphics/Dot';
import { Row } from '../../../ui/layout';
import { Pulse } from '../../../ui/motion/Pulse';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { MOOD_COLORS, RADII, type ColorName } from '../../../ui/theme/tokens';
import { hasOnlyUpcomingUse, type CalendarDay } from './calendarMonth';

function getNumberColor({ date, moodEntry }: CalendarDay, today: LocalDate): ColorName {
  if (moodEntry !== null) {
    return 'onMood';
  }
  if (date === today) {
    return 'accent';
  }
  return date > today ? 'secondaryText' : 'text';
}

interface DayCellProps {
  day: CalendarDay;
  isSelected: boolean;
  onSelect: (date: LocalDate) => void;
}

export const DayCell = memo(function DayCell({
  day,
  isSelected,
  onSelect,
}: DayCellProps): ReactNode {
  const { date, moodEntry, entries, hiddenEntries, substanceKeys } = day;
  const experienceCount = entries.filter(isExperience).length;
  const { colors } = useTheme();
  const formatter = useFormatter();
  const today = useStoreState((state) => state.today);
  const isToday = date === today;
  const numberColor = getNumberColor(day, today);
  const labelParts = [
    formatter.formatDate(date, 'full'),
    isToday && 'today',
    moodEntry !== null && describeLevel('mood', moodEntry.mood),
    experienceCount > 0 && formatter.formatCount(experienceCount, 'experience'),
    entries.length > experienceCount && 'daily log',
    hasOnlyUpcomingUse(day) && 'upcoming',
    hiddenEntries.length > 0 &&
      `${formatter.formatInteger(hiddenEntries.length)} hidden by the filter`,
  ];

  return (
    <Touchable
      aria-label={joinLabelParts(labelParts)}
      aria-selected={isSelected}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      <Pulse
        trigger={isSelected}
        style={[styles.frame, isSelected && styles.selectedFrame, { borderColor: colors.text }]}
      >
        <View
          style={[
            styles.tile,
            isSelected && styles.selectedTile,
            moodEntry !== null && { backgroundColor: MOOD_COLORS[moodEntry.mood] },
          ]}
        >
          <Text
            color={numberColor}
            weight={isToday ? 'bold' : 'medium'}
            maxFontSizeMultiplier={1.2}
          >
            {formatter.formatDate(date, 'day')}
          </Text>
          {isToday && (
            <View style={[styles.todayMarker, { backgroundColor: colors[numberColor] }]} />
          )}
        </View>
      </Pulse>
      <Row gap="xxs" style={styles.dots}>
        <SubstanceDots substanceKeys={substanceKeys} />
        {hasOnlyUpcomingUse(day) && <Dot color={colors.secondaryText} isHollow />}
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', paddingTop: 6 },
  frame: { width: '88%', maxWidth: 40 },
  selectedFrame: { padding: 1.5, borderWidth: 2, borderRadius: RADII.control },
  // The frame cannot set `aspectRatio`, which Yoga applies before `maxWidth`.
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
  selectedTile: { borderRadius: 9 },
  todayMarker: { position: 'absolute', bottom: '12%', width: 12, height: 2, borderRadius: 1 },
  dots: { height: 10 },
});
