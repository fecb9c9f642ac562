import { partition } from '../../lib/arrays/partition';
import { isMedicationDose } from '../dose/measures';
import type { JournalChange } from '../journal/journal';
import type { JournalSnapshot } from '../journal/snapshot';
import type { Ingestion } from '../schemas/ingestion';
import { isMedication } from '../substances/usageType';
import { checkCombinations, type CombinationNotice } from './checkCombinations';
import { isSerious } from './interactions';
import { isRegularMedicineDose, REGULAR_INTERVAL_MS } from './regularUse';

/** Holds the severity, so that a pair is shown in full again if an update changes it. */
function getSeenKey({ pairKey, interaction }: CombinationNotice): string {
  return `${pairKey} ${interaction.severity}`;
}

/** True for two regular medicines whose notice was shown in full when an earlier dose was saved. */
function isSeenForRegularMedicines(journal: JournalSnapshot, notice: CombinationNotice): boolean {
  const { ingestion, otherIngestion } = notice;
  return (
    journal.settings.seenCombinations.includes(getSeenKey(notice)) &&
    isRegularMedicineDose(journal, ingestion) &&
    isMedication(journal, otherIngestion.substanceKey) &&
    Math.abs(ingestion.timeMs - otherIngestion.timeMs) < REGULAR_INTERVAL_MS
  );
}

export interface NoticePartition {
  /** The serious notices to show in full. */
  openNotices: CombinationNotice[];
  /** The serious notices that the user has seen for their regular medicines. */
  seenNotices: CombinationNotice[];
  uncertainNotices: CombinationNotice[];
}

export function partitionNotices(
  journal: JournalSnapshot,
  notices: readonly CombinationNotice[],
): NoticePartition {
  const [seriousNotices, uncertainNotices] = partition(notices, ({ interaction }) =>
    isSerious(interaction),
  );
  const [seenNotices, openNotices] = partition(seriousNotices, (notice) =>
    isSeenForRegularMedicines(journal, notice),
  );
  return { openNotices, seenNotices, uncertainNotices };
}

/** Whether `ingestions` have a serious notice that the user has not seen for regular medicines. */
export function hasUnseenSeriousNotice(
  journal: JournalSnapshot,
  ingestions: readonly Ingestion[],
): boolean {
  const { notices } = checkCombinations(journal, ingestions);
  return partitionNotices(journal, notices).openNotices.length > 0;
}

/** Returns the part of a change that records the serious notices between medications as seen. */
export function recordSeenCombinations(
  journal: JournalSnapshot,
  ingestions: readonly Ingestion[],
): Pick<JournalChange, 'settings'> {
  const { settings } = journal;
  const medicationDoses = ingestions.filter((ingestion) => isMedicationDose(ingestion, journal));
  if (medicationDoses.length === 0) {
    return {};
  }
  const newKeys = checkCombinations(journal, medicationDoses)
    .notices.filter(
      ({ interaction, otherIngestion }) =>
        isSerious(interaction) && isMedication(journal, otherIngestion.substanceKey),
    )
    .map(getSeenKey)
    .filter((key) => !settings.seenCombinations.includes(key));
  return newKeys.length === 0
    ? {}
    : { settings: { ...settings, seenCombinations: [...settings.seenCombinations, ...newKeys] } };
}
