import type { SubstanceCatalog } from './catalog';
import { isReferenceSubstance, type Substance } from './substance';

const CUSTOM_CLASS_NAME = 'Custom';

function getClassNames(substance: Substance): readonly string[] {
  return isReferenceSubstance(substance) ? substance.classNames : [CUSTOM_CLASS_NAME];
}

export function hasClassName(substance: Substance, className: string): boolean {
  return getClassNames(substance).includes(className);
}

/** Returns the classes that have members: `Custom`, then the largest first. */
export function listClassNames(catalog: SubstanceCatalog): string[] {
  const memberCounts = new Map<string, number>();
  for (const className of [...catalog.values()].flatMap(getClassNames)) {
    memberCounts.set(className, (memberCounts.get(className) ?? 0) + 1);
  }
  const hasCustomSubstances = memberCounts.delete(CUSTOM_CLASS_NAME);
  const classNames = [...memberCounts]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([className]) => className);
  return hasCustomSubstances ? [CUSTOM_CLASS_NAME, ...classNames] : classNames;
}
