import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { Notice } from '../../../ui/feedback/Notice';
import type { IngestionFormState } from '../useIngestionFormState';
import { describeRecentDoses } from './recentDoses';

export function RecentDosesNotice({
  log,
  preview,
}: Pick<IngestionFormState, 'log' | 'preview'>): ReactNode {
  const formatter = useFormatter();
  const journal = useStoreState((state) => state.journal);
  const nowMs = useStoreState((state) => state.nowMs);
  const sentences = describeRecentDoses({ journal, log, entry: preview, nowMs, formatter });
  return sentences.length > 0 && <Notice icon={Clock} message={sentences.join('\n')} />;
}
