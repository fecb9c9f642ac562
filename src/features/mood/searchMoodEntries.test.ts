import { buildMoodEntry } from '../../../test/builders';
import { getNoteExcerpt, searchMoodEntries } from './searchMoodEntries';

const ENTRIES = [
  buildMoodEntry({ id: 'cafe', tags: ['friends'], note: 'Met at Ana’s café.' }),
  buildMoodEntry({ id: 'office', tags: ['work', 'Schlaf 5,5h'], note: 'Lunch with friends.' }),
];

test.each([
  ['part of a word in a note', 'lunc', ['office']],
  ['tags and notes together', 'friends', ['cafe', 'office']],
  ['regardless of case and accents', 'CAFE', ['cafe']],
  ['one word in a tag and another in the note', 'lunch work', ['office']],
  ['a curly apostrophe by a straight one', "ana's", ['cafe']],
  ['a tag with a decimal comma', 'schlaf 5,5h', ['office']],
  ['nothing if one word is absent', 'ana work', []],
])('finds %s', (_, query, expectedIds) => {
  expect(searchMoodEntries(ENTRIES, query).map(({ id }) => id)).toEqual(expectedIds);
});

describe('the excerpt of a note', () => {
  const NOTE = 'A slow morning, then errands and a long call.\nWalked by the river at dusk.';

  test('starts 3 words before a late match', () => {
    expect(getNoteExcerpt(NOTE, 'RIVER')).toBe('…Walked by the river at dusk.');
  });

  test.each([
    ['an early match', 'errands'],
    ['no match', 'work'],
  ])('is the whole note for %s', (_, query) => {
    expect(getNoteExcerpt(NOTE, query)).toBe(NOTE);
  });
});
