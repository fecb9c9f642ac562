// An import gives its entries new IDs, so the same entry can reach a journal under two of them: from
// the same file again, or from the backup of a phone that imported it too.

import { flatMapInBatches } from '../../lib/progress';
import { listEarlierMatches } from '../import/referenceTerms';
import {
  createFingerprintReader,
  getMinute,
  toMinuteKey,
  type FingerprintField,
} from '../revisions/fingerprints';
import { listEntryItems, type EntryItem } from '../revisions/items';
import type { Copies, JournalCopy } from './journalCopy';

/** An ingestion or timed note that only one copy knows by its ID. It can be a deleted one. */
interface Candidate {
  id: string;
  /** The experience in which it was imported, or else its current one. */
  experienceId: string;
  isImported: boolean;
  fingerprints: number[];
}

export interface EntryMatch {
  stored: Candidate;
  incoming: Candidate;
}

interface CandidateFilter {
  field: FingerprintField;
  isEligible: (id: string) => boolean;
  /** Those of the other copy. Few entries have one of them, so few need fingerprints. */
  minuteKeys: ReadonlySet<number>;
}

function collectMinuteKeys({ journal, logs }: JournalCopy, field: FingerprintField): Set<number> {
  const originFingerprints = [...logs.values()].flatMap(({ origin }) => origin?.[field] ?? []);
  const minuteKeys = new Set(originFingerprints.map(toMinuteKey));
  const addEntry = ({ time }: { time: string }): unknown =>
    minuteKeys.add(toMinuteKey(getMinute(time, field)));
  for (const { ingestions, timedNotes } of journal.experiences) {
    ingestions.forEach(addEntry);
    timedNotes.forEach(addEntry);
  }
  return minuteKeys;
}

async function listCandidates(
  { journal, logs }: JournalCopy,
  { field, isEligible, minuteKeys }: CandidateFilter,
): Promise<Candidate[]> {
  if (minuteKeys.size === 0) {
    return [];
  }
  const readFingerprints = createFingerprintReader(listEarlierMatches);
  const originLogs = [...logs.values()].filter(({ origin }) => origin !== undefined);
  const originsById = new Map(originLogs.map(({ id, origin }) => [id, origin]));

  function canMatch({ id, value }: EntryItem): boolean {
    const minuteKey = toMinuteKey(getMinute(value.time, field));
    return (minuteKeys.has(minuteKey) || originsById.has(id)) && isEligible(id);
  }

  function toCandidate(item: EntryItem): Candidate {
    const origin = originsById.get(item.id);
    const fingerprints = readFingerprints(item, field);
    return {
      id: item.id,
      experienceId: origin?.experienceId ?? item.experience.id,
      isImported: origin !== undefined || item.experience.importedFrom !== null,
      fingerprints: origin === undefined ? fingerprints : fingerprints.concat(origin[field]),
    };
  }

  const heldCandidates = await flatMapInBatches(
    journal.experiences,
    (experience) => listEntryItems(experience).filter(canMatch).map(toCandidate),
    () => {},
  );
  const deletedCandidates = originLogs.flatMap(({ id, isDeleted, origin }) =>
    isDeleted && origin && isEligible(id)
      ? { id, experienceId: origin.experienceId, isImported: true, fingerprints: origin[field] }
      : [],
  );
  return heldCandidates.concat(deletedCandidates);
}

/** Each entry has at most one match, so a dose that a newer file repeats is new. */
async function addMatches(
  matches: readonly EntryMatch[],
  copies: Copies,
  field: FingerprintField,
  incomingIds: ReadonlySet<string> = copies.incoming.knownIds,
): Promise<EntryMatch[]> {
  const matchedIds = new Set(matches.flatMap(({ stored, incoming }) => [stored.id, incoming.id]));
  const incomingEntries = await listCandidates(copies.incoming, {
    field,
    isEligible: (id) =>
      !copies.stored.knownIds.has(id) && !matchedIds.has(id) && incomingIds.has(id),
    minuteKeys: collectMinuteKeys(copies.stored, field),
  });
  const storedByFingerprint = new Map<number, Candidate[]>();
  for (const { fingerprints } of incomingEntries) {
    fingerprints.forEach((value) => storedByFingerprint.set(value, []));
  }
  const storedEntries = await listCandidates(copies.stored, {
    field,
    isEligible: (id) => !copies.incoming.knownIds.has(id) && !matchedIds.has(id),
    minuteKeys: new Set([...storedByFingerprint.keys()].map(toMinuteKey)),
  });
  for (const entry of storedEntries) {
    entry.fingerprints.forEach((value) => storedByFingerprint.get(value)?.push(entry));
  }

  const allMatches = [...matches];
  for (const incoming of incomingEntries) {
    const stored = incoming.fingerprints
      .flatMap((value) => storedByFingerprint.get(value) ?? [])
      .find((entry) => !matchedIds.has(entry.id) && (entry.isImported || incoming.isImported));
    if (stored !== undefined) {
      matchedIds.add(stored.id);
      allMatches.push({ stored, incoming });
    }
  }
  return allMatches;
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
    const instantMatches = await addMatches([], copies, 'instantFingerprints');
    return addMatches(instantMatches, copies, 'clockFingerprints');
  }
  const clockMatches =
    floatingIds.size === 0 ? [] : await addMatches([], copies, 'clockFingerprints', floatingIds);
  return addMatches(clockMatches, copies, 'instantFingerprints');
}
