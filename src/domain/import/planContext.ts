import type { JournalSnapshot } from '../journal/snapshot';
import type { MoodLevel } from '../schemas/moodEntry';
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
  levelsByMoodLabel: ReadonlyMap<string, MoodLevel>;
  substanceMatcher: SubstanceMatcher;
  counts: ReasonCounts;
}
