import { buildExperience, buildSnapshot, NOW } from '../../../test/builders';
import { findDefaultTargetExperience, listTargetExperiences } from './targetExperience';

const NOW_MS = Date.parse(NOW);
const journal = buildSnapshot({
  experiences: [
    buildExperience({ id: 'running', ingestions: [{ time: '2027-01-08T21:15:00+01:00' }] }),
    buildExperience({
      id: 'morning',
      ingestions: [{ substance: 'Nicotine', route: 'smoked', time: '2027-01-08T08:00:00+01:00' }],
    }),
    buildExperience({ id: 'lastWeek', ingestions: [{ time: '2027-01-01T08:00:00+01:00' }] }),
  ],
});

function findDefaultId(time) {
  return findDefaultTargetExperience(journal, Date.parse(time), NOW_MS)?.record.id;
}

function listIds(explicitExperienceIds) {
  return listTargetExperiences(journal, NOW_MS, NOW_MS, explicitExperienceIds).map(
    ({ record }) => record.id,
  );
}

test('defaults to the running experience', () => {
  expect(findDefaultId(NOW)).toBe('running');
});

test('defaults to the running experience 120 minutes before its start', () => {
  expect(findDefaultId('2027-01-08T19:15:00+01:00')).toBe('running');
});

test('defaults to a new experience 121 minutes before the running one', () => {
  expect(findDefaultId('2027-01-08T19:14:00+01:00')).toBeUndefined();
});

test('defaults to a new experience after the end of the running one', () => {
  expect(findDefaultId('2027-01-09T15:00:00+01:00')).toBeUndefined();
});

test('defaults to the experience that was running at a back-dated time', () => {
  expect(findDefaultId('2027-01-01T09:00:00+01:00')).toBe('lastWeek');
});

test('offers the experiences of the last 24 hours', () => {
  expect(listIds([])).toEqual(['running', 'morning']);
});

test('offers a named experience of any age', () => {
  expect(listIds(['lastWeek'])).toEqual(['lastWeek', 'running', 'morning']);
});
