import memoizeOne from 'memoize-one';
import type { LoggedDay } from '../journal/loggedDays';
import type { SubstanceKey } from '../schemas/substanceRef';

/** Returns the substances that have an ingestion, the most recently logged first. */
export const getLoggedKeys = memoizeOne(
  (loggedDays: readonly LoggedDay[]): ReadonlySet<SubstanceKey> => {
    const loggedKeys = new Set<SubstanceKey>();
    for (const { substanceKeys } of loggedDays.toReversed()) {
      substanceKeys.forEach((key) => loggedKeys.add(key));
    }
    return loggedKeys;
  },
);
