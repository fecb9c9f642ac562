import { useState } from 'react';
import { useAsyncAction } from '../../components/actions/useAsyncAction';
import { useProgress } from '../../components/actions/useProgress';
import type { ImportPlan } from '../../domain/import/importPlan';
import type { MoodLevel } from '../../domain/schemas/moodEntry';
import { FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTE_COUNT } from '../../formats/limits';
import { StorageError } from '../../lib/storageError';
import { useServices } from '../../services/ServicesContext';
import { commitImport, createImportPreview, type ImportPreview } from '../../state/importActions';
import { useStore } from '../../state/StoreContext';
import { prepareImport, type ImportStep, type PickedFile, type PlannedStep } from './importSteps';

const FAILURE_MESSAGE =
  'Couldn’t import this file. Your journal hasn’t changed. Check that the phone has free space, then try again.';

type ImportActivity = 'reading' | 'decrypting' | 'saving';

interface ImportFlow {
  step: ImportStep;
  /** While set, progress is shown in place of `step`. */
  activity: ImportActivity | null;
  progressFraction: number;
  /** Also true while the system picker is open or copies the file. */
  isPending: boolean;
  errorMessage: string | null;
  pickFile(): void;
  submitPassphrase(pickedFile: PickedFile, passphrase: string): void;
  editMoodLevels(step: PlannedStep): void;
  submitMoodLevels(step: PlannedStep, levelsByMoodLabel: ReadonlyMap<string, MoodLevel>): void;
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
        const result = await files.pickFile(MAX_FILE_BYTE_COUNT).catch((cause: unknown) => {
          throw new StorageError('files.pickFile failed', { cause });
        });
        if (result.status === 'canceled') {
          return step;
        }
        // An error must not appear beside the previous file.
        setStep({ kind: 'start' });
        if (result.status === 'tooLarge') {
          return { kind: 'rejection', message: FILE_TOO_LARGE_MESSAGE };
        }
        setActivity('reading');
        const pickedFile = { name: result.name ?? 'Unnamed file', bytes: result.bytes };
        return prepareImport(store, pickedFile, { onProgress });
      }),

    submitPassphrase: (pickedFile, passphrase) =>
      runTransition(() => {
        setStep({ kind: 'passphrase', pickedFile, passphrase });
        setActivity('decrypting');
        return prepareImport(store, pickedFile, { passphrase, onProgress });
      }),

    editMoodLevels: (plannedStep) =>
      runTransition(async () => ({ ...plannedStep, kind: 'moodLevels' })),

    submitMoodLevels: ({ fileName, preview: { file } }, levelsByMoodLabel) =>
      runTransition(async () => {
        setActivity('reading');
        const preview = await createImportPreview(store, { file, levelsByMoodLabel }, onProgress);
        return { kind: 'preview', fileName, preview };
      }),

    confirmImport: (preview) =>
      runTransition(async () => {
        setActivity('saving');
        onImported(await commitImport(store, preview, onProgress));
        return { kind: 'start' };
      }),
  };
}
