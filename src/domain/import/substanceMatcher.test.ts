import { buildCustomSubstance, buildExperience, buildSnapshot } from '../../../test/builders';
import { previewImport, readImportFixture } from '../../../test/fixtures/importFiles';
import { applyChange } from '../journal/snapshot';

const COKE_AS_COCAINE = { substances: new Map([['Coke', 'reference:cocaine']]) };

function previewName(name, { dose = '', ...options } = {}) {
  return previewImport(`Date,Substance,Dose\n2026-03-25,${name},${dose}\n`, options);
}

async function matchName(name, options) {
  return (await previewName(name, options)).ingestions[0].substanceRef;
}

test.each([
  ['CAFFEINE', 'caffeine'],
  ['Psilocybin  Mushrooms', 'psilocybin-mushrooms'],
  ['marijuana', 'cannabis'],
  ['\u0391MT', 'amt'],
  ['\u0392k-2C-B', 'bk-2c-b'],
  ['2C\u2011B', '2c-b'],
  ['2cb', '2c-b'],
  ['LSD\u200B', 'lsd'],
])('matches %s to the reference substance %s', async (name, id) => {
  expect(await matchName(name)).toEqual({ kind: 'reference', id });
});

test.each([
  ['an everyday word', 'Coke', '50 mg', ['Cocaine']],
  ['a single letter', 'K', '50 mg', ['Ketamine']],
  ['a search term', 'Beer', '2 pints', ['Alcohol']],
  ['an alias of several substances', 'Dex', '5 mg', ['Dextroamphetamine', 'Dextromethorphan']],
  ['an alias with a unit that its bands lack', 'Lucy', '4 mg', ['LSD']],
  ['an alias counted in glasses', 'Yayo', '2 glasses', ['Cocaine']],
])('keeps %s custom, and offers its substances', async (_case, name, dose, names) => {
  expect(await previewName(name, { dose })).toMatchObject({
    customSubstances: [{ name }],
    openQuestions: [{ matches: [{ candidates: names.map((candidate) => ({ name: candidate })) }] }],
  });
});

test('does not ask about a name that means nothing in the reference', async () => {
  expect((await previewName('House blend')).openQuestions).toEqual([]);
});

test('applies only the certain names of everyday-names.csv', async () => {
  const { ingestions } = await previewImport(readImportFixture('spreadsheets/everyday-names.csv'));
  expect(ingestions).toMatchObject([
    { substanceName: 'Juice', substanceRef: { kind: 'custom' } },
    { substanceName: 'Coke', substanceRef: { kind: 'custom' } },
    { substanceRef: { id: 'amphetamine' } },
    { substanceRef: { id: 'psilocybin-mushrooms' }, dose: 200, doseBasis: undefined },
    { substanceName: 'Beer', substanceRef: { kind: 'custom' } },
  ]);
});

test('keeps a brand name as it is written', async () => {
  expect((await previewName('Adderall')).ingestions).toMatchObject([
    { substanceName: 'Adderall', note: 'Logged as Adderall' },
  ]);
});

describe('an answer', () => {
  async function previewAfterAnswer(dose) {
    const { change } = await previewName('Coke', { dose: '50 mg', answers: COKE_AS_COCAINE });
    return previewName('Coke', { dose, snapshot: applyChange(buildSnapshot(), change) });
  }

  test('applies the substance that the user chose', async () => {
    expect(await matchName('Coke', { answers: COKE_AS_COCAINE })).toMatchObject({ id: 'cocaine' });
  });

  test('can keep a matching alias custom', async () => {
    const answers = { substances: new Map([['Adderall', null]]) };
    expect(await matchName('Adderall', { answers })).toMatchObject({ kind: 'custom' });
  });

  test('holds for the next import', async () => {
    expect(await previewAfterAnswer('50 mg')).toMatchObject({ ingestions: [], openQuestions: [] });
  });

  test('does not hold for the same name in a unit that does not fit', async () => {
    expect((await previewAfterAnswer('330 ml')).openQuestions).toMatchObject([
      { kind: 'substances' },
    ]);
  });
});

describe('a custom substance', () => {
  test.each([
    ['takes precedence over an alias', 'Marijuana', 'marijuana'],
    ['takes precedence over a name that the reference gained later', 'Caffeine', 'Caffeine'],
    ['matches a name that differs only in accents', 'Maté', 'Mate'],
  ])('%s', async (_case, storedName, writtenName) => {
    const customSubstances = [buildCustomSubstance({ id: 'mine', name: storedName })];
    const snapshot = buildSnapshot({ customSubstances });
    expect(await matchName(writtenName, { snapshot })).toEqual({ kind: 'custom', id: 'mine' });
  });

  test('is created once for spellings that differ in case', async () => {
    const plan = await previewImport(
      'Date,Drug,Dose\n2026-03-25,Blend,2 g\n2026-03-26,blend,5 mL\n',
    );
    expect(plan.customSubstances).toMatchObject([{ name: 'Blend', defaultUnit: 'g' }]);
  });

  test('matches, after a rename, the name that it was logged under', async () => {
    const substance = buildCustomSubstance({ id: 'mine', name: 'Blend' });
    const snapshot = buildSnapshot({
      customSubstances: [{ ...substance, name: 'House blend' }],
      experiences: [buildExperience({ ingestions: [{ substance }] })],
    });
    expect(await matchName('Blend', { snapshot })).toEqual({ kind: 'custom', id: 'mine' });
  });
});
