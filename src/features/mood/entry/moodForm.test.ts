import { createMoodFormSchema } from './moodForm';

const TEN_TAGS = [...'abcdefghij'];

function parseForm({ selectedTags = [], typedText = '', ...overrides }) {
  return createMoodFormSchema('2027-01-08', []).safeParse({
    date: '2027-01-08',
    mood: 4,
    sleep: null,
    craving: null,
    tags: { selectedTags, typedText },
    note: '',
    ...overrides,
  });
}

test('accepts values at every limit', () => {
  const { success } = parseForm({
    selectedTags: TEN_TAGS.slice(1),
    typedText: 'x'.repeat(24),
    note: 'x'.repeat(10_000),
  });
  expect(success).toBe(true);
});

test('trims the note', () => {
  expect(parseForm({ note: ' Calm.\n' }).data.note).toBe('Calm.');
});

test.each([
  ['mood', 'Choose a mood', { mood: null }],
  ['date', 'The date can’t be in the future', { date: '2027-01-09' }],
  ['tags', 'A tag can have up to 24 characters', { typedText: 'x'.repeat(25) }],
  ['tags', 'An entry can have up to 10 tags', { selectedTags: TEN_TAGS, typedText: 'k' }],
  ['note', 'A note can have up to 10,000 characters', { note: 'x'.repeat(10_001) }],
])('the %s field reports "%s"', (fieldName, message, values) => {
  expect(parseForm(values).error.issues).toMatchObject([{ path: [fieldName], message }]);
});
