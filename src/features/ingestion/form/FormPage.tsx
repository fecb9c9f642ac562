import Info from 'lucide-react-native/icons/info';
import { memo, useMemo, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { CollapsedNotices } from '../../../components/combinations/CombinationNotices';
import { NoticeBanners } from '../../../components/combinations/NoticeBanners';
import { useCombinationNotices } from '../../../components/combinations/useCombinationNotices';
import type { IngestionSheetRequest } from '../../../navigation/ingestionSheet';
import { useFormatter, useStoreState } from '../../../state/StoreContext';
import { IconButton } from '../../../ui/controls/IconButton';
import { FormTextField } from '../../../ui/fields/FormTextField';
import { useIsShortWindow } from '../../../ui/screen/useIsShortWindow';
import { SheetPage } from '../../../ui/sheet/SheetPage';
import { Text } from '../../../ui/Text';
import { getDraft, getEditedIngestion } from '../request';
import { DeleteIngestionButton, PinDoseButton } from '../save/editButtons';
import { IngestionSaveButton } from '../save/IngestionSaveButton';
import type { TargetChoice } from '../save/useTargetChoice';
import type { IngestionFormState } from '../useIngestionFormState';
import { DetailsCard } from './DetailsCard';
import { DoseCard } from './DoseCard';
import { describeRecentDoses, NO_RECENT_DOSES } from './recentDoses';
import { SubstanceCard } from './SubstanceCard';

export type InnerPageName = 'substance' | 'reference' | 'unit' | 'target';

interface FormPageProps {
  formState: IngestionFormState;
  targetChoice: TargetChoice;
  onOpenPage: (pageName: InnerPageName) => void;
}

const FormFields = memo(function FormFields({
  formState,
  targetChoice,
  onOpenPage,
}: FormPageProps): ReactNode {
  const { request, form, log, preview } = formState;
  const formatter = useFormatter();
  const journal = useStoreState((state) => state.journal);
  const nowMs = useStoreState((state) => state.nowMs);
  // The dose of a pin has no time, so it neither overlaps nor adds to other doses.
  const hasTime = request.mode !== 'pin';
  const checkedIngestions = useMemo(() => (hasTime ? [preview] : []), [hasTime, preview]);
  const report = useCombinationNotices(checkedIngestions, getDraft(request));
  const { lastDoseTexts, totalTexts } = hasTime
    ? describeRecentDoses({ journal, log, entry: preview, nowMs, formatter })
    : NO_RECENT_DOSES;

  const isShortWindow = useIsShortWindow();
  // More notices than this would push the dose out of view.
  const leadingCount = isShortWindow ? 1 : 2;
  const leadingNotices = report.openNotices.slice(0, leadingCount);
  const trailingNotices = report.openNotices.slice(leadingCount);

  return (
    <>
      <SubstanceCard
        formState={formState}
        lastDoseTexts={lastDoseTexts}
        hasRouteShortcuts={!isShortWindow || leadingNotices.length === 0}
        onChangeSubstance={() => onOpenPage('substance')}
      />
      <NoticeBanners notices={leadingNotices} formatTitle={report.formatTitle} />
      {trailingNotices.length > 0 && (
        <Text variant="footnote" weight="semibold" color="danger" align="center" numberOfLines={2}>
          More notices below: {trailingNotices.map(({ otherName }) => otherName).join(', ')}
        </Text>
      )}
      <DoseCard
        formState={formState}
        totalTexts={totalTexts}
        onChangeUnit={() => onOpenPage('unit')}
      />
      <NoticeBanners notices={trailingNotices} formatTitle={report.formatTitle} />
      <DetailsCard
        formState={formState}
        targetChoice={targetChoice}
        onChangeTarget={() => onOpenPage('target')}
      />
      <CollapsedNotices report={report} />
      {hasTime && (
        <FormTextField
          control={form.control}
          name="note"
          label="Note"
          placeholder="Optional"
          multiline
        />
      )}
      {request.mode === 'edit' && (
        <>
          <PinDoseButton formState={formState} />
          <DeleteIngestionButton request={request} />
        </>
      )}
    </>
  );
});

function getTitle(request: IngestionSheetRequest): string {
  if (request.mode === 'pin') {
    return 'Entry to pin';
  }
  return getEditedIngestion(request) === undefined ? 'Add ingestion' : 'Edit ingestion';
}

export function FormPage(props: FormPageProps): ReactNode {
  const { formState, targetChoice, onOpenPage } = props;
  const { request, form, log } = formState;
  const { submitCount } = useFormState({ control: form.control });
  return (
    <SheetPage
      title={getTitle(request)}
      action={
        <IconButton
          icon={Info}
          label={`Reference for ${log.substanceName}`}
          onPress={() => onOpenPage('reference')}
        />
      }
      submitCount={submitCount}
      footer={<IngestionSaveButton formState={formState} targetChoice={targetChoice} />}
    >
      <FormFields {...props} />
    </SheetPage>
  );
}
