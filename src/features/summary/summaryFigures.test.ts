import { generateSampleJournal } from '../../../dev/sample/sampleJournal';
import {
  buildExperience,
  buildMoodEntry,
  buildTimedNote,
  NOW_MS,
  TIME_ZONE,
} from '../../../test/builders';
import { buildLimitGoal, buildStopGoal } from '../../../test/goalBuilders';
import { buildCount, buildEthanol } from '../../../test/ingestionBuilders';
import { openPdf, readPdfPages, readSummaryText } from '../../../test/readPdf';
import { buildMoods, buildUnloggedGap, buildUses } from '../../../test/statisticsBuilders';
import { buildSummaryPdf } from '../../../test/summaryBuilders';
import { listDatesInRange } from '../../domain/time/dateRange';

const MONDAYS = ['2026-11-30', '2026-12-07', '2026-12-14', '2026-12-21', '2026-12-28'];
/** Three US standard drinks on each Monday. */
const DRINKS = buildUses('Alcohol', MONDAYS, buildEthanol(42));

function buildDailyDoses(substance, startDate, endDate, dose) {
  return buildUses(substance, listDatesInRange({ startDate, endDate }), { dose });
}

async function readSamplePages(otherExperiences) {
  const journal = generateSampleJournal(NOW_MS, TIME_ZONE);
  const experiences = [...journal.experiences, ...otherExperiences];
  const range = { startDate: '2026-10-11', endDate: '2027-01-08' };
  return readPdfPages(await buildSummaryPdf({ ...journal, experiences }, { range }));
}

describe('the file', () => {
  test('says that it is self-reported, and that a missing entry proves nothing', async () => {
    expect(await readSummaryText({})).toMatch(
      /Self-reported.*A day without an entry is not proof of anything/,
    );
  });

  test('says so if the dates have no entries', async () => {
    expect(await readSummaryText({})).toContain('No entries in these dates');
  });

  test.each([
    ['US', 612, 792],
    ['DE', 595.28, 841.89],
  ])('has the paper size of %s', async (countryCode, width, height) => {
    const document = await openPdf(await buildSummaryPdf({}, { countryCode }));
    expect((await document.getPage(1)).view).toEqual([0, 0, width, height]);
  });

  test('has at most two pages for 90 days of the sample journal', async () => {
    expect((await readSamplePages([])).length).toBeLessThanOrEqual(2);
  });
});

describe('90 days of the sample journal with 23 more substances', () => {
  const names =
    `Lithium Quetiapine Ibuprofen Lisdexamfetamine Oxycodone Tramadol Alprazolam Diazepam
    Cocaine MDMA LSD Ketamine Kratom GHB Melatonin Gabapentin Bupropion 2C-B DMT Zolpidem Metformin
    Modafinil Pregabalin`.split(/\s+/);
  let pages;

  beforeAll(async () => {
    const dates = listDatesInRange({ startDate: '2026-12-01', endDate: '2026-12-23' });
    pages = await readSamplePages(names.flatMap((name, index) => buildUses(name, [dates[index]])));
  });

  test('have two pages', () => {
    expect(pages).toHaveLength(2);
  });

  test('keep the figures of a substance that has no chart', () => {
    expect(pages.join(' ')).toContain('Zolpidem 1 of 90 100 mg in total last Dec 20 · oral');
  });

  test('list a combination that has no row of its own', () => {
    expect(pages.join(' ')).toMatch(/Other serious combinations.*MDMA \+ Sertraline \(\d days?\)/);
  });
});

describe('medication', () => {
  const FIRST_DOSES = buildDailyDoses('Sertraline', '2026-11-30', '2026-12-13', 50);

  test('has its days logged, its dose and the change', async () => {
    const experiences = [
      ...FIRST_DOSES,
      ...buildDailyDoses('Sertraline', '2026-12-16', '2027-01-08', 100),
    ];
    expect(await readSummaryText({ experiences })).toContain(
      'Sertraline oral 38 of 40 last Jan 8 100 mg a day Dec 16: 50 mg to 100 mg',
    );
  });

  test('has a new dose that is too recent to count as a change', async () => {
    const experiences = [
      ...buildDailyDoses('Sertraline', '2026-11-30', '2027-01-06', 50),
      ...buildUses('Sertraline', ['2027-01-07'], { dose: 75 }),
    ];
    expect(await readSummaryText({ experiences })).toContain(
      '50 mg a day latest day, Jan 7: 75 mg',
    );
  });

  test('has its first day if it started late', async () => {
    const experiences = [
      ...DRINKS,
      ...buildDailyDoses('Sertraline', '2026-12-30', '2027-01-08', 50),
    ];
    expect(await readSummaryText({ experiences })).toContain('10 of 40 first Dec 30 last Jan 8');
  });

  test('has the generic name beside the user’s own', async () => {
    const substancePreferences = [{ id: 'reference:sertraline', name: 'Zoloft', customUnits: [] }];
    expect(await readSummaryText({ experiences: FIRST_DOSES, substancePreferences })).toContain(
      'Sertraline logged as Zoloft',
    );
  });
});

describe('another substance', () => {
  test('has its days of use, weekly average, total and the amount of each week', async () => {
    expect(await readSummaryText({ experiences: DRINKS })).toContain(
      'Alcohol oral 5 of 40 last Dec 28 3 drinks a week 15 US standard drinks in total 3 3 3 3 3',
    );
  });

  test('has a weekly amount beside its daily one', async () => {
    const experiences = buildDailyDoses('Caffeine', '2026-11-30', '2027-01-08', 100);
    expect(await readSummaryText({ experiences })).toContain('100 mg a day 700 mg a week');
  });

  test('has its highest week, and no average, if it is rarely used', async () => {
    const experiences = [
      ...buildUses('Ketamine', ['2026-12-01'], { dose: 160 }),
      ...buildUses('Ketamine', ['2027-01-05'], { dose: 80 }),
    ];
    expect(await readSummaryText({ experiences })).toContain(
      '240 mg in total highest week: 160 mg',
    );
  });

  test('has a lower bound for its highest week if a dose is unknown', async () => {
    const experiences = [
      ...buildUses('Ketamine', ['2026-12-01'], { dose: 80 }),
      ...buildUses('Ketamine', ['2027-01-05'], { dose: null }),
    ];
    expect(await readSummaryText({ experiences })).toContain('highest week: at least 80 mg');
  });

  test('has only its total after one day of use', async () => {
    const experiences = buildUses('Ketamine', ['2026-12-01']);
    expect(await readSummaryText({ experiences })).not.toMatch(/a week|highest/);
  });

  test('is in the region’s standard drink, which is defined', async () => {
    expect(await readSummaryText({ experiences: DRINKS }, { countryCode: 'GB' })).toMatch(
      /5.3 UK units a week.*A UK unit is 8 g of ethanol/,
    );
  });

  test('accounts for doses of unknown size and in another unit', async () => {
    const experiences = [
      ...buildUses('Cannabis', ['2026-12-01'], buildCount(2, 'joint')),
      ...buildUses('Cannabis', ['2026-12-02', '2026-12-03'], { dose: null }),
    ];
    expect(await readSummaryText({ experiences })).toContain('2 joints + 2 unknown in total');
  });

  test('counts no day of a gap that was not logged', async () => {
    const settings = { markedGaps: [buildUnloggedGap('2026-12-15', '2026-12-20')] };
    expect(await readSummaryText({ experiences: DRINKS, settings })).toMatch(
      /5 of 34.*Not tracked/,
    );
  });
});

describe('daily ratings', () => {
  test('have their count, average and worst days', async () => {
    const moodEntries = buildMoods({ '2026-12-01': 2, '2026-12-02': 4, '2026-12-03': 4 });
    expect(await readSummaryText({ moodEntries })).toContain(
      'Mood from 1 to 5 3 of 40 3.3 1 day rated 1 or 2',
    );
  });

  test('include only the scales that were rated', async () => {
    const text = await readSummaryText({ moodEntries: [buildMoodEntry({ craving: 5 })] });
    expect(text.match(/\w+(?= from 1 to 5)/g)).toEqual(['Mood', 'Craving']);
  });
});

describe('a serious combination', () => {
  test('has its dates, rating and risk', async () => {
    const experiences = [
      ...DRINKS,
      ...buildUses('Alprazolam', ['2026-12-07', '2026-12-10', '2026-12-21'], { dose: 1 }),
    ];
    expect(await readSummaryText({ experiences })).toMatch(
      /Dangerous Alcohol \+ Alprazolam: Dec 7 and Dec 21 .*breathing/,
    );
  });

  test('counts a washout that began before the dates', async () => {
    const experiences = [
      ...buildUses('Fluoxetine', ['2026-11-20']),
      ...buildUses('Phenelzine', ['2026-12-05']),
    ];
    expect(await readSummaryText({ experiences })).toContain('Fluoxetine + Phenelzine: Dec 5');
  });

  test('is left out if it occurred before the dates', async () => {
    const experiences = [
      ...buildUses('Alcohol', ['2026-11-25', '2026-12-01']),
      ...buildUses('Alprazolam', ['2026-11-25', '2026-12-20']),
    ];
    expect(await readSummaryText({ experiences })).toContain('Serious combinations None listed');
  });
});

describe('goals and streaks', () => {
  const ALCOHOL = { substanceKey: 'reference:alcohol' };

  test('a limit counts the full weeks above it while it applied', async () => {
    const measure = { kind: 'standardDrink', standard: 'us' };
    const goals = [
      buildLimitGoal({ ...ALCOHOL, startDate: '2026-12-07', interval: 'week', value: 3, measure }),
    ];
    const experiences = [
      ...DRINKS,
      ...buildUses('Alcohol', ['2026-12-01', '2026-12-24'], buildEthanol(14)),
    ];
    expect(await readSummaryText({ experiences, goals })).toContain(
      'Above the limit: 1 of 4 full weeks',
    );
  });

  test('a goal to stop has its streak and its days with use', async () => {
    const goals = [buildStopGoal({ ...ALCOHOL, startDate: '2026-12-23' })];
    expect(await readSummaryText({ experiences: DRINKS, goals })).toContain(
      'Stop From Dec 23. 11 days without, as of Jan 8 Last use Dec 28. Use logged on 1 day under this goal.',
    );
  });

  test('a goal that ended before the dates is left out', async () => {
    const goals = [buildLimitGoal({ startDate: '2026-10-01', endDate: '2026-11-30' })];
    expect(await readSummaryText({ goals })).not.toContain('Nicotine');
  });

  test('the sober streak is that of the last chosen day', async () => {
    const range = { startDate: '2026-11-30', endDate: '2026-12-24' };
    expect(await readSummaryText({ experiences: DRINKS }, { range })).toContain(
      '3 days without, as of Dec 24 Last use Dec 21. Longest in these dates: 7 days.',
    );
  });

  test('the sober streak is not known after an old import', async () => {
    const ingestions = [{ substance: 'Alcohol', time: '2025-03-01T20:00:00+01:00' }];
    const experiences = [buildExperience({ ingestions, importedFrom: 'Journal' })];
    expect(await readSummaryText({ experiences })).toContain('Not known');
  });
});

test('titles and notes are printed on request, oldest first', async () => {
  const experience = buildExperience({
    title: 'Quiz night',
    notes: 'Loud.',
    ingestions: [{ time: '2027-01-07T19:00:00+01:00', note: 'With cake.' }],
    timedNotes: [buildTimedNote({ time: '2027-01-07T20:00:00+01:00', text: 'Calm.' })],
  });
  const moodEntries = [buildMoodEntry({ date: '2027-01-06', tags: ['work'], note: 'Tired.' })];
  expect(
    await readSummaryText({ experiences: [experience], moodEntries }, { includesNotes: true }),
  ).toMatch(/work Tired\..*Quiz night Loud\..*With cake\..*8:00 PM Caffeine Calm\./);
});
