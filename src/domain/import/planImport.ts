import { splitProgress, type ProgressListener } from '../../lib/progress';
import type { JournalSnapshot } from '../journal/snapshot';
import type { MoodLevel } from '../schemas/moodEntry';
import { toIsoInstant } from '../time/localTime';
import type { ImportedFile } from './importedJournal';
import { summarizePlan, type ImportPlan } from './importPlan';
import type { PlanContext } from './planContext';
import { planExperiences } from './planExperiences';
import { assertWithinLimits } from './planLimits';
import { planMoodEntries } from './planMoodEntries';
import { planRestore } from './planRestore';
import { createSubstanceMatcher } from './substanceMatcher';

interface PlanOptions {
  nowMs: number;
  timeZone: string;
  createId: () => string;
  /** The user's assignments, keyed by `MoodLabel.label`. */
  levelsByMoodLabel: ReadonlyMap<string, MoodLevel>;
  onProgress: ProgressListener;
}

/** Returns the records that `importedFile` adds to `snapshot`. Modifies neither argument. */
export async function planImport(
  importedFile: ImportedFile,
  snapshot: JournalSnapshot,
  { nowMs, timeZone, createId, levelsByMoodLabel, onProgress }: PlanOptions,
): Promise<ImportPlan> {
  if ('backup' in importedFile) {
    return planRestore(importedFile.backup, snapshot, createId);
  }
  const importedAt = toIsoInstant(nowMs, timeZone);
  const context: PlanContext = {
    snapshot,
    source: importedFile.source,
    nowMs,
    timeZone,
    importedAt,
    createId,
    levelsByMoodLabel,
    substanceMatcher: createSubstanceMatcher(snapshot, createId, importedAt),
    counts: { ...importedFile.counts },
  };
  const [onExperienceProgress, onMoodProgress] = splitProgress(
    onProgress,
    importedFile.experiences.length,
    importedFile.moodEntries.length,
  );
  const experiences = await planExperiences(
    importedFile.experiences,
    context,
    onExperienceProgress,
  );
  const { moodEntries, moodLabels } = await planMoodEntries(
    importedFile.moodEntries,
    context,
    onMoodProgress,
  );
  const customSubstances = context.substanceMatcher.createdSubstances;
  const savedRecords = { experiences, moodEntries, customSubstances, substancePreferences: [] };
  assertWithinLimits(savedRecords, snapshot);
  return {
    kind: 'import',
    source: importedFile.source,
    change: { savedRecords },
    ...summarizePlan(savedRecords, context.counts),
    unknownSubstances: customSubstances.map(({ name }) => name).sort(),
    moodLabels,
  };
}
