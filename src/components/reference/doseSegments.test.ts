import { buildFormatter } from '../../../test/builders';
import { listDoseSegments } from './doseSegments';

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
