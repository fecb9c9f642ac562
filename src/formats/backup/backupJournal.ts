import { z } from 'zod';
import { readCollections, RECORD_SCHEMAS, type Journal } from '../../domain/journal/journal';
import { migrateValue } from '../../domain/migrations/migrateValue';
import { settingsSchema } from '../../domain/schemas/settings';
import { requireValidData } from '../../lib/parseResult';
import { flatMapInBatches, type ProgressListener } from '../../lib/progress';
import { UserFacingError } from '../../lib/userFacingError';
import { quoteValue } from '../fields/requireField';

const recordsSchema = z.array(z.unknown());

/** What a backup of any version holds. A collection that was added later can be absent. */
const journalSchema = z.looseObject({
  experiences: recordsSchema,
  moodEntries: recordsSchema,
  customSubstances: recordsSchema,
  substancePreferences: recordsSchema,
});

/** Returns the validated value, or rejects the backup with the path of its first invalid field. */
export function requireBackupValue<Output>(
  schema: z.ZodType<Output>,
  json: unknown,
  path: readonly PropertyKey[] = [],
): Output {
  return requireValidData(
    schema.safeParse(json),
    (issue) => `This backup is damaged: “${[...path, ...issue.path].join('.')}” can’t be read.`,
  );
}

function assertUniqueIds(records: readonly { id: string }[]): void {
  const seenIds = new Set<string>();
  for (const { id } of records) {
    if (seenIds.has(id)) {
      throw new UserFacingError(
        `This backup is damaged: two records have the ID ${quoteValue(id)}.`,
      );
    }
    seenIds.add(id);
  }
}

/** Migrates a journal of `version`, and validates it. */
export async function parseBackupJournal(
  json: unknown,
  version: number,
  onProgress: ProgressListener,
): Promise<Journal> {
  const journal = requireBackupValue(journalSchema, json, ['journal']);
  const settings = requireBackupValue(
    settingsSchema,
    migrateValue('settings', journal.settings, version),
    ['journal', 'settings'],
  );
  const collections = await readCollections(async (name) => {
    const path = ['journal', name];
    const records = await flatMapInBatches(
      requireBackupValue(recordsSchema.default([]), journal[name], path),
      (record, index) => [
        requireBackupValue(RECORD_SCHEMAS[name], migrateValue(name, record, version), [
          ...path,
          index,
        ]),
      ],
      // The experiences are most of a backup.
      name === 'experiences' ? onProgress : () => {},
    );
    assertUniqueIds(records);
    return records;
  });
  return { ...collections, settings };
}
