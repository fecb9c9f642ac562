import type { DatedExperience } from '../../../domain/journal/datedRecords';
import { listExperiencesOf } from '../../../domain/journal/snapshot';
import { sliceByDateRange } from '../../../domain/journal/sortedRecords';
import type { SubstanceKey } from '../../../domain/schemas/substanceRef';
import { isDateInRange } from '../../../domain/time/dateRange';
import { getJournalDate } from '../../../domain/time/journalDate';
import type { LocalDate } from '../../../domain/time/localDate';
import { isPrintable } from '../../../formats/pdf/printableText';
import { splitIntoBatches } from '../../../lib/arrays/splitIntoBatches';
import { compareText } from '../../../lib/text/compareText';
import type { SummaryScope } from './scope';

const BATCH_NOTE_COUNT = 100;

interface Note {
  date: LocalDate;
  /** As stored. Null for a mood entry. */
  time: string | null;
  /** The chosen substances that it belongs to. */
  substanceKeys: SubstanceKey[];
  /** A title that the user typed, or the tags of a mood entry. Never a derived title. */
  title: string;
  text: string;
}

export interface SummaryNote extends Note {
  isPrintable: boolean;
}

/** An experience is dated by its first chosen dose in the range. */
function listExperienceNotes(
  { history, range, isSubstanceSelected }: SummaryScope,
  { record, ingestions }: DatedExperience,
): Note[] {
  const doses = ingestions.filter(
    ({ substanceKey, date }) => isSubstanceSelected(substanceKey) && isDateInRange(date, range),
  );
  const substanceKeys = [...new Set(doses.map(({ substanceKey }) => substanceKey))];
  return [
    ...doses.slice(0, 1).map(({ date, record: { time } }) => ({
      date,
      time,
      substanceKeys,
      title: record.title,
      text: record.notes,
    })),
    ...record.timedNotes.map(({ time, text }) => ({
      date: getJournalDate(time, history.settings.dayStartHour),
      time,
      substanceKeys,
      title: '',
      text,
    })),
  ];
}

/** A day's mood entry follows its other notes. */
function compareNotes(first: Note, second: Note): number {
  return (
    compareText(first.date, second.date) ||
    (first.time === null || second.time === null
      ? Number(first.time === null) - Number(second.time === null)
      : compareText(first.time, second.time))
  );
}

/** Returns what the user wrote in the range, oldest first. */
export async function listNotes(scope: SummaryScope): Promise<SummaryNote[]> {
  const { history, range, ingestions, includesMood } = scope;
  const moodEntries = includesMood ? sliceByDateRange(history.moodEntries, range) : [];
  const notes: Note[] = [
    ...listExperiencesOf(history, ingestions).flatMap((experience) =>
      listExperienceNotes(scope, experience),
    ),
    ...ingestions
      .filter(({ record }) => record.note !== '')
      .map(({ date, substanceKey, record }) => ({
        date,
        time: record.time,
        substanceKeys: [substanceKey],
        title: '',
        text: record.note,
      })),
    ...moodEntries.map(({ date, tags, note }) => ({
      date,
      time: null,
      substanceKeys: [],
      title: tags.join(', '),
      text: note,
    })),
  ];
  const nonEmptyNotes = notes.filter(
    ({ date, title, text }) => title + text !== '' && isDateInRange(date, range),
  );

  const checkedNotes: SummaryNote[] = [];
  for (const batch of splitIntoBatches(nonEmptyNotes.sort(compareNotes), BATCH_NOTE_COUNT)) {
    await scope.yieldIfDue();
    checkedNotes.push(
      ...batch.map((note) => ({ ...note, isPrintable: isPrintable(`${note.title} ${note.text}`) })),
    );
  }
  return checkedNotes;
}
