import memoizeOne from 'memoize-one';
import { memoize } from '../../lib/memoize';
import { INTERACTION_GROUPS, toGroupId } from '../schemas/interactionGroup';
import type { InteractionLists, ReferenceSubstance } from '../schemas/reference';
import type { Route } from '../schemas/route';
import { findParent, listIngredients, REFERENCE } from '../substances/reference';
import { findReferenceEntry } from '../substances/referenceEntry';
import type { Substance } from '../substances/substance';
import { INTERACTION_GROUP_LABELS } from './groups';
import { getRulesFile, type PairRisk, type Subjects } from './rules';

/** A reference substance or a group, as the rules and the dataset's lists name it. */
export interface Subject {
  id: string;
  name: string;
  /** Absent for a group that has no class page in the dataset. */
  interactions?: InteractionLists;
}

/** One side of a combination. */
export interface InteractionProfile {
  /** The substance, its ingredients and their groups. */
  subjects: readonly Subject[];
  /** The ingredients of a combination product, or else the substance itself or its parent. */
  ingredients: readonly ReferenceSubstance[];
  /** Absent if no dose is involved. A rule for some routes then applies. */
  route?: Route;
}

const EMPTY_PROFILE: InteractionProfile = { subjects: [], ingredients: [] };

export const listGroupSubjects = memoizeOne((): Subject[] => [
  ...INTERACTION_GROUPS.map((group) => ({
    id: toGroupId(group),
    name: INTERACTION_GROUP_LABELS[group],
    interactions: REFERENCE.groupInteractions[group],
  })),
  ...getRulesFile().groups.flatMap(({ id, name }) => (name === undefined ? [] : { id, name })),
]);

/** Returns the groups among `subjectIds`, as the rules file extends and corrects them. */
function resolveGroups(subjectIds: readonly string[]): Subject[] {
  let ids = subjectIds;
  for (const { id: groupId, members, except } of getRulesFile().groups) {
    if (ids.some((id) => except.has(id))) {
      ids = ids.filter((id) => id !== groupId);
    } else if (ids.some((id) => members.has(id))) {
      ids = [...ids, groupId];
    }
  }
  return listGroupSubjects().filter(({ id }) => ids.includes(id));
}

export function createGroupProfile(groupId: string): InteractionProfile {
  return { subjects: resolveGroups([groupId]), ingredients: [] };
}

function createEntryProfile(entry: ReferenceSubstance): InteractionProfile {
  const ingredients =
    entry.ingredientIds.length > 0 ? listIngredients(entry) : [findParent(entry) ?? entry];
  const groups = ingredients.flatMap(({ id, groups }) =>
    resolveGroups([id, ...groups.map(toGroupId)]),
  );
  const { id, name } = entry;
  return { subjects: [...ingredients, { id, name }, ...groups], ingredients };
}

/** The group that the user gave a substance counts beside those of its reference entry. */
export const getSubstanceProfile = memoize((substance: Substance): InteractionProfile => {
  const entry = findReferenceEntry(substance);
  const { subjects, ingredients } = entry === undefined ? EMPTY_PROFILE : createEntryProfile(entry);
  const ownGroups = substance.group ? resolveGroups([toGroupId(substance.group)]) : [];
  return { subjects: [...subjects, ...ownGroups], ingredients };
}, new WeakMap());

/** False for a custom substance that has neither a group nor a reference entry. */
export function isCheckable(substance: Substance): boolean {
  return getSubstanceProfile(substance).subjects.length > 0;
}

export function isProfileMatch(
  profile: InteractionProfile,
  subjects: Subjects,
  routes?: readonly Route[],
): boolean {
  const { route } = profile;
  const isRouteMatch = routes === undefined || route === undefined || routes.includes(route);
  return isRouteMatch && profile.subjects.some(({ id }) => subjects.has(id));
}

/** The profile matches nothing for a topical form, or for a substance that is not in the catalog. */
export function createDoseProfile(
  substance: Substance | undefined,
  route: Route,
): InteractionProfile {
  if (substance === undefined) {
    return EMPTY_PROFILE;
  }
  const profile = { ...getSubstanceProfile(substance), route };
  const { substances, routes } = getRulesFile().topicalForms;
  return isProfileMatch(profile, substances, routes) ? EMPTY_PROFILE : profile;
}

/** Returns the first of `pairs` that covers the two profiles, in either order. */
export function findPair<Pair extends PairRisk>(
  pairs: readonly Pair[],
  profile: InteractionProfile,
  otherProfile: InteractionProfile,
): Pair | undefined {
  const isMatch = (pair: Pair, first: InteractionProfile, second: InteractionProfile): boolean =>
    isProfileMatch(first, pair.first, pair.firstRoutes) &&
    isProfileMatch(second, pair.second, pair.secondRoutes);
  return pairs.find(
    (pair) => isMatch(pair, profile, otherProfile) || isMatch(pair, otherProfile, profile),
  );
}
