import { z } from 'zod';
import { idSchema } from './fields';

/** Where an ingestion is stored. `dailyLog` is the log of the ingestion's own journal date. */
export const entryTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('dailyLog') }),
  z.object({ kind: z.literal('newExperience') }),
  z.object({ kind: z.literal('experience'), experienceId: idSchema }),
]);
export type EntryTarget = z.infer<typeof entryTargetSchema>;
