import {
  buildCustomSubstance,
  buildDailyLog,
  buildExperience,
  buildIngestion,
  buildSnapshot,
  NOW,
  NOW_MS,
} from '../../../test/builders';
import { getDefaultTarget, listTargetExperiences } from './entryTarget';

const WITHOUT_TIMELINE = buildCustomSubstance();

/** `ingestions` are those of the only stored experience. */
function getTargetKind(ingestions, entry = {}) {
  const journal = buildSnapshot({
    experiences: [buildExperience({ ingestions })],
    customSubstances: [WITHOUT_TIMELINE],
  });
  return getDefaultTarget(journal, buildIngestion({ substance: 'Alcohol', ...entry })).kind;
}

test.each(['Caffeine', 'Nicotine', 'Sertraline'])(
  '%s goes into the daily log although an experience is running',
  (substance) => {
    expect(getTargetKind([{ substance: 'Alcohol' }], { substance })).toBe('dailyLog');
  },
);

test('an occasional entry does not join a daily log', () => {
  const journal = buildSnapshot({ experiences: [buildDailyLog()] });
  expect(getDefaultTarget(journal, buildIngestion({ substance: 'Alcohol' }))).toEqual({
    kind: 'newExperience',
  });
});

test.each([
  [180, '2027-01-08T18:41:00+01:00', 'experience'],
  [181, '2027-01-08T18:40:00+01:00', 'newExperience'],
])('%i minutes after a dose without a timeline (%s), the target is %s', (_minutes, time, kind) => {
  expect(getTargetKind([{ substance: WITHOUT_TIMELINE, time }])).toBe(kind);
});

test('joins an experience whose timeline still runs after 6 hours', () => {
  const ingestions = [{ substance: 'LSD', route: 'sublingual', time: '2027-01-08T15:41:00+01:00' }];
  expect(getTargetKind(ingestions)).toBe('experience');
});

test.each([
  ['2027-01-07T21:42:00+01:00', 'experience'],
  ['2027-01-07T21:41:00+01:00', 'newExperience'],
])('with a running experience that began at %s, the target is %s', (time, kind) => {
  expect(getTargetKind([{ time }, { time: NOW }])).toBe(kind);
});

test.each([
  [120, '2027-01-07T19:15:00+01:00', 'experience'],
  [121, '2027-01-07T19:14:00+01:00', 'newExperience'],
])('%i minutes before a finished experience (%s), the target is %s', (_minutes, time, kind) => {
  expect(getTargetKind([{ time: '2027-01-07T21:15:00+01:00' }], { time })).toBe(kind);
});

test('a back-dated entry joins the experience that was running at its time', () => {
  const ingestions = [{ time: '2027-01-01T08:00:00+01:00' }];
  expect(getTargetKind(ingestions, { time: '2027-01-01T09:00:00+01:00' })).toBe('experience');
});

describe('listTargetExperiences', () => {
  const journal = buildSnapshot({
    experiences: [
      buildDailyLog(),
      buildExperience({ id: 'running', ingestions: [{ time: '2027-01-08T21:15:00+01:00' }] }),
      buildExperience({ id: 'morning', ingestions: [{ time: '2027-01-08T08:00:00+01:00' }] }),
      buildExperience({ id: 'lastWeek', ingestions: [{ time: '2027-01-01T08:00:00+01:00' }] }),
    ],
  });

  function listIds(explicitTargets, time = NOW) {
    return listTargetExperiences(journal, Date.parse(time), NOW_MS, explicitTargets).map(
      ({ record }) => record.id,
    );
  }

  test('offers the experiences of the last 24 hours', () => {
    expect(listIds([])).toEqual(['running', 'morning']);
  });

  test('offers an experience that began 12 hours after a back-dated entry', () => {
    expect(listIds([], '2026-12-31T20:00:00+01:00')).toEqual(['running', 'lastWeek']);
  });

  test('offers a named experience of any age', () => {
    const target = { kind: 'experience', experienceId: 'lastWeek' };
    expect(listIds([target])).toEqual(['lastWeek', 'running', 'morning']);
  });
});
