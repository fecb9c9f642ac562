import { groupBy } from '../../lib/arrays/groupBy';
import type { Journal } from '../journal/journal';
import type { Experience } from '../schemas/experience';
import type { Ingestion } from '../schemas/ingestion';
import { createJournalCopy, type Copies, type JournalCopy } from './journalCopy';
import { matchEntries, type EntryMatch } from './matchEntries';

/** Maps the ID of an incoming record or entry to that of the stored one. */
type IdMap = Map<string, string>;

export interface AlignedCopies extends Copies {
  /** The stored IDs of the matched experiences, and of the entries matched by fingerprint. */
  duplicateIds: ReadonlySet<string>;
}

function isSameUse(first: Ingestion, second: Ingestion): boolean {
  return (
    first.substanceRef.id === second.substanceRef.id &&
    Date.parse(first.time) === Date.parse(second.time)
  );
}

/** For two imports from one source on one date that share no dose, because it was corrected. */
function isSameExperience(stored: Experience, incoming: Experience): boolean {
  const hasSameTitle = stored.title === incoming.title;
  const hasSameUse = stored.ingestions.some((dose) =>
    incoming.ingestions.some((otherDose) => isSameUse(dose, otherDose)),
  );
  // Version 1 kept no origin, so any value of an experience that it edited can be a correction.
  return stored.version1UpdatedAt === undefined
    ? hasSameTitle && hasSameUse && stored.title !== ''
    : hasSameTitle || hasSameUse;
}

function getImportKey({ importedFrom, ingestions }: Experience): string {
  return `${importedFrom} ${ingestions[0]?.time.slice(0, 10)}`;
}

function matchExperiences({ stored, incoming }: Copies, matches: readonly EntryMatch[]): IdMap {
  const idMap: IdMap = new Map();
  const matchedIds = new Set<string>();

  function isUnmatched(id: string, copy: JournalCopy, otherCopy: JournalCopy): boolean {
    const isDailyLog = copy.experiencesById.get(id)?.kind === 'dailyLog';
    return !isDailyLog && !matchedIds.has(id) && !otherCopy.knownIds.has(id);
  }

  function addMatch(storedId: string, incomingId: string): void {
    if (isUnmatched(storedId, stored, incoming) && isUnmatched(incomingId, incoming, stored)) {
      idMap.set(incomingId, storedId);
      matchedIds.add(incomingId).add(storedId);
    }
  }

  matches.forEach((match) => addMatch(match.stored.experienceId, match.incoming.experienceId));
  const importedRecords = groupBy(
    stored.journal.experiences.filter(
      ({ id, importedFrom }) => importedFrom && !matchedIds.has(id),
    ),
    getImportKey,
  );
  for (const record of importedRecords.size === 0 ? [] : incoming.journal.experiences) {
    importedRecords
      .get(getImportKey(record))
      ?.filter((storedRecord) => isSameExperience(storedRecord, record))
      .forEach(({ id }) => addMatch(id, record.id));
  }
  return idMap;
}

/** Matches the remaining doses of matched experiences that have the same substance and time. */
function matchCorrectedDoses(
  { stored, incoming }: Copies,
  experienceIds: IdMap,
  entryIds: IdMap,
): IdMap {
  const idMap: IdMap = new Map();
  const matchedIds = new Set([...entryIds].flat());

  function listUnmatchedDoses(id: string, copy: JournalCopy, otherCopy: JournalCopy): Ingestion[] {
    const doses = copy.experiencesById.get(id)?.ingestions ?? [];
    return doses.filter((dose) => !matchedIds.has(dose.id) && !otherCopy.knownIds.has(dose.id));
  }

  for (const [incomingId, storedId] of experienceIds) {
    for (const dose of listUnmatchedDoses(incomingId, incoming, stored)) {
      const storedDoses = listUnmatchedDoses(storedId, stored, incoming);
      const match = storedDoses.find((storedDose) => isSameUse(storedDose, dose));
      if (match !== undefined) {
        idMap.set(dose.id, match.id);
        matchedIds.add(match.id);
      }
    }
  }
  return idMap;
}

function replaceIds(journal: Journal, idMap: IdMap): Journal {
  const getId = (id: string): string => idMap.get(id) ?? id;
  const replaceId = <Value extends { id: string }>(value: Value): Value => ({
    ...value,
    id: getId(value.id),
  });
  return {
    ...journal,
    experiences: journal.experiences.map((experience) => ({
      ...replaceId(experience),
      ingestions: experience.ingestions.map(replaceId),
      timedNotes: experience.timedNotes.map(replaceId),
    })),
    revisionShards: journal.revisionShards.map(({ id, logs }) => ({
      id,
      logs: logs.map(({ origin, ...log }) => ({
        ...replaceId(log),
        origin: origin && { ...origin, experienceId: getId(origin.experienceId) },
      })),
    })),
  };
}

/** Gives each incoming experience and entry that the journal knows the ID that it has there. */
export async function alignIds(
  copies: Copies,
  floatingIds?: ReadonlySet<string>,
): Promise<AlignedCopies> {
  const { stored, incoming } = copies;
  const matches = await matchEntries(copies, floatingIds);
  const experienceIds = matchExperiences(copies, matches);
  const entryIds: IdMap = new Map(matches.map((match) => [match.incoming.id, match.stored.id]));
  const correctedIds = matchCorrectedDoses(copies, experienceIds, entryIds);
  const idMap = new Map([...experienceIds, ...entryIds, ...correctedIds]);
  return {
    stored,
    incoming: idMap.size === 0 ? incoming : createJournalCopy(replaceIds(incoming.journal, idMap)),
    duplicateIds: new Set([...experienceIds.values(), ...entryIds.values()]),
  };
}
