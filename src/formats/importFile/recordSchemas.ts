import { z } from 'zod';
import { experienceSchema } from '../../domain/schemas/experience';
import { noteSchema } from '../../domain/schemas/fields';
import { moodEntrySchema, moodLevelSchema } from '../../domain/schemas/moodEntry';
import { recordListSchema } from '../jsonRecords';

const NOTE_KEYS = ['note', 'notes', 'text', 'comment', 'comments', 'description'];

function foldKey(key: string): string {
  return key.toLowerCase().replace(/[\s_-]/g, '');
}

/**
 * Returns a function that adds to a JSON object each field that it has only under an alias or in
 * another spelling: `Notes` becomes `note`. An unknown key is ignored, so its value would be lost.
 */
function createKeyNormalizer(
  aliasesByField: Record<string, readonly string[]>,
): (json: unknown) => unknown {
  const fieldsByFoldedKey = new Map(
    Object.entries(aliasesByField).flatMap(([field, aliases]) =>
      [field, ...aliases].map((key) => [foldKey(key), field]),
    ),
  );
  const isField = (key: string): boolean => key in aliasesByField;

  return (json) => {
    if (typeof json !== 'object' || json === null || Object.keys(json).every(isField)) {
      return json;
    }
    const renamedEntries = Object.entries(json).map(([key, value]) => [
      fieldsByFoldedKey.get(foldKey(key)) ?? key,
      value,
    ]);
    return { ...Object.fromEntries(renamedEntries), ...json };
  };
}

export const normalizeFileKeys = createKeyNormalizer({
  version: [],
  experiences: ['experience'],
  moods: ['mood', 'moodEntries'],
});

export const fileSchema = z.object({
  version: z.literal([1, '1'], 'It must be 1, the only version that this app reads.'),
  experiences: recordListSchema,
  moods: recordListSchema,
});

export const normalizeExperienceKeys = createKeyNormalizer({
  title: ['name'],
  notes: NOTE_KEYS,
  ingestions: [],
});

export const fileExperienceSchema = z.compile(
  z.object({
    title: experienceSchema.shape.title.nullish(),
    notes: noteSchema.nullish(),
    ingestions: z.array(z.unknown()).min(1, 'An experience needs at least one ingestion.'),
  }),
);

export const normalizeIngestionKeys = createKeyNormalizer({
  substance: ['substanceName'],
  route: ['roa'],
  dose: ['dosage', 'amount'],
  unit: ['units'],
  time: [],
  isEstimate: ['estimate', 'estimated'],
  note: NOTE_KEYS,
});

export const fileIngestionSchema = z.compile(
  z.object({
    substance: z.string(),
    route: z.string().nullish(),
    dose: z.union([z.number(), z.string()], 'This must be a number.').nullish(),
    unit: z.string().nullish(),
    time: z.string(),
    isEstimate: z.boolean().nullish(),
    note: noteSchema.nullish(),
  }),
);

export const normalizeMoodKeys = createKeyNormalizer({
  date: [],
  mood: [],
  tags: [],
  note: NOTE_KEYS,
});

export const fileMoodSchema = z.object({
  date: z.string(),
  mood: z.preprocess((mood) => (typeof mood === 'string' ? Number(mood) : mood), moodLevelSchema),
  tags: moodEntrySchema.shape.tags.nullish(),
  note: noteSchema.nullish(),
});
