import fc from 'fast-check';
import Papa from 'papaparse';
import { getExportRange } from '../../src/components/export/exportChoices';
import { isExperience, listJournalEntries } from '../../src/domain/journal/journalEntries';
import { getDateSpan, listIngestionsOnDates } from '../../src/domain/journal/sortedRecords';
import { getStatistics } from '../../src/domain/statistics/statistics';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time/durations';
import { toIsoInstant } from '../../src/domain/time/localTime';
import { getCalendarMonth } from '../../src/features/calendar/month/calendarMonth';
import { getCalendarYear } from '../../src/features/calendar/year/calendarYear';
import { serializeIngestionCsv } from '../../src/formats/csv/ingestionCsvExport';
import { buildExperience, buildHistory } from '../builders';
import { buildMoods, buildStatistics } from '../statisticsBuilders';

/** The generated ingestions span the turn of the year. */
const NOW = '2027-01-02T10:30:00Z';
const MAX_AGE_MINUTES = (4 * DAY_MS) / MINUTE_MS;
const FIRST_WEEKDAY = 1;

const timeZoneArbitrary = fc.oneof(
  fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
  // The two extreme offsets, between which dates are most often out of order.
  fc.constantFrom('Pacific/Kiritimati', 'Pacific/Pago_Pago'),
);

const doseArbitrary = fc.record({
  timeMs: fc.nat(MAX_AGE_MINUTES).map((ageMinutes) => Date.parse(NOW) - ageMinutes * MINUTE_MS),
  timeZone: timeZoneArbitrary,
});

const scenarioArbitrary = fc.record({
  experienceDoses: fc.array(fc.array(doseArbitrary, { minLength: 1, maxLength: 3 }), {
    minLength: 1,
    maxLength: 3,
  }),
  timeZone: timeZoneArbitrary,
  dayStartHour: fc.nat(23),
});

/** Dates a dose with `Intl` alone, independently of the app's conversions. */
function getExpectedDate({ timeMs, timeZone }, dayStartHour) {
  const [date, clockTime] = new Date(timeMs).toLocaleString('sv-SE', { timeZone }).split(' ');
  const shiftedTime = new Date(`${date}T${clockTime}Z`);
  shiftedTime.setUTCHours(shiftedTime.getUTCHours() - dayStartHour);
  return shiftedTime.toISOString().slice(0, 10);
}

function buildScenarioHistory({ experienceDoses, timeZone, dayStartHour }) {
  const experiences = experienceDoses.map((doses, index) =>
    buildExperience({
      kind: index === 0 ? undefined : 'dailyLog',
      ingestions: doses.map((dose) => ({ time: toIsoInstant(dose.timeMs, dose.timeZone) })),
    }),
  );
  return buildHistory({ experiences, now: NOW, timeZone, settings: { dayStartHour } });
}

function sortDistinctDates(dates) {
  return [...new Set(dates)].sort();
}

/** Returns the dates of the days whose array `field` is not empty. */
function listCalendarDates(months, field) {
  return months
    .flatMap(({ days }) => days)
    .filter((day) => day[field].length > 0)
    .map(({ date }) => date);
}

function listStatisticsDates(history, period) {
  const options = { period, filter: 'all', firstWeekday: FIRST_WEEKDAY, countryCode: 'US' };
  const { buckets } = getStatistics(history, options).usage.useDaysOverTime;
  return buckets.filter(({ value }) => value > 0).map(({ startDate }) => startDate);
}

async function listCsvDates(history, period) {
  const range = getExportRange(period, getDateSpan(history.ingestions), history.endDate);
  const options = { includesPrivateText: false, usesDecimalComma: false, onProgress() {} };
  const text = await serializeIngestionCsv(
    listIngestionsOnDates(history.ingestions, range),
    history,
    options,
  );
  const rows = Papa.parse(text.trim()).data.slice(1);
  return sortDistinctDates(rows.map(([firstCell]) => firstCell));
}

async function listUseDatesByView(history) {
  const journalDates = listJournalEntries(history).flatMap((entry) =>
    isExperience(entry) ? entry.ingestions.map(({ date }) => date) : entry.startDate,
  );
  const months = ['2026-12-01', '2027-01-01'].map((monthStart) =>
    getCalendarMonth(history, monthStart, FIRST_WEEKDAY),
  );
  const yearMonths = [2026, 2027].flatMap((year) => getCalendarYear(history, year, FIRST_WEEKDAY));
  return {
    journal: sortDistinctDates(journalDates),
    streak: history.pastDays.map(({ date }) => date),
    monthDots: listCalendarDates(months, 'substanceKeys'),
    monthLists: listCalendarDates(months, 'entries'),
    year: listCalendarDates(yearMonths, 'substanceKeys'),
    statsFor30Days: listStatisticsDates(history, 30),
    statsForAllTime: listStatisticsDates(history, 'all'),
    csvFor30Days: await listCsvDates(history, 30),
    csvForAllTime: await listCsvDates(history, 'all'),
  };
}

test('Journal, Calendar, Stats and the CSV agree on the days with use, for any zone and day start', async () => {
  await fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const expectedDates = sortDistinctDates(
        scenario.experienceDoses.flat().map((dose) => getExpectedDate(dose, scenario.dayStartHour)),
      );
      const datesByView = await listUseDatesByView(buildScenarioHistory(scenario));
      for (const [view, dates] of Object.entries(datesByView)) {
        expect({ view, dates }).toEqual({ view, dates: expectedDates });
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('Friday’s drinks in New York keep Friday’s mood on a phone in London', () => {
  const ingestions = [{ substance: 'Alcohol', time: '2027-01-01T21:00:00-05:00' }];
  const { mood } = buildStatistics({
    experiences: [buildExperience({ ingestions })],
    moodEntries: buildMoods({ '2027-01-01': 5, '2027-01-02': 1 }),
    timeZone: 'Europe/London',
  });
  expect(mood.byUse).toMatchObject({ useDays: { average: 5 }, nonUseDays: { average: 1 } });
});
