import { createContext, useContext } from 'react';
import type { FormSave } from '../domain/journal/formSave';
import type { ExperienceDraft } from '../domain/schemas/drafts';
import type { EntryTarget } from '../domain/schemas/entryTarget';
import type { Ingestion } from '../domain/schemas/ingestion';
import type { Pin, PinnedDose } from '../domain/schemas/pin';
import type { SubstanceKey } from '../domain/schemas/substanceRef';
import type { LocalDate } from '../domain/time/localDate';

interface RecoveryOptions {
  /** The stored draft to continue. An edited ingestion always continues its own. */
  ingestionDraftId?: string;
}

/** Adds or edits an ingestion of the editor's draft. The journal does not change. */
interface DraftRequest extends RecoveryOptions {
  mode: 'draft';
  draft: ExperienceDraft;
  ingestion?: Ingestion;
  onSubmit: (save: FormSave<Ingestion>) => void;
}

/** Stores a new ingestion: in `entryTarget`, or else where `getDefaultTarget` says. */
interface LogRequest extends RecoveryOptions {
  mode: 'log';
  entryTarget?: EntryTarget;
  /** The day on which the entry's time opens. */
  date?: LocalDate;
  substanceKey?: SubstanceKey;
  /** A pin of one dose, which fills in the form. */
  pin?: Pin;
}

/** Edits or deletes a stored ingestion. */
export interface EditRequest {
  mode: 'edit';
  experienceId: string;
  ingestion: Ingestion;
}

/** Adds or edits a dose of a pin's form. Nothing is logged. */
interface PinRequest {
  mode: 'pin';
  dose?: PinnedDose;
  onSubmit: (dose: PinnedDose) => void;
}

export type IngestionSheetRequest = DraftRequest | LogRequest | EditRequest | PinRequest;

export type OpenIngestionSheet = (request: IngestionSheetRequest) => void;

export const OpenIngestionSheetContext = createContext<OpenIngestionSheet | null>(null);

export function useOpenIngestionSheet(): OpenIngestionSheet {
  const openIngestionSheet = useContext(OpenIngestionSheetContext);
  if (openIngestionSheet === null) {
    throw new Error('useOpenIngestionSheet requires an IngestionSheetProvider');
  }
  return openIngestionSheet;
}
