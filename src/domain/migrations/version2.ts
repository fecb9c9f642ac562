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

/** Version 1 showed these units as an ingredient. The table does not follow reference updates. */
const IMPLIED_DOSE_BASES = new Map([
  ['reference:alcohol g', 'ethanol'],
  ['reference:cannabis mg', 'THC'],
  ['reference:psilocybin-mushrooms mg', 'psilocybin'],
]);

/** Returns `record` itself if its unit implied no ingredient. */
function addDoseBasis(record: { unit: string }, substanceKey: string): object {
  const doseBasis = IMPLIED_DOSE_BASES.get(`${substanceKey} ${record.unit}`);
  return doseBasis === undefined ? record : { ...record, doseBasis };
}

const doseFieldsSchema = z.looseObject({
  substanceRef: z.looseObject({ kind: z.string(), id: z.string() }),
  unit: z.string(),
});

function addIngestionDoseBasis(ingestion: z.infer<typeof doseFieldsSchema>): object {
  const { kind, id } = ingestion.substanceRef;
  return addDoseBasis(ingestion, `${kind}:${id}`);
}

const ingestionDoseBasisStep = z
  .looseObject({ ingestions: z.array(doseFieldsSchema) })
  .refine(({ ingestions }) => ingestions.some((item) => addIngestionDoseBasis(item) !== item))
  .transform((parent) => ({ ...parent, ingestions: parent.ingestions.map(addIngestionDoseBasis) }));

const customUnitDoseBasisStep = z
  .looseObject({ id: z.string(), customUnits: z.array(z.looseObject({ unit: z.string() })) })
  .refine(({ id, customUnits }) => customUnits.some((item) => addDoseBasis(item, id) !== item))
  .transform((preference) => ({
    ...preference,
    customUnits: preference.customUnits.map((item) => addDoseBasis(item, preference.id)),
  }));

export const VERSION_2_MIGRATION: Migration = {
  substancePreferences: [customUnitDoseBasisStep],
  experiences: [distinctIngestionIdsStep, ingestionDoseBasisStep],
  drafts: [distinctIngestionIdsStep, ingestionDoseBasisStep],
};
