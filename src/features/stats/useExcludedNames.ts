import { resolveSubstanceName } from '../../domain/journal/substanceName';
import { useStoreState } from '../../state/StoreContext';

/** Returns the names of the substances that do not count toward the streak. */
export function useExcludedNames(): string[] {
  const journal = useStoreState((state) => state.journal);
  return journal.settings.streakExcluded.map((substanceKey) =>
    resolveSubstanceName(journal, substanceKey),
  );
}
