import type { DatedExperience } from '../../../domain/journal/datedRecords';
import type { Ingestion } from '../../../domain/schemas/ingestion';
import { truncateText } from '../../../lib/text/transformText';
import { getExperienceTitle } from '../../../locale/experienceTitle';
import type { IngestionSheetRequest } from '../../../navigation/ingestionSheet';
import {
  addIngestion,
  deleteIngestion,
  startExperience,
  updateIngestion,
} from '../../../state/ingestionActions';
import { useFormatter, useStore, useStoreState } from '../../../state/StoreContext';
import { useUndoToast } from './useUndoToast';

const MAX_LABEL_TITLE_LENGTH = 18;

interface SaveCommand {
  label: string;
  saveIngestion: (ingestion: Ingestion) => Promise<void> | void;
}

/** Returns the label and the handler of the primary button for `request.mode`. */
export function useSaveCommand(
  request: IngestionSheetRequest,
  targetExperience: DatedExperience | null,
): SaveCommand {
  const store = useStore();
  const formatter = useFormatter();
  const catalog = useStoreState((state) => state.journal.catalog);
  const showUndoToast = useUndoToast();

  function showLoggedToast(experienceId: string, { id, substanceName }: Ingestion): void {
    showUndoToast(`${substanceName} logged`, () => deleteIngestion(store, experienceId, id));
  }

  if (request.mode === 'draft') {
    const label = request.ingestion === undefined ? 'Add' : 'Done';
    return { label, saveIngestion: request.onSubmit };
  }
  if (request.mode === 'edit') {
    const { experienceId, ingestion: originalIngestion } = request;
    return {
      label: 'Save changes',
      async saveIngestion(ingestion) {
        await updateIngestion(store, experienceId, ingestion);
        showUndoToast('Ingestion updated', () =>
          updateIngestion(store, experienceId, originalIngestion),
        );
      },
    };
  }
  if (targetExperience === null) {
    return {
      label: 'Save as new experience',
      async saveIngestion(ingestion) {
        showLoggedToast(await startExperience(store, ingestion), ingestion);
      },
    };
  }
  const title = getExperienceTitle(targetExperience, catalog, formatter);
  return {
    label: `Add to “${truncateText(title, MAX_LABEL_TITLE_LENGTH)}”`,
    async saveIngestion(ingestion) {
      await addIngestion(store, targetExperience.record.id, ingestion);
      showLoggedToast(targetExperience.record.id, ingestion);
    },
  };
}
