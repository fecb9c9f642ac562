import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDiscardGuard } from '../../../components/forms/useDiscardGuard';
import { hasRequiredFields, type ImportQuestion } from '../../../domain/import/questions';
import { useFormatter } from '../../../state/StoreContext';
import { useScreenReaderFocus } from '../../../ui/accessibility/useScreenReaderFocus';
import { Button } from '../../../ui/controls/Button';
import { Column } from '../../../ui/layout';
import { Screen } from '../../../ui/screen/Screen';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';
import { DifferenceChoices } from '../differences/DifferenceChoices';
import { ColumnFields } from './ColumnFields';
import { DoseUnits, MoodLevels, UnreadableRows } from './itemQuestions';
import { describeQuestion } from './questionText';
import { DateReadings, NumberReadings, SplitDoseReadings, YearReadings } from './readingQuestions';
import { UncertainNames } from './substanceNames';

interface QuestionStepProps {
  question: ImportQuestion;
  /** Whether leaving the screen would discard answers that were given before. */
  hasAnswers: boolean;
  isPending: boolean;
  errorNotice: ReactNode;
  /** Receives `question` with the user's answer. */
  onSubmit: (question: ImportQuestion) => void;
  /** Replaces leaving the screen, where there is an earlier step to return to. */
  onBack: (() => void) | null;
}

function renderChoices(
  question: ImportQuestion,
  onChange: (question: ImportQuestion) => void,
): ReactNode {
  switch (question.kind) {
    case 'columns':
      return <ColumnFields question={question} onChange={onChange} />;
    case 'splitDose':
      return <SplitDoseReadings question={question} onChange={onChange} />;
    case 'dateOrder':
      return <DateReadings question={question} onChange={onChange} />;
    case 'firstYear':
      return <YearReadings question={question} onChange={onChange} />;
    case 'decimalSeparator':
      return <NumberReadings question={question} onChange={onChange} />;
    case 'doseUnits':
      return <DoseUnits question={question} onChange={onChange} />;
    case 'unreadableRows':
      return <UnreadableRows rows={question.rows} />;
    case 'substances':
      return <UncertainNames question={question} onChange={onChange} />;
    case 'moodLevels':
      return <MoodLevels question={question} onChange={onChange} />;
    case 'conflicts':
    case 'removals':
    case 'changes':
    case 'deletions':
      return <DifferenceChoices question={question} onChange={onChange} />;
  }
}

export function QuestionStep({
  question: initialQuestion,
  hasAnswers,
  isPending,
  errorNotice,
  onSubmit,
  onBack,
}: QuestionStepProps): ReactNode {
  const [question, setQuestion] = useState(initialQuestion);
  const { title, message, submitLabel = 'Continue' } = describeQuestion(question, useFormatter());
  const titleRef = useScreenReaderFocus();
  usePreventRemove(onBack !== null, () => onBack?.());
  useDiscardGuard(onBack === null && (hasAnswers || question !== initialQuestion));
  const isMissingFields =
    question.kind === 'columns' && !hasRequiredFields(question.columns.map(({ field }) => field));
  const isMissingAnswer = 'answer' in question && question.answer === null;
  return (
    <Screen
      footer={
        <>
          {errorNotice}
          {isMissingFields && (
            <Text variant="footnote" color="secondaryText" align="center">
              Choose a date, and a substance or a mood.
            </Text>
          )}
          <Button
            label={submitLabel}
            isDisabled={isMissingFields || isMissingAnswer}
            isPending={isPending}
            onPress={() => onSubmit(question)}
          />
        </>
      }
    >
      <Column gap="xs" style={styles.heading}>
        <Text ref={titleRef} role="heading" variant="title">
          {title}
        </Text>
        <Text variant="subhead" color="secondaryText">
          {message}
        </Text>
      </Column>
      {renderChoices(question, setQuestion)}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { padding: SPACING.xs },
});
