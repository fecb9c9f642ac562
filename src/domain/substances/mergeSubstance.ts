import type { JournalChange } from '../journal/journal';
import type { JournalSnapshot } from '../journal/snapshot';
import type { CustomSubstance } from '../schemas/customSubstance';
import type { BaseUnit, Unit } from '../schemas/dose';
import type { Ingestion } from '../schemas/ingestion';
import type { SubstancePreference } from '../schemas/substancePreference';
import { toSubstanceKey } from '../schemas/substanceRef';
import { combinePreferences } from './combinePreferences';
import { planDeletion } from './deleteSubstance';
import { getPreference } from './preferences';
import {
  getSubstanceKey,
  getSubstanceRef,
  isReferenceSubstance,
  type OwnFields,
  type Substance,
} from './substance';

export interface SubstanceMerge {
  source: CustomSubstance;
  target: Substance;
  /** What the source's amounts in each unit measure. See `listBasisChoices`. */
  doseBases?: Partial<Record<Unit, string>>;
}

function applyDoseBasis<Item extends BaseUnit>(item: Item, { doseBases }: SubstanceMerge): Item {
  return { ...item, doseBasis: item.doseBasis ?? doseBases?.[item.unit] };
}

/**
 * Returns an experience or a draft in which the ingestions of `source` belong to `target`. They
 * keep their `substanceName`, by which a repeated import recognizes them.
 */
export function reassignIngestions<Parent extends { ingestions: Ingestion[] }>(
  parent: Parent,
  merge: SubstanceMerge,
): Parent {
  const sourceKey = getSubstanceKey(merge.source);
  const ingestions = parent.ingestions.map((ingestion) =>
    toSubstanceKey(ingestion.substanceRef) === sourceKey
      ? { ...applyDoseBasis(ingestion, merge), substanceRef: getSubstanceRef(merge.target) }
      : ingestion,
  );
  return { ...parent, ingestions };
}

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
  preferences: readonly SubstancePreference[],
  merge: SubstanceMerge,
): SubstancePreference {
  const sourcePreference = getPreference(preferences, getSubstanceKey(merge.source));
  const movedPreference = {
    ...sourcePreference,
    ...getInheritedFields(merge),
    id: getSubstanceKey(merge.target),
    customUnits: sourcePreference.customUnits.map((unit) => applyDoseBasis(unit, merge)),
  };
  const targetPreference = preferences.find(({ id }) => id === movedPreference.id);
  return targetPreference === undefined
    ? movedPreference
    : combinePreferences(targetPreference, movedPreference);
}

/** The target keeps its own streak exclusion, which then also applies to the merged ingestions. */
export function planMerge(journal: JournalSnapshot, merge: SubstanceMerge): JournalChange {
  const sourceKey = getSubstanceKey(merge.source);
  const experiences = journal.experiences
    .filter(({ ingestions }) => ingestions.some(({ substanceKey }) => substanceKey === sourceKey))
    .map(({ record }) => reassignIngestions(record, merge));
  const substancePreferences = [mergePreferences(journal.substancePreferences, merge)];
  const customSubstances = journal.customSubstances
    .filter((substance) => getSubstanceKey(substance) === getSubstanceKey(merge.target))
    .map((target) => ({
      ...target,
      group: target.group ?? merge.source.group,
      totalDuration: target.totalDuration ?? merge.source.totalDuration,
    }));
  return {
    ...planDeletion(journal, merge.source),
    savedRecords: { experiences, substancePreferences, customSubstances },
  };
}
