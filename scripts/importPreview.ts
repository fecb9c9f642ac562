// Prints what importing a file into an empty journal would add. Set TZ to choose the time zone,
// and BACKUP_PASSPHRASE to open an encrypted backup.

import { randomUUID } from 'node:crypto';
import { openAsBlob, statSync } from 'node:fs';
import { z } from 'zod';
import { createBlobSource } from '../dev/services/blobSource';
import type { ImportPlan } from '../src/domain/import/importPlan';
import { planImport } from '../src/domain/import/planImport';
import {
  COLUMN_FIELDS,
  DATE_FIELD_ORDERS,
  type ImportAnswers,
  type ImportQuestion,
  type NameMatch,
} from '../src/domain/import/questions';
import type { LabeledCount } from '../src/domain/import/reasons';
import { MIN_IMPORT_YEAR } from '../src/domain/import/timeLimits';
import { EMPTY_JOURNAL } from '../src/domain/journal/journal';
import { createSnapshot } from '../src/domain/journal/snapshot';
import { unitSchema } from '../src/domain/schemas/dose';
import { moodLevelSchema } from '../src/domain/schemas/moodEntry';
import { substanceKeySchema } from '../src/domain/schemas/substanceRef';
import { createCatalog, getSubstanceName } from '../src/domain/substances/catalog';
import { getSubstanceKey, type Substance } from '../src/domain/substances/substance';
import { PassphraseRequiredError } from '../src/formats/backup/backupErrors';
import { readFileContent } from '../src/formats/fileContent';
import { parseFile } from '../src/formats/parseFile';
import type { ByteSource } from '../src/lib/byteSource';
import { UserFacingError } from '../src/lib/userFacingError';

function createMapSchema<Value>(
  valueSchema: z.ZodType<Value>,
): z.ZodType<Map<string, Value | null>> {
  return z
    .record(z.string(), valueSchema.nullable())
    .transform((record) => new Map(Object.entries(record)));
}

const answersSchema = z
  .strictObject({
    columns: z.array(z.enum(COLUMN_FIELDS)),
    splitDose: z.enum(['oneCell', 'twoCells']),
    dateOrder: z.enum(DATE_FIELD_ORDERS),
    firstYear: z.int().min(MIN_IMPORT_YEAR),
    decimalSeparator: z.enum(['.', ',']),
    doseUnits: createMapSchema(unitSchema),
    unreadableRows: z.array(z.int()),
    substances: createMapSchema(substanceKeySchema),
    moodLevels: createMapSchema(moodLevelSchema),
  })
  .partial();

function parseAnswers(text: string): ImportAnswers {
  try {
    return answersSchema.parse(JSON.parse(text));
  } catch (cause) {
    const detail = cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);
    throw new UserFacingError(`ANSWERS is invalid. ${detail}`, { cause });
  }
}

async function openInputFile(path: string): Promise<ByteSource> {
  if (!statSync(path, { throwIfNoEntry: false })?.isFile()) {
    throw new UserFacingError(`There is no file at ${path}`);
  }
  return createBlobSource(await openAsBlob(path));
}

async function planFile(path: string, answers: ImportAnswers): Promise<ImportPlan> {
  const options = {
    nowMs: Date.now(),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    answers,
    passphrase: process.env.BACKUP_PASSPHRASE,
    createId: randomUUID,
    onProgress: (): void => {},
  };
  const content = await readFileContent(await openInputFile(path), options.onProgress);
  return planImport(await parseFile(content, options), createSnapshot(EMPTY_JOURNAL), options);
}

function describeSubstance(substance: Substance): object {
  return { key: getSubstanceKey(substance), name: substance.name };
}

function describeMatch({ name, ingestionCount, substance, candidates }: NameMatch): object {
  return {
    name,
    ingestionCount,
    substance: substance && describeSubstance(substance),
    candidates: candidates.map(describeSubstance),
  };
}

function describeQuestion({ isOpen, ...question }: ImportQuestion): object {
  if (question.kind !== 'substances') {
    return question;
  }
  const matches = question.matches.filter(({ candidates }) => candidates.length > 0);
  return { ...question, matches: matches.map(describeMatch) };
}

function indexByReason(counts: readonly LabeledCount[]): Record<string, number> {
  return Object.fromEntries(counts.map(({ reason, count }) => [reason, count]));
}

/** Leaves out IDs and creation times, so that every run prints the same text. */
function formatPlan(plan: ImportPlan): string {
  const { experiences, moodEntries, customSubstances } = plan.change.savedRecords;
  const catalog = createCatalog(customSubstances);
  const matches = plan.questions.find((question) => question.kind === 'substances')?.matches ?? [];
  const labels = plan.questions.find((question) => question.kind === 'moodLevels')?.labels ?? [];
  const report = {
    source: plan.source,
    dateRange: plan.dateRange,
    newCounts: plan.newCounts,
    experiences: experiences.map(({ title, notes, isFavorite, ingestions, timedNotes }) => ({
      title,
      notes,
      isFavorite,
      ingestions: ingestions.map((ingestion) => {
        const { id, substanceRef, ...fields } = ingestion;
        return { ...fields, substanceName: getSubstanceName(catalog, ingestion) };
      }),
      timedNotes: timedNotes.map(({ id, ...timedNote }) => timedNote),
    })),
    moodEntries: moodEntries
      .map(({ id, updatedAt, ...fields }) => fields)
      .sort((first, second) => first.date.localeCompare(second.date)),
    skipped: indexByReason(plan.skipped),
    adjusted: indexByReason(plan.adjusted),
    unknownSubstances: matches.flatMap(({ name, substance }) => (substance ? [] : name)).sort(),
    unassignedMoodLabels: labels.flatMap(({ level, ...label }) => (level ? [] : label)),
    nameMatches: matches.map(describeMatch),
    openQuestions: plan.questions.filter(({ isOpen }) => isOpen).map(describeQuestion),
  };
  return JSON.stringify(report, null, 2);
}

async function printPreview([
  path,
  answersText = '{}',
  ...extraArguments
]: readonly string[]): Promise<void> {
  if (path === undefined || extraArguments.length > 0) {
    throw new UserFacingError('Usage: npm run -s import:preview -- FILE [ANSWERS]');
  }
  console.log(formatPlan(await planFile(path, parseAnswers(answersText))));
}

printPreview(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof UserFacingError ? error.message : error);
  if (error instanceof PassphraseRequiredError) {
    console.error('Set BACKUP_PASSPHRASE.');
  }
  process.exitCode = 1;
});
