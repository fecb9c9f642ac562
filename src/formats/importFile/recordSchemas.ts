import { z } from 'zod';
import { experienceSchema } from '../../domain/schemas/experience';
import { noteSchema } from '../../domain/schemas/fields';
import { moodEntrySchema, moodLevelSchema } from '../../domain/schemas/moodEntry';
import { recordListSchema } from '../jsonRecords';
import { createKeyNormalizer } from './keyAliases';

const NOTE_KEYS = ['note', 'notes', 'text', 'comment', 'comments', 'description'];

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
