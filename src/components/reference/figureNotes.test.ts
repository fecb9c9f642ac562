import { buildFormatter, getReferenceSubstance } from '../../../test/builders';
import { findRouteInfo } from '../../domain/substances/substance';
import {
  describeDuration,
  listDoseSegments,
  listDurationNotes,
  listTimelineNotes,
} from './figureNotes';

function getRouteInfo(name, route) {
  return findRouteInfo(getReferenceSubstance(name), route);
}

test.each([
  ['Alcohol', 'oral', []],
  ['Nicotine', 'inhaled', ['Uses the durations listed for the smoked route.']],
  ['Oxycodone + Acetaminophen', 'oral', ['Uses the durations listed for Oxycodone.']],
  [
    'Caffeine',
    'oral',
    [
      'In the source, the phases add up to 7.3–13.2 h, but the total is 2–5 h.',
      'The timeline’s peak and offset are fitted to the total.',
    ],
  ],
  [
    'Codeine',
    'oral',
    [
      'In the source, the phases add up to 6.5–11.8 h, but the total is 3–6 h.',
      'The timeline follows the longer of the two.',
    ],
  ],
  ['Kratom', 'oral', ['In the source, the phases add up to 4.3–8.7 h, but the total is 2–4 h.']],
])('the duration notes of %s, %s are %j', (name, route, expected) => {
  expect(listDurationNotes(getRouteInfo(name, route), buildFormatter())).toEqual(expected);
});

test.each([
  ['Alcohol', []],
  ['Caffeine', ['Fitted to the source’s total of 2–5 h.']],
  ['Codeine', ['The source also gives a shorter total of 3–6 h.']],
])('the timeline notes of oral %s are %j', (name, expected) => {
  expect(listTimelineNotes(getRouteInfo(name, 'oral'), buildFormatter())).toEqual(expected);
});

test.each([
  ['Caffeine', 'Typically lasts 2–5 h'],
  ['Codeine', 'Typically lasts 3–6 h or 6.5–11.8 h'],
])('the duration of oral %s reads "%s"', (name, expected) => {
  expect(describeDuration(getRouteInfo(name, 'oral'), buildFormatter())).toBe(expected);
});

const BOUNDS = {
  threshold: 3,
  lightMin: null,
  commonMin: 5,
  strongMin: null,
  heavy: null,
  lastBandMax: null,
};

test.each([
  ['is open-ended if it is the heavy one', { heavy: 20 }, ['3', '5', '20+']],
  ['ends at its listed maximum', { lastBandMax: 10 }, ['3', '5–10']],
  ['shows no end if none is listed', {}, ['3', '5']],
])('the last band %s', (_description, overrides, expected) => {
  const segments = listDoseSegments({ ...BOUNDS, ...overrides }, buildFormatter());
  expect(segments.map(({ boundText }) => boundText)).toEqual(expected);
});
