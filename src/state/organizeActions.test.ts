import { buildDailyLog, buildExperience, buildTimedNote } from '../../test/builders';
import { listEntryDoses, openTestStore, readStoredExperiences } from '../../test/storeServices';
import { createExperienceDraft } from '../domain/journal/experienceDraft';
import { findExperience } from '../domain/journal/snapshot';
import { listDatesEndingOn } from '../domain/time/localDate';
import { saveDraft } from './draftActions';
import { mergeExperiences, moveIngestions, splitExperience } from './organizeActions';

const DINNER = buildExperience({
  id: 'dinner',
  title: 'Dinner',
  notes: 'Cooked.',
  rating: 4,
  ingestions: [{ dose: 1, time: '2027-01-08T19:00:00+01:00' }, { dose: 2 }],
});
const BAR = buildExperience({
  id: 'bar',
  title: 'Bar',
  notes: 'Loud.',
  rating: 2,
  isFavorite: true,
  ingestions: [{ dose: 3, time: '2027-01-07T23:00:00+01:00' }],
  timedNotes: [buildTimedNote({ text: 'Tired.' })],
});
const JOURNAL = { experiences: [DINNER, BAR] };

function moveDoses(store, doses, target) {
  const { ingestions } = store.getState().journal;
  return moveIngestions(
    store,
    ingestions.filter(({ record }) => doses.includes(record.dose)),
    target,
  );
}

function getRecord(store, experienceId) {
  return findExperience(store.getState().journal, experienceId).record;
}

describe('moveIngestions', () => {
  test.each([
    [
      { kind: 'experience', experienceId: 'bar' },
      ['experience 2027-01-08: 2', 'experience 2027-01-07: 3 1'],
    ],
    [
      { kind: 'dailyLog' },
      ['experience 2027-01-08: 2', 'log 2027-01-08: 1', 'experience 2027-01-07: 3'],
    ],
    [
      { kind: 'newExperience' },
      ['experience 2027-01-08: 2', 'experience 2027-01-08: 1', 'experience 2027-01-07: 3'],
    ],
  ])('moves a dose to %j', async (target, expectedEntries) => {
    const { store } = await openTestStore(JOURNAL);
    await moveDoses(store, [1], target);
    expect(listEntryDoses(store)).toEqual(expectedEntries);
  });

  test('moves the doses of a log that two records store', async () => {
    const { store } = await openTestStore({
      experiences: [
        buildDailyLog([{ dose: 1, time: '2027-01-08T08:00:00+01:00' }]),
        buildDailyLog([{ dose: 2 }]),
      ],
    });
    await moveDoses(store, [1, 2], { kind: 'newExperience' });
    expect(listEntryDoses(store)).toEqual(['experience 2027-01-08: 1 2']);
  });

  test('moves the notes together with the last ingestion', async () => {
    const { store } = await openTestStore(JOURNAL);
    await moveDoses(store, [3], { kind: 'experience', experienceId: 'dinner' });
    expect(getRecord(store, 'dinner').notes).toBe('Cooked.\n\nBar\nRated 2 of 5\nLoud.');
  });

  test('refuses to move the last ingestion into a log, which cannot hold the notes', async () => {
    const { store } = await openTestStore(JOURNAL);
    await expect(moveDoses(store, [3], { kind: 'dailyLog' })).rejects.toThrow(
      'Leave one ingestion',
    );
  });
});

describe('mergeExperiences', () => {
  test('keeps all content of both experiences', async () => {
    const { store, services } = await openTestStore(JOURNAL);
    await mergeExperiences(store, 'dinner', 'bar');
    expect(await readStoredExperiences(services)).toMatchObject([
      {
        title: 'Dinner',
        notes: 'Cooked.\n\nBar\nRated 2 of 5\nLoud.',
        rating: 4,
        isFavorite: true,
        ingestions: [{ dose: 1 }, { dose: 2 }, { dose: 3 }],
        timedNotes: [{ text: 'Tired.' }],
      },
    ]);
  });

  test('takes the title and rating that the target lacks', async () => {
    const { store } = await openTestStore({
      experiences: [buildExperience({ id: 'untitled', title: '' }), BAR],
    });
    await mergeExperiences(store, 'untitled', 'bar');
    expect(getRecord(store, 'untitled')).toMatchObject({ title: 'Bar', notes: 'Loud.', rating: 2 });
  });

  test('refuses notes of over 10,000 characters in total', async () => {
    const { store } = await openTestStore({
      experiences: [DINNER, { ...BAR, notes: 'x'.repeat(9999) }],
    });
    await expect(mergeExperiences(store, 'dinner', 'bar')).rejects.toThrow(
      'over 10,000 characters',
    );
  });

  test('refuses a source that has a draft', async () => {
    const { store } = await openTestStore(JOURNAL);
    await saveDraft(store, { ...createExperienceDraft(BAR), notes: 'Unsaved.' });
    await expect(mergeExperiences(store, 'dinner', 'bar')).rejects.toThrow('unsaved changes');
  });
});

describe('splitExperience', () => {
  function buildDose(substance, dose, dayAndTime) {
    return { substance, dose, time: `2027-01-${dayAndTime}:00+01:00` };
  }

  const TABLETS = [buildDose('Sertraline', 1, '01T08:00'), buildDose('Sertraline', 2, '02T08:00')];

  async function openStoreAfterSplit(fields) {
    const { store } = await openTestStore({
      experiences: [buildExperience({ id: 'source', title: '', ...fields })],
    });
    await splitExperience(store, 'source');
    return store;
  }

  test('leaves only logs of an experience of tablets', async () => {
    const store = await openStoreAfterSplit({ ingestions: TABLETS });
    expect(listEntryDoses(store)).toEqual(['log 2027-01-02: 2', 'log 2027-01-01: 1']);
  });

  test('makes one experience of a day and the night that follows it', async () => {
    const store = await openStoreAfterSplit({
      ingestions: [
        buildDose('Alcohol', 1, '01T12:00'),
        buildDose('Alcohol', 2, '01T23:00'),
        buildDose('Alcohol', 3, '02T01:00'),
        buildDose('Alcohol', 4, '02T20:00'),
      ],
    });
    expect(listEntryDoses(store)).toEqual([
      'experience 2027-01-02: 4',
      'experience 2027-01-01: 1 2 3',
    ]);
  });

  test('keeps the title, notes and rating with the first dose', async () => {
    const reflection = { title: 'New tablets', notes: 'Queasy.', rating: 3 };
    const store = await openStoreAfterSplit({ ...reflection, ingestions: TABLETS });
    expect(getRecord(store, 'source')).toMatchObject({ ...reflection, ingestions: [{ dose: 1 }] });
  });

  test.each([
    ['the night that it was written in', '2027-01-02T01:00:00+01:00', [{ dose: 3 }]],
    [
      'the tablet before it on a day without an experience',
      '2027-01-02T15:00:00+01:00',
      [{ dose: 2 }],
    ],
    ['the last dose if it is days later', '2027-01-07T15:00:00+01:00', [{ dose: 2 }]],
  ])('keeps a timed note with %s', async (_description, time, ingestions) => {
    const store = await openStoreAfterSplit({
      ingestions: [...TABLETS, buildDose('Alcohol', 3, '01T23:00')],
      timedNotes: [buildTimedNote({ time })],
    });
    const records = store.getState().journal.experiences.map(({ record }) => record);
    expect(records.filter(({ timedNotes }) => timedNotes.length > 0)).toMatchObject([
      { ingestions },
    ]);
  });

  test('splits 4,000 tablets, coffees and beers into 1,000 logs and 1,000 evenings', async () => {
    const store = await openStoreAfterSplit({
      ingestions: listDatesEndingOn('2027-01-07', 1000).flatMap((date) => [
        { substance: 'Sertraline', dose: 50, time: `${date}T08:00:00+01:00` },
        { substance: 'Caffeine', dose: 95, time: `${date}T09:00:00+01:00` },
        { substance: 'Alcohol', dose: 20, time: `${date}T20:00:00+01:00` },
        { substance: 'Alcohol', dose: 14, time: `${date}T21:00:00+01:00` },
      ]),
    });
    expect(listEntryDoses(store).reverse()).toEqual(
      listDatesEndingOn('2027-01-07', 1000).flatMap((date) => [
        `log ${date}: 50 95`,
        `experience ${date}: 20 14`,
      ]),
    );
  });
});

test.each([
  ['move', (store) => moveDoses(store, [3], { kind: 'experience', experienceId: 'dinner' })],
  ['merge', (store) => mergeExperiences(store, 'dinner', 'bar')],
  ['split', (store) => splitExperience(store, 'dinner')],
])('Undo reverts a %s', async (_action, commitChange) => {
  const { store, services } = await openTestStore(JOURNAL);
  const undo = await commitChange(store);
  await undo();
  expect(await readStoredExperiences(services)).toEqual([DINNER, BAR]);
});
