import { buildExperience, buildSnapshot } from '../../../test/builders';
import { buildUses } from '../../../test/statisticsBuilders';
import { listUseRanges } from './loggedDays';
import { applyChange } from './snapshot';

const experiences = buildUses('Alcohol', ['2026-12-01', '2026-12-02', '2027-01-05']);
const snapshot = buildSnapshot({ experiences });
const listDates = ({ loggedDays }) => loggedDays.map(({ date }) => date);

test('moving an ingestion to another date moves its day', () => {
  const ingestions = [{ time: '2026-12-20T12:00:00+01:00' }];
  const savedRecords = { experiences: [buildExperience({ id: experiences[0].id, ingestions })] };
  expect(listDates(applyChange(snapshot, { savedRecords }))).toEqual([
    '2026-12-02',
    '2026-12-20',
    '2027-01-05',
  ]);
});

test('deleting one experience of a day keeps the substances of the other', () => {
  const change = {
    savedRecords: { experiences: buildUses('Caffeine', ['2027-01-05']) },
    deletedIds: { experiences: [experiences[2].id] },
  };
  expect(applyChange(snapshot, change).loggedDays[2].substanceKeys).toEqual(['reference:caffeine']);
});

test('a save does not rebuild the days outside its dates', () => {
  const savedRecords = { experiences: [buildExperience()] };
  expect(applyChange(snapshot, { savedRecords }).loggedDays[2]).toBe(snapshot.loggedDays[2]);
});

test('a repeated dose keeps the identity of the days', () => {
  const savedRecords = { experiences: buildUses('Alcohol', ['2027-01-05']) };
  expect(applyChange(snapshot, { savedRecords }).loggedDays).toBe(snapshot.loggedDays);
});

test('joins consecutive days with use into one range', () => {
  expect(listUseRanges(snapshot.loggedDays, () => true)).toEqual([
    { startDate: '2026-12-01', endDate: '2026-12-02' },
    { startDate: '2027-01-05', endDate: '2027-01-05' },
  ]);
});
