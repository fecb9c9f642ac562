import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import Settings from 'lucide-react-native/icons/settings';
import { useMemo, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { StackParamList, TabRootName } from '../navigation/routes';
import { Icon } from '../ui/graphics/Icon';
import { useTheme } from '../ui/theme/ThemeContext';
import type { Theme } from '../ui/theme/tokens';
import { TabStack } from './TabStack';

const TAB_BAR_HEIGHT = 56;

const FULL_SCREEN_ROUTES: (keyof StackParamList)[] = ['HelperSummary', 'Reflection'];

const TABS: { rootName: TabRootName; icon: LucideIcon }[] = [
  { rootName: 'Journal', icon: BookOpen },
  { rootName: 'Mood', icon: FaceSlightlySmiling },
  { rootName: 'Calendar', icon: CalendarDays },
  { rootName: 'Stats', icon: ChartColumn },
  { rootName: 'Settings', icon: Settings },
];

const Tab = createBottomTabNavigator();

function toNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.separator,
      notification: colors.danger,
    },
  };
}

export function TabNavigator(): ReactNode {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme}>
      <Tab.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          tabBarInactiveTintColor: theme.colors.secondaryText,
          tabBarLabelPosition: 'below-icon',
          // Five scaled labels do not fit a phone's width.
          tabBarAllowFontScaling: false,
          tabBarLabelStyle: { fontSize: 11, lineHeight: 14 },
          tabBarStyle: {
            height: TAB_BAR_HEIGHT + insets.bottom,
            display: FULL_SCREEN_ROUTES.some((name) => name === getFocusedRouteNameFromRoute(route))
              ? 'none'
              : 'flex',
          },
        })}
      >
        {TABS.map(({ rootName, icon }) => (
          <Tab.Screen
            key={rootName}
            name={`${rootName}Tab`}
            options={{
              title: rootName,
              // TalkBack says "tab" itself. On iOS, the library gives a tab the role of a button.
              tabBarAccessibilityLabel: Platform.OS === 'android' ? rootName : `${rootName} tab`,
              tabBarButtonTestID: `${rootName}Tab`,
              tabBarIcon: ({ focused }) => (
                <Icon icon={icon} size={24} color={focused ? 'accent' : 'secondaryText'} />
              ),
            }}
          >
            {() => <TabStack rootName={rootName} />}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </NavigationContainer>
  );
}
