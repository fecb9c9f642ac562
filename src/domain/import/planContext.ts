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
  /** For each substance of the file's ingestions, a name that the file has for it. */
  namesByKey: Map<SubstanceKey, string>;
  /** The IDs of the ingestions whose time is floating. */
  floatingIds: Set<string>;
  counts: ReasonCounts;
}
