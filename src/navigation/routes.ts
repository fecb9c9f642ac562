import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { MoodLevel } from '../domain/schemas/moodEntry';
import type { SubstanceKey } from '../domain/schemas/substanceRef';
import type { Period } from '../domain/statistics/period';
import type { LibraryClass } from '../domain/substances/libraryClasses';
import type { LocalDate } from '../domain/time/localDate';

export type TabRootName = 'Journal' | 'Mood' | 'Calendar' | 'Stats' | 'Settings';

/** Each tab has its own stack of these screens, so a detail opens inside the current tab. */
export type StackParamList = Record<TabRootName, undefined> & {
  /** `experienceId` names a stored experience or a draft. `date` is the day of a new one. */
  ExperienceEditor: { experienceId?: string; date?: LocalDate };
  ExperienceDetail: { experienceId: string };
  DailyLog: { date: LocalDate };
  HelperSummary: undefined;
  Reflection: { experienceId: string };

  /** `moodEntryId` names a stored entry or a draft. `date` and `mood` preset the form. */
  MoodEntry: { moodEntryId?: string; date?: LocalDate; mood?: MoodLevel };

  UsageStats: { period: Period };
  MoodStats: { period: Period };
  /** Without `period` it opens on all time. */
  SubstanceHistory: { substanceKey: SubstanceKey; period?: Period };

  SubstanceLibrary: undefined;
  /** Without `className` it lists every substance. */
  SubstanceList: { className?: LibraryClass };
  CombinationCheck: undefined;
  SubstanceReference: { substanceKey: SubstanceKey };
  CustomSubstances: undefined;
  /** Without `customSubstanceId` it adds a substance, and `name` presets the form. */
  CustomSubstanceEditor: { customSubstanceId?: string; name?: string };

  PinnedEntries: undefined;

  Import: undefined;
  Restore: undefined;

  Backup: undefined;
  CreateBackup: undefined;
  IngestionExport: undefined;
  MoodExport: undefined;
  Summary: { period: Period };

  Streak: undefined;
  StreakExclusions: undefined;
  Goals: undefined;
  GoalEditor: { substanceKey: SubstanceKey };

  Disclaimer: undefined;
  PrivacyPolicy: undefined;
  Support: undefined;
  About: undefined;
  DeleteAllData: undefined;

  SetPin: undefined;
  ChangePin: undefined;
  RemovePin: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

/** Not available inside a sheet, which is outside the navigators. */
export function useStackNavigation(): NativeStackNavigationProp<StackParamList> {
  return useNavigation();
}
