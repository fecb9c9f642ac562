import Check from 'lucide-react-native/icons/check';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactNode } from 'react';
import { useAsyncAction } from '../../../components/actions/useAsyncAction';
import { useUndoToast } from '../../../components/actions/useUndoToast';
import { hasOwnPin } from '../../../domain/pins/pins';
import { pinDose } from '../../../state/pinActions';
import { useStore, useStoreState } from '../../../state/StoreContext';
import { Button } from '../../../ui/controls/Button';
import { Notice } from '../../../ui/feedback/Notice';
import type { IngestionFormState } from '../useIngestionFormState';

/** Pins the dose that the form shows, without saving the form. */
export function PinDoseButton({ formState }: { formState: IngestionFormState }): ReactNode {
  const { form, preview } = formState;
  const store = useStore();
  const showUndoToast = useUndoToast();
  const isPinned = useStoreState(({ journal }) => hasOwnPin(journal, preview));
  const [pinValidDose] = useAsyncAction(async () => {
    await form.handleSubmit(async (ingestion) =>
      showUndoToast('Pinned to Journal', await pinDose(store, ingestion)),
    )();
  });
  return isPinned ? (
    <Notice icon={Check} message="This dose is pinned to Journal." />
  ) : (
    <Button variant="secondary" icon={Pin} label="Pin to Journal" onPress={pinValidDose} />
  );
}
