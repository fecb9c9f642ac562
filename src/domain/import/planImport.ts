import { splitProgress, type ProgressListener } from '../../lib/progress';
import { EMPTY_JOURNAL } from '../journal/journal';
import { toJournal, type JournalSnapshot } from '../journal/snapshot';
import { createJournalCopy } from '../merge/journalCopy';
import { mergeJournal, type MergeChange } from '../merge/mergeJournal';
import { planRestore } from '../restore/planRestore';
import { toSubstanceKey, type SubstanceKey } from '../schemas/substanceRef';
import { getPreference } from '../substances/preferences';
import { getSubstanceKey } from '../substances/substance';
import { excludeNewMedications } from '../substances/usageType';
import { toIsoInstant } from '../time/localTime';
import type { ImportedFile, ImportedJournal } from './importedJournal';
import { summarizeMerge, type ImportPlan } from './importPlan';
import type { PlanContext } from './planContext';
import { planExperiences } from './planExperiences';
import { assertWithinLimits } from './planLimits';
import { planMoodEntries } from './planMoodEntries';
import type { ImportAnswers } from './questions';
import { createSubstanceMatcher } from './substanceMatcher';

interface PlanOptions {
  nowMs: number;
  timeZone: string;
  createId: () => string;
  answers: ImportAnswers;
  onProgress: ProgressListener;
}

/** Adds what each substance of the new ingestions needs: its record, color and streak exclusion. */
function addSubstances(
  change: MergeChange,
  { substanceColors }: ImportedJournal,
  { namesByKey, substanceMatcher, snapshot }: PlanContext,
): MergeChange {
  const savedKeys = new Set<SubstanceKey>();
  for (const { ingestions } of change.savedRecords.experiences) {
    ingestions.forEach(({ substanceRef }) => savedKeys.add(toSubstanceKey(substanceRef)));
  }
  const customSubstances = substanceMatcher.newSubstances.filter((substance) =>
    savedKeys.has(getSubstanceKey(substance)),
  );
  const substancePreferences = [...namesByKey].flatMap(([key, name]) => {
    const color = substanceColors?.get(name);
    const hasColor = snapshot.substancePreferences.some(({ id }) => id === key);
    return color === undefined || hasColor || !savedKeys.has(key)
      ? []
      : { ...getPreference(snapshot.substancePreferences, key), color };
  });
  return {
    ...excludeNewMedications(change, snapshot, [...savedKeys]),
    savedRecords: { ...change.savedRecords, customSubstances, substancePreferences },
  };
}

/** Returns what `importedFile` changes in `snapshot`. Modifies neither argument. */
export async function planImport(
  importedFile: ImportedFile,
  snapshot: JournalSnapshot,
  options: PlanOptions,
): Promise<ImportPlan> {
  if ('backup' in importedFile) {
    return planRestore(importedFile.backup, snapshot, options);
  }
  const { nowMs, timeZone, createId, answers } = options;
  const importedAt = toIsoInstant(nowMs, timeZone);
  const matchOptions = { snapshot, answers, createId, importedAt };
  const ingestions = importedFile.experiences.flatMap((experience) => experience.ingestions);
  const context: PlanContext = {
    ...matchOptions,
    source: importedFile.source,
    nowMs,
    timeZone,
    levelsByMoodLabel: new Map([
      ...(importedFile.suggestedMoodLevels ?? []),
      ...(answers.moodLevels ?? []),
    ]),
    substanceMatcher: createSubstanceMatcher(ingestions, matchOptions),
    namesByKey: new Map(),
    floatingIds: new Set(),
    counts: { ...importedFile.counts },
  };
  const [onConvertProgress, onMergeProgress] = splitProgress(options.onProgress, 2, 1);
  const [onExperienceProgress, onMoodProgress] = splitProgress(
    onConvertProgress,
    importedFile.experiences.length,
    importedFile.moodEntries.length,
  );
  const experiences = await planExperiences(
    importedFile.experiences,
    context,
    onExperienceProgress,
  );
  const { moodEntries, questions: moodQuestions } = await planMoodEntries(
    importedFile.moodEntries,
    context,
    onMoodProgress,
  );

  const { counts, floatingIds, substanceMatcher } = context;
  const stored = toJournal(snapshot);
  const incoming = { ...EMPTY_JOURNAL, experiences, moodEntries };
  const merge = await mergeJournal(
    { stored: createJournalCopy(stored), incoming: createJournalCopy(incoming) },
    { answers, createId, floatingIds, onProgress: onMergeProgress },
  );
  const change = addSubstances(merge.change, importedFile, context);
  assertWithinLimits(change, stored);
  const summary = summarizeMerge(merge, { kind: 'import', snapshot, incoming, counts });
  return {
    ...summary,
    kind: 'import',
    source: importedFile.source,
    change,
    questions: [
      ...(importedFile.questions ?? []),
      ...substanceMatcher.questions,
      ...moodQuestions,
      ...summary.questions,
    ],
  };
}
