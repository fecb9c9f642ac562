import { buildMoodEntry } from '../../../test/builders';
import { listUsedTags, resolveTags } from './tags';

test('lists each used tag once, most recent first', () => {
  const moodEntries = [
    buildMoodEntry({ date: '2027-01-08', tags: ['rain', 'work'] }),
    buildMoodEntry({ date: '2027-01-07', tags: ['work', 'tired'] }),
  ];
  expect(listUsedTags(moodEntries)).toEqual(['rain', 'work', 'tired']);
});

test.each([
  ['appends a typed tag', 'rain', ['work', 'rain']],
  ['normalizes whitespace', '  slept   well ', ['work', 'slept well']],
  ['splits typed text at commas', 'rain, tired,', ['work', 'rain', 'tired']],
  ['ignores blank text', '  ', ['work']],
  ['does not repeat a selected tag in another case', 'Work', ['work']],
  ['does not repeat a typed tag in another case', 'rain, Rain', ['work', 'rain']],
  ['takes the spelling of a used tag', 'friends', ['work', 'Friends']],
])('%s', (_, typedText, expectedTags) => {
  expect(resolveTags({ selectedTags: ['work'], typedText }, ['Friends'])).toEqual(expectedTags);
});
