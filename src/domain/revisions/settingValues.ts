import { DEFAULT_SETTINGS } from '../journal/journal';
import { settingsSchema, type Settings } from '../schemas/settings';
import type { DateRange } from '../time/dateRange';

type SettingRule<Value> = Value extends unknown[] ? 'byMember' | 'never' : 'byValue' | 'never';

/** How each setting is compared in a restore. The `satisfies` clause requires a rule for a new one. */
const SETTING_RULES = {
  soberSince: 'byValue',
  earlierSoberStarts: 'byMember',
  streakExcluded: 'byMember',
  markedGaps: 'byMember',
  isStreakHidden: 'byValue',
  defaultUnit: 'byValue',
  appearance: 'byValue',
  weekStart: 'byValue',
  dayStartHour: 'byValue',
  substanceFilter: 'byValue',
  seenCombinations: 'byMember',
  answeredPrompts: 'byMember',
  // These two describe the installation.
  ageConfirmed: 'never',
  referenceVersion: 'never',
  // See `mergeSettingTimes`.
  disclaimerAcceptedAt: 'never',
  lastBackupAt: 'never',
} as const satisfies { [Name in keyof Settings]-?: SettingRule<Settings[Name]> };

export type RestoredSettingName = {
  [Name in keyof Settings]: (typeof SETTING_RULES)[Name] extends 'never' ? never : Name;
}[keyof Settings];

const RESTORED_SETTING_NAMES = settingsSchema
  .keyof()
  .options.filter((name): name is RestoredSettingName => SETTING_RULES[name] !== 'never');

/** A setting that differs from its default, or one member of a list. */
export interface SettingValue {
  id: string;
  name: RestoredSettingName;
  value: unknown;
}

function getMemberId(member: string | DateRange): string {
  return typeof member === 'string' ? member : member.startDate;
}

export function listSettingValues(settings: Settings): SettingValue[] {
  return RESTORED_SETTING_NAMES.flatMap((name): SettingValue[] => {
    const value = settings[name];
    if (Array.isArray(value)) {
      return value.map((member) => ({ id: `${name} ${getMemberId(member)}`, name, value: member }));
    }
    return value === DEFAULT_SETTINGS[name] ? [] : [{ id: name, name, value }];
  });
}

/** The inverse of `listSettingValues`. Settings that are never compared come from `baseSettings`. */
export function applySettingValues(
  baseSettings: Settings,
  settingValues: readonly SettingValue[],
): Settings {
  const entries = RESTORED_SETTING_NAMES.map((name) => {
    const values = settingValues.filter((item) => item.name === name).map(({ value }) => value);
    const [singleValue = DEFAULT_SETTINGS[name]] = values;
    return [name, SETTING_RULES[name] === 'byMember' ? values : singleValue];
  });
  return settingsSchema.parse({ ...baseSettings, ...Object.fromEntries(entries) });
}

/** True for a setting that only records what the app has shown or asked. */
export function isInternalSetting(
  name: RestoredSettingName,
): name is 'seenCombinations' | 'answeredPrompts' {
  return name === 'seenCombinations' || name === 'answeredPrompts';
}
