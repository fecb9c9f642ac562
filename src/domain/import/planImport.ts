import type { JournalChange, JournalRecords } from '../journal/journal';
import type { JournalSnapshot } from '../journal/snapshot';
import type { ProgressListener } from '../progress';
import type { MoodLevel } from '../schemas/moodEntry';
import type { LocalDate } from '../time/localDate';
import { toIsoInstant } from '../time/localTime';
import { splitProgress } from './batches';
import type { ImportedJournal } from './importedJournal';
import type { PlanContext } from './planContext';
import { planExperiences } from './planExperiences';
import { planMoodEntries, type MoodLabel } from './planMoodEntries';
import { listAdjusted, listSkipped, type LabeledCount } from './reasons';
import { createSubstanceMatcher } from './substanceMatcher';

type NewRecords = Omit<JournalRecords, 'substancePreferences'>;

interface PlanOptions {
  nowMs: number;
  createId: () => string;
  /** The user's assignments, keyed by `MoodLabel.label`. */
  levelsByMoodLabel: ReadonlyMap<string, MoodLevel>;
  onProgress: ProgressListener;
}

export interface ImportPlan {
  source: string;
  /** Only inserts records. */
  change: JournalChange & { savedRecords: NewRecords };
  /** The span of the new records, or null if there are none. */
  dateRange: { startDate: LocalDate; endDate: LocalDate } | null;
  newCounts: { experiences: number; ingestions: number; moodEntries: number };
  skipped: LabeledCount[];
  /** What is imported, but merged, moved to a note or shortened. */
  adjusted: LabeledCount[];
  /** The names that become custom substances. */
  unknownSubstances: string[];
  /** Most frequent first. A date is skipped while one of its labels has no level. */
  moodLabels: MoodLabel[];
}

function getDateRange({ experiences, moodEntries }: NewRecords): ImportPlan['dateRange'] {
  // A planned time has the offset of the snapshot's zone, so it starts with its local date.
  const dates = new Set(moodEntries.map(({ date }) => date));
  for (const { ingestions } of experiences) {
    ingestions.forEach(({ time }) => dates.add(time.slice(0, 10)));
  }
  const sortedDates = [...dates].sort();
  const startDate = sortedDates.at(0);
  const endDate = sortedDates.at(-1);
  return startDate === undefined || endDate === undefined ? null : { startDate, endDate };
}

/** Decides what `imported` adds to `snapshot`. Modifies neither, so it can be run again. */
export async function planImport(
  imported: ImportedJournal,
  snapshot: JournalSnapshot,
  { nowMs, createId, levelsByMoodLabel, onProgress }: PlanOptions,
): Promise<ImportPlan> {
  const importedAt = toIsoInstant(nowMs, snapshot.timeZone);
  const context: PlanContext = {
    snapshot,
    source: imported.source,
    nowMs,
    importedAt,
    createId,
    levelsByMoodLabel,
    substanceMatcher: createSubstanceMatcher(snapshot.customSubstances, createId, importedAt),
    counts: { ...imported.counts },
  };
  const [onExperienceProgress, onMoodProgress] = splitProgress(
    onProgress,
    imported.experiences.length,
    imported.moodEntries.length,
  );
  const experiences = await planExperiences(imported.experiences, context, onExperienceProgress);
  const { moodEntries, moodLabels } = await planMoodEntries(
    imported.moodEntries,
    context,
    onMoodProgress,
  );
  const customSubstances = context.substanceMatcher.createdSubstances;
  const savedRecords = { experiences, moodEntries, customSubstances };
  return {
    source: imported.source,
    change: { savedRecords },
    dateRange: getDateRange(savedRecords),
    newCounts: {
      experiences: experiences.length,
      ingestions: experiences.reduce((sum, { ingestions }) => sum + ingestions.length, 0),
      moodEntries: moodEntries.length,
    },
    skipped: listSkipped(context.counts),
    adjusted: listAdjusted(context.counts),
    unknownSubstances: customSubstances.map(({ name }) => name).sort(),
    moodLabels,
  };
}
