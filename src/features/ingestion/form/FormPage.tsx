import { useMemo, type ReactNode } from 'react';
import { CollapsedNotices, OpenNotices } from '../../../components/combinations/CombinationNotices';
import { useCombinationNotices } from '../../../components/combinations/useCombinationNotices';
import { SaveButton, type SaveButtonProps } from '../../../components/forms/SaveButton';
import { useStoreState } from '../../../state/StoreContext';
import { Button } from '../../../ui/controls/Button';
import { FormTextField } from '../../../ui/fields/FormTextField';
import { SheetPage } from '../../../ui/sheet/SheetPage';
import { getDraft, getEditedIngestion, listOtherDoseTimes } from '../request';
import { DeleteIngestionButton } from '../save/DeleteIngestionButton';
import type { TargetChoice } from '../save/useTargetChoice';
import type { IngestionFormState } from '../useIngestionFormState';
import { DetailsCard } from './DetailsCard';
import { DoseCard } from './DoseCard';
import { RecentDosesNotice } from './RecentDosesNotice';
import { RouteField } from './RouteField';
import { SubstanceField } from './SubstanceField';

export type InnerPageName = 'substance' | 'reference' | 'unit' | 'target';

interface FormPageProps extends SaveButtonProps {
  formState: IngestionFormState;
  targetChoice: TargetChoice;
  onOpenPage: (pageName: InnerPageName) => void;
}

export function FormPage({
  formState,
  targetChoice,
  submission,
  saveLabel,
  onOpenPage,
}: FormPageProps): ReactNode {
  const { request, form, log, preview } = formState;
  const { control } = form;
  const journal = useStoreState((state) => state.journal);
  const doseTimes = useMemo(
    () => listOtherDoseTimes(request, journal, targetChoice.experience),
    [request, journal, targetChoice.experience],
  );
  const noticeReport = useCombinationNotices([preview], getDraft(request));
  return (
    <SheetPage
      title={getEditedIngestion(request) === undefined ? 'Add ingestion' : 'Edit ingestion'}
      submitCount={submission.submitCount}
      footer={
        <SaveButton submission={submission} saveLabel={saveLabel}>
          {request.mode === 'log' && (
            <Button
              label="Change"
              accessibilityLabel="Change where it is saved"
              variant="secondary"
              isDisabled={submission.isPending}
              onPress={() => onOpenPage('target')}
            />
          )}
        </SaveButton>
      }
    >
      <SubstanceField
        log={log}
        onChange={() => onOpenPage('substance')}
        onOpenReference={() => onOpenPage('reference')}
      />
      <OpenNotices report={noticeReport} />
      <RecentDosesNotice log={log} preview={preview} />
      <RouteField formState={formState} />
      <DoseCard formState={formState} onChangeUnit={() => onOpenPage('unit')} />
      <DetailsCard control={control} doseTimes={doseTimes} />
      <CollapsedNotices report={noticeReport} />
      <FormTextField control={control} name="note" label="Note" placeholder="Optional" multiline />
      {request.mode === 'edit' && <DeleteIngestionButton request={request} />}
    </SheetPage>
  );
}
