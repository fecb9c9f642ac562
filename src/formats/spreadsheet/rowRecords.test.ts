import { previewLines, previewRow } from '../../../test/fixtures/importFiles';

test.each([
  [{ dose: '100ug' }, { dose: 100, unit: 'µg' }],
  [{ dose: '~2,5 g' }, { dose: 2.5, unit: 'g', isEstimate: true }],
  [{ 'Dose (µg)': '50' }, { dose: 50, unit: 'µg' }],
  [{ 'Amount in g': '2' }, { dose: 2, unit: 'g' }],
  [{ 'Dose (mg)': '1 g' }, { dose: 1, unit: 'g' }],
  [{ dose: '８０ ｍｇ' }, { dose: 80, unit: 'mg' }],
  [{ dose: '80', unit: 'mg.' }, { unit: 'mg' }],
  [{ dose: '8.00E+01', unit: 'mg' }, { dose: 80 }],
  [{ dose: '80 mgs' }, { dose: 80, unit: 'mg' }],
  [{ dose: '1.125 mg' }, { dose: 1.125 }],
  [{ dose: '1,000.5 mg' }, { dose: 1000.5 }],
  [{ dose: '1\u202F000 mg' }, { dose: 1000 }],
  [{ dose: '1½ g' }, { dose: 1.5 }],
  [{ dose: '1 1/4 g' }, { dose: 1.25 }],
  [{ dose: '80 mg', Approximate: 'yes' }, { isEstimate: true }],
  [{ dose: '?' }, { dose: null, note: '' }],
  [{ dose: '2 tabs' }, { dose: null, customUnit: { name: 'tabs', count: 2, amountPerUnit: null } }],
  [{ dose: '5/325 mg' }, { dose: null, note: 'Dose: 5/325 mg' }],
  [
    { dose: '50-100', unit: 'mg' },
    { dose: null, note: 'Dose: 50-100 mg' },
  ],
  [{ dose: '2 mg/kg' }, { dose: null, customUnit: null, note: 'Dose: 2 mg/kg' }],
  [{ dose: '100 Âµg' }, { dose: null, customUnit: null, note: 'Dose: 100 Âµg' }],
  [{ dose: '200000 mg' }, { dose: null, note: 'Dose: 200000 mg' }],
  [{ unit: 'tab' }, { dose: null, note: 'Unit: tab' }],
  [{ Breakfast: 'skipped' }, { note: 'Breakfast: skipped' }],
  [{ route: 'Inhalation' }, { route: 'inhaled' }],
  [{ route: 'edible' }, { route: 'oral' }],
  [{ route: 'bong' }, { route: 'other', note: 'Route: bong' }],
  [{ route: 'n/a' }, { route: 'other', note: '' }],
  [{ substance: 'Alcohol' }, { route: 'oral' }],
  [{ Place: 'Home' }, { note: 'Place: Home' }],
  [{ '': 'With food' }, { note: 'Column 3: With food' }],
  [{ 'µg left': '50' }, { note: 'µg left: 50' }],
  [{ time: '?' }, { time: '2026-03-25T12:00:00+01:00' }],
  [{ time: '9:30', 'AM/PM': 'PM' }, { time: '2026-03-25T21:30:00+01:00' }],
  [{ time: '~9 PM' }, { time: '2026-03-25T21:00:00+01:00' }],
  [{ time: '21.30' }, { time: '2026-03-25T21:30:00+01:00' }],
  [{ time: '2130' }, { time: '2026-03-25T21:30:00+01:00' }],
  [{ time: '8:15p' }, { time: '2026-03-25T20:15:00+01:00' }],
  [{ time: '8 Uhr' }, { time: '2026-03-25T08:00:00+01:00' }],
  [{ time: '22h' }, { time: '2026-03-25T22:00:00+01:00' }],
  [{ time: 'noon' }, { time: '2026-03-25T12:00:00+01:00', note: '' }],
  [{ date: 'Mi, 25.03.2026' }, { time: '2026-03-25T12:00:00+01:00' }],
  [{ date: 'mar, 7 de abril de 2026' }, { time: '2026-04-07T12:00:00+02:00' }],
  [{ date: 'Mar 7th, 2026' }, { time: '2026-03-07T12:00:00+01:00' }],
  [{ date: '2026/03/25 9:14:00 PM CET' }, { time: '2026-03-25T21:14:00+01:00' }],
  [{ date: 'March 25, 2026 8:10 AM (GMT+2)' }, { time: '2026-03-25T08:10:00+02:00' }],
  [{ time: '0.75' }, { time: '2026-03-25T18:00:00+01:00' }],
  [{ time: '1899-12-30 21:30:00' }, { time: '2026-03-25T21:30:00+01:00' }],
  [{ time: 'evening' }, { time: '2026-03-25T12:00:00+01:00', note: 'Time: evening' }],
  [{ date: '2026-03-25 21:30' }, { time: '2026-03-25T21:30:00+01:00' }],
  [{ date: '2026-03-25 00:00:00', time: '7:05' }, { time: '2026-03-25T07:05:00+01:00' }],
  [{ date: '1774468800' }, { time: '2026-03-25T21:00:00+01:00' }],
  [{ date: '2026-03-25T20:00:00Z' }, { time: '2026-03-25T21:00:00+01:00' }],
  [{ date: '2026-03-25 21:00 -0400' }, { time: '2026-03-25T21:00:00-04:00' }],
  [{ time: '10:00', timezone: 'UTC-5' }, { time: '2026-03-25T10:00:00-05:00' }],
])('reads %j', async (cells, expected) => {
  expect((await previewRow(cells)).ingestions).toMatchObject([expected]);
});

test.each([
  [{ date: '30/02/2026' }, '“30/02/2026” isn’t a date with a day, a month and a year.'],
  [{ date: '2027-01-11' }, 'It is more than 24 hours in the future.'],
  [{ date: '2026-03-26 0:30', time: '23:00' }, 'It has two times, “0:30” and “23:00”.'],
  [{ timezone: 'CET' }, 'The time zone “CET” isn’t an offset such as UTC+01:00.'],
  [{ substance: '-', dose: '80 mg' }, 'It has no substance.'],
  [{ dose: '0 mg' }, 'Its dose is 0.'],
  [{ dose: '2 g', unit: 'mg' }, 'The dose says “g”, but the unit says “mg”.'],
  [{ estimate: 'maybe' }, 'The estimate “maybe” isn’t yes or no.'],
])('lists %j as unreadable', async (cells, problem) => {
  expect(await previewRow(cells)).toMatchObject({
    ingestions: [],
    openQuestions: [{ kind: 'unreadableRows', rows: [{ rowNumber: 2, problem }] }],
  });
});

test.each([
  { dose: 'missed' },
  { dose: '50 mg', Status: 'Skipped' },
  { dose: '50 mg', 'Taken?': 'No' },
  { notes: 'not taken' },
])('counts %j as a dose that was not taken', async (cells) => {
  expect(await previewRow(cells)).toMatchObject({
    ingestions: [],
    skipped: [{ reason: 'missedDose', count: 1 }],
  });
});

describe('a row under an earlier row’s date', () => {
  async function listTimes(...rows) {
    const { ingestions } = await previewLines([
      'Date,Time,Drug',
      ...rows.map((row) => `${row},GHB`),
    ]);
    return ingestions.map(({ time }) => time.slice(5, 16));
  }

  test('is on the next day once the times have passed midnight', async () => {
    expect(
      await listTimes('2026-03-21,23:45', ',midnight', ',11:00', '2026-03-24,9:00', ',10:00'),
    ).toEqual(['03-21T23:45', '03-22T00:00', '03-22T11:00', '03-24T09:00', '03-24T10:00']);
  });

  test('keeps the date if the times descend', async () => {
    expect(await listTimes('2026-03-21,22:00', ',8:00')).toEqual(['03-21T08:00', '03-21T22:00']);
  });
});

describe('a number that can have thousands or decimals', () => {
  test.each([
    [
      ['date,drug,dose', '2026-03-25,GHB,"1,500 mg"'],
      [1500, 1.5],
    ],
    [
      ['date;drug;dose', '2026-03-25;GHB;1.500 mg'],
      [1.5, 1500],
    ],
  ])('is asked about in %j', async (lines, values) => {
    const [question] = (await previewLines(lines)).openQuestions;
    expect(question.readings.map(({ value }) => value)).toEqual(values);
  });

  test('is read by the answer', async () => {
    const { ingestions } = await previewRow({ dose: '1,500 mg' }, { decimalSeparator: '.' });
    expect(ingestions).toMatchObject([{ dose: 1500 }]);
  });
});

describe('a dose without a unit', () => {
  test('is unknown, and asked about', async () => {
    expect(await previewRow({ dose: '100' })).toMatchObject({
      ingestions: [{ dose: null, note: 'Dose: 100' }],
      openQuestions: [
        { kind: 'doseUnits', substances: [{ substanceName: 'Caffeine', unit: null }] },
      ],
    });
  });

  test('takes the unit of the answer', async () => {
    const plan = await previewRow({ dose: '100' }, { doseUnits: new Map([['Caffeine', 'mg']]) });
    expect(plan.ingestions).toMatchObject([{ dose: 100, unit: 'mg', note: '' }]);
  });
});

describe('the numbers of a custom unit', () => {
  const cells = { dose: '3 g', 'Custom unit': 'scoop' };

  test.each([
    ['２', 2],
    ['1½', 1.5],
    ['n/a', null],
  ])('reads the count %j as %j', async (text, count) => {
    const { ingestions } = await previewRow({
      ...cells,
      'Custom unit count': text,
      'Custom unit amount': '2',
    });
    expect(ingestions).toMatchObject([{ customUnit: { count } }]);
  });

  test('asks whether the amount 1,500 is 1500 or 1.5', async () => {
    const { openQuestions } = await previewRow({ ...cells, 'Custom unit amount': '1,500' });
    expect(openQuestions[0]).toMatchObject({
      kind: 'decimalSeparator',
      example: { text: '1,500' },
    });
  });
});
