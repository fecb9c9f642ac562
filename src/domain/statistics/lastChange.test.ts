import { buildExperience, buildSnapshot } from '../../../test/builders';
import { getLastChangeMs } from './lastChange';

const journal = buildSnapshot({
  experiences: [buildExperience({ ingestions: [{ time: '2027-01-08T22:00:00+01:00' }] })],
});

test.each([
  ['while the ingestion is upcoming', '2027-01-08T21:59:00+01:00', '2027-01-08T00:00:00+01:00'],
  ['when it becomes past', '2027-01-08T22:00:00+01:00', '2027-01-08T22:00:00+01:00'],
  ['for the rest of the day', '2027-01-08T23:59:00+01:00', '2027-01-08T22:00:00+01:00'],
  ['on the next day', '2027-01-09T00:01:00+01:00', '2027-01-09T00:00:00+01:00'],
])('gives the last change %s', (_description, now, expectedTime) => {
  expect(getLastChangeMs(journal, Date.parse(now))).toBe(Date.parse(expectedTime));
});
