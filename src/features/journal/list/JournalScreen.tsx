import type { ReactNode } from 'react';
import { TabScreen } from '../../../ui/TabScreen';

export function JournalScreen(): ReactNode {
  return <TabScreen title="Journal" />;
}
