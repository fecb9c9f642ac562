import { REFERENCE } from '../../src/domain/substances/reference';
import { findBaseUnit } from '../../src/formats/fields/unit';
import { buildExperience, buildSnapshot } from '../builders';
import { previewImport } from '../fixtures/importFiles';

async function importDoseBasis(file, options) {
  const { experiences } = await previewImport(file, options);
  return experiences[0].ingestions[0].doseBasis;
}

test.each([
  ['Psilocybin mushrooms', '200 mg', undefined],
  ['Cannabis', '300 mg', undefined],
  ['Cannabis', '5 mg THC', 'THC'],
  ['THC', '5 mg', 'THC'],
  ['Psilocybin', '2 g', undefined],
  ['Alcohol', '14 g', 'ethanol'],
  ['Alcohol', '330 ml', undefined],
  ['Nicotine', '1 g of tobacco', 'tobacco'],
])('a spreadsheet row "%s, %s" has the basis %s', async (substance, dose, expectedBasis) => {
  const text = `Date,Substance,Dose,Route\n2026-05-04,${substance},${dose},oral\n`;
  expect(await importDoseBasis(text)).toBe(expectedBasis);
});

test('a row for a merged material keeps measuring that material', async () => {
  const ingestions = [
    { substance: 'Nicotine', substanceName: 'Rolling mix', unit: 'g', doseBasis: 'Rolling mix' },
  ];
  const snapshot = buildSnapshot({ experiences: [buildExperience({ ingestions })] });
  const text = 'Date,Substance,Dose,Route\n2026-05-04,Rolling mix,1 g,smoked\n';
  expect(await importDoseBasis(text, { snapshot })).toBe('Rolling mix');
});

test.each([
  ['mg', undefined],
  ['mg THC', 'THC'],
])('cannabis in "%s" in the own JSON format has the basis %s', async (unit, expectedBasis) => {
  const ingestions = [{ substance: 'Cannabis', dose: 5, unit, time: '2026-05-04 20:00' }];
  expect(await importDoseBasis({ version: 1, experiences: [{ ingestions }] })).toBe(expectedBasis);
});

test.each([
  ['Cannabis', 'mg', 'THC'],
  ['Cannabis', 'mg (THC)', 'THC'],
  ['Cannabis', 'g', undefined],
  ['Psilocybin Mushrooms', 'mg', 'psilocybin'],
  ['Shrooms', 'mg', undefined],
  ['Alcohol', 'g', 'ethanol'],
  ['Alcohol', 'mL', undefined],
])(
  '%s in "%s" in a Journal export has the basis %s',
  async (substanceName, units, expectedBasis) => {
    const ingestions = [{ substanceName, dose: 5, units, time: 1_780_000_000_000 }];
    const file = { experiences: [{ title: '', ingestions }], substanceCompanions: [] };
    expect(await importDoseBasis(file)).toBe(expectedBasis);
  },
);

test.each(REFERENCE.substances.flatMap(({ doseBasis }) => doseBasis ?? []))(
  'a file can name the ingredient %s of the reference',
  (doseBasis) => {
    expect(findBaseUnit(`mg ${doseBasis}`)).toEqual({ unit: 'mg', doseBasis });
  },
);
