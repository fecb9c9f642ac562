import { useState, type ReactNode } from 'react';
import { useAsyncAction } from '../../components/actions/useAsyncAction';
import { CustomSubstanceFields } from '../../components/customSubstance/CustomSubstanceFields';
import { useCustomSubstanceForm } from '../../components/customSubstance/useCustomSubstanceForm';
import { reportInvalidForm } from '../../components/forms/reportInvalidForm';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import type { CustomSubstanceInput } from '../../domain/schemas/customSubstance';
import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import { getSubstanceKey } from '../../domain/substances/substance';
import type { StackScreenProps } from '../../navigation/routes';
import { useStore } from '../../state/StoreContext';
import { createCustomSubstance, updateCustomSubstance } from '../../state/substanceActions';
import { Button } from '../../ui/controls/Button';
import { ErrorNotice } from '../../ui/feedback/Notice';
import { showToast } from '../../ui/feedback/toast';
import { Screen } from '../../ui/screen/Screen';
import { RemovalActions } from './RemovalActions';

export function CustomSubstanceEditorScreen({
  navigation,
  route,
}: StackScreenProps<'CustomSubstanceEditor'>): ReactNode {
  const { customSubstanceId, name = '' } = route.params;
  const store = useStore();
  // Read once, so that the form stays intact while the screen closes after a deletion or a merge.
  const [substance] = useState(() =>
    store.getState().journal.customSubstances.find(({ id }) => id === customSubstanceId),
  );
  const { control, formState, handleSubmit } = useCustomSubstanceForm(substance ?? { name });
  const { releaseGuard } = useDiscardGuard(formState.isDirty);

  function closeScreens(screenCount: number): void {
    releaseGuard();
    // The user can leave while a write is pending.
    if (navigation.isFocused()) {
      navigation.pop(screenCount);
    }
  }

  /** Also closes the reference and history screens of the substance that led here. */
  function closeSubstanceScreens(substanceKey: SubstanceKey): void {
    const earlierRoutes = navigation.getState().routes.slice(0, -1);
    const destinationIndex = earlierRoutes.findLastIndex(
      ({ params }) => !(params && 'substanceKey' in params && params.substanceKey === substanceKey),
    );
    closeScreens(earlierRoutes.length - destinationIndex);
  }

  async function saveSubstance(input: CustomSubstanceInput): Promise<void> {
    if (substance === undefined) {
      await createCustomSubstance(store, input);
    } else {
      await updateCustomSubstance(store, substance.id, input);
    }
    showToast('Substance saved');
    closeScreens(1);
  }

  const [submitForm, { isPending, errorMessage }] = useAsyncAction(
    handleSubmit(saveSubstance, reportInvalidForm),
  );

  return (
    <Screen
      footer={
        <>
          {errorMessage !== null && <ErrorNotice message={errorMessage} />}
          <Button label="Save" isPending={isPending} onPress={submitForm} />
        </>
      }
    >
      <CustomSubstanceFields control={control} />
      {substance !== undefined && (
        <RemovalActions
          substance={substance}
          onRemoved={() => closeSubstanceScreens(getSubstanceKey(substance))}
        />
      )}
    </Screen>
  );
}
