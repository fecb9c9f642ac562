import { buildCustomSubstance, buildExperience, buildSnapshot, NOW } from '../../../test/builders';
import { HOUR_MS } from '../time/durations';
import { isExperienceActive, listRunningExperiences } from './running';

const CUSTOM_SUBSTANCE = buildCustomSubstance();

function getStateAfter(elapsedHours, ingestion) {
  const journal = buildSnapshot({
    experiences: [buildExperience({ ingestions: [{ ...ingestion, time: NOW }] })],
    customSubstances: [CUSTOM_SUBSTANCE],
  });
  const nowMs = Date.parse(NOW) + elapsedHours * HOUR_MS;
  return {
    isRunning: listRunningExperiences(journal, nowMs).length === 1,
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
