import type { JournalChange } from '../journal/journal';
import type { JournalSnapshot } from '../journal/snapshot';
import type { CustomSubstance } from '../schemas/customSubstance';
import type { Draft } from '../schemas/drafts';
import { toSubstanceKey } from '../schemas/substanceRef';
import { getSubstanceKey } from './substance';

/** Returns the reason why `substance` cannot be deleted, or null if it can. */
export function describeDeletionBlocker(
  substance: CustomSubstance,
  { ingestions }: JournalSnapshot,
  drafts: readonly Draft[],
): string | null {
  const key = getSubstanceKey(substance);
  if (ingestions.some(({ substanceKey }) => substanceKey === key)) {
    return 'This substance has ingestions, so it can’t be deleted.';
  }
  const isUsedInDraft = drafts
    .flatMap((draft) => (draft.kind === 'experience' ? draft.ingestions : []))
    .some(({ substanceRef }) => toSubstanceKey(substanceRef) === key);
  return isUsedInDraft
    ? 'An unsaved experience uses this substance, so it can’t be deleted.'
    : null;
}

/** Deletes the substance with its preference and its streak exclusion. */
export function planDeletion(
  { settings }: JournalSnapshot,
  substance: CustomSubstance,
): JournalChange {
  const substanceKey = getSubstanceKey(substance);
  const streakExcluded = settings.streakExcluded.filter((key) => key !== substanceKey);
  return {
    deletedIds: { customSubstances: [substance.id], substancePreferences: [substanceKey] },
    settings: { ...settings, streakExcluded },
  };
}
