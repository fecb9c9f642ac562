import {
  buildCustomSubstance,
  buildExperience,
  buildIngestion,
  buildSnapshot,
} from '../../../test/builders';
import { buildDoseSnapshot } from '../../../test/combinationBuilders';
import { createExperienceDraft } from '../journal/experienceDraft';
import { checkCombinations } from './checkCombinations';

const ONE_TO_THREE_HOURS = { min: 1, max: 3, unit: 'hours' };

function buildIngestions(...substanceNames) {
  return substanceNames.map((substance) => buildIngestion({ substance }));
}

function listNoticeLabels(...args) {
  return checkCombinations(...args).notices.map(
    ({ name, otherName, interaction }) => `${name} + ${otherName}: ${interaction.severity}`,
  );
}

/** Stores a dose of `storedGroup` at noon on 7 January, and checks `addedGroup` at `time`. */
function findSeverity(storedGroup, addedGroup, time, totalDuration = ONE_TO_THREE_HOURS) {
  const storedSubstance = buildCustomSubstance({
    name: 'Stored',
    group: storedGroup,
    totalDuration,
  });
  const addedSubstance = buildCustomSubstance({ name: 'Added', group: addedGroup, totalDuration });
  const journal = buildSnapshot({
    customSubstances: [storedSubstance, addedSubstance],
    experiences: [
      buildExperience({
        ingestions: [{ substance: storedSubstance, time: '2027-01-07T12:00:00Z' }],
      }),
    ],
  });
  const { notices } = checkCombinations(journal, [
    buildIngestion({ substance: addedSubstance, time }),
  ]);
  return notices[0]?.interaction.severity ?? null;
}

describe('overlap with another experience', () => {
  test.each([
    ['2027-01-07T14:59:00Z', 'dangerous'],
    ['2027-01-07T15:00:00Z', null],
  ])('lasts while the stored ingestion may still be active: %s', (time, expected) => {
    expect(findSeverity('psychedelic', 'lithium', time)).toBe(expected);
  });

  test.each([
    ['2027-01-07T09:01:00Z', 'dangerous'],
    ['2027-01-07T09:00:00Z', null],
  ])('includes a stored ingestion that comes later: %s', (time, expected) => {
    expect(findSeverity('lithium', 'psychedelic', time)).toBe(expected);
  });

  test.each([
    ['2027-01-08T11:59:00Z', 'dangerous'],
    ['2027-01-08T12:00:00Z', null],
  ])('lasts 24 hours without a timeline: %s', (time, expected) => {
    expect(findSeverity('psychedelic', 'lithium', time, null)).toBe(expected);
  });

  test.each([
    ['opioid', 'benzodiazepine', '2027-01-08T11:59:00Z', 'dangerous'],
    ['opioid', 'benzodiazepine', '2027-01-08T12:00:00Z', null],
    ['opioid', 'benzodiazepine', '2027-01-06T12:01:00Z', 'dangerous'],
    ['depressant', 'gabapentinoid', '2027-01-08T11:59:00Z', 'unsafe'],
    ['maoi', 'stimulant', '2027-01-08T11:59:00Z', 'dangerous'],
  ])('lasts 24 hours for %s with %s: %s', (storedGroup, addedGroup, time, expected) => {
    expect(findSeverity(storedGroup, addedGroup, time)).toBe(expected);
  });

  test('is not extended for the stimulant that precedes an MAOI', () => {
    expect(findSeverity('stimulant', 'maoi', '2027-01-07T16:00:00Z')).toBeNull();
  });

  test('is not extended for a sedative in an uncertain pair', () => {
    expect(findSeverity('benzodiazepine', 'stimulant', '2027-01-07T16:00:00Z')).toBeNull();
  });

  test('keeps a timeline that is longer than 24 hours', () => {
    const threeDays = { min: 72, max: 72, unit: 'hours' };
    expect(findSeverity('opioid', 'opioid', '2027-01-10T11:00:00Z', threeDays)).toBe('unsafe');
  });
});

/** Checks `entry` at the current time against `doses`: see `buildDoseSnapshot`. */
function findNotice(doses, entry) {
  const ingestion = buildIngestion(typeof entry === 'string' ? { substance: entry } : entry);
  return checkCombinations(buildDoseSnapshot(doses), [ingestion]).notices[0];
}

describe('a washout period', () => {
  test.each([
    ['Fluoxetine', 21, 'Phenelzine', 35],
    ['Olanzapine + Fluoxetine', 34, 'Ayahuasca', 35],
    ['Phenelzine', 13, 'MDMA', 14],
    ['Disulfiram', 10, 'Alcohol', 14],
    ['Tadalafil', 1.5, 'Poppers', 2],
    ['Heroin', 4, 'Naltrexone', 7],
  ])('keeps %s, taken %d days before %s', (substance, daysAgo, entry, days) => {
    expect(findNotice([{ substance, daysAgo }], entry).washouts).toMatchObject([
      { substanceName: substance, days },
    ]);
  });

  test.each([
    ['after its last day', 'Fluoxetine', 35, 'Phenelzine'],
    ['to a substance that it does not name', 'Sertraline', 10, 'Tramadol'],
    ['to a reversible MAOI', 'Moclobemide', 2, 'MDMA'],
    ['to an uncertain pair', 'Fluoxetine', 2, 'Ibuprofen'],
    ['in the opposite order', 'Poppers', 1.5, 'Tadalafil'],
  ])('does not apply %s', (_description, substance, daysAgo, entry) => {
    expect(findNotice([{ substance, daysAgo }], entry)).toBeUndefined();
  });

  test('can depend on the route', () => {
    const injection = { substance: 'Naltrexone', route: 'intramuscular', daysAgo: 25 };
    expect(findNotice([injection], 'Heroin').washouts).toMatchObject([{ days: 30 }]);
  });

  test('is not stated for doses under a day apart', () => {
    expect(findNotice([{ substance: 'Fluoxetine', daysAgo: 0.5 }], 'Phenelzine').washouts).toEqual(
      [],
    );
  });
});

describe('a medicine without a timeline', () => {
  const listDoses = (...ages) =>
    ages.map((daysAgo) => ({ substance: 'Isosorbide mononitrate', daysAgo }));

  test('counts 36 hours after the last of its daily doses', () => {
    expect(findNotice(listDoses(1.5, 2.5, 3.5), 'Sildenafil').interaction.severity).toBe(
      'dangerous',
    );
  });

  test('stops counting 3 days after the last of its daily doses', () => {
    expect(findNotice(listDoses(3, 4, 5), 'Sildenafil')).toBeUndefined();
  });

  test('does not count 36 hours after a single dose', () => {
    expect(findNotice(listDoses(1.5), 'Sildenafil')).toBeUndefined();
  });
});

describe('the route', () => {
  test.each([
    ['oral', 'dangerous'],
    ['transdermal', undefined],
  ])('%s makes ketoconazole with alprazolam %s', (route, expected) => {
    const notice = findNotice([{ substance: 'Ketoconazole', route }], 'Alprazolam');
    expect(notice?.interaction.severity).toBe(expected);
  });

  test.each([
    ['oral', 'dangerous'],
    ['intravenous', 'unsafe'],
  ])('%s makes midazolam with ritonavir %s', (route, expected) => {
    const notice = findNotice([{ substance: 'Ritonavir' }], { substance: 'Midazolam', route });
    expect(notice.interaction.severity).toBe(expected);
  });
});

describe('notices', () => {
  test('name a pair once, however often it was logged', () => {
    const ingestions = buildIngestions('Alcohol', 'GHB', 'Alcohol', 'GHB');
    expect(listNoticeLabels(buildSnapshot(), ingestions)).toEqual(['Alcohol + GHB: dangerous']);
  });

  test('name the dose before a past entry, not a later one', () => {
    const doses = [0, 1, 2].map((daysAgo) => ({ substance: 'Sertraline', daysAgo }));
    const notice = findNotice(doses, { substance: 'Tramadol', time: '2027-01-07T08:00:00+01:00' });
    expect(notice.otherIngestion.date).toBe('2027-01-06');
  });

  test('start with the most severe', () => {
    const ingestions = buildIngestions('Cannabis', 'LSD', 'Tramadol');
    expect(listNoticeLabels(buildSnapshot(), ingestions)).toEqual([
      'LSD + Tramadol: unsafe',
      'Cannabis + LSD: uncertain',
      'Cannabis + Tramadol: uncertain',
    ]);
  });
});

describe('hasOverlap', () => {
  test('is true for two substances without a notice', () => {
    const ingestions = buildIngestions('Heroin', 'Naloxone');
    expect(checkCombinations(buildSnapshot(), ingestions)).toEqual({
      notices: [],
      hasOverlap: true,
    });
  });

  test('is true for a substance that is no longer in the reference', () => {
    const removedIngestion = buildIngestion({ substanceRef: { kind: 'reference', id: 'removed' } });
    const ingestions = [removedIngestion, buildIngestion()];
    expect(checkCombinations(buildSnapshot(), ingestions).hasOverlap).toBe(true);
  });

  test('is false for repeats of one substance', () => {
    const ingestions = buildIngestions('Alcohol', 'Alcohol');
    expect(checkCombinations(buildSnapshot(), ingestions).hasOverlap).toBe(false);
  });

  test('is false without ingestions', () => {
    const journal = buildSnapshot({ experiences: [buildExperience()] });
    expect(checkCombinations(journal, []).hasOverlap).toBe(false);
  });
});

describe('unsaved ingestions', () => {
  const experience = buildExperience({ ingestions: [{ id: 'stored', substance: 'Alcohol' }] });
  const journal = buildSnapshot({ experiences: [experience] });
  const ghbIngestions = buildIngestions('GHB');

  test('replace the stored one with the same ID', () => {
    const editedIngestion = buildIngestion({ id: 'stored', substance: 'GHB' });
    expect(listNoticeLabels(journal, [editedIngestion])).toEqual([]);
  });

  test('ignore one that the draft has removed', () => {
    const draft = { ...createExperienceDraft(experience), removedIngestionIds: ['stored'] };
    expect(listNoticeLabels(journal, ghbIngestions, draft)).toEqual([]);
  });

  test('are checked against the version in the draft', () => {
    const editedIngestion = buildIngestion({ id: 'stored', substance: 'GBL' });
    const draft = { ...createExperienceDraft(experience), ingestions: [editedIngestion] };
    expect(listNoticeLabels(journal, ghbIngestions, draft)).toEqual(['GHB + GBL: dangerous']);
  });
});

test('an own duration of 3 hours leaves the notice of a medicine taken 12 hours ago', () => {
  const journal = buildDoseSnapshot([{ substance: 'Ibuprofen', daysAgo: 0.5 }], {
    substancePreferences: [
      {
        id: 'reference:ibuprofen',
        color: 'red',
        customUnits: [],
        totalDuration: ONE_TO_THREE_HOURS,
      },
    ],
  });
  expect(listNoticeLabels(journal, buildIngestions('Warfarin'))).toEqual([
    'Warfarin + Ibuprofen: unsafe',
  ]);
});
