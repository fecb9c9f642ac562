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

export const ROUTINE_EXCLUSIONS = [
  'reference:nicotine',
  'reference:sertraline',
  'reference:levothyroxine',
] as const;

const EARLIER_SERTRALINE_DOSE = 50;
const DOSE_CHANGE_MONTH_DAY = '11-12';
const MISSED_MEDICATION_PROBABILITY = 0.04;
const VAPE_COUNTS = { firstDay: 16, lastDay: 9 };
const VAPE_SPAN_MINUTES = 780;

function planMedicines(sertralineDose: number): IngestionTemplate[] {
  return [
    { ...SERTRALINE, dose: sertralineDose, elapsedMinutes: 0 },
    { ...LEVOTHYROXINE, elapsedMinutes: 0 },
  ];
}

function planVapes(vapeCount: number, random: SeededRandom): IngestionTemplate[] {
  return Array.from({ length: vapeCount }, (_, index) => ({
    ...VAPE,
    elapsedMinutes:
      45 + Math.round((index * VAPE_SPAN_MINUTES) / vapeCount) + random.getInteger(30),
  }));
}

function planCoffees(coffeeCount: number, random: SeededRandom): IngestionTemplate[] {
  return [20, 370].slice(0, coffeeCount).map((minutes) => ({
    ...COFFEE,
    elapsedMinutes: minutes + random.getInteger(20),
  }));
}

/** `progress` runs from 0 on the first day to 1 on the last. */
function planEverydayDoses(progress: number, random: SeededRandom): IngestionTemplate[] {
  const { firstDay, lastDay } = VAPE_COUNTS;
  const vapeCount = Math.round(firstDay + (lastDay - firstDay) * progress) + random.getInteger(4);
  const vapeDoses = planVapes(vapeCount, random);
  return [...planCoffees(1 + random.getInteger(2), random), ...vapeDoses];
}

/** Leaves out the doses after `nowMs`, and returns no record if none is left. */
function generateLog(
  date: LocalDate,
  listTemplates: () => IngestionTemplate[],
  nowMs: number,
  context: GenerationContext,
): Experience[] {
  const { random, timeZone } = context;
  const startMs = toInstantMs(date, { hour: 7, minute: 15 + 5 * random.getInteger(7) }, timeZone);
  const ingestions = listTemplates()
    .filter(({ elapsedMinutes }) => startMs + elapsedMinutes * MINUTE_MS <= nowMs)
    .map((template) => generateIngestion(template, startMs, context));
  const record = createEmptyExperience(random.createId(), toIsoInstant(startMs, timeZone));
  return ingestions.length === 0 ? [] : [{ ...record, kind: 'dailyLog', ingestions }];
}

/** Generates the log of each of `dates`, with missed days, a dose change and falling use. */
export function generateDailyLogs(
  dates: readonly LocalDate[],
  nowMs: number,
  context: GenerationContext,
): Experience[] {
  const { random } = context;
  const doseChangeIndex = dates.findIndex((date) => date.endsWith(DOSE_CHANGE_MONTH_DAY));
  return dates.flatMap((date, dayIndex) => {
    const dose = dayIndex < doseChangeIndex ? EARLIER_SERTRALINE_DOSE : SERTRALINE.dose;
    const medicines =
      random.getFraction() < MISSED_MEDICATION_PROBABILITY ? [] : planMedicines(dose);
    const progress = dayIndex / (dates.length - 1);
    return generateLog(
      date,
      () => [...medicines, ...planEverydayDoses(progress, random)],
      nowMs,
      context,
    );
  });
}

/** Generates a log of 24 doses for each of `dates`, stored in the order of their times. */
export function generateHeavyLogs(
  dates: readonly LocalDate[],
  nowMs: number,
  context: GenerationContext,
): Experience[] {
  const { random } = context;
  const listTemplates = (): IngestionTemplate[] =>
    [...planMedicines(SERTRALINE.dose), ...planCoffees(2, random), ...planVapes(20, random)].sort(
      (first, second) => first.elapsedMinutes - second.elapsedMinutes,
    );
  return dates.flatMap((date) => generateLog(date, listTemplates, nowMs, context));
}
