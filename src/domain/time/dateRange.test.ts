import { clipRanges, subtractRanges } from './dateRange';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

test('clipping shortens a range that passes the bounds, and drops one outside them', () => {
  const ranges = [
    { startDate: '2026-12-01', endDate: '2026-12-31' },
    { startDate: '2027-01-30', endDate: '2027-02-05' },
  ];
  expect(clipRanges(ranges, JANUARY)).toEqual([{ startDate: '2027-01-30', endDate: '2027-01-31' }]);
});

test('subtracts unsorted ranges that overlap', () => {
  const removedRanges = [
    { startDate: '2027-01-12', endDate: '2027-01-14' },
    { startDate: '2027-01-10', endDate: '2027-01-20' },
  ];
  expect(subtractRanges(JANUARY, removedRanges)).toEqual([
    { startDate: '2027-01-01', endDate: '2027-01-09' },
    { startDate: '2027-01-21', endDate: '2027-01-31' },
  ]);
});

test('subtracting a range from itself leaves nothing', () => {
  expect(subtractRanges(JANUARY, [JANUARY])).toEqual([]);
});
