import { endSupersededGoals } from '../goals/planGoals';
import type { JournalChange } from '../journal/journal';
import { toJournal, type JournalSnapshot } from '../journal/snapshot';
import type { Draft } from '../schemas/drafts';
import type { SubstancePreference } from '../schemas/substancePreference';
import { combinePreferences } from './combinePreferences';
import { replaceSubstanceInSettings } from './deleteSubstance';
import { getPreference } from './preferences';
import { getSubstanceKey, isReferenceSubstance, type OwnFields } from './substance';
import {
  applyDoseBasis,
  DRAFT_USAGE,
  filterRecordsBySubstance,
  reassignRecords,
  type SubstanceMerge,
} from './substanceUsage';

/** A custom target holds its group and duration itself, not in its preference. */
function getInheritedFields({ source, target }: SubstanceMerge): OwnFields {
  if (!isReferenceSubstance(target)) {
    return {};
  }
  return {
    group: target.groups.length === 0 ? (source.group ?? undefined) : undefined,
    totalDuration: source.totalDuration ?? undefined,
  };
}

/** A target without a preference takes the color of the source. */
function mergePreferences(
  savedPreferences: readonly SubstancePreference[],
  storedPreferences: readonly SubstancePreference[],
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
    customUnits: sourcePreference.customUnits.map((unit) => applyDoseBasis(unit, merge)),
  };
  const targetPreference = [...savedPreferences, ...storedPreferences].find(
    ({ id }) => id === targetKey,
  );
  return [
    ...savedPreferences.filter(({ id }) => id !== sourceKey && id !== targetKey),
    targetPreference === undefined
      ? movedPreference
      : combinePreferences(targetPreference, movedPreference),
  ];
}

/** Returns `change` with the target wherever it names the source. */
export function applyMerge(
  change: JournalChange,
  journal: JournalSnapshot,
  merge: SubstanceMerge,
): JournalChange {
  const { savedRecords = {}, settings, drafts } = change;
  const reassignedRecords = reassignRecords(savedRecords, merge);
  return {
    ...change,
    savedRecords: {
      ...reassignedRecords,
      goals: endSupersededGoals(reassignedRecords.goals ?? [], journal.goals),
      substancePreferences: mergePreferences(
        savedRecords.substancePreferences ?? [],
        journal.substancePreferences,
        merge,
      ),
    },
    settings: settings && replaceSubstanceInSettings(settings, merge.source, merge.target),
    drafts: drafts?.map((draft) => DRAFT_USAGE.reassignSubstance(draft, merge)),
  };
}

/** The target keeps its own streak exclusion, which then also applies to the merged ingestions. */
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
  return {
    deletedIds: { customSubstances: [merge.source.id], substancePreferences: [sourceKey] },
    ...applyMerge({ savedRecords, settings: journal.settings, drafts }, journal, merge),
  };
}
