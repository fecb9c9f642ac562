// Prints what importing a file into an empty journal would add. Set TZ to choose the time zone,
// and BACKUP_PASSPHRASE to open an encrypted backup.

import { randomUUID } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import type { ImportPlan } from '../src/domain/import/importPlan';
import { planImport } from '../src/domain/import/planImport';
import type { LabeledCount } from '../src/domain/import/reasons';
import { EMPTY_JOURNAL } from '../src/domain/journal/journal';
import { createSnapshot } from '../src/domain/journal/snapshot';
import { PassphraseRequiredError } from '../src/formats/backup/backupErrors';
import { FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTE_COUNT } from '../src/formats/limits';
import { parseFile } from '../src/formats/parseFile';
import { UserFacingError } from '../src/lib/userFacingError';

function readInputFile(path: string): Uint8Array {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (stats === undefined || stats.isDirectory()) {
    throw new UserFacingError(`There is no file at ${path}`);
  }
  if (stats.size > MAX_FILE_BYTE_COUNT) {
    throw new UserFacingError(FILE_TOO_LARGE_MESSAGE);
  }
  return readFileSync(path);
}

async function planFile(path: string): Promise<ImportPlan> {
  const nowMs = Date.now();
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const onProgress = (): void => {};
  const passphrase = process.env.BACKUP_PASSPHRASE;
  const importedFile = await parseFile(readInputFile(path), {
    nowMs,
    timeZone,
    passphrase,
    onProgress,
  });
  return planImport(importedFile, createSnapshot(EMPTY_JOURNAL), {
    nowMs,
    timeZone,
    createId: randomUUID,
    levelsByMoodLabel: new Map(),
    onProgress,
  });
}

function indexByReason(counts: readonly LabeledCount[]): Record<string, number> {
  return Object.fromEntries(counts.map(({ reason, count }) => [reason, count]));
}

/** Leaves out IDs and creation times, so that every run prints the same text. */
function formatPlan(plan: ImportPlan): string {
  const { experiences, moodEntries } = plan.change.savedRecords;
  const report = {
    source: plan.source,
    dateRange: plan.dateRange,
    newCounts: plan.newCounts,
    experiences: experiences.map(({ title, notes, isFavorite, ingestions, timedNotes }) => ({
      title,
      notes,
      isFavorite,
      ingestions: ingestions.map(({ id, substanceRef, ...ingestion }) => ingestion),
      timedNotes: timedNotes.map(({ id, ...timedNote }) => timedNote),
    })),
    moodEntries: moodEntries
      .map(({ date, mood, tags, note }) => ({ date, mood, tags, note }))
      .sort((first, second) => first.date.localeCompare(second.date)),
    skipped: indexByReason(plan.skipped),
    adjusted: indexByReason(plan.adjusted),
    unknownSubstances: plan.unknownSubstances,
    unassignedMoodLabels: plan.moodLabels.map(({ label, entryCount }) => ({ label, entryCount })),
  };
  return JSON.stringify(report, null, 2);
}

async function printPreview([path, ...extraArguments]: readonly string[]): Promise<void> {
  if (path === undefined || extraArguments.length > 0) {
    throw new UserFacingError('Usage: npm run -s import:preview -- FILE');
  }
  console.log(formatPlan(await planFile(path)));
}

printPreview(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof UserFacingError ? error.message : error);
  if (error instanceof PassphraseRequiredError) {
    console.error('Set BACKUP_PASSPHRASE.');
  }
  process.exitCode = 1;
});
