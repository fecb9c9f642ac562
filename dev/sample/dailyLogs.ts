import { createEmptyExperience } from '../../src/domain/journal/experienceDraft';
import type { Experience } from '../../src/domain/schemas/experience';
import { MINUTE_MS } from '../../src/domain/time/durations';
import type { LocalDate } from '../../src/domain/time/localDate';
import { toInstantMs, toIsoInstant } from '../../src/domain/time/localTime';
import { generateIngestion, type GenerationContext } from './generateRecords';
import type { IngestionTemplate } from './occasions';
import type { SeededRandom } from './seededRandom';

export const PUFF = { name: 'puff', amountPerUnit: null };

export const SERTRALINE = {
  substanceId: 'sertraline',
  route: 'oral',
  dose: 100,
  unit: 'mg',
} as const;
export const LEVOTHYROXINE = {
  substanceId: 'levothyroxine',
  route: 'oral',
  dose: 50,
  unit: 'µg',
} as const;
export const COFFEE = { substanceId: 'caffeine', route: 'oral', dose: 95, unit: 'mg' } as const;
export const VAPE = {
  substanceId: 'nicotine',
  route: 'inhaled',
  dose: null,
  unit: 'mg',
  customUnit: { ...PUFF, count: 5 },
} as const;

const EARLIER_SERTRALINE_DOSE = 50;
const DOSE_CHANGE_MONTH_DAY = '11-12';
const MISSED_MEDICATION_PROBABILITY = 0.04;
const VAPE_COUNTS = { firstDay: 16, lastDay: 9 };
const VAPE_SPAN_MINUTES = 780;

/** `progress` runs from 0 on the first day to 1 on the last. */
function planEverydayDoses(progress: number, random: SeededRandom): IngestionTemplate[] {
  const { firstDay, lastDay } = VAPE_COUNTS;
  const vapeCount = Math.round(firstDay + (lastDay - firstDay) * progress) + random.getInteger(4);
  const vapeDoses = Array.from({ length: vapeCount }, (_, index) => ({
    ...VAPE,
    elapsedMinutes:
      45 + Math.round((index * VAPE_SPAN_MINUTES) / vapeCount) + random.getInteger(30),
  }));
  const coffeeDoses = [20, 370].slice(0, 1 + random.getInteger(2)).map((minutes) => ({
    ...COFFEE,
    elapsedMinutes: minutes + random.getInteger(20),
  }));
  return [...coffeeDoses, ...vapeDoses];
}

/** Generates the log of each of `dates`, without the doses after `nowMs`. */
export function generateDailyLogs(
  dates: readonly LocalDate[],
  nowMs: number,
  context: GenerationContext,
): Experience[] {
  const { random, timeZone } = context;
  const doseChangeIndex = dates.findIndex((date) => date.endsWith(DOSE_CHANGE_MONTH_DAY));
  return dates
    .map((date, dayIndex): Experience => {
      const dose = dayIndex < doseChangeIndex ? EARLIER_SERTRALINE_DOSE : SERTRALINE.dose;
      const medicines =
        random.getFraction() < MISSED_MEDICATION_PROBABILITY
          ? []
          : [{ ...SERTRALINE, dose }, LEVOTHYROXINE];
      const startMs = toInstantMs(
        date,
        { hour: 7, minute: 15 + 5 * random.getInteger(7) },
        timeZone,
      );
      const ingestions = [
        ...medicines.map((medicine) => ({ ...medicine, elapsedMinutes: 0 })),
        ...planEverydayDoses(dayIndex / (dates.length - 1), random),
      ]
        .filter(({ elapsedMinutes }) => startMs + elapsedMinutes * MINUTE_MS <= nowMs)
        .map((template) => generateIngestion(template, startMs, context));
      const record = createEmptyExperience(random.createId(), toIsoInstant(startMs, timeZone));
      return { ...record, kind: 'dailyLog', ingestions };
    })
    .filter(({ ingestions }) => ingestions.length > 0);
}
