import { z } from 'zod';
import type { Journal } from '../../src/domain/journal/journal';
import type { Experience } from '../../src/domain/schemas/experience';
import { MOOD_LEVELS } from '../../src/domain/schemas/moodEntry';
import { addDays, listDatesEndingOn } from '../../src/domain/time/localDate';
import { getLocalDate } from '../../src/domain/time/localTime';
import type { ClockService } from '../../src/services/services';
import { assembleJournal } from './assembleJournal';
import { generateHeavyLogs, ROUTINE_EXCLUSIONS } from './dailyLogs';
import { generateMoodEntry, generateOccurrence } from './generateRecords';
import {
  OCCASIONS,
  RARE_DOSES,
  RUNNING_EXPERIENCE,
  type IngestionTemplate,
  type Occasion,
} from './occasions';
import { createSeededRandom, type SeededRandom } from './seededRandom';

export const journalSizeSchema = z.enum(['small', 'large', 'heavy']);
export type JournalSize = z.infer<typeof journalSizeSchema>;

/** Each day also has one mood entry, and in the heavy journal a log of 24 doses. */
const JOURNAL_SIZES = {
  small: { experienceCount: 500, ingestionCount: 2_500, dayCount: 365 },
  large: { experienceCount: 5_000, ingestionCount: 25_000, dayCount: 3_650 },
  heavy: { experienceCount: 500, ingestionCount: 2_500, dayCount: 3_650 },
};

const DEFAULT_SEED = 11;
const MAX_SENTENCE_COUNT = 12;
const RARE_DOSE_PROBABILITY = 0.15;
const INGESTION_NOTE_PROBABILITY = 0.2;
const MAX_ELAPSED_MINUTES = 300;
const SENTENCES = OCCASIONS.flatMap(({ notes }) => notes).filter((note) => note !== '');

function generateNotes(random: SeededRandom): string {
  const sentenceCount = random.getInteger(MAX_SENTENCE_COUNT + 1);
  return Array.from({ length: sentenceCount }, () => random.pickItem(SENTENCES)).join(' ');
}

function generateLaterIngestion(occasion: Occasion, random: SeededRandom): IngestionTemplate {
  const doses = random.getFraction() < RARE_DOSE_PROBABILITY ? RARE_DOSES : occasion.ingestions;
  return {
    ...random.pickItem(doses),
    elapsedMinutes: 1 + random.getInteger(MAX_ELAPSED_MINUTES),
    note: random.getFraction() < INGESTION_NOTE_PROBABILITY ? random.pickItem(SENTENCES) : '',
  };
}

/** Picks `occasionCount` occasions, and adds ingestions until there are `ingestionCount`. */
function generateOccasions(
  occasionCount: number,
  ingestionCount: number,
  random: SeededRandom,
): Occasion[] {
  const occasions = Array.from({ length: occasionCount }, () => {
    const occasion = random.pickItem(OCCASIONS);
    return { ...occasion, notes: [generateNotes(random)], ingestions: [...occasion.ingestions] };
  });
  const initialCount = occasions.flatMap(({ ingestions }) => ingestions).length;
  for (let count = initialCount; count < ingestionCount; count += 1) {
    const occasion = random.pickItem(occasions);
    occasion.ingestions.push(generateLaterIngestion(occasion, random));
  }
  return occasions;
}

function compareCreationTimes(first: Experience, second: Experience): number {
  return Date.parse(first.createdAt) - Date.parse(second.createdAt);
}

/** Generates a journal with exactly the counts of `size`. One experience is active now. */
export function generateSizedJournal(
  size: JournalSize,
  clock: ClockService,
  seed = DEFAULT_SEED,
): Journal {
  const { experienceCount, ingestionCount, dayCount } = JOURNAL_SIZES[size];
  const random = createSeededRandom(seed);
  const context = { random, timeZone: clock.getTimeZone() };
  const today = getLocalDate(clock.getNowMs(), context.timeZone);
  const dates = listDatesEndingOn(addDays(today, -1), dayCount);
  // An experience that starts late yesterday could have an ingestion in the future.
  const startDates = dates.slice(0, -1);

  const experiences = generateOccasions(
    experienceCount - 1,
    ingestionCount - RUNNING_EXPERIENCE.ingestions.length,
    random,
  )
    .map((occasion) => generateOccurrence(occasion, random.pickItem(startDates), context))
    .sort(compareCreationTimes);
  const moodEntries = dates.map((date) => ({
    ...generateMoodEntry(date, random.pickItem(MOOD_LEVELS), context),
    sleep: random.pickItem(MOOD_LEVELS),
    craving: random.pickItem(MOOD_LEVELS),
  }));
  const journal = assembleJournal({ experiences, moodEntries }, clock.getNowMs(), context);
  if (size !== 'heavy') {
    return journal;
  }
  const logs = generateHeavyLogs(listDatesEndingOn(today, dayCount), clock.getNowMs(), context);
  const streakExcluded = [...ROUTINE_EXCLUSIONS, ...journal.settings.streakExcluded];
  return {
    ...journal,
    experiences: [...journal.experiences, ...logs].sort(compareCreationTimes),
    settings: { ...journal.settings, streakExcluded },
  };
}
