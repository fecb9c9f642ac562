import { useState, type ReactNode } from 'react';
import { CustomSubstanceFields } from '../../components/customSubstance/CustomSubstanceFields';
import { useCustomSubstanceForm } from '../../components/customSubstance/useCustomSubstanceForm';
import { useAsyncAction } from '../../components/useAsyncAction';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import { getSubstanceKey } from '../../domain/substances/substance';
import type { ScreenProps } from '../../navigation/routes';
import { useStore } from '../../state/StoreContext';
import { createCustomSubstance, updateCustomSubstance } from '../../state/substanceActions';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { showToast } from '../../ui/toast';
import { RemovalActions } from './RemovalActions';

export function CustomSubstanceEditorScreen({
  navigation,
  route,
}: ScreenProps<'CustomSubstanceEditor'>): ReactNode {
  const { customSubstanceId, name = '' } = route.params;
  const store = useStore();
  // Read once, so that the form stays intact while the screen closes after a deletion or a merge.
  const [substance] = useState(() =>
    store.getState().journal.customSubstances.find(({ id }) => id === customSubstanceId),
  );
  const { control, formState, handleSubmit } = useCustomSubstanceForm(substance ?? { name });
  const { releaseGuard } = useDiscardGuard(formState.isDirty);

  const save = useAsyncAction(
    handleSubmit(async (input) => {
      await (substance === undefined
        ? createCustomSubstance(store, input)
        : updateCustomSubstance(store, substance.id, input));
      showToast('Substance saved');
      releaseGuard();
      navigation.goBack();
    }),
  );

  /** Also closes the reference and history screens of the substance that led here. */
  function closeSubstanceScreens(substanceKey: SubstanceKey): void {
    const earlierRoutes = navigation.getState().routes.slice(0, -1);
    const destinationIndex = earlierRoutes.findLastIndex(
      ({ params }) => !(params && 'substanceKey' in params && params.substanceKey === substanceKey),
    );
    releaseGuard();
    navigation.pop(earlierRoutes.length - destinationIndex);
  }

  return (
    <Screen
      footer={
        <>
          {save.errorMessage !== null && <ErrorNotice message={save.errorMessage} />}
          <Button label="Save" isPending={save.isPending} onPress={save.run} />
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
