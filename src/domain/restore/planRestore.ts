import { isSameValue } from '../../lib/changedFields';
import { summarizeMerge, type ImportPlan } from '../import/importPlan';
import { assertWithinLimits } from '../import/planLimits';
import type { Journal } from '../journal/journal';
import { toJournal, type JournalSnapshot } from '../journal/snapshot';
import { createJournalCopy, type Copies } from '../merge/journalCopy';
import { mergeJournal, type MergeOptions } from '../merge/mergeJournal';
import type { Pin } from '../schemas/pin';
import type { Settings } from '../schemas/settings';
import { getLaterInstant } from '../time/localTime';
import { alignSubstances } from './alignSubstances';

/** Leaves out a pin that the user has made again. */
function listDistinctPins({ stored, incoming }: Copies): Pin[] {
  const ownPins = stored.journal.pins.filter(({ id }) => !incoming.knownIds.has(id));
  return incoming.journal.pins.filter(
    (pin) =>
      stored.knownIds.has(pin.id) ||
      !ownPins.some(({ name, doses }) => name === pin.name && isSameValue(doses, pin.doses)),
  );
}

function mergeSettingTimes(settings: Settings, backupSettings: Settings): Settings {
  return {
    ...settings,
    disclaimerAcceptedAt: backupSettings.disclaimerAcceptedAt ?? settings.disclaimerAcceptedAt,
    lastBackupAt: getLaterInstant(settings.lastBackupAt, backupSettings.lastBackupAt),
  };
}

export async function planRestore(
  backup: Journal,
  snapshot: JournalSnapshot,
  options: MergeOptions,
): Promise<ImportPlan> {
  const stored = createJournalCopy(toJournal(snapshot));
  const alignedCopy = alignSubstances({ stored, incoming: createJournalCopy(backup) }, snapshot);
  const pins = listDistinctPins({ stored, incoming: alignedCopy });
  const incoming = { ...alignedCopy, journal: { ...alignedCopy.journal, pins } };
  const merge = await mergeJournal({ stored, incoming }, options);
  assertWithinLimits(merge.change, stored.journal);

  const settings = mergeSettingTimes(merge.change.settings ?? snapshot.settings, backup.settings);
  return {
    kind: 'restore',
    source: 'Backup',
    change: { ...merge.change, settings },
    ...summarizeMerge(merge, { kind: 'restore', snapshot, incoming: backup, counts: {} }),
  };
}
