import CheckCheck from 'lucide-react-native/icons/check-check';
import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactNode } from 'react';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { hasChanges, type ImportPlan } from '../../domain/import/importPlan';
import type { ImportQuestion, QuestionKind } from '../../domain/import/questions';
import { useFormatter } from '../../state/StoreContext';
import { CardList } from '../../ui/Card';
import { Button } from '../../ui/controls/Button';
import { EmptyState } from '../../ui/feedback/EmptyState';
import { IconIllustration } from '../../ui/graphics/IconIllustration';
import { ListRow } from '../../ui/lists/ListRow';
import { Screen } from '../../ui/screen/Screen';
import { Section } from '../../ui/Section';
import { SummaryCard } from '../../ui/SummaryCard';
import { AddedCounts, ReasonCountList } from './PlanCounts';
import { describeEmptyPlan, formatMonthRange, getConfirmLabel } from './planText';
import { describeQuestion } from './questions/questionText';
import { NameMatches } from './questions/substanceNames';

interface PreviewStepProps {
  fileName: string;
  plan: ImportPlan;
  hasAnswers: boolean;
  isPending: boolean;
  errorNotice: ReactNode;
  onConfirm: () => void;
  onOpenQuestion: (kind: QuestionKind) => void;
  onAnswer: (question: ImportQuestion) => void;
  onPickFile: () => void;
}

export function PreviewStep({
  fileName,
  plan,
  hasAnswers,
  isPending,
  errorNotice,
  onConfirm,
  onOpenQuestion,
  onAnswer,
  onPickFile,
}: PreviewStepProps): ReactNode {
  const formatter = useFormatter();
  const { dateRange, questions } = plan;
  const canConfirm = hasChanges(plan);
  const subtitle =
    dateRange === null ? fileName : `${fileName} · ${formatMonthRange(dateRange, formatter)}`;
  const nameQuestion = questions.find((question) => question.kind === 'substances');
  const otherQuestions = questions.filter((question) => question !== nameQuestion);
  useDiscardGuard(hasAnswers);
  const primaryAction = canConfirm ? (
    <Button label={getConfirmLabel(plan, formatter)} isPending={isPending} onPress={onConfirm} />
  ) : (
    <Button label="Choose another file" isPending={isPending} onPress={onPickFile} />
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
      {nameQuestion !== undefined && (
        <NameMatches question={nameQuestion} change={plan.change} onChange={onAnswer} />
      )}
      {canConfirm && <ReasonCountList title="Will be adjusted" counts={plan.adjusted} />}
      {otherQuestions.length > 0 && (
        <Section title="How the file is read">
          <CardList>
            {otherQuestions.map((question) => (
              <ListRow
                key={question.kind}
                {...describeQuestion(question, formatter).summary}
                onPress={() => onOpenQuestion(question.kind)}
              />
            ))}
          </CardList>
        </Section>
      )}
    </Screen>
  );
}
