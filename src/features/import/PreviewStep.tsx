import CheckCheck from 'lucide-react-native/icons/check-check';
import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactNode } from 'react';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { hasChanges, type ImportPlan } from '../../domain/import/importPlan';
import { useFormatter } from '../../state/StoreContext';
import { CardList } from '../../ui/Card';
import { Button } from '../../ui/controls/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { IconIllustration } from '../../ui/graphics/IconIllustration';
import { ListRow } from '../../ui/lists/ListRow';
import { Screen } from '../../ui/screen/Screen';
import { SummaryCard } from '../../ui/SummaryCard';
import { AddedCounts, ReasonCountList } from './PlanCounts';
import { describeEmptyPlan, formatMonthRange, getConfirmLabel } from './planText';
import { UnknownSubstances } from './UnknownSubstances';

interface PreviewStepProps {
  fileName: string;
  plan: ImportPlan;
  errorNotice: ReactNode;
  onConfirm: () => void;
  onEditMoodLevels: () => void;
  onPickFile: () => void;
}

export function PreviewStep({
  fileName,
  plan,
  errorNotice,
  onConfirm,
  onEditMoodLevels,
  onPickFile,
}: PreviewStepProps): ReactNode {
  const formatter = useFormatter();
  const { dateRange, moodLabels } = plan;
  const canConfirm = hasChanges(plan);
  const subtitle =
    dateRange === null ? fileName : `${fileName} · ${formatMonthRange(dateRange, formatter)}`;
  const assignedCount = moodLabels.filter(({ level }) => level !== null).length;
  useDiscardGuard(assignedCount > 0);
  const primaryAction = canConfirm ? (
    <Button label={getConfirmLabel(plan, formatter)} onPress={onConfirm} />
  ) : (
    <Button label="Choose another file" onPress={onPickFile} />
  );
  return (
    <Screen
      footer={
        <>
          {errorNotice}
          {primaryAction}
        </>
      }
    >
      <SummaryCard icon={FileCheck} title={plan.source} subtitle={subtitle} />
      {moodLabels.length > 0 && (
        <CardList>
          <ListRow
            label="Mood levels"
            value={`${assignedCount} of ${formatter.formatInteger(moodLabels.length)} chosen`}
            onPress={onEditMoodLevels}
          />
        </CardList>
      )}
      {canConfirm ? (
        <AddedCounts plan={plan} />
      ) : (
        <EmptyState
          illustration={<IconIllustration icon={CheckCheck} />}
          title="Nothing new to add"
          message={describeEmptyPlan(plan)}
        />
      )}
      <ReasonCountList title={canConfirm ? 'Will be skipped' : 'Skipped'} counts={plan.skipped} />
      {canConfirm && <ReasonCountList title="Will be adjusted" counts={plan.adjusted} />}
      {plan.unknownSubstances.length > 0 && <UnknownSubstances change={plan.change} />}
    </Screen>
  );
}
