import { getStatistics } from '../src/domain/statistics/statistics';
import { buildExperience, buildHistory, buildMoodEntry, NOW } from './builders';

/** Returns one experience for each date, with one ingestion at about noon. */
export function buildUses(substance, dates, ingestion = {}) {
  return dates.map((date) =>
    buildExperience({ ingestions: [{ substance, time: `${date}T12:00:00+01:00`, ...ingestion }] }),
  );
}

/** `dosesByDate` maps a date to the dose on that day. */
export function buildDoseHistory(substance, dosesByDate) {
  return Object.entries(dosesByDate).flatMap(([date, dose]) =>
    buildUses(substance, [date], { dose }),
  );
}

export function buildUnloggedGap(startDate, endDate) {
  return { startDate, endDate, status: 'notLogged' };
}

/** `moodsByDate` maps a date to a mood level. */
export function buildMoods(moodsByDate) {
  return Object.entries(moodsByDate).map(([date, mood]) => buildMoodEntry({ date, mood }));
}

/** `journal` holds the arguments of `buildHistory`. The default period starts on 2026-12-10. */
export function buildStatistics(journal, { now = NOW, ...options } = {}) {
  return getStatistics(buildHistory({ ...journal, now }), {
    period: 30,
    filter: 'all',
    firstWeekday: 1,
    countryCode: 'US',
    ...options,
  });
}
