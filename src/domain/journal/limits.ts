import { UserFacingError } from '../../lib/userFacingError';
import { HOUR_MS } from '../time/durations';
import type { CollectionName } from './journal';

/** Keeps an index of UUIDs below the 2 MB that Android can read as one value. */
const MAX_RECORD_COUNT = 40_000;

export const MAX_RECORD_BYTE_COUNT = 1_000_000;

/** How far past the current time an ingestion may be. */
export const MAX_FUTURE_INGESTION_MS = 24 * HOUR_MS;

const COLLECTION_LABELS: Record<CollectionName, string> = {
  experiences: 'experiences',
  moodEntries: 'mood entries',
  customSubstances: 'custom substances',
  substancePreferences: 'substances',
  goals: 'goals',
  pins: 'pins',
  revisionShards: 'lists of edits',
};

const textEncoder = new TextEncoder();

export function countBytes(text: string): number {
  return textEncoder.encode(text).length;
}

export function assertRecordCount(collectionName: CollectionName, recordCount: number): void {
  if (recordCount > MAX_RECORD_COUNT) {
    throw new UserFacingError(
      `A journal can hold up to 40,000 ${COLLECTION_LABELS[collectionName]}, so nothing was saved.`,
    );
  }
}
