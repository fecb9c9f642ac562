import { buildExperience, buildSnapshot, NOW } from '../../../test/builders';
import { listSubstancePhases } from './substancePhases';

function listPhases(ingestions) {
  const { experiences, catalog } = buildSnapshot({
    experiences: [buildExperience({ ingestions })],
  });
  return listSubstancePhases(experiences[0], catalog, Date.parse(NOW)).map(({ phase }) => phase);
}

test('a second dose sets the phase of its substance', () => {
  expect(listPhases([{ time: '2027-01-08T16:00:00+01:00' }, { time: NOW }])).toEqual(['onset']);
});

test('a later ingestion that has ended does not hide an active one', () => {
  const phases = listPhases([
    { route: 'oral', time: '2027-01-08T16:00:00+01:00' },
    { route: 'smoked', time: '2027-01-08T18:00:00+01:00' },
  ]);
  expect(phases).toEqual(['offset']);
});
