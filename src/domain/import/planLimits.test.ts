import { buildExperience, buildSnapshot } from '../../../test/builders';
import { buildBackupFile } from '../../../test/fixtures/backupFiles';
import { buildJournalFile, previewImport } from '../../../test/fixtures/importFiles';

function buildSnapshotOfSize(experienceCount) {
  const snapshot = buildSnapshot({ experiences: [buildExperience()] });
  return { ...snapshot, experiences: Array(experienceCount).fill(snapshot.experiences[0]) };
}

describe.each([
  ['an import', buildJournalFile([{}])],
  ['a restore', buildBackupFile({ experiences: [buildExperience()] })],
])('%s', (_description, file) => {
  test('can add experience 40,000', async () => {
    const plan = await previewImport(file, { snapshot: buildSnapshotOfSize(39_999) });
    expect(plan.experiences).toHaveLength(1);
  });

  test('is rejected if it would add experience 40,001', async () => {
    const plan = previewImport(file, { snapshot: buildSnapshotOfSize(40_000) });
    await expect(plan).rejects.toThrow('up to 40,000 experiences');
  });
});

test('rejects an experience over 1 MB and names its date', async () => {
  const ingestions = Array(34).fill({ notes: '語'.repeat(10_000) });
  await expect(previewImport(buildJournalFile([{ ingestions }]))).rejects.toThrow(
    'The experience of 2026-06-01 is larger than the limit of 1 MB.',
  );
});
