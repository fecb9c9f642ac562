import { createCustomUnitFormSchema, previewEthanolGrams } from './customUnitForm';

const schema = createCustomUnitFormSchema(
  [{ id: 'cup', name: 'Cup', amountPerUnit: 95, unit: 'mg' }],
  '.',
);

function parseForm(values) {
  return schema.safeParse({
    name: 'pill',
    method: 'amount',
    amountPerUnit: '',
    baseUnit: { unit: 'mg' },
    volume: '330',
    volumeUnit: 'mL',
    percentByVolume: '5',
    ...values,
  });
}

test('parses a name and an amount', () => {
  expect(parseForm({ name: ' pill ', amountPerUnit: '20' }).data).toEqual({
    name: 'pill',
    amountPerUnit: 20,
    unit: 'mg',
  });
});

test('records that the strength measures the ingredient', () => {
  expect(
    parseForm({ amountPerUnit: '5', baseUnit: { unit: 'mg', doseBasis: 'THC' } }).data.doseBasis,
  ).toBe('THC');
});

test('parses an empty amount as unknown strength', () => {
  expect(parseForm({ amountPerUnit: '' }).data.amountPerUnit).toBeNull();
});

test('calculates 13 g of ethanol for 330 mL at 5%', () => {
  expect(parseForm({ name: 'beer', method: 'drink' }).data).toEqual({
    name: 'beer',
    amountPerUnit: 13,
    unit: 'g',
    doseBasis: 'ethanol',
    drink: { volume: 330, volumeUnit: 'mL', percentByVolume: 5 },
  });
});

test('calculates 14 g of ethanol for 12 US fl oz at 5%', () => {
  expect(parseForm({ method: 'drink', volume: '12', volumeUnit: 'oz' }).data.amountPerUnit).toBe(
    14,
  );
});

test('ignores the drink fields when an amount is entered', () => {
  expect(parseForm({ method: 'amount', volume: 'a lot' }).success).toBe(true);
});

test.each([
  [{ name: ' ' }, 'name', 'Enter a name'],
  [{ name: 'cup' }, 'name', 'There is already a unit with this name'],
  [{ name: 'ML' }, 'name', 'There is already a unit with this name'],
  [{ amountPerUnit: '0' }, 'amountPerUnit', 'Dose must be greater than 0'],
  [{ method: 'drink', volume: '' }, 'volume', 'Enter a number'],
  [{ method: 'drink', percentByVolume: '120' }, 'percentByVolume', 'Strength must be 100% or less'],
])('rejects %j', (values, field, message) => {
  expect(parseForm(values).error.issues).toMatchObject([{ path: [field], message }]);
});

test('previews the ethanol of a drink whose strength has a decimal comma', () => {
  expect(
    previewEthanolGrams({ volume: '150', volumeUnit: 'mL', percentByVolume: '12,5' }, ','),
  ).toBe(14.8);
});

test('previews nothing while the strength is missing', () => {
  expect(
    previewEthanolGrams({ volume: '150', volumeUnit: 'mL', percentByVolume: '' }, '.'),
  ).toBeNull();
});
