import { buildFormatter, buildIngestion, NOW_MS, TIME_ZONE } from '../../../../test/builders';
import { LOGGED_PILLS } from '../../../../test/ingestionBuilders';
import { toIngestionFormValues } from './ingestionForm';
import { createIngestionFormSchema, previewIngestion } from './ingestionFormSchema';

const OPTIONS = {
  ingestionId: 'entry',
  nowMs: NOW_MS,
  timeZone: TIME_ZONE,
  decimalSeparator: '.',
};
const FORM_VALUES = toIngestionFormValues(buildIngestion(), buildFormatter());
const ZERO_AMOUNT = { text: '0', unit: 'mg', customUnit: null };

function parseForm(fields) {
  return createIngestionFormSchema(OPTIONS).safeParse({ ...FORM_VALUES, ...fields });
}

function parseTime(time) {
  return parseForm({ time: { kind: 'dateTime', time } });
}

test('stores "Now" with the local offset', () => {
  expect(parseForm({ time: { kind: 'now' } }).data.time).toBe('2027-01-08T21:41:00+01:00');
});

test('reports every invalid field in one result', () => {
  expect(parseForm({ route: null, amount: ZERO_AMOUNT }).error.issues).toMatchObject([
    { path: ['route'], message: 'Choose a route' },
    { path: ['amount'], message: 'Dose must be greater than 0' },
  ]);
});

test('accepts a time exactly 24 hours ahead', () => {
  expect(parseTime('2027-01-09T21:41:00+01:00').success).toBe(true);
});

test('rejects a time more than 24 hours ahead', () => {
  expect(parseTime('2027-01-09T21:42:00+01:00').error.issues).toMatchObject([
    { path: ['time'], message: 'Time can’t be more than 24 hours in the future' },
  ]);
});

test('returns an unedited ingestion as it was stored, with its own offset', () => {
  const ingestion = buildIngestion({
    ...LOGGED_PILLS,
    id: 'entry',
    time: '2026-07-04T20:15:30-04:00',
  });
  const schema = createIngestionFormSchema(OPTIONS);
  expect(schema.parse(toIngestionFormValues(ingestion, buildFormatter()))).toEqual(ingestion);
});

test('previews an invalid dose as unknown', () => {
  expect(previewIngestion({ ...FORM_VALUES, amount: ZERO_AMOUNT }, OPTIONS).dose).toBeNull();
});
