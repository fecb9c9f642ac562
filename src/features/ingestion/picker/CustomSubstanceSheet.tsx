import type { ReactNode } from 'react';
import { CustomSubstanceFields } from '../../../components/customSubstance/CustomSubstanceFields';
import { useCustomSubstanceForm } from '../../../components/customSubstance/useCustomSubstanceForm';
import { FormSheet } from '../../../components/forms/FormSheet';
import type { CustomSubstance } from '../../../domain/schemas/customSubstance';
import { useStore } from '../../../state/StoreContext';
import { createCustomSubstance } from '../../../state/substanceActions';

interface CustomSubstanceSheetProps {
  name: string;
  onCreated: (substance: CustomSubstance) => void;
}

export function CustomSubstanceSheet({ name, onCreated }: CustomSubstanceSheetProps): ReactNode {
  const store = useStore();
  const form = useCustomSubstanceForm({ name });
  return (
    <FormSheet
      title="Custom substance"
      form={form}
      saveLabel="Add substance"
      onSave={async (input) => onCreated(await createCustomSubstance(store, input))}
    >
      <CustomSubstanceFields control={form.control} />
    </FormSheet>
  );
}
