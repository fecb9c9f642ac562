import type { ReactNode } from 'react';
import { TabScreen } from '../../ui/TabScreen';

export function StatsScreen(): ReactNode {
  return <TabScreen title="Stats" />;
}
