import { endSupersededGoals } from '../goals/planGoals';
import type { JournalChange } from '../journal/journal';
import { toJournal, type JournalSnapshot } from '../journal/snapshot';
import type { CustomSubstance } from '../schemas/customSubstance';
import type { Draft } from '../schemas/drafts';
import type { SubstancePreference } from '../schemas/substancePreference';
import { combinePreferences } from './combinePreferences';
import { replaceSubstanceInSettings } from './deleteSubstance';
import { getLoggedKeys } from './loggedKeys';
import { describeOwnNameConflict } from './nameConflict';
import { getPreference } from './preferences';
import { findReferenceEntry, getGenericName } from './referenceEntry';
import { getSubstanceKey, isReferenceSubstance, type OwnFields } from './substance';
import {
  applyDoseBasis,
  DRAFT_USAGE,
  filterRecordsBySubstance,
  reassignRecords,
  type SubstanceMerge,
} from './substanceUsage';
import { applyStreakExclusion } from './usageType';

/** Returns the merge of each custom substance that has a reference entry into that entry. */
export function listEntryMerges(customSubstances: readonly CustomSubstance[]): SubstanceMerge[] {
  return customSubstances.flatMap((source) => {
    const target = findReferenceEntry(source);
    return target === undefined ? [] : { source, target };
  });
}

function isEntryMerge({ source, target }: SubstanceMerge): boolean {
  return isReferenceSubstance(target) && findReferenceEntry(source)?.id === target.id;
}

/** Whether the target can take the name of the source as the user's own. */
export function canKeepName(
  { catalog }: JournalSnapshot,
  { source, target }: SubstanceMerge,
): boolean {
  const remainingCatalog = new Map(catalog);
  remainingCatalog.delete(getSubstanceKey(source));
  return (
    isReferenceSubstance(target) &&
    source.name !== getGenericName(target) &&
    describeOwnNameConflict(remainingCatalog, target, source.name) === null
  );
}

/**
 * The source's own reference entry takes its name and its streak exclusion, or lack of one. Any other
 * target keeps its own, but gains an exclusion while it has no ingestion.
 */
export function getDefaultChoices(
  journal: JournalSnapshot,
  merge: SubstanceMerge,
): { ownName?: string; isStreakExcluded: boolean } {
  const { streakExcluded } = journal.settings;
  const isSourceExcluded = streakExcluded.includes(getSubstanceKey(merge.source));
  if (isEntryMerge(merge)) {
    const ownName = canKeepName(journal, merge) ? merge.source.name : undefined;
    return { ownName, isStreakExcluded: isSourceExcluded };
  }
  const targetKey = getSubstanceKey(merge.target);
  const isTargetLogged = getLoggedKeys(journal.loggedDays).has(targetKey);
  return {
    isStreakExcluded: streakExcluded.includes(targetKey) || (isSourceExcluded && !isTargetLogged),
  };
}

/** A custom target holds its group and duration itself, not in its preference. */
export function getInheritedFields({ source, target }: SubstanceMerge): OwnFields {
  if (!isReferenceSubstance(target)) {
    return {};
  }
  return {
    group: target.groups.length === 0 ? (source.group ?? undefined) : undefined,
    totalDuration: source.totalDuration ?? undefined,
  };
}

/** The target's color and other values take precedence, unless the source shadows it. */
function mergePreferences(
  savedPreferences: readonly SubstancePreference[],
  { substancePreferences: storedPreferences, loggedDays }: JournalSnapshot,
  merge: SubstanceMerge,
): readonly SubstancePreference[] {
  const sourceKey = getSubstanceKey(merge.source);
  const targetKey = getSubstanceKey(merge.target);
  const sourcePreference = savedPreferences.find(({ id }) => id === sourceKey);
  if (sourcePreference === undefined) {
    return savedPreferences;
  }
  const movedPreference = {
    ...sourcePreference,
    ...getInheritedFields(merge),
    id: targetKey,
    name: undefined,
    customUnits: sourcePreference.customUnits.map((unit) => applyDoseBasis(unit, merge)),
  };
  const targetPreference =
    [...savedPreferences, ...storedPreferences].find(({ id }) => id === targetKey) ??
    movedPreference;
  const isShadowed = isEntryMerge(merge) && !getLoggedKeys(loggedDays).has(targetKey);
  const preference = isShadowed
    ? combinePreferences(movedPreference, targetPreference)
    : combinePreferences(targetPreference, movedPreference);
  return [
    ...savedPreferences.filter(({ id }) => id !== sourceKey && id !== targetKey),
    { ...preference, name: merge.ownName ?? preference.name },
  ];
}

/** Returns `change` with the target wherever it names the source. */
export function applyMerge(
  change: JournalChange,
  journal: JournalSnapshot,
  merge: SubstanceMerge,
): JournalChange {
  const { savedRecords = {}, settings, drafts } = change;
  const keptGoals = journal.goals.filter(({ id }) => !change.deletedIds?.goals?.includes(id));
  const reassignedRecords = reassignRecords(savedRecords, merge);
  return {
    ...change,
    savedRecords: {
      ...reassignedRecords,
      goals: endSupersededGoals(reassignedRecords.goals ?? [], keptGoals),
      substancePreferences: mergePreferences(
        savedRecords.substancePreferences ?? [],
        journal,
        merge,
      ),
    },
    settings: settings && replaceSubstanceInSettings(settings, merge.source, merge.target),
    drafts: drafts?.map((draft) => DRAFT_USAGE.reassignSubstance(draft, merge)),
  };
}

export function planMerge(
  journal: JournalSnapshot,
  merge: SubstanceMerge,
  drafts?: readonly Draft[],
): JournalChange {
  const sourceKey = getSubstanceKey(merge.source);
  const savedRecords = {
    ...filterRecordsBySubstance(toJournal(journal), sourceKey),
    substancePreferences: [getPreference(journal.substancePreferences, sourceKey)],
    customSubstances: journal.customSubstances
      .filter((substance) => getSubstanceKey(substance) === getSubstanceKey(merge.target))
      .map((target) => ({
        ...target,
        group: target.group ?? merge.source.group,
        totalDuration: target.totalDuration ?? merge.source.totalDuration,
      })),
  };
  const settings =
    merge.isStreakExcluded === undefined
      ? journal.settings
      : applyStreakExclusion(
          journal.settings,
          getSubstanceKey(merge.target),
          merge.isStreakExcluded,
        );
  return {
    deletedIds: { customSubstances: [merge.source.id], substancePreferences: [sourceKey] },
    ...applyMerge({ savedRecords, settings, drafts }, journal, merge),
  };
}
