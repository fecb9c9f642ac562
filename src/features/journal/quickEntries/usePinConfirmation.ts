import { useMemo, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { z } from 'zod';
import { useUndoToast } from '../../../components/actions/useUndoToast';
import { createResolver } from '../../../components/forms/createResolver';
import {
  useFormSubmission,
  type FormSubmission,
} from '../../../components/forms/useFormSubmission';
import { createEntryTimeSchema } from '../../../domain/ingestion/entryTime';
import type { DatedIngestion } from '../../../domain/journal/datedRecords';
import { createPinIngestions, getPinName } from '../../../domain/pins/pins';
import { getPinUse, listRepeatedMedications } from '../../../domain/pins/pinUse';
import type { Ingestion } from '../../../domain/schemas/ingestion';
import type { Pin } from '../../../domain/schemas/pin';
import type { TimeSelection } from '../../../domain/schemas/timeSelection';
import { toStoredTime } from '../../../domain/time/timeSelection';
import { useServices } from '../../../services/ServicesContext';
import { logIngestions } from '../../../state/ingestionActions';
import type { Store } from '../../../state/store';
import { useStore, useStoreState } from '../../../state/StoreContext';
import { selectHistory } from '../../../state/useJournalHistory';
import { useCurrentSheet } from '../../../ui/sheet/sheetContexts';

interface PinConfirmationValues {
  selectedIds: string[];
  time: TimeSelection;
}

interface InitialState {
  /** One for each of the pin's doses. */
  ingestions: Ingestion[];
  /** The pin's medications that are logged already. */
  repeatedIngestions: DatedIngestion[];
  defaultValues: PinConfirmationValues;
}

/** Of a partly logged set, only the rest starts selected. */
function getInitialState(store: Store, pin: Pin): InitialState {
  const { journal, nowMs } = store.getState();
  const history = selectHistory(store.getState());
  const ingestions = createPinIngestions(journal, pin, store.createTimestamp(), store.createId);
  const { doseCounts } = getPinUse(history, pin, nowMs);
  const selectedIds = ingestions
    .filter((_ingestion, index) => doseCounts[index] === Math.min(...doseCounts))
    .map(({ id }) => id);
  return {
    ingestions,
    repeatedIngestions: listRepeatedMedications(history, pin, nowMs),
    defaultValues: { selectedIds, time: { kind: 'now' } },
  };
}

interface PinConfirmation extends Omit<InitialState, 'defaultValues'> {
  control: Control<PinConfirmationValues>;
  /** With the chosen time. */
  selectedIngestions: Ingestion[];
  submission: FormSubmission;
}

/** The form that chooses which of a pin's doses are logged, and when. */
export function usePinConfirmation(pin: Pin): PinConfirmation {
  const store = useStore();
  const { clock } = useServices();
  const { closeSheet } = useCurrentSheet();
  const showUndoToast = useUndoToast();
  const [{ ingestions, repeatedIngestions, defaultValues }] = useState(() =>
    getInitialState(store, pin),
  );
  const form = useForm<PinConfirmationValues>({
    defaultValues,
    resolver: createResolver(() =>
      z.object({
        selectedIds: z.array(z.string()).min(1, 'Choose at least one entry'),
        time: createEntryTimeSchema(clock.getNowMs()),
      }),
    ),
  });
  const { control } = form;
  const [selectedIds, timeSelection] = useWatch({ control, name: ['selectedIds', 'time'] });
  const previewTime = useStoreState((state) => toStoredTime(timeSelection, state));
  const selectedIngestions = useMemo(
    () =>
      ingestions
        .filter(({ id }) => selectedIds.includes(id))
        .map((ingestion) => ({ ...ingestion, time: previewTime })),
    [ingestions, selectedIds, previewTime],
  );

  const submission = useFormSubmission(form, async (values) => {
    const { journal, formatter, timeZone } = store.getState();
    const time = toStoredTime(values.time, { nowMs: clock.getNowMs(), timeZone });
    const undoSave = await logIngestions(
      store,
      selectedIngestions.map((ingestion) => ({ ...ingestion, time })),
    );
    const loggedText =
      selectedIngestions.length === ingestions.length
        ? getPinName(pin, journal.catalog)
        : formatter.formatCount(selectedIngestions.length, 'entry', 'entries');
    showUndoToast(`${loggedText} logged`, undoSave);
    closeSheet();
    return 'saved';
  });

  return { control, ingestions, repeatedIngestions, selectedIngestions, submission };
}
