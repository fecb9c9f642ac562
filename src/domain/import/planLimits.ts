import { UserFacingError } from '../../lib/userFacingError';
import { COLLECTION_NAMES, type Journal } from '../journal/journal';
import { assertRecordCount, countBytes, MAX_RECORD_BYTE_COUNT } from '../journal/limits';
import type { MergeChange } from '../merge/mergeJournal';
import type { Experience } from '../schemas/experience';

/** A note takes at most 60 kB as JSON, so this many stay below `MAX_RECORD_BYTE_COUNT`. */
const MAX_UNMEASURED_NOTE_COUNT = 12;

function assertExperienceSize(experience: Experience): void {
  const { ingestions, timedNotes } = experience;
  if (
    ingestions.length + timedNotes.length > MAX_UNMEASURED_NOTE_COUNT &&
    countBytes(JSON.stringify(experience)) > MAX_RECORD_BYTE_COUNT
  ) {
    const [startDate] = ingestions.map(({ time }) => time.slice(0, 10));
    throw new UserFacingError(
      `The experience of ${startDate} is larger than the limit of 1 MB. Split it or shorten its notes.`,
    );
  }
}

/** Rejects at the preview what storage would reject only after the confirmation. */
export function assertWithinLimits(
  { savedRecords, deletedIds }: MergeChange,
  journal: Journal,
): void {
  for (const name of COLLECTION_NAMES) {
    const storedIds = new Set(journal[name].map(({ id }) => id));
    const newCount = savedRecords[name].filter(({ id }) => !storedIds.has(id)).length;
    assertRecordCount(name, journal[name].length + newCount - (deletedIds?.[name]?.length ?? 0));
  }
  savedRecords.experiences.forEach(assertExperienceSize);
}
