import { DEFAULT_SETTINGS, type JournalChange } from '../journal/journal';
import type { JournalSnapshot } from '../journal/snapshot';
import { hasDoseOf, isDoseOf } from '../pins/pins';
import type { CustomSubstance } from '../schemas/customSubstance';
import type { Draft } from '../schemas/drafts';
import type { Settings } from '../schemas/settings';
import { getSubstanceKey, type Substance } from './substance';
import { DRAFT_USAGE } from './substanceUsage';

/** Returns the reason why `substance` cannot be deleted, or null if it can. */
export function describeDeletionBlocker(
  substance: CustomSubstance,
  { ingestions }: JournalSnapshot,
  drafts: readonly Draft[],
): string | null {
  const key = getSubstanceKey(substance);
  if (ingestions.some(({ substanceKey }) => substanceKey === key)) {
    return 'This substance has ingestions, so it can’t be deleted.';
  }
  return drafts.some((draft) => DRAFT_USAGE.usesSubstance(draft, key))
    ? 'An unsaved entry uses this substance, so it can’t be deleted.'
    : null;
}

/** Returns `settings` without the key of `source`. `target` is null for a deletion. */
export function replaceSubstanceInSettings(
  settings: Settings,
  source: CustomSubstance,
  target: Substance | null,
): Settings {
  const sourceKey = getSubstanceKey(source);
  const nextFilter = target === null ? DEFAULT_SETTINGS.substanceFilter : getSubstanceKey(target);
  return {
    ...settings,
    streakExcluded: settings.streakExcluded.filter((key) => key !== sourceKey),
    seenCombinations: settings.seenCombinations.filter(
      (key) => !key.split(' ').includes(sourceKey),
    ),
    substanceFilter: settings.substanceFilter === sourceKey ? nextFilter : settings.substanceFilter,
  };
}

/** A pin loses the doses of `substance`, and is deleted with its last one. */
export function planDeletion(
  { goals, pins, settings }: JournalSnapshot,
  substance: CustomSubstance,
): JournalChange {
  const key = getSubstanceKey(substance);
  const changedPins = pins
    .filter((pin) => hasDoseOf(pin, key))
    .map((pin) => ({ ...pin, doses: pin.doses.filter((dose) => !isDoseOf(dose, key)) }));
  return {
    savedRecords: { pins: changedPins.filter(({ doses }) => doses.length > 0) },
    deletedIds: {
      pins: changedPins.filter(({ doses }) => doses.length === 0).map(({ id }) => id),
      customSubstances: [substance.id],
      substancePreferences: [key],
      goals: goals.filter(({ substanceKey }) => substanceKey === key).map(({ id }) => id),
    },
    settings: replaceSubstanceInSettings(settings, substance, null),
  };
}
