import type { JournalHistory } from '../../../domain/journal/history';
import { addDays, type LocalDate } from '../../../domain/time/localDate';
import { isEarlierInstant } from '../../../domain/time/localTime';

/** How long entries go without a backup before the prompt, and how long an answer silences it. */
const REMINDER_DAY_COUNT = 30;

export function getReminderId(date: LocalDate): string {
  return `backup ${date}`;
}

/** True if an entry was saved after the last backup, and before `endDate`. */
function hasUnprotectedEntry(history: JournalHistory, endDate: LocalDate): boolean {
  const { lastBackupAt } = history.settings;
  // A stored time starts with its date, so comparing the text spares parsing most of them.
  const startDate = lastBackupAt === null ? '' : addDays(lastBackupAt.slice(0, 10), -1);
  const isUnprotected = (time: string): boolean =>
    startDate < time &&
    time < endDate &&
    (lastBackupAt === null || isEarlierInstant(lastBackupAt, time));
  return (
    startDate < endDate &&
    (history.experiences.some(({ record }) =>
      [record.createdAt, record.updatedAt].some(isUnprotected),
    ) ||
      history.moodEntries.some(({ updatedAt }) => isUnprotected(updatedAt)))
  );
}

export function isBackupReminderDue(history: JournalHistory): boolean {
  const { settings, today } = history;
  const recentStartDate = addDays(today, 1 - REMINDER_DAY_COUNT);
  const isSilenced = settings.answeredPrompts.some(
    (id) => getReminderId(recentStartDate) <= id && id <= getReminderId(today),
  );
  return !isSilenced && hasUnprotectedEntry(history, recentStartDate);
}
