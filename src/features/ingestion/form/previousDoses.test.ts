import { buildSubstanceLog, LOGGED_PILLS, PILL } from '../../../../test/ingestionBuilders';
import { listDoseHistory } from './previousDoses';

/** `entries` are logged on consecutive days, oldest first. */
function listHistory(entries, customUnits = []) {
  const ingestions = entries.map((fields, index) => ({
    time: `2027-01-0${index + 1}T09:00:00+01:00`,
    ...fields,
  }));
  return listDoseHistory(buildSubstanceLog('Caffeine', { ingestions, customUnits }));
}

function listDoses(doses) {
  return listHistory(doses.map((dose) => ({ dose }))).map(({ dose }) => dose);
}

test('lists each amount once, the latest first', () => {
  expect(listDoses([60, 95, 60])).toEqual([60, 95]);
});

test('lists at most five amounts', () => {
  expect(listDoses([10, 20, 30, 40, 50, 60])).toEqual([60, 50, 40, 30, 20]);
});

test('omits an unknown dose', () => {
  expect(listDoses([60, null])).toEqual([60]);
});

test('lists one amount for each route', () => {
  expect(listHistory([{ route: 'oral' }, { route: 'insufflated' }])).toHaveLength(2);
});

test('lists each count of a unit of unknown strength', () => {
  const puffs = [1, 2].map((count) => ({
    dose: null,
    customUnit: { name: 'puff', amountPerUnit: null, count },
  }));
  expect(listHistory(puffs).map(({ customUnit }) => customUnit.count)).toEqual([2, 1]);
});

test('lists a renamed unit under its current name', () => {
  const [entry] = listHistory([LOGGED_PILLS], [{ ...PILL, name: 'tablet', formerNames: ['pill'] }]);
  expect(entry.customUnit).toEqual({ name: 'tablet', amountPerUnit: 20, count: 1.5 });
});
