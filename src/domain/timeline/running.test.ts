import {
  buildCustomSubstance,
  buildExperience,
  buildSnapshot,
  NOW,
  NOW_MS,
} from '../../../test/builders';
import { HOUR_MS } from '../time/durations';
import { isExperienceActive, listFeaturedExperiences } from './running';

const CUSTOM_SUBSTANCE = buildCustomSubstance();

function getStateAfter(elapsedHours, ingestion) {
  const journal = buildSnapshot({
    experiences: [buildExperience({ ingestions: [{ ...ingestion, time: NOW }] })],
    customSubstances: [CUSTOM_SUBSTANCE],
  });
  const nowMs = NOW_MS + elapsedHours * HOUR_MS;
  return {
    isRunning: listFeaturedExperiences(journal, nowMs).length === 1,
    isActive: isExperienceActive(journal.experiences[0], journal.catalog, nowMs),
  };
}

test('an experience is running and active from the time of its ingestion', () => {
  expect(getStateAfter(0, { substance: 'Caffeine' })).toEqual({ isRunning: true, isActive: true });
});

test('an upcoming experience is not running', () => {
  expect(getStateAfter(-1, { substance: 'Caffeine' })).toEqual({
    isRunning: false,
    isActive: false,
  });
});

test('a possibly active experience is running but not active', () => {
  expect(getStateAfter(4, { substance: 'Heroin', route: 'smoked' })).toEqual({
    isRunning: true,
    isActive: false,
  });
});

test.each([
  [23, true],
  [24, false],
])('without a timeline, after %d hours isRunning is %s', (elapsedHours, isRunning) => {
  expect(getStateAfter(elapsedHours, { substance: CUSTOM_SUBSTANCE })).toEqual({
    isRunning,
    isActive: false,
  });
});

test('features 3 of 5 running experiences, the active one first', () => {
  const withoutTimeline = { title: 'Unknown', ingestions: [{ substance: CUSTOM_SUBSTANCE }] };
  const journal = buildSnapshot({
    experiences: [
      buildExperience({ title: 'Active', ingestions: [{ time: '2027-01-08T21:00:00+01:00' }] }),
      ...Array(4).fill(withoutTimeline).map(buildExperience),
    ],
    customSubstances: [CUSTOM_SUBSTANCE],
  });
  const featured = listFeaturedExperiences(journal, NOW_MS);
  expect(featured.map(({ record }) => record.title)).toEqual(['Active', 'Unknown', 'Unknown']);
});
