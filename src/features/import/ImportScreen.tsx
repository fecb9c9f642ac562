import Download from 'lucide-react-native/icons/download';
import FileSearch from 'lucide-react-native/icons/file-search';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactNode } from 'react';
import type { StackScreenProps } from '../../navigation/routes';
import { useFormatter } from '../../state/StoreContext';
import { Button } from '../../ui/controls/Button';
import { ErrorNotice } from '../../ui/feedback/Notice';
import { showToast } from '../../ui/feedback/toast';
import { ProgressScreen } from '../../ui/screen/ProgressScreen';
import { Screen } from '../../ui/screen/Screen';
import { FileRejection, ImportSources, RestoreIntroduction } from './FileChoice';
import type { PlannedStep } from './importSteps';
import { PassphraseStep } from './PassphraseStep';
import { describeResult } from './planText';
import { PreviewStep } from './PreviewStep';
import { QuestionStep } from './questions/QuestionStep';
import { useImportFlow } from './useImportFlow';

const ACTIVITIES = {
  reading: {
    icon: FileSearch,
    title: 'Reading the file',
    message: 'Nothing changes until you confirm.',
  },
  decrypting: {
    icon: LockOpen,
    title: 'Unlocking the backup',
    message: 'This takes a moment. Keep the app open.',
  },
  saving: {
    icon: Download,
    title: 'Updating your journal',
    message: 'Keep the app open until this has finished.',
  },
};

/** The two routes differ only in their first step: the content of a file decides how it is read. */
export function ImportScreen({
  navigation,
  route,
}: StackScreenProps<'Import' | 'Restore'>): ReactNode {
  const formatter = useFormatter();
  const { step, activity, errorMessage, ...flow } = useImportFlow((plan) => {
    showToast(describeResult(plan, formatter));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  if (activity !== null) {
    return <ProgressScreen {...ACTIVITIES[activity]} fraction={flow.progressFraction} />;
  }

  const errorNotice = errorMessage !== null && <ErrorNotice message={errorMessage} />;
  const renderPickerFooter = (label: string): ReactNode => (
    <>
      {errorNotice}
      <Button label={label} isPending={flow.isPending} onPress={flow.pickFile} />
    </>
  );

  function renderPlannedStep(plannedStep: PlannedStep): ReactNode {
    const { file, preview, questionHistory } = plannedStep;
    const { questions } = preview.plan;
    const question = questions.find(({ kind }) => kind === questionHistory.at(-1));
    const hasAnswers = Object.keys(preview.answers).length > 0;
    const stepProps = { hasAnswers, errorNotice, isPending: flow.isPending };
    if (question === undefined) {
      return (
        <PreviewStep
          {...stepProps}
          fileName={file.name}
          plan={preview.plan}
          onConfirm={() => flow.confirmImport(preview)}
          onOpenQuestion={(kind) => flow.showQuestion(plannedStep, [kind])}
          onAnswer={(answeredQuestion) => flow.submitAnswer(plannedStep, answeredQuestion)}
          onPickFile={flow.pickFile}
        />
      );
    }
    const canGoBack = questionHistory.length > 1 || !questions.some(({ isOpen }) => isOpen);
    const goBack = (): void => flow.showQuestion(plannedStep, questionHistory.slice(0, -1));
    return (
      <QuestionStep
        key={questionHistory.length}
        {...stepProps}
        question={question}
        onSubmit={(answeredQuestion) => flow.submitAnswer(plannedStep, answeredQuestion)}
        onBack={canGoBack ? goBack : null}
      />
    );
  }

  switch (step.kind) {
    case 'start':
      return (
        <Screen footer={renderPickerFooter('Choose file')}>
          {route.name === 'Restore' ? <RestoreIntroduction /> : <ImportSources />}
        </Screen>
      );
    case 'rejection':
      return (
        <Screen footer={renderPickerFooter('Choose another file')}>
          <FileRejection message={step.message} />
        </Screen>
      );
    case 'passphrase':
      return (
        <PassphraseStep
          fileName={step.file.name}
          initialPassphrase={step.passphrase}
          fieldError={step.fieldError}
          errorNotice={errorNotice}
          onSubmit={(passphrase) => flow.submitPassphrase(step.file, passphrase)}
          onPickFile={flow.pickFile}
        />
      );
    case 'planned':
      return renderPlannedStep(step);
  }
}
