import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { hasChanges } from '../../src/domain/import/importPlan';
import { deleteExperience } from '../../src/state/experienceActions';
import { deleteMoodEntry } from '../../src/state/moodActions';
import { mergeExperiences, moveIngestions, splitExperience } from '../../src/state/organizeActions';
import { openStore } from '../../src/state/store';
import { mergeCustomSubstance } from '../../src/state/substanceActions';
import { getReferenceSubstance } from '../builders';
import { buildJournalFile, buildSheet } from '../fixtures/importFiles';
import versionTwoDump from '../fixtures/storage/version-2.json';
import {
  deleteDose,
  editDose,
  editExperience,
  findDose,
  importFile,
  listDifferences,
  listExperiences,
} from '../mergeActions';
import { createStoreServices, listEntryDoses, openTestStore } from '../storeServices';

/** `time` is a day and an hour of June 2026 in Berlin: `01T20`. */
function buildDose(dose, time, fields = {}) {
  return {
    substanceName: 'Ketamine',
    dose,
    time: Date.parse(`2026-06-${time}:00:00+02:00`),
    ...fields,
  };
}

const FRIDAY = { title: 'Friday', ingestions: [buildDose(1, '05T20'), buildDose(2, '05T21')] };
const SUNDAY = { title: 'Sunday', text: 'Calm.', ingestions: [buildDose(3, '07T20')] };
const EXPORT = buildJournalFile([FRIDAY, SUNDAY]);

function buildNewerExport(sundayFields) {
  return buildJournalFile([FRIDAY, { ...SUNDAY, ...sundayFields }]);
}

const EXPORT_WITH_NEW_DOSE = buildNewerExport({
  ingestions: [buildDose(3, '07T20'), buildDose(4, '07T22')],
});
const EXPORT_WITH_LONGER_NOTES = buildNewerExport({ text: 'Calm. Slept well.' });

async function openImportedStore(content = EXPORT) {
  const { store, services } = await openTestStore();
  await importFile(store, content);
  return { store, services };
}

function mergeSundayIntoFriday(store) {
  return mergeExperiences(store, findDose(store, 1).experienceId, findDose(store, 3).experienceId);
}

describe('a newer export', () => {
  test('adds a new dose to its experience', async () => {
    const { store } = await openImportedStore();
    const plan = await importFile(store, EXPORT_WITH_NEW_DOSE);
    expect(plan.newCounts).toEqual({ experiences: 0, ingestions: 1, moodEntries: 0 });
    expect(listEntryDoses(store)).toEqual([
      'experience 2026-06-07: 3 4',
      'experience 2026-06-05: 1 2',
    ]);
  });

  test('is described by all of its dates, not only the new ones', async () => {
    const { store } = await openImportedStore();
    const { dateRange } = await importFile(store, EXPORT_WITH_NEW_DOSE);
    expect(dateRange).toEqual({ startDate: '2026-06-05', endDate: '2026-06-07' });
  });

  test('adds new notes to their experience', async () => {
    const { store } = await openImportedStore();
    await importFile(store, buildJournalFile([{ ...FRIDAY, text: 'Loud.' }, SUNDAY]));
    expect(listExperiences(store)).toMatchObject([{ notes: 'Calm.' }, { notes: 'Loud.' }]);
  });

  test('extends notes that have grown, without a question', async () => {
    const { store } = await openImportedStore();
    expect(listDifferences(await importFile(store, EXPORT_WITH_LONGER_NOTES))).toEqual([]);
    expect(listExperiences(store)[0].notes).toBe('Calm. Slept well.');
  });

  test('asks about longer notes for an experience that was deleted and brought back', async () => {
    const { store } = await openImportedStore();
    const undo = await deleteDose(store, 3);
    await undo();
    const plan = await importFile(store, EXPORT_WITH_LONGER_NOTES);
    expect(listDifferences(plan)).toEqual(['conflicts: notes']);
  });

  test('adds a timed note once', async () => {
    const { store } = await openImportedStore();
    const file = buildNewerExport({
      timedNotes: [{ time: Date.parse('2026-06-07T19:00:00Z'), note: 'Peak' }],
    });
    await importFile(store, file);
    await importFile(store, file);
    expect(listExperiences(store)[0].timedNotes).toMatchObject([{ text: 'Peak' }]);
  });

  test('adds a note to a dose that the user has corrected', async () => {
    const { store } = await openImportedStore();
    await editDose(store, 3, { dose: 30 });
    await importFile(
      store,
      buildNewerExport({ ingestions: [buildDose(3, '07T20', { notes: 'Late' })] }),
    );
    expect(listExperiences(store)[0].ingestions).toMatchObject([{ dose: 30, note: 'Late' }]);
  });

  test('adds a second dose that equals the first', async () => {
    const row = '2026-06-05,,Ketamine,1 mg';
    const { store } = await openImportedStore(buildSheet(row));
    await importFile(store, buildSheet(row, row));
    expect(listEntryDoses(store)).toEqual(['experience 2026-06-05: 1 1']);
  });

  test('keeps the user’s title and rating', async () => {
    const { store } = await openImportedStore();
    await editExperience(store, { title: 'Mine', rating: 4 });
    await importFile(store, EXPORT_WITH_LONGER_NOTES);
    expect(listExperiences(store)[0]).toMatchObject({ title: 'Mine', rating: 4 });
  });

  test('adds only its new text to notes that the user has rewritten', async () => {
    const { store } = await openImportedStore();
    await editExperience(store, { notes: 'Restless.' });
    await importFile(store, EXPORT_WITH_LONGER_NOTES);
    expect(listExperiences(store)[0].notes).toBe('Restless.\n\nSlept well.');
  });

  test('asks about notes that both apps have rewritten, and keeps the user’s', async () => {
    const { store } = await openImportedStore();
    await editExperience(store, { notes: 'Restless.' });
    const plan = await importFile(store, buildNewerExport({ text: 'Quiet.' }));
    expect(listDifferences(plan)).toEqual(['conflicts: notes']);
    expect(listExperiences(store)[0].notes).toBe('Restless.');
  });

  test('offers an amount that was corrected in the other app, in place of the imported one', async () => {
    const { store } = await openImportedStore();
    await importFile(store, buildNewerExport({ ingestions: [buildDose(30, '07T20')] }), {
      conflicts: 'incoming',
    });
    expect(listEntryDoses(store)).toEqual([
      'experience 2026-06-07: 30',
      'experience 2026-06-05: 1 2',
    ]);
  });

  test('adds a new dose to the experience into which its own was merged', async () => {
    const { store } = await openImportedStore();
    await mergeSundayIntoFriday(store);
    await importFile(store, EXPORT_WITH_NEW_DOSE);
    expect(listEntryDoses(store)).toEqual(['experience 2026-06-05: 1 2 3 4']);
  });

  test('adds new notes once to the experience into which their own was merged', async () => {
    const { store } = await openImportedStore(buildNewerExport({ text: '' }));
    await mergeSundayIntoFriday(store);
    await importFile(store, EXPORT);
    await importFile(store, EXPORT);
    expect(listExperiences(store)).toMatchObject([{ title: 'Friday', notes: 'Sunday\n\nCalm.' }]);
  });

  test('adds a new dose to its day of a split experience', async () => {
    const ingestions = [buildDose(1, '05T20'), buildDose(2, '07T20')];
    const { store } = await openImportedStore(buildJournalFile([{ ingestions }]));
    await splitExperience(store, findDose(store, 1).experienceId);
    await importFile(
      store,
      buildJournalFile([{ ingestions: [...ingestions, buildDose(3, '07T21')] }]),
    );
    expect(listEntryDoses(store)).toEqual([
      'experience 2026-06-07: 2 3',
      'experience 2026-06-05: 1',
    ]);
  });
});

test('an older export does not shorten the notes', async () => {
  const { store } = await openImportedStore(EXPORT_WITH_LONGER_NOTES);
  const plan = await importFile(store, EXPORT);
  expect([hasChanges(plan), listDifferences(plan)]).toEqual([false, []]);
});

describe('the same file', () => {
  test.each([
    ['an amount was corrected', (store) => editDose(store, 3, { dose: 30 })],
    ['a time was corrected', (store) => editDose(store, 3, { time: '2026-06-08T09:00:00+02:00' })],
    [
      'a substance was corrected',
      (store) =>
        editDose(store, 3, {
          substanceRef: { kind: 'reference', id: 'lsd' },
          substanceName: 'LSD',
        }),
    ],
    [
      'a time and then an amount were corrected',
      async (store) => {
        await editDose(store, 3, { time: '2026-06-08T09:00:00+02:00' });
        await editDose(store, 3, { dose: 30 });
      },
    ],
    ['a title and notes were edited', (store) => editExperience(store, { title: 'A', notes: 'B' })],
    [
      'a dose was moved',
      (store) => moveIngestions(store, [findDose(store, 1)], { kind: 'dailyLog' }),
    ],
    ['two experiences were merged', mergeSundayIntoFriday],
  ])('changes nothing and asks nothing after %s', async (_description, editJournal) => {
    const { store } = await openImportedStore();
    await editJournal(store);
    const plan = await importFile(store, EXPORT);
    expect([hasChanges(plan), listDifferences(plan)]).toEqual([false, []]);
  });

  test('changes nothing after a dose was moved out of its experience and then corrected', async () => {
    const { store } = await openImportedStore();
    await moveIngestions(store, [findDose(store, 1)], { kind: 'newExperience' });
    await editDose(store, 1, { dose: 10 });
    expect(hasChanges(await importFile(store, EXPORT))).toBe(false);
  });

  test('changes nothing after its substance was merged and a dose then deleted', async () => {
    const file = buildSheet('2026-06-05,20:00,Blend,1 mg', '2026-06-05,21:00,Blend,2 mg');
    const { store } = await openImportedStore(file);
    const [source] = store.getState().journal.customSubstances;
    await mergeCustomSubstance(store, { source, target: getReferenceSubstance('Caffeine') });
    await deleteDose(store, 1);
    expect(hasChanges(await importFile(store, file))).toBe(false);
  });

  test.each([
    ['one of two doses', 1, 'deletions: ingestion'],
    ['the only dose', 3, 'deletions: ingestion title notes'],
  ])(
    'only offers %s of an experience after its deletion',
    async (_description, dose, difference) => {
      const { store } = await openImportedStore();
      await deleteDose(store, dose);
      const plan = await importFile(store, EXPORT);
      expect([hasChanges(plan), listDifferences(plan)]).toEqual([false, [difference]]);
    },
  );

  test('brings a deleted experience back on request', async () => {
    const { store } = await openImportedStore();
    await deleteExperience(store, findDose(store, 3).experienceId);
    await importFile(store, EXPORT, { deletions: 'incoming' });
    expect(listExperiences(store)[0]).toMatchObject({
      title: 'Sunday',
      notes: 'Calm.',
      ingestions: [{ dose: 3 }],
    });
  });

  test('does not bring a deleted mood back', async () => {
    const file = { version: 1, moods: [{ date: '2026-06-05', mood: 2 }] };
    const { store } = await openImportedStore(file);
    await deleteMoodEntry(store, store.getState().journal.moodEntries[0].id);
    expect(hasChanges(await importFile(store, file))).toBe(false);
  });
});

test('the stored revisions of version 2 match the spreadsheet that it imported and edited', async () => {
  const services = createStoreServices();
  await services.storage.setMany(versionTwoDump);
  const sheet = readFileSync(join(__dirname, '../fixtures/storage/version-2-imported.csv'), 'utf8');
  const plan = await importFile(await openStore(services), sheet);
  expect([hasChanges(plan), listDifferences(plan)]).toEqual([false, ['deletions: ingestion']]);
});

describe('doses that share a minute', () => {
  const ROWS = ['2026-06-05,,Ketamine,1 mg', '2026-06-05,,Caffeine,2 mg', '2026-06-05,,MDMA,3 mg'];
  const OTHER_ROW = '2026-06-05,,Cocaine,4 mg';

  test('offer only the deleted one after another was corrected', async () => {
    const { store } = await openImportedStore(buildSheet(...ROWS));
    await editDose(store, 2, { dose: 20 });
    await deleteDose(store, 3);
    await importFile(store, buildSheet(...ROWS), { deletions: 'incoming' });
    expect(listEntryDoses(store)).toEqual(['experience 2026-06-05: 1 20 3']);
  });

  test.each([
    ['corrected', (store) => editDose(store, 1, { dose: 10 })],
    ['moved', (store) => moveIngestions(store, [findDose(store, 1)], { kind: 'newExperience' })],
  ])('gain another substance from another file after one was %s', async (_verb, editJournal) => {
    const { store } = await openImportedStore(buildSheet(...ROWS));
    await editJournal(store);
    expect((await importFile(store, buildSheet(OTHER_ROW))).newCounts.ingestions).toBe(1);
  });

  test('gain every dose of an unrelated file after one was deleted', async () => {
    const { store } = await openImportedStore(buildSheet(...ROWS));
    await deleteDose(store, 1);
    const plan = await importFile(store, buildSheet(OTHER_ROW, '2026-06-09,,Cocaine,5 mg'));
    expect(plan.newCounts.ingestions).toBe(2);
  });

  test('only offer a row that has replaced a deleted one in their file', async () => {
    const { store } = await openImportedStore(buildSheet(...ROWS));
    await deleteDose(store, 1);
    const plan = await importFile(store, buildSheet(OTHER_ROW, ...ROWS.slice(1)));
    expect(listDifferences(plan)).toEqual(['deletions: ingestion']);
  });
});

describe('after travel from Berlin to New York', () => {
  async function importAfterTravel(firstFile, secondFile = firstFile) {
    const { store, services } = await openImportedStore(firstFile);
    services.clock.setTimeZone('America/New_York');
    store.refreshDeviceState();
    await importFile(store, secondFile);
    return store.getState().journal.ingestions.map(({ record }) => record.time);
  }

  const eveningRow = '2026-06-05,21:00,Ketamine,1 mg';

  test.each([
    ['a spreadsheet without offsets', buildSheet(eveningRow)],
    [
      'JSON without offsets',
      {
        version: 1,
        experiences: [{ ingestions: [{ substance: 'Ketamine', time: '2026-06-05 21:00' }] }],
      },
    ],
    ['an export with timestamps', buildJournalFile([{ ingestions: [buildDose(1, '05T21')] }])],
  ])('%s adds nothing', async (_description, file) => {
    expect(await importAfterTravel(file)).toEqual(['2026-06-05T21:00:00+02:00']);
  });

  test('a new row 6 hours before an imported one is added', async () => {
    const newerSheet = buildSheet('2026-06-05,15:00,Ketamine,1 mg', eveningRow);
    expect(await importAfterTravel(buildSheet(eveningRow), newerSheet)).toEqual([
      '2026-06-05T21:00:00+02:00',
      '2026-06-05T15:00:00-04:00',
    ]);
  });

  test('the same clock time with a stated offset is another dose', async () => {
    const otherSheet = buildSheet('2026-06-05 21:00-04:00,,Ketamine,1 mg');
    expect(await importAfterTravel(buildSheet(eveningRow), otherSheet)).toHaveLength(2);
  });
});
