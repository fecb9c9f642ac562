import { z } from 'zod';
import { createStep, type Migration } from './migration';

/** In version 1, a double tap could store two ingestions with one ID, and an edit then hit both. */
const distinctIngestionIdsStep = createStep(
  z.object({ ingestions: z.array(z.object({ id: z.string() })) }),
  (parent) => {
    const ids = parent.ingestions.map(({ id }) => id);
    if (new Set(ids).size === ids.length) {
      return parent;
    }
    const ingestions = parent.ingestions.map((ingestion, index) =>
      ids.indexOf(ingestion.id) === index
        ? ingestion
        : { ...ingestion, id: `${ingestion.id}-${index}` },
    );
    return { ...parent, ingestions };
  },
);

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

const doseFieldsSchema = z.object({
  substanceRef: z.object({ kind: z.string(), id: z.string() }),
  unit: z.string(),
});

const ingestionDoseBasisStep = createStep(
  z.object({ ingestions: z.array(doseFieldsSchema) }),
  (parent) => {
    const ingestions = parent.ingestions.map((ingestion) =>
      addDoseBasis(ingestion, `${ingestion.substanceRef.kind}:${ingestion.substanceRef.id}`),
    );
    const isUnchanged = ingestions.every((item, index) => item === parent.ingestions[index]);
    return isUnchanged ? parent : { ...parent, ingestions };
  },
);

const customUnitDoseBasisStep = createStep(
  z.object({ id: z.string(), customUnits: z.array(z.object({ unit: z.string() })) }),
  (preference) => ({
    ...preference,
    customUnits: preference.customUnits.map((item) => addDoseBasis(item, preference.id)),
  }),
);

const lastEditStep = createStep(
  z.object({ createdAt: z.string(), updatedAt: z.string() }),
  (experience) =>
    experience.updatedAt === experience.createdAt
      ? experience
      : { ...experience, version1UpdatedAt: experience.updatedAt },
);

export const VERSION_2_MIGRATION: Migration = {
  substancePreferences: [customUnitDoseBasisStep],
  experiences: [distinctIngestionIdsStep, ingestionDoseBasisStep, lastEditStep],
  drafts: [distinctIngestionIdsStep, ingestionDoseBasisStep],
};
