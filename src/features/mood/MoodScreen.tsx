import type { ReactNode } from 'react';
import { TabScreen } from '../../ui/TabScreen';

export function MoodScreen(): ReactNode {
  return <TabScreen title="Mood" />;
}
