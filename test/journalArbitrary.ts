import fc from 'fast-check';
import { SUBSTANCE_GROUPS } from '../src/domain/schemas/customSubstance';
import { MAX_DOSE, UNITS } from '../src/domain/schemas/dose';
import { RATINGS } from '../src/domain/schemas/experience';
import { MOOD_LEVELS } from '../src/domain/schemas/moodEntry';
import { ROUTES } from '../src/domain/schemas/route';
import { SUBSTANCE_COLORS } from '../src/domain/schemas/substancePreference';
import { INTENSITIES } from '../src/domain/schemas/timedNote';
import { getSubstanceKey } from '../src/domain/substances/substance';
import { MINUTE_MS } from '../src/domain/time/durations';
import { addDays } from '../src/domain/time/localDate';
import { toIsoInstant } from '../src/domain/time/localTime';
import {
  buildCustomSubstance,
  buildExperience,
  buildMoodEntry,
  buildTimedNote,
  getReferenceSubstance,
  NOW,
} from './builders';

const TEXT_PARTS = [...'a1 µé😀"\'\\,;=+-@\t\r\n', '\r\n'];

const createText = (maxLength, minLength = 0) =>
  fc.string({ unit: fc.constantFrom(...TEXT_PARTS), minLength, maxLength });

const date = fc.nat(2000).map((dayCount) => addDays('2027-01-08', -dayCount));
const time = fc
  .tuple(fc.nat(3_000_000), fc.constantFrom('Europe/Berlin', 'America/St_Johns'))
  .map(([minuteCount, zone]) => toIsoInstant(Date.parse(NOW) - minuteCount * MINUTE_MS, zone));
const unit = fc.constantFrom(...UNITS);
const dose = fc.oneof(
  fc.constantFrom(1.125, 1500, 0.1 + 0.2, 1.5e-7),
  fc.double({ min: 0.001, max: MAX_DOSE, noNaN: true }),
);
const customUnitFields = {
  name: fc.constantFrom('pill', '-½ cup'),
  amountPerUnit: fc.option(dose),
};

const customSubstance = fc
  .record({
    name: fc.constantFrom('Chamomile', '=Blend', 'Tee, grün'),
    defaultUnit: unit,
    group: fc.constantFrom(null, ...SUBSTANCE_GROUPS),
    totalDuration: fc.constantFrom(null, { min: 1, max: 2.5, unit: 'hours' }),
  })
  .map(buildCustomSubstance);

const moodEntry = fc
  .record({
    date,
    mood: fc.constantFrom(...MOOD_LEVELS),
    tags: fc.array(createText(12, 1), { maxLength: 10 }),
    note: createText(40),
  })
  .map(buildMoodEntry);

const timedNote = fc
  .record({ time, text: createText(40), intensity: fc.constantFrom(null, ...INTENSITIES) })
  .map(buildTimedNote);

function createExperienceArbitrary(substance) {
  const ingestion = fc.record({
    substance,
    route: fc.constantFrom(...ROUTES),
    dose: fc.option(dose),
    unit,
    customUnit: fc.option(fc.record({ ...customUnitFields, count: dose })),
    isEstimate: fc.boolean(),
    time,
    note: createText(40),
  });
  return fc
    .record({
      title: createText(40),
      notes: createText(40),
      rating: fc.constantFrom(null, ...RATINGS),
      isFavorite: fc.boolean(),
      createdAt: time,
      importedFrom: fc.constantFrom(null, 'Daylio'),
      ingestions: fc.array(ingestion, { minLength: 1, maxLength: 4 }),
      timedNotes: fc.array(timedNote, { maxLength: 3 }),
    })
    .map(buildExperience);
}

/** Generates the arguments of `buildJournal`, with text and numbers that are hard to serialize. */
export const journalArbitrary = fc
  .uniqueArray(customSubstance, { selector: ({ name }) => name, maxLength: 3 })
  .chain((customSubstances) => {
    const referenceSubstances = ['LSD', 'Cannabis', 'Alcohol'].map(getReferenceSubstance);
    const substances = [...referenceSubstances, ...customSubstances];
    const substanceKeys = substances.map(getSubstanceKey);
    const preferences = substanceKeys.map((key) =>
      fc.record({
        id: fc.constant(key),
        color: fc.constantFrom(...SUBSTANCE_COLORS),
        customUnits: fc.array(fc.record({ id: fc.uuid(), ...customUnitFields, unit }), {
          maxLength: 2,
        }),
      }),
    );
    return fc.record({
      customSubstances: fc.constant(customSubstances),
      experiences: fc.array(createExperienceArbitrary(fc.constantFrom(...substances))),
      moodEntries: fc.uniqueArray(moodEntry, { selector: (entry) => entry.date }),
      substancePreferences: fc.tuple(...preferences),
      settings: fc.record({
        disclaimerAcceptedAt: time,
        streakExcluded: fc.subarray(substanceKeys),
        soberSince: fc.option(date),
        defaultUnit: unit,
        appearance: fc.constantFrom('system', 'light', 'dark'),
        weekStart: fc.constantFrom('region', 'monday', 'sunday'),
      }),
    });
  });
