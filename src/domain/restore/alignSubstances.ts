// A backup can have a substance under another key than the journal. Its entries then take the
// journal's key, so that no substance gets a second history.

import { foldLetters } from '../../lib/text/foldText';
import type { Journal } from '../journal/journal';
import type { JournalSnapshot } from '../journal/snapshot';
import { createJournalCopy, type Copies, type JournalCopy } from '../merge/journalCopy';
import { getItemKey } from '../revisions/items';
import type { CustomSubstance } from '../schemas/customSubstance';
import type { Ingestion } from '../schemas/ingestion';
import { toSubstanceKey, type SubstanceKey, type SubstanceRef } from '../schemas/substanceRef';
import { combinePreferences } from '../substances/combinePreferences';
import { replaceSubstanceInSettings } from '../substances/deleteSubstance';
import { getLoggedKeys } from '../substances/loggedKeys';
import { getInheritedFields } from '../substances/mergeSubstance';
import { findReferenceEntry } from '../substances/referenceEntry';
import { getShadowingSubstances } from '../substances/shadowing';
import {
  getSubstanceKey,
  getSubstanceRef,
  isReferenceSubstance,
  type Substance,
} from '../substances/substance';
import { reassignRecords, type SubstanceMerge } from '../substances/substanceUsage';

/** A reference substance has a preference from its first use on. */
function isKnownSubstance({ knownIds }: JournalCopy, substance: Substance): boolean {
  return knownIds.has(isReferenceSubstance(substance) ? getSubstanceKey(substance) : substance.id);
}

function listDosesOf({ journal }: JournalCopy, substance: Substance): Ingestion[] {
  const { kind, id } = getSubstanceRef(substance);
  return journal.experiences.flatMap(({ ingestions }) =>
    ingestions.filter(({ substanceRef }) => substanceRef.id === id && substanceRef.kind === kind),
  );
}

/** A merged substance's doses are stored under its name, with the key of the target. */
function findEarlierMerge(
  source: CustomSubstance,
  { stored, incoming }: Copies,
  { ingestions, catalog }: JournalSnapshot,
): SubstanceMerge | undefined {
  const isOutdated = (id: string): boolean =>
    isKnownSubstance(stored, source) || !incoming.logs.has(getItemKey({ kind: 'ingestion', id }));
  const namesById = new Map(
    listDosesOf(incoming, source)
      .filter(({ id }) => isOutdated(id))
      .map(({ id, substanceName }) => [id, substanceName]),
  );
  const doses = ingestions.filter(
    ({ record }) => namesById.get(record.id) === record.substanceName,
  );
  const target = doses[0] && catalog.get(doses[0].substanceKey);
  const doseBases = Object.fromEntries(doses.map(({ record }) => [record.unit, record.doseBasis]));
  return target && { source, target, doseBases };
}

/** Names are unique within a journal. A logged reference entry also matches its brands. */
function findSubstanceByName(
  substance: CustomSubstance,
  { customSubstances, catalog, loggedDays }: JournalSnapshot,
): Substance | undefined {
  const loggedKeys = getLoggedKeys(loggedDays);
  const loggedSubstances = [...loggedKeys].flatMap((key) => catalog.get(key) ?? []);
  const foldedName = foldLetters(substance.name);
  const sameNameSubstance = [...customSubstances, ...loggedSubstances].find(
    ({ name }) => foldLetters(name) === foldedName,
  );
  const entry = findReferenceEntry(substance);
  return sameNameSubstance ?? (entry && loggedKeys.has(getSubstanceKey(entry)) ? entry : undefined);
}

/** The journal has already taken or dropped the source's preference and exclusion. */
function repeatMerge(backup: Journal, merge: SubstanceMerge): Journal {
  const sourceKey = getSubstanceKey(merge.source);
  return {
    ...backup,
    ...reassignRecords(backup, merge),
    customSubstances: backup.customSubstances.filter(({ id }) => id !== merge.source.id),
    substancePreferences: backup.substancePreferences.filter(({ id }) => id !== sourceKey),
    settings: replaceSubstanceInSettings(backup.settings, merge.source, null),
  };
}

/** Unlike in a merge, the source can be a reference substance, and all its settings carry over. */
function replaceSubstance(backup: Journal, source: Substance, target: Substance): Journal {
  const { settings, substancePreferences } = backup;
  const sourceKey = getSubstanceKey(source);
  const targetKey = getSubstanceKey(target);
  const replaceKey = <Key>(key: Key): Key | SubstanceKey => (key === sourceKey ? targetKey : key);
  const replaceRef = <Dose extends { substanceRef: SubstanceRef }>(dose: Dose): Dose =>
    toSubstanceKey(dose.substanceRef) === sourceKey
      ? { ...dose, substanceRef: getSubstanceRef(target) }
      : dose;

  const inheritedFields = isReferenceSubstance(source)
    ? {}
    : getInheritedFields({ source, target });
  const movedPreferences = substancePreferences
    .filter(({ id }) => replaceKey(id) === targetKey)
    .map((preference) => ({ ...inheritedFields, ...preference, id: targetKey }));
  return {
    ...backup,
    experiences: backup.experiences.map((record) => ({
      ...record,
      ingestions: record.ingestions.map(replaceRef),
    })),
    pins: backup.pins.map((pin) => ({ ...pin, doses: pin.doses.map(replaceRef) })),
    goals: backup.goals.map((goal) => ({ ...goal, substanceKey: replaceKey(goal.substanceKey) })),
    customSubstances: backup.customSubstances.filter((substance) => substance !== source),
    substancePreferences: substancePreferences
      .filter(({ id }) => replaceKey(id) !== targetKey)
      .concat(movedPreferences.length === 0 ? [] : movedPreferences.reduce(combinePreferences)),
    settings: {
      ...settings,
      streakExcluded: settings.streakExcluded.map(replaceKey),
      substanceFilter: replaceKey(settings.substanceFilter),
    },
  };
}

/** For a reference entry that a custom substance of the journal shadows. */
function wouldSplitHistory(entry: Substance, { stored, incoming }: Copies): boolean {
  const shadowingSubstances = stored.journal.customSubstances.filter(
    (substance) => findReferenceEntry(substance)?.id === entry.id,
  );
  return (
    !isKnownSubstance(stored, entry) &&
    !shadowingSubstances.some((substance) => isKnownSubstance(incoming, substance)) &&
    listDosesOf(incoming, entry).length > 0
  );
}

/** Two substances stay apart if either copy knows both, because its user has kept them apart. */
export function alignSubstances(copies: Copies, snapshot: JournalSnapshot): JournalCopy {
  const { stored, incoming } = copies;
  let backup = incoming.journal;
  for (const [entryKey, target] of getShadowingSubstances(snapshot)) {
    const source = snapshot.catalog.get(entryKey);
    if (source !== undefined && wouldSplitHistory(source, copies)) {
      backup = replaceSubstance(backup, source, target);
    }
  }
  const missingSubstances = backup.customSubstances.filter(
    (substance) => !snapshot.catalog.has(getSubstanceKey(substance)),
  );
  for (const source of missingSubstances) {
    const merge = findEarlierMerge(source, copies, snapshot);
    const target = findSubstanceByName(source, snapshot);
    if (merge !== undefined) {
      backup = repeatMerge(backup, merge);
    } else if (target !== undefined && !isKnownSubstance(incoming, target)) {
      backup = isKnownSubstance(stored, source)
        ? repeatMerge(backup, { source, target })
        : replaceSubstance(backup, source, target);
    }
  }
  return backup === incoming.journal ? incoming : createJournalCopy(backup);
}
