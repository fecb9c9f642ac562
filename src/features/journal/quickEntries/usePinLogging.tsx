import { useRef } from 'react';
import { useAsyncAction } from '../../../components/actions/useAsyncAction';
import { useUndoToast } from '../../../components/actions/useUndoToast';
import { hasUnseenSeriousNotice } from '../../../domain/combinations/seenCombinations';
import { createPinIngestions, getPinName } from '../../../domain/pins/pins';
import { listRepeatedMedications } from '../../../domain/pins/pinUse';
import type { Pin } from '../../../domain/schemas/pin';
import { useOpenIngestionSheet } from '../../../navigation/ingestionSheet';
import { logIngestions } from '../../../state/ingestionActions';
import { useStore } from '../../../state/StoreContext';
import { selectHistory } from '../../../state/useJournalHistory';
import { useOpenSheet } from '../../../ui/sheet/sheetContexts';
import { PinConfirmationSheet } from './PinConfirmationSheet';

/** A tile is wider than the area that `DoubleTapGuard` covers, and a double tap can be slower than its timeout. */
const REPEAT_TIMEOUT_MS = 1000;

interface PinLogging {
  /** Saves at once, unless the pin has a serious notice or repeats a medication. */
  logPin: () => void;
  /** Opens the pin in a sheet, where the user can change what is logged and when. */
  openPin: () => void;
}

export function usePinLogging(pin: Pin): PinLogging {
  const store = useStore();
  const openSheet = useOpenSheet();
  const openIngestionSheet = useOpenIngestionSheet();
  const showUndoToast = useUndoToast();
  const isBlockedRef = useRef(false);
  const requestConfirmation = (): void => openSheet(<PinConfirmationSheet pin={pin} />);

  function openPin(): void {
    if (pin.doses.length === 1) {
      openIngestionSheet({ mode: 'log', pin });
    } else {
      requestConfirmation();
    }
  }

  const [logOrOpenPin] = useAsyncAction(async () => {
    const { journal, nowMs } = store.getState();
    const history = selectHistory(store.getState());
    const ingestions = createPinIngestions(journal, pin, store.createTimestamp(), store.createId);
    if (listRepeatedMedications(history, pin, nowMs).length > 0) {
      requestConfirmation();
    } else if (hasUnseenSeriousNotice(journal, ingestions)) {
      openPin();
    } else {
      const undoSave = await logIngestions(store, ingestions);
      showUndoToast(`${getPinName(pin, journal.catalog)} logged`, undoSave);
      isBlockedRef.current = true;
      setTimeout(() => (isBlockedRef.current = false), REPEAT_TIMEOUT_MS);
    }
  });

  function logPin(): void {
    if (!isBlockedRef.current) {
      logOrOpenPin();
    }
  }

  return { logPin, openPin };
}
