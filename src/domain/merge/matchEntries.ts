// An import gives its entries new IDs, so the same entry can reach a journal under two of them: from
// the same file again, or from the backup of a phone that imported it too.

import { flatMapInBatches } from '../../lib/progress';
import { listEarlierMatches } from '../import/referenceTerms';
import { createOriginReader } from '../revisions/fingerprints';
import { getItemKey, listEntryItems, type EntryItem } from '../revisions/items';
import type { Origin } from '../schemas/revisionLog';
import { addDays, type LocalDate } from '../time/localDate';
import type { Copies, JournalCopy } from './journalCopy';

type FingerprintField = 'instantFingerprints' | 'clockFingerprints';

/** An ingestion or timed note that only one copy knows by its ID. It can be a deleted one. */
interface Candidate {
  id: string;
  /** The experience in which it was imported, or else its current one. */
  experienceId: string;
  isImported: boolean;
  origins: Origin[];
}

export interface EntryMatch {
  stored: Candidate;
  incoming: Candidate;
}

/** Two zones differ by less than two days. */
const DAY_OFFSETS = [-2, -1, 0, 1, 2];

function getEntryDate({ value }: EntryItem): LocalDate {
  return value.time.slice(0, 10);
}

/** Returns the dates on which an entry can match one of `copy`, or null if it can on any. */
function findMatchableDates({ journal, logs }: JournalCopy): Set<LocalDate> | null {
  if ([...logs.values()].some(({ origin }) => origin !== undefined)) {
    return null;
  }
  const dates = new Set(journal.experiences.flatMap(listEntryItems).map(getEntryDate));
  return new Set([...dates].flatMap((date) => DAY_OFFSETS.map((offset) => addDays(date, offset))));
}

async function listCandidates(copy: JournalCopy, otherCopy: JournalCopy): Promise<Candidate[]> {
  const dates = findMatchableDates(otherCopy);
  if (dates?.size === 0) {
    return [];
  }
  const readOrigin = createOriginReader(listEarlierMatches);
  const isUnknown = ({ id }: { id: string }): boolean => !otherCopy.knownIds.has(id);

  function toCandidates(item: EntryItem): Candidate[] {
    const origin = copy.logs.get(getItemKey(item))?.origin;
    if (origin === undefined && dates !== null && !dates.has(getEntryDate(item))) {
      return [];
    }
    return [
      {
        id: item.id,
        experienceId: origin?.experienceId ?? item.experience.id,
        isImported: origin !== undefined || item.experience.importedFrom !== null,
        origins: [readOrigin(item)].concat(origin ?? []),
      },
    ];
  }

  const heldCandidates = await flatMapInBatches(
    copy.journal.experiences,
    (experience) => listEntryItems(experience).filter(isUnknown).flatMap(toCandidates),
    () => {},
  );
  const deletedCandidates = [...copy.logs.values()]
    .filter(isUnknown)
    .flatMap(({ id, isDeleted, origin }) =>
      isDeleted && origin
        ? { id, experienceId: origin.experienceId, isImported: true, origins: [origin] }
        : [],
    );
  return heldCandidates.concat(deletedCandidates);
}

function listFingerprints({ origins }: Candidate, field: FingerprintField): number[] {
  return origins.flatMap((origin) => origin[field]);
}

/** Each entry has at most one match, so a dose that a newer file repeats is new. */
function addMatches(
  matches: readonly EntryMatch[],
  candidates: { stored: readonly Candidate[]; incoming: readonly Candidate[] },
  field: FingerprintField,
): EntryMatch[] {
  const matched = new Set(matches.flatMap(({ stored, incoming }) => [stored, incoming]));
  const unmatchedEntries = candidates.incoming.filter((entry) => !matched.has(entry));
  const storedByFingerprint = new Map<number, Candidate[]>();
  for (const entry of unmatchedEntries) {
    listFingerprints(entry, field).forEach((value) => storedByFingerprint.set(value, []));
  }
  for (const entry of storedByFingerprint.size === 0 ? [] : candidates.stored) {
    listFingerprints(entry, field).forEach((value) => storedByFingerprint.get(value)?.push(entry));
  }

  const allMatches = [...matches];
  for (const incoming of unmatchedEntries) {
    const stored = listFingerprints(incoming, field)
      .flatMap((value) => storedByFingerprint.get(value) ?? [])
      .find((entry) => !matched.has(entry) && (entry.isImported || incoming.isImported));
    if (stored !== undefined) {
      matched.add(stored);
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
  const incoming = await listCandidates(copies.incoming, copies.stored);
  const stored = incoming.length === 0 ? [] : await listCandidates(copies.stored, copies.incoming);
  if (floatingIds === undefined) {
    const instantMatches = addMatches([], { stored, incoming }, 'instantFingerprints');
    return addMatches(instantMatches, { stored, incoming }, 'clockFingerprints');
  }
  const floatingEntries = incoming.filter(({ id }) => floatingIds.has(id));
  const clockMatches = addMatches([], { stored, incoming: floatingEntries }, 'clockFingerprints');
  return addMatches(clockMatches, { stored, incoming }, 'instantFingerprints');
}
