import type { JournalSnapshot } from '../../../domain/journal/snapshot';
import { resolveSubstanceName } from '../../../domain/journal/substanceIdentity';

/** Names the substances that do not count toward the streak. Returns null if there is none. */
export function formatExclusions(journal: JournalSnapshot): string | null {
  const names = journal.settings.streakExcluded.map((key) => resolveSubstanceName(journal, key));
  return names.length === 0 ? null : names.join(', ');
}
