import { NOW_MS, TIME_ZONE } from '../../../../test/builders';
import { createTimedNoteFormSchema } from './timedNoteForm';

function parseForm(values) {
  return createTimedNoteFormSchema(NOW_MS, TIME_ZONE).safeParse({
    text: 'Calm.',
    intensity: null,
    time: { kind: 'now' },
    ...values,
  });
}

test('stores "Now" as the current time with its offset', () => {
  expect(parseForm({}).data.time).toBe('2027-01-08T21:41:00+01:00');
});

test('trims the text', () => {
  expect(parseForm({ text: ' Calm.\n' }).data.text).toBe('Calm.');
});

test('accepts an intensity of 0 without text', () => {
  expect(parseForm({ text: '', intensity: 0 }).success).toBe(true);
});

test.each([
  ['Write a note or choose an intensity', { text: ' ' }],
  ['A note can have up to 10,000 characters', { text: 'a'.repeat(10_001) }],
  [
    'A note can’t be in the future',
    { time: { kind: 'dateTime', time: '2027-01-08T21:41:01+01:00' } },
  ],
])('rejects with "%s"', (expectedMessage, values) => {
  expect(parseForm(values).error.issues).toMatchObject([{ message: expectedMessage }]);
});
