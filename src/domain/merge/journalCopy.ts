import { COLLECTION_NAMES, type Journal } from '../journal/journal';
import { indexLogs } from '../revisions/revisionLogs';
import type { Experience } from '../schemas/experience';
import type { RevisionLog } from '../schemas/revisionLog';

/** One side of a merge. */
export interface JournalCopy {
  journal: Journal;
  experiencesById: ReadonlyMap<string, Experience>;
  /** By item key. */
  logs: ReadonlyMap<string, RevisionLog>;
  /** The ID of every record and entry that the copy holds or has held. */
  knownIds: ReadonlySet<string>;
}

export interface Copies {
  stored: JournalCopy;
  incoming: JournalCopy;
}

export function createJournalCopy(journal: Journal): JournalCopy {
  const logs = indexLogs(journal.revisionShards);
  const knownIds = new Set<string>();
  const addId = ({ id }: { id: string }): unknown => knownIds.add(id);
  COLLECTION_NAMES.forEach((name) => journal[name].forEach(addId));
  for (const { ingestions, timedNotes } of journal.experiences) {
    ingestions.forEach(addId);
    timedNotes.forEach(addId);
  }
  logs.forEach(({ id, origin }) => knownIds.add(id).add(origin?.experienceId ?? id));
  const experiencesById = new Map(journal.experiences.map((record) => [record.id, record]));
  return { journal, experiencesById, logs, knownIds };
}

/** True if `copy` holds or has held `experience` or one of its entries. */
export function isKnownExperience({ knownIds }: JournalCopy, experience: Experience): boolean {
  const isKnown = ({ id }: { id: string }): boolean => knownIds.has(id);
  return (
    isKnown(experience) ||
    experience.ingestions.some(isKnown) ||
    experience.timedNotes.some(isKnown)
  );
}
