import type { Journal } from '../journal/journal';
import type { Experience } from '../schemas/experience';
import type { Ingestion } from '../schemas/ingestion';
import type { MoodEntry, MoodLevel } from '../schemas/moodEntry';
import type { Route } from '../schemas/route';
import type { SubstanceColor } from '../schemas/substancePreference';
import type { TimedNote } from '../schemas/timedNote';
import type { ImportQuestion } from './questions';
import type { ReasonCounts } from './reasons';

// A parser returns valid doses, units, routes and dates. Text lengths, tag counts, time ranges,
// substance names and duplicates are left to `planImport`.

export interface ImportedTime {
  timeMs: number;
  /** The local offset that the file states, such as `-05:00`. Without one, the phone's zone applies. */
  timeZone?: string;
  /** True if the file states only a clock time, so that `timeMs` depends on the phone's zone. */
  isFloating?: boolean;
}

export interface ImportedDose extends Pick<
  Ingestion,
  'dose' | 'unit' | 'customUnit' | 'isEstimate'
> {
  /** Null if the file says that the dose has none. If absent, the substance's name decides. */
  doseBasis?: string | null;
}

export interface ImportedIngestion
  extends ImportedTime, ImportedDose, Pick<Ingestion, 'substanceName' | 'note'> {
  /** Null takes the substance's only route, if it has one. */
  route: Route | null;
}

export interface ImportedTimedNote extends ImportedTime, Pick<TimedNote, 'text' | 'intensity'> {}

export interface ImportedExperience extends Pick<Experience, 'title' | 'notes' | 'isFavorite'> {
  isDailyLog?: boolean;
  ingestions: ImportedIngestion[];
  timedNotes: ImportedTimedNote[];
}

export interface ImportedMoodEntry extends Pick<
  MoodEntry,
  'date' | 'sleep' | 'craving' | 'tags' | 'note'
> {
  /** A level, or a label whose level the file does not state. */
  mood: MoodLevel | string;
  /** Orders the entries of one date, earliest first. Equal keys keep their order. */
  sortKey: number;
}

/** The content of a file, independent of its format and of the stored journal. */
export interface ImportedJournal {
  /** The name of the app or format, as the user sees it. */
  source: string;
  experiences: ImportedExperience[];
  moodEntries: ImportedMoodEntry[];
  /** The numbers of records that the parser skipped or adjusted. */
  counts: ReasonCounts;
  /** In the order in which they are asked. */
  questions?: ImportQuestion[];
  /** By label. Each applies until the user chooses another level. */
  suggestedMoodLevels?: ReadonlyMap<string, MoodLevel>;
  /** By substance name. */
  substanceColors?: ReadonlyMap<string, SubstanceColor>;
}

/** The app's own backup needs no conversion: it holds stored records. */
export type ImportedFile = ImportedJournal | { backup: Journal };
