import { buildFormatter, buildIngestion, buildSnapshot, NOW_MS } from '../../../../test/builders';
import { buildSubstanceLog, LOGGED_PILLS, PILL } from '../../../../test/ingestionBuilders';
import { describeRecentDoses, listDoseHistory } from './recentDoses';

function describeUse(substance, ingestions, entry = {}) {
  return describeRecentDoses({
    journal: buildSnapshot(),
    log: buildSubstanceLog(substance, { ingestions }),
    entry: buildIngestion({ substance, ...entry }),
    nowMs: NOW_MS,
    formatter: buildFormatter(),
  });
}

test('states nothing for a substance that was never logged', () => {
  expect(describeUse('Caffeine', [])).toEqual({ lastDoseTexts: [], totalTexts: [] });
});

test('states that the last ingestion is still active', () => {
  const { lastDoseTexts } = describeUse('Caffeine', [{ time: '2027-01-08T19:36:00+01:00' }]);
  expect(lastDoseTexts).toEqual(['Last logged 2 h 5 min ago', 'Still active']);
});

test('states that smoked heroin may still be active after 4 hours', () => {
  const { lastDoseTexts } = describeUse('Heroin', [
    { route: 'smoked', time: '2027-01-08T17:41:00+01:00' },
  ]);
  expect(lastDoseTexts).toEqual(['Last logged 4 h ago', 'May still be active']);
});

test('counts an earlier ingestion that outlasts the last one as active', () => {
  const { lastDoseTexts } = describeUse('Fentanyl', [
    { route: 'transdermal', time: '2027-01-07T15:41:00+01:00' },
    { route: 'sublingual', time: '2027-01-08T15:41:00+01:00' },
  ]);
  expect(lastDoseTexts).toEqual(['Last logged 6 h ago', 'Still active']);
});

test('totals three entries of 70 mg MDMA across experiences, with their band', () => {
  const ingestions = [
    { dose: 70, time: '2027-01-08T18:00:00+01:00' },
    { dose: 70, time: '2027-01-08T20:00:00+01:00' },
  ];
  expect(describeUse('MDMA', ingestions, { dose: 70 }).totalTexts).toContain(
    'With this entry: 210 mg in 24 hours (Heavy).',
  );
});

test('totals the earlier ingestions alone while the entry has no amount', () => {
  const ingestions = [{ dose: 95, isEstimate: true, time: '2027-01-08T08:00:00+01:00' }];
  expect(describeUse('Caffeine', ingestions, { dose: null }).totalTexts).toContain(
    'Already logged: ~95 mg in 24 hours (Common).',
  );
});

test('states no total once the last ingestion is 24 hours old', () => {
  expect(describeUse('Caffeine', [{ time: '2027-01-07T21:41:00+01:00' }])).toEqual({
    lastDoseTexts: ['Last logged 24 h ago'],
    totalTexts: [],
  });
});

test('describes a back-dated entry as of its own time', () => {
  const ingestions = [
    { dose: 20, time: '2027-01-02T09:00:00+01:00' },
    { dose: 500, time: '2027-01-08T09:00:00+01:00' },
  ];
  expect(
    describeUse('Caffeine', ingestions, { dose: 60, time: '2027-01-02T10:00:00+01:00' }),
  ).toEqual({
    lastDoseTexts: ['Logged 1 h earlier', 'Still active then'],
    totalTexts: ['With this entry: 80 mg in 24 hours (Common).'],
  });
});

test('totals the last 24 hours when a later ingestion follows a back-dated entry', () => {
  const ingestions = [{ dose: 100, time: '2027-01-08T21:30:00+01:00' }];
  expect(
    describeUse('Caffeine', ingestions, { dose: 60, time: '2027-01-08T20:41:00+01:00' }).totalTexts,
  ).toEqual(['With this entry: 160 mg in the last 24 hours (Strong).']);
});

test('names both periods for an entry between two ingestions', () => {
  const ingestions = [
    { dose: 20, time: '2027-01-07T20:00:00+01:00' },
    { dose: 100, time: '2027-01-08T21:30:00+01:00' },
  ];
  const { totalTexts } = describeUse('Caffeine', ingestions, {
    dose: 60,
    time: '2027-01-08T12:00:00+01:00',
  });
  expect(totalTexts).toEqual([
    'With this entry: 80 mg in the 24 hours until then (Common).',
    'With this entry: 160 mg in the last 24 hours (Strong).',
  ]);
});

describe('listDoseHistory', () => {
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
    const [entry] = listHistory(
      [LOGGED_PILLS],
      [{ ...PILL, name: 'tablet', formerNames: ['pill'] }],
    );
    expect(entry.customUnit).toEqual({ name: 'tablet', amountPerUnit: 20, count: 1.5 });
  });
});
