import { splitProgress, type ProgressListener } from '../../lib/progress';
import { EMPTY_RECORDS } from '../journal/journal';
import type { JournalSnapshot } from '../journal/snapshot';
import type { SubstancePreference } from '../schemas/substancePreference';
import { getPreference } from '../substances/preferences';
import { getSubstanceKey } from '../substances/substance';
import { excludeNewMedications } from '../substances/usageType';
import { toIsoInstant } from '../time/localTime';
import type { ImportedFile, ImportedJournal } from './importedJournal';
import { summarizePlan, type ImportPlan } from './importPlan';
import type { PlanContext } from './planContext';
import { planExperiences } from './planExperiences';
import { assertWithinLimits } from './planLimits';
import { planMoodEntries } from './planMoodEntries';
import { planRestore } from './planRestore';
import type { ImportAnswers } from './questions';
import { createSubstanceMatcher } from './substanceMatcher';

interface PlanOptions {
  nowMs: number;
  timeZone: string;
  createId: () => string;
  answers: ImportAnswers;
  onProgress: ProgressListener;
}

/** A substance that the journal already holds keeps its color. */
function listColorPreferences(
  { substanceColors }: ImportedJournal,
  { namesBySavedKey, snapshot: { substancePreferences } }: PlanContext,
): SubstancePreference[] {
  return [...namesBySavedKey].flatMap(([key, name]) => {
    const color = substanceColors?.get(name);
    return color === undefined || substancePreferences.some(({ id }) => id === key)
      ? []
      : { ...getPreference(substancePreferences, key), color };
  });
}

/** Returns the records that `importedFile` adds to `snapshot`. Modifies neither argument. */
export async function planImport(
  importedFile: ImportedFile,
  snapshot: JournalSnapshot,
  { nowMs, timeZone, createId, answers, onProgress }: PlanOptions,
): Promise<ImportPlan> {
  if ('backup' in importedFile) {
    return planRestore(importedFile.backup, snapshot, createId);
  }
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
    namesBySavedKey: new Map(),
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
  const { moodEntries, questions: moodQuestions } = await planMoodEntries(
    importedFile.moodEntries,
    context,
    onMoodProgress,
  );
  const { newSubstances, questions: nameQuestions } = context.substanceMatcher;
  const savedRecords = {
    ...EMPTY_RECORDS,
    experiences,
    moodEntries,
    customSubstances: newSubstances.filter((substance) =>
      context.namesBySavedKey.has(getSubstanceKey(substance)),
    ),
    substancePreferences: listColorPreferences(importedFile, context),
  };
  assertWithinLimits(savedRecords, snapshot);
  const savedKeys = [...context.namesBySavedKey.keys()];
  return {
    kind: 'import',
    source: importedFile.source,
    change: { ...excludeNewMedications({}, snapshot, savedKeys), savedRecords },
    ...summarizePlan(savedRecords, context.counts),
    questions: [...(importedFile.questions ?? []), ...nameQuestions, ...moodQuestions],
  };
}
