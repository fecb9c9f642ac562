import { buildExperience, buildSnapshot } from '../../../test/builders';
import { listSubstancePhases } from './substancePhases';

const TIME_MS = Date.parse('2027-01-08T14:10:00+01:00');

/** The reference has a timeline for the oral route, and none for `other`. */
function buildMdma(clockTime, route = 'oral') {
  return { substance: 'MDMA', route, time: `2027-01-08T${clockTime}:00+01:00` };
}

function listPhaseTexts(...ingestions) {
  const { experiences, catalog } = buildSnapshot({
    experiences: [buildExperience({ ingestions })],
  });
  return listSubstancePhases(experiences[0].ingestions, catalog, TIME_MS).map(
    ({ phaseText }) => phaseText,
  );
}

test('describes each substance separately', () => {
  const caffeine = { substance: 'Caffeine', time: '2027-01-08T14:09:00+01:00' };
  expect(listPhaseTexts(buildMdma('12:00'), caffeine)).toEqual(['Peak', 'Onset']);
});

test('a dose at its peak outranks a later one in its onset', () => {
  expect(listPhaseTexts(buildMdma('12:00'), buildMdma('14:00'))).toEqual(['Peak']);
});

test('a dose in its onset outranks those that are wearing off', () => {
  expect(listPhaseTexts(buildMdma('08:30'), buildMdma('10:30'), buildMdma('14:00'))).toEqual([
    'Onset',
  ]);
});

test('omits ended and upcoming ingestions beside a running one', () => {
  const ingestions = [buildMdma('01:00'), buildMdma('12:00'), buildMdma('20:00')];
  expect(listPhaseTexts(...ingestions)).toEqual(['Peak']);
});

test('a later ingestion that has ended does not hide an active one', () => {
  const phaseTexts = listPhaseTexts(
    { substance: 'Caffeine', route: 'oral', time: '2027-01-08T11:30:00+01:00' },
    { substance: 'Caffeine', route: 'smoked', time: '2027-01-08T12:30:00+01:00' },
  );
  expect(phaseTexts).toEqual(['Offset']);
});

test('reads "Ended" between an ended and an upcoming ingestion', () => {
  expect(listPhaseTexts(buildMdma('01:00'), buildMdma('20:00'))).toEqual(['Ended']);
});

test('does not read "Ended" after an ingestion without a timeline', () => {
  const phaseTexts = listPhaseTexts(buildMdma('01:00'), buildMdma('14:00', 'other'));
  expect(phaseTexts).toEqual(['no timeline data']);
});

test('reads "Upcoming" before the first ingestion', () => {
  expect(listPhaseTexts(buildMdma('20:00'))).toEqual(['Upcoming']);
});
