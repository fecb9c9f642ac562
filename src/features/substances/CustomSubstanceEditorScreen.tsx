import { useState, type ReactNode } from 'react';
import { CustomSubstanceFields } from '../../components/customSubstance/CustomSubstanceFields';
import { useCustomSubstanceForm } from '../../components/customSubstance/useCustomSubstanceForm';
import { FormScreen } from '../../components/forms/FormScreen';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { useFormSubmission } from '../../components/forms/useFormSubmission';
import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import { getSubstanceKey } from '../../domain/substances/substance';
import type { StackScreenProps } from '../../navigation/routes';
import { useStore } from '../../state/StoreContext';
import { createCustomSubstance, updateCustomSubstance } from '../../state/substanceActions';
import { showToast } from '../../ui/feedback/toast';
import { RemovalActions } from './RemovalActions';
import { isSubstanceRoute } from './substanceRoutes';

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
  const form = useCustomSubstanceForm(substance ?? { name });
  const { releaseGuard } = useDiscardGuard(form.formState.isDirty);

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
      (earlierRoute) => !isSubstanceRoute(earlierRoute, substanceKey),
    );
    closeScreens(earlierRoutes.length - destinationIndex);
  }

  const submission = useFormSubmission(form, async (input) => {
    if (substance === undefined) {
      await createCustomSubstance(store, input);
    } else {
      await updateCustomSubstance(store, {
        original: substance,
        edited: { ...substance, ...input },
      });
    }
    showToast('Substance saved');
    closeScreens(1);
    return 'saved';
  });

  return (
    <FormScreen submission={submission} saveLabel="Save">
      <CustomSubstanceFields
        control={form.control}
        substanceKey={substance && getSubstanceKey(substance)}
      />
      {substance !== undefined && (
        <RemovalActions
          substance={substance}
          onRemoved={() => closeSubstanceScreens(getSubstanceKey(substance))}
        />
      )}
    </FormScreen>
  );
}
