import { z } from 'zod';
import type { Migration } from './migration';

/** In version 1, a double tap could store two ingestions with one ID, and an edit then hit both. */
const distinctIngestionIdsStep = z
  .looseObject({ ingestions: z.array(z.looseObject({ id: z.string() })) })
  .refine(({ ingestions }) => new Set(ingestions.map(({ id }) => id)).size < ingestions.length)
  .transform((parent) => ({
    ...parent,
    ingestions: parent.ingestions.map((ingestion, index) =>
      parent.ingestions.findIndex(({ id }) => id === ingestion.id) === index
        ? ingestion
        : { ...ingestion, id: `${ingestion.id}-${index}` },
    ),
  }));

export const VERSION_2_MIGRATION: Migration = {
  experiences: [distinctIngestionIdsStep],
  drafts: [distinctIngestionIdsStep],
};
