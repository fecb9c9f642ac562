import BookOpen from 'lucide-react-native/icons/book-open';
import Lock from 'lucide-react-native/icons/lock';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { IconList } from '../ui/lists/IconList';

const POINTS = [
  { icon: Lock, title: 'Stays on this phone', text: 'No account, no cloud, no tracking.' },
  {
    icon: BookOpen,
    title: 'For reflection and reference',
    text: 'It does not recommend or encourage using any substance. It is only for adults who have already made their own decisions.',
  },
  {
    icon: Stethoscope,
    title: 'Not medical advice',
    text: 'Talk to a healthcare professional about your health and any substance use.',
  },
];

export function DisclaimerPoints(): ReactNode {
  return <IconList items={POINTS} />;
}
