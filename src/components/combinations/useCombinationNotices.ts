import { useMemo } from 'react';
import {
  checkCombinations,
  type CombinationNotice,
} from '../../domain/combinations/checkCombinations';
import { partitionNotices, type NoticePartition } from '../../domain/combinations/seenCombinations';
import type { ExperienceDraft } from '../../domain/schemas/drafts';
import type { Ingestion } from '../../domain/schemas/ingestion';
import { useStoreState } from '../../state/StoreContext';
import { formatNoticeTitle } from './noticeText';

export interface NoticeReport extends NoticePartition {
  hasOverlap: boolean;
  formatTitle: (notice: CombinationNotice) => string;
}

/**
 * Every notice involves one of `ingestions`, which can be stored or unsaved. The ingestions of
 * `draft` replace or remove the stored ones with the same IDs.
 */
export function useCombinationNotices(
  ingestions: readonly Ingestion[],
  draft?: ExperienceDraft,
): NoticeReport {
  const journal = useStoreState((state) => state.journal);
  const nowMs = useStoreState((state) => state.nowMs);
  const report = useMemo(() => {
    const { notices, hasOverlap } = checkCombinations(journal, ingestions, draft);
    return { ...partitionNotices(journal, notices), hasOverlap };
  }, [journal, ingestions, draft]);
  return { ...report, formatTitle: (notice) => formatNoticeTitle(notice, ingestions, nowMs) };
}
