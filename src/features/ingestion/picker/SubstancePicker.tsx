import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { CustomSubstanceFields } from '../../../components/customSubstance/CustomSubstanceFields';
import { useCustomSubstanceForm } from '../../../components/customSubstance/useCustomSubstanceForm';
import { FormSheet } from '../../../components/forms/FormSheet';
import { SubstanceRow } from '../../../components/substance/SubstanceRow';
import { SubstanceSearchPage } from '../../../components/substance/SubstanceSearchPage';
import type { SubstanceIdentity } from '../../../domain/journal/substanceIdentity';
import type { CustomSubstance } from '../../../domain/schemas/customSubstance';
import type { SubstanceKey } from '../../../domain/schemas/substanceRef';
import {
  getSubstanceKey,
  getSubstanceRef,
  type Substance,
} from '../../../domain/substances/substance';
import { useStore, useStoreState } from '../../../state/StoreContext';
import { createCustomSubstance } from '../../../state/substanceActions';
import { Button } from '../../../ui/controls/Button';
import { TrailingIconButton } from '../../../ui/controls/TrailingIconButton';
import { useOpenSheet } from '../../../ui/sheet/sheetContexts';
import { AddAsCustom } from './AddAsCustom';
import { getPickerList, listReferenceItems } from './pickerList';
import { ReferencePage } from './ReferencePage';

interface CustomSubstanceSheetProps {
  name: string;
  onCreated: (substance: CustomSubstance) => void;
}

function CustomSubstanceSheet({ name, onCreated }: CustomSubstanceSheetProps): ReactNode {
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

interface SubstancePickerProps {
  onSelect: (identity: SubstanceIdentity) => void;
  /** Absent when the picker is the first page of the sheet. */
  onBack?: () => void;
}

export const SubstancePicker = memo(function SubstancePicker({
  onSelect,
  onBack,
}: SubstancePickerProps): ReactNode {
  const openSheet = useOpenSheet();
  const journal = useStoreState((state) => state.journal);
  const nowMs = useStoreState((state) => state.nowMs);
  const [searchText, setSearchText] = useState('');
  const [referenceKey, setReferenceKey] = useState<SubstanceKey | null>(null);
  // A list with the whole reference renders several screens of rows in advance.
  const [isBrowsingAll, setIsBrowsingAll] = useState(false);
  const query = searchText.trim();
  const pickerList = useMemo(() => getPickerList(journal, query, nowMs), [journal, query, nowMs]);
  const items = useMemo(
    () => (query === '' && isBrowsingAll ? listReferenceItems(journal) : pickerList.items),
    [journal, query, isBrowsingAll, pickerList],
  );

  function selectSubstance(substance: Substance, substanceName = substance.name): void {
    Keyboard.dismiss();
    onSelect({ substanceRef: getSubstanceRef(substance), substanceName });
  }

  function openReference(substance: Substance): void {
    Keyboard.dismiss();
    setReferenceKey(getSubstanceKey(substance));
  }

  function addCustomSubstance(): void {
    openSheet(<CustomSubstanceSheet name={query} onCreated={selectSubstance} />);
  }

  function renderListFooter(): ReactElement | undefined {
    if (pickerList.canAddAsCustom) {
      return <AddAsCustom query={query} bestMatch={items[0]} onPress={addCustomSubstance} />;
    }
    return query === '' && !isBrowsingAll ? (
      <Button variant="text" label="Show all, A to Z" onPress={() => setIsBrowsingAll(true)} />
    ) : undefined;
  }

  if (referenceKey !== null) {
    return <ReferencePage substanceKey={referenceKey} onBack={() => setReferenceKey(null)} />;
  }
  return (
    <SubstanceSearchPage
      title="Choose substance"
      onBack={isBrowsingAll ? () => setIsBrowsingAll(false) : onBack}
      query={searchText}
      onChangeQuery={setSearchText}
      toolbar={
        query === '' && (
          <Button
            variant="secondary"
            icon={Plus}
            label="Add custom substance"
            onPress={addCustomSubstance}
          />
        )
      }
      items={items}
      getKey={({ sectionTitle, substanceKey }) => `${sectionTitle}/${substanceKey}`}
      getSectionTitle={({ sectionTitle }) => sectionTitle}
      renderRow={(item) => (
        <SubstanceRow
          match={item}
          onPress={(substance) => selectSubstance(substance, item.name)}
          trailing={
            <TrailingIconButton
              icon={Info}
              label={`Reference for ${item.name}`}
              onPress={() => openReference(item.substance)}
            />
          }
        />
      )}
      listFooter={renderListFooter()}
    />
  );
});
