import { groupBy } from '../../lib/arrays/groupBy';
import { findDailyLogRecord } from '../journal/dailyLog';
import { createDeletedError } from '../journal/formSave';
import { findExperience, type JournalSnapshot } from '../journal/snapshot';
import type { EntryTarget } from '../schemas/entryTarget';
import type { Experience } from '../schemas/experience';
import type { Ingestion } from '../schemas/ingestion';
import { getJournalDate } from '../time/journalDate';

interface Assignment {
  ingestion: Ingestion;
  target: EntryTarget;
}

/**
 * Returns the records that gain an ingestion. The ingestions whose target is a new experience share
 * one. `createExperience` returns an empty experience with a new ID.
 */
export function assignIngestions(
  journal: JournalSnapshot,
  assignments: readonly Assignment[],
  createExperience: () => Experience,
): Experience[] {
  const getDate = ({ time }: Ingestion): string =>
    getJournalDate(time, journal.settings.dayStartHour);

  function getRecordKey({ ingestion, target }: Assignment): string {
    switch (target.kind) {
      case 'dailyLog':
        return getDate(ingestion);
      case 'newExperience':
        return target.kind;
      case 'experience':
        return target.experienceId;
    }
  }

  function getRecord({ ingestion, target }: Assignment): Experience | undefined {
    switch (target.kind) {
      case 'dailyLog':
        return (
          findDailyLogRecord(journal, getDate(ingestion)) ?? {
            ...createExperience(),
            kind: 'dailyLog',
          }
        );
      case 'newExperience':
        return createExperience();
      case 'experience':
        return findExperience(journal, target.experienceId)?.record;
    }
  }

  return [...groupBy(assignments, getRecordKey).values()].map((group) => {
    const record = getRecord(group[0]);
    if (record === undefined) {
      throw createDeletedError('experience');
    }
    const addedIngestions = group.map(({ ingestion }) => ingestion);
    return { ...record, ingestions: [...record.ingestions, ...addedIngestions] };
  });
}
