import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useStackNavigation } from '../../../navigation/routes';
import { FloatingButton } from '../../../ui/controls/FloatingButton';

export function NewExperienceButton(): ReactNode {
  const navigation = useStackNavigation();
  return (
    <FloatingButton
      icon={Plus}
      label="New experience"
      onPress={() => navigation.navigate('ExperienceEditor', {})}
    />
  );
}
