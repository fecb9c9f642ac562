import { memo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { SubstanceIdentity } from '../../domain/journal/substanceIdentity';
import { useStore } from '../../state/StoreContext';
import { FormPage, type InnerPageName } from './form/FormPage';
import { selectSubstance } from './form/ingestionForm';
import { ReferencePage } from './picker/ReferencePage';
import { SubstancePicker } from './picker/SubstancePicker';
import { getSubstanceLog } from './request';
import { DraftWriter } from './save/DraftWriter';
import { TargetPage } from './save/TargetPage';
import { useTargetChoice } from './save/useTargetChoice';
import { UnitPage } from './units/UnitPage';
import { useIngestionFormState, type IngestionFormStateOptions } from './useIngestionFormState';

/** The form and its inner pages, once the ingestion has a substance. */
export const IngestionPages = memo(function IngestionPages(
  props: IngestionFormStateOptions,
): ReactNode {
  const { request } = props;
  const store = useStore();
  const formState = useIngestionFormState(props);
  const targetChoice = useTargetChoice(formState);
  const [pageName, setPageName] = useState<InnerPageName | 'form'>('form');
  const showForm = (): void => setPageName('form');

  function openPage(innerPageName: InnerPageName): void {
    Keyboard.dismiss();
    setPageName(innerPageName);
  }

  function changeSubstance(identity: SubstanceIdentity): void {
    const log = getSubstanceLog(request, store.getState(), identity);
    formState.setValues(selectSubstance(formState.values, log));
    showForm();
  }

  function renderPage(): ReactNode {
    switch (pageName) {
      case 'form':
        return <FormPage formState={formState} targetChoice={targetChoice} onOpenPage={openPage} />;
      case 'substance':
        return <SubstancePicker onSelect={changeSubstance} onBack={showForm} />;
      case 'reference':
        return (
          <ReferencePage
            substanceKey={formState.log.substanceKey}
            initialRoute={formState.values.route ?? undefined}
            onBack={showForm}
          />
        );
      case 'unit':
        return <UnitPage formState={formState} onBack={showForm} />;
      case 'target':
        return <TargetPage targetChoice={targetChoice} onBack={showForm} />;
    }
  }

  return (
    <>
      {renderPage()}
      {request.mode !== 'pin' && (
        <DraftWriter
          request={request}
          formState={formState}
          selectedTarget={targetChoice.selectedTarget}
        />
      )}
    </>
  );
});
