import { FILTER_GROUP_LABELS } from '../../../components/filter/filterOptions';
import { DEFAULT_SETTINGS } from '../../../domain/journal/journal';
import {
  applySettingValues,
  type RestoredSettingName,
  type SettingValue,
} from '../../../domain/revisions/settingValues';
import type { Settings } from '../../../domain/schemas/settings';
import type { SubstanceKey } from '../../../domain/schemas/substanceRef';
import { isSingleSubstance } from '../../../domain/statistics/substanceFilter';
import type { SubstanceCatalog } from '../../../domain/substances/catalog';
import type { LocalDate } from '../../../domain/time/localDate';
import { capitalizeText } from '../../../lib/text/transformText';
import type { Formatter } from '../../../locale/formatter';
import { GAP_STATUS_MESSAGES } from '../../../locale/streakLabels';

export interface TextContext {
  catalog: SubstanceCatalog;
  formatter: Formatter;
}

interface SettingText {
  label: string;
  describeValue(settings: Settings, context: TextContext): string;
}

export function getKeyName(key: SubstanceKey, { catalog }: TextContext): string {
  return catalog.get(key)?.name ?? 'Removed substance';
}

export function formatDateWithYear(date: LocalDate, { formatter }: TextContext): string {
  return formatter.formatDate(date, 'monthDayYear');
}

const SETTING_TEXTS: Record<RestoredSettingName, SettingText> = {
  soberSince: {
    label: 'Sober since',
    describeValue: ({ soberSince }, context) =>
      soberSince === null ? '' : formatDateWithYear(soberSince, context),
  },
  earlierSoberStarts: {
    label: 'Earlier sober dates',
    describeValue: ({ earlierSoberStarts }, context) =>
      earlierSoberStarts.map(({ startDate }) => formatDateWithYear(startDate, context)).join(' · '),
  },
  streakExcluded: {
    label: 'Streak exclusions',
    describeValue: ({ streakExcluded }, context) =>
      streakExcluded.map((key) => getKeyName(key, context)).join(', '),
  },
  markedGaps: {
    label: 'Days without entries',
    describeValue: ({ markedGaps }, context) =>
      markedGaps
        .map(
          (gap) =>
            `${GAP_STATUS_MESSAGES[gap.status]} from ${formatDateWithYear(gap.startDate, context)}`,
        )
        .join('\n'),
  },
  isStreakHidden: {
    label: 'Sober streak',
    describeValue: ({ isStreakHidden }) => (isStreakHidden ? 'Hidden' : 'Shown'),
  },
  defaultUnit: { label: 'Default units', describeValue: ({ defaultUnit }) => defaultUnit },
  appearance: {
    label: 'Appearance',
    describeValue: ({ appearance }) => capitalizeText(appearance),
  },
  weekStart: {
    label: 'Week start',
    describeValue: ({ weekStart }) =>
      weekStart === 'region' ? 'Automatic' : capitalizeText(weekStart),
  },
  dayStartHour: {
    label: 'My day starts at',
    describeValue: ({ dayStartHour }, { formatter }) => formatter.formatHour(dayStartHour),
  },
  substanceFilter: {
    label: 'Calendar and Stats filter',
    describeValue: ({ substanceFilter: filter }, context) =>
      isSingleSubstance(filter) ? getKeyName(filter, context) : FILTER_GROUP_LABELS[filter],
  },
  seenCombinations: {
    label: 'Notices seen',
    describeValue: ({ seenCombinations }) => String(seenCombinations.length),
  },
  answeredPrompts: {
    label: 'Questions answered',
    describeValue: ({ answeredPrompts }) => String(answeredPrompts.length),
  },
};

export function getSettingLabel(name: RestoredSettingName): string {
  return SETTING_TEXTS[name].label;
}

/** Describes the value of the setting `name`, or those of its members that `values` has. */
export function describeSetting(
  name: RestoredSettingName,
  values: readonly SettingValue[],
  context: TextContext,
): string {
  const settings = applySettingValues(DEFAULT_SETTINGS, values);
  return SETTING_TEXTS[name].describeValue(settings, context) || 'None';
}
