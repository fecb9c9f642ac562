import type { SubstanceCatalog } from '../../domain/substances/catalog';
import { isReferenceSubstance, type Substance } from '../../domain/substances/substance';
import { groupBy } from '../../lib/arrays/groupBy';

const CUSTOM_CLASS_NAME = 'Custom';

function getClassNames(substance: Substance): readonly string[] {
  return isReferenceSubstance(substance) ? substance.classNames : [CUSTOM_CLASS_NAME];
}

export function hasClassName(substance: Substance, className: string): boolean {
  return getClassNames(substance).includes(className);
}

/** Returns the classes that have members: `Custom`, then the largest first. */
export function listClassNames(catalog: SubstanceCatalog): string[] {
  const occurrencesByName = groupBy([...catalog.values()].flatMap(getClassNames), (name) => name);
  const hasCustomSubstances = occurrencesByName.delete(CUSTOM_CLASS_NAME);
  const classNames = [...occurrencesByName.values()]
    .sort((first, second) => second.length - first.length)
    .map(([className]) => className);
  return hasCustomSubstances ? [CUSTOM_CLASS_NAME, ...classNames] : classNames;
}
