import { buildFormatter } from '../../test/builders';
import { describeRecentUse } from './streakLabels';

test.each([
  ['2027-03-02T00:10:00+01:00', 'Last use 20 min ago'],
  ['2027-03-03T23:49:00+01:00', 'Last use 47 h 59 min ago'],
  ['2027-03-03T23:50:00+01:00', null],
])('at %s, a use on 1 March at 23:50 reads %p', (now, expectedText) => {
  const lastUseTime = '2027-03-01T23:50:00+01:00';
  expect(describeRecentUse(lastUseTime, Date.parse(now), buildFormatter())).toBe(expectedText);
});
