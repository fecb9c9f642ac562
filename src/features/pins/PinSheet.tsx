import { zodResolver } from '@hookform/resolvers/zod';
import PinOff from 'lucide-react-native/icons/pin-off';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { DELETE_FAILURE_MESSAGE, useAsyncAction } from '../../components/actions/useAsyncAction';
import { useUndoToast } from '../../components/actions/useUndoToast';
import { FormSheet } from '../../components/forms/FormSheet';
import { toPinnedDose } from '../../domain/pins/pins';
import { pinSchema, type Pin, type PinnedDose } from '../../domain/schemas/pin';
import { getSubstanceName } from '../../domain/substances/catalog';
import type { OpenIngestionSheet } from '../../navigation/ingestionSheet';
import { deletePin, savePin } from '../../state/pinActions';
import { useStore, useStoreState } from '../../state/StoreContext';
import { CardList } from '../../ui/Card';
import { Button } from '../../ui/controls/Button';
import { TrailingIconButton } from '../../ui/controls/TrailingIconButton';
import { FieldError } from '../../ui/fields/FieldError';
import { FormTextField } from '../../ui/fields/FormTextField';
import { ListRow } from '../../ui/lists/ListRow';
import { Section } from '../../ui/Section';
import { useCurrentSheet } from '../../ui/sheet/sheetContexts';
import { EarlierEntries, PinnedDoseRow } from './EarlierEntries';

function RemovePinButton({ pinId }: { pinId: string }): ReactNode {
  const store = useStore();
  const { closeSheet } = useCurrentSheet();
  const showUndoToast = useUndoToast();
  const [removePin] = useAsyncAction(async () => {
    showUndoToast('Pin removed', await deletePin(store, pinId));
    closeSheet();
  }, DELETE_FAILURE_MESSAGE);
  return <Button variant="destructiveText" icon={PinOff} label="Remove pin" onPress={removePin} />;
}

interface PinSheetProps {
  /** Without it, the sheet adds a pin. */
  pin?: Pin;
  /** A sheet renders outside `IngestionSheetProvider`. */
  openIngestionSheet: OpenIngestionSheet;
}

export function PinSheet({ pin, openIngestionSheet }: PinSheetProps): ReactNode {
  const store = useStore();
  const catalog = useStoreState((state) => state.journal.catalog);
  const [schema] = useState(() => pinSchema.pick({ id: true, name: true, doses: true }));
  const [defaultValues] = useState(() =>
    pin === undefined ? { id: store.createId(), name: '', doses: [] } : schema.parse(pin),
  );
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { field, fieldState } = useController({ control: form.control, name: 'doses' });
  const doses = field.value;
  const addDose = (dose: PinnedDose): void => field.onChange([...doses, toPinnedDose(dose)]);

  function editDose(dose: PinnedDose): void {
    openIngestionSheet({
      mode: 'pin',
      dose,
      onSubmit: (editedDose) =>
        field.onChange(doses.map((item) => (item === dose ? editedDose : item))),
    });
  }

  return (
    <FormSheet
      title={pin === undefined ? 'New pin' : 'Edit pin'}
      form={form}
      saveLabel="Save pin"
      onSave={(edited) => savePin(store, { original: pin && defaultValues, edited })}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name (optional)"
        placeholder="Such as Morning or Coffee"
      />
      <Section title="One tap logs">
        <CardList>
          {doses.map((dose, index) => (
            <PinnedDoseRow key={index} dose={dose} onPress={() => editDose(dose)}>
              <TrailingIconButton
                icon={Trash}
                label={`Remove ${getSubstanceName(catalog, dose)}`}
                color="secondaryText"
                onPress={() => field.onChange(doses.filter((item) => item !== dose))}
              />
            </PinnedDoseRow>
          ))}
          <ListRow
            icon={Search}
            label="Add a substance"
            onPress={() => openIngestionSheet({ mode: 'pin', onSubmit: addDose })}
          />
        </CardList>
        <FieldError message={fieldState.error?.message} />
      </Section>
      {pin !== undefined && <RemovePinButton pinId={pin.id} />}
      <EarlierEntries
        action={{ label: 'Add', icon: Plus }}
        excludedDoses={doses}
        onSelect={addDose}
      />
    </FormSheet>
  );
}
