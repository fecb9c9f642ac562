import { previewImport, readImportFixture } from '../../../test/fixtures/importFiles';

function importLines(...lines) {
  return previewImport(`${lines.join('\n')}\n`);
}

/** Imports one row. `cells` adds to or replaces its date and substance, by header. */
async function importRow(cells) {
  const row = { date: '2026-03-25', substance: 'Caffeine', ...cells };
  const quotedCells = Object.values(row).map((cell) => `"${cell}"`);
  const { ingestions } = await importLines(Object.keys(row).join(), quotedCells.join());
  return ingestions[0];
}

describe('a hand-kept spreadsheet', () => {
  test('becomes one experience for each date', async () => {
    const { experiences } = await previewImport(readImportFixture('spreadsheet.csv'));
    expect(experiences.map(({ ingestions }) => ingestions)).toMatchObject([
      [
        { substanceName: 'Caffeine', dose: 80, time: '2026-03-25T21:00:00+01:00' },
        { substanceName: 'Melatonin', dose: 0.5, time: '2026-03-25T23:15:00+01:00' },
      ],
      [{ substanceName: 'Chamomile', dose: null, time: '2026-04-04T12:00:00+02:00' }],
    ]);
  });

  test('reports each adjustment', async () => {
    expect((await previewImport(readImportFixture('spreadsheet.csv'))).adjusted).toMatchObject([
      { reason: 'defaultTime', count: 1 },
      { reason: 'countedDose', count: 1 },
      { reason: 'movedColumn', count: 1 },
    ]);
  });

  test('splits a date by its titles', async () => {
    const { experiences } = await importLines(
      'date,time,substance,title',
      '2026-03-25,08:00,Caffeine,Morning',
      '2026-03-25,20:00,Caffeine,Evening',
    );
    expect(experiences.map(({ title }) => title)).toEqual(['Morning', 'Evening']);
  });

  test('takes the order of day and month from another row', async () => {
    const { dateRange } = await importLines('date,drug', '3/4/2026,Caffeine', '3/25/2026,Caffeine');
    expect(dateRange.startDate).toBe('2026-03-04');
  });

  test('does not report an empty column as moved', async () => {
    const { adjusted } = await importLines('date,time,drug,place', '2026-03-25,08:00,Caffeine,');
    expect(adjusted).toEqual([]);
  });

  test('does not count empty rows toward the limit of 400,000 entries', async () => {
    const { ingestions } = await importLines('date,drug', '2026-03-25,GHB', ',\n'.repeat(400_000));
    expect(ingestions).toHaveLength(1);
  });

  test('rejects a decimal comma without quotes', async () => {
    await expect(importLines('date,drug,dose (g),note', '2026-03-25,GHB,1,5,')).rejects.toThrow(
      'Row 2 has more cells than the header.',
    );
  });

  test('rejects 1.500 in a file with semicolons', async () => {
    await expect(importLines('date;drug;dose', '2026-03-25;GHB;1.500 mg')).rejects.toThrow(
      'Row 2, dose: “1.500” is ambiguous.',
    );
  });
});

test.each([
  [{ dose: '100ug' }, { dose: 100, unit: 'µg' }],
  [{ dose: '~2,5 g' }, { dose: 2.5, unit: 'g', isEstimate: true }],
  [{ 'Dose (µg)': '50' }, { dose: 50, unit: 'µg' }],
  [{ 'Dose (mg)': '1 g' }, { dose: 1, unit: 'g' }],
  [{ dose: '８０ ｍｇ' }, { dose: 80, unit: 'mg' }],
  [{ dose: '80', unit: 'mg.' }, { unit: 'mg' }],
  [{ dose: '8.00E+01', unit: 'mg' }, { dose: 80 }],
  [{ dose: '80 mgs' }, { dose: 80, unit: 'mg' }],
  [{ dose: '?' }, { dose: null }],
  [{ dose: '2 tabs' }, { dose: null, customUnit: { name: 'tabs', count: 2, amountPerUnit: null } }],
  [{ route: 'bong' }, { route: 'other', note: 'Route: bong' }],
  [{ Place: 'Home' }, { note: 'Place: Home' }],
  [{ route: 'n/a' }, { route: 'other', note: '' }],
  [{ '': 'With food' }, { note: 'Column 3: With food' }],
  [{ 'µg left': '50' }, { note: 'µg left: 50' }],
  [{ '#': '1' }, { note: '' }],
  [{ date: 'Wednesday, March 25th, 2026' }, { time: '2026-03-25T12:00:00+01:00' }],
  [{ time: '?' }, { time: '2026-03-25T12:00:00+01:00' }],
  [{ time: '9:30', 'AM/PM': 'PM' }, { time: '2026-03-25T21:30:00+01:00' }],
  [{ time: '9 PM' }, { time: '2026-03-25T21:00:00+01:00' }],
  [{ time: '21.30' }, { time: '2026-03-25T21:30:00+01:00' }],
  [{ date: '2026-03-25 21:30' }, { time: '2026-03-25T21:30:00+01:00' }],
  [{ date: '2026-03-25 00:00:00', time: '7:05' }, { time: '2026-03-25T07:05:00+01:00' }],
  [{ time: '10:00', timezone: 'UTC-5' }, { time: '2026-03-25T16:00:00+01:00' }],
])('reads %j', async (cells, expected) => {
  expect(await importRow(cells)).toMatchObject(expected);
});

test.each([
  [{ date: '03/04/2026' }, 'Row 2, date: “03/04/2026” is ambiguous'],
  [{ date: '30/02/2026' }, 'Row 2, date: “30/02/2026” isn’t a valid date.'],
  [{ date: '3/25/26' }, 'Row 2, date: “3/25/26” has no four-digit year.'],
  [{ date: '2026-03-26 0:30', time: '23:00' }, 'Row 2, time: The date has a time too, “0:30”.'],
  [{ date: '', time: '21:00' }, 'Row 2, date: This value is missing.'],
  [{ time: 'evening' }, 'Row 2, time: “evening” isn’t a time of day.'],
  [{ time: '0.75' }, 'Row 2, time: “0.75” isn’t a time of day.'],
  [{ timezone: 'CET' }, 'Row 2, time zone: “CET” isn’t an offset.'],
  [{ substance: '' }, 'Row 2, substance: This value is missing.'],
  [{ dose: '100' }, 'Row 2, unit: A dose needs a unit.'],
  [{ dose: '1,000 mg' }, 'Row 2, dose: “1,000” is ambiguous.'],
  [{ dose: '1½ g' }, 'isn’t a plain number.'],
  [{ dose: '50-100 mg' }, 'Row 2, dose: “50-100 mg” isn’t a plain number.'],
  [{ dose: '100 Âµg' }, 'isn’t a known unit.'],
  [{ dose: '0 mg' }, 'Row 2, dose: Dose must be greater than 0'],
  [{ dose: '2 mg/kg' }, 'Row 2, unit: “mg/kg” isn’t a known unit.'],
  [{ dose: '2 g', unit: 'mg' }, 'The dose says “g”, but the unit says “mg”.'],
  [{ estimate: 'maybe' }, 'Row 2, estimate: “maybe” isn’t yes or no.'],
])('rejects %j', async (cells, message) => {
  await expect(importRow(cells)).rejects.toThrow(message);
});
