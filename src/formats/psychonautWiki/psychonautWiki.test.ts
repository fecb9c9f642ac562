import {
  buildJournalFile,
  previewImport,
  readImportFixture,
} from '../../../test/fixtures/importFiles';

function previewIngestions(...ingestions) {
  return previewImport(buildJournalFile([{ ingestions }]));
}

describe('an ingestion', () => {
  test.each([
    [{ units: '\u00B5g' }, { unit: 'µg', note: '' }],
    [{ units: '\u03BCg' }, { unit: 'µg', note: '' }],
    [{ units: null }, { dose: 100, unit: 'other' }],
    [{ units: 'mg/kg' }, { unit: 'other', note: 'Logged as 100 mg/kg' }],
    [{ units: 'mg THC' }, { unit: 'mg', doseBasis: 'THC', note: '' }],
    [{ units: 'mL EtOH' }, { unit: 'mL', doseBasis: 'ethanol', note: '' }],
    [{ dose: undefined }, { dose: null, unit: 'mg' }],
    [{ dose: '12.5' }, { dose: 12.5 }],
    [{ dose: 250000 }, { dose: null, note: 'Logged as 250000 mg' }],
    [{ administrationRoute: 'SUBCUTANEOUS' }, { route: 'subcutaneous' }],
    [{ administrationRoute: 'OCULAR' }, { route: 'other', note: 'Route: OCULAR' }],
    [{ isDoseAnEstimate: true }, { isEstimate: true }],
    [{ estimatedDoseStandardDeviation: 20 }, { note: 'Estimated to ±20 mg' }],
    [{ creationDate: 1790000000000 }, { time: '2026-06-01T20:00:00+02:00' }],
    [{ endTime: Date.parse('2026-06-01T22:00:00+02:00') }, { note: 'Taken over 2 h' }],
    [{ consumerName: ' ', profileId: 'self', isHiddenInTimeline: true }, { dose: 100 }],
  ])('with %j is imported with %j', async (ingestion, expected) => {
    expect((await previewIngestions(ingestion)).ingestions).toMatchObject([expected]);
  });

  test.each([
    [{ units: 'seeds' }, 'movedUnit'],
    [{ dose: 250000 }, 'movedDose'],
    [{ administrationRoute: 'OCULAR' }, 'movedRoute'],
  ])('with %j is reported as %s', async (ingestion, reason) => {
    expect((await previewIngestions(ingestion)).adjusted).toMatchObject([{ reason, count: 1 }]);
  });

  test.each([
    [{ consumerName: 'Sam' }, 'otherPersonIngestion'],
    [{ profileId: 'partner' }, 'otherPersonIngestion'],
    [{ isUnconfirmed: true }, 'unconfirmedIngestion'],
    [{ isConfirmed: false }, 'unconfirmedIngestion'],
    [{ dose: 'a lot' }, 'unreadableRecord'],
    [{ time: null }, 'invalidDate'],
    [{ time: 1780000000 }, 'invalidDate'],
  ])('with %j is skipped as %s', async (ingestion, reason) => {
    expect(await previewIngestions(ingestion, { dose: 40 })).toMatchObject({
      ingestions: [{ dose: 40 }],
      skipped: [{ reason, count: 1 }],
    });
  });
});

describe('an experience', () => {
  const file = readImportFixture('journal-legacy.json');

  test('keeps its text, location and overall intensity in the notes, and has no rating', async () => {
    expect((await previewImport(file)).experiences).toMatchObject([
      {
        title: 'Night train',
        notes: 'Stayed awake to Prague.\n\nLocation: Dresden\n\nOverall intensity: +',
        rating: null,
        isFavorite: true,
        importedFrom: 'PsychonautWiki Journal',
      },
    ]);
  });

  test('keeps timed notes and timed ratings', async () => {
    expect((await previewImport(file)).experiences[0].timedNotes).toMatchObject([
      { time: '2024-06-01T22:30:00+02:00', text: 'Wide awake', intensity: null },
      { time: '2024-06-01T23:00:00+02:00', text: '', intensity: 3 },
    ]);
  });

  test('does not report a blank timed note as unreadable', async () => {
    const timedNotes = [{ time: 1780340000000, note: ' ' }];
    expect((await previewImport(buildJournalFile([{ timedNotes }]))).skipped).toEqual([]);
  });

  test('reads a rating time in seconds since 2001', async () => {
    const plan = await previewImport(
      buildJournalFile([{ ratings: [{ option: 'PLUS_MINUS', time: 704000000.5 }] }]),
    );
    expect(plan.experiences[0].timedNotes).toMatchObject([
      { time: '2023-04-24T05:33:20+02:00', intensity: 1 },
    ]);
  });

  test('is reported when it has no ingestion', async () => {
    const plan = await previewImport({ experiences: [{ text: 'Only words', sortDate: 1 }] });
    expect(plan.skipped).toMatchObject([{ reason: 'emptyExperience', count: 1 }]);
  });
});

test('rejects an export of custom substances', async () => {
  await expect(previewImport({ exportSource: 'iOS Journal Custom Substances' })).rejects.toThrow(
    'only custom substances',
  );
});

describe('the flat layout', () => {
  test('joins ingestions to experiences by ID', async () => {
    expect((await previewImport(readImportFixture('journal-flat.json'))).experiences).toMatchObject(
      [
        { title: 'Concert', ingestions: [{ substanceName: 'Cannabis', dose: 3 }] },
        { title: 'Exam', ingestions: [{ substanceName: 'Caffeine', dose: 120 }] },
      ],
    );
  });

  test('keeps an ingestion whose experience is missing', async () => {
    const plan = await previewImport({
      substanceCompanions: [],
      ingestions: [{ experienceId: 4, substanceName: 'Caffeine', time: 1661000000000 }],
    });
    expect(plan.experiences).toMatchObject([
      { title: '', ingestions: [{ substanceName: 'Caffeine' }] },
    ]);
  });
});

test('counts what the journal has no field for', async () => {
  const location = { name: 'Home', latitude: 47.5, longitude: 7.6 };
  const { skipped } = await previewImport({
    ...buildJournalFile([{ location, ingestions: [{ stomachFullness: 'EMPTY' }] }]),
    tags: [{}, {}],
    customSubstances: [
      { name: 'Mate', description: 'Loose leaf' },
      { name: 'Kava', description: '' },
    ],
  });
  expect(skipped).toMatchObject([
    { reason: 'location', count: 1 },
    { reason: 'stomachFullness', count: 1 },
    { reason: 'journalTag', count: 2 },
    { reason: 'substanceDetails', count: 1 },
  ]);
});
