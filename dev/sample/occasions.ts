import type { Ingestion } from '../../src/domain/schemas/ingestion';
import type { MoodScale } from '../../src/domain/schemas/moodEntry';
import type { TimedNote } from '../../src/domain/schemas/timedNote';

export interface IngestionTemplate extends Pick<
  Ingestion,
  'route' | 'dose' | 'unit' | 'doseBasis'
> {
  substanceId: string;
  elapsedMinutes: number;
  isEstimate?: boolean;
  note?: string;
  customUnit?: Ingestion['customUnit'];
}

export interface ExperienceTemplate {
  titles: readonly string[];
  notes: readonly string[];
  ingestions: readonly IngestionTemplate[];
  timedNotes?: readonly (Pick<TimedNote, 'text' | 'intensity'> & { elapsedMinutes: number })[];
}

/** A kind of experience that recurs in the sample year. */
export interface Occasion extends ExperienceTemplate {
  /** 0 is Sunday. */
  weekdays: readonly number[];
  probability: number;
  startHour: number;
  /** Added to each scale on the day itself and on the following days. */
  levelOffsets: Record<MoodScale, readonly number[]>;
}

export const GLASS = { name: 'glass', amountPerUnit: 14 };
export const CUSTOM_SUBSTANCE_ID = 'sample-passionflower';

const COFFEE = {
  substanceId: 'caffeine',
  route: 'oral',
  dose: 95,
  unit: 'mg',
  isEstimate: true,
} as const;
const ESPRESSO = { substanceId: 'caffeine', route: 'oral', dose: 60, unit: 'mg' } as const;
const WINE = {
  substanceId: 'alcohol',
  route: 'oral',
  dose: 14,
  unit: 'g',
  doseBasis: 'ethanol',
  customUnit: { ...GLASS, count: 1 },
} as const;
const BEER = {
  substanceId: 'alcohol',
  route: 'oral',
  dose: 20,
  unit: 'g',
  doseBasis: 'ethanol',
} as const;
const CANNABIS = {
  substanceId: 'cannabis',
  route: 'smoked',
  dose: 3,
  unit: 'mg',
  doseBasis: 'THC',
  isEstimate: true,
} as const;
const CIGARETTE = {
  substanceId: 'nicotine',
  route: 'smoked',
  dose: 1,
  unit: 'mg',
  isEstimate: true,
} as const;

/** Substances that no occasion has, so that a journal of a fixed size has many different ones. */
export const RARE_DOSES: readonly Omit<IngestionTemplate, 'elapsedMinutes'>[] = [
  { substanceId: 'amphetamine', route: 'oral', dose: 10, unit: 'mg' },
  { substanceId: 'cocaine', route: 'insufflated', dose: null, unit: 'mg' },
  { substanceId: 'diazepam', route: 'oral', dose: 2.5, unit: 'mg' },
  { substanceId: 'ketamine', route: 'insufflated', dose: 15, unit: 'mg', isEstimate: true },
  { substanceId: 'kratom', route: 'oral', dose: 1.5, unit: 'g' },
  { substanceId: 'mdma', route: 'oral', dose: 40, unit: 'mg', isEstimate: true },
  { substanceId: 'melatonin', route: 'oral', dose: 0.5, unit: 'mg' },
  { substanceId: 'methylphenidate', route: 'oral', dose: 10, unit: 'mg' },
  { substanceId: 'modafinil', route: 'oral', dose: 50, unit: 'mg' },
  { substanceId: 'theanine', route: 'oral', dose: 100, unit: 'mg' },
];

export const RUNNING_EXPERIENCE: ExperienceTemplate = {
  titles: ['Dinner at home'],
  notes: ['Cooked properly for the first time this week.'],
  ingestions: [
    { ...COFFEE, elapsedMinutes: 0 },
    { ...WINE, elapsedMinutes: 66 },
  ],
  timedNotes: [
    { elapsedMinutes: 89, text: 'Relaxed, talkative. Switching to water.', intensity: 2 },
  ],
};

/** Rarest first, because a day takes the first occasion that occurs. */
export const OCCASIONS: readonly Occasion[] = [
  {
    titles: ['Day at the lake', 'Forest walk'],
    notes: ['Long day. Tired by the evening and asleep early.'],
    weekdays: [6],
    probability: 0.06,
    startHour: 11,
    levelOffsets: { mood: [0.6, -0.3], sleep: [0, -1.2], craving: [] },
    ingestions: [
      {
        substanceId: 'lsd',
        route: 'sublingual',
        dose: 75,
        unit: 'µg',
        isEstimate: true,
        elapsedMinutes: 0,
      },
    ],
    timedNotes: [
      { elapsedMinutes: 50, text: 'Restless, a little cold.', intensity: 1 },
      { elapsedMinutes: 170, text: 'Sat by the water for a long time.', intensity: 4 },
      { elapsedMinutes: 440, text: 'Hungry. Walking back.', intensity: 2 },
    ],
  },
  {
    titles: ['Birthday party', 'Concert', 'Night out', 'Housewarming'],
    notes: ['Stayed later than planned.', 'Loud, crowded. Took a taxi home.', ''],
    weekdays: [5, 6],
    probability: 0.17,
    startHour: 20,
    levelOffsets: { mood: [0.5, -1.4, -0.6], sleep: [0, -1.6, -0.5], craving: [1.6, 0.4, 1.1] },
    ingestions: [
      { ...BEER, elapsedMinutes: 0 },
      { ...BEER, elapsedMinutes: 70 },
      { ...CIGARETTE, elapsedMinutes: 105 },
      { ...WINE, elapsedMinutes: 150 },
    ],
  },
  {
    titles: ['Dinner with friends', 'Pub quiz', 'After work', 'Family dinner', 'Board games'],
    notes: ['Woke up at four and stayed awake.', '', ''],
    weekdays: [0, 4, 5, 6],
    probability: 0.2,
    startHour: 19,
    levelOffsets: { mood: [0.3, -0.7], sleep: [0, -0.8], craving: [1.2, 0.7, 0.5] },
    ingestions: [
      { ...WINE, elapsedMinutes: 0 },
      { ...WINE, elapsedMinutes: 55 },
    ],
  },
  {
    titles: ['Film night', 'Quiet evening', 'Listening to records'],
    notes: ['Foggy the next morning.', ''],
    weekdays: [0, 5, 6],
    probability: 0.22,
    startHour: 20,
    levelOffsets: { mood: [0.1, -0.5], sleep: [0, 0.1, -0.6], craving: [1.1, 0.9, 0.4] },
    ingestions: [{ ...CANNABIS, elapsedMinutes: 0 }],
  },
  {
    titles: ['Deadline', 'Early train', 'Long meeting'],
    notes: ['Jittery after the second one.', '', ''],
    weekdays: [1, 2, 3, 4],
    probability: 0.14,
    startHour: 7,
    levelOffsets: { mood: [-0.2], sleep: [-0.6, -0.5], craving: [0.6] },
    ingestions: [
      { ...COFFEE, elapsedMinutes: 0 },
      { ...ESPRESSO, elapsedMinutes: 300 },
    ],
  },
  {
    titles: ['Couldn’t sleep'],
    notes: [''],
    weekdays: [0, 1, 2],
    probability: 0.05,
    startHour: 22,
    levelOffsets: { mood: [-0.6], sleep: [-0.4, -1.6], craving: [] },
    ingestions: [
      {
        substanceId: CUSTOM_SUBSTANCE_ID,
        route: 'oral',
        dose: 20,
        unit: 'drops',
        elapsedMinutes: 0,
      },
    ],
  },
];
