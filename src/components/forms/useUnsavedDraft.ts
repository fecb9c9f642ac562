import { useEffect, useEffectEvent, useRef } from 'react';
import type { Draft } from '../../domain/schemas/drafts';
import { useServices } from '../../services/ServicesContext';
import { deleteDraft, saveDraft } from '../../state/draftActions';
import { useStore } from '../../state/StoreContext';
import { useReportFailure } from '../actions/useReportFailure';
import { useDiscardGuard } from './useDiscardGuard';

const WRITE_DELAY_MS = 500;

/**
 * Protects a screen's form while `hasChanges`: stores `draft` so that it survives the process, and
 * asks before the screen is removed. Call `releaseDraft` after saving, before navigating away.
 */
export function useUnsavedDraft(draft: Draft, hasChanges: boolean): { releaseDraft: () => void } {
  const store = useStore();
  const { lifecycle } = useServices();
  const reportFailure = useReportFailure();
  const { releaseGuard } = useDiscardGuard(hasChanges, releaseDraft);
  const isReleasedRef = useRef(false);
  const hasReportedFailureRef = useRef(false);

  function reportFailureOnce(error: unknown): void {
    if (!hasReportedFailureRef.current) {
      hasReportedFailureRef.current = true;
      reportFailure(error, 'Couldn’t update the draft. Check that the phone has free space.');
    }
  }

  function updateStoredDraft(): void {
    const pendingWrite =
      hasChanges && !isReleasedRef.current ? saveDraft(store, draft) : deleteDraft(store, draft.id);
    pendingWrite.catch(reportFailureOnce);
  }

  function releaseDraft(): void {
    isReleasedRef.current = true;
    releaseGuard();
    updateStoredDraft();
  }

  // Timers stop in the background, so a lifecycle change writes without the delay.
  const handleWriteDue = useEffectEvent(updateStoredDraft);
  useEffect(() => lifecycle.subscribe(() => handleWriteDue()), [lifecycle]);
  useEffect(() => {
    const timer = setTimeout(handleWriteDue, WRITE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft, hasChanges]);

  return { releaseDraft };
}
