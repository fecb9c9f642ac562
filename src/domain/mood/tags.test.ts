import { buildMoodEntry } from '../../../test/builders';
import { listDistinctTags, resolveTags } from './tags';

test('lists each tag once, in the order of the entries', () => {
  const moodEntries = [
    buildMoodEntry({ date: '2027-01-08', tags: ['rain', 'work'] }),
    buildMoodEntry({ date: '2027-01-07', tags: ['work', 'tired'] }),
  ];
  expect(listDistinctTags(moodEntries)).toEqual(['rain', 'work', 'tired']);
});

test('lists the first of two spellings of a tag', () => {
  expect(listDistinctTags([{ tags: ['Work'] }, { tags: ['work'] }])).toEqual(['Work']);
});

test.each([
  ['appends a typed tag', 'rain', ['work', 'rain']],
  ['normalizes whitespace', '  slept   well ', ['work', 'slept well']],
  ['splits typed text at commas', 'rain, tired,', ['work', 'rain', 'tired']],
  ['keeps a comma between two digits', 'Schlaf 5,5h', ['work', 'Schlaf 5,5h']],
  ['splits at a comma beside one digit', 'day 3,run,5k', ['work', 'day 3', 'run', '5k']],
  ['ignores blank text', '  ', ['work']],
  ['does not repeat a selected tag in another case', 'Work', ['work']],
  ['does not repeat a typed tag in another case', 'rain, Rain', ['work', 'rain']],
  ['takes the spelling of a used tag', 'friends', ['work', 'Friends']],
])('%s', (_, typedText, expectedTags) => {
  expect(resolveTags({ selectedTags: ['work'], typedText }, ['Friends'])).toEqual(expectedTags);
});
