import { groupBy } from '../../lib/arrays/groupBy';
import { endSupersededGoals } from '../goals/planGoals';
import type { Journal } from '../journal/journal';
import { combineExperiences } from '../organize/combineExperiences';
import { listValues, type Item } from '../revisions/items';
import { applySettingValues } from '../revisions/settingValues';
import type { Experience } from '../schemas/experience';
import type { MoodEntry } from '../schemas/moodEntry';
import { getLaterInstant } from '../time/localTime';
import { getChosenItem, listChosenItems, type Comparison } from './comparison';
import type { Copies } from './journalCopy';
import { indexSharedDoses, isInExperience } from './reconcileItems';

/** The `satisfies` clause requires a rule for every field, optional ones included. */
function assembleExperience(
  experience: Experience,
  items: readonly Item[],
  { stored, incoming }: Copies,
): Experience {
  const storedRecord = stored.experiencesById.get(experience.id) ?? experience;
  const incomingRecord = incoming.experiencesById.get(experience.id) ?? experience;
  const [title = ''] = listValues(items, 'title');
  const [notes = ''] = listValues(items, 'notes');
  const [rating = null] = listValues(items, 'rating');
  return {
    id: experience.id,
    kind: storedRecord.kind,
    title,
    notes,
    rating,
    isFavorite: items.some(({ kind }) => kind === 'favorite'),
    createdAt: storedRecord.createdAt,
    updatedAt: getLaterInstant(storedRecord.updatedAt, incomingRecord.updatedAt),
    version1UpdatedAt: getLaterInstant(
      storedRecord.version1UpdatedAt,
      incomingRecord.version1UpdatedAt,
    ),
    importedFrom: storedRecord.importedFrom,
    ingestions: listValues(items, 'ingestion'),
    timedNotes: listValues(items, 'timedNote'),
  } satisfies Record<keyof Experience, unknown>;
}

/** An experience in which nothing changes keeps its identity. */
function assembleExperiences(comparisons: readonly Comparison[], copies: Copies): Experience[] {
  const changedIds = new Set(
    comparisons
      .filter(({ choice }) => choice !== 'stored')
      .flatMap((comparison) => [comparison.stored, getChosenItem(comparison)])
      .map((item) => item?.experience?.id),
  );
  const items = listChosenItems(comparisons).filter((item) => item.experience !== undefined);
  const records = new Map<string, Experience>();
  for (const [id, group] of groupBy(items, ({ experience }) => experience.id)) {
    const [{ experience }] = group;
    records.set(
      id,
      changedIds.has(id) ? assembleExperience(experience, group, copies) : experience,
    );
  }

  // As in a move, the experience that has taken all doses of another takes its text too.
  const doseIndexes = [
    indexSharedDoses(comparisons, 'incoming'),
    indexSharedDoses(comparisons, 'stored'),
  ];
  for (const source of [...records.values()].filter(({ ingestions }) => ingestions.length === 0)) {
    const doses = doseIndexes.flatMap((sharedDoses) => sharedDoses.get(source.id) ?? []);
    const dose = doses.find(isInExperience) ?? doses[0];
    const target = dose && records.get(dose.experience.id);
    if (target !== undefined) {
      records.set(target.id, { ...combineExperiences(target, source), kind: undefined });
    }
    records.delete(source.id);
  }
  return [...records.values()];
}

/** Two phones can have moved one entry to different dates. The stored one keeps the ID. */
function assignDistinctIds(
  entries: readonly MoodEntry[],
  { stored }: Copies,
  createId: () => string,
): MoodEntry[] {
  const storedEntries = new Set(stored.journal.moodEntries);
  const storedIds = new Set(
    entries.filter((entry) => storedEntries.has(entry)).map(({ id }) => id),
  );
  return entries.map((entry) =>
    storedIds.has(entry.id) && !storedEntries.has(entry) ? { ...entry, id: createId() } : entry,
  );
}

/** Returns the journal that consists of the chosen items. */
export function assembleJournal(
  comparisons: readonly Comparison[],
  copies: Copies,
  createId: () => string,
): Journal {
  const { settings, revisionShards } = copies.stored.journal;
  const items = listChosenItems(comparisons).filter(({ experience }) => experience === undefined);
  const hasNewSetting = comparisons.some(
    ({ item, choice }) => item.kind === 'setting' && choice !== 'stored',
  );
  return {
    experiences: assembleExperiences(comparisons, copies),
    moodEntries: assignDistinctIds(listValues(items, 'moodEntry'), copies, createId),
    customSubstances: listValues(items, 'customSubstance'),
    substancePreferences: listValues(items, 'preference'),
    goals: endSupersededGoals(listValues(items, 'goal'), []),
    pins: listValues(items, 'pin'),
    revisionShards,
    settings: hasNewSetting ? applySettingValues(settings, listValues(items, 'setting')) : settings,
  };
}
