import { isReferenceSubstance, type Substance } from '../../domain/substances/substance';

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

/** The classes by which the library is browsed. A substance is in at least one. */
export const LIBRARY_CLASSES = ['Custom', 'Medicine', ...CLASS_NAMES, 'Other'] as const;
export type LibraryClass = (typeof LIBRARY_CLASSES)[number];

export function listLibraryClasses(substance: Substance): LibraryClass[] {
  if (!isReferenceSubstance(substance)) {
    return ['Custom'];
  }
  const classNames = CLASS_NAMES.filter((className) => substance.classNames.includes(className));
  if (substance.isMedicine && !classNames.includes('Supplement')) {
    return ['Medicine', ...classNames];
  }
  return classNames.length === 0 ? ['Other'] : classNames;
}
