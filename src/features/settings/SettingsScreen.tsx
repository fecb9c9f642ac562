import type { ReactNode } from 'react';
import { TabScreen } from '../../ui/TabScreen';

export function SettingsScreen(): ReactNode {
  return <TabScreen title="Settings" />;
}
