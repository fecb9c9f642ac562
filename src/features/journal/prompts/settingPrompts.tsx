import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { DayStartSheet } from '../../../components/DayStartSheet';
import type { DatedIngestion } from '../../../domain/journal/datedRecords';
import { groupBySubstance } from '../../../domain/journal/groupBySubstance';
import type { JournalHistory } from '../../../domain/journal/history';
import { listIngestionsOnDates } from '../../../domain/journal/sortedRecords';
import { getSoberStreak, planGapStatus } from '../../../domain/streak/soberStreak';
import { applyStreakExclusion, getUsageType } from '../../../domain/substances/usageType';
import { addDays } from '../../../domain/time/localDate';
import { describeImportGap, GAP_QUESTION, GAP_STATUS_MESSAGES } from '../../../locale/streakLabels';
import { formatEntryClockTime } from '../../../locale/timeLabels';
import type { PromptSource } from './prompt';

const OFFERED_DAY_START_HOUR = 5;

function listIngestionsSinceYesterday({
  pastIngestions,
  today,
  endDate,
}: JournalHistory): DatedIngestion[] {
  return listIngestionsOnDates(pastIngestions, { startDate: addDays(today, -1), endDate });
}

/** With the default day start, a bedtime dose after midnight reads as a missed and a doubled one. */
export const listDayStartPrompts: PromptSource = (history, formatter) => {
  const ingestion = listIngestionsSinceYesterday(history).find(
    ({ hour }) => hour < OFFERED_DAY_START_HOUR,
  );
  if (history.settings.dayStartHour !== 0 || ingestion === undefined) {
    return [];
  }
  const hourText = formatter.formatHour(OFFERED_DAY_START_HOUR);
  const timeText = formatEntryClockTime(ingestion.record.time, formatter);
  return [
    {
      id: 'setting dayStartHour',
      icon: Sunrise,
      title: 'Start your day later than midnight?',
      message: `An entry at ${timeText} would then count for the day before.`,
      answers: [
        {
          label: `At ${hourText}`,
          planChange: ({ settings }) => ({
            settings: { ...settings, dayStartHour: OFFERED_DAY_START_HOUR },
          }),
          toastMessage: `Your day starts at ${hourText}`,
        },
        { label: 'Other hour', sheet: <DayStartSheet /> },
      ],
    },
  ];
};

/** Asks about everyday substances, such as coffee or a supplement, but never about alcohol. */
export const listExclusionPrompts: PromptSource = (history) => {
  const { catalog, settings } = history;
  const ingestions = listIngestionsSinceYesterday(history).filter(
    ({ isInDailyLog }) => isInDailyLog,
  );
  return groupBySubstance(ingestions.reverse(), catalog)
    .filter(
      ({ substanceKey }) =>
        !settings.streakExcluded.includes(substanceKey) &&
        getUsageType(history, substanceKey) === 'everyday' &&
        substanceKey !== 'reference:alcohol',
    )
    .map(({ substanceKey, name }) => ({
      id: `streakExclusion ${substanceKey}`,
      icon: CircleSlash,
      title: `Count ${name} as use?`,
      message: 'While it counts, it resets your sober streak, and Stats shows its days as use.',
      answers: [
        { label: 'Count it', toastMessage: `${name} counts as use` },
        {
          label: 'Don’t count it',
          planChange: (journal) => ({
            settings: applyStreakExclusion(journal.settings, substanceKey, true),
          }),
          toastMessage: `${name} is excluded from the streak`,
        },
      ],
    }));
};

export const listImportGapPrompts: PromptSource = (history, formatter) =>
  getSoberStreak(history)
    .gaps.filter(({ reason }) => reason === 'afterImport')
    .map((gap) => ({
      id: `importGap ${gap.startDate}`,
      icon: CalendarOff,
      title: GAP_QUESTION,
      message: describeImportGap(gap, formatter),
      answers: [
        {
          label: 'Not logged',
          planChange: (journal) => planGapStatus(journal, gap, 'notLogged'),
          toastMessage: GAP_STATUS_MESSAGES.notLogged,
        },
        {
          label: 'Sober',
          planChange: (journal) => planGapStatus(journal, gap, 'sober'),
          toastMessage: GAP_STATUS_MESSAGES.sober,
        },
      ],
    }));
