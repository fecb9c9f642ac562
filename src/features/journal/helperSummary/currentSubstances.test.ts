import { buildExperience, buildSnapshot, NOW } from '../../../../test/builders';
import { listCurrentSubstances } from './currentSubstances';

/** Puts each ingestion in an experience of its own. */
function listNames(...ingestions) {
  const experiences = ingestions.map((ingestion) => buildExperience({ ingestions: [ingestion] }));
  return listCurrentSubstances(buildSnapshot({ experiences }), Date.parse(NOW)).map(
    ({ name }) => name,
  );
}

test('lists an ended ingestion of the last 24 hours', () => {
  expect(listNames({ substance: 'MDMA', time: '2027-01-07T21:42:00+01:00' })).toEqual(['MDMA']);
});

test('omits an ended ingestion that is 24 hours old', () => {
  expect(listNames({ substance: 'MDMA', time: '2027-01-07T21:41:00+01:00' })).toEqual([]);
});

test('lists an older ingestion that may still be active', () => {
  const patch = { substance: 'Fentanyl', route: 'transdermal', time: '2027-01-06T00:00:00+01:00' };
  expect(listNames(patch)).toEqual(['Fentanyl']);
});

test('omits an upcoming ingestion', () => {
  expect(listNames({ time: '2027-01-08T22:00:00+01:00' })).toEqual([]);
});

test('lists the substances of all experiences, the latest first', () => {
  expect(
    listNames(
      { substance: 'Caffeine', time: '2027-01-08T08:00:00+01:00' },
      { substance: 'Alcohol', time: '2027-01-08T20:00:00+01:00' },
    ),
  ).toEqual(['Alcohol', 'Caffeine']);
});
