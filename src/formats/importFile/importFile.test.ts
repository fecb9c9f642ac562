import { previewImport } from '../../../test/fixtures/importFiles';

function previewIngestion(fields) {
  const ingestion = {
    substance: 'Caffeine',
    route: 'oral',
    dose: 100,
    unit: 'mg',
    time: '2026-06-01T20:00:00+02:00',
    ...fields,
  };
  return previewImport({ version: 1, experiences: [{ ingestions: [ingestion] }] });
}

test.each([
  ['route', 'Oral', 'oral'],
  ['route', 'IV', 'intravenous'],
  ['route', undefined, 'other'],
  ['unit', 'MG', 'mg'],
  ['unit', 'ug', 'µg'],
  ['unit', 'mcg', 'µg'],
  ['unit', '\u039CG', 'µg'],
  ['unit', 'ml', 'mL'],
  ['dose', '2,5', 2.5],
  ['dose', '0,125', 0.125],
  ['dose', 1.125, 1.125],
  ['dose', '', null],
  ['dose', undefined, null],
  ['time', '2026-06-01T20:00', '2026-06-01T20:00:00+02:00'],
  ['time', '2026-01-05 20:00:07', '2026-01-05T20:00:07+01:00'],
  ['time', '2026-06-01T18:00:00.250Z', '2026-06-01T20:00:00+02:00'],
  ['time', '2026-06-01T14:30-0330', '2026-06-01T14:30:00-03:30'],
  ['time', '2026-06-01T21:00:00-04:00', '2026-06-01T21:00:00-04:00'],
  ['time', '2026-03-25 9pm', '2026-03-25T21:00:00+01:00'],
  ['time', '25/03/2026 8:05 pm', '2026-03-25T20:05:00+01:00'],
  ['time', 'Mar 4, 2026, 12:10 AM', '2026-03-04T00:10:00+01:00'],
])('reads the %s %p as %p', async (field, value, expected) => {
  const { ingestions } = await previewIngestion({ [field]: value });
  expect(ingestions[0][field]).toBe(expected);
});

test.each([
  ['substance', undefined, 'This value is missing.'],
  ['substance', ' ', 'This value is missing.'],
  ['route', 'sideways', '“sideways” isn’t a known route.'],
  ['dose', 0, 'Dose must be greater than 0'],
  ['dose', 100001, 'Dose must be 100,000 or less'],
  ['dose', '1,000', '“1,000” could mean 1000 or 1.'],
  ['unit', undefined, 'A dose needs a unit.'],
  ['unit', 'mg/kg', '“mg/kg” isn’t a known unit.'],
  ['time', '2026-02-30T10:00:00Z', '“2026-02-30” isn’t a valid date.'],
  ['time', '0026-02-03T10:00:00Z', '“0026-02-03” isn’t a valid date.'],
  ['time', '03/04/2026 10:00', '“03/04/2026” is ambiguous'],
  ['time', '03.04.2026 10:00', '“03.04.2026” is ambiguous'],
  ['time', '3/25/26 10:00', '“3/25/26” isn’t a valid date.'],
  ['time', '2026-03-04', '“2026-03-04” isn’t a date and time.'],
  ['time', '2026-03-04 25:00', '“2026-03-04 25:00” isn’t a date and time.'],
  ['time', '2027-01-10 08:00', '“2027-01-10 08:00” is more than 24 hours in the future.'],
  ['time', 1780000000, 'This must be text in quotes.'],
])('rejects the %s %p and names its record', async (field, value, message) => {
  await expect(previewIngestion({ [field]: value })).rejects.toThrow(
    `Experience 1, ingestion 1, ${field}: ${message}`,
  );
});

test.each([
  ['File, version: It must be 1', { version: 2, moods: [] }],
  ['File, moods: This must be a list', { moods: 'none' }],
  ['Experience 1, ingestions: An experience needs', { experiences: [{ ingestions: [] }] }],
  ['Experience 1, title: A title can have up to 80', { experiences: [{ title: 'a'.repeat(81) }] }],
  ['Mood entry 1, mood: Mood must be a whole', { moods: [{ date: '2026-01-01', mood: 3.5 }] }],
  [
    'Mood entry 1, date: “2027-01-09” is in the future',
    { moods: [{ date: '2027-01-09', mood: 3 }] },
  ],
])('rejects a file with "%s"', async (message, content) => {
  await expect(previewImport({ version: 1, ...content })).rejects.toThrow(message);
});

test('reads a mood level that is written as text', async () => {
  const plan = await previewImport({ version: 1, moods: [{ date: '2026-1-5', mood: '4' }] });
  expect(plan.moodEntries).toMatchObject([{ date: '2026-01-05', mood: 4, note: '' }]);
});

describe('a field under another name', () => {
  test.each([
    [{ Dose: 80 }, { dose: 80 }],
    [{ amount: 80 }, { dose: 80 }],
    [{ dose: 80, amount: 2 }, { dose: 80 }],
    [{ is_estimate: true }, { isEstimate: true }],
    [{ notes: 'With food' }, { note: 'With food' }],
  ])('%j is read as %j', async (fields, expected) => {
    const ingestion = { substance: 'Caffeine', unit: 'mg', time: '2026-06-01 20:00', ...fields };
    const plan = await previewImport({ version: 1, experiences: [{ ingestions: [ingestion] }] });
    expect(plan.ingestions).toMatchObject([expected]);
  });

  test('keeps the note of an experience', async () => {
    const ingestions = [{ substance: 'Caffeine', time: '2026-06-01 20:00' }];
    const plan = await previewImport({ version: 1, experiences: [{ note: 'Calm', ingestions }] });
    expect(plan.experiences).toMatchObject([{ notes: 'Calm' }]);
  });

  test('keeps the list of moods and their notes', async () => {
    const moodEntries = [{ date: '2026-01-05', mood: 4, notes: 'Rested' }];
    const plan = await previewImport({ version: 1, experiences: [], moodEntries });
    expect(plan.moodEntries).toMatchObject([{ note: 'Rested' }]);
  });
});
