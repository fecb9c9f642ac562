import {
  COLLECTION_NAMES,
  type CollectionName,
  type JournalRecords,
  type RecordTypes,
} from '../journal/journal';
import { hasDoseOf, isDoseOf } from '../pins/pins';
import type { CustomSubstance } from '../schemas/customSubstance';
import type { BaseUnit, Unit } from '../schemas/dose';
import type { Draft, IngestionDraft } from '../schemas/drafts';
import type { Goal } from '../schemas/goal';
import type { Ingestion } from '../schemas/ingestion';
import type { PinnedDose } from '../schemas/pin';
import { toSubstanceKey, type SubstanceKey } from '../schemas/substanceRef';
import { getSubstanceKey, getSubstanceRef, type Substance } from './substance';

export interface SubstanceMerge {
  source: CustomSubstance;
  target: Substance;
  /** What the source's amounts in each unit measure. See `listBasisChoices`. */
  doseBases?: Partial<Record<Unit, string>>;
  /** The user's own name for a reference target. By default it keeps its name. */
  ownName?: string;
  /** By default the target keeps its streak exclusion, or its lack of one. */
  isStreakExcluded?: boolean;
}

export function applyDoseBasis<Item extends BaseUnit>(
  item: Item,
  { doseBases }: SubstanceMerge,
): Item {
  return { ...item, doseBasis: item.doseBasis ?? doseBases?.[item.unit] };
}

/** A dose of `source` keeps its `substanceName`, by which a repeated import recognizes it. */
function reassignDose<Dose extends PinnedDose>(dose: Dose, merge: SubstanceMerge): Dose {
  return isDoseOf(dose, getSubstanceKey(merge.source))
    ? { ...applyDoseBasis(dose, merge), substanceRef: getSubstanceRef(merge.target) }
    : dose;
}

function reassignIngestions<Parent extends { ingestions: Ingestion[] }>(
  parent: Parent,
  merge: SubstanceMerge,
): Parent {
  const ingestions = parent.ingestions.map((ingestion) => reassignDose(ingestion, merge));
  return { ...parent, ingestions };
}

function hasIngestionOf({ ingestions }: { ingestions: Ingestion[] }, key: SubstanceKey): boolean {
  return ingestions.some((ingestion) => isDoseOf(ingestion, key));
}

function reassignGoal(goal: Goal, merge: SubstanceMerge): Goal {
  if (goal.substanceKey !== getSubstanceKey(merge.source)) {
    return goal;
  }
  const substanceKey = getSubstanceKey(merge.target);
  return goal.kind === 'limit' && goal.measure.kind === 'baseUnit'
    ? { ...goal, substanceKey, measure: applyDoseBasis(goal.measure, merge) }
    : { ...goal, substanceKey };
}

/** How a stored value names substances. */
interface SubstanceUsage<Item> {
  usesSubstance(item: Item, key: SubstanceKey): boolean;
  reassignSubstance(item: Item, merge: SubstanceMerge): Item;
}

const RECORD_USAGES: { [Name in CollectionName]: SubstanceUsage<RecordTypes[Name]> | null } = {
  experiences: { usesSubstance: hasIngestionOf, reassignSubstance: reassignIngestions },
  goals: {
    usesSubstance: (goal, key) => goal.substanceKey === key,
    reassignSubstance: reassignGoal,
  },
  pins: {
    usesSubstance: hasDoseOf,
    reassignSubstance: (pin, merge) => ({
      ...pin,
      doses: pin.doses.map((dose) => reassignDose(dose, merge)),
    }),
  },
  moodEntries: null,
  revisionShards: null,
  // These two describe a substance, and are deleted with it.
  customSubstances: null,
  substancePreferences: null,
};

function isIngestionDraftOf(draft: Draft, key: SubstanceKey): draft is IngestionDraft {
  return draft.kind === 'ingestion' && toSubstanceKey(draft.values.substanceRef) === key;
}

export const DRAFT_USAGE: SubstanceUsage<Draft> = {
  usesSubstance: (draft, key) =>
    draft.kind === 'experience' ? hasIngestionOf(draft, key) : isIngestionDraftOf(draft, key),
  reassignSubstance(draft, merge) {
    if (isIngestionDraftOf(draft, getSubstanceKey(merge.source))) {
      const substanceRef = getSubstanceRef(merge.target);
      const amount = applyDoseBasis(draft.values.amount, merge);
      return { ...draft, values: { ...draft.values, substanceRef, amount } };
    }
    return draft.kind === 'experience' ? reassignIngestions(draft, merge) : draft;
  },
};

type Records = Partial<JournalRecords>;

/** Returns the result of `transform` for each collection whose records name substances. */
function transformCollections(
  records: Records,
  transform: <Item>(items: readonly Item[], usage: SubstanceUsage<Item>) => Item[],
): Records {
  function transformCollection<Name extends CollectionName>(result: Records, name: Name): Records {
    const usage: SubstanceUsage<RecordTypes[Name]> | null = RECORD_USAGES[name];
    const items: JournalRecords[Name] | undefined = records[name];
    return usage === null || items === undefined
      ? result
      : { ...result, [name]: transform(items, usage) };
  }
  return COLLECTION_NAMES.reduce(transformCollection, {});
}

export function filterRecordsBySubstance(records: Records, key: SubstanceKey): Records {
  return transformCollections(records, (items, usage) =>
    items.filter((item) => usage.usesSubstance(item, key)),
  );
}

export function reassignRecords(records: Records, merge: SubstanceMerge): Records {
  return {
    ...records,
    ...transformCollections(records, (items, usage) =>
      items.map((item) => usage.reassignSubstance(item, merge)),
    ),
  };
}
