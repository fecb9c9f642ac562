import { DEFAULT_SETTINGS, type Journal } from '../../src/domain/journal/journal';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time/durations';
import { getLocalDate, toIsoInstant } from '../../src/domain/time/localTime';
import { PUFF } from './dailyLogs';
import { CUSTOM_SUBSTANCE, generateExperience, type GenerationContext } from './generateRecords';
import { generateGoals } from './goals';
import { GLASS, RUNNING_EXPERIENCE } from './occasions';
import { generatePins } from './pins';

const RUNNING_EXPERIENCE_AGE_MS = 125 * MINUTE_MS;
const BACKUP_AGE_MS = 12 * DAY_MS;

/** Adds the substances, the settings and one experience that is active at `nowMs`. */
export function assembleJournal(
  { experiences, moodEntries }: Pick<Journal, 'experiences' | 'moodEntries'>,
  nowMs: number,
  context: GenerationContext,
): Journal {
  const { random, timeZone } = context;
  const runningExperience = generateExperience(
    RUNNING_EXPERIENCE,
    nowMs - RUNNING_EXPERIENCE_AGE_MS,
    context,
  );

  return {
    experiences: [...experiences, { ...runningExperience, rating: null }],
    moodEntries,
    customSubstances: [CUSTOM_SUBSTANCE],
    pins: generatePins(nowMs, context),
    substancePreferences: [
      {
        id: 'reference:alcohol',
        color: 'indigo',
        customUnits: [{ id: random.createId(), ...GLASS, unit: 'g', doseBasis: 'ethanol' }],
      },
      { id: 'reference:caffeine', color: 'orange', customUnits: [] },
      { id: 'reference:cannabis', color: 'green', customUnits: [] },
      {
        id: 'reference:nicotine',
        color: 'pink',
        customUnits: [{ id: random.createId(), ...PUFF, unit: 'mg' }],
      },
      { id: 'reference:sertraline', color: 'blue', customUnits: [] },
      { id: 'reference:levothyroxine', color: 'teal', customUnits: [] },
    ],
    goals: generateGoals(getLocalDate(nowMs, timeZone)),
    revisionShards: [],
    settings: {
      ...DEFAULT_SETTINGS,
      ageConfirmed: true,
      lastBackupAt: toIsoInstant(nowMs - BACKUP_AGE_MS, timeZone),
      disclaimerAcceptedAt: toIsoInstant(nowMs, timeZone),
      streakExcluded: ['reference:caffeine', `custom:${CUSTOM_SUBSTANCE.id}`],
    },
  };
}
