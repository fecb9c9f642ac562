import memoizeOne from 'memoize-one';
import { memoize } from '../../lib/memoize';
import { INTERACTION_GROUPS, toGroupId } from '../schemas/interactionGroup';
import type { InteractionLists, ReferenceSubstance } from '../schemas/reference';
import type { Route } from '../schemas/route';
import { findParent, listIngredients, REFERENCE } from '../substances/reference';
import { findReferenceEntry } from '../substances/referenceEntry';
import type { Substance } from '../substances/substance';
import { INTERACTION_GROUP_LABELS } from './groups';
import { getRulesFile, SEVERITIES, type PairRisk, type Severity, type SubjectIds } from './rules';

interface Group {
  id: string;
  name: string;
  /** Its own ID, and those of the reference entries and the groups that it covers. */
  memberIds: Set<string>;
  listings: Listing[];
}

/** What the dataset's page of a substance or a group lists under one severity. */
export interface Listing {
  listedBy: string;
  severity: Severity;
  listedIds: SubjectIds;
}

/** One side of a combination. */
export interface InteractionProfile {
  /** The IDs of the substance, its ingredients and their groups. */
  subjectIds: readonly string[];
  listings: readonly Listing[];
  /** The ingredients of a combination product, or else the substance itself or its parent. */
  ingredients: readonly ReferenceSubstance[];
  /** Absent if no dose is involved. A rule for some routes then applies. */
  route?: Route;
}

const EMPTY_PROFILE: InteractionProfile = { subjectIds: [], listings: [], ingredients: [] };

function toListings(listedBy: string, lists: InteractionLists | undefined): Listing[] {
  return SEVERITIES.filter((severity) => lists?.[severity].length).map((severity) => ({
    listedBy,
    severity,
    listedIds: new Set(lists?.[severity]),
  }));
}

/** The groups of the reference, as the rules file extends and corrects them. */
export const getGroupsById = memoizeOne((): ReadonlyMap<string, Group> => {
  const groupsById = new Map<string, Group>();
  for (const group of INTERACTION_GROUPS) {
    const id = toGroupId(group);
    const name = INTERACTION_GROUP_LABELS[group];
    const listings = toListings(id, REFERENCE.groupInteractions[group]);
    groupsById.set(id, { id, name, memberIds: new Set([id]), listings });
  }
  for (const { id, groups } of REFERENCE.substances) {
    groups.forEach((group) => groupsById.get(toGroupId(group))?.memberIds.add(id));
  }
  const expandGroups = (subjectIds: SubjectIds): string[] =>
    [...subjectIds].flatMap((id) => [...(groupsById.get(id)?.memberIds ?? [id])]);
  for (const { id, name = id, members, except } of getRulesFile().groups) {
    const group = groupsById.get(id) ?? { id, name, memberIds: new Set([id]), listings: [] };
    expandGroups(members).forEach((memberId) => group.memberIds.add(memberId));
    expandGroups(except).forEach((memberId) => group.memberIds.delete(memberId));
    groupsById.set(id, group);
  }
  return groupsById;
});

const getGroupsByMemberId = memoizeOne((): ReadonlyMap<string, Group[]> => {
  const groupsByMemberId = new Map<string, Group[]>();
  getGroupsById().forEach((group) =>
    group.memberIds.forEach((id) =>
      groupsByMemberId.set(id, (groupsByMemberId.get(id) ?? []).concat(group)),
    ),
  );
  return groupsByMemberId;
});

/** Returns `profile` with the groups that cover the entry or the group `memberId`. */
function addGroups(profile: InteractionProfile, memberId: string): InteractionProfile {
  const groups = getGroupsByMemberId().get(memberId) ?? [];
  return {
    subjectIds: profile.subjectIds.concat(groups.map(({ id }) => id)),
    listings: profile.listings.concat(...groups.map(({ listings }) => listings)),
    ingredients: profile.ingredients,
  };
}

export function createGroupProfile(groupId: string): InteractionProfile {
  return addGroups(EMPTY_PROFILE, groupId);
}

function createEntryProfile(entry: ReferenceSubstance): InteractionProfile {
  const ingredients =
    entry.ingredientIds.length > 0 ? listIngredients(entry) : [findParent(entry) ?? entry];
  const ingredientIds = ingredients.map(({ id }) => id);
  return ingredientIds.reduce(addGroups, {
    subjectIds: ingredientIds.includes(entry.id) ? ingredientIds : ingredientIds.concat(entry.id),
    listings: ingredients.flatMap(({ id, interactions }) => toListings(id, interactions)),
    ingredients,
  });
}

/** The group that the user gave a substance counts beside those of its reference entry. */
export const getSubstanceProfile = memoize((substance: Substance): InteractionProfile => {
  const entry = findReferenceEntry(substance);
  const profile = entry === undefined ? EMPTY_PROFILE : createEntryProfile(entry);
  return substance.group ? addGroups(profile, toGroupId(substance.group)) : profile;
}, new WeakMap());

/** False for a custom substance that has neither a group nor a reference entry. */
export function isCheckable(substance: Substance): boolean {
  return getSubstanceProfile(substance).subjectIds.length > 0;
}

export function isProfileMatch(
  profile: InteractionProfile,
  subjectIds: SubjectIds,
  routes?: readonly Route[],
): boolean {
  const { route } = profile;
  const isRouteMatch = routes === undefined || route === undefined || routes.includes(route);
  return isRouteMatch && profile.subjectIds.some((id) => subjectIds.has(id));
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
