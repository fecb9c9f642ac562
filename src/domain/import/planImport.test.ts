import { buildSnapshot } from '../../../test/builders';
import {
  buildJournalFile,
  previewImport,
  readImportFixture,
} from '../../../test/fixtures/importFiles';
import { applyChange } from '../journal/snapshot';
import { hasChanges } from './importPlan';

const file = readImportFixture('import-file.json');

test('summarizes the new records', async () => {
  expect(await previewImport(file)).toMatchObject({
    source: 'JSON file',
    dateRange: { startDate: '2026-11-02', endDate: '2026-12-06' },
    newCounts: { experiences: 2, ingestions: 3, moodEntries: 1 },
    customSubstances: [{ name: 'Chamomile' }],
    skipped: [],
  });
});

test('adds nothing when a file is imported twice', async () => {
  const snapshot = applyChange(buildSnapshot(), (await previewImport(file)).change);
  const plan = await previewImport(file, { snapshot });
  expect(hasChanges(plan)).toBe(false);
});

test('reports progress after each batch of parsing and of planning', async () => {
  const onProgress = jest.fn();
  await previewImport(buildJournalFile(Array(500).fill({})), { onProgress });
  const percentages = onProgress.mock.calls.map(([fraction]) => Math.round(fraction * 100));
  expect(percentages).toEqual([50, 100, 33, 67, 83, 100]);
});
