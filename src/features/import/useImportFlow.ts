import { useState } from 'react';
import { useAsyncAction } from '../../components/actions/useAsyncAction';
import { useProgress } from '../../components/actions/useProgress';
import type { ImportPlan } from '../../domain/import/importPlan';
import { toAnswers, type ImportQuestion, type QuestionKind } from '../../domain/import/questions';
import { useServices } from '../../services/ServicesContext';
import { commitImport, type ImportPreview } from '../../state/importActions';
import { useStore } from '../../state/StoreContext';
import {
  planFile,
  prepareImport,
  readPickedFile,
  type ImportStep,
  type OpenedFile,
  type PlannedStep,
} from './importSteps';

const FAILURE_MESSAGE =
  'Nothing was imported. Check that the phone has free space, then try again.';

/** A smaller file is planned again so fast that a progress screen would only flash. */
const MIN_PROGRESS_BYTE_COUNT = 100_000;

type ImportActivity = 'reading' | 'decrypting' | 'saving';

interface ImportFlow {
  step: ImportStep;
  /** While set, progress is shown in place of `step`. */
  activity: ImportActivity | null;
  progressFraction: number;
  /** Also true while the system picker is open. */
  isPending: boolean;
  errorMessage: string | null;
  pickFile(): void;
  submitPassphrase(file: OpenedFile, passphrase: string): void;
  /** Shows the last question of `questionHistory`, or the preview if it is empty. */
  showQuestion(step: PlannedStep, questionHistory: QuestionKind[]): void;
  submitAnswer(step: PlannedStep, answeredQuestion: ImportQuestion): void;
  confirmImport(preview: ImportPreview): void;
}

/** A transition that fails leaves the flow on its current step, with `errorMessage` set. */
export function useImportFlow(onImported: (plan: ImportPlan) => void): ImportFlow {
  const store = useStore();
  const { files } = useServices();
  const [step, setStep] = useState<ImportStep>({ kind: 'start' });
  const [activity, setActivity] = useState<ImportActivity | null>(null);
  const [progressFraction, onProgress] = useProgress();

  const [runTransition, { isPending, errorMessage }] = useAsyncAction(
    async (getNextStep: () => Promise<ImportStep>) => {
      onProgress(0);
      try {
        setStep(await getNextStep());
      } finally {
        setActivity(null);
      }
    },
    FAILURE_MESSAGE,
  );

  return {
    step,
    activity,
    progressFraction,
    isPending,
    errorMessage,

    pickFile: () =>
      runTransition(async () => {
        const nextStep = await files.pickFile((pickedFile) => {
          // An error must not appear beside the previous file.
          setStep({ kind: 'start' });
          setActivity('reading');
          return readPickedFile(store, pickedFile, onProgress);
        });
        return nextStep ?? step;
      }),

    submitPassphrase: (file, passphrase) =>
      runTransition(() => {
        setStep({ kind: 'passphrase', file, passphrase });
        setActivity('decrypting');
        return prepareImport(store, file, { passphrase, onProgress });
      }),

    showQuestion: (plannedStep, questionHistory) =>
      runTransition(async () => ({ ...plannedStep, questionHistory })),

    submitAnswer: ({ file, preview, questionHistory }, answeredQuestion) =>
      runTransition(() => {
        setActivity(file.byteCount < MIN_PROGRESS_BYTE_COUNT ? null : 'reading');
        const answers = { ...preview.answers, ...toAnswers(answeredQuestion) };
        const parsedFile = 'backup' in preview.file ? preview.file : undefined;
        return planFile(store, file, { answers, questionHistory, parsedFile, onProgress });
      }),

    confirmImport: (preview) =>
      runTransition(async () => {
        setActivity('saving');
        onImported(await commitImport(store, preview, onProgress));
        return { kind: 'start' };
      }),
  };
}
