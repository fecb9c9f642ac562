import { foldLetters } from '../../src/lib/text/foldText';

/** Journals store these IDs, so the ID of a given name must never change. */
export function createSubstanceId(name: string): string {
  return foldLetters(name)
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');
}

/** Returns `Vicodin` for `Vicodin (with paracetamol)`. */
export function removeRemark(name: string): string {
  return name.replace(/ \(.*$/, '');
}

/** Drops remarks, and aliases that only repeat `name`. */
export function cleanAliases(name: string, aliases: readonly string[]): string[] {
  return aliases.map(removeRemark).filter((alias) => alias.toLowerCase() !== name.toLowerCase());
}

/** The dataset names a class both ways: `Stimulants`, but `Depressant`. */
export function toSingular(className: string): string {
  return className.replace(/s$/, '');
}
