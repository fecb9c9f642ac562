import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { StackScreenProps } from '../../../navigation/routes';
import { ExperienceHeaderActions } from './ExperienceHeaderActions';

export function getDetailScreenOptions({
  route,
}: StackScreenProps<'ExperienceDetail'>): NativeStackNavigationOptions {
  return {
    title: '',
    headerRight: () => <ExperienceHeaderActions experienceId={route.params.experienceId} />,
    // From iOS 26, the back swipe starts anywhere by default, and would take a drag on the chart.
    fullScreenGestureEnabled: false,
  };
}
