import CheckCheck from 'lucide-react-native/icons/check-check';
import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactNode } from 'react';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { hasChanges, type ImportPlan } from '../../domain/import/importPlan';
import {
  isDifferenceQuestion,
  type ImportQuestion,
  type QuestionKind,
} from '../../domain/import/questions';
import { partition } from '../../lib/arrays/partition';
import { useFormatter } from '../../state/StoreContext';
import { CardList } from '../../ui/Card';
import { Button } from '../../ui/controls/Button';
import { Notice } from '../../ui/feedback/Notice';
import { ListRow } from '../../ui/lists/ListRow';
import { Screen } from '../../ui/screen/Screen';
import { Section } from '../../ui/Section';
import { SummaryCard } from '../../ui/SummaryCard';
import { AddedCounts, ReasonCountList, RestoredSettings } from './PlanCounts';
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
    dateRange === null ? fileName : `${fileName}\n${formatMonthRange(dateRange, formatter)}`;
  const nameQuestion = questions.find((question) => question.kind === 'substances');
  const [differenceQuestions, readingQuestions] = partition(
    questions.filter((question) => question !== nameQuestion),
    isDifferenceQuestion,
  );
  useDiscardGuard(hasAnswers);

  function getPrimaryAction(): { label: string; onPress: () => void } {
    if (canConfirm) {
      return { label: getConfirmLabel(plan, formatter), onPress: onConfirm };
    }
    // Without its revisions, a backup that is older than this one would be treated as newer.
    return plan.change.savedRecords.revisionShards.length > 0
      ? { label: 'Done', onPress: onConfirm }
      : { label: 'Choose another file', onPress: onPickFile };
  }

  const renderQuestions = (title: string, items: readonly ImportQuestion[]): ReactNode =>
    items.length > 0 && (
      <Section title={title}>
        <CardList>
          {items.map((question) => (
            <ListRow
              key={question.kind}
              {...describeQuestion(question, formatter).summary}
              onPress={() => onOpenQuestion(question.kind)}
            />
          ))}
        </CardList>
      </Section>
    );

  return (
    <Screen
      footer={
        <>
          {errorNotice}
          <Button {...getPrimaryAction()} isPending={isPending} />
        </>
      }
    >
      <SummaryCard icon={FileCheck} title={plan.source} subtitle={subtitle} />
      {!canConfirm && (
        <Notice
          tone="accent"
          icon={CheckCheck}
          title="Nothing new to add"
          message={describeEmptyPlan(plan)}
        />
      )}
      {renderQuestions('Differences', differenceQuestions)}
      {canConfirm && <AddedCounts plan={plan} />}
      <RestoredSettings plan={plan} />
      <ReasonCountList title={canConfirm ? 'Will be skipped' : 'Skipped'} counts={plan.skipped} />
      {nameQuestion !== undefined && (
        <NameMatches question={nameQuestion} change={plan.change} onChange={onAnswer} />
      )}
      {canConfirm && <ReasonCountList title="Will be adjusted" counts={plan.adjusted} />}
      {renderQuestions('How the file is read', readingQuestions)}
    </Screen>
  );
}
