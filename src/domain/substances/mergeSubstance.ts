import type { JournalChange } from '../journal/journal';
import type { JournalSnapshot } from '../journal/snapshot';
import type { CustomSubstance } from '../schemas/customSubstance';
import type { Ingestion } from '../schemas/ingestion';
import type { SubstancePreference } from '../schemas/substancePreference';
import { toSubstanceKey } from '../schemas/substanceRef';
import { combinePreferences } from './combinePreferences';
import { planDeletion } from './deleteSubstance';
import { getPreference } from './preferences';
import { getSubstanceKey, getSubstanceRef, type Substance } from './substance';

export interface SubstanceMerge {
  source: CustomSubstance;
  target: Substance;
}

/**
 * Returns an experience or a draft in which the ingestions of `source` belong to `target`. They
 * keep their `substanceName`, by which a repeated import recognizes them.
 */
export function reassignIngestions<Parent extends { ingestions: Ingestion[] }>(
  parent: Parent,
  { source, target }: SubstanceMerge,
): Parent {
  const sourceKey = getSubstanceKey(source);
  const ingestions = parent.ingestions.map((ingestion) =>
    toSubstanceKey(ingestion.substanceRef) === sourceKey
      ? { ...ingestion, substanceRef: getSubstanceRef(target) }
      : ingestion,
  );
  return { ...parent, ingestions };
}

/** A target without a preference takes the color of the source. */
function mergePreferences(
  preferences: readonly SubstancePreference[],
  { source, target }: SubstanceMerge,
): SubstancePreference {
  const sourcePreference = getPreference(preferences, getSubstanceKey(source));
  const targetKey = getSubstanceKey(target);
  const targetPreference = preferences.find(({ id }) => id === targetKey);
  if (targetPreference === undefined) {
    return { ...sourcePreference, id: targetKey };
  }
  return combinePreferences(targetPreference, sourcePreference);
}

/** The target keeps its own streak exclusion, which then also applies to the merged ingestions. */
export function planMerge(journal: JournalSnapshot, merge: SubstanceMerge): JournalChange {
  const sourceKey = getSubstanceKey(merge.source);
  const experiences = journal.experiences
    .filter(({ ingestions }) => ingestions.some(({ substanceKey }) => substanceKey === sourceKey))
    .map(({ record }) => reassignIngestions(record, merge));
  const substancePreferences = [mergePreferences(journal.substancePreferences, merge)];
  return {
    ...planDeletion(journal, merge.source),
    savedRecords: { experiences, substancePreferences },
  };
}
