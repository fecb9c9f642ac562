import type { ImportedFile } from '../../domain/import/importedJournal';
import type { ImportAnswers, QuestionKind } from '../../domain/import/questions';
import { PassphraseRequiredError, WrongPassphraseError } from '../../formats/backup/backupErrors';
import { readFileContent, type FileContent } from '../../formats/fileContent';
import { assertFileSize } from '../../formats/limits';
import { parseFile } from '../../formats/parseFile';
import { splitProgress, type ProgressListener } from '../../lib/progress';
import { UserFacingError } from '../../lib/userFacingError';
import type { PickedFile } from '../../services/services';
import { createImportPreview, type ImportPreview } from '../../state/importActions';
import type { Store } from '../../state/store';

/** Outlives the picked file, which can be read only while it is being picked. */
export interface OpenedFile {
  name: string;
  byteCount: number;
  content: FileContent;
}

export interface PlannedStep {
  kind: 'planned';
  file: OpenedFile;
  preview: ImportPreview;
  /** The questions asked since the last preview, ending with the current one. Empty on the preview. */
  questionHistory: QuestionKind[];
}

export type ImportStep =
  | { kind: 'start' }
  | { kind: 'rejection'; message: string }
  | { kind: 'passphrase'; file: OpenedFile; passphrase?: string; fieldError?: string }
  | PlannedStep;

interface PlanRequest {
  answers?: ImportAnswers;
  questionHistory?: QuestionKind[];
  passphrase?: string;
  /** The result of an earlier parse, if no answer can change it. */
  parsedFile?: ImportedFile;
  onProgress: ProgressListener;
}

/** Parses and plans `file`, and returns its first open question or else its preview. */
export async function planFile(
  store: Store,
  file: OpenedFile,
  { answers = {}, questionHistory = [], passphrase, parsedFile, onProgress }: PlanRequest,
): Promise<PlannedStep> {
  const { nowMs, timeZone } = store.getState();
  // Compared with decryption, the time for planning a restore is negligible.
  const planWeight = passphrase === undefined ? 1 : 0;
  const [onParseProgress, onPlanProgress] = splitProgress(onProgress, 1, planWeight);
  const options = { nowMs, timeZone, answers, passphrase, onProgress: onParseProgress };
  const request = { file: parsedFile ?? (await parseFile(file.content, options)), answers };
  const preview = await createImportPreview(store, request, onPlanProgress);
  const openQuestion = preview.plan.questions.find(({ isOpen }) => isOpen);
  return {
    kind: 'planned',
    file,
    preview,
    questionHistory: openQuestion === undefined ? [] : [...questionHistory, openQuestion.kind],
  };
}

function toRejection(error: unknown): ImportStep {
  if (error instanceof UserFacingError) {
    return { kind: 'rejection', message: error.message };
  }
  throw error;
}

/** Returns the first step that needs the user. */
export async function prepareImport(
  store: Store,
  file: OpenedFile,
  request: PlanRequest,
): Promise<ImportStep> {
  try {
    return await planFile(store, file, request);
  } catch (error) {
    if (error instanceof PassphraseRequiredError) {
      return { kind: 'passphrase', file };
    }
    if (error instanceof WrongPassphraseError) {
      return {
        kind: 'passphrase',
        file,
        passphrase: request.passphrase,
        fieldError: error.message,
      };
    }
    return toRejection(error);
  }
}

/** Reads `pickedFile`, and returns the first step that needs the user. */
export async function readPickedFile(
  store: Store,
  pickedFile: PickedFile,
  onProgress: ProgressListener,
): Promise<ImportStep> {
  const [onReadProgress, onPrepareProgress] = splitProgress(onProgress, 1, 2);
  try {
    assertFileSize(pickedFile.reportedByteCount ?? 0);
    const source = await pickedFile.openSource();
    const content = await readFileContent(source, onReadProgress);
    const file = { name: pickedFile.name ?? 'Unnamed file', byteCount: source.byteCount, content };
    return await prepareImport(store, file, { onProgress: onPrepareProgress });
  } catch (error) {
    return toRejection(error);
  }
}
