import {
  buildJournalFile,
  previewImport,
  readImportFixture,
} from '../../../test/fixtures/importFiles';

/** Previews an ingestion of two of the unit with ID 1. */
function previewUnits(customUnits, ingestion = {}) {
  const ingestions = [{ dose: 2, customUnitId: 1, ...ingestion }];
  return previewImport(buildJournalFile([{ ingestions }], customUnits));
}

test('reads "0.5 mg" of a 200 mg unit as 100 mg', async () => {
  expect((await previewImport(readImportFixture('journal-legacy.json'))).ingestions).toMatchObject([
    {
      dose: 100,
      unit: 'mg',
      customUnit: { name: 'tablet', amountPerUnit: 200, count: 0.5 },
      note: 'With water\n\nPharmacy tablets',
    },
  ]);
});

test('expands every component of a nested mixture', async () => {
  expect((await previewImport(readImportFixture('journal-modern.json'))).ingestions).toMatchObject([
    { substanceName: 'Caffeine', dose: 80, unit: 'mg', isEstimate: false },
    { substanceName: 'Theanine', dose: 0.6, unit: 'g', isEstimate: true },
  ]);
});

test('never defaults the unit of a component to mg', async () => {
  const plan = await previewUnits([
    { id: 1, doseComponents: [{ substanceName: 'LSD', amount: 50 }] },
  ]);
  expect(plan.ingestions).toMatchObject([{ dose: 100, unit: 'other' }]);
});

test('keeps the count of a unit of unknown strength', async () => {
  const plan = await previewUnits([
    { id: 1, substanceName: 'Cannabis', unit: 'puff', originalUnit: 'mg' },
  ]);
  expect(plan.ingestions).toMatchObject([
    { dose: null, customUnit: { name: 'puff', amountPerUnit: null, count: 2 } },
  ]);
});

test('reads a unit without content as a custom substance', async () => {
  const plan = await previewUnits([{ id: 1, name: 'Valerian tea', unit: 'ml' }], {
    substanceName: null,
  });
  expect(plan.ingestions).toMatchObject([
    { substanceName: 'Valerian tea', dose: 2, unit: 'mL', customUnit: null },
  ]);
});

test('imports an unknown dose when the unit was deleted', async () => {
  expect((await previewUnits([])).ingestions).toMatchObject([
    { substanceName: 'Caffeine', dose: null, note: 'Logged as 2 of a deleted unit' },
  ]);
});

test('counts a dose that has neither a unit nor a name', async () => {
  expect((await previewUnits([], { substanceName: null })).skipped).toMatchObject([
    { reason: 'emptyExperience', count: 1 },
    { reason: 'unnamedIngestion', count: 1 },
  ]);
});

test('imports an unknown dose for a unit that contains itself', async () => {
  const plan = await previewUnits([
    { id: 1, unit: 'scoop', doseComponents: [{ customUnitId: 1, dose: 1 }] },
  ]);
  expect(plan.ingestions).toMatchObject([{ dose: null, note: 'Logged as 2 scoop' }]);
});

test('imports an unknown dose for a unit that doubles at each of 40 levels', async () => {
  const mixtures = Array.from({ length: 40 }, (_, index) => ({
    id: index + 1,
    doseComponents: Array(2).fill({ customUnitId: index + 2, dose: 1 }),
  }));
  const plan = await previewUnits([...mixtures, { id: 41, name: 'Sugar', unit: 'g' }]);
  expect(plan.ingestions).toMatchObject([{ dose: null }]);
});
