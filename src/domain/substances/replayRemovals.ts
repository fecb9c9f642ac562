import { foldLetters } from '../../lib/text/foldText';
import type { JournalChange } from '../journal/journal';
import type { JournalSnapshot } from '../journal/snapshot';
import type { CustomSubstance } from '../schemas/customSubstance';
import { replaceSubstanceInSettings } from './deleteSubstance';
import { applyMerge } from './mergeSubstance';
import { getSubstanceKey } from './substance';
import { DRAFT_USAGE, filterRecordsBySubstance, type SubstanceMerge } from './substanceUsage';

/** A merge, or with a null `target` a deletion. */
export type SubstanceRemoval = SubstanceMerge | { source: CustomSubstance; target: null };

/** An entry would have blocked the deletion, so it brings `source` back. */
function replayDeletion(
  change: JournalChange,
  journal: JournalSnapshot,
  source: CustomSubstance,
): JournalChange {
  const { savedRecords = {}, drafts = [], settings } = change;
  const sourceKey = getSubstanceKey(source);
  const isUsed =
    drafts.some((draft) => DRAFT_USAGE.usesSubstance(draft, sourceKey)) ||
    Object.values(filterRecordsBySubstance(savedRecords, sourceKey)).flat().length > 0;
  if (!isUsed) {
    const substancePreferences = savedRecords.substancePreferences?.filter(
      ({ id }) => id !== sourceKey,
    );
    return {
      ...change,
      savedRecords: { ...savedRecords, substancePreferences },
      settings: settings && replaceSubstanceInSettings(settings, source, null),
    };
  }

  // Names are unique, so a substance that has taken the name since replaces `source`.
  const target = journal.customSubstances.find(
    ({ name }) => foldLetters(name) === foldLetters(source.name),
  );
  if (target !== undefined) {
    return applyMerge(change, journal, { source, target });
  }
  const customSubstances = [...(savedRecords.customSubstances ?? []), source];
  return { ...change, savedRecords: { ...savedRecords, customSubstances } };
}

/**
 * An open form or an Undo can outlive a custom substance. Returns `change` as if it had preceded
 * `removals`, which are oldest first, so that it names only substances that exist.
 */
export function replayRemovals(
  change: JournalChange,
  journal: JournalSnapshot,
  removals: readonly SubstanceRemoval[],
): JournalChange {
  const savedIds = new Set(change.savedRecords?.customSubstances?.map(({ id }) => id));
  return removals
    .filter(
      ({ source }) => !journal.catalog.has(getSubstanceKey(source)) && !savedIds.has(source.id),
    )
    .reduce(
      (result, removal) =>
        removal.target === null
          ? replayDeletion(result, journal, removal.source)
          : applyMerge(result, journal, removal),
      change,
    );
}
