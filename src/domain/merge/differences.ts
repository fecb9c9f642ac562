import { groupBy } from '../../lib/arrays/groupBy';
import { getItemKey, isEntryItem, type Item } from '../revisions/items';
import { isInternalSetting } from '../revisions/settingValues';
import { getSubstanceKey } from '../substances/substance';
import type { Choice, Comparison } from './comparison';

/** In the order of the preview. `removals` were deleted in the file, and `deletions` here. */
export const DIFFERENCE_KINDS = ['conflicts', 'removals', 'changes', 'deletions'] as const;
export type DifferenceKind = (typeof DIFFERENCE_KINDS)[number];

/** The user's choices, by the ID of the difference. */
export type DifferenceAnswers = Partial<Record<DifferenceKind, ReadonlyMap<string, Choice>>>;

/** The items of one experience, substance or setting about which the user makes one choice. */
export interface Difference {
  kind: DifferenceKind;
  id: string;
  comparisons: readonly [Comparison, ...Comparison[]];
  choice: Choice;
}

export function getSubjectId(item: Item): string {
  switch (item.kind) {
    case 'customSubstance':
      return getSubstanceKey(item.value);
    case 'goal':
      return `goals ${item.value.substanceKey}`;
    case 'setting':
      return item.value.name;
    default:
      return item.experience?.id ?? item.id;
  }
}

export function isVisibleItem(item: Item): boolean {
  return item.kind !== 'setting' || !isInternalSetting(item.value.name);
}

/** False for a field, a preference and a setting, which are cleared and not deleted. */
function isDeletable(item: Item): boolean {
  return item.experience === undefined
    ? item.kind !== 'setting' && item.kind !== 'preference'
    : isEntryItem(item);
}

/** Returns the kind of difference for each comparison of one subject that is part of one. */
function createClassifier(
  group: readonly Comparison[],
): (comparison: Comparison) => DifferenceKind | undefined {
  const records = group.filter(({ item }) => isDeletable(item));
  const hasDeletion = records.some(({ status }) => status === 'deleted');
  const hasRemoval = records.some(({ status, incoming }) => status === 'changed' && !incoming);
  const hasChange = group.some(({ status }) => status === 'changed');
  return ({ status, item, incoming, storedExperience }) => {
    switch (status) {
      case 'conflict':
        return 'conflicts';
      case 'changed':
        // One goal ends where the next starts, so they change together.
        return hasRemoval && !incoming && item.kind !== 'goal' ? 'removals' : 'changes';
      case 'added':
        return hasChange && item.kind === 'goal' ? 'changes' : undefined;
      case 'deleted':
        return hasDeletion || (storedExperience && item.kind === 'notes') ? 'deletions' : undefined;
      default:
        return undefined;
    }
  };
}

export function listDifferences(
  comparisons: readonly Comparison[],
  answers: DifferenceAnswers,
): Difference[] {
  const differingComparisons = comparisons.filter(
    ({ status, item }) => status !== 'same' && status !== 'kept' && isVisibleItem(item),
  );
  const differences: Difference[] = [];
  for (const [subjectId, group] of groupBy(differingComparisons, ({ item }) =>
    getSubjectId(item),
  )) {
    const getId = ({ status, isExperienceConflict, item }: Comparison): string =>
      status === 'conflict' && !isExperienceConflict ? getItemKey(item) : subjectId;
    const groupsByKind = groupBy(group, createClassifier(group));
    for (const kind of DIFFERENCE_KINDS) {
      for (const [id, members] of groupBy(groupsByKind.get(kind) ?? [], getId)) {
        const [{ choice: defaultChoice, combined }] = members;
        const answer = answers[kind]?.get(id);
        // The journal can have changed since the answer was given.
        const isAvailable =
          answer !== undefined && (answer !== 'combined' || combined !== undefined);
        differences.push({
          kind,
          id,
          comparisons: members,
          choice: isAvailable ? answer : defaultChoice,
        });
      }
    }
  }
  return differences;
}

/** Returns `comparisons`, each with the choice of its difference. */
export function applyChoices(
  comparisons: readonly Comparison[],
  differences: readonly Difference[],
): Comparison[] {
  const choices = new Map(
    differences.flatMap((difference) =>
      difference.comparisons.map((comparison) => [comparison, difference.choice]),
    ),
  );
  return comparisons.map((comparison) => {
    const choice = choices.get(comparison);
    return choice === undefined ? comparison : { ...comparison, choice };
  });
}
