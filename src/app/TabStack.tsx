import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { PropsWithChildren, ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { ChangePinScreen } from '../features/appLock/ChangePinScreen';
import { RemovePinScreen } from '../features/appLock/RemovePinScreen';
import { SetPinScreen } from '../features/appLock/SetPinScreen';
import { BackupScreen } from '../features/backup/BackupScreen';
import { CreateBackupScreen } from '../features/backup/CreateBackupScreen';
import { IngestionExportScreen } from '../features/backup/IngestionExportScreen';
import { MoodExportScreen } from '../features/backup/MoodExportScreen';
import { CalendarScreen } from '../features/calendar/CalendarScreen';
import { GoalEditorScreen } from '../features/goals/GoalEditorScreen';
import { GoalsScreen } from '../features/goals/GoalsScreen';
import { ImportScreen } from '../features/import/ImportScreen';
import {
  DAILY_LOG_SCREEN_OPTIONS,
  DailyLogScreen,
} from '../features/journal/detail/DailyLogScreen';
import {
  ExperienceDetailScreen,
  getDetailScreenOptions,
} from '../features/journal/detail/ExperienceDetailScreen';
import { ExperienceEditorScreen } from '../features/journal/editor/ExperienceEditorScreen';
import { HelperSummaryScreen } from '../features/journal/helperSummary/HelperSummaryScreen';
import { JournalScreen } from '../features/journal/list/JournalScreen';
import { ReflectionScreen } from '../features/journal/reflection/ReflectionScreen';
import { MoodEntryScreen } from '../features/mood/entry/MoodEntryScreen';
import { MoodScreen } from '../features/mood/MoodScreen';
import { PinnedEntriesScreen } from '../features/pins/PinnedEntriesScreen';
import { DeleteAllDataScreen } from '../features/settings/DeleteAllDataScreen';
import { AboutScreen } from '../features/settings/information/AboutScreen';
import { DisclaimerScreen } from '../features/settings/information/DisclaimerScreen';
import { PrivacyPolicyScreen } from '../features/settings/information/PrivacyPolicyScreen';
import { SupportScreen } from '../features/settings/information/SupportScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import {
  getHistoryScreenOptions,
  SubstanceHistoryScreen,
} from '../features/stats/history/SubstanceHistoryScreen';
import { MoodStatsScreen } from '../features/stats/mood/MoodStatsScreen';
import { StatsScreen } from '../features/stats/StatsScreen';
import { UsageStatsScreen } from '../features/stats/usage/UsageStatsScreen';
import { StreakExclusionsScreen } from '../features/streak/StreakExclusionsScreen';
import { StreakScreen } from '../features/streak/StreakScreen';
import { CombinationCheckScreen } from '../features/substances/combinationCheck/CombinationCheckScreen';
import { CustomSubstanceEditorScreen } from '../features/substances/CustomSubstanceEditorScreen';
import { CustomSubstancesScreen } from '../features/substances/CustomSubstancesScreen';
import { SubstanceLibraryScreen } from '../features/substances/library/SubstanceLibraryScreen';
import { SubstanceListScreen } from '../features/substances/library/SubstanceListScreen';
import { SubstanceReferenceScreen } from '../features/substances/reference/SubstanceReferenceScreen';
import { SummaryScreen } from '../features/summary/SummaryScreen';
import type { StackParamList, TabRootName } from '../navigation/routes';
import { StoreProvider, useStore } from '../state/StoreContext';
import { useTheme } from '../ui/theme/ThemeContext';

const { Navigator, Group, Screen } = createNativeStackNavigator<StackParamList>();

/** Passes store updates to a screen only while it is focused. */
function FocusedStoreProvider({ children }: PropsWithChildren): ReactNode {
  const store = useStore();
  const isFocused = useIsFocused();
  return (
    <StoreProvider store={store} isPaused={!isFocused}>
      {children}
    </StoreProvider>
  );
}

export function TabStack({ rootName }: { rootName: TabRootName }): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Navigator
      initialRouteName={rootName}
      screenLayout={({ children }) => <FocusedStoreProvider>{children}</FocusedStoreProvider>}
      screenOptions={{
        animation: isMotionReduced ? 'none' : 'default',
        headerBackButtonDisplayMode: 'minimal',
        headerShadowVisible: false,
        headerStyle: { backgroundColor: colors.background },
        headerTintColor: colors.accent,
        headerTitleAlign: 'center',
        headerTitleStyle: { color: colors.text, fontSize: 17, fontWeight: '600' },
      }}
    >
      <Group screenOptions={{ headerShown: false }}>
        <Screen name="Journal" component={JournalScreen} />
        <Screen name="Mood" component={MoodScreen} />
        <Screen name="Calendar" component={CalendarScreen} />
        <Screen name="Stats" component={StatsScreen} />
        <Screen name="Settings" component={SettingsScreen} />
      </Group>

      <Screen name="ExperienceEditor" component={ExperienceEditorScreen} />
      <Screen
        name="ExperienceDetail"
        component={ExperienceDetailScreen}
        options={getDetailScreenOptions}
      />
      <Screen name="DailyLog" component={DailyLogScreen} options={DAILY_LOG_SCREEN_OPTIONS} />
      <Screen
        name="HelperSummary"
        component={HelperSummaryScreen}
        options={{ title: 'What I took' }}
      />
      <Screen name="Reflection" component={ReflectionScreen} />

      <Screen name="MoodEntry" component={MoodEntryScreen} />

      <Screen name="UsageStats" component={UsageStatsScreen} options={{ title: 'Use' }} />
      <Screen name="MoodStats" component={MoodStatsScreen} options={{ title: 'Mood' }} />
      <Screen
        name="SubstanceHistory"
        component={SubstanceHistoryScreen}
        options={getHistoryScreenOptions}
      />

      <Screen
        name="SubstanceLibrary"
        component={SubstanceLibraryScreen}
        options={{ title: 'Substance library', headerTitle: '' }}
      />
      <Screen name="SubstanceList" component={SubstanceListScreen} />
      <Screen
        name="CombinationCheck"
        component={CombinationCheckScreen}
        options={{ title: 'Check a combination' }}
      />
      <Screen
        name="SubstanceReference"
        component={SubstanceReferenceScreen}
        options={{ title: 'Reference', headerTitle: '' }}
      />
      <Screen
        name="CustomSubstances"
        component={CustomSubstancesScreen}
        options={{ title: 'Custom substances' }}
      />
      <Screen
        name="CustomSubstanceEditor"
        component={CustomSubstanceEditorScreen}
        options={({ route }) => ({
          title: route.params.customSubstanceId === undefined ? 'New substance' : 'Edit substance',
        })}
      />

      <Screen
        name="PinnedEntries"
        component={PinnedEntriesScreen}
        options={{ title: 'Pinned entries' }}
      />

      <Screen name="Import" component={ImportScreen} />
      <Screen name="Restore" component={ImportScreen} />

      <Screen name="Backup" component={BackupScreen} options={{ title: 'Back up and export' }} />
      <Screen
        name="CreateBackup"
        component={CreateBackupScreen}
        options={{ title: 'New backup' }}
      />
      <Screen
        name="IngestionExport"
        component={IngestionExportScreen}
        options={{ title: 'Export ingestions' }}
      />
      <Screen name="MoodExport" component={MoodExportScreen} options={{ title: 'Export moods' }} />
      <Screen name="Summary" component={SummaryScreen} options={{ title: 'PDF summary' }} />

      <Screen name="Streak" component={StreakScreen} options={{ title: 'Sober streak' }} />
      <Screen
        name="StreakExclusions"
        component={StreakExclusionsScreen}
        options={{ title: 'Streak exclusions' }}
      />
      <Screen name="Goals" component={GoalsScreen} />
      <Screen name="GoalEditor" component={GoalEditorScreen} options={{ title: 'Goal' }} />

      <Screen name="Disclaimer" component={DisclaimerScreen} />
      <Screen
        name="PrivacyPolicy"
        component={PrivacyPolicyScreen}
        options={{ title: 'Privacy policy' }}
      />
      <Screen name="Support" component={SupportScreen} />
      <Screen name="About" component={AboutScreen} />
      <Screen
        name="DeleteAllData"
        component={DeleteAllDataScreen}
        options={{ title: 'Delete all data' }}
      />

      <Screen name="SetPin" component={SetPinScreen} options={{ title: 'App lock' }} />
      <Screen name="ChangePin" component={ChangePinScreen} options={{ title: 'Change PIN' }} />
      <Screen
        name="RemovePin"
        component={RemovePinScreen}
        options={{ title: 'Turn off app lock' }}
      />
    </Navigator>
  );
}
