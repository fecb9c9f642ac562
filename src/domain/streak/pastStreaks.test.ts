import { listPastStreaks } from './pastStreaks';
import { listStreaks } from './streak';

test('lists the ended streaks with their dates, newest first', () => {
  const streaks = listStreaks(['2026-10-01', '2026-12-30', '2027-01-05'], '2027-01-08');
  expect(listPastStreaks(streaks)).toEqual([
    { startDate: '2026-12-30', endDate: '2027-01-05', dayCount: 6 },
    { startDate: '2026-10-01', endDate: '2026-12-30', dayCount: 90 },
  ]);
});

test('uses on consecutive days make no past streak', () => {
  expect(listPastStreaks(listStreaks(['2027-01-04', '2027-01-05'], '2027-01-08'))).toEqual([]);
});
