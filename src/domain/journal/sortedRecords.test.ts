import { buildExperience, buildSnapshot } from '../../../test/builders';
import { getDateSpan, listIngestionsOnDates } from './sortedRecords';

const TOKYO_TIME = '2027-01-02T01:00:00+09:00';
const LATER_HONOLULU_TIME = '2027-01-01T20:00:00-10:00';

const { ingestions } = buildSnapshot({
  experiences: [
    buildExperience({ ingestions: [{ time: TOKYO_TIME }, { time: LATER_HONOLULU_TIME }] }),
  ],
});

test.each([
  ['2027-01-01', LATER_HONOLULU_TIME],
  ['2027-01-02', TOKYO_TIME],
])('finds the ingestion of %s where travel reverses the dates', (date, expectedTime) => {
  expect(listIngestionsOnDates(ingestions, { startDate: date, endDate: date })).toMatchObject([
    { record: { time: expectedTime } },
  ]);
});

test('the date span runs from the earliest date where travel reverses the dates', () => {
  expect(getDateSpan(ingestions)).toEqual({ startDate: '2027-01-01', endDate: '2027-01-02' });
});
