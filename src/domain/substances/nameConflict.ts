import { foldLetters } from '../../lib/text/foldText';
import { toSubstanceKey } from '../schemas/substanceRef';
import type { SubstanceCatalog } from './catalog';
import { isReferenceSubstance } from './substance';

/**
 * Returns the message for a `name` that another substance has, or null. `id` is that of the custom
 * substance being edited, which keeps its name even if a later reference adds the same one.
 */
export function describeNameConflict(
  catalog: SubstanceCatalog,
  { id, name }: { id?: string; name: string },
): string | null {
  const foldedName = foldLetters(name.trim());
  const editedSubstance =
    id === undefined ? undefined : catalog.get(toSubstanceKey({ kind: 'custom', id }));
  if (editedSubstance !== undefined && foldLetters(editedSubstance.name) === foldedName) {
    return null;
  }
  const conflictingSubstance = [...catalog.values()].find(
    (other) => foldLetters(other.name) === foldedName,
  );
  if (conflictingSubstance === undefined) {
    return null;
  }
  return isReferenceSubstance(conflictingSubstance)
    ? `“${conflictingSubstance.name}” is already in the reference`
    : `You already have a substance named “${conflictingSubstance.name}”`;
}
