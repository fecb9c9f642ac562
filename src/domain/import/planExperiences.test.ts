import { buildExperience, buildSnapshot } from '../../../test/builders';
import { buildJournalFile, previewImport } from '../../../test/fixtures/importFiles';

const snapshot = buildSnapshot({
  experiences: [
    buildExperience({
      ingestions: [{ substance: 'Caffeine', dose: 100, unit: 'mg', time: '2026-06-01T18:00:40Z' }],
    }),
  ],
});

describe('the duplicate rule', () => {
  test('skips an experience whose ingestions match stored ones to the minute', async () => {
    const plan = await previewImport(buildJournalFile([{}]), { snapshot });
    expect(plan.experiences).toEqual([]);
    expect(plan.skipped).toEqual([
      { reason: 'duplicateExperience', count: 1, label: 'duplicate experience' },
    ]);
  });

  test.each([
    ['dose', { dose: 101 }],
    ['unit', { units: 'µg' }],
    ['minute', { time: Date.parse('2026-06-01T18:01:00Z') }],
    ['substance', { substanceName: 'Theanine' }],
  ])('keeps an ingestion with another %s', async (_field, ingestion) => {
    const plan = await previewImport(buildJournalFile([{ ingestions: [ingestion] }]), { snapshot });
    expect(plan.newCounts.ingestions).toBe(1);
  });

  test('adds the new ingestions of a partly stored experience to the stored one', async () => {
    const file = buildJournalFile([{ ingestions: [{ dose: 100 }, { dose: 40 }] }]);
    const plan = await previewImport(file, { snapshot });
    expect(plan.experiences).toMatchObject([
      { title: 'Evening', ingestions: [{ dose: 100 }, { dose: 40 }] },
    ]);
    expect(plan.skipped).toMatchObject([{ reason: 'duplicateIngestion', count: 1 }]);
  });

  test('keeps equal doses inside one experience', async () => {
    const plan = await previewImport(buildJournalFile([{ ingestions: [{}, {}] }]));
    expect(plan.newCounts.ingestions).toBe(2);
  });

  test('compares resolved substances across the experiences of one file', async () => {
    const plan = await previewImport(
      buildJournalFile([
        { title: 'First', ingestions: [{ substanceName: 'Cannabis' }] },
        { title: 'Second', ingestions: [{ substanceName: 'marijuana' }] },
      ]),
    );
    expect(plan.experiences).toMatchObject([{ title: 'First' }]);
  });
});

describe('times', () => {
  test.each([
    ['futureRecord', Date.parse('2027-01-09T21:42:00+01:00')],
    ['futureRecord', 1e300],
    ['invalidDate', -1e300],
  ])('counts %s for an ingestion at %d', async (reason, time) => {
    const plan = await previewImport(buildJournalFile([{ ingestions: [{}, { time }] }]));
    expect(plan.skipped).toMatchObject([{ reason, count: 1 }]);
  });

  test('accepts an ingestion exactly 24 hours ahead', async () => {
    const time = Date.parse('2027-01-09T21:41:00+01:00');
    const plan = await previewImport(buildJournalFile([{ ingestions: [{ time }] }]));
    expect(plan.ingestions).toMatchObject([{ time: '2027-01-09T21:41:00+01:00' }]);
  });
});

describe('text limits', () => {
  test('shortens a long title and keeps it whole in the notes', async () => {
    const title = 'a'.repeat(81);
    const plan = await previewImport(buildJournalFile([{ title, text: 'Calm.' }]));
    expect(plan.experiences).toMatchObject([
      { title: `${'a'.repeat(79)}…`, notes: `${title}\n\nCalm.` },
    ]);
    expect(plan.adjusted).toMatchObject([{ reason: 'shortenedTitle', count: 1 }]);
  });

  test('cuts long notes between two emoji', async () => {
    const plan = await previewImport(buildJournalFile([{ text: '🌙'.repeat(5001) }]));
    expect(plan.experiences[0].notes).toBe(`${'🌙'.repeat(4999)}…`);
    expect(plan.adjusted).toMatchObject([{ reason: 'shortenedNote', count: 1 }]);
  });

  test('shortens a long substance name and keeps it whole in the note', async () => {
    const substanceName = 'x'.repeat(61);
    const plan = await previewImport(buildJournalFile([{ ingestions: [{ substanceName }] }]));
    expect(plan.ingestions).toMatchObject([
      { substanceName: `${'x'.repeat(59)}…`, note: substanceName },
    ]);
  });
});
