import type { Item } from '../revisions/items';
import type { Experience } from '../schemas/experience';
import type { RevisionLog } from '../schemas/revisionLog';

export type Choice = 'stored' | 'incoming' | 'combined';

/** One item as the two copies have it. */
export interface ItemPair {
  /** `stored`, or else `incoming`. */
  item: Item;
  stored?: Item;
  incoming?: Item;
  storedLog?: RevisionLog;
  incomingLog?: RevisionLog;
  /** The two copies of the experience of `item`. */
  storedExperience?: Experience;
  incomingExperience?: Experience;
  /** True if the copies had the item under different IDs: see matchEntries.ts. */
  isDuplicate: boolean;
}

export interface Outcome {
  /**
   * - `same`: the copies agree.
   * - `kept`: the stored item is newer.
   * - `deleted`: the item was deleted here after the incoming copy was made.
   * - `added`: the incoming copy adds something, and replaces nothing.
   * - `changed`: the incoming copy has edited or deleted the stored version.
   * - `conflict`: neither copy has seen the other's version.
   */
  status: 'same' | 'kept' | 'deleted' | 'added' | 'changed' | 'conflict';
  choice: Choice;
  /** An item with the content of both versions. */
  combined?: Item;
}

export interface Comparison extends ItemPair, Outcome {
  /** True if the conflict concerns the item's whole experience. */
  isExperienceConflict?: boolean;
}

export const KEPT: Outcome = { status: 'kept', choice: 'stored' };
export const CONFLICT: Outcome = { status: 'conflict', choice: 'stored' };

export function getChosenItem(comparison: Comparison): Item | undefined {
  return comparison[comparison.choice];
}

export function listChosenItems(comparisons: readonly Comparison[]): Item[] {
  return comparisons.map(getChosenItem).filter((item) => item !== undefined);
}
