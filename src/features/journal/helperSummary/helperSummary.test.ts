import { buildCustomSubstance, getReferenceSubstance, NOW_MS } from '../../../../test/builders';
import { buildDoseSnapshot } from '../../../../test/combinationBuilders';
import { describeSubstance } from './helperLabels';
import { createHelperSummary, hasHelperSummary } from './helperSummary';

function listDoses(substance, ...ages) {
  return ages.map((daysAgo) => ({ substance, daysAgo }));
}

function createSummary(doses, journal) {
  return createHelperSummary(buildDoseSnapshot(doses, journal), NOW_MS);
}

function listLabels(doses, journal) {
  const summary = createSummary(doses, journal);
  return ['current', 'regular', 'earlier'].flatMap((section) =>
    summary[section].map(({ name }) => `${section}: ${name}`),
  );
}

describe.each([
  ['an ended dose of the last 24 hours', listDoses('MDMA', 0.99), ['current: MDMA']],
  ['an ended dose that is 24 hours old', listDoses('MDMA', 1), []],
  [
    'an older dose that may be active',
    [{ substance: 'Fentanyl', route: 'transdermal', daysAgo: 2 }],
    ['current: Fentanyl'],
  ],
  ['an upcoming dose', listDoses('MDMA', -0.1), []],
  ['a first dose of a medication', listDoses('Acetaminophen', 0.1), ['current: Acetaminophen']],
  [
    'a daily medication not yet logged today',
    listDoses('Lisinopril', 1.5, 2.5),
    ['regular: Lisinopril'],
  ],
  ['a weekly medication', listDoses('Semaglutide', 7, 14), ['regular: Semaglutide']],
  ['a medication stopped 15 days ago', listDoses('Lisinopril', 15, 16, 17), []],
  ['a medication logged once, 2 days ago', listDoses('Lisinopril', 2), ['earlier: Lisinopril']],
  ['an MAOI within its washout', listDoses('Phenelzine', 10), ['earlier: Phenelzine']],
  ['daily drinking that ended 2 days ago', listDoses('Alcohol', 2, 3, 4), ['earlier: Alcohol']],
  ['daily coffee that ended 2 days ago', listDoses('Caffeine', 2, 3, 4), []],
])('%s', (_description, doses, expected) => {
  test(`gives ${expected.join() || 'no item'}`, () => {
    expect(listLabels(doses)).toEqual(expected);
  });

  test('has an entry on Journal only if it is listed', () => {
    expect(hasHelperSummary(buildDoseSnapshot(doses), NOW_MS)).toBe(expected.length > 0);
  });
});

test('lists a custom substance with the brand of a medication as regular', () => {
  const zoloft = buildCustomSubstance({ name: 'Zoloft' });
  expect(listLabels(listDoses(zoloft, 1.5, 2.5), { customSubstances: [zoloft] })).toEqual([
    'regular: Zoloft',
  ]);
});

test('lists the latest substance first, and everyday ones last', () => {
  const doses = [
    ...listDoses('Nicotine', 0),
    ...listDoses('MDMA', 0.2),
    ...listDoses('Alcohol', 0.1),
  ];
  expect(listLabels(doses)).toEqual(['current: Alcohol', 'current: MDMA', 'current: Nicotine']);
});

test('keeps every current dose of a regular medication', () => {
  expect(createSummary(listDoses('Sertraline', 0.1, 0.2, 1.5)).regular[0].ingestions).toHaveLength(
    2,
  );
});

describe('notices', () => {
  test('include a serious pair whose timelines have ended', () => {
    const { notices } = createSummary([
      ...listDoses('Alcohol', 0.5),
      ...listDoses('Alprazolam', 0.4),
    ]);
    expect(notices).toMatchObject([{ name: 'Alprazolam', otherName: 'Alcohol' }]);
  });

  test('omit an uncertain pair', () => {
    expect(
      createSummary([...listDoses('Alcohol', 0), ...listDoses('Cannabis', 0)]).notices,
    ).toEqual([]);
  });

  test('omit a pair with an upcoming dose', () => {
    expect(createSummary([...listDoses('Alcohol', 0), ...listDoses('GHB', -0.1)]).notices).toEqual(
      [],
    );
  });

  test('bring in the earlier substance that they name', () => {
    const doses = [...listDoses('Moclobemide', 0), ...listDoses('Fluoxetine', 30)];
    expect(listLabels(doses)).toEqual(['current: Moclobemide', 'earlier: Fluoxetine']);
  });
});

describe('describeSubstance', () => {
  test.each([
    ['Kratom', 'Stimulant, Opioid'],
    ['Alprazolam', 'Xanax · Depressant, Benzodiazepine'],
    ['MDMA', 'Ecstasy · Entactogen, Stimulant'],
  ])('describes %s as %s', (name, expected) => {
    expect(describeSubstance(getReferenceSubstance(name))).toBe(expected);
  });

  test('gives the group of a custom substance', () => {
    expect(describeSubstance(buildCustomSubstance({ name: 'Blues', group: 'opioid' }))).toBe(
      'Opioid',
    );
  });

  test('gives the generic name of a custom substance that is named after a brand', () => {
    const zoloft = buildCustomSubstance({ name: 'Zoloft', group: 'ssri' });
    expect(describeSubstance(zoloft)).toBe('Sertraline · Antidepressant, SSRI');
  });
});
