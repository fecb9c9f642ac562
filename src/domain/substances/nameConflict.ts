import { foldLetters } from '../../lib/text/foldText';
import { toSubstanceKey } from '../schemas/substanceRef';
import type { SubstanceCatalog } from './catalog';
import { REFERENCE } from './reference';
import { findEntryByName } from './referenceEntry';
import { getSubstanceKey, type Substance } from './substance';

/** An entry keeps its name reserved while the user calls it by another. */
function describeDuplicateName(
  catalog: SubstanceCatalog,
  name: string,
  namedSubstance: Substance | undefined,
): string | null {
  const foldedName = foldLetters(name.trim());
  // A substance keeps its name even if a later reference or a restore adds the same one.
  if (namedSubstance !== undefined && foldLetters(namedSubstance.name) === foldedName) {
    return null;
  }
  const namedKey = namedSubstance && getSubstanceKey(namedSubstance);
  const hasName = (other: Substance): boolean =>
    foldLetters(other.name) === foldedName && getSubstanceKey(other) !== namedKey;
  const entry = REFERENCE.substances.find(hasName);
  if (entry !== undefined) {
    return `“${entry.name}” is already in the reference`;
  }
  const ownSubstance = [...catalog.values()].find(hasName);
  return ownSubstance ? `You already have a substance named “${ownSubstance.name}”` : null;
}

/**
 * Returns the message for a `name` that another substance has, or null. `id` is that of the custom
 * substance being edited.
 */
export function describeNameConflict(
  catalog: SubstanceCatalog,
  { id, name }: { id?: string; name: string },
): string | null {
  const editedSubstance =
    id === undefined ? undefined : catalog.get(toSubstanceKey({ kind: 'custom', id }));
  return describeDuplicateName(catalog, name, editedSubstance);
}

/**
 * The same for the user's own `name` of a reference `substance`. It also refuses another entry's
 * brand, since `Concerta` must not get the figures of immediate-release methylphenidate.
 */
export function describeOwnNameConflict(
  catalog: SubstanceCatalog,
  substance: Substance,
  name: string,
): string | null {
  const entry = findEntryByName(name);
  return entry !== undefined && entry.id !== substance.id
    ? `This name belongs to another entry: ${entry.name}`
    : describeDuplicateName(catalog, name, substance);
}
