import type { ReactNode } from 'react';
import { TabScreen } from '../../ui/TabScreen';

export function CalendarScreen(): ReactNode {
  return <TabScreen title="Calendar" />;
}
