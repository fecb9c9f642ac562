import { buildFormatter, buildIngestion } from '../../../../test/builders';
import { buildSubstanceLog, LOGGED_PILLS, PILL } from '../../../../test/ingestionBuilders';
import {
  createIngestionFormValues,
  replaceCustomUnit,
  selectCountedUnit,
  selectHistoryEntry,
  selectNewCustomUnit,
  selectRoute,
  selectSubstance,
  selectUnit,
  toIngestionFormValues,
} from './ingestionForm';

const formatter = buildFormatter();
const cannabisLog = buildSubstanceLog('Cannabis', {
  ingestions: [{ route: 'smoked', dose: 0.2, unit: 'g' }],
});

function enterAmount(log, text) {
  const values = createIngestionFormValues(log, { kind: 'now' });
  return { ...values, amount: { ...values.amount, text } };
}

test('starts with an empty amount despite earlier entries', () => {
  expect(createIngestionFormValues(cannabisLog, { kind: 'now' }).amount.text).toBe('');
});

describe('selectSubstance', () => {
  test('clears the amount', () => {
    const values = enterAmount(buildSubstanceLog('Caffeine'), '100');
    expect(selectSubstance(values, buildSubstanceLog('MDMA')).amount.text).toBe('');
  });

  test('keeps the time and the note', () => {
    const fields = {
      time: { kind: 'dateTime', time: '2027-01-08T20:00:00+01:00' },
      note: 'After dinner',
    };
    const values = { ...enterAmount(cannabisLog, '1'), ...fields };
    expect(selectSubstance(values, buildSubstanceLog('LSD'))).toMatchObject(fields);
  });

  test('keeps the amount when the same substance is selected again', () => {
    expect(selectSubstance(enterAmount(cannabisLog, '1'), cannabisLog).amount.text).toBe('1');
  });
});

describe('selectRoute', () => {
  test('clears the amount when the unit changes with the route', () => {
    const { amount } = selectRoute(enterAmount(cannabisLog, '0.3'), 'oral', cannabisLog);
    expect(amount).toEqual({ text: '', unit: 'mg', doseBasis: 'THC', customUnit: null });
  });

  test('keeps the amount when the unit stays', () => {
    const log = buildSubstanceLog('Caffeine');
    expect(selectRoute(enterAmount(log, '100'), 'oral', log).amount.text).toBe('100');
  });

  test('keeps a unit that the user chose', () => {
    const values = selectUnit(enterAmount(cannabisLog, '3'), { unit: 'drops', customUnit: null });
    expect(selectRoute(values, 'oral', cannabisLog).amount).toMatchObject({
      text: '3',
      unit: 'drops',
    });
  });

  test('keeps the amount of an edited ingestion', () => {
    const ingestion = buildIngestion({
      substance: 'Cannabis',
      route: 'smoked',
      dose: 1,
      unit: 'g',
    });
    const { amount } = selectRoute(
      toIngestionFormValues(ingestion, formatter),
      'oral',
      cannabisLog,
    );
    expect(amount).toMatchObject({ text: '1', unit: 'g' });
  });
});

describe('selectUnit', () => {
  const GRAMS = { unit: 'g', customUnit: null };
  const CUPS = { unit: 'mg', customUnit: { name: 'cup', amountPerUnit: 95 } };
  const amountValues = enterAmount(buildSubstanceLog('Caffeine'), '500');
  const countValues = toIngestionFormValues(buildIngestion(LOGGED_PILLS), formatter);

  test('keeps an amount in another standard unit', () => {
    expect(selectUnit(amountValues, GRAMS).amount.text).toBe('500');
  });

  test('keeps a count in another custom unit', () => {
    expect(selectUnit(countValues, CUPS).amount.text).toBe('1.5');
  });

  test('does not turn an amount into a count', () => {
    expect(selectUnit(amountValues, CUPS).amount.text).toBe('');
  });

  test('does not turn a count into an amount', () => {
    expect(selectUnit(countValues, GRAMS).amount.text).toBe('');
  });
});

describe('selectCountedUnit', () => {
  const PUFF = { name: 'puff', amountPerUnit: null, unit: 'other', routes: ['inhaled', 'smoked'] };
  const values = enterAmount(buildSubstanceLog('Nicotine'), '500');

  test('replaces an amount with a count of 1', () => {
    expect(selectCountedUnit(values, PUFF).amount.text).toBe('1');
  });

  test('keeps a count', () => {
    const countValues = toIngestionFormValues(buildIngestion(LOGGED_PILLS), formatter);
    expect(selectCountedUnit(countValues, PUFF).amount.text).toBe('1.5');
  });

  test.each([
    [null, 'inhaled'],
    ['buccal', 'inhaled'],
    ['smoked', 'smoked'],
  ])('for a puff, the route %s becomes %s', (route, expectedRoute) => {
    expect(selectCountedUnit({ ...values, route }, PUFF).route).toBe(expectedRoute);
  });
});

test('a new custom unit starts with a count of 1, whatever was typed', () => {
  const values = enterAmount(buildSubstanceLog('Caffeine'), '500');
  expect(selectNewCustomUnit(values, PILL).amount).toMatchObject({
    text: '1',
    customUnit: { name: 'pill' },
  });
});

test('fills in the amount, unit and route of a history entry', () => {
  const entry = buildIngestion({ substance: 'Cannabis', route: 'oral', dose: 5, unit: 'mg' });
  expect(selectHistoryEntry(enterAmount(cannabisLog, ''), entry, formatter)).toMatchObject({
    route: 'oral',
    amount: { text: '5', unit: 'mg' },
  });
});

describe('replaceCustomUnit', () => {
  const values = toIngestionFormValues(buildIngestion(LOGGED_PILLS), formatter);

  test('applies the new strength of the selected unit', () => {
    const { amount } = replaceCustomUnit(values, PILL, { ...PILL, amountPerUnit: 25 });
    expect(amount).toMatchObject({ text: '1.5', customUnit: { amountPerUnit: 25 } });
  });

  test('clears the amount when the selected unit is deleted', () => {
    const { amount } = replaceCustomUnit(values, PILL, null);
    expect(amount).toEqual({ text: '', unit: 'mg', customUnit: null });
  });

  test('ignores a unit that is not selected', () => {
    expect(replaceCustomUnit(values, { ...PILL, name: 'cup' }, null)).toBe(values);
  });
});
