import type { Journal } from '../../src/domain/journal/journal';
import { MOOD_LEVELS, type MoodLevel, type MoodScale } from '../../src/domain/schemas/moodEntry';
import {
  addDays,
  getWeekday,
  listDatesEndingOn,
  type LocalDate,
} from '../../src/domain/time/localDate';
import { getLocalDate } from '../../src/domain/time/localTime';
import { assembleJournal } from './assembleJournal';
import { generateDailyLogs, ROUTINE_EXCLUSIONS } from './dailyLogs';
import { generateMoodEntry, generateOccurrence } from './generateRecords';
import { OCCASIONS, type Occasion } from './occasions';
import { createSeededRandom, type SeededRandom } from './seededRandom';

const SEED = 7;
const OPTIONAL_SCALES_SEED = 11;
const DAY_COUNT = 365;
const BREAK_DAY_INDEXES = { start: 200, end: 238 };
const BASELINE_SCORES: Record<MoodScale, number> = { mood: 3.7, sleep: 3.8, craving: 1.8 };
const MOOD_ENTRY_PROBABILITY = 0.92;
const OPTIONAL_LEVEL_PROBABILITY = 0.85;

interface SampleDay {
  date: LocalDate;
  occasion: Occasion | undefined;
}

function planDays(lastDate: LocalDate, random: SeededRandom): SampleDay[] {
  return listDatesEndingOn(lastDate, DAY_COUNT).map((date, dayIndex) => {
    const isInBreak = dayIndex >= BREAK_DAY_INDEXES.start && dayIndex < BREAK_DAY_INDEXES.end;
    const occasion = OCCASIONS.find(
      ({ weekdays, probability }) =>
        weekdays.includes(getWeekday(date)) && random.getFraction() < probability,
    );
    return { date, occasion: isInBreak ? undefined : occasion };
  });
}

function generateLevel(
  scale: MoodScale,
  days: readonly SampleDay[],
  dayIndex: number,
  random: SeededRandom,
): MoodLevel {
  const noise = 2 * random.getFraction() - 1;
  const offsets = [0, 1, 2].map(
    (daysAgo) => days[dayIndex - daysAgo]?.occasion?.levelOffsets[scale][daysAgo] ?? 0,
  );
  const score = offsets.reduce((sum, offset) => sum + offset, BASELINE_SCORES[scale] + noise);
  return MOOD_LEVELS.find((level) => score < level + 0.5) ?? 5;
}

/** Generates the year before `nowMs`, and one experience that is active at `nowMs`. */
export function generateSampleJournal(nowMs: number, timeZone: string): Journal {
  const random = createSeededRandom(SEED);
  const context = { random, timeZone };
  const days = planDays(addDays(getLocalDate(nowMs, timeZone), -1), random);

  // Yesterday has no occasion, because shortly after midnight the running experience starts then.
  const pastExperiences = days.slice(0, -1).flatMap(({ date, occasion }) => {
    if (occasion === undefined) {
      return [];
    }
    return generateOccurrence(occasion, date, context);
  });
  const scalesRandom = createSeededRandom(OPTIONAL_SCALES_SEED);
  const generateOptionalLevel = (scale: MoodScale, dayIndex: number): MoodLevel | undefined =>
    scalesRandom.getFraction() < OPTIONAL_LEVEL_PROBABILITY
      ? generateLevel(scale, days, dayIndex, scalesRandom)
      : undefined;
  const moodEntries = days
    .map(({ date }, dayIndex) => ({
      ...generateMoodEntry(date, generateLevel('mood', days, dayIndex, random), context),
      sleep: generateOptionalLevel('sleep', dayIndex),
      craving: generateOptionalLevel('craving', dayIndex),
    }))
    .filter(() => random.getFraction() < MOOD_ENTRY_PROBABILITY);
  const logDates = listDatesEndingOn(getLocalDate(nowMs, timeZone), DAY_COUNT);
  const experiences = [...pastExperiences, ...generateDailyLogs(logDates, nowMs, context)];
  const journal = assembleJournal({ experiences, moodEntries }, nowMs, context);
  const streakExcluded = [...ROUTINE_EXCLUSIONS, ...journal.settings.streakExcluded];
  return { ...journal, settings: { ...journal.settings, streakExcluded } };
}
