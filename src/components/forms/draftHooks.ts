import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import type { Draft } from '../../domain/schemas/drafts';
import type { TimeSelection } from '../../domain/schemas/timeSelection';
import { useServices } from '../../services/ServicesContext';
import { deleteDraft, saveDraft } from '../../state/draftActions';
import { useStore } from '../../state/StoreContext';
import { useCurrentSheet } from '../../ui/sheet/sheetContexts';
import { useReportFailure } from '../actions/useReportFailure';
import { useDiscardGuard } from './useDiscardGuard';

const WRITE_DELAY_MS = 500;

interface FormStatus {
  hasChanges: boolean;
  /** The save removes the draft in its own commit, so no write may be queued behind it. */
  isSubmitting: boolean;
}

export interface DraftControls {
  /** Stores `draft` without the delay. */
  writeDraft: (draft: Draft) => void;
  /** Deletes the draft and stops further writes. Call it before a screen closes itself. */
  releaseDraft: () => void;
}

/** Stores `draft` while `hasChanges`, so that it survives the process. */
export function useStoredDraft(
  draft: Draft,
  { hasChanges, isSubmitting }: FormStatus,
): DraftControls {
  const store = useStore();
  const { lifecycle } = useServices();
  const reportFailure = useReportFailure();
  const hasReportedFailureRef = useRef(false);
  const isReleasedRef = useRef(false);
  // An untouched form must not delete the draft of a form for the same record in another tab.
  const ownsDraftRef = useRef(false);

  function reportFailureOnce(error: unknown): void {
    if (!hasReportedFailureRef.current) {
      hasReportedFailureRef.current = true;
      reportFailure(error, 'Couldn’t update the draft. Check that the phone has free space.');
    }
  }

  function writeDraft(nextDraft: Draft): void {
    if (!isReleasedRef.current) {
      saveDraft(store, nextDraft).catch(reportFailureOnce);
    }
  }

  function removeDraft(): void {
    if (ownsDraftRef.current) {
      ownsDraftRef.current = false;
      deleteDraft(store, draft.id).catch(reportFailureOnce);
    }
  }

  const handleChangesUndone = useEffectEvent(removeDraft);
  useEffect(() => {
    if (hasChanges) {
      ownsDraftRef.current = true;
    } else {
      handleChangesUndone();
    }
  }, [hasChanges]);

  const handleWriteDue = useEffectEvent(() => writeDraft(draft));
  const draftJson = hasChanges && !isSubmitting ? JSON.stringify(draft) : null;
  useEffect(() => {
    if (draftJson === null) {
      return undefined;
    }
    const timer = setTimeout(writeOnce, WRITE_DELAY_MS);
    // Timers stop in the background, so a lifecycle change writes without the delay.
    const unsubscribe = lifecycle.subscribe(writeOnce);
    function cancelWrite(): void {
      clearTimeout(timer);
      unsubscribe();
    }
    function writeOnce(): void {
      cancelWrite();
      handleWriteDue();
    }
    return cancelWrite;
  }, [lifecycle, draftJson]);

  return {
    writeDraft,
    releaseDraft() {
      isReleasedRef.current = true;
      removeDraft();
    },
  };
}

/** Keeps the draft of a screen's form, and asks before the screen is removed with changes. */
export function useScreenDraft(draft: Draft, status: FormStatus): DraftControls {
  const { writeDraft, releaseDraft } = useStoredDraft(draft, status);
  const { releaseGuard } = useDiscardGuard(status.hasChanges, releaseDraft);
  return {
    writeDraft,
    releaseDraft() {
      releaseGuard();
      releaseDraft();
    },
  };
}

/** Keeps the draft of a sheet's form until the sheet closes. */
export function useSheetDraft(draft: Draft, { hasChanges, isSubmitting }: FormStatus): void {
  const { isClosing } = useCurrentSheet();
  useStoredDraft(draft, { hasChanges: hasChanges && !isClosing, isSubmitting });
}

/** Returns `values` with a time such as "Now" fixed at their last change, so a draft keeps its day. */
export function useDraftValues<Values extends { time: TimeSelection }>(values: Values): Values {
  const store = useStore();
  return useMemo(() => {
    const selection = values.time;
    const time = selection.kind === 'now' ? store.createTimestamp() : selection.time;
    return selection.kind === 'date' ? values : { ...values, time: { kind: 'dateTime', time } };
  }, [store, values]);
}
