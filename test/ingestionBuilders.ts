import { toSubstanceKey } from '../src/domain/schemas/substanceRef';
import { createSubstanceLog } from '../src/features/ingestion/substanceLog';
import { buildExperience, buildIngestion, buildSnapshot } from './builders';

export const PILL = { id: 'pill', name: 'pill', amountPerUnit: 20, unit: 'mg' };
export const LOGGED_PILLS = {
  dose: 30,
  customUnit: { name: 'pill', amountPerUnit: 20, count: 1.5 },
};

/** `ingestions` holds the arguments of `buildIngestion`, which default to `substance`. */
export function buildSubstanceLog(
  substance,
  { ingestions = [], customUnits = [], settings, countryCode = 'US' } = {},
) {
  const identity = buildIngestion({ substance });
  const journal = buildSnapshot({
    experiences: ingestions.map((fields) =>
      buildExperience({ ingestions: [{ substance, ...fields }] }),
    ),
    customSubstances: typeof substance === 'string' ? [] : [substance],
    substancePreferences: [
      { id: toSubstanceKey(identity.substanceRef), color: 'indigo', customUnits },
    ],
    settings,
  });
  return createSubstanceLog(journal, identity, { countryCode });
}

/** Returns the dose fields of `count` custom units. Their strength is in mg, or unknown. */
export function buildCount(count, name, amountPerUnit = null) {
  return {
    dose: amountPerUnit && count * amountPerUnit,
    customUnit: { name, amountPerUnit, count },
  };
}

export function buildEthanol(grams) {
  return { dose: grams, unit: 'g', doseBasis: 'ethanol' };
}

/** Returns ingestions of `substance`, and a journal in which it has the fields of `preference`. */
export function buildDoses(substance, doses, preference = {}) {
  const id = toSubstanceKey(buildIngestion({ substance }).substanceRef);
  return {
    ingestions: doses.map((fields) => buildIngestion({ substance, ...fields })),
    journal: buildSnapshot({
      substancePreferences: [{ id, color: 'indigo', customUnits: [], ...preference }],
    }),
  };
}
