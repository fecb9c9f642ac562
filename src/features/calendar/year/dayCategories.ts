import { useSubstanceColors } from '../../../components/substance/useSubstanceColors';
import type { DaySummary } from '../../../domain/calendar/daySummaries';
import { resolveSubstanceName } from '../../../domain/journal/substanceIdentity';
import { MOOD_LEVELS } from '../../../domain/schemas/moodEntry';
import { isSingleSubstance } from '../../../domain/statistics/substanceFilter';
import type { Formatter } from '../../../locale/formatter';
import { describeLevel } from '../../../locale/moodLabels';
import { useStoreState } from '../../../state/StoreContext';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { applyOpacity, MOOD_COLORS } from '../../../ui/theme/tokens';

/** The days that share one color in the year view. */
export interface DayCategory {
  label: string;
  color: string;
  includesDay: (day: DaySummary) => boolean;
}

export type YearMetric = 'mood' | 'use';

export function useDayCategories(metric: YearMetric): DayCategory[] {
  const { colors } = useTheme();
  const getSubstanceColor = useSubstanceColors();
  const journal = useStoreState((state) => state.journal);
  const { substanceFilter } = journal.settings;
  if (metric === 'mood') {
    return MOOD_LEVELS.map((mood) => ({
      label: describeLevel('mood', mood),
      color: MOOD_COLORS[mood],
      includesDay: (day) => day.mood === mood,
    }));
  }
  if (isSingleSubstance(substanceFilter)) {
    return [
      {
        label: resolveSubstanceName(journal, substanceFilter),
        color: getSubstanceColor(substanceFilter),
        includesDay: ({ substanceKeys }) => substanceKeys.length > 0,
      },
    ];
  }
  // With a single color, a substance that is taken daily would hide all other use.
  return [
    {
      label: '1 substance',
      color: applyOpacity(colors.accent, 0.5),
      includesDay: ({ substanceKeys }) => substanceKeys.length === 1,
    },
    {
      label: '2 substances',
      color: applyOpacity(colors.accent, 0.75),
      includesDay: ({ substanceKeys }) => substanceKeys.length === 2,
    },
    {
      label: '3 or more',
      color: colors.accent,
      includesDay: ({ substanceKeys }) => substanceKeys.length >= 3,
    },
  ];
}

/** Returns the text equivalent of the colors: `2 days with Low mood, 1 day with Good mood`. */
export function describeDays(
  days: readonly DaySummary[],
  categories: readonly DayCategory[],
  formatter: Formatter,
): string {
  const parts = categories.flatMap(({ label, includesDay }) => {
    const dayCount = days.filter(includesDay).length;
    return dayCount === 0 ? [] : `${formatter.formatCount(dayCount, 'day')} with ${label}`;
  });
  return parts.length === 0 ? 'no marked days' : parts.join(', ');
}
