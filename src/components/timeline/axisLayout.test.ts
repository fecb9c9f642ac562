import fc from 'fast-check';
import { buildFormatter, NOW_MS } from '../../../test/builders';
import { DAY_MS, MINUTE_MS } from '../../domain/time/durations';
import { layOutLabels } from '../charts/labelLayout';
import { fitClockTicks } from './axisLayout';

const FORMATTER = buildFormatter();

test('has no ticks before the first layout', () => {
  const range = { startMs: NOW_MS, endMs: NOW_MS + DAY_MS };
  expect(fitClockTicks(range, { width: 0, fontScale: 1 }, FORMATTER)).toEqual([]);
});

test('shows a clock label on the narrowest phone for any range from 5 minutes to 6 weeks', () => {
  const metrics = { width: 256, fontScale: 1 };
  fc.assert(
    fc.property(
      fc.integer({ min: NOW_MS, max: NOW_MS + 365 * DAY_MS }),
      fc.integer({ min: 0, max: 100 }).map((exponent) => 5 * MINUTE_MS * 1.1 ** exponent),
      (startMs, durationMs) => {
        const ticks = fitClockTicks({ startMs, endMs: startMs + durationMs }, metrics, FORMATTER);
        expect(layOutLabels(ticks, metrics, null)).not.toHaveLength(0);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
