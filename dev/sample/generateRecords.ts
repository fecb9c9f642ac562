import { createEmptyExperience } from '../../src/domain/journal/experienceDraft';
import type { CustomSubstance } from '../../src/domain/schemas/customSubstance';
import type { Experience } from '../../src/domain/schemas/experience';
import type { Ingestion } from '../../src/domain/schemas/ingestion';
import type { MoodEntry, MoodLevel } from '../../src/domain/schemas/moodEntry';
import { createCatalog } from '../../src/domain/substances/catalog';
import { getSubstanceRef, type Substance } from '../../src/domain/substances/substance';
import { MINUTE_MS } from '../../src/domain/time/durations';
import type { LocalDate } from '../../src/domain/time/localDate';
import { toInstantMs, toIsoInstant } from '../../src/domain/time/localTime';
import {
  CUSTOM_SUBSTANCE_ID,
  type ExperienceTemplate,
  type IngestionTemplate,
  type Occasion,
} from './occasions';
import type { SeededRandom } from './seededRandom';

export interface GenerationContext {
  random: SeededRandom;
  timeZone: string;
}

export const CUSTOM_SUBSTANCE: CustomSubstance = {
  id: CUSTOM_SUBSTANCE_ID,
  name: 'Passionflower',
  defaultUnit: 'drops',
  group: null,
  totalDuration: null,
  createdAt: '2026-01-01T12:00:00+00:00',
};

const CATALOG = createCatalog([CUSTOM_SUBSTANCE]);

const MOOD_TEXTS: Record<MoodLevel, { tags: string[]; notes: string[] }> = {
  1: { tags: ['tired', 'anxious', 'headache'], notes: ['Stayed in bed until noon.', ''] },
  2: { tags: ['tired', 'anxious', 'work'], notes: ['Slept badly.', 'Flat all day.', '', ''] },
  3: { tags: ['work', 'tired', 'chores', 'family'], notes: ['An ordinary day.', '', '', ''] },
  4: {
    tags: ['slept well', 'exercise', 'work', 'friends'],
    notes: ['Long walk after work. Clear head all day.', 'Got a lot done.', '', '', ''],
  },
  5: {
    tags: ['friends', 'slept well', 'outdoors', 'music'],
    notes: ['Laughed a lot.', 'Outside from morning to evening.', '', ''],
  },
};

function getSubstance(substanceId: string): Substance {
  const substance = CATALOG.get(`reference:${substanceId}`) ?? CATALOG.get(`custom:${substanceId}`);
  if (substance === undefined) {
    throw new Error(`substanceId "${substanceId}" is not in the catalog`);
  }
  return substance;
}

export function generateIngestion(
  { substanceId, elapsedMinutes, ...fields }: IngestionTemplate,
  startMs: number,
  { random, timeZone }: GenerationContext,
): Ingestion {
  const substance = getSubstance(substanceId);
  return {
    id: random.createId(),
    substanceRef: getSubstanceRef(substance),
    substanceName: substance.name,
    customUnit: null,
    isEstimate: false,
    time: toIsoInstant(startMs + elapsedMinutes * MINUTE_MS, timeZone),
    note: '',
    ...fields,
  };
}

export function generateExperience(
  template: ExperienceTemplate,
  startMs: number,
  context: GenerationContext,
): Experience {
  const { random, timeZone } = context;
  const getTime = (elapsedMinutes: number): string =>
    toIsoInstant(startMs + elapsedMinutes * MINUTE_MS, timeZone);
  const timedNotes = template.timedNotes ?? [];
  return {
    ...createEmptyExperience(random.createId(), getTime(0)),
    title: random.pickItem(template.titles),
    notes: random.pickItem(template.notes),
    rating: random.pickItem([null, null, 2, 3, 4] as const),
    isFavorite: random.getFraction() < 0.06,
    ingestions: template.ingestions.map((ingestion) =>
      generateIngestion(ingestion, startMs, context),
    ),
    timedNotes: timedNotes.map(({ elapsedMinutes, ...fields }) => ({
      id: random.createId(),
      time: getTime(elapsedMinutes),
      ...fields,
    })),
  };
}

export function generateOccurrence(
  occasion: Occasion,
  date: LocalDate,
  context: GenerationContext,
): Experience {
  const startTime = { hour: occasion.startHour, minute: 5 * context.random.getInteger(12) };
  return generateExperience(occasion, toInstantMs(date, startTime, context.timeZone), context);
}

export function generateMoodEntry(
  date: LocalDate,
  mood: MoodLevel,
  { random, timeZone }: GenerationContext,
): MoodEntry {
  const { tags, notes } = MOOD_TEXTS[mood];
  return {
    id: random.createId(),
    date,
    mood,
    tags: tags.filter(() => random.getFraction() < 0.35),
    note: random.pickItem(notes),
    updatedAt: toIsoInstant(toInstantMs(date, { hour: 22, minute: 0 }, timeZone), timeZone),
  };
}
