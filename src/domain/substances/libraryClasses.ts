import type { ReferenceSubstance } from '../schemas/reference';

const CLASS_NAMES = [
  'Depressant',
  'Stimulant',
  'Cannabinoid',
  'Psychedelic',
  'Opioid',
  'Dissociative',
  'Entactogen',
  'Deliriant',
  'Nootropic',
  'Supplement',
] as const;

/** The classes by which the library is browsed. An entry is in at least one. */
export const LIBRARY_CLASSES = ['Medicine', ...CLASS_NAMES, 'Other'] as const;
export type LibraryClass = (typeof LIBRARY_CLASSES)[number];

export function listLibraryClasses(substance: ReferenceSubstance): LibraryClass[] {
  const classNames = CLASS_NAMES.filter((className) => substance.classNames.includes(className));
  if (substance.isMedicine && !classNames.includes('Supplement')) {
    return ['Medicine', ...classNames];
  }
  return classNames.length === 0 ? ['Other'] : classNames;
}
