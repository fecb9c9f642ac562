import { toGroupId, type InteractionGroup } from '../schemas/interactionGroup';
import type { InteractionLists } from '../schemas/reference';
import { findParent, REFERENCE } from '../substances/reference';
import { isReferenceSubstance, type Substance } from '../substances/substance';
import { expandGroups, INTERACTION_GROUP_LABELS } from './groups';

/** A substance or a group, as the dataset names it. */
interface DatasetSubject {
  id: string;
  name: string;
  /** Undefined for a group whose class page has no lists. */
  lists: InteractionLists | undefined;
}

/** One side of a combination, as `findProfileInteraction` takes it. */
export interface InteractionProfile {
  groups: readonly InteractionGroup[];
  /** The substance itself, then its groups. */
  subjects: readonly DatasetSubject[];
}

export function createGroupProfile(ownGroups: readonly InteractionGroup[]): InteractionProfile {
  const groups = expandGroups(ownGroups);
  return {
    groups,
    subjects: groups.map((group) => ({
      id: toGroupId(group),
      name: INTERACTION_GROUP_LABELS[group],
      lists: REFERENCE.groupInteractions[group],
    })),
  };
}

export function createSubstanceProfile(substance: Substance): InteractionProfile {
  if (!isReferenceSubstance(substance)) {
    return createGroupProfile(substance.group ? [substance.group] : []);
  }
  // The dataset's lists name no variant, so a variant takes the ID and name of its parent.
  const { id, name } = findParent(substance) ?? substance;
  const { groups, subjects } = createGroupProfile(substance.groups);
  return { groups, subjects: [{ id, name, lists: substance.interactions }, ...subjects] };
}
