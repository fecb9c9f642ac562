import { buildFormatter } from '../../test/builders';
import { formatBucket, formatDateRange } from './dateLabels';

const TODAY = '2027-01-08';

test.each([
  ['2027-01-06', '2027-01-06', 'monthFirst', 'Jan 6'],
  ['2027-01-02', '2027-01-06', 'monthFirst', 'Jan 2 – Jan 6'],
  ['2026-12-02', '2026-12-06', 'monthFirst', 'Dec 2 – Dec 6, 2026'],
  ['2026-12-02', '2026-12-06', 'dayFirst', '2 Dec – 6 Dec 2026'],
  ['2026-12-02', '2026-12-06', 'yearFirst', '2026 Dec 2 – Dec 6'],
])('%s to %s in the order %s reads "%s"', (startDate, endDate, dateOrder, expectedText) => {
  const text = formatDateRange({ startDate, endDate }, TODAY, buildFormatter({ dateOrder }));
  expect(text.replaceAll('\u00A0', ' ')).toBe(expectedText);
});

test('a range over two years can wrap only between its dates', () => {
  const range = { startDate: '2026-12-02', endDate: '2027-01-06' };
  expect(formatDateRange(range, TODAY, buildFormatter())).toBe(
    'Dec\u00A02,\u00A02026 – Jan\u00A06,\u00A02027',
  );
});

test('names a whole month', () => {
  const bucket = { startDate: '2026-01-01', endDate: '2026-01-31', coverage: 'complete' };
  expect(formatBucket(bucket, 'month', TODAY, buildFormatter())).toBe('January 2026');
});

test('says that a week is unfinished', () => {
  const bucket = { startDate: '2027-01-04', endDate: TODAY, coverage: 'unfinished' };
  expect(formatBucket(bucket, 'week', TODAY, buildFormatter())).toBe(
    'Jan\u00A04 – Jan\u00A08, so far',
  );
});

test('gives the dates of a partial month', () => {
  const bucket = { startDate: '2026-01-09', endDate: '2026-01-31', coverage: 'partial' };
  expect(formatBucket(bucket, 'month', TODAY, buildFormatter())).toBe(
    'Jan\u00A09 – Jan\u00A031,\u00A02026',
  );
});
