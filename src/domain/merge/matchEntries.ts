// An import gives its entries new IDs, so the same entry can reach a journal under two of them: from
// the same file again, or from the backup of a phone that imported it too.

import { groupBy } from '../../lib/arrays/groupBy';
import { flatMapInBatches } from '../../lib/progress';
import {
  countWildcards,
  createFingerprintReader,
  getMinute,
  getOriginFingerprint,
  type Fingerprint,
  type TimeBasis,
} from '../revisions/fingerprints';
import { listEntryItems, type EntryItem } from '../revisions/items';
import type { ItemKind } from '../schemas/revisionLog';
import type { Copies, JournalCopy } from './journalCopy';

/**
 * An ingestion or timed note that only one copy knows by its ID. It can be a deleted one. A
 * corrected one is a candidate twice: as it is, and as it was imported.
 */
interface Candidate {
  kind: ItemKind;
  id: string;
  /** The experience in which it was imported, or else its current one. */
  experienceId: string;
  isImported: boolean;
  fingerprint: Fingerprint;
}

export interface EntryMatch {
  stored: Candidate;
  incoming: Candidate;
  wildcardCount: number;
}

interface CandidateFilter {
  timeBasis: TimeBasis;
  isEligible: (id: string) => boolean;
  /** Those of the other copy. Few entries have one of them, so few need fingerprints. */
  minutes: ReadonlySet<number>;
}

function collectMinutes({ journal, logs }: JournalCopy, timeBasis: TimeBasis): Set<number> {
  const minutes = new Set<number>();
  const addMinute = ({ time }: { time: string }): unknown =>
    minutes.add(getMinute(time, timeBasis));
  logs.forEach(({ origin }) => origin && addMinute(origin));
  for (const { ingestions, timedNotes } of journal.experiences) {
    ingestions.forEach(addMinute);
    timedNotes.forEach(addMinute);
  }
  return minutes;
}

async function listCandidates(
  { journal, logs }: JournalCopy,
  { timeBasis, isEligible, minutes }: CandidateFilter,
): Promise<Candidate[]> {
  if (minutes.size === 0) {
    return [];
  }
  const readFingerprint = createFingerprintReader(timeBasis);
  const originLogs = [...logs.values()].filter(({ origin }) => origin !== undefined);
  const originsById = new Map(originLogs.map(({ id, origin }) => [id, origin]));

  function canMatch({ id, value }: EntryItem): boolean {
    return (minutes.has(getMinute(value.time, timeBasis)) || originsById.has(id)) && isEligible(id);
  }

  function toCandidates(item: EntryItem): Candidate[] {
    const origin = originsById.get(item.id);
    const fingerprint = readFingerprint(item);
    const candidate = {
      kind: item.kind,
      id: item.id,
      experienceId: origin?.experienceId ?? item.experience.id,
      isImported: origin !== undefined || item.experience.importedFrom !== null,
      fingerprint,
    };
    return origin === undefined
      ? [candidate]
      : [
          candidate,
          { ...candidate, fingerprint: getOriginFingerprint(origin, timeBasis, fingerprint) },
        ];
  }

  const existingCandidates = await flatMapInBatches(
    journal.experiences,
    (experience) => listEntryItems(experience).filter(canMatch).flatMap(toCandidates),
    () => {},
  );
  const deletedCandidates = originLogs.flatMap(({ kind, id, isDeleted, origin }) => {
    if (!isDeleted || origin === undefined || !isEligible(id)) {
      return [];
    }
    const fingerprint = getOriginFingerprint(origin, timeBasis);
    return { kind, id, experienceId: origin.experienceId, isImported: true, fingerprint };
  });
  return existingCandidates.concat(deletedCandidates);
}

function isMatch(stored: Candidate, incoming: Candidate, wildcardCount: number): boolean {
  return (
    stored.kind === incoming.kind &&
    (stored.isImported || incoming.isImported) &&
    countWildcards(stored.fingerprint, incoming.fingerprint) === wildcardCount
  );
}

/** The substance and the amount. */
const MAX_WILDCARD_COUNT = 2;

/** Exact matches come first, so that a wildcard takes only an entry that nothing else explains. */
const WILDCARD_COUNTS = [0, 1, MAX_WILDCARD_COUNT];

/** Each entry has at most one match, so a dose that a newer file repeats is new. */
async function addMatches(
  matches: readonly EntryMatch[],
  copies: Copies,
  timeBasis: TimeBasis,
  incomingIds: ReadonlySet<string> = copies.incoming.knownIds,
): Promise<EntryMatch[]> {
  const matchedIds = new Set(matches.flatMap(({ stored, incoming }) => [stored.id, incoming.id]));
  const incomingEntries = await listCandidates(copies.incoming, {
    timeBasis,
    isEligible: (id) =>
      !copies.stored.knownIds.has(id) && !matchedIds.has(id) && incomingIds.has(id),
    minutes: collectMinutes(copies.stored, timeBasis),
  });
  const storedEntries = await listCandidates(copies.stored, {
    timeBasis,
    isEligible: (id) => !copies.incoming.knownIds.has(id) && !matchedIds.has(id),
    minutes: new Set(incomingEntries.map(({ fingerprint }) => fingerprint.minute)),
  });
  const storedByMinute = groupBy(storedEntries, ({ fingerprint }) => fingerprint.minute);

  const allMatches = [...matches];
  for (const wildcardCount of WILDCARD_COUNTS) {
    for (const incoming of incomingEntries) {
      if (matchedIds.has(incoming.id)) {
        continue;
      }
      const stored = storedByMinute
        .get(incoming.fingerprint.minute)
        ?.find((entry) => !matchedIds.has(entry.id) && isMatch(entry, incoming, wildcardCount));
      if (stored !== undefined) {
        matchedIds.add(stored.id).add(incoming.id);
        allMatches.push({ stored, incoming, wildcardCount });
      }
    }
  }
  return allMatches;
}

/** True if the file has new entries, and shares nothing but minutes with the journal. */
function isUnrelatedFile({ journal }: JournalCopy, matches: readonly EntryMatch[]): boolean {
  const entryCount = journal.experiences.reduce(
    (count, { ingestions, timedNotes }) => count + ingestions.length + timedNotes.length,
    0,
  );
  return (
    matches.length < entryCount &&
    matches.every(({ wildcardCount }) => wildcardCount === MAX_WILDCARD_COUNT)
  );
}

/**
 * `floatingIds` are the incoming entries whose file states no offset. They were read in the phone's
 * zone, so their clock time is compared first. For a backup, which does not say, it is compared last.
 */
export async function matchEntries(
  copies: Copies,
  floatingIds?: ReadonlySet<string>,
): Promise<EntryMatch[]> {
  if (floatingIds === undefined) {
    const instantMatches = await addMatches([], copies, 'instant');
    return addMatches(instantMatches, copies, 'clock');
  }
  const clockMatches =
    floatingIds.size === 0 ? [] : await addMatches([], copies, 'clock', floatingIds);
  const matches = await addMatches(clockMatches, copies, 'instant');
  return isUnrelatedFile(copies.incoming, matches) ? [] : matches;
}
