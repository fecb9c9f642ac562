import {
  buildCustomSubstance,
  buildExperience,
  buildIngestion,
  buildSnapshot,
} from '../../../test/builders';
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
    expect(findSeverity('psychedelic', 'lithium', time)).toBe(expected);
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
    ['maoi', 'stimulant', '2027-01-08T11:59:00Z', 'unsafe'],
  ])('lasts 24 hours for %s with %s: %s', (storedGroup, addedGroup, time, expected) => {
    expect(findSeverity(storedGroup, addedGroup, time)).toBe(expected);
  });

  test('is not extended for the stimulant that precedes an MAOI', () => {
    expect(findSeverity('stimulant', 'maoi', '2027-01-07T16:00:00Z')).toBeNull();
  });

  test('is not extended for an opioid in an uncertain pair', () => {
    expect(findSeverity('opioid', 'stimulant', '2027-01-07T16:00:00Z')).toBeNull();
  });

  test('keeps a timeline that is longer than 24 hours', () => {
    const threeDays = { min: 72, max: 72, unit: 'hours' };
    expect(findSeverity('opioid', 'opioid', '2027-01-10T11:00:00Z', threeDays)).toBe('unsafe');
  });
});

describe('notices', () => {
  test('name a pair once, however often it was logged', () => {
    const ingestions = buildIngestions('Alcohol', 'GHB', 'Alcohol', 'GHB');
    expect(listNoticeLabels(buildSnapshot(), ingestions)).toEqual(['Alcohol + GHB: dangerous']);
  });

  test('start with the most severe', () => {
    const ingestions = buildIngestions('Cannabis', 'LSD', 'Tramadol');
    expect(listNoticeLabels(buildSnapshot(), ingestions)).toEqual([
      'LSD + Tramadol: unsafe',
      'Cannabis + LSD: uncertain',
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
  const journal = buildSnapshot({
    experiences: [buildExperience({ ingestions: [{ id: 'stored', substance: 'Alcohol' }] })],
  });
  const ghbIngestions = buildIngestions('GHB');

  test('replace the stored one with the same ID', () => {
    const editedIngestion = buildIngestion({ id: 'stored', substance: 'GHB' });
    expect(listNoticeLabels(journal, [editedIngestion])).toEqual([]);
  });

  test('ignore one that the draft has removed', () => {
    const draft = { ingestions: [], removedIngestionIds: ['stored'] };
    expect(listNoticeLabels(journal, ghbIngestions, draft)).toEqual([]);
  });

  test('are checked against the version in the draft', () => {
    const editedIngestion = buildIngestion({ id: 'stored', substance: 'GBL' });
    const draft = { ingestions: [editedIngestion], removedIngestionIds: [] };
    expect(listNoticeLabels(journal, ghbIngestions, draft)).toEqual(['GHB + GBL: unsafe']);
  });
});
