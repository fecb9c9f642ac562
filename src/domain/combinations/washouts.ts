import memoizeOne from 'memoize-one';
import { DAY_MS } from '../time/durations';
import { isProfileMatch, type InteractionProfile } from './interactionProfile';
import { getRulesFile, type WashoutRule } from './rules';

/** How long after a dose a substance still takes part in a serious pair. */
export interface Washout extends Pick<WashoutRule, 'days' | 'source'> {
  substanceName: string;
}

const listSortedWashouts = memoizeOne(() =>
  [...getRulesFile().washouts].sort((first, second) => second.days - first.days),
);

export const getLongestWashoutMs = memoizeOne(
  () => Math.max(...getRulesFile().washouts.map(({ days }) => days)) * DAY_MS,
);

/** Returns the longest washout of `profile` with any other substance. */
export function findLongestWashout(profile: InteractionProfile): WashoutRule | undefined {
  return listSortedWashouts().find(({ after, routes }) => isProfileMatch(profile, after, routes));
}

/**
 * Returns the longest washout that applies when `laterProfile` follows `profile`. Without
 * `laterProfile`, only those that apply to every serious pair count.
 */
export function findWashout(
  profile: InteractionProfile,
  laterProfile?: InteractionProfile,
): WashoutRule | null {
  return (
    listSortedWashouts().find(
      ({ after, routes, before }) =>
        isProfileMatch(profile, after, routes) &&
        (before === undefined ||
          (laterProfile !== undefined && isProfileMatch(laterProfile, before))),
    ) ?? null
  );
}
