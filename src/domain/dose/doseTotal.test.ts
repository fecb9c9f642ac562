import { buildFormatter, buildIngestion, getReferenceSubstance } from '../../../test/builders';
import { formatDoseTotal } from '../../locale/doseLabels';
import { sumDoses } from './doseTotal';

function getTotal(substanceName, parts) {
  const substance = getReferenceSubstance(substanceName);
  const total = sumDoses(
    parts.map((part) => buildIngestion(part)),
    substance,
  );
  return { text: formatDoseTotal(total, substance, buildFormatter()), bandLabel: total.bandLabel };
}

test('labels the sum of three oral doses', () => {
  expect(getTotal('MDMA', [{ dose: 70 }, { dose: 70 }, { dose: 70 }])).toEqual({
    text: '210 mg',
    bandLabel: 'Heavy',
  });
});

test('converts between mass units', () => {
  expect(
    getTotal('GHB', [
      { dose: 2, unit: 'g' },
      { dose: 2500, unit: 'mg' },
    ]).text,
  ).toBe('4.5 g');
});

test('does not convert where the bands measure an ingredient', () => {
  expect(
    getTotal('Cannabis', [
      { dose: 5, unit: 'mg' },
      { dose: 1, unit: 'g' },
    ]),
  ).toEqual({ text: '5 mg THC + 1 g', bandLabel: null });
});

test('lists other units side by side', () => {
  expect(getTotal('Caffeine', [{ dose: 80 }, { dose: 250, unit: 'mL' }])).toEqual({
    text: '80 mg + 250 mL',
    bandLabel: null,
  });
});

test('shows an unknown part and no band', () => {
  expect(getTotal('Caffeine', [{ dose: 100 }, { dose: null }])).toEqual({
    text: '100 mg + 1 unknown',
    bandLabel: null,
  });
});

test('counts the doses when all are unknown', () => {
  expect(getTotal('Caffeine', [{ dose: null }, { dose: null }]).text).toBe('2 unknown doses');
});

test('marks the total as an estimate when a part is one', () => {
  expect(getTotal('Caffeine', [{ dose: 95, isEstimate: true }, { dose: 60 }]).text).toBe('~155 mg');
});

test('does not mark an exact unit beside an estimated one', () => {
  const parts = [{ dose: 22.5 }, { dose: 0.5, unit: 'g', isEstimate: true }];
  expect(getTotal('Cannabis', parts).text).toBe('22.5 mg THC + ~0.5 g');
});

test('has no band when the routes differ', () => {
  expect(getTotal('Caffeine', [{ route: 'oral' }, { route: 'insufflated' }]).bandLabel).toBeNull();
});
