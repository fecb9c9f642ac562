import {
  buildCustomSubstance,
  buildDailyLog,
  buildExperience,
  buildFormatter,
  buildSnapshot,
  buildTimedNote,
} from '../../../../test/builders';
import { searchJournal } from './searchJournal';

const RENAMED_SUBSTANCE = buildCustomSubstance({ name: 'Rooibos' });

const JOURNAL = buildSnapshot({
  customSubstances: [RENAMED_SUBSTANCE],
  experiences: [
    buildExperience({
      title: 'Café visit',
      notes: "Rainy afternoon at Sam's.",
      ingestions: [{ substance: 'Caffeine', note: 'Double shot' }],
    }),
    buildExperience({
      title: 'Concert',
      ingestions: [{ substance: '2C-B' }],
      timedNotes: [buildTimedNote({ text: 'Encore' })],
    }),
    buildExperience({ title: 'Film night', ingestions: [{ substance: 'Cannabis' }] }),
    buildExperience({
      title: 'Bedtime',
      notes: 'Couldn’t sleep.',
      ingestions: [{ substance: RENAMED_SUBSTANCE, substanceName: 'Red bush' }],
    }),
  ],
});

test.each([
  ['a title, ignoring case and accents', 'CAFE V', ['Café visit']],
  ['notes', 'rainy', ['Café visit']],
  ['’ by a straight apostrophe', "couldn't", ['Bedtime']],
  ['a straight apostrophe by ’', 'sam’s', ['Café visit']],
  ['an ingestion note', 'double', ['Café visit']],
  ['a timed note', 'encore', ['Concert']],
  ['a substance name without its punctuation', '2cb', ['Concert']],
  ['an alias', 'weed', ['Film night']],
  ['an alias of several words', 'mary jane', ['Film night']],
  ['the current name of a renamed substance', 'rooibos', ['Bedtime']],
  ['words from different fields', 'cannabis film', ['Film night']],
  ['nothing when one word is absent', 'cannabis concert', []],
  ['nothing for punctuation that no text has', '?', []],
])('finds %s', (_description, query, expectedTitles) => {
  const results = searchJournal(JOURNAL, buildFormatter(), query);
  expect(results.map(({ record }) => record.title)).toEqual(expectedTitles);
});

function searchDates(experiences, query) {
  const results = searchJournal(buildSnapshot({ experiences }), buildFormatter(), query);
  return results.map(({ startDate }) => startDate);
}

test('finds a derived title, and no other day that has its digit', () => {
  const experiences = ['2027-01-02', '2027-01-12', '2027-01-20'].map((date) =>
    buildExperience({
      title: '',
      ingestions: [{ substance: 'Alcohol', time: `${date}T20:00:00+01:00` }],
    }),
  );
  expect(searchDates(experiences, 'Alcohol, Jan 2')).toEqual(['2027-01-02']);
});

test('finds only the matching day of a record that holds two logs', () => {
  const log = buildDailyLog([{ substance: 'Sertraline', time: '2027-01-07T08:00:00+01:00' }, {}]);
  expect(searchDates([log], 'zoloft')).toEqual(['2027-01-07']);
});

test('finds a log once by words from two records', () => {
  const logs = [
    buildDailyLog([{ substance: 'Sertraline' }]),
    buildDailyLog([{ note: 'Espresso' }]),
  ];
  expect(searchDates(logs, 'sertraline espresso')).toEqual(['2027-01-08']);
});
