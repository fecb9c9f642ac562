import { z } from 'zod';
import { idSchema, instantSchema } from './fields';

const itemKindSchema = z.enum([
  'ingestion',
  'timedNote',
  'title',
  'notes',
  'rating',
  'favorite',
  'moodEntry',
  'customSubstance',
  'preference',
  'goal',
  'pin',
  'setting',
]);
export type ItemKind = z.infer<typeof itemKindSchema>;

/** The experience and time with which an entry was imported: see fingerprints.ts. */
const originSchema = z.object({
  experienceId: idSchema,
  time: instantSchema,
  isSubstanceCorrected: z.literal(true).optional(),
  isAmountCorrected: z.literal(true).optional(),
});
export type Origin = z.infer<typeof originSchema>;

const revisionLogSchema = z.object({
  kind: itemKindSchema,
  id: idSchema,
  /** Oldest first. The last is the current one. */
  revisions: z.array(z.string()).min(1),
  isDeleted: z.literal(true).optional(),
  /** Set once an imported entry has been corrected, moved or deleted. */
  origin: originSchema.optional(),
});
export type RevisionLog = z.infer<typeof revisionLogSchema>;

/** Compiled, because each launch validates every record. */
export const revisionShardSchema = z.compile(
  z.object({ id: idSchema, logs: z.array(revisionLogSchema) }),
);
export type RevisionShard = z.infer<typeof revisionShardSchema>;
