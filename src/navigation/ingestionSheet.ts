import { createContext, useContext } from 'react';
import type { ExperienceDraft } from '../domain/schemas/drafts';
import type { Ingestion } from '../domain/schemas/ingestion';
import type { SubstanceKey } from '../domain/schemas/substanceRef';
import type { LocalDate } from '../domain/time/localDate';

/** Adds or edits an ingestion of the editor's draft. The sheet stores nothing. */
interface DraftRequest {
  mode: 'draft';
  draft: ExperienceDraft;
  ingestion?: Ingestion;
  /** The day of a new ingestion, when the editor was opened for a past day. */
  date?: LocalDate;
  onSubmit: (ingestion: Ingestion) => void;
}

/** Stores a new ingestion: in `experienceId`, or else in the running experience or a new one. */
interface LogRequest {
  mode: 'log';
  experienceId?: string;
  substanceKey?: SubstanceKey;
}

/** Edits or deletes a stored ingestion. */
export interface EditRequest {
  mode: 'edit';
  experienceId: string;
  ingestion: Ingestion;
}

export type IngestionSheetRequest = DraftRequest | LogRequest | EditRequest;

type OpenIngestionSheet = (request: IngestionSheetRequest) => void;

export const OpenIngestionSheetContext = createContext<OpenIngestionSheet | null>(null);

export function useOpenIngestionSheet(): OpenIngestionSheet {
  const openIngestionSheet = useContext(OpenIngestionSheetContext);
  if (openIngestionSheet === null) {
    throw new Error('useOpenIngestionSheet requires an IngestionSheetProvider');
  }
  return openIngestionSheet;
}
