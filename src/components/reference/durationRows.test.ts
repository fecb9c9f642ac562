import { buildFormatter } from '../../../test/builders';
import { formatDurationRange, listDurationRows } from './durationRows';

const ROUTE_DURATIONS = {
  onset: { min: 20, max: 40, unit: 'minutes' },
  comeup: { min: 15, max: 45, unit: 'minutes' },
  peak: { min: 1, max: 3, unit: 'hours' },
  offset: { min: 1, max: 1, unit: 'hours' },
  total: { min: 2, max: 4, unit: 'hours' },
  afterglow: null,
};

describe('listDurationRows', () => {
  test('starts each phase where the previous one ends', () => {
    expect(listDurationRows(ROUTE_DURATIONS)).toMatchObject([
      { label: 'Onset', bar: { start: 0, length: 0.125 } },
      { label: 'Come-up', bar: { start: 0.125, length: 0.125 } },
      { label: 'Peak', bar: { start: 0.25, length: 0.5 } },
      { label: 'Offset', bar: { start: 0.75, length: 0.25 } },
      { label: 'Total', bar: { start: 0, length: 0.75 } },
    ]);
  });

  test('gives no bar to a phase that follows an unknown one', () => {
    expect(listDurationRows({ ...ROUTE_DURATIONS, comeup: null })[2]).toEqual({
      label: 'Peak',
      range: { min: 1, max: 3, unit: 'hours' },
      bar: null,
    });
  });

  test('ends with the aftereffects where they are known', () => {
    const afterglow = { min: 12, max: 48, unit: 'hours' };
    expect(listDurationRows({ ...ROUTE_DURATIONS, afterglow }).at(-1).label).toBe('Aftereffects');
  });
});

test.each([
  [5, 10, 'minutes', '5–10 min'],
  [1.5, 2.5, 'hours', '1.5–2.5 h'],
  [4, 4, 'hours', '4 h'],
  [0.0833, 0.25, 'minutes', '5–15 s'],
  [0.25, 2, 'minutes', '15 s–2 min'],
  [0, 0.5, 'minutes', '0–30 s'],
])('formatDurationRange shows %d to %d %s as %s', (min, max, unit, expected) => {
  expect(formatDurationRange({ min, max, unit }, buildFormatter())).toBe(expected);
});
