import { getSubstanceProfile, isProfileMatch } from '../../domain/combinations/interactionProfile';
import type { JournalSnapshot } from '../../domain/journal/snapshot';
import type { SubstanceKey } from '../../domain/schemas/substanceRef';
import { findReferenceEntry } from '../../domain/substances/referenceEntry';
import { isMedication } from '../../domain/substances/usageType';

/** Withdrawal from these can be dangerous whether or not they are prescribed. */
const WITHDRAWAL_SUBJECTS = new Set([
  'alcohol',
  'group:benzodiazepine',
  'group:ghb-like',
  'group:barbiturate',
  'group:z-drug',
  'group:gabapentinoid',
  'group:opioid',
]);

/** The groups by which a custom substance is known to be a prescription. */
const MEDICINE_SUBJECTS = new Set([
  'group:ssri',
  'group:snri',
  'group:maoi',
  'group:tricyclic',
  'group:lithium',
  'group:antipsychotic',
]);

const WARNING = 'suddenly after regular use can be dangerous. Talk to a healthcare professional.';

/** Returns what a new goal to stop the substance states, or null. */
export function findStopNotice(
  journal: JournalSnapshot,
  substanceKey: SubstanceKey,
): string | null {
  const substance = journal.catalog.get(substanceKey);
  if (substance === undefined) {
    return null;
  }
  const profile = getSubstanceProfile(substance);
  // A custom "Wine" or "G" can only be given this group.
  if (substance.group === 'depressant' || isProfileMatch(profile, WITHDRAWAL_SUBJECTS)) {
    return `Stopping ${WARNING}`;
  }
  const isMedicine =
    findReferenceEntry(substance)?.isMedicine ||
    isMedication(journal, substanceKey) ||
    isProfileMatch(profile, MEDICINE_SUBJECTS);
  return isMedicine ? `Stopping a prescribed medicine ${WARNING}` : null;
}
