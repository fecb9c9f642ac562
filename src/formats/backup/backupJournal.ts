import { z } from 'zod';
import type { Journal } from '../../domain/journal/journal';
import { customSubstanceSchema } from '../../domain/schemas/customSubstance';
import { experienceSchema } from '../../domain/schemas/experience';
import { moodEntrySchema } from '../../domain/schemas/moodEntry';
import { settingsSchema } from '../../domain/schemas/settings';
import { substancePreferenceSchema } from '../../domain/schemas/substancePreference';
import { flatMapInBatches, type ProgressListener } from '../../lib/progress';
import { UserFacingError } from '../../lib/userFacingError';
import { quoteValue } from '../fields/requireField';

const journalSchema = z.object({
  /** Validated in batches, because they are most of a backup. */
  experiences: z.array(z.unknown()),
  moodEntries: z.array(moodEntrySchema),
  customSubstances: z.array(customSubstanceSchema),
  substancePreferences: z.array(substancePreferenceSchema),
  settings: settingsSchema,
});

/** Returns the validated value, or rejects the backup with the path of its first invalid field. */
export function requireBackupValue<Output>(
  schema: z.ZodType<Output>,
  json: unknown,
  path: readonly PropertyKey[] = [],
): Output {
  const result = schema.safeParse(json);
  if (result.success) {
    return result.data;
  }
  const [fieldPath] = result.error.issues.map((issue) => [...path, ...issue.path].join('.'));
  throw new UserFacingError(`This backup is damaged: “${fieldPath}” can’t be read.`);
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

export async function parseBackupJournal(
  json: unknown,
  onProgress: ProgressListener,
): Promise<Journal> {
  const { settings, ...collections } = requireBackupValue(journalSchema, json, ['journal']);
  const experiences = await flatMapInBatches(
    collections.experiences,
    (record, index) => [
      requireBackupValue(experienceSchema, record, ['journal', 'experiences', index]),
    ],
    onProgress,
  );
  const records = { ...collections, experiences };
  Object.values(records).forEach(assertUniqueIds);
  return { ...records, settings };
}
