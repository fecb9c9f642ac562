import { PassphraseRequiredError, WrongPassphraseError } from '../../formats/backup/backupErrors';
import { parseFile } from '../../formats/parseFile';
import { splitProgress, type ProgressListener } from '../../lib/progress';
import { UserFacingError } from '../../lib/userFacingError';
import { createImportPreview, type ImportPreview } from '../../state/importActions';
import type { Store } from '../../state/store';

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export interface PlannedStep {
  kind: 'moodLevels' | 'preview';
  fileName: string;
  preview: ImportPreview;
}

export type ImportStep =
  | { kind: 'start' }
  | { kind: 'rejection'; message: string }
  | { kind: 'passphrase'; pickedFile: PickedFile; passphrase?: string; fieldError?: string }
  | PlannedStep;

/** Parses and plans `pickedFile`, and returns the next step that needs the user. */
export async function prepareImport(
  store: Store,
  pickedFile: PickedFile,
  { passphrase, onProgress }: { passphrase?: string; onProgress: ProgressListener },
): Promise<ImportStep> {
  const { nowMs, timeZone } = store.getState();
  // Compared with decryption, the time for planning a restore is negligible.
  const planWeight = passphrase === undefined ? 1 : 0;
  const [onParseProgress, onPlanProgress] = splitProgress(onProgress, 1, planWeight);
  try {
    const options = { nowMs, timeZone, passphrase, onProgress: onParseProgress };
    const file = await parseFile(pickedFile.bytes, options);
    const request = { file, levelsByMoodLabel: new Map() };
    const preview = await createImportPreview(store, request, onPlanProgress);
    const kind = preview.plan.moodLabels.length > 0 ? 'moodLevels' : 'preview';
    return { kind, fileName: pickedFile.name, preview };
  } catch (error) {
    if (error instanceof PassphraseRequiredError) {
      return { kind: 'passphrase', pickedFile };
    }
    if (error instanceof WrongPassphraseError) {
      return { kind: 'passphrase', pickedFile, passphrase, fieldError: error.message };
    }
    if (error instanceof UserFacingError) {
      return { kind: 'rejection', message: error.message };
    }
    throw error;
  }
}
