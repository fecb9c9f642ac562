import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { selectSubstance } from '../../domain/ingestion/ingestionForm';
import type { SubstanceIdentity } from '../../domain/journal/substanceIdentity';
import { useStore } from '../../state/StoreContext';
import { FormPage, type InnerPageName } from './form/FormPage';
import { ReferencePage } from './picker/ReferencePage';
import { SubstancePicker } from './picker/SubstancePicker';
import { getSubstanceLog } from './request';
import { DestinationPage } from './save/DestinationPage';
import { useDestination } from './save/useDestination';
import { UnitPage } from './units/UnitPage';
import { useIngestionEntry, type IngestionEntryOptions } from './useIngestionEntry';

/** The form and its inner pages, once the ingestion has a substance. */
export function IngestionPages(props: IngestionEntryOptions): ReactNode {
  const store = useStore();
  const entry = useIngestionEntry(props);
  const destination = useDestination(entry);
  const [pageName, setPageName] = useState<InnerPageName | 'form'>('form');
  const showForm = (): void => setPageName('form');

  function openPage(innerPageName: InnerPageName): void {
    Keyboard.dismiss();
    setPageName(innerPageName);
  }

  function changeSubstance(identity: SubstanceIdentity): void {
    const log = getSubstanceLog(entry.request, store.getState().journal, identity);
    entry.setValues(selectSubstance(entry.values, log));
    showForm();
  }

  switch (pageName) {
    case 'form':
      return <FormPage entry={entry} destination={destination} onOpenPage={openPage} />;
    case 'substance':
      return <SubstancePicker onSelect={changeSubstance} onBack={showForm} />;
    case 'reference':
      return (
        <ReferencePage
          substanceKey={entry.log.substanceKey}
          initialRoute={entry.values.route ?? undefined}
          onBack={showForm}
        />
      );
    case 'unit':
      return <UnitPage entry={entry} onBack={showForm} />;
    case 'destination':
      return <DestinationPage destination={destination} onBack={showForm} />;
  }
}
