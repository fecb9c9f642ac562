import {
  buildCustomSubstance,
  buildExperience,
  buildSnapshot,
  buildTimedNote,
} from '../../../../test/builders';
import { searchExperiences } from './searchExperiences';

const RENAMED_SUBSTANCE = buildCustomSubstance({ name: 'Rooibos' });

const JOURNAL = buildSnapshot({
  customSubstances: [RENAMED_SUBSTANCE],
  experiences: [
    buildExperience({
      title: 'Café visit',
      notes: 'Rainy afternoon.',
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
      ingestions: [{ substance: RENAMED_SUBSTANCE, substanceName: 'Red bush' }],
    }),
  ],
});

test.each([
  ['a title, ignoring case and accents', 'CAFE V', ['Café visit']],
  ['notes', 'rainy', ['Café visit']],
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
  const results = searchExperiences(JOURNAL.experiences, JOURNAL.catalog, query);
  expect(results.map(({ record }) => record.title)).toEqual(expectedTitles);
});
