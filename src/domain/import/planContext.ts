import type { JournalSnapshot } from '../journal/snapshot';
import type { MoodLevel } from '../schemas/moodEntry';
import type { SubstanceKey } from '../schemas/substanceRef';
import type { ImportAnswers } from './questions';
import type { ReasonCounts } from './reasons';
import type { SubstanceMatcher } from './substanceMatcher';

/** The inputs and accumulators that the steps of one `planImport` call share. */
export interface PlanContext {
  snapshot: JournalSnapshot;
  source: string;
  nowMs: number;
  timeZone: string;
  /** `nowMs` in its stored form. */
  importedAt: string;
  createId: () => string;
  answers: ImportAnswers;
  /** The user's answers, over the parser's suggestions. */
  levelsByMoodLabel: ReadonlyMap<string, MoodLevel | null>;
  substanceMatcher: SubstanceMatcher;
  /** For each substance of the new ingestions, a name that the file has for it. */
  namesBySavedKey: Map<SubstanceKey, string>;
  counts: ReasonCounts;
}
