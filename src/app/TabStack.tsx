import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { CalendarScreen } from '../features/calendar/CalendarScreen';
import { JournalScreen } from '../features/journal/list/JournalScreen';
import { MoodScreen } from '../features/mood/MoodScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { StatsScreen } from '../features/stats/StatsScreen';
import type { StackParamList, TabRootName } from '../navigation/routes';
import { useTheme } from '../ui/theme/ThemeContext';
import { FocusedStoreProvider } from './FocusedStoreProvider';

const { Navigator, Group, Screen } = createNativeStackNavigator<StackParamList>();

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
        // The iOS back menu can pop several screens, which bypasses `usePreventRemove`.
        headerBackButtonMenuEnabled: false,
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
    </Navigator>
  );
}
