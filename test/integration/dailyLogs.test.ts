import { listTotalLabels } from '../../src/components/experience/totalLabels';
import { listDailyLogIngestions } from '../../src/domain/journal/dailyLog';
import { listJournalEntries } from '../../src/domain/journal/journalEntries';
import { createSnapshot } from '../../src/domain/journal/snapshot';
import { MINUTE_MS } from '../../src/domain/time/durations';
import { listDatesEndingOn } from '../../src/domain/time/localDate';
import { toInstantMs } from '../../src/domain/time/localTime';
import { listFeaturedExperiences } from '../../src/domain/timeline/running';
import { logIngestions } from '../../src/state/ingestionActions';
import { updateSettings } from '../../src/state/settingsActions';
import {
  buildDailyLog,
  buildExperience,
  buildFormatter,
  buildIngestion,
  buildJournal,
  createTestId,
  NOW_MS,
  TIME_ZONE,
} from '../builders';
import { buildBackupFile } from '../fixtures/backupFiles';
import { buildCount } from '../ingestionBuilders';
import { editDose, importFile } from '../mergeActions';
import { listEntryDoses, openTestStore, readStoredJournal } from '../storeServices';

const THURSDAY = '2027-01-07T08:00:00+01:00';

test('a set stores its routine doses in the log and the others in one experience', async () => {
  const { store } = await openTestStore();
  await logIngestions(store, [
    buildIngestion({ substance: 'Sertraline', dose: 1 }),
    buildIngestion({ substance: 'Alcohol', dose: 2 }),
    buildIngestion({ substance: 'Caffeine', dose: 3 }),
    buildIngestion({ substance: 'Cannabis', dose: 4 }),
  ]);
  expect(listEntryDoses(store)).toEqual(['experience 2027-01-08: 2 4', 'log 2027-01-08: 1 3']);
});

test('Undo removes a whole set', async () => {
  const { store } = await openTestStore({ experiences: [buildDailyLog([{ dose: 1 }])] });
  const undo = await logIngestions(store, [
    buildIngestion(),
    buildIngestion({ substance: 'Alcohol' }),
  ]);
  await undo();
  expect(listEntryDoses(store)).toEqual(['log 2027-01-08: 1']);
});

test('a log with an active dose is not a running experience', () => {
  const journal = createSnapshot(buildJournal({ experiences: [buildDailyLog()] }));
  expect(listFeaturedExperiences(journal, NOW_MS)).toEqual([]);
});

describe('a day has one log', () => {
  const fridayLog = buildDailyLog([{ dose: 1, time: '2027-01-08T01:00:00+01:00' }, { dose: 2 }]);
  const experiences = [fridayLog, buildDailyLog([{ dose: 3, time: THURSDAY }])];

  test('after the time of a dose is edited to the day before', async () => {
    const { store } = await openTestStore({ experiences });
    await editDose(store, 1, { time: '2027-01-07T23:00:00+01:00' });
    expect(listEntryDoses(store)).toEqual(['log 2027-01-08: 2', 'log 2027-01-07: 3 1']);
  });

  test('after a dose is corrected to an occasional substance, which leaves the log', async () => {
    const { store } = await openTestStore({ experiences: [fridayLog] });
    const { substanceRef, substanceName } = buildIngestion({ substance: 'Alcohol' });
    await editDose(store, 1, { substanceRef, substanceName });
    expect(listEntryDoses(store)).toEqual(['experience 2027-01-08: 1', 'log 2027-01-08: 2']);
  });

  test('after the day start moves to 04:00', async () => {
    const { store } = await openTestStore({ experiences });
    await updateSettings(store, { dayStartHour: 4 });
    await logIngestions(store, [buildIngestion({ dose: 4 })]);
    expect(listEntryDoses(store)).toEqual(['log 2027-01-08: 2 4', 'log 2027-01-07: 3 1']);
  });

  test('after travel west returns to the day before', async () => {
    const { store } = await openTestStore({ experiences });
    await logIngestions(store, [buildIngestion({ dose: 4, time: '2027-01-07T22:00:00-08:00' })]);
    expect(listEntryDoses(store)).toEqual(['log 2027-01-08: 1 2', 'log 2027-01-07: 3 4']);
  });

  test('after a restore of the same day from another phone', async () => {
    const { store } = await openTestStore({ experiences: [fridayLog] });
    await importFile(store, buildBackupFile({ experiences: [buildDailyLog([{ dose: 4 }])] }));
    expect(listEntryDoses(store)).toEqual(['log 2027-01-08: 1 2 4']);
  });
});

describe('the streak exclusions', () => {
  async function logAndReadExclusions(substance, experiences) {
    const { store } = await openTestStore({ experiences });
    await logIngestions(store, [buildIngestion({ substance })]);
    return store.getState().journal.settings.streakExcluded;
  }

  test('gain a medication when it is first logged', async () => {
    expect(await logAndReadExclusions('Quetiapine', [])).toEqual(['reference:quetiapine']);
  });

  test('do not gain a medication that has been counted before', async () => {
    const experiences = [buildExperience({ ingestions: [{ substance: 'Quetiapine' }] })];
    expect(await logAndReadExclusions('Quetiapine', experiences)).toEqual([]);
  });

  test('do not gain an everyday substance', async () => {
    expect(await logAndReadExclusions('Nicotine', [])).toEqual([]);
  });
});

describe('a year of 24 quick entries a day', () => {
  const DAILY_DOSES = [
    { substance: 'Sertraline', dose: 50 },
    ...Array(3).fill({ substance: 'Caffeine', dose: 95 }),
    ...Array(20).fill({ substance: 'Nicotine', route: 'inhaled', ...buildCount(5, 'puff') }),
  ].map(buildIngestion);
  let journal;

  // A refused dose rejects, which fails every test of this block.
  beforeAll(async () => {
    const { store, services } = await openTestStore();
    for (const date of listDatesEndingOn('2028-01-08', 365)) {
      const morningMs = toInstantMs(date, { hour: 7, minute: 0 }, TIME_ZONE);
      services.clock.advanceTime(morningMs - services.clock.getNowMs());
      for (const dose of DAILY_DOSES) {
        await logIngestions(store, [
          { ...dose, id: createTestId(), time: store.createTimestamp() },
        ]);
        services.clock.advanceTime(40 * MINUTE_MS);
      }
    }
    journal = createSnapshot(await readStoredJournal(services));
  });

  test('stores every dose in a log', () => {
    expect(journal.ingestions.filter(({ isInDailyLog }) => isInDailyLog)).toHaveLength(8760);
  });

  test('stores one record a day', () => {
    expect(journal.experiences).toHaveLength(365);
  });

  test('shows one log a day, with that day’s totals', () => {
    const formatter = buildFormatter();
    const totals = listJournalEntries(journal).map(({ startDate }) =>
      listTotalLabels(listDailyLogIngestions(journal, startDate), journal, formatter).map(
        ({ text }) => text,
      ),
    );
    expect(totals).toEqual(
      Array(365).fill(['Sertraline 50 mg', 'Caffeine 285 mg', 'Nicotine 100 puffs']),
    );
  });
});
