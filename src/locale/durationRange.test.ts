import { buildFormatter } from '../../test/builders';
import { formatDurationRange } from './durationRange';

test.each([
  [5, 10, 'minutes', '5–10 min'],
  [1.5, 2.5, 'hours', '1.5–2.5 h'],
  [72, 288, 'hours', '3–12 days'],
  [4, 4, 'hours', '4 h'],
  [0.0833, 0.25, 'minutes', '5–15 s'],
  [0.25, 2, 'minutes', '15 s–2 min'],
  [0, 0.5, 'minutes', '0–30 s'],
])('formatDurationRange shows %d to %d %s as %s', (min, max, unit, expected) => {
  expect(formatDurationRange({ min, max, unit }, buildFormatter())).toBe(expected);
});
