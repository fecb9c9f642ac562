import { buildReference } from './buildReference';
import classes from './classes.json';
import { doseWikiSchema } from './doseWiki';
import { medicinesSchema } from './medicines';
import overridesJson from './overrides.json';
import { overridesSchema } from './overridesSchema';
import { psychonautWikiSchema } from './psychonautWikiSchema';
import searchTerms from './searchTerms.json';
import { serializeReference } from './serializeReference';

const ORAL_ROUTE = {
  name: 'oral',
  dose: { units: 'mg', threshold: 5 },
  duration: { total: { min: 1, max: 2, units: 'hours' } },
};

const SELECTED_DURATIONS = {
  figures: [
    { entries: [{ name: 'Examplamine', route: 'oral', take: 'durations' }], reason: 'Wrong.' },
  ],
};

function buildEntry({ classNames = null, dangerousLabels = [], ...fields }) {
  return {
    name: 'Examplamine',
    commonNames: null,
    class: { chemical: null, psychoactive: classNames },
    roas: null,
    dangerousInteractions: dangerousLabels.map((name) => ({ name })),
    unsafeInteractions: null,
    uncertainInteractions: null,
    ...fields,
  };
}

function buildMedicine(fields) {
  return {
    reference_id: null,
    generic_names: [],
    localized_names: {},
    brands: [],
    extended_release_brands: [],
    routes: ['oral'],
    ...fields,
  };
}

function buildRecord(fields) {
  return {
    title: 'Otheramine',
    alternative_names: [],
    psychoactive_classes: [],
    chemical_classes: [],
    expert_reviewed: true,
    dosage: [{ route: 'Oral', dose_ranges: { moderate: { min: 7, max: 9, unit: 'mg' } } }],
    duration: [{ route: 'Oral', stages: { total_duration: { min: 7, max: 9, unit: 'hours' } } }],
    ...fields,
  };
}

function runBuild(entries, overrides = {}, { medicines = [], records = [] } = {}) {
  const datasets = {
    wikiEntries: psychonautWikiSchema.parse({ substances: entries.map(buildEntry) }).substances,
    medicineList: medicinesSchema.parse({
      medicines: medicines.map(buildMedicine),
      ambiguous_brands: [],
    }),
    doseWikiRecords: doseWikiSchema.parse({ records: records.map(buildRecord) }).records,
  };
  return buildReference(datasets, overridesSchema.parse(overrides));
}

function buildCorrections(fields) {
  return { corrections: [{ names: ['Examplamine'], reason: 'Wrong.', ...fields }] };
}

describe('classes', () => {
  test('are singular', () => {
    const { substances } = runBuild([{ classNames: ['Stimulants', 'Nootropic'] }]);
    expect(substances[0].classNames).toEqual(['Stimulant', 'Nootropic']);
  });

  test('decide the groups after their correction', () => {
    const { substances } = runBuild(
      [{ classNames: ['Opioids'] }],
      buildCorrections({ classNames: ['MAOI'] }),
    );
    expect(substances[0].groups).toEqual(['maoi']);
  });
});

describe('interaction labels', () => {
  test.each([
    ['Otheramine', 'otheramine'],
    ['OTA', 'otheramine'],
    ['SSRIs', 'group:ssri'],
    ['SSRI', 'group:ssri'],
    ['5-meo-xxt', 'group:5-meo-xxt'],
  ])('resolve %s to %s', (label, expectedId) => {
    const { substances } = runBuild([
      { dangerousLabels: [label] },
      { name: 'Otheramine', commonNames: ['OTA'] },
    ]);
    expect(substances[0].interactions.dangerous).toEqual([expectedId]);
  });

  test('of an excluded class page are kept for its group', () => {
    const reference = runBuild([{ name: 'MAOI', dangerousLabels: ['SSRIs'] }], {
      exclusions: [{ names: ['MAOI'], reason: 'A class page.' }],
    });
    expect(reference).toMatchObject({
      substances: [],
      groupInteractions: { maoi: { dangerous: ['group:ssri'] } },
    });
  });
});

describe('a variant', () => {
  const [parent, variant] = runBuild(
    [
      {
        commonNames: ['Exa', 'Leaf', 'Root'],
        classNames: ['Stimulants'],
        dangerousLabels: ['MAOIs'],
        roas: [ORAL_ROUTE],
      },
    ],
    {
      variants: [
        {
          entries: [{ name: 'Leaf', parent: 'Examplamine', aliases: ['Root'] }],
          reason: 'A plant.',
        },
      ],
    },
  ).substances;

  test('takes its names from the parent', () => {
    expect([parent.aliases, variant.aliases]).toEqual([['Exa'], ['Root']]);
  });

  test('shares the classes and lists of the parent', () => {
    expect(variant).toMatchObject({
      parentId: 'examplamine',
      classNames: ['Stimulant'],
      interactions: { dangerous: ['group:maoi'] },
    });
  });

  test('has no routes', () => {
    expect(variant.routes).toEqual([]);
  });
});

describe('a medicine', () => {
  test('joins the entry that its reference_id names', () => {
    const medicines = [{ name: 'Examplamin', reference_id: 'examplamine', brands: ['Exa'] }];
    expect(runBuild([{}], {}, { medicines }).substances).toMatchObject([
      { name: 'Examplamine', aliases: ['Exa'], brands: ['Exa'], usageType: 'medication' },
    ]);
  });

  test('with figures gets a variant for its extended-release brands', () => {
    const medicines = [{ name: 'Examplamine', extended_release_brands: ['Exa XR'] }];
    const entries = [{ commonNames: ['Exa XR'], roas: [ORAL_ROUTE] }];
    expect(runBuild(entries, {}, { medicines }).substances).toMatchObject([
      { id: 'examplamine', aliases: [] },
      { id: 'examplamine-extended-release', aliases: ['Exa XR'], routes: [] },
    ]);
  });

  test('without figures takes its extended-release brands as aliases', () => {
    const medicines = [{ name: 'Examplamine', extended_release_brands: ['Exa XR'] }];
    expect(runBuild([], {}, { medicines }).substances).toMatchObject([{ aliases: ['Exa XR'] }]);
  });
});

describe('a combination product', () => {
  const medicines = [
    { name: 'Mixture', ingredients: ['Examplamine', 'Otheramine'], brands: ['Exa Plus'] },
  ];
  const entries = [{ commonNames: ['Exa Plus'], classNames: ['Opioids'] }];
  const [ingredient, product, addedIngredient] = runBuild(entries, {}, { medicines }).substances;

  test('has the groups of its ingredients', () => {
    expect(product).toMatchObject({
      ingredientIds: ['examplamine', 'otheramine'],
      groups: ['opioid'],
    });
  });

  test('takes its brand from the aliases of an ingredient', () => {
    expect([ingredient.aliases, product.aliases]).toEqual([[], ['Exa Plus']]);
  });

  test('adds an entry for an ingredient without a record', () => {
    expect(addedIngredient).toMatchObject({ id: 'otheramine', isMedicine: true });
  });
});

describe('a dose.wiki record', () => {
  test('adds a name and a class, but no figures', () => {
    const records = [{ psychoactive_classes: ['Opioid', 'Sedative'] }];
    expect(runBuild([], {}, { records }).substances).toMatchObject([
      { name: 'Otheramine', classNames: ['Opioid'], routes: [] },
    ]);
  });

  test('loses an alternative name that another entry has', () => {
    const records = [{ alternative_names: ['K', 'Ota'] }];
    expect(runBuild([{ commonNames: ['K'] }], {}, { records }).substances[1]).toMatchObject({
      aliases: [],
      searchTerms: ['Ota'],
    });
  });

  test('replaces only the selected figures, and is named as their source', () => {
    const records = [{ title: 'Examplamine' }];
    const { substances } = runBuild([{ roas: [ORAL_ROUTE] }], SELECTED_DURATIONS, { records });
    expect(substances[0].routes).toMatchObject([
      {
        commonMin: null,
        doseSource: 'psychonautwiki',
        total: { min: 7 },
        durationSource: 'dosewiki',
      },
    ]);
  });
});

describe('the build fails on', () => {
  test('figures from a record that is not reviewed', () => {
    const records = [{ title: 'Examplamine', expert_reviewed: false }];
    expect(() => runBuild([{}], SELECTED_DURATIONS, { records })).toThrow(
      'dose.wiki has no reviewed record of "Examplamine"',
    );
  });

  test('an unknown label', () => {
    expect(() => runBuild([{ dangerousLabels: ['Cheese'] }])).toThrow(
      'Unknown interaction label "Cheese" in the entry "Examplamine"',
    );
  });

  test('a label that is an alias of two substances', () => {
    const entries = [
      { commonNames: ['Speed'], dangerousLabels: ['Speed'] },
      { name: 'Otheramine', commonNames: ['Speed'] },
    ];
    expect(() => runBuild(entries)).toThrow('Unknown interaction label "Speed"');
  });

  test('two names with one ID', () => {
    expect(() => runBuild([{ name: '2C-B' }, { name: '2c b' }])).toThrow('Duplicate ID "2c-b"');
  });

  test('descending dose bands', () => {
    const roas = [{ name: 'oral', dose: { units: 'mg', threshold: 25, heavy: 8 } }];
    expect(() => runBuild([{ roas }])).toThrow(
      'The oral dose bands of "Examplamine" do not ascend from above 0: 25, 8',
    );
  });

  test('a duration with min above max', () => {
    const roas = [{ name: 'oral', duration: { peak: { min: 3, max: 2, units: 'hours' } } }];
    expect(() => runBuild([{ roas }])).toThrow('The oral peak of "Examplamine" is invalid');
  });

  test.each([
    ['entry "Otheramine"', { names: ['Otheramine'] }],
    ['alias "Exa"', { removeAliases: ['Exa'] }],
    ['route "oral"', { removeFigures: { route: 'oral', fields: ['heavy'] } }],
  ])('a correction of the missing %s', (expected, fields) => {
    expect(() => runBuild([{}], buildCorrections(fields))).toThrow(`missing ${expected}`);
  });
});

test('the serialized file omits the fields that have their default', () => {
  expect(JSON.parse(serializeReference(runBuild([{}]))).substances).toEqual([
    { id: 'examplamine', name: 'Examplamine', aliases: [], className: null, routes: [] },
  ]);
});

test('the overrides files match their schema', () => {
  expect(
    overridesSchema.safeParse({ ...overridesJson, classes, searchTerms }).error,
  ).toBeUndefined();
});
