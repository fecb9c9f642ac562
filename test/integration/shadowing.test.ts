import { searchSubstances } from '../../src/domain/substances/search';
import { buildCustomSubstance, buildExperience, buildSnapshot } from '../builders';
import { previewRestore } from '../fixtures/backupFiles';
import { previewImport } from '../fixtures/importFiles';

const totalDuration = { min: 20, max: 30, unit: 'hours' };
const zoloft = buildCustomSubstance({ id: 'zoloft', name: 'Zoloft', totalDuration });

const CUSTOM_JOURNAL = {
  customSubstances: [zoloft],
  substancePreferences: [{ id: 'custom:zoloft', color: 'pink', customUnits: [] }],
  experiences: [buildExperience({ ingestions: [{ substance: zoloft }] })],
};
const ENTRY_JOURNAL = {
  experiences: [buildExperience({ ingestions: [{ substance: 'Sertraline' }] })],
};

function searchKeys(journal, query) {
  return searchSubstances(buildSnapshot(journal), query).map(({ substanceKey }) => substanceKey);
}

async function importName(name, journal) {
  const text = `Date,Substance,Dose\n2026-03-25,${name},50 mg\n`;
  const { ingestions } = await previewImport(text, { snapshot: buildSnapshot(journal) });
  return ingestions[0].substanceRef;
}

async function restoreBackup(backup, journal) {
  return (await previewRestore(backup, journal)).journal;
}

function listIngestionKeys({ ingestions }) {
  return ingestions.map(({ substanceKey }) => substanceKey);
}

describe('search', () => {
  test.each(['sertraline', 'zoloft', 'lustral'])(
    'for "%s" finds only the custom Zoloft',
    (query) => {
      expect(searchKeys(CUSTOM_JOURNAL, query)).toEqual(['custom:zoloft']);
    },
  );

  test('also finds an entry that has ingestions of its own', () => {
    expect(searchKeys({ ...ENTRY_JOURNAL, customSubstances: [zoloft] }, 'zoloft')).toEqual([
      'custom:zoloft',
      'reference:sertraline',
    ]);
  });
});

describe('an import', () => {
  test.each(['Sertraline', 'Zoloft', 'Lustral'])('adds %s to the custom Zoloft', async (name) => {
    expect(await importName(name, CUSTOM_JOURNAL)).toEqual({ kind: 'custom', id: 'zoloft' });
  });

  test.each(['Sertraline', 'morning pill'])('adds %s to the renamed entry', async (name) => {
    const substancePreferences = [
      { id: 'reference:sertraline', name: 'Morning pill', color: 'red', customUnits: [] },
    ];
    expect(await importName(name, { substancePreferences })).toEqual({
      kind: 'reference',
      id: 'sertraline',
    });
  });
});

describe('a restore', () => {
  test('adds the doses of the entry to the custom Zoloft', async () => {
    expect(listIngestionKeys(await restoreBackup(ENTRY_JOURNAL, CUSTOM_JOURNAL))).toEqual([
      'custom:zoloft',
      'custom:zoloft',
    ]);
  });

  test('adds the doses of a custom Zoloft to a logged entry', async () => {
    expect(listIngestionKeys(await restoreBackup(CUSTOM_JOURNAL, ENTRY_JOURNAL))).toEqual([
      'reference:sertraline',
      'reference:sertraline',
    ]);
  });

  test('gives that entry the duration of the custom Zoloft', async () => {
    const { catalog } = await restoreBackup(CUSTOM_JOURNAL, ENTRY_JOURNAL);
    expect(catalog.get('reference:sertraline').totalDuration).toEqual(totalDuration);
  });

  test('keeps a custom substance with the name of an entry in an empty journal', async () => {
    const customSubstances = [buildCustomSubstance({ name: 'Sertraline' })];
    expect((await restoreBackup({ customSubstances }, {})).customSubstances).toEqual(
      customSubstances,
    );
  });
});
