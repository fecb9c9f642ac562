import { buildReference } from './buildReference';
import { psychonautWikiSchema } from './psychonautWikiSchema';
import overridesJson from './overrides.json';
import { overridesSchema } from './overridesSchema';
import { serializeReference } from './serializeReference';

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

function runBuild(entries, overrides = {}) {
  const dataset = psychonautWikiSchema.parse({ substances: entries.map(buildEntry) });
  return buildReference(
    { wikiEntries: dataset.substances, medicineList: { medicines: [], ambiguous_brands: [] } },
    overridesSchema.parse(overrides),
  );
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
        roas: [{ name: 'oral', dose: { units: 'mg', threshold: 5 } }],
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
    expect(parent.aliases).toEqual(['Exa']);
    expect(variant).toMatchObject({ name: 'Leaf', aliases: ['Root'] });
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

describe('the build fails on', () => {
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

test('the overrides file matches its schema', () => {
  expect(overridesSchema.safeParse(overridesJson).error).toBeUndefined();
});
