import { flatMapInBatches, type ProgressListener } from '../../lib/progress';
import { hasSameContent, isEntryItem, type Item } from '../revisions/items';
import {
  includesCurrentRevision,
  listRevisions,
  matchesCurrentRevision,
} from '../revisions/revisionLogs';
import type { Experience } from '../schemas/experience';
import { isEarlierInstant } from '../time/localTime';
import type { AlignedCopies } from './alignIds';
import { combineItems } from './combineItems';
import { CONFLICT, KEPT, type Comparison, type ItemPair, type Outcome } from './comparison';

function preferStored({ stored }: ItemPair): Outcome {
  return stored === undefined ? { status: 'deleted', choice: 'stored' } : KEPT;
}

function preferIncoming({ stored }: ItemPair): Outcome {
  return { status: stored === undefined ? 'added' : 'changed', choice: 'incoming' };
}

function predatesVersion1Edit({ updatedAt }: Experience, otherCopy: Experience): boolean {
  const { version1UpdatedAt } = otherCopy;
  return version1UpdatedAt !== undefined && isEarlierInstant(updatedAt, version1UpdatedAt);
}

/** Edits by version 1 have only a time. Returns undefined if none of them concerns `pair`. */
function compareVersion1Edits(pair: ItemPair): Outcome | undefined {
  const { stored, incoming, storedExperience, incomingExperience } = pair;
  if (stored?.kind === 'moodEntry' && incoming?.kind === 'moodEntry') {
    const isOlderCopy =
      stored.value.id === incoming.value.id &&
      isEarlierInstant(incoming.value.updatedAt, stored.value.updatedAt);
    return isOlderCopy ? KEPT : undefined;
  }
  if (storedExperience === undefined || incomingExperience === undefined) {
    return undefined;
  }
  const { createdAt, updatedAt, version1UpdatedAt } = storedExperience;
  if (createdAt !== incomingExperience.createdAt) {
    // These are two imports. The first is taken to have had each entry from before its own time.
    const wasImported = isEntryItem(incoming) && isEarlierInstant(incoming.value.time, createdAt);
    const wasDeleted = wasImported && stored === undefined && version1UpdatedAt !== undefined;
    return wasDeleted ? preferStored(pair) : undefined;
  }
  if (predatesVersion1Edit(incomingExperience, storedExperience)) {
    return preferStored(pair);
  }
  if (stored && !pair.storedLog && predatesVersion1Edit(storedExperience, incomingExperience)) {
    // A later time does not prove that the incoming copy has seen an edit of the stored one.
    return updatedAt === createdAt ? preferIncoming(pair) : CONFLICT;
  }
  return undefined;
}

function compareRevisions(pair: ItemPair): Outcome {
  const { item, stored, incoming } = pair;
  if (incoming === undefined && pair.incomingLog === undefined) {
    return preferStored(pair);
  }
  if (stored === undefined && pair.storedLog === undefined) {
    return preferIncoming(pair);
  }
  const storedRevisions = listRevisions(stored, pair.storedLog);
  const incomingRevisions = listRevisions(incoming, pair.incomingLog);
  // Two imports can have different first revisions, so a wildcard only keeps a deletion made here.
  const hasSeen = pair.isDuplicate && stored ? includesCurrentRevision : matchesCurrentRevision;
  const hasSeenIncoming = hasSeen(storedRevisions, incomingRevisions);
  const hasSeenStored = hasSeen(incomingRevisions, storedRevisions);
  if (hasSeenIncoming !== hasSeenStored) {
    return hasSeenIncoming ? preferStored(pair) : preferIncoming(pair);
  }
  if (stored !== undefined && incoming !== undefined) {
    return combineItems({ ...pair, stored, incoming }, storedRevisions);
  }
  // Two phones can fill the same date or setting. Deleting one value says nothing about the other.
  const isUnrelated =
    (item.kind === 'moodEntry' || item.kind === 'setting') &&
    !storedRevisions.some((revision) => incomingRevisions.includes(revision));
  if (!isUnrelated) {
    return CONFLICT;
  }
  return stored === undefined ? preferIncoming(pair) : KEPT;
}

function compareVersions(pair: ItemPair): Outcome {
  if (hasSameContent(pair.stored, pair.incoming)) {
    return { status: 'same', choice: 'stored' };
  }
  const version1Outcome = pair.incomingLog === undefined ? compareVersion1Edits(pair) : undefined;
  return version1Outcome ?? compareRevisions(pair);
}

/** Compares each item that at least one copy has, in the order of `incomingItems`. */
export function compareItems(
  storedItems: ReadonlyMap<string, Item>,
  incomingItems: ReadonlyMap<string, Item>,
  copies: AlignedCopies,
  onProgress: ProgressListener,
): Promise<Comparison[]> {
  return flatMapInBatches(
    [...new Map([...incomingItems, ...storedItems])],
    ([key, item]) => {
      const { experience } = item;
      const pair = {
        item,
        stored: storedItems.get(key),
        incoming: incomingItems.get(key),
        storedLog: copies.stored.logs.get(key),
        incomingLog: copies.incoming.logs.get(key),
        storedExperience: experience && copies.stored.experiencesById.get(experience.id),
        incomingExperience: experience && copies.incoming.experiencesById.get(experience.id),
        isDuplicate: copies.duplicateIds.has(item.id),
      };
      // Without a JIT, spreading `pair` costs more than comparing it.
      return [Object.assign(pair, compareVersions(pair))];
    },
    onProgress,
  );
}
